import { compact } from 'es-toolkit';
import type { Erratum } from '@/data/core/entities';
import type { QuotedTestimony } from '@/data/core/report';
import { MAX_LINE_NUMBER, type PageLegend } from '@/data/core/transcriptText';
import type { DataContext } from '@/data/dataContext';
import type { SqlReader } from '@/data/database/Database';
import {
  containsPosition,
  createLineRange,
  type LinePosition,
  type LineRange,
} from '@/data/ranges/lineRange';
import { getTranscript } from '@/data/repositories/transcriptRepository';
import { t } from '@/i18n';
import { formatCorrection } from './errata';
import { findStrictest, loadTestimonyStatus, type TestimonyStatus } from './TestimonyStatus';
import type { TextRedactor } from './TextRedactor';

// Every line that an output quotes passes through quoteLines, which adds legends and errata. If the
// line was read through an OutputReader, it is also redacted as the request says, and logged.

type TextLine = LinePosition & { text: string };

export type QuotedLine<Line extends TextLine> = Line & {
  /** If true, `text` is the redaction mark, or empty as it was. */
  isRedacted: boolean;
  /** The errata to print below this line, which is the last quoted line of each. */
  errata: Erratum[];
};

export interface QuotedLines<Line extends TextLine> {
  lines: QuotedLine<Line>[];
  /** The strictest legend on the lines. Print it with them. */
  legend: PageLegend | null;
  /** The errata of all the lines, for running text. Print each below it with formatErratum. */
  errata: Erratum[];
}

interface TranscriptLog {
  status: TestimonyStatus;
  /** Bit `n - 1` is set if line `n` of the page was quoted and not redacted. */
  lineMaskByPage: Map<number, number>;
  errata: Set<Erratum>;
}

/** The database as the builder of one output reads it. */
export class OutputReader implements SqlReader {
  readonly getAll: SqlReader['getAll'];
  readonly getFirst: SqlReader['getFirst'];
  private readonly logByTranscriptId = new Map<string, TranscriptLog>();

  /** With a `redactor`, restricted testimony is removed. */
  constructor(
    sql: SqlReader,
    readonly redactor: TextRedactor | null,
  ) {
    this.getAll = sql.getAll.bind(sql);
    this.getFirst = sql.getFirst.bind(sql);
  }

  async getLog(transcriptId: string): Promise<TranscriptLog> {
    if (!this.logByTranscriptId.has(transcriptId)) {
      const status = await loadTestimonyStatus(this, transcriptId);
      await this.redactor?.addTranscript(this, transcriptId, status);
      // A concurrent call can have added the log in the meantime.
      if (!this.logByTranscriptId.has(transcriptId)) {
        const log: TranscriptLog = { status, lineMaskByPage: new Map(), errata: new Set() };
        this.logByTranscriptId.set(transcriptId, log);
      }
    }
    return this.logByTranscriptId.get(transcriptId) as TranscriptLog;
  }

  /** Returns what has been quoted through this reader. */
  async summarizeQuotations(): Promise<QuotedTestimony> {
    const summary: QuotedTestimony = {
      transcripts: [],
      level: null,
      restrictedLineCount: 0,
      isRedacted: this.redactor !== null,
    };
    const legends: PageLegend[] = [];
    for (const [transcriptId, { status, lineMaskByPage, errata }] of this.logByTranscriptId) {
      const ranges: LineRange[] = [];
      for (const [page, lineMask] of [...lineMaskByPage].sort(
        ([first], [second]) => first - second,
      )) {
        for (let line = 1; line <= MAX_LINE_NUMBER; line += 1) {
          if ((lineMask & (1 << (line - 1))) === 0) continue;
          const range = createLineRange({ page, line });
          const legend = status.getLegend(range);
          if (legend) legends.push(legend);
          const previous = ranges.at(-1);
          if (previous?.end.page === page && previous.end.line === line - 1)
            previous.end = range.end;
          else ranges.push(range);
        }
      }
      if (ranges.length === 0) continue;
      const { textVersion } = await getTranscript(this, transcriptId);
      const errataTexts = [...errata].map(formatCorrection);
      summary.transcripts.push({ transcriptId, textVersion, ranges, errataTexts });
    }
    summary.level = findStrictest(legends)?.level ?? null;
    summary.restrictedLineCount = legends.length;
    return summary;
  }
}

/** The first parameter of an output's builder, which cannot write to the database. */
export interface OutputContext extends Omit<DataContext, 'database'> {
  database: SqlReader;
}

export function isRedacting(sql: SqlReader): boolean {
  return sql instanceof OutputReader && sql.redactor !== null;
}

/**
 * Pass through this function any text that users typed and an output prints: a name, a heading, a
 * bookmark. It is withheld whole, since the words around a gap can disclose what was in it.
 */
export function redactText(sql: SqlReader, text: string): string {
  const isWithheld = sql instanceof OutputReader && sql.redactor?.hasRestrictedWords(text);
  return isWithheld ? t('testimony.redacted') : text;
}

export interface Quoter {
  status: TestimonyStatus;
  /** `lines` are in page order. */
  quoteLines<Line extends TextLine>(lines: readonly Line[]): QuotedLines<Line>;
  /** True if this output removes a line of `range`. */
  isRedacted(range: LineRange): boolean;
  /** As redactText, and withholds any comment on redacted lines, which can paraphrase them. */
  redactComment(text: string, range: LineRange): string;
}

export async function loadQuoter(sql: SqlReader, transcriptId: string): Promise<Quoter> {
  const log = sql instanceof OutputReader ? await sql.getLog(transcriptId) : null;
  const status = log?.status ?? (await loadTestimonyStatus(sql, transcriptId));
  const redactionMark = t('testimony.redacted');
  const isRedacted = (range: LineRange): boolean =>
    isRedacting(sql) && status.getLegend(range) !== null;
  const redactComment = (text: string, range: LineRange): string =>
    isRedacted(range) ? redactionMark : redactText(sql, text);

  function redactErratum(erratum: Erratum): Erratum {
    const { range, originalText, correctedText, reason } = erratum;
    return {
      ...erratum,
      originalText: isRedacted(range) ? redactionMark : originalText,
      correctedText: redactComment(correctedText, range),
      reason: reason && redactComment(reason, range),
    };
  }

  function quoteLines<Line extends TextLine>(sourceLines: readonly Line[]): QuotedLines<Line> {
    const legends = status.legend
      ? sourceLines.map((line) => status.getLegend(createLineRange(line)))
      : [];
    const lines = sourceLines.map((line, index): QuotedLine<Line> => {
      if (legends[index] && isRedacting(sql)) {
        const text = line.text.trim() && redactionMark;
        return { ...line, text, isRedacted: true, errata: [] };
      }
      const lineMask = log?.lineMaskByPage.get(line.page) ?? 0;
      log?.lineMaskByPage.set(line.page, lineMask | (1 << (line.line - 1)));
      return { ...line, isRedacted: false, errata: [] };
    });

    const [first, last] = [lines[0], lines.at(-1)];
    const errata = first && last ? status.findErrata(createLineRange(first, last)) : [];
    for (const erratum of errata) {
      const line = lines.findLast(
        (item) => !item.isRedacted && containsPosition(erratum.range, item),
      );
      line?.errata.push(redactErratum(erratum));
      if (line) log?.errata.add(erratum);
    }
    return {
      lines,
      legend: findStrictest(compact(legends)),
      errata: lines.flatMap((line) => line.errata),
    };
  }

  return { status, quoteLines, isRedacted, redactComment };
}
