import { sumBy } from 'es-toolkit';
import { getWitnessKey } from '@/data/core/names';
import { createYieldPoint } from '@/data/core/progress';
import type { DataContext } from '@/data/dataContext';
import { HISTORY_FILE_NAME, type TextIdentity } from '@/features/case-package/historySchema';
import { decodeTranscriptPages } from '@/features/case-package/importCasePackage';
import { MANIFEST_FILE_NAME, type Manifest } from '@/features/case-package/manifestSchema';
import type { CasePackage } from '@/features/case-package/openCasePackage';
import { PackageError } from '@/features/case-package/PackageError';
import { regenerateIds } from '@/features/case-package/regenerateIds';
import { EMPTY_HISTORY, type CaseHistory } from './caseState';
import { computeTextIdentity, convertPackageHistory } from './packageHistory';
import { getRecordId, indexRecords, listRecords, RECORD_TYPES } from './recordTypes';
import { updateVersions } from './versions';

/** A package or review file with new row ids, and a version for each record. */
export interface IncomingCase {
  casePackage: CasePackage;
  isReview: boolean;
  sender: string | null;
  records: Manifest;
  history: CaseHistory;
  /** One for each of `records.transcripts`. */
  texts: TextIdentity[];
  exhibitSizeById: Map<string, number | undefined>;
}

/** Format version 1 names each deponent, and has no witnesses. */
function addVersion1Witnesses(manifest: Manifest): Manifest {
  const witnessByKey = new Map<string, Manifest['witnesses'][number]>();
  const transcripts = manifest.transcripts.map((transcript) => {
    if (transcript.proceeding !== 'deposition') return transcript;
    const key = getWitnessKey(transcript.deponent);
    // The id becomes an origin, which is kept after a rename, so it must not contain the name.
    const witness = witnessByKey.get(key) ?? {
      id: `${manifest.exportedAt} ${transcript.id}`,
      name: transcript.deponent,
      citedName: null,
      distinctIds: [],
    };
    witnessByKey.set(key, witness);
    return { ...transcript, witnessId: witness.id };
  });
  return { ...manifest, transcripts, witnesses: [...witnessByKey.values()] };
}

/**
 * Versions the records of a file without history. The ids derive from the sender's row ids and the
 * export time, so that merging the same file again finds nothing new.
 */
async function createHistory(
  manifest: Manifest,
  records: Manifest,
  signal?: AbortSignal,
): Promise<CaseHistory> {
  const packageIdById = new Map<string, string>();
  for (const type of RECORD_TYPES) {
    const packageRecords = listRecords(manifest, type.list);
    listRecords(records, type.list).forEach((record, index) =>
      packageIdById.set(getRecordId(type, record), getRecordId(type, packageRecords[index] ?? {})),
    );
  }
  const versions = await updateVersions({
    records,
    versions: [],
    disclosedIds: indexRecords(records),
    createEditId: (recordId) => `${manifest.exportedAt}/${packageIdById.get(recordId)}`,
    yieldIfDue: createYieldPoint(signal),
  });
  return {
    ...EMPTY_HISTORY,
    versions: versions.map((version) => ({
      ...version,
      origins: [`/${packageIdById.get(version.recordId)}`],
    })),
  };
}

/** Verifies a file as far as that is possible without unpacking it, and prepares it for merging. */
export async function readIncomingCase(
  data: DataContext,
  casePackage: CasePackage,
  signal?: AbortSignal,
): Promise<IncomingCase> {
  const { archive, formatVersion, history: packageHistory } = casePackage;
  const yieldIfDue = createYieldPoint(signal);
  archive.verifyReadEntry(MANIFEST_FILE_NAME);
  const manifest =
    formatVersion === 1 ? addVersion1Witnesses(casePackage.manifest) : casePackage.manifest;
  const records = await regenerateIds(manifest, data.generateId, signal);
  const history = packageHistory
    ? await convertPackageHistory(packageHistory, manifest, records, data.generateId, signal)
    : await createHistory(manifest, records, signal);

  const textById = new Map(packageHistory?.texts.map((text) => [text.transcriptId, text]));
  const texts: TextIdentity[] = [];
  for (const [index, transcript] of records.transcripts.entries()) {
    const text = textById.get(manifest.transcripts[index]?.id ?? '');
    if (text) texts.push({ ...text, transcriptId: transcript.id });
    if (packageHistory) continue;
    const content = await archive.readText(transcript.pagesEntry, yieldIfDue);
    const pages = await decodeTranscriptPages(content, transcript, signal);
    texts.push(await computeTextIdentity(data, transcript.id, pages, signal));
  }

  const recordCount = sumBy(RECORD_TYPES, ({ list }) => records[list].length);
  const versionCount = history.versions.filter(({ fingerprints }) => fingerprints).length;
  if (versionCount !== recordCount || texts.length !== records.transcripts.length) {
    const message = `Expected ${recordCount} versions and ${records.transcripts.length} texts, found ${versionCount} and ${texts.length}`;
    throw new PackageError('invalidData', message, { location: HISTORY_FILE_NAME });
  }

  const sizeById = new Map(packageHistory?.exhibitSizes.map((item) => [item.exhibitId, item.size]));
  const isReview = packageHistory?.isReview ?? false;
  const exhibitSizeById = new Map(
    records.exhibits.map(({ id, entry }, index) => [
      id,
      isReview ? sizeById.get(manifest.exhibits[index]?.id ?? '') : archive.getSize(entry),
    ]),
  );
  const sender = packageHistory?.sender ?? null;
  return { casePackage, isReview, sender, records, history, texts, exhibitSizeById };
}
