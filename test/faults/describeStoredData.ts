import { createHash } from 'node:crypto';
import { mapValues } from 'es-toolkit';
import { listCases } from '@/data/repositories/caseRepository';
import { listDesignations } from '@/data/repositories/designationRepository';
import { listExhibits } from '@/data/repositories/exhibitRepository';
import { listFolders } from '@/data/repositories/folderRepository';
import { listIssueCodes } from '@/data/repositories/issueCodeRepository';
import { listMarkups } from '@/data/repositories/markupRepository';
import { listLineTimes, listMediaFiles } from '@/data/repositories/recordingRepository';
import { listReports } from '@/data/repositories/reportRepository';
import { getSearchHistory } from '@/data/repositories/searchHistoryRepository';
import { listReferencedFilePaths } from '@/data/repositories/storedFileRepository';
import { listTranscripts } from '@/data/repositories/transcriptRepository';
import { getPages } from '@/data/repositories/transcriptTextRepository';
import { searchTranscripts } from '@/features/search/searchTranscripts';

const UUID_OR_TIMESTAMP_PATTERN =
  /[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}|\d{4}-\d\d-\d\dT[\d:.]+Z/g;

const computeDigest = (value) =>
  createHash('sha256')
    .update(JSON.stringify(value).replace(UUID_OR_TIMESTAMP_PATTERN, ''))
    .digest('hex')
    .slice(0, 12);

async function describeCase(data, { id, name }) {
  const { database, files } = data;
  const transcripts = await listTranscripts(database, id);
  const loadForTranscripts = (load) =>
    Promise.all(transcripts.map((transcript) => load(database, transcript.id)));
  const filePaths = await listReferencedFilePaths(database, id);
  const fileSizes = await Promise.all(
    filePaths.map((filePath) => files.fileSystem.getSize(files.getUri(filePath))),
  );
  const parts = {
    transcripts,
    pages: await loadForTranscripts(getPages),
    designations: await loadForTranscripts(listDesignations),
    markups: await loadForTranscripts(listMarkups),
    mediaFiles: await loadForTranscripts(listMediaFiles),
    lineTimes: await loadForTranscripts(listLineTimes),
    issueCodes: await listIssueCodes(database, id),
    folders: await listFolders(database, id),
    exhibits: await listExhibits(database, id),
    reports: await listReports(database, id),
    searchHistory: await getSearchHistory(database, id),
    fileSizes: fileSizes.sort(),
    hits: await searchTranscripts(data, transcripts, {
      query: 'othing on',
      isWholeWord: false,
      role: null,
    }),
  };
  return [name, mapValues(parts, computeDigest)];
}

/** Returns digests of all that a user can see, without ids and times, so that runs are comparable. */
export async function describeStoredData(data) {
  const cases = await listCases(data.database);
  return Object.fromEntries(
    await Promise.all(cases.map((storedCase) => describeCase(data, storedCase))),
  );
}
