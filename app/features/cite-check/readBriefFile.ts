import { sumBy, unescape } from 'es-toolkit';
import { throwIfCancelled, UserFacingError } from '@/data/core/errors';
import { createYieldPoint, type YieldPoint } from '@/data/core/progress';
import type { DataContext } from '@/data/dataContext';
import { drainStream } from '@/features/case-package/drainStream';
import { loadZip } from '@/features/case-package/loadZip';
import { PackageError } from '@/features/case-package/PackageError';
import { decodeWithConsent, type ConfirmConversion } from '@/features/transcript-parser/decodeText';
import { TranscriptRejectionError } from '@/features/transcript-parser/TranscriptRejectionError';
import { t } from '@/i18n';
import type { PickedFile } from '@/platform/fileSystem';
import {
  assertBriefLength,
  assertQuotationMarkCount,
  BLOCK_MARKER,
  FOOTNOTE_MARKER,
  normalizeBriefText,
  parseBriefText,
  type Brief,
  type Footnote,
} from './brief';
import type JSZip from 'jszip';

/** For the file and for each of its XML parts. Word's markup is about ten times its text. */
const MAX_DOCUMENT_MEGABYTES = 50;
/** Awaiting the yield point costs more than reading a tag. */
const TAGS_PER_YIELD = 2000;
/** A quarter of an inch, in twentieths of a point. Only a block quotation is indented on the right. */
const MIN_BLOCK_INDENT = 360;

// A document tree of every run and property takes seconds without a JIT, so only these tags are read.
const TAG_PATTERN =
  /<(\/?)(?:w|mc):(t|p|tab|br|cr|noBreakHyphen|pStyle|ind|(?:foot|end)note(?:Reference)?|moveFrom|Fallback)(?=[\s/>])([^>]*)>([^<]*)/g;
const CHARACTER_BY_TAG: Record<string, string> = {
  tab: '\t',
  br: ' ',
  cr: ' ',
  noBreakHyphen: '-',
};

function createFileError(reason: 'damaged' | 'notBrief' | 'tooLarge', message: string): Error {
  const values = { maxMegabytes: MAX_DOCUMENT_MEGABYTES };
  return new UserFacingError(message, t(`citeCheck.errors.${reason}`, values));
}

function assertDocumentSize(size: number): void {
  if (size <= MAX_DOCUMENT_MEGABYTES * 1024 * 1024) return;
  throw createFileError('tooLarge', `Document size ${size} exceeds ${MAX_DOCUMENT_MEGABYTES} MB`);
}

async function readXml(entry: JSZip.JSZipObject, signal?: AbortSignal): Promise<string> {
  const decoder = new TextDecoder();
  const parts: string[] = [];
  let size = 0;
  await drainStream(entry.internalStream('uint8array'), {
    mapError: ({ message }) =>
      createFileError('damaged', `Cannot unpack ${entry.name}: ${message}`),
    async onChunk(bytes) {
      throwIfCancelled(signal);
      size += bytes.length;
      assertDocumentSize(size);
      parts.push(decoder.decode(bytes, { stream: true }));
    },
  });
  return parts.join('');
}

function decodeXmlText(text: string): string {
  if (!text.includes('&')) return text;
  return text.replace(/&(?:#x([\da-f]{1,5})|#(\d{1,6})|\w+);/gi, (entity, hex, decimal) => {
    if (hex ?? decimal) return String.fromCodePoint(hex ? parseInt(hex, 16) : Number(decimal));
    return entity === '&apos;' ? "'" : unescape(entity);
  });
}

function isBlockProperty(tagName: string, attributes: string): boolean {
  if (tagName === 'pStyle') return /quot|block/i.test(attributes);
  return Number(/w:(?:right|end)="(\d+)"/.exec(attributes)?.[1]) >= MIN_BLOCK_INDENT;
}

interface PartText {
  /** The key of the body is `body`, and that of a note is like `footnote 2`. */
  textByKey: Map<string, string>;
  /** The key of the note at each FOOTNOTE_MARKER. */
  referencedKeys: string[];
}

