import { compact, groupBy, maxBy, memoize, uniq, uniqBy } from 'es-toolkit';
import type { Erratum, Transcript } from '@/data/core/entities';
import { createYieldPoint, type ProgressOptions } from '@/data/core/progress';
import type { PageLegend } from '@/data/core/transcriptText';
import type { DataContext } from '@/data/dataContext';
import { compareLinePositions, type LineRange } from '@/data/ranges/lineRange';
import {
  findPageIndex,
  getLineNumbers,
  hasRange,
  type PageNumbering,
} from '@/data/ranges/pageNumbering';
import { listTranscripts } from '@/data/repositories/transcriptRepository';
import { getLinesOfRanges, getNumbering } from '@/data/repositories/transcriptTextRepository';
import { findStrictest, loadTestimonyStatus } from '@/features/testimony/TestimonyStatus';
import { createTranscriptFinder } from '@/features/witnesses/findTranscriptsByName';
import type { Brief } from './brief';
import {
  checkInCitedLines,
  findElsewhere,
  widenByOnePage,
  type CitedLines,
  type QuotationCheck,
} from './checkQuotation';
import type { BriefQuotation } from './findCitations';
import type { Pinpoint } from './findMentions';
import { parseBrief } from './parseBrief';
import { resolveSources, type Source, type TestimonyCitation } from './resolveSources';

/** The lines of this many citations are in memory at once. */
const CITATIONS_PER_BATCH = 100;
/** A later volume can number its cover from 1, but has this page only if its testimony restarts too. */
const FIRST_PAGE_AFTER_COVER = 10;

/** The transcript that the user chose for each `Source.key`. Null means that it is not testimony. */
export type SourceAnswers = Readonly<Record<string, string | null>>;

/** In order of precedence, for a citation with several quotations. */
const STATUSES = ['differs', 'elsewhere', 'altered', 'matches'] as const;

export interface Finding extends Pick<
  TestimonyCitation,
  'label' | 'sentence' | 'footnoteNumber' | 'source' | 'ambiguousText'
> {
  /** The citation's index among all of the brief's citations to testimony. */
  index: number;
  status:
    (typeof STATUSES)[number] | 'noQuotation' | 'noLines' | 'noTranscript' | 'severalTranscripts';
  transcript: Transcript | null;
  /** The transcripts that the source's name fits. */
  candidates: Transcript[];
  /** The cited ranges that exist. */
  ranges: LineRange[];
  missingPinpoints: Pinpoint[];
  checks: QuotationCheck[];
  /** Quotations that can have another source, and are not in the cited lines. */
  unmatchedQuotations: string[];
  /** Passages without quotation marks that are not in the cited lines, and can be paraphrases. */
  uncomparedPassages: string[];
  legend: PageLegend | null;
  errata: Erratum[];
}

function toRange(pinpoint: Pinpoint, numbering: readonly PageNumbering[]): LineRange | null {
  if ('range' in pinpoint) return hasRange(numbering, pinpoint.range) ? pinpoint.range : null;
  const [start, end] = [pinpoint.firstPage, pinpoint.lastPage].map((page, index) => {
    const pageNumbering = numbering[findPageIndex(numbering, page)];
    const lines = pageNumbering?.page === page ? getLineNumbers(pageNumbering) : [];
    return { page, line: lines.at(index === 0 ? 0 : -1) ?? 0 };
  });
  return start && end && hasRange(numbering, { start, end }) ? { start, end } : null;
}

const getFirstPage = (pinpoint: Pinpoint): number =>
  'range' in pinpoint ? pinpoint.range.start.page : pinpoint.firstPage;

class BriefChecker {
  private readonly loadNumbering = memoize((id: string) => getNumbering(this.data.database, id));
  private readonly loadStatus = memoize((id: string) =>
    loadTestimonyStatus(this.data.database, id),
  );
  private readonly findByName: (name: string) => Transcript[];

  constructor(
    private readonly data: DataContext,
    private readonly transcripts: readonly Transcript[],
    private readonly answers: SourceAnswers,
    private readonly signal: AbortSignal | undefined,
  ) {
    this.findByName = createTranscriptFinder(transcripts);
  }

