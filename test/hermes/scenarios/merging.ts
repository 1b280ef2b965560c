import { editDesignation } from '@/features/annotations/designationActions';
import { loadCaseContents } from '@/features/case-package/caseContents';
import { importCasePackage } from '@/features/case-package/importCasePackage';
import { openCasePackage, type CasePackage } from '@/features/case-package/openCasePackage';
import { applyMerge } from '@/features/merging/applyMerge';
import { describeChange, describeRecord, summarizeMerge } from '@/features/merging/describeMerge';
import { readIncomingCase } from '@/features/merging/incomingCase';
import { findMergeTargets } from '@/features/merging/matchFiles';
import { loadCaseForExport } from '@/features/merging/packageHistory';
import { computeMerge, planMerge } from '@/features/merging/planMerge';
import { buildOutput } from '@/features/outputs/outputs';
import type { ScenarioContext } from '../harness/scenario';
import { addSampleCase } from '../sampleCase';

export async function runScenario({ data, compare }: ScenarioContext) {
  const { caseId } = await addSampleCase(data);
  async function exportAndOpen(id: string, type: 'casePackage' | 'reviewFile', author: string) {
    const caseContents = await loadCaseForExport(data, id);
    const audience = type === 'casePackage' ? 'expert' : 'team';
    const { uri } = await buildOutput(data, {
      type,
      caseContents,
      author,
      audience,
      transcriptId: null,
    });
    return openCasePackage(data, uri);
  }

  const copy = await importCasePackage(
    data,
    await exportAndOpen(caseId, 'casePackage', 'Mara Reyes'),
    'Copy',
  );
  for (const { id } of (await loadCaseContents(data, copy.id)).designations) {
    await editDesignation(data, id, { note: 'Müller’s “seal” failed.' });
  }

  const incoming = await readIncomingCase(
    data,
    await exportAndOpen(copy.id, 'reviewFile', 'Ada Okafor'),
  );
  compare('targets', await findMergeTargets(data, incoming));
  const plan = await planMerge(data, caseId, incoming, 'Mara Reyes');
  const result = await computeMerge(plan);
  const { sections, getTarget } = await summarizeMerge(plan, result);
  compare('conflicts', result.conflicts);
  for (const change of sections.flatMap(({ changes }) => changes)) {
    compare('change', [
      describeRecord(change.list, change.values, getTarget),
      describeChange(change, getTarget),
    ]);
  }
  const undo = await applyMerge(data, plan, result);
  compare('merged', await loadCaseContents(data, caseId));
  await undo();
  compare('restored', await loadCaseContents(data, caseId));

  // Two files cross, and then a third resolves the notes that both copies have kept twice.
  async function mergeFile(id: string, casePackage: CasePackage, ownName: string): Promise<void> {
    const filePlan = await planMerge(data, id, await readIncomingCase(data, casePackage), ownName);
    await applyMerge(data, filePlan, await computeMerge(filePlan));
  }
  const crossingFile = await exportAndOpen(caseId, 'reviewFile', 'Mara Reyes');
  await mergeFile(caseId, incoming.casePackage, 'Mara Reyes');
  await mergeFile(copy.id, crossingFile, 'Ada Okafor');
  await mergeFile(caseId, await exportAndOpen(copy.id, 'reviewFile', 'Ada Okafor'), 'Mara Reyes');
  compare('crossed', await loadCaseContents(data, caseId));
}
