import { groupExhibits, loadCaseExhibits } from '@/features/exhibits/caseExhibits';
import { suggestExhibitLabel } from '@/features/exhibits/exhibitLabels';
import { listExhibitMentions } from '@/features/exhibits/listExhibitMentions';
import { groupMentionRanges } from '@/features/exhibits/mentionRanges';
import type { ScenarioContext } from '../harness/scenario';
import { addSampleCase } from '../sampleCase';

export async function runScenario({ data, compare }: ScenarioContext) {
  const fileNames = ['Exhibit 7.pdf', 'PX-012 contract.pdf', 'Doe Ex. twenty-one.pdf', 'scan.pdf'];
  compare('suggested labels', fileNames.map(suggestExhibitLabel));

  const { caseId, transcripts } = await addSampleCase(data);
  const caseExhibits = await loadCaseExhibits(data.database, caseId);
  compare('groups', groupExhibits(caseExhibits));
  for (const transcript of transcripts) {
    const mentions = await listExhibitMentions(data.database, transcript.id);
    compare('mentions', mentions);
    compare('links', groupMentionRanges(transcript, mentions, caseExhibits));
  }
}
