import { listDesignations } from '@/data/repositories/designationRepository';
import { mergeDesignationDrafts } from '@/features/annotations/designationActions';
import { deleteIssueCode } from '@/features/issue-codes/issueCodeActions';
import {
  extendDesignations,
  findAffectedRulings,
} from '@/features/trial-designations/extendDesignations';
import type { ScenarioContext } from '../harness/scenario';
import { addSampleCase } from '../sampleCase';

export async function runScenario({ data, compare }: ScenarioContext) {
  data.database.subscribe((changedTables) => compare('changed tables', changedTables));
  const { transcripts } = await addSampleCase(data);
  for (const { id } of transcripts) {
    const listStoredDesignations = () => listDesignations(data.database, id);
    const designations = await listStoredDesignations();
    const [first] = designations;
    const other = designations.find(({ issueCodeId }) => issueCodeId !== first?.issueCodeId);
    if (!first || !other) continue;

    const drafts = designations.map((item) => ({ ...item, ruling: 'reserved' as const }));
    compare('merged', (await mergeDesignationDrafts(data, drafts)).after);

    const extensions = designations.map((item) => ({
      designationId: item.id,
      fixedRange: first.range,
    }));
    compare('rulings', [...(await findAffectedRulings(data.database, extensions))]);
    const { undo } = await extendDesignations(data, extensions);
    compare('extended', await listStoredDesignations());

    const restoreIssueCode = await deleteIssueCode(data, other.issueCodeId, first.issueCodeId);
    compare('reassigned', await listStoredDesignations());
    await restoreIssueCode();
    await undo();
    compare('restored', await listStoredDesignations());
  }
}
