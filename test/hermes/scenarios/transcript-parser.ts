import { parseTranscriptFile } from '@/features/transcript-parser/parseTranscriptFile';
import { SAMPLE_WITNESSES } from '../../../dev/sample-case/sampleWitnesses';
import { typesetTranscript } from '../../../dev/sample-case/typesetTranscript';
import type { ScenarioContext } from '../harness/scenario';

export async function runScenario({ compare }: ScenarioContext) {
  for (const { fileName, deposition, layoutName } of Object.values(SAMPLE_WITNESSES)) {
    const bytes = new TextEncoder().encode(typesetTranscript(deposition, layoutName));
    const { caption, pages } = await parseTranscriptFile(fileName, bytes);
    compare(`caption of ${fileName}`, caption);
    compare(`pages of ${fileName}`, pages);
  }
}
