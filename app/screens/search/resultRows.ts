import type { Transcript } from '@/data/core/entities';
import type { LineRange } from '@/data/ranges/lineRange';
import type { Note } from '@/data/repositories/noteRepository';
import type { SearchHit } from '@/features/search/findHits';
import type {
  OutlineText,
  TextMatch,
  TextSearchResult,
  UncitedText,
} from '@/features/search/searchOtherTexts';
import { formatDateAndVolume } from '@/features/transcripts/transcriptLabels';
import { t } from '@/i18n';
import type { ResultState } from './stores/resultStore';

export interface HeadingRow {
  kind: 'heading';
  /** A transcript's id, or the name of another group. */
  id: string;
  title: string;
  detail?: string;
  count: number;
  rowIndex: number;
}

type TranscriptRow = { transcript: Transcript } & (
  | { kind: 'citation'; range: LineRange }
  | { kind: 'hit' | 'passage'; hit: SearchHit; hitIndex: number }
  | { kind: 'note'; match: TextMatch<Note> }
  | { kind: 'uncited'; match: TextMatch<UncitedText> }
);

type ItemRow = TranscriptRow | { kind: 'outline'; match: TextMatch<OutlineText> };

export type ResultRow = HeadingRow | ItemRow;

export interface ResultGroups extends Pick<ResultState, 'citation' | 'hits' | 'passages'> {
  notes?: TextSearchResult<Note | OutlineText>;
  uncitedPages?: TextSearchResult<UncitedText>;
}

/** Lists each group under a heading: a citation, each transcript's hits, passages, notes, uncited pages. */
export function buildResultRows(
  transcripts: readonly Transcript[],
  { citation, hits, passages, notes, uncitedPages }: ResultGroups,
): { rows: ResultRow[]; headings: HeadingRow[] } {
  const transcriptById = new Map(transcripts.map((transcript) => [transcript.id, transcript]));
  const rows: ResultRow[] = [];
  const headings: HeadingRow[] = [];

  function addRow(
    id: string,
    row: ItemRow,
    getLabels: () => Pick<HeadingRow, 'title' | 'detail'>,
  ): void {
    let heading = headings.at(-1);
    if (heading?.id !== id) {
      heading = { kind: 'heading', id, ...getLabels(), count: 0, rowIndex: rows.length };
      rows.push(heading);
      headings.push(heading);
    }
    heading.count += 1;
    rows.push(row);
  }

  for (const transcript of citation?.transcripts ?? []) {
    const row = { kind: 'citation' as const, transcript, range: citation?.range as LineRange };
    addRow('citation', row, () => ({ title: t('search.groups.citation') }));
  }
  hits.forEach((hit, hitIndex) => {
    const transcript = transcriptById.get(hit.transcriptId) as Transcript;
    addRow(transcript.id, { kind: 'hit', transcript, hit, hitIndex }, () => ({
      title: transcript.deponent,
      detail: formatDateAndVolume(transcript),
    }));
  });
  function addPassageRows(): void {
    passages.hits.forEach((hit, index) => {
      const transcript = transcriptById.get(hit.transcriptId) as Transcript;
      const { partial } = hit;
      const row = { kind: 'passage' as const, transcript, hit, hitIndex: hits.length + index };
      addRow(`passages ${partial?.missingWord ?? ''}`, row, () =>
        partial
          ? {
              title: t('search.groups.partialPassages', { word: partial.missingWord }),
              detail: t(`search.groups.${partial.isCapped ? 'capped' : 'closestFirst'}`),
            }
          : {
              title: t('search.groups.passages'),
              detail: t(`search.groups.${passages.isCapped ? 'cappedPassages' : 'closestFirst'}`),
            },
      );
    });
  }
  // A note or an uncited page with all the words ranks above a passage that lacks one.
  const isPartial = passages.hits[0]?.partial !== undefined;
  if (!isPartial) addPassageRows();

  // `notes` and `uncitedPages` reload on their own, and can have an id that `transcripts` lacks.
  const getCapDetail = (isCapped?: boolean): string | undefined =>
    isCapped ? t('search.groups.capped') : undefined;
  const noteLabels = { title: t('search.groups.notes'), detail: getCapDetail(notes?.isCapped) };
  for (const { source, ...match } of notes?.results ?? []) {
    if ('outline' in source) {
      addRow('notes', { kind: 'outline', match: { ...match, source } }, () => noteLabels);
      continue;
    }
    const transcript = transcriptById.get(source.transcriptId);
    if (!transcript) continue;
    addRow('notes', { kind: 'note', transcript, match: { ...match, source } }, () => noteLabels);
  }
  for (const match of uncitedPages?.results ?? []) {
    const transcript = transcriptById.get(match.source.transcriptId);
    if (!transcript) continue;
    addRow('uncited', { kind: 'uncited', transcript, match }, () => ({
      title: t('search.groups.uncited'),
      detail: getCapDetail(uncitedPages?.isCapped),
    }));
  }
  if (isPartial) addPassageRows();
  return { rows, headings };
}
