import { intersection, sumBy } from 'es-toolkit';
import { computeTextHash } from '@/data/core/computeTextHash';
import type { Case, Exhibit, Transcript } from '@/data/core/entities';
import type { TranscriptPage } from '@/data/core/transcriptText';
import type { DataContext } from '@/data/dataContext';
import { readFileInChunks } from '@/data/files/readFileInChunks';
import { getLineNumbers, type PageNumbering } from '@/data/ranges/pageNumbering';
import { listCases } from '@/data/repositories/caseRepository';
import { listCaseOrigins } from '@/data/repositories/historyRepository';
import {
  getReplacedPages,
  listReplacedVersions,
} from '@/data/repositories/replacedVersionRepository';
import { listTranscripts } from '@/data/repositories/transcriptRepository';
import { getPages } from '@/data/repositories/transcriptTextRepository';
import type { CaseContents, WithFileSize } from '@/features/case-package/caseContents';
import { computeChecksum } from '@/features/case-package/checksums';
import type { TextIdentity } from '@/features/case-package/historySchema';
import type { Manifest } from '@/features/case-package/manifestSchema';
import { Alignment } from '@/features/transcript-replace/Alignment';
import type { IncomingCase } from './incomingCase';
import { computeTextIdentity } from './packageHistory';

/** Returns the origins of a local or an incoming record. */
type GetOrigins = (recordId: string) => readonly string[];

export type TranscriptMatch =
  | { kind: 'same'; transcript: Transcript }
  /** The file's text is one that `transcript` has replaced, or has with other numbers. */
  | { kind: 'aligned'; transcript: Transcript; alignment: Alignment; pages: TranscriptPage[] }
  /** The file has another version of `transcript`, which this case never had. */
  | { kind: 'otherVersion'; transcript: Transcript }
  | { kind: 'absent' };

export function toNumbering({ pages, lineMasks }: TextIdentity): PageNumbering[] {
  return pages.map((page, index) => ({ page, lineMask: lineMasks[index] ?? 0 }));
}

function renumberPages(pages: readonly TranscriptPage[], text: TextIdentity): TranscriptPage[] {
  const lines = pages.flatMap((page) => page.lines);
  let index = 0;
  return toNumbering(text).map((numbering) => ({
    page: numbering.page,
    lines: getLineNumbers(numbering).map((line) => ({
      line,
      text: lines[index++]?.text ?? '',
      timestamp: null,
    })),
    textBefore: null,
    textAfter: null,
  }));
}

/** Compares the texts of a file with stored transcripts, and hashes each of those at most once. */
class TextComparer {
  private readonly identityById = new Map<string, TextIdentity>();

  constructor(
    private readonly data: DataContext,
    private readonly signal?: AbortSignal,
  ) {}

  async isSame(transcript: Transcript, text: TextIdentity): Promise<boolean> {
    return (await this.getIdentity(transcript, text))?.textHash === text.textHash;
  }

  /** Returns the pages that `text` identifies, if `transcript` replaced or renumbered them. */
  async findEarlierPages(
    transcript: Transcript,
    text: TextIdentity,
  ): Promise<TranscriptPage[] | null> {
    const { database } = this.data;
    const versions = await listReplacedVersions(database, transcript.id);
    const version = versions.find(({ textHash }) => textHash === text.textHash);
    if (version) return getReplacedPages(database, version.id);
    if ((await this.getIdentity(transcript, text))?.wordHash !== text.wordHash) return null;
    const pages = renumberPages(await getPages(database, transcript.id), text);
    return (await computeTextHash(this.data, pages, this.signal)) === text.textHash ? pages : null;
  }

  /** Returns null, without reading the text, if the line counts differ. */
  private async getIdentity(
    { id, lineCount }: Transcript,
    text: TextIdentity,
  ): Promise<TextIdentity | null> {
    if (lineCount !== countLines(text)) return null;
    const identity =
      this.identityById.get(id) ??
      (await computeTextIdentity(
        this.data,
        id,
        await getPages(this.data.database, id),
        this.signal,
      ));
    this.identityById.set(id, identity);
    return identity;
  }
}

const lineCountByText = new WeakMap<TextIdentity, number>();

function countLines(text: TextIdentity): number {
  const lineCount =
    lineCountByText.get(text) ?? sumBy(toNumbering(text), (page) => getLineNumbers(page).length);
  lineCountByText.set(text, lineCount);
  return lineCount;
}

export interface MergeTargets {
  cases: Case[];
  /** False if they only have testimony in common with the file. */
  isSameCase: boolean;
}

/** Lists the cases that are copies of the file's case or, if none is, that have one of its texts. */
export async function findMergeTargets(
  data: DataContext,
  { history, texts }: IncomingCase,
  signal?: AbortSignal,
): Promise<MergeTargets> {
  const cases = await listCases(data.database);
  const targets: Case[] = [];
  for (const storedCase of cases) {
    const origins = await listCaseOrigins(data.database, storedCase.id);
    if (intersection(origins, history.origins).length > 0) targets.push(storedCase);
  }
  if (targets.length > 0) return { cases: targets, isSameCase: true };

  const comparer = new TextComparer(data, signal);
  async function hasSharedText(caseId: string): Promise<boolean> {
    for (const transcript of await listTranscripts(data.database, caseId)) {
      const versions = await listReplacedVersions(data.database, transcript.id);
      for (const text of texts) {
        if (versions.some(({ textHash }) => textHash === text.textHash)) return true;
        if (transcript.lineCount !== countLines(text)) continue;
        if (await comparer.isSame(transcript, text)) return true;
        if (await comparer.findEarlierPages(transcript, text)) return true;
      }
    }
    return false;
  }
  for (const storedCase of cases) if (await hasSharedText(storedCase.id)) targets.push(storedCase);
  return { cases: targets, isSameCase: false };
}

