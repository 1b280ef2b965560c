import { chunk } from 'es-toolkit';
import { createYieldPoint } from '@/data/core/progress';
import type { SqlReader } from '@/data/database/Database';
import {
  getNumbering,
  getPages,
  listPositionedLines,
} from '@/data/repositories/transcriptTextRepository';
import { findExhibitMentions, type ExhibitMention } from './findExhibitMentions';

/** About 1,000 lines are scanned between two yield points. */
const PAGES_PER_BATCH = 40;

/** Lists the exhibit mentions of a whole transcript in reading order. */
export async function listExhibitMentions(
  sql: SqlReader,
  transcriptId: string,
): Promise<ExhibitMention[]> {
  const yieldIfDue = createYieldPoint();
  const numbering = await getNumbering(sql, transcriptId);
  const mentions: ExhibitMention[] = [];
  for (const batch of chunk(numbering, PAGES_PER_BATCH)) {
    const firstPage = batch[0]?.page ?? 0;
    const lastPage = batch.at(-1)?.page ?? 0;
    // The neighboring pages complete the mentions that wrap over the batch's edges.
    const pages = await getPages(sql, transcriptId, firstPage - 1, lastPage + 1);
    const lines = listPositionedLines(pages);
    for (const mention of findExhibitMentions(lines)) {
      const { page } = mention.spans[0];
      if (page >= firstPage && page <= lastPage) mentions.push(mention);
    }
    await yieldIfDue();
  }
  return mentions;
}