/** Reads the text of one part as if all tracked changes were accepted. */
async function extractText(xml: string, yieldIfDue: YieldPoint): Promise<PartText> {
  const textByKey = new Map<string, string>();
  const referencedKeys: string[] = [];
  let [key, paragraph, isBlock] = ['body', '', false];
  let [skipDepth, tagCount, textLength] = [0, 0, 0];
  for (const [, slash, name = '', attributes = '', text = ''] of xml.matchAll(TAG_PATTERN)) {
    if (++tagCount % TAGS_PER_YIELD === 0) await yieldIfDue();
    if (name === 'moveFrom' || name === 'Fallback') {
      // These hold a second copy of text that occurs elsewhere.
      if (!attributes.endsWith('/')) skipDepth += slash ? -1 : 1;
    } else if (skipDepth > 0 || (slash && name !== 'p')) {
      continue;
    } else if (name === 't') {
      paragraph += normalizeBriefText(decodeXmlText(text));
      assertBriefLength((textLength += text.length));
    } else if (name === 'p') {
      const line = paragraph.trim() && `${isBlock ? BLOCK_MARKER : ''}${paragraph.trim()}\n`;
      textByKey.set(key, (textByKey.get(key) ?? '') + line);
      [paragraph, isBlock] = ['', false];
    } else if (name === 'pStyle' || name === 'ind') {
      isBlock ||= isBlockProperty(name, attributes);
    } else if (name.includes('note')) {
      const noteKey = `${name.replace('Reference', '')} ${/w:id="(-?\d+)"/.exec(attributes)?.[1]}`;
      if (name.endsWith('Reference')) {
        referencedKeys.push(noteKey);
        paragraph += FOOTNOTE_MARKER;
      } else {
        key = noteKey;
      }
    } else {
      paragraph += CHARACTER_BY_TAG[name];
    }
  }
  return { textByKey, referencedKeys };
}

async function readWordBrief(data: DataContext, uri: string, signal?: AbortSignal): Promise<Brief> {
  const yieldIfDue = createYieldPoint(signal);
  const entries = await loadZip(data.files.fileSystem, uri, signal);

  async function readPart(namePattern: RegExp): Promise<PartText | undefined> {
    const entry = entries.find(({ name }) => namePattern.test(name));
    if (!entry) return undefined;
    const xml = await readXml(entry, signal);
    if (!/(?:<\/w:\w+|\/)>\s*$/.test(xml.slice(-100))) {
      throw createFileError('damaged', `${entry.name} does not end with a WordprocessingML tag`);
    }
    return extractText(xml, yieldIfDue);
  }

  const bodyPart = await readPart(/^word\/document\d*\.xml$/);
  if (!bodyPart) throw createFileError('damaged', 'The archive has no word/document.xml');
  const noteParts = [
    await readPart(/^word\/footnotes\.xml$/),
    await readPart(/^word\/endnotes\.xml$/),
  ];
  const noteTexts = new Map(noteParts.flatMap((part) => [...(part?.textByKey ?? [])]));
  const footnotes = bodyPart.referencedKeys.map((key, index): Footnote => {
    const text = noteTexts.get(key);
    if (text === undefined)
      throw createFileError('damaged', `The document refers to a missing ${key}`);
    return { number: index + 1, text };
  });
  const body = bodyPart.textByKey.get('body') ?? '';
  assertBriefLength(body.length + sumBy(footnotes, ({ text }) => text.length));
  assertQuotationMarkCount(body + footnotes.map(({ text }) => text).join(''));
  return { body, footnotes };
}

/** Reads a `.docx` or text file, and discards the file. */
export async function readBriefFile(
  data: DataContext,
  file: PickedFile,
  confirmConversion: ConfirmConversion,
  signal?: AbortSignal,
): Promise<Brief> {
  const { fileSystem } = data.files;
  try {
    const size = await fileSystem.getSize(file.uri);
    if (/\.doc[xm]$/i.test(file.name)) {
      assertDocumentSize(size);
      return await readWordBrief(data, file.uri, signal);
    }
    if (/\.(?:pdf|doc|rtf|pages|odt|wpd|zip)$/i.test(file.name)) {
      throw createFileError('notBrief', `Unsupported brief extension: ${file.name}`);
    }
    assertBriefLength(size);
    const bytes = await fileSystem.readBytes(file.uri);
    return parseBriefText(await decodeWithConsent(bytes, confirmConversion));
  } catch (error) {
    // The user messages of these errors refer to packages and transcripts.
    if (error instanceof PackageError) throw createFileError('damaged', error.message);
    if (error instanceof TranscriptRejectionError) throw createFileError('notBrief', error.message);
    throw error;
  } finally {
    await data.files.discardFile(file.uri);
  }
}
