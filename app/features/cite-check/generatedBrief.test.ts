import { generateBrief } from '../../../bench/corpus/generateBrief';
import { createRandom } from '../../../bench/corpus/random';
import { loadSampleCase } from '../../../dev/sample-case/loadSampleCase';
import { createTestData } from '../../../test/helpers/testData';
import { listCases } from '@/data/repositories/caseRepository';
import { listTranscripts } from '@/data/repositories/transcriptRepository';
import { parseBriefText } from './brief';
import { checkCitations, findTestimonyCitations } from './checkBrief';

const ERROR_STATUSES = ['differs', 'elsewhere', 'noLines'];

test('of 200 generated citations, exactly the 40 with a seeded error are reported', async () => {
  const data = await createTestData();
  await loadSampleCase(data);
  const [{ id: caseId }] = await listCases(data.database);
  const transcripts = await listTranscripts(data.database, caseId);
  const { text, errorKinds } = await generateBrief(
    data.database,
    transcripts.filter(({ proceeding }) => proceeding === 'deposition'),
    { citationCount: 200, errorCount: 40, getRandom: createRandom(1).getFraction },
  );

  const findings = await checkCitations(
    data,
    caseId,
    await findTestimonyCitations(parseBriefText(text)),
    {},
  );

  expect(
    findings.map(({ status }) =>
      ERROR_STATUSES.includes(status) ? 'error' : status.replace('altered', 'matches'),
    ),
  ).toEqual(errorKinds.map((kind) => (kind ? 'error' : 'matches')));
});
