import { listAnnotations } from '@/features/annotations/annotations';
import { applyReplacement } from '@/features/transcript-replace/applyReplacement';
import { compareExcerpts } from '@/features/transcript-replace/compareExcerpts';
import { planReplacement } from '@/features/transcript-replace/planReplacement';
import { needsReview } from '@/features/transcript-replace/resolutions';
import { SAMPLE_WITNESSES } from '../../../dev/sample-case/sampleWitnesses';
import { typesetTranscript } from '../../../dev/sample-case/typesetTranscript';
import type { ScenarioContext } from '../harness/scenario';
import { addSampleCase } from '../sampleCase';

export async function runScenario({ data, pickFile, compare }: ScenarioContext) {
  const { transcript } = await addSampleCase(data);
  // Another layout wraps the lines differently, so every annotation moves.
  const { doe, raman } = SAMPLE_WITNESSES;
  const text = typesetTranscript(doe.deposition, raman.layoutName).replaceAll('report', 'memo');
  const plan = await planReplacement(data, transcript.id, await pickFile('final.txt', text));
  compare('matches', plan.matches);
  compare('differences', compareExcerpts('I read the March report.', 'I never read the memo.'));

  const resolutions = plan.matches
    .filter(needsReview)
    .map(({ annotation, match }) => [annotation.id, match.range ?? 'delete'] as const);
  await applyReplacement(data, plan, new Map(resolutions));
  compare('annotations', await listAnnotations(data.database, transcript));
}
