import { getScopeRanges } from '@/data/core/scope';
import { listTranscripts } from '@/data/repositories/transcriptRepository';
import { listWitnesses } from '@/data/repositories/witnessRepository';
import { formatBriefCitation } from '@/features/citations/formatBriefCitation';
import { getCitedName } from '@/features/citations/getCitedName';
import { saveExamination } from '@/features/witnesses/examinationActions';
import { findSimilarWitnesses, isSimilarName } from '@/features/witnesses/findSimilarWitnesses';
import { findTranscriptsByName } from '@/features/witnesses/findTranscriptsByName';
import { combineWitnesses, separateWitness } from '@/features/witnesses/witnessActions';
import type { ScenarioContext } from '../harness/scenario';
import { addSampleCase } from '../sampleCase';

export async function runScenario({ data, compare }: ScenarioContext) {
  const { caseId, transcript } = await addSampleCase(data);
  const transcripts = await listTranscripts(data.database, caseId);
  const trialDay = transcripts.at(-1)!;
  const doe = { id: transcript.witnessId!, caseId };
  compare(
    'examinations',
    transcripts.map(({ examinations }) => examinations),
  );
  compare('ranges', getScopeRanges(trialDay, { kind: 'witness', witnessId: doe.id }));
  compare('citation', formatBriefCitation(trialDay, trialDay.examinations[0]!.range));
  compare(
    'cited names',
    [
      'Jordan Doe Vol. 2',
      'Jordan Doe PE',
      'José Núñez, CFO',
      'Qi "Peter" Li',
      'Ana May March 4',
    ].map(getCitedName),
  );
  compare('spellings', isSimilarName('SEÁN O MÜLLER', 'S. O’Mueller'));
  for (const typedName of ['J. Doe', 'Trial Tr. (Teague)', 'Doe Dep. vol. 1']) {
    compare(
      typedName,
      findTranscriptsByName(transcripts, typedName).map(({ id }) => id),
    );
  }

  await separateWitness(data, doe, [trialDay.id], 'Jane Doe');
  const draft = { witnessName: 'Dr. Jordán Doe, Jr.', kind: 'cross', examiner: '' } as const;
  await saveExamination(data, trialDay.id, null, { ...draft, rangeText: '412:8-412:9' });
  const pairs = findSimilarWitnesses(await listWitnesses(data.database, caseId));
  compare('similar witnesses', pairs);
  const undo = await combineWitnesses(data, ...pairs[0]!);
  await undo();
  compare('transcripts', await listTranscripts(data.database, caseId));
}
