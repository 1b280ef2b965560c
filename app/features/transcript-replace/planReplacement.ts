import type { Transcript } from '@/data/core/entities';
import { createYieldPoint, type ProgressOptions } from '@/data/core/progress';
import type { TranscriptPage } from '@/data/core/transcriptText';
import type { DataContext } from '@/data/dataContext';
import { getTranscript } from '@/data/repositories/transcriptRepository';
import { getPages } from '@/data/repositories/transcriptTextRepository';
import type { PickedFile } from '@/platform/fileSystem';
import { listAnnotations, type Annotation } from '@/features/annotations/annotations';
import { readTranscriptFile } from '@/features/transcript-import/readTranscriptFile';
import { Alignment, type RangeMatch } from './Alignment';

export interface AnnotationMatch {
  annotation: Annotation;
  match: RangeMatch;
}

/** What replacing a transcript with a file would do. Making a plan changes nothing. */
export interface ReplacementPlan {
  transcript: Transcript;
  sourceFileName: string;
  sourceBytes: Uint8Array;
  pages: TranscriptPage[];
  /** The deponent that the new file's caption names. */
  captionDeponent: string | null;
  /** Null if both versions have the same text on every page and line. */
  alignment: Alignment | null;
  matches: AnnotationMatch[];
}

const PARSING_SHARE = 0.3;

export async function planReplacement(
  data: DataContext,
  transcriptId: string,
  file: PickedFile,
  { signal, onProgress }: ProgressOptions = {},
): Promise<ReplacementPlan> {
  const { pages, bytes, caption } = await readTranscriptFile(data, file, {
    signal,
    onProgress: (fraction) => onProgress?.(fraction * PARSING_SHARE),
  });
  const transcript = await getTranscript(data.database, transcriptId);
  const oldPages = await getPages(data.database, transcriptId);
  const yieldIfDue = createYieldPoint(signal);

  let isIdentical = oldPages.length === pages.length;
  for (let index = 0; isIdentical && index < pages.length; index += 1) {
    isIdentical = hasEqualLines(oldPages[index] as TranscriptPage, pages[index] as TranscriptPage);
    await yieldIfDue();
  }
  const alignment = isIdentical
    ? null
    : await Alignment.create(oldPages, pages, {
        signal,
        onProgress: (fraction) => onProgress?.(PARSING_SHARE + fraction * (1 - PARSING_SHARE)),
      });

  const matches: AnnotationMatch[] = [];
  for (const annotation of await listAnnotations(data.database, transcript)) {
    const { range } = annotation;
    matches.push({ annotation, match: alignment?.matchRange(range) ?? { kind: 'same', range } });
    await yieldIfDue();
  }
  return {
    transcript,
    sourceFileName: file.name,
    sourceBytes: bytes,
    pages,
    captionDeponent: caption.deponent,
    alignment,
    matches,
  };
}

function hasEqualLines(first: TranscriptPage, second: TranscriptPage): boolean {
  return (
    first.page === second.page &&
    first.lines.length === second.lines.length &&
    first.lines.every(
      ({ line, text }, index) =>
        line === second.lines[index]?.line && text === second.lines[index].text,
    )
  );
}
