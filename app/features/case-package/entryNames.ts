import { deburr } from 'es-toolkit';
import type { Exhibit, Transcript } from '@/data/core/entities';

const MAX_TITLE_LENGTH = 60;

/**
 * Names an entry for a recipient who unzips the package: `003 Exhibit 7 Inspection report`. The
 * number keeps names distinct, and ASCII survives the code pages and normalization of zip tools.
 */
function createBaseName(index: number, title: string): string {
  const asciiTitle = deburr(title)
    .replace(/[^A-Za-z0-9-]+/g, ' ')
    .trim()
    .slice(0, MAX_TITLE_LENGTH);
  return `${String(index + 1).padStart(3, '0')} ${asciiTitle}`.trim();
}

export function addTranscriptEntryNames<Item extends Transcript>(
  transcript: Item,
  index: number,
): Item & { sourceEntry: string; pagesEntry: string } {
  const baseName = createBaseName(index, `${transcript.deponent} ${transcript.date}`);
  return {
    ...transcript,
    sourceEntry: `transcripts/${baseName}.txt`,
    pagesEntry: `pages/${baseName}.jsonl`,
  };
}

export function addExhibitEntryName<Item extends Exhibit>(
  exhibit: Item,
  index: number,
): Item & { entry: string } {
  return { ...exhibit, entry: `exhibits/${createBaseName(index, exhibit.label)}.pdf` };
}