  /** Returns null if the user must choose. Among continuously numbered volumes, `page` decides. */
  private async chooseTranscript(
    source: Source,
    candidates: readonly Transcript[],
    page: number,
  ): Promise<Transcript | null> {
    if (Object.hasOwn(this.answers, source.key)) {
      return this.transcripts.find(({ id }) => id === this.answers[source.key]) ?? null;
    }
    if (source.isAmbiguous) return null;
    if (candidates.length <= 1) return candidates[0] ?? null;
    const depositions = candidates.filter(({ proceeding }) => proceeding === 'deposition');
    if (uniq(depositions.map(({ witnessId }) => witnessId)).length > 1) return null;
    const numberings = await Promise.all(candidates.map(({ id }) => this.loadNumbering(id)));
    const findVolumesWithPage = (pageNumber: number): Transcript[] =>
      candidates.filter((_, index) => {
        const numbering = numberings[index] ?? [];
        return numbering[findPageIndex(numbering, pageNumber)]?.page === pageNumber;
      });
    const [volume = null, ...otherVolumes] = findVolumesWithPage(page);
    const isContinuous = findVolumesWithPage(FIRST_PAGE_AFTER_COVER).length <= 1;
    return isContinuous && otherVolumes.length === 0 ? volume : null;
  }

  async createFinding(
    { label, sentence, footnoteNumber, source, ambiguousText, pinpoints }: TestimonyCitation,
    index: number,
  ): Promise<Finding> {
    const candidates = uniq(source.names.flatMap((name) => this.findByName(name)));
    const transcript = await this.chooseTranscript(
      source,
      candidates,
      pinpoints[0] ? getFirstPage(pinpoints[0]) : 0,
    );
    const finding: Finding = {
      index,
      label,
      sentence,
      footnoteNumber,
      source,
      ambiguousText,
      transcript,
      candidates,
      status: candidates.length === 0 ? 'noTranscript' : 'severalTranscripts',
      ranges: [],
      missingPinpoints: [],
      checks: [],
      unmatchedQuotations: [],
      uncomparedPassages: [],
      legend: null,
      errata: [],
    };
    if (!transcript) return finding;

    const numbering = await this.loadNumbering(transcript.id);
    for (const pinpoint of pinpoints) {
      const range = toRange(pinpoint, numbering);
      if (range) finding.ranges.push(range);
      else finding.missingPinpoints.push(pinpoint);
    }
    finding.status = finding.missingPinpoints.length > 0 ? 'noLines' : 'noQuotation';
    for (const range of finding.ranges) await this.addLegendAndErrata(finding, transcript, range);
    return finding;
  }

  private async addLegendAndErrata(
    finding: Finding,
    { id }: Transcript,
    range: LineRange,
  ): Promise<void> {
    const status = await this.loadStatus(id);
    finding.legend = findStrictest(compact([finding.legend, status.getLegend(range)]));
    finding.errata = uniq([...finding.errata, ...status.findErrata(range)]);
  }

  /** Returns the lines of each finding that has a transcript. */
  async loadCitedLines(findings: readonly Finding[]): Promise<Map<Finding, CitedLines>> {
    const linesByFinding = new Map<Finding, CitedLines>();
    const findingsById = groupBy(findings, ({ transcript }) => transcript?.id ?? '');
    for (const group of Object.values(findingsById)) {
      const transcript = group[0]?.transcript;
      if (!transcript) continue;
      const windows = group.flatMap(({ ranges }) => ranges.map(widenByOnePage));
      const linesOfWindows = await getLinesOfRanges(this.data.database, transcript.id, windows);
      for (const finding of group) {
        const lineLists = linesOfWindows.splice(0, finding.ranges.length);
        const nearbyLines =
          lineLists.length === 1
            ? (lineLists[0] ?? [])
            : uniqBy(lineLists.flat(), ({ page, line }) => `${page}:${line}`).sort(
                compareLinePositions,
              );
        linesByFinding.set(finding, { transcript, ranges: finding.ranges, nearbyLines });
      }
    }
    return linesByFinding;
  }

