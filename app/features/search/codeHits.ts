import { groupBy } from 'es-toolkit';
import type { Designation } from '@/data/core/entities';
import { createYieldPoint, type ProgressOptions } from '@/data/core/progress';
import type { DataContext } from '@/data/dataContext';
import {
  createDesignations,
  type DesignationDraft,
} from '@/features/annotations/designationActions';
import { expandToQuestionAndAnswer } from '@/features/testimony/expandToQuestionAndAnswer';
import type { SearchHit } from './findHits';

interface CodeHitsOptions extends ProgressOptions {
  /** Widens each hit to its whole question and answer. */
  isWidened: boolean;
}

/** Designates hits in one transaction, and returns the designations that did not exist yet. */
export async function codeHits(
  data: DataContext,
  hits: readonly Pick<SearchHit, 'transcriptId' | 'range'>[],
  issueCodeId: string,
  { isWidened, signal, onProgress }: CodeHitsOptions,
): Promise<Designation[]> {
  const yieldIfDue = createYieldPoint(signal);
  const drafts: DesignationDraft[] = [];
  const hitsByTranscript = groupBy(hits, (hit) => hit.transcriptId);
  for (const [transcriptId, transcriptHits] of Object.entries(hitsByTranscript)) {
    const hitRanges = transcriptHits.map((hit) => hit.range);
    const ranges = isWidened
      ? await expandToQuestionAndAnswer(data.database, transcriptId, hitRanges)
      : hitRanges;
    for (const range of ranges) drafts.push({ transcriptId, issueCodeId, range });
    onProgress?.(drafts.length / hits.length);
    await yieldIfDue();
  }
  return createDesignations(data, drafts);
}
