import { groupBy, partition, sortBy } from 'es-toolkit';
import type { Exhibit, Transcript } from '@/data/core/entities';
import type { Outline, OutlineCitation, OutlineItem } from '@/data/core/outline';
import type { SqlReader } from '@/data/database/Database';
import type { LineRange } from '@/data/ranges/lineRange';
import { getCase } from '@/data/repositories/caseRepository';
import {
  getOutline,
  listOutlineCitations,
  listOutlineItems,
} from '@/data/repositories/outlineRepository';
import { loadCaseExhibits } from '@/features/exhibits/caseExhibits';
import { t } from '@/i18n';
import type { Passage } from './outlineActions';

export interface TestimonySource {
  kind: 'testimony';
  transcript: Transcript;
  range: LineRange;
}

export type CitedSource =
  | TestimonySource
  | { kind: 'exhibit'; exhibit: Exhibit }
  | { kind: 'deleted'; name: string; range: LineRange | null };

export type ResolvedCitation = CitedSource & { id: string };

export interface ResolvedItem extends OutlineItem {
  citations: ResolvedCitation[];
}

export interface OutlineContent {
  outline: Outline;
  caseName: string;
  /** In the user's order. */
  items: ResolvedItem[];
}

export type OutlineOrder = 'user' | 'date';

export interface OutlineRow {
  item: ResolvedItem;
  /** Counts from 1 in the order shown. Null for a heading. */
  number: number | null;
}

/** The id of the heading that the order by date adds above the items without a date. */
const UNDATED_HEADING_ID = 'undated';

export async function loadOutline(sql: SqlReader, outlineId: string): Promise<OutlineContent> {
  const outline = await getOutline(sql, outlineId);
  const { transcripts, exhibits } = await loadCaseExhibits(sql, outline.caseId);
  const transcriptById = new Map(transcripts.map((transcript) => [transcript.id, transcript]));
  const exhibitById = new Map(exhibits.map((exhibit) => [exhibit.id, exhibit]));

  function resolveCitation(citation: OutlineCitation): ResolvedCitation {
    const { id, range } = citation;
    const transcript = transcriptById.get(citation.transcriptId ?? '');
    if (transcript && range) return { id, kind: 'testimony', transcript, range };
    const exhibit = exhibitById.get(citation.exhibitId ?? '');
    if (exhibit) return { id, kind: 'exhibit', exhibit };
    return { id, kind: 'deleted', name: citation.deletedSourceName ?? '', range };
  }

  const citations = await listOutlineCitations(sql, { outlineId });
  const citationsByItemId = groupBy(citations, ({ itemId }) => itemId);
  const items = (await listOutlineItems(sql, { outlineId })).map((item) => ({
    ...item,
    citations: (citationsByItemId[item.id] ?? []).map(resolveCitation),
  }));
  return { outline, caseName: (await getCase(sql, outline.caseId)).name, items };
}

function sortByDate(items: readonly ResolvedItem[]): ResolvedItem[] {
  const [datedItems, undatedItems] = partition(
    items.filter(({ kind }) => kind === 'item'),
    ({ date }) => date !== null,
  );
  const headings = undatedItems.slice(0, 1).map((item): ResolvedItem => {
    const text = t('outlines.undated');
    return { ...item, id: UNDATED_HEADING_ID, kind: 'heading', text, citations: [] };
  });
  return [...sortBy(datedItems, ['date']), ...headings, ...undatedItems];
}

/** The order by date omits the user's headings, and keeps the user's order within one date. */
export function arrangeItems(items: readonly ResolvedItem[], order: OutlineOrder): OutlineRow[] {
  let itemCount = 0;
  return (order === 'date' ? sortByDate(items) : items).map((item) => ({
    item,
    number: item.kind === 'item' ? (itemCount += 1) : null,
  }));
}

export function getDefaultOrder({ kind }: Outline): OutlineOrder {
  return kind === 'chronology' ? 'date' : 'user';
}

export function listTestimonyCitations(
  items: readonly ResolvedItem[],
): (TestimonySource & { id: string })[] {
  return items.flatMap(({ citations }) => citations.filter((item) => item.kind === 'testimony'));
}

export function toPassage({ transcript, range }: TestimonySource): Passage {
  return { transcriptId: transcript.id, range };
}
