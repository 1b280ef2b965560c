import { mapValues } from 'es-toolkit';
import type { DataContext } from '@/data/dataContext';
import { listCases } from '@/data/repositories/caseRepository';
import { insertFolderItems, insertFolders } from '@/data/repositories/folderRepository';
import { insertIssueCodes } from '@/data/repositories/issueCodeRepository';
import { createCase, deleteCase, markCaseOpened, renameCase } from '@/features/cases/caseActions';
import { importExhibit, saveExhibitPageCount } from '@/features/exhibits/exhibitActions';
import { addSampleRecording } from './addSampleRecording';
import { addSampleTranscript } from './addSampleTranscript';
import { drawExhibitPdf } from './drawExhibitPdf';
import { SAMPLE_EXHIBITS } from './sampleExhibits';
import { SAMPLE_ISSUE_CODES, type SampleCodeKey } from './sampleIssueCodes';
import { addSampleOutlines } from './sampleOutlines';
import { SAMPLE_TRIAL_DAY, SAMPLE_WITNESSES, type SampleWitnessKey } from './sampleWitnesses';
import { writeTemporaryFile } from './writeTemporaryFile';

const CASE_NAME = 'Smith v. Acme';
// The importer commits each transcript, so the case has this name until its last row is written.
const INCOMPLETE_CASE_NAME = 'Sample case (incomplete)';

type TranscriptIds = Record<SampleWitnessKey, string>;

async function addIssueCodes(
  data: DataContext,
  caseId: string,
): Promise<Record<SampleCodeKey, string>> {
  const issueCodes = mapValues(SAMPLE_ISSUE_CODES, (fields) => ({
    ...fields,
    id: data.generateId(),
    caseId,
    transcriptId: null,
  }));
  await data.database.write((transaction) =>
    insertIssueCodes(transaction, Object.values(issueCodes)),
  );
  return mapValues(issueCodes, ({ id }) => id);
}

function addFolders(data: DataContext, caseId: string, ids: TranscriptIds): Promise<void> {
  const { generateId } = data;
  const [motionId, replyId, engineeringId] = [generateId(), generateId(), generateId()];
  return data.database.write(async (transaction) => {
    await insertFolders(transaction, [
      { id: motionId, caseId, name: 'Summary judgment', parentId: null, sortOrder: 0 },
      { id: replyId, caseId, name: 'Reply brief', parentId: motionId, sortOrder: 0 },
      { id: engineeringId, caseId, name: 'Engineering', parentId: null, sortOrder: 1 },
    ]);
    await insertFolderItems(transaction, [
      { folderId: motionId, transcriptId: ids.lindqvist },
      { folderId: replyId, transcriptId: ids.raman },
      { folderId: engineeringId, transcriptId: ids.raman },
    ]);
  });
}

async function addExhibits(data: DataContext, caseId: string, ids: TranscriptIds): Promise<void> {
  for (const sample of SAMPLE_EXHIBITS) {
    const file = await writeTemporaryFile(data, 'exhibit.pdf', await drawExhibitPdf(sample));
    const transcriptId = sample.witness && ids[sample.witness];
    const { id } = await importExhibit(data, { caseId, transcriptId, label: sample.label, file });
    await saveExhibitPageCount(data, id, sample.pages.length);
  }
}

/**
 * Adds the fictional sample case if the database holds no case. Call it at every launch: it first
 * deletes what an interrupted load left. Without `readRecording`, the case has no video.
 */
export async function loadSampleCase(
  data: DataContext,
  readRecording?: () => Promise<Uint8Array>,
): Promise<void> {
  for (const { id, name } of await listCases(data.database)) {
    if (name === INCOMPLETE_CASE_NAME) await deleteCase(data, id);
  }
  if ((await listCases(data.database)).length > 0) return;

  const { id: caseId } = await createCase(data, INCOMPLETE_CASE_NAME);
  const issueCodeIds = await addIssueCodes(data, caseId);
  const { doe, lindqvist, raman } = SAMPLE_WITNESSES;
  const transcriptIds = {
    doe: await addSampleTranscript(data, caseId, doe, issueCodeIds),
    lindqvist: await addSampleTranscript(data, caseId, lindqvist, issueCodeIds),
    raman: await addSampleTranscript(data, caseId, raman, issueCodeIds),
  };
  await addSampleTranscript(data, caseId, SAMPLE_TRIAL_DAY, issueCodeIds);
  await addFolders(data, caseId, transcriptIds);
  await addExhibits(data, caseId, transcriptIds);
  if (readRecording) {
    const { firstTestimonyPage } = doe.deposition;
    await addSampleRecording(data, transcriptIds.doe, firstTestimonyPage, await readRecording());
  }
  await addSampleOutlines(data, caseId, transcriptIds);
  await markCaseOpened(data, caseId);
  await renameCase(data, caseId, CASE_NAME, '25-cv-04417');
}
