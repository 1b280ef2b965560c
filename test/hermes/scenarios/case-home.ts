import { deleteCase } from '@/features/cases/caseActions';
import { formatCaseSummary } from '@/features/cases/formatCaseSummary';
import { loadCaseList } from '@/features/cases/loadCaseList';
import { loadCaseOverview } from '@/features/cases/loadCaseOverview';
import { buildCaseTree, filterCaseTree } from '@/features/folders/caseTree';
import { createFolder } from '@/features/folders/folderActions';
import { filterIssueCodes } from '@/features/issue-codes/filterIssueCodes';
import { loadIssueTestimony } from '@/features/issue-codes/loadIssueTestimony';
import { loadSettingsStore } from '@/features/settings/settingsStore';
import { deleteTranscript } from '@/features/transcripts/deleteTranscript';
import { formatTranscriptLabel } from '@/features/transcripts/transcriptLabels';
import type { ScenarioContext } from '../harness/scenario';
import { addSampleCase } from '../sampleCase';

export async function runScenario({ data, compare }: ScenarioContext) {
  const { caseId, transcript } = await addSampleCase(data);
  for (const name of ['Volume 10', 'volume 2', 'Émile', 'Zoë', 'ørsted']) {
    await createFolder(data, { caseId, parentId: null, name });
  }
  const overview = await loadCaseOverview(data.database, caseId);
  const { transcripts, issueCodes } = overview;
  compare('overview', overview);
  compare('tree', buildCaseTree(overview));
  compare('filtered tree', filterCaseTree(buildCaseTree(overview), 'DOE mar 3'));
  compare('labels', transcripts.map(formatTranscriptLabel));
  compare('filtered codes', filterIssueCodes(issueCodes, 'PLAINTIFF’S'));
  compare('testimony', await loadIssueTestimony(data.database, issueCodes[0]!.id));
  const caseList = await loadCaseList(data.database);
  compare('case list', caseList);
  compare('summaries', caseList.cases.map(formatCaseSummary));

  const settingsStore = await loadSettingsStore({
    getItem: async () => '{"theme":"dark","readerFontSize":999}',
    setItem: async (key, value) => compare(`setting ${key}`, value),
  });
  await settingsStore.getState().updateSettings({ readerFontSize: 20 });

  await deleteTranscript(data, transcript.id);
  await deleteCase(data, caseId);
}
