import { groupExhibits, loadCaseExhibits } from '@/features/exhibits/caseExhibits';
import { suggestExhibitLabel } from '@/features/exhibits/exhibitLabels';
import { findExhibitMentions } from '@/features/exhibits/findExhibitMentions';
import { listExhibitMentions } from '@/features/exhibits/listExhibitMentions';
import { groupMentionRanges } from '@/features/exhibits/mentionRanges';
import type { ScenarioContext } from '../harness/scenario';
import { addSampleCase } from '../sampleCase';

export async function runScenario({ data, compare }: ScenarioContext) {
  const fileNames = ['Exhibit 7.pdf', 'PX-012 contract.pdf', 'Doe Ex. twenty-one.pdf', 'scan.pdf'];
  compare('suggested labels', fileNames.map(suggestExhibitLabel));

  const texts = ['Müller Exhibit 7.', 'Isn’t Exhibit 7 yours?', 'SEE ACME CORP. EXHIBIT 7.'];
  const lines = texts.map((text, index) => ({ page: 1, line: index + 1, text, timestamp: null }));
  compare('owners', findExhibitMentions(lines));

  const { caseId, transcripts } = await addSampleCase(data);
  const caseExhibits = await loadCaseExhibits(data.database, caseId);
  compare('groups', groupExhibits(caseExhibits));
  for (const transcript of transcripts) {
    const mentions = await listExhibitMentions(data.database, transcript.id);
    compare('mentions', mentions);
    compare('links', groupMentionRanges(transcript, mentions, caseExhibits));
  }
}
