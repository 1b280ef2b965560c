import { countBy, groupBy, partition, sortBy } from 'es-toolkit';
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
import { formatSource } from '@/features/citations/formatBriefCitation';
import { loadCaseExhibits, type CaseExhibits } from '@/features/exhibits/caseExhibits';
import { parseExhibitLabel } from '@/features/exhibits/exhibitLabels';
import { t } from '@/i18n';
import type { Passage } from './outlineActions';

export interface TestimonySource {
  kind: 'testimony';
  transcript: Transcript;
  range: LineRange;
}

export interface ExhibitSource {
  kind: 'exhibit';
  exhibit: Exhibit;
  /** `Exhibit 7`, or `Doe Dep. Exhibit 7` if the case has another Exhibit 7. */
  name: string;
}

export type CitedSource =
  TestimonySource | ExhibitSource | { kind: 'deleted'; name: string; range: LineRange | null };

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

/** `Exhibit 7 · Inspection report` gives `Exhibit 7`. */
export function getExhibitName(label: string): string {
  return label.split(' · ')[0] ?? label;
}

export function listExhibitSources({ exhibits, transcripts }: CaseExhibits): ExhibitSource[] {
  const getKey = ({ label }: Exhibit): string =>
    `exhibit ${parseExhibitLabel(label)?.number ?? getExhibitName(label)}`;
  const countByKey = countBy(exhibits, getKey);
  return exhibits.map((exhibit) => {
    const name = getExhibitName(exhibit.label);
    const isAmbiguous = countByKey[getKey(exhibit)] !== 1 && !parseExhibitLabel(name)?.prefix;
    const owner = isAmbiguous && transcripts.find(({ id }) => id === exhibit.transcriptId);
    return { kind: 'exhibit', exhibit, name: owner ? `${formatSource(owner)} ${name}` : name };
  });
}

export async function loadOutline(sql: SqlReader, outlineId: string): Promise<OutlineContent> {
  const outline = await getOutline(sql, outlineId);
  const { transcripts, exhibits } = await loadCaseExhibits(sql, outline.caseId);
  const transcriptById = new Map(transcripts.map((transcript) => [transcript.id, transcript]));
  const sourceByExhibitId = new Map(
    listExhibitSources({ exhibits, transcripts }).map((source) => [source.exhibit.id, source]),
  );

  function resolveCitation(citation: OutlineCitation): ResolvedCitation {
    const { id, range } = citation;
    const transcript = transcriptById.get(citation.transcriptId ?? '');
    if (transcript && range) return { id, kind: 'testimony', transcript, range };
    const exhibitSource = sourceByExhibitId.get(citation.exhibitId ?? '');
    if (exhibitSource) return { id, ...exhibitSource };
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
