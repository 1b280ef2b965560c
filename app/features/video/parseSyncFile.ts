import { normalizeEncoding } from '@exodus/bytes/encoding-lite.js';
import { XMLParser } from 'fast-xml-parser';
import { UserFacingError } from '@/data/core/errors';
import { createYieldPoint, type ProgressOptions } from '@/data/core/progress';
import { decodeLegacyText } from '@/data/files/decodeInChunks';
import type { LinePosition } from '@/data/ranges/lineRange';
import { t } from '@/i18n';

// The parser is synchronous, so it gets the file in chunks. One takes about 15 ms without a JIT.
const CHUNK_LENGTH = 8192;
/** An XML declaration with all its attributes has under 100 bytes. */
const DECLARATION_LENGTH = 200;
const ENCODING_PATTERN = /<\?xml[^>]*encoding=["']([^"']+)/;

const xmlParser = new XMLParser({
  parseTagValue: false,
  // Also decodes numeric character references.
  htmlEntities: true,
  ignoreAttributes: (name) => name !== 'ID',
  isArray: (tagName, _path, _isLeaf, isAttribute) =>
    !isAttribute && (tagName === 'Line' || tagName === 'Stream'),
});

export interface SyncLine extends LinePosition {
  text: string;
  /** Null on a line without a time, such as the front pages. */
  time: { streamIndex: number; timeMs: number } | null;
}

/** One media file, as the sync file describes it. */
export interface SyncStream {
  name: string;
  durationMs: number | null;
}

interface SyncFile {
  /** An unnumbered row repeats the position of the row above. */
  lines: SyncLine[];
  streams: SyncStream[];
}

type XmlElement = Record<string, unknown>;

function getText(value: unknown): string {
  return typeof value === 'string' ? value : '';
}

function parseInteger(value: unknown): number | null {
  return /^\d{1,10}$/.test(getText(value)) ? Number(value) : null;
}

function createDamagedError(message: string, cause?: unknown): UserFacingError {
  return new UserFacingError(message, t('video.errors.damagedSyncFile'), { cause });
}

function parseElements(xml: string, tagName: string): XmlElement[] {
  try {
    return (xmlParser.parse(xml) as Record<string, XmlElement[] | undefined>)[tagName] ?? [];
  } catch (cause) {
    throw createDamagedError(
      `Cannot parse ${tagName} elements in xml of length ${xml.length}`,
      cause,
    );
  }
}

/** Returns what lies between the start and end tags of the first `tagName` element. */
function findContent(xml: string, tagName: string): string | null {
  const startOffset = xml.search(new RegExp(`<${tagName}[\\s>]`));
  const endOffset = xml.lastIndexOf(`</${tagName}>`);
  if (startOffset === -1 || endOffset < startOffset) return null;
  return xml.slice(xml.indexOf('>', startOffset) + 1, endOffset);
}

/** Reads an OpenDVT file, in the encoding that it declares. */
export async function parseSyncFile(
  bytes: Uint8Array,
  { signal, onProgress }: ProgressOptions = {},
): Promise<SyncFile> {
  const yieldIfDue = createYieldPoint(signal);
  const declaration = String.fromCharCode(...bytes.subarray(0, DECLARATION_LENGTH));
  const encoding = normalizeEncoding(ENCODING_PATTERN.exec(declaration)?.[1] ?? 'utf-8');
  const xml = await decodeLegacyText(bytes, encoding ?? 'utf-8', yieldIfDue);
  const linesXml = findContent(xml, 'Lines');
  if (linesXml === null || !xml.includes('</OpenDVT>')) {
    throw createDamagedError(
      `Expected complete OpenDVT and Lines elements in ${bytes.length} bytes`,
    );
  }

  const streamElements = parseElements(findContent(xml, 'Streams') ?? '', 'Stream');
  if (streamElements.length === 0) streamElements.push({});
  const streamIds = streamElements.map((element, index) => parseInteger(element['@_ID']) ?? index);
  const streams = streamElements.map(({ URIRelative, URI, DurationMs }) => ({
    name: (getText(URIRelative) || getText(URI)).split(/[\\/]/).at(-1) ?? '',
    durationMs: parseInteger(DurationMs) || null,
  }));

  function readLine({ PageNo, LineNo, Text, Stream, TimeMs }: XmlElement): SyncLine[] {
    const page = parseInteger(PageNo);
    const line = parseInteger(LineNo);
    const timeMs = parseInteger(TimeMs);
    if (page === null || line === null) return [];
    const streamId = parseInteger((Stream as unknown[] | undefined)?.[0]) ?? 0;
    const streamIndex = streamIds.indexOf(streamId);
    if (timeMs !== null && streamIndex < 0) {
      throw createDamagedError(`Line ${page}:${line} refers to unknown Stream ${streamId}`);
    }
    const time = timeMs === null ? null : { streamIndex, timeMs };
    return [{ page, line, text: getText(Text), time }];
  }

  const lines: SyncLine[] = [];
  for (let offset = 0; offset < linesXml.length;) {
    const tagOffset = linesXml.indexOf('</Line>', offset + CHUNK_LENGTH);
    const endOffset = tagOffset === -1 ? linesXml.length : tagOffset + '</Line>'.length;
    lines.push(...parseElements(linesXml.slice(offset, endOffset), 'Line').flatMap(readLine));
    offset = endOffset;
    onProgress?.(offset / linesXml.length);
    await yieldIfDue();
  }
  return { lines, streams };
}
