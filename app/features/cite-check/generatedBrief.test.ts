import { generateBrief } from '../../../bench/corpus/generateBrief';
import { createRandom } from '../../../bench/corpus/random';
import { loadSampleCase } from '../../../dev/sample-case/loadSampleCase';
import { createTestData } from '../../../test/helpers/testData';
import { listCases } from '@/data/repositories/caseRepository';
import { listTranscripts } from '@/data/repositories/transcriptRepository';
import { parseBriefText } from './brief';
import { checkCitations, findTestimonyCitations } from './checkBrief';

const ERROR_STATUSES = ['differs', 'elsewhere', 'noLines'];

/** Wraps `text` on pages of 28 numbered rows, and hyphenates a long word at the end of a row. */
function layOutPleading(text) {
  const rows = text.match(/.{45,60} [a-z]{3}(?=[a-z]{3})|.{1,66}(?: |$)/gm);
  return rows
    .map((row, index) => `${(index % 28) + 1} ${row}${/[a-z]$/.test(row) ? '-' : ''}`)
    .join('\n');
}

test.each([
  ['as paragraphs', (text) => text],
  ['on pleading paper', layOutPleading],
])(
  'of 200 citations %s, exactly the 40 with a seeded error are reported',
  async (_, layOutText) => {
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
      await findTestimonyCitations(parseBriefText(layOutText(text))),
      {},
    );

    expect(
      findings.map(({ status }) =>
        ERROR_STATUSES.includes(status) ? 'error' : status.replace('altered', 'matches'),
      ),
    ).toEqual(errorKinds.map((kind) => (kind ? 'error' : 'matches')));
  },
);