/** Matches each text of a file with at most one transcript, by the text and never by its name. */
export async function matchTranscripts(
  data: DataContext,
  texts: readonly TextIdentity[],
  transcripts: readonly Transcript[],
  getOrigins: GetOrigins,
  signal?: AbortSignal,
): Promise<Map<string, TranscriptMatch>> {
  const comparer = new TextComparer(data, signal);
  const matchById = new Map<string, TranscriptMatch>();
  const unmatchedRecords = new Set(transcripts);
  const isRelated = (transcript: Transcript, text: TextIdentity): boolean =>
    getOrigins(transcript.id).some((origin) => getOrigins(text.transcriptId).includes(origin));

  type Matcher = (transcript: Transcript, text: TextIdentity) => Promise<TranscriptMatch | null>;
  const matchSame: Matcher = async (transcript, text) =>
    (await comparer.isSame(transcript, text)) ? { kind: 'same', transcript } : null;
  const matchEarlier: Matcher = async (transcript, text) => {
    const earlierPages = await comparer.findEarlierPages(transcript, text);
    if (!earlierPages) return null;
    const pages = await getPages(data.database, transcript.id);
    const alignment = await Alignment.create(earlierPages, pages, { signal });
    return { kind: 'aligned', transcript, alignment, pages };
  };
  const matchOther: Matcher = async (transcript) => ({ kind: 'otherVersion', transcript });

  // A shared origin comes first, so that two transcripts with the same text keep their own annotations.
  const passes: [Matcher, needsOrigin: boolean][] = [
    [matchSame, true],
    [matchEarlier, true],
    [matchSame, false],
    [matchEarlier, false],
    [matchOther, true],
  ];
  for (const [matcher, needsOrigin] of passes) {
    for (const text of texts.filter(({ transcriptId }) => !matchById.has(transcriptId))) {
      for (const transcript of unmatchedRecords) {
        if (needsOrigin && !isRelated(transcript, text)) continue;
        const match = await matcher(transcript, text);
        if (!match) continue;
        matchById.set(text.transcriptId, match);
        unmatchedRecords.delete(transcript);
        break;
      }
    }
  }
  for (const { transcriptId } of texts) {
    if (!matchById.has(transcriptId)) matchById.set(transcriptId, { kind: 'absent' });
  }
  return matchById;
}

/**
 * Returns the id of the stored exhibit for each incoming one that has a match: by origin, or else
 * by its file. A review file has no files, so there the size and the label must both be equal.
 */
export async function matchExhibits(
  { files }: DataContext,
  { records, casePackage, isReview, exhibitSizeById }: IncomingCase,
  exhibits: readonly WithFileSize<Exhibit>[],
  getOrigins: GetOrigins,
  signal?: AbortSignal,
): Promise<Map<string, string>> {
  const idByIncomingId = new Map<string, string>();
  const unmatchedRecords = new Set(exhibits);
  const exhibitByOrigin = new Map(
    exhibits.flatMap((exhibit) => getOrigins(exhibit.id).map((origin) => [origin, exhibit])),
  );
  for (const { id } of records.exhibits) {
    const exhibit = getOrigins(id)
      .map((origin) => exhibitByOrigin.get(origin))
      .find((candidate) => candidate && unmatchedRecords.delete(candidate));
    if (exhibit) idByIncomingId.set(id, exhibit.id);
  }

  async function hasSameFile(
    exhibit: Exhibit,
    { entry }: Manifest['exhibits'][number],
  ): Promise<boolean> {
    const bytes = await readFileInChunks(files.fileSystem, files.getUri(exhibit.filePath), signal);
    const { crc32 } = await computeChecksum(entry, bytes, signal);
    return crc32 === casePackage.archive.getChecksum(entry).crc32;
  }
  for (const needsLabel of isReview ? [true] : [true, false]) {
    for (const incoming of records.exhibits.filter(({ id }) => !idByIncomingId.has(id))) {
      const size = exhibitSizeById.get(incoming.id);
      for (const exhibit of unmatchedRecords) {
        if (exhibit.fileSize !== size || (needsLabel && exhibit.label !== incoming.label)) continue;
        if (!isReview && !(await hasSameFile(exhibit, incoming))) continue;
        idByIncomingId.set(incoming.id, exhibit.id);
        unmatchedRecords.delete(exhibit);
        break;
      }
    }
  }
  return idByIncomingId;
}

/** Returns the incoming transcripts whose line times match both the local text and the local media files. */
export function listMergeableRecordings(
  { records }: IncomingCase,
  { mediaFiles }: CaseContents,
  transcriptMatches: ReadonlyMap<string, TranscriptMatch>,
): Set<string | null> {
  const isCompatible = (own: number | null, other: number | null = null): boolean =>
    own === null || other === null || own === other;
  const matches = [...transcriptMatches].filter(([id, match]) => {
    if (match.kind !== 'same') return match.kind === 'absent';
    const ownFiles = mediaFiles.filter(({ transcriptId }) => transcriptId === match.transcript.id);
    const files = records.mediaFiles.filter(({ transcriptId }) => transcriptId === id);
    return ownFiles.every(
      ({ size, durationMs }, index) =>
        files.length === ownFiles.length &&
        isCompatible(size, files[index]?.size) &&
        (size !== null || isCompatible(durationMs, files[index]?.durationMs)),
    );
  });
  return new Set(matches.map(([id]) => id));
}
