import type { Transcript } from '@/data/core/entities';
import type { LineRange } from '@/data/ranges/lineRange';
import { collapseWhitespace } from '@/data/core/names';
import { createYieldPoint } from '@/data/core/progress';
import { findSpeakerMark } from '@/data/core/speakers';
import type { DataContext } from '@/data/dataContext';
import { getLinesOfRanges } from '@/data/repositories/transcriptTextRepository';
import { formatBriefCitation } from './formatBriefCitation';

/** Returns the testimony of `range` for a brief: a paragraph for each turn, then the citation. */
export async function formatQuotation(
  data: DataContext,
  transcript: Transcript,
  range: LineRange,
): Promise<string> {
  const [lines = []] = await getLinesOfRanges(data.database, transcript.id, [range]);
  const yieldIfDue = createYieldPoint();
  const parts: string[] = [];
  for (const { text } of lines) {
    const words = collapseWhitespace(text);
    if (words !== '') parts.push(findSpeakerMark(text) ? '\n' : ' ', words);
    await yieldIfDue();
  }
  return `${parts.join('')}\n\n${formatBriefCitation(transcript, range)}`.trimStart();
}
