import { countBy } from 'es-toolkit';
import { getNameKey } from '@/data/core/names';
import { parseExhibitLabel, suggestExhibitLabel } from '@/features/exhibits/exhibitLabels';
import { findUnsupportedFormat } from '@/features/transcript-import/readTranscriptFile';

/**
 * `otherPdf` is a copy of the transcript, a word index, an invoice or the like: it starts unchecked.
 * `otherFormat` is a transcript in a vendor's format that the zip also holds as text.
 */
export type EntryRole = 'transcript' | 'exhibit' | 'otherPdf' | 'otherFormat' | 'zip' | 'otherFile';

const METADATA_PATTERN = /(?:^|\/)(?:__MACOSX\/|\.[^/]*$|(?:thumbs\.db|desktop\.ini)$)/i;
const TEXT_EXTENSION_PATTERN = /^(?:txt|text|asc|ami|prn|v\d+|\d+|)$/;
const EXHIBIT_DIRECTORY_PATTERN = /(?:^|[^a-z])exh(?:ibit)?s?(?:[^a-z]|$)/i;
const COPY_PATTERN =
  /(?:^|[^a-z])(?:transcript|condensed|cond|mini(?:script)?|full(?:size)?|(?:word)?index|concordance|errata|invoice)(?:[^a-z]|$)/i;

/** Whether an archiver added the entry, as Finder adds `__MACOSX/._name` and `.DS_Store`. */
export function isMetadataPath(path: string): boolean {
  return METADATA_PATTERN.test(path);
}

interface PathParts {
  directories: string[];
  name: string;
  /** The name without its extension, as a comparison key. */
  stem: string;
  extension: string;
}

export function splitPath(path: string): PathParts {
  const directories = path.split('/');
  const name = directories.pop() ?? '';
  const [, stem = name, extension = ''] = /^(.*)\.(\w{1,5})\s*$/.exec(name) ?? [];
  return { directories, name, stem: getNameKey(stem), extension: extension.toLowerCase() };
}

function isExhibit({ directories, name, stem }: PathParts, textStems: Set<string>): boolean {
  if (textStems.has(stem)) return false;
  const reference = parseExhibitLabel(suggestExhibitLabel(name));
  // `Exhibit 5 Call transcript` is an exhibit, and `Transcript with Exhibits 1-9` is not.
  if (reference) return !COPY_PATTERN.test(reference.prefix);
  return EXHIBIT_DIRECTORY_PATTERN.test(directories.at(-1) ?? '') && !COPY_PATTERN.test(stem);
}

/** Returns a function that decides by name, without unpacking, what each of `paths` is. */
export function createEntryClassifier(paths: readonly string[]): (path: string) => EntryRole {
  const files = paths.map(splitPath);
  const textFiles = files.filter(({ extension }) => TEXT_EXTENSION_PATTERN.test(extension));
  const textStems = new Set(textFiles.map(({ stem }) => stem));
  const countByExtension = countBy(files, ({ extension }) => `.${extension}`);

  return (path) => {
    const file = splitPath(path);
    const { name, stem, extension } = file;
    if (TEXT_EXTENSION_PATTERN.test(extension)) return 'transcript';
    if (extension === 'zip') return 'zip';
    if (extension === 'pdf') {
      if (isExhibit(file, textStems)) return 'exhibit';
      // If the zip has no text file, a PDF transcript is listed, so that its row can suggest requesting one.
      return textFiles.length === 0 && /transcript|depo/.test(stem) ? 'transcript' : 'otherPdf';
    }
    if (!findUnsupportedFormat(name)) return 'otherFile';
    const hasTextCopy =
      textStems.has(stem) || (countByExtension[`.${extension}`] ?? 0) <= textFiles.length;
    return hasTextCopy ? 'otherFormat' : 'transcript';
  };
}
