import { formatCitation } from '@/data/ranges/lineRange';
import type { OutdatedCitation } from '@/data/repositories/noteRepository';
import { findRangesInProse } from '@/features/citations/findRanges';
import type { MergeResult } from './mergeRecords';
import type { MergePlan } from './planMerge';

/**
 * Lists the citations in the notes that a merge brings which may not fit the text here: those that
 * the sender had not checked since a Replace, and all of them if the sender has another version.
 */
export function listOutdatedIncomingCitations(
  { incoming, transcriptMatches, addedFileIds }: MergePlan,
  { groups }: MergeResult,
): OutdatedCitation[] {
  const { manifest, history } = incoming.casePackage;
  const getKey = (...parts: unknown[]): string => parts.join(' ');
  const markedHashByKey = new Map(
    history?.outdatedCitations.map((item) => [
      getKey(item.transcriptId, item.noteCreatedAt, item.citation),
      item.textHash,
    ]),
  );
  const texts = incoming.texts.flatMap(({ transcriptId: id, textHash }, index) => {
    const match = transcriptMatches.get(id);
    const transcriptId =
      match && 'transcript' in match ? match.transcript.id : addedFileIds.has(id) && id;
    const otherHash =
      match?.kind === 'aligned' || match?.kind === 'otherVersion' ? textHash : undefined;
    return transcriptId
      ? { transcriptId, packageId: manifest.transcripts[index]?.id, otherHash }
      : [];
  });
  if (markedHashByKey.size === 0 && !texts.some(({ otherHash }) => otherHash)) return [];

  return groups.flatMap(({ type, live, entries: [first] }) => {
    const field = { designations: 'note', markups: 'text' }[type.list as string];
    const note = field && (live?.values[field] as string | null);
    if (!note || (first?.isLocal && first.values?.[field] === note)) return [];
    const noteCreatedAt = live?.values.createdAt as string;
    return findRangesInProse(note).flatMap(({ range }) =>
      texts.flatMap(({ transcriptId, packageId, otherHash }) => {
        const citation = formatCitation(range);
        const textHash =
          markedHashByKey.get(getKey(packageId, noteCreatedAt, citation)) ?? otherHash;
        return textHash ? { transcriptId, noteCreatedAt, citation, textHash } : [];
      }),
    );
  });
}
