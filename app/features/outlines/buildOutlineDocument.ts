import { groupBy } from 'es-toolkit';
import type { OutlineKind } from '@/data/core/outline';
import { createYieldPoint, type ProgressOptions } from '@/data/core/progress';
import type { WordParagraph, WordRow, WordSection } from '@/data/core/wordContent';
import type { SqlReader } from '@/data/database/Database';
import { loadReportScope } from '@/features/reports/loadReportScope';
import type { ReportDocument } from '@/features/reports/reportDocument';
import { formatErratum } from '@/features/testimony/errata';
import {
  loadQuotations,
  splitIntoParagraphs,
  type Quotation,
} from '@/features/testimony/quotations';
import {
  isRedacting,
  loadQuoter,
  redactText,
  type OutputContext,
} from '@/features/testimony/quoteLines';
import { t } from '@/i18n';
import { formatSourceForBrief } from './citationLabels';
import {
  arrangeItems,
  listTestimonyCitations,
  loadOutline,
  type OutlineOrder,
  type ResolvedItem,
} from './loadOutline';
import { formatPartialDate } from './partialDates';

export interface OutlineRequest {
  type: 'outline';
  caseId: string;
  outlineId: string;
  /** Any outline can be exported in any layout. */
  layout: OutlineKind;
  order: OutlineOrder;
  includesQuotations: boolean;
}

interface CitedText {
  citation: string;
  /** Stated without quotations too, since the item's text can paraphrase the testimony. */
  legend: WordParagraph[];
  /** The testimony and its errata. Empty for an exhibit, or without quotations. */
  quotation: WordParagraph[];
}

interface Entry {
  number: number;
  text: string;
  date: string;
  sources: CitedText[];
}

interface Layout {
  columnWidths: Partial<
    Record<'question' | 'testimony' | 'date' | 'event' | 'source', number>
  > | null;
  createRow: (entry: Entry) => WordRow;
}

function createSourceCell(sources: readonly CitedText[]): WordParagraph[] {
  const hasQuotation = sources.some(({ quotation }) => quotation.length > 0);
  return sources.flatMap(({ citation, legend, quotation }) => [
    { style: hasQuotation ? 'citation' : 'body', text: citation },
    ...legend,
    ...quotation,
  ]);
}

/** `The seals failed. (Doe Dep. 22:1–8, Mar. 3, 2026; Exhibit 7.)`, and then each quotation. */
function createFactRow({ number, text, sources }: Entry): WordRow {
  const citations = sources.map(({ citation }) => citation).join('; ');
  const citationText = citations
    ? `(${citations.replace(/\.$/, '')}.)`
    : t('outlines.citationNeeded');
  const quotations = sources.flatMap(({ citation, legend, quotation }): WordParagraph[] =>
    quotation.length > 0
      ? [...legend, ...quotation, { style: 'citation', text: `(${citation}.)` }]
      : legend.map((paragraph) => ({ ...paragraph, text: `${paragraph.text}: ${citation}` })),
  );
  return [[{ style: 'numbered', number, text: `${text} ${citationText}`.trim() }, ...quotations]];
}

const LAYOUTS: Record<OutlineKind, Layout> = {
  facts: { columnWidths: null, createRow: createFactRow },
  cross: {
    columnWidths: { question: 42, testimony: 58 },
    createRow: ({ number, text, sources }) => [
      [{ style: 'numbered', number, text }],
      createSourceCell(sources),
    ],
  },
  chronology: {
    columnWidths: { date: 16, event: 42, source: 42 },
    createRow: ({ date, text, sources }) => [
      [{ style: 'body', text: date }],
      [{ style: 'body', text }],
      createSourceCell(sources),
    ],
  },
};

function createQuotationParagraphs(quotation: Quotation): WordParagraph[] {
  return [
    ...splitIntoParagraphs(quotation).map((turn) => ({ ...turn, style: 'quote' as const })),
    ...quotation.errata.map((item) => ({ style: 'erratum' as const, text: formatErratum(item) })),
  ];
}

/** Loads each transcript once. The result is keyed by citation id. */
async function loadCitedTexts(
  sql: SqlReader,
  items: readonly ResolvedItem[],
  includesQuotations: boolean,
  signal?: AbortSignal,
): Promise<Map<string, Omit<CitedText, 'citation'>>> {
  const yieldIfDue = createYieldPoint(signal);
  const textById = new Map<string, Omit<CitedText, 'citation'>>();
  const citationsByTranscriptId = groupBy(
    listTestimonyCitations(items),
    ({ transcript }) => transcript.id,
  );
  for (const [transcriptId, citations] of Object.entries(citationsByTranscriptId)) {
    const ranges = citations.map(({ range }) => range);
    const { status } = await loadQuoter(sql, transcriptId);
    const quotations = includesQuotations ? await loadQuotations(sql, transcriptId, ranges) : [];
    for (const [index, { id, range }] of citations.entries()) {
      const legend = status.getLegend(range);
      const quotation = quotations[index];
      textById.set(id, {
        legend: legend ? [{ style: 'legend', text: legend.text }] : [],
        quotation: quotation ? createQuotationParagraphs(quotation) : [],
      });
      await yieldIfDue();
    }
  }
  return textById;
}

/** A redacted file withholds the text of an item that cites restricted lines, as it does a note. */
async function redactItemText(sql: SqlReader, item: ResolvedItem): Promise<string> {
  let text = redactText(sql, item.text);
  if (!isRedacting(sql)) return text;
  for (const { transcript, range } of listTestimonyCitations([item])) {
    text = (await loadQuoter(sql, transcript.id)).redactComment(text, range);
  }
  return text;
}

/** Builds an outline as a Word file. Returns null if it has no item. */
export async function buildOutlineDocument(
  { database }: OutputContext,
  { caseId, outlineId, layout, order, includesQuotations }: OutlineRequest,
  { signal }: ProgressOptions,
): Promise<ReportDocument | null> {
  const yieldIfDue = createYieldPoint(signal);
  const { outline, items } = await loadOutline(database, outlineId);
  if (!items.some(({ kind }) => kind === 'item')) return null;
  const textById = await loadCitedTexts(database, items, includesQuotations, signal);
  const { columnWidths, createRow } = LAYOUTS[layout];

  const sections: WordSection[] = [];
  for (const { item, number } of arrangeItems(items, order)) {
    const text = await redactItemText(database, item);
    if (number === null || sections.length === 0) {
      sections.push({ heading: number === null ? text : null, rows: [] });
    }
    if (number === null) continue;
    const sources = item.citations.map((citation) => ({
      citation: redactText(database, formatSourceForBrief(citation)),
      ...(textById.get(citation.id) ?? { legend: [], quotation: [] }),
    }));
    const date = item.date ? formatPartialDate(item.date) : '';
    sections.at(-1)?.rows.push(createRow({ number, text, date, sources }));
    await yieldIfDue();
  }

  const scope = { kind: 'case' } as const;
  const { details } = await loadReportScope(database, {
    caseId,
    type: 'outline',
    audience: 'team',
    scope,
  });
  const title = redactText(database, outline.title);
  const columns =
    columnWidths &&
    Object.entries(columnWidths).map(([name, width]) => ({
      header: t(`outlines.columns.${name as keyof typeof columnWidths}`),
      width,
    }));
  const wordContent = {
    title,
    subtitles: [details.caseName],
    isLandscape: false,
    columns,
    sections,
  };
  return {
    details: { ...details, title, subject: t(`outlines.kinds.${layout}`), hasWorkProduct: true },
    content: { format: 'docx', wordContent },
  };
}
