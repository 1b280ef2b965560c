import { listAnnotations } from '@/features/annotations/annotations';
import { applyReplacement } from '@/features/transcript-replace/applyReplacement';
import { compareExcerpts } from '@/features/transcript-replace/compareExcerpts';
import { findCaptionConflicts } from '@/features/transcript-replace/findCaptionConflicts';
import { planReplacement, planRestoration } from '@/features/transcript-replace/planReplacement';
import { needsReview } from '@/features/transcript-replace/resolutions';
import { splitTokens } from '@/features/transcript-replace/WordSequence';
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
  const { alignment } = plan;
  compare(
    'differences',
    alignment &&
      plan.matches.map(({ record, match }) =>
        compareExcerpts(alignment, record.range, match.range),
      ),
  );
  compare(
    'figures',
    splitTokens(
      'A. It was -20°, or .5% -- “$1,500” (20) by 9:30 in Zoë’s A-20 log: BBB-, 3 * 4, - 2??',
    ),
  );
  const caption = { deponent: 'DOE, Jáne, M.D.', date: '2026-01-02', volume: 3 };
  compare('conflicts', findCaptionConflicts(transcript, null, caption));

  const resolutions = plan.matches
    .filter(needsReview)
    .map(({ record, match }) => [record.id, match.range ?? 'delete'] as const);
  const version = await applyReplacement(data, plan, new Map(resolutions));
  compare('annotations', await listAnnotations(data.database, transcript));

  await applyReplacement(data, await planRestoration(data, version), new Map());
  compare('restored annotations', await listAnnotations(data.database, transcript));
}