  /** Adds the check of `quotation` to the one of `findings` whose lines fit it best. */
  async checkQuotation(
    quotation: BriefQuotation,
    findings: readonly Finding[],
    linesByFinding: ReadonlyMap<Finding, CitedLines>,
  ): Promise<void> {
    const attempts = findings.flatMap((finding) => {
      const citedLines = linesByFinding.get(finding);
      const check = citedLines && checkInCitedLines(quotation, citedLines);
      return check ? { finding, cited: citedLines, check } : [];
    });
    // A similarity is at most 1, so any reading that fits the words ranks above it.
    const bestCheck = maxBy(
      attempts,
      ({ check }) => check.comparison?.similarity ?? 2 + STATUSES.indexOf(check.status),
    );
    if (!bestCheck) return;
    const { finding, cited, check } = bestCheck;
    if (quotation.isUncertain && check.comparison) {
      finding.uncomparedPassages.push(quotation.text);
      return;
    }
    // A citation of the list that is not resolved yet can be the source.
    const isAttributed = quotation.isAttributed && attempts.length === findings.length;
    if (!isAttributed && check.comparison && !check.location) {
      finding.unmatchedQuotations.push(quotation.text);
      return;
    }
    const result = await findElsewhere(this.data, check, cited, this.transcripts, this.signal);
    finding.checks.push(result);
    const { location } = result;
    if (location && result.status === 'elsewhere') {
      await this.addLegendAndErrata(finding, location.transcript, location.range);
    }
    if (finding.status === 'noLines') return;
    finding.status =
      STATUSES.find((status) => finding.checks.some((other) => other.status === status)) ??
      finding.status;
  }
}

/** Finds a brief's citations to testimony. It does not depend on the case. */
export async function findTestimonyCitations(
  brief: Brief,
  signal?: AbortSignal,
): Promise<TestimonyCitation[]> {
  return resolveSources(await parseBrief(brief, createYieldPoint(signal)));
}

/** Splits `citations` into batches that keep each list of citations whole. */
function splitIntoBatches(citations: readonly TestimonyCitation[]): TestimonyCitation[][] {
  const batches: TestimonyCitation[][] = [];
  for (const citation of citations) {
    const batch = batches.at(-1);
    if (batch && (batch.length < CITATIONS_PER_BATCH || batch.at(-1)?.groupId === citation.groupId))
      batch.push(citation);
    else batches.push([citation]);
  }
  return batches;
}

/** Returns one finding for each citation, in order, except those answered as not testimony. */
export async function checkCitations(
  data: DataContext,
  caseId: string,
  citations: readonly TestimonyCitation[],
  answers: SourceAnswers,
  { signal, onProgress }: ProgressOptions = {},
): Promise<Finding[]> {
  const yieldIfDue = createYieldPoint(signal);
  const transcripts = await listTranscripts(data.database, caseId);
  const checker = new BriefChecker(data, transcripts, answers, signal);
  const allFindings: Finding[] = [];
  for (const batch of splitIntoBatches(citations)) {
    const entries: { citation: TestimonyCitation; finding: Finding }[] = [];
    for (const citation of batch) {
      entries.push({
        citation,
        finding: await checker.createFinding(citation, allFindings.length + entries.length),
      });
      await yieldIfDue();
    }
    const hasQuotation = ({ citation }: (typeof entries)[number]): boolean =>
      citation.groupQuotations.length + citation.ownQuotations.length > 0;
    const quotingEntries = entries.filter(hasQuotation);
    const linesByFinding = await checker.loadCitedLines(
      quotingEntries.map(({ finding }) => finding),
    );

    for (const group of Object.values(
      groupBy(quotingEntries, ({ citation }) => citation.groupId),
    )) {
      const findings = group.map(({ finding }) => finding);
      for (const quotation of group[0]?.citation.groupQuotations ?? []) {
        await checker.checkQuotation(quotation, findings, linesByFinding);
        await yieldIfDue();
      }
      for (const { citation, finding } of group) {
        for (const quotation of citation.ownQuotations) {
          await checker.checkQuotation(quotation, [finding], linesByFinding);
          await yieldIfDue();
        }
      }
    }
    allFindings.push(...entries.map(({ finding }) => finding));
    onProgress?.(allFindings.length / citations.length);
  }
  return allFindings.filter(({ source }) => answers[source.key] !== null);
}
