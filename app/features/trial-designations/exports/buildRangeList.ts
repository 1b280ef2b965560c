import type { LineRange } from '@/data/ranges/lineRange';
import { createYieldPoint } from '@/data/core/progress';
import type { SqlReader } from '@/data/database/Database';
import { getNumbering } from '@/data/repositories/transcriptTextRepository';
import { mergeOverlaps, subtractRanges } from '@/data/ranges/rangeAlgebra';
import { listSustainedRanges } from '@/features/video/clips';
import type { ServedCase, ServedTranscript } from './servedCase';

export interface RangeListSection {
  transcript: ServedTranscript;
  ranges: LineRange[];
  /** Lines of a sustained designation that another designation covers too. */
  sharedRanges: LineRange[];
}

export interface RangeList {
  sections: RangeListSection[];
  sustainedCount: number;
}

/** Merges each transcript's designations, and cuts sustained lines unless `keepsSharedLines`. */
export async function buildRangeList(
  sql: SqlReader,
  { transcripts }: ServedCase,
  { keepsSharedLines }: { keepsSharedLines: boolean },
): Promise<RangeList> {
  const yieldIfDue = createYieldPoint();
  const rangeList: RangeList = { sections: [], sustainedCount: 0 };
  for (const transcript of transcripts) {
    const { id, designations } = transcript;
    const sustainedRanges = await listSustainedRanges(sql, id, designations);
    const admitted = designations.filter(({ ruling }) => ruling !== 'sustained');
    const admittedRanges = mergeOverlaps(admitted.map(({ range }) => range));
    const numbering = await getNumbering(sql, id);
    await yieldIfDue();
    const { remainingRanges, removedRanges } = subtractRanges(
      admittedRanges,
      mergeOverlaps(sustainedRanges),
      numbering,
    );
    rangeList.sustainedCount += keepsSharedLines
      ? designations.length - admitted.length
      : sustainedRanges.length;
    rangeList.sections.push({
      transcript,
      ranges: keepsSharedLines ? admittedRanges : remainingRanges,
      sharedRanges: removedRanges,
    });
    await yieldIfDue();
  }
  return rangeList;
}
