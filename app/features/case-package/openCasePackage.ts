import { sum } from 'es-toolkit';
import { createYieldPoint } from '@/data/core/progress';
import type { DataContext } from '@/data/dataContext';
import { checksumSchema, CHECKSUMS_FILE_NAME } from './checksums';
import { HISTORY_FILE_NAME, parseHistory, type PackageHistory } from './historySchema';
import { loadZip } from './loadZip';
import { MANIFEST_FILE_NAME, versionSchema, type Manifest } from './manifestSchema';
import { PackageArchive } from './PackageArchive';
import { assertWithinLimit } from './packageLimits';
import { parseJson, parseList } from './parseJson';
import { parseManifest } from './parseManifest';
import { listEntryNames } from './validateReferences';

/** An opened package. `archive` holds the whole zip file in memory. */
export interface CasePackage {
  archive: PackageArchive;
  manifest: Manifest;
  /** The version in which the package was written. `manifest` is always in the current one. */
  formatVersion: number;
  /** Null in format version 1. */
  history: PackageHistory | null;
}

/** Validates case.json, and checks that the files it names exist. It changes nothing. */
export async function openCasePackage(
  data: DataContext,
  uri: string,
  signal?: AbortSignal,
): Promise<CasePackage> {
  const archive = new PackageArchive(await loadZip(data.files.fileSystem, uri, signal));
  const yieldIfDue = createYieldPoint(signal);
  async function readJson(name: string): Promise<unknown> {
    const value = parseJson(await archive.readText(name, yieldIfDue), name);
    await yieldIfDue();
    return value;
  }

  // case.json comes first, because a newer format may keep its checksums in another way.
  const manifestJson = await readJson(MANIFEST_FILE_NAME);
  const manifest = await parseManifest(manifestJson, signal);
  const { formatVersion } = versionSchema.parse(manifestJson);
  const checksums = await readJson(CHECKSUMS_FILE_NAME);
  archive.setChecksums(await parseList(checksumSchema, checksums, CHECKSUMS_FILE_NAME, signal));
  const history = archive.hasChecksum(HISTORY_FILE_NAME)
    ? await parseHistory(await readJson(HISTORY_FILE_NAME), signal)
    : null;
  const entryNames = history?.isReview ? [] : listEntryNames(manifest);
  assertWithinLimit('fileCount', entryNames.length);
  const sizes = [MANIFEST_FILE_NAME, ...entryNames].map((name) => archive.getSize(name));
  assertWithinLimit('unpackedSize', sum(sizes));
  return { archive, manifest, formatVersion, history };
}
