import { attempt } from 'es-toolkit';
import { XMLParser } from 'fast-xml-parser';
import { z } from 'zod';
import { createYieldPoint } from '@/data/core/progress';
import { parseModifiedTime } from '@/features/storage/http/ApiClient';
import { StorageError } from '@/features/storage/StorageError';
import type { RemoteEntry } from '@/platform/storageSource';
import { splitUrlPath } from './urlPaths';

const RESPONSE_START_PATTERN = /<(?:[\w.-]+:)?response[\s>]/;
const RESPONSE_END_PATTERN = /<\/(?:[\w.-]+:)?response\s*>/g;
const MULTISTATUS_END_PATTERN = /<\/(?:[\w.-]+:)?multistatus\s*>/;
const INVALID_PATH_TEXT_PATTERN = /[^\w.~!$&'()*+,;=:@/%-]+|%(?![\da-f]{2})/gi;

const xmlParser = new XMLParser({
  // Apache uses several prefixes for the DAV: namespace in one reply.
  removeNSPrefix: true,
  parseTagValue: false,
  // Also decodes numeric character references.
  htmlEntities: true,
  isArray: (tagName) => tagName === 'propstat' || tagName === 'href',
});

// The parser gives an empty element as an empty string.
const propertiesSchema = z
  .object({
    resourcetype: z.object({ collection: z.unknown().optional() }).catch({}),
    getcontentlength: z.string().optional(),
    getlastmodified: z.string().optional(),
  })
  .catch({ resourcetype: {} });

const responseSchema = z.object({
  response: z.object({
    href: z.array(z.string()),
    propstat: z.array(z.object({ status: z.string(), prop: propertiesSchema })).default([]),
  }),
});

interface Resource {
  href: string;
  properties: z.infer<typeof propertiesSchema>[];
}

export interface DirectoryListing {
  /** False when the requested URL names a file. */
  isDirectory: boolean;
  entries: RemoteEntry[];
}

/** Returns a resource for each `href` of one `response` element. */
function parseResources(xml: string): Resource[] {
  const [, parsed] = attempt(() => responseSchema.parse(xmlParser.parse(xml)));
  if (!parsed)
    throw new StorageError(
      'notWebDav',
      `response element of ${xml.length} characters is malformed`,
    );
  const { href: hrefs, propstat } = parsed.response;
  const successfulBlocks = propstat.filter(({ status }) => /\s2\d\d\b/.test(status));
  const properties = successfulBlocks.map(({ prop }) => prop);
  return hrefs.map((href) => ({ href, properties }));
}

/** Splits `xml` for parsing in steps, since one call would block the thread for seconds. */
function splitResponseElements(xml: string): string[] {
  const elements: string[] = [];
  let offset = 0;
  for (const match of xml.matchAll(RESPONSE_END_PATTERN)) {
    const text = xml.slice(offset, match.index + match[0].length);
    elements.push(text.slice(text.search(RESPONSE_START_PATTERN)));
    offset += text.length;
  }
  if (MULTISTATUS_END_PATTERN.test(xml.slice(offset))) return elements;
  throw new StorageError(
    'notWebDav',
    `xml of ${xml.length} characters has no closing multistatus tag`,
  );
}

/** Returns the still-encoded path. The origin is dropped: a proxy may report an internal one. */
function getHrefPath(href: string, directoryPath: string): string {
  const path = href.replace(/^https?:\/\/[^/]*/i, '');
  // Some servers escape too little. An href has no query or fragment, so # and ? are in the name.
  const escapedPath = path.replace(INVALID_PATH_TEXT_PATTERN, encodeURIComponent);
  return escapedPath.startsWith('/') ? escapedPath : directoryPath + escapedPath;
}

/** Reads the reply to a PROPFIND of `directoryUrl`. Each entry's id is its URL path. */
export async function parseMultistatus(
  xml: string,
  directoryUrl: string,
  signal?: AbortSignal,
): Promise<DirectoryListing> {
  const directoryPath = new URL(directoryUrl).pathname;
  const directorySegments = splitUrlPath(directoryPath).map(getSegmentKey);
  const listing: DirectoryListing = { isDirectory: false, entries: [] };
  const yieldIfDue = createYieldPoint(signal);

  const resources: Resource[] = [];
  for (const element of splitResponseElements(xml)) {
    await yieldIfDue();
    resources.push(...parseResources(element));
  }

  for (const { href, properties } of resources) {
    await yieldIfDue();
    const path = getHrefPath(href, directoryPath);
    const segments = splitUrlPath(path);
    const isInside = directorySegments.every(
      (segment, index) => segment === getSegmentKey(segments[index] ?? ''),
    );
    if (!isInside || properties.length === 0) continue;

    const isDirectory = properties.some(({ resourcetype }) => 'collection' in resourcetype);
    const [name, ...deeperSegments] = segments.slice(directorySegments.length);
    if (name === undefined) listing.isDirectory = isDirectory;
    if (name === undefined || deeperSegments.length > 0 || /^\.\.?$/.test(name)) continue;

    const length = properties.find((block) => block.getcontentlength)?.getcontentlength;
    const date = properties.find((block) => block.getlastmodified)?.getlastmodified;
    listing.entries.push({
      id: isDirectory ? path.replace(/\/?$/, '/') : path,
      name,
      kind: isDirectory ? 'directory' : 'file',
      size: !isDirectory && length && /^\d+$/.test(length) ? Number(length) : null,
      modifiedTime: parseModifiedTime(date),
    });
  }
  return listing;
}

// Servers on Windows and macOS answer with the stored spelling of the path, not the requested one.
function getSegmentKey(segment: string): string {
  return segment.normalize('NFC').toLowerCase();
}
