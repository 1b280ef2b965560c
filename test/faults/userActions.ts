import { copyFileSync, mkdirSync, statSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { listCases } from '@/data/repositories/caseRepository';
import { listDesignations } from '@/data/repositories/designationRepository';
import { listIssueCodes } from '@/data/repositories/issueCodeRepository';
import { listOutlineItems, listOutlines } from '@/data/repositories/outlineRepository';
import { listMediaFiles } from '@/data/repositories/recordingRepository';
import { listReplacedVersions } from '@/data/repositories/replacedVersionRepository';
import { listTranscripts } from '@/data/repositories/transcriptRepository';
import { editDesignation } from '@/features/annotations/designationActions';
import { createMarkup } from '@/features/annotations/markupActions';
import { importCasePackage } from '@/features/case-package/importCasePackage';
import { openCasePackage } from '@/features/case-package/openCasePackage';
import { createCase, deleteCase } from '@/features/cases/caseActions';
import { importExhibit } from '@/features/exhibits/exhibitActions';
import { createFolder } from '@/features/folders/folderActions';
import { createIssueCode, deleteIssueCode } from '@/features/issue-codes/issueCodeActions';
import { applyMerge } from '@/features/merging/applyMerge';
import { readIncomingCase } from '@/features/merging/incomingCase';
import { computeMerge, planMerge } from '@/features/merging/planMerge';
import {
  addItemsFromIssueCode,
  createOutline,
  deleteFromOutline,
  moveItems,
} from '@/features/outlines/outlineActions';
import { generateReport } from '@/features/reports/generateReport';
import { saveReport } from '@/features/reports/savedReports';
import { codeHits } from '@/features/search/codeHits';
import { rememberSearch } from '@/features/search/searchHistory';
import { searchTranscripts } from '@/features/search/searchTranscripts';
import { toSourceFile } from '@/features/storage/sourceFile';
import { restrictTestimony } from '@/features/testimony/restrictionActions';
import { importTranscript } from '@/features/transcript-import/importTranscript';
import {
  applyReplacement,
  deleteReplacedVersion,
} from '@/features/transcript-replace/applyReplacement';
import { planReplacement, planRestoration } from '@/features/transcript-replace/planReplacement';
import { deleteTranscript } from '@/features/transcripts/deleteTranscript';
import { extendDesignations } from '@/features/trial-designations/extendDesignations';
import { buildImportPreview } from '@/features/trial-designations/list-import/buildImportPreview';
import { createDefaultChoices } from '@/features/trial-designations/list-import/importChoices';
import { importDesignationList } from '@/features/trial-designations/list-import/importDesignationList';
import { parseDesignationList } from '@/features/trial-designations/list-parser/parseDesignationList';
import { attachFiles } from '@/features/video/attachFiles';
import { markLineTimes } from '@/features/video/lineTimeActions';
import { removeMediaFile } from '@/features/video/mediaFiles';
import { loadRecording } from '@/features/video/recordings';
import { saveExamination } from '@/features/witnesses/examinationActions';
import { combineWitnesses, separateWitness } from '@/features/witnesses/witnessActions';
import { exportPackage } from '../helpers/casePackages';
import { addErratum, parseRange } from '../helpers/fixtures';
import { createTestMedia } from '../helpers/testMedia';

const CASE_NAME = 'Fault case';
const DETAILS = { deponent: 'J. Doe', date: '2026-03-03', volume: null, proceeding: 'deposition' };
const CODE_FIELDS = {
  name: 'Notice',
  color: '#F76B15',
  transcriptId: null,
  description: null,
  trialSet: null,
};
const REPORT_REQUEST = {
  type: 'detailed',
  audience: 'team',
  format: 'txt',
  scope: { kind: 'case' },
  issueCodeIds: [],
  includeMarkup: true,
  includeNotes: true,
  groupBy: 'transcript',
};

/** Loads the inputs of an action from the database, as the screens do. */
export async function loadActionContext(data, inputDirectory) {
  const caseId = (await listCases(data.database)).find(({ name }) => name === CASE_NAME)?.id ?? '';
  const transcripts = await listTranscripts(data.database, caseId);

  // The system picker makes this copy, so it bypasses the app's file system.
  function pickFile(name) {
    const uri = data.files.fileSystem.temporaryDirectoryUri + name;
    mkdirSync(path.dirname(fileURLToPath(uri)), { recursive: true });
    copyFileSync(path.join(inputDirectory, name), fileURLToPath(uri));
    return { uri, name, size: statSync(fileURLToPath(uri)).size };
  }

  const [issueCode] = await listIssueCodes(data.database, caseId);
  return {
    data,
    caseId,
    transcripts,
    transcriptId: transcripts[0]?.id,
    issueCodeId: issueCode?.id,
    pickFile,
  };
}

async function mergeFile(data, caseId, uri) {
  const incoming = await readIncomingCase(data, await openCasePackage(data, uri));
  const plan = await planMerge(data, caseId, incoming, 'Tom Okoro');
  await applyMerge(data, plan, await computeMerge(plan));
}

/** A user's actions in order. Each depends on the ones before it. */
export const USER_ACTIONS = {
  createCase: ({ data }) => createCase(data, CASE_NAME),
  importTranscript: ({ data, caseId, pickFile }) =>
    importTranscript(data, { caseId, file: pickFile('rough.txt'), details: DETAILS }),
  importSecondTranscript: ({ data, caseId, pickFile }) =>
    importTranscript(data, {
      caseId,
      file: pickFile('rough.txt'),
      details: { ...DETAILS, deponent: 'R. Roe' },
    }),
  importExhibit: ({ data, caseId, transcriptId, pickFile }) =>
    importExhibit(data, {
      caseId,
      transcriptId,
      label: 'Exhibit 7',
      file: pickFile('exhibit.pdf'),
    }),
  createFolder: ({ data, caseId }) =>
    createFolder(data, { caseId, parentId: null, name: 'Experts' }),
  createIssueCode: ({ data, caseId }) => createIssueCode(data, caseId, CODE_FIELDS),
  async codeAllHits({ data, transcripts, issueCodeId }) {
    const { hits } = await searchTranscripts(data, transcripts, {
      query: 'happened',
      isWholeWord: false,
      role: null,
    });
    await codeHits(data, hits, issueCodeId, { isWidened: true });
  },
  rememberSearch: ({ data, caseId }) => rememberSearch(data, caseId, 'notice', { kind: 'case' }),
  async editNote({ data, transcriptId }) {
    const [designation] = await listDesignations(data.database, transcriptId);
    await editDesignation(data, designation.id, { note: 'Key admission' });
  },
  async extendDesignations({ data, transcriptId }) {
    const [first, second] = await listDesignations(data.database, transcriptId);
    await extendDesignations(data, [{ designationId: second.id, fixedRange: first.range }]);
  },
  async importList({ data, caseId, transcripts }) {
    const [issueCode] = await listIssueCodes(data.database, caseId);
    const list = await parseDesignationList('Doe 1:1-2; Roe 1:1-3', transcripts);
    const choices = createDefaultChoices(list, issueCode, transcripts);
    const preview = await buildImportPreview(data.database, issueCode.id, list, choices);
    await importDesignationList(data, issueCode, preview);
  },
  createNote: ({ data, transcriptId }) =>
    createMarkup(data, { transcriptId, kind: 'note', range: parseRange('2:3'), text: 'Ask Roe' }),
  restrictTestimony: ({ data, transcriptId }) =>
    restrictTestimony(data, transcriptId, 'confidential', [
      parseRange('2:1-2:4'),
      parseRange('3:1'),
    ]),
  createErratum: ({ data, transcriptId }) =>
    addErratum(data, transcriptId, '2:1', 'Nothing', 'Little'),
  correctExamination: ({ data, transcriptId }) =>
    saveExamination(data, transcriptId, null, {
      witnessName: '',
      kind: 'cross',
      examiner: 'Ms. Okafor',
      rangeText: '2:1-2:10',
    }),
  combineWitnesses: ({ data, caseId, transcripts: [first, second] }) =>
    combineWitnesses(data, { caseId, id: first.witnessId }, { caseId, id: second.witnessId }),
  separateWitness: ({ data, caseId, transcripts: [, { id, witnessId }] }) =>
    separateWitness(data, { caseId, id: witnessId }, [id], 'R. Roe'),
  attachVideo: ({ data, transcriptId, pickFile }) =>
    attachFiles(
      data,
      createTestMedia(data.files.fileSystem),
      transcriptId,
      [pickFile('doe.mp4'), pickFile('doe.dvt')].map(toSourceFile),
    ),
  async trimClip({ data, transcriptId }) {
    const marks = [{ position: { page: 2, line: 1 }, kind: 'end', timeMs: 51_700 }];
    await markLineTimes(data, await loadRecording(data.database, transcriptId), marks);
  },
  createOutline: ({ data, caseId }) =>
    createOutline(data, caseId, { title: 'Facts', kind: 'facts' }),
  async addOutlineItems({ data, caseId, issueCodeId }) {
    const [outline] = await listOutlines(data.database, caseId);
    await addItemsFromIssueCode(data, outline, issueCodeId);
  },
  async moveOutlineItems({ data, caseId }) {
    const [first, second] = await listOutlineItems(data.database, { caseId });
    await moveItems(data, first.outlineId, [second.id, first.id], null);
  },
  async deleteOutlineItem({ data, caseId }) {
    const [outline] = await listOutlines(data.database, caseId);
    const [item] = await listOutlineItems(data.database, { caseId });
    await deleteFromOutline(data, outline, 'outline_items', [item.id]);
  },
  async replaceTranscript({ data, transcriptId, pickFile }) {
    const plan = await planReplacement(data, transcriptId, pickFile('final.txt'));
    await applyReplacement(data, plan, new Map());
  },
  async restoreVersion({ data, transcriptId }) {
    const [version] = await listReplacedVersions(data.database, transcriptId);
    await applyReplacement(data, await planRestoration(data, version), new Map());
  },
  async deleteReplacedVersion({ data, transcriptId }) {
    const [version] = await listReplacedVersions(data.database, transcriptId);
    await deleteReplacedVersion(data, version);
  },
  async removeMediaFile({ data, transcriptId }) {
    await removeMediaFile(data, (await listMediaFiles(data.database, transcriptId))[0]);
  },
  async saveReport({ data, caseId }) {
    await saveReport(data, await generateReport(data, null, { ...REPORT_REQUEST, caseId }));
  },
  exportPackage: ({ data, caseId }) => exportPackage(data, caseId),
  async importPackage({ data, pickFile }) {
    const casePackage = await openCasePackage(data, pickFile('package.zip').uri);
    await importCasePackage(data, casePackage, 'Imported case');
  },
  mergePackage: ({ data, caseId, pickFile }) =>
    mergeFile(data, caseId, pickFile('package.zip').uri),
  mergeReview: ({ data, caseId, pickFile }) => mergeFile(data, caseId, pickFile('review.zip').uri),
  deleteTranscript: ({ data, transcriptId }) => deleteTranscript(data, transcriptId),
  deleteIssueCode: ({ data, issueCodeId }) => deleteIssueCode(data, issueCodeId, null),
  deleteCase: ({ data, caseId }) => deleteCase(data, caseId),
};
