import { addDesignation, buildPagesFromTexts, parseRange } from '../../../test/helpers/fixtures';
import { createTestData } from '../../../test/helpers/testData';
import { addTrialCase } from '../../../test/helpers/trialFixtures';
import { formatCitation } from '@/data/ranges/lineRange';
import { listDesignations } from '@/data/repositories/designationRepository';
import { checkCompleteness } from './checkCompleteness';
import { extendDesignations } from './extendDesignations';

const PAGES = buildPagesFromTexts([
  'Q.  When did you first read', // 1
  'the inspection report?',
  'A.  The morning that it', // 3
  'came in.',
  '', // 5
  'Q.  And the seals were failing?',
  'MS. OKAFOR:  Object to the form', // 7
  'of the question.',
  'A.  Three of the ten', // 9
  'had failed.',
  'Q.  Strike that.', // 11
  'Q.  Who else knew?',
  'A.  Nobody.', // 13
]);

async function setUpCase(pages = PAGES) {
  const data = await createTestData();
  return { data, ...(await addTrialCase(data, { pages })) };
}

async function listFindings(citations, pages) {
  const { data, doe } = await setUpCase(pages);
  const designations = citations.map((citation) => ({ id: citation, range: parseRange(citation) }));
  const findings = await checkCompleteness(data.database, doe.id, designations);
  return findings.map(({ causes, fixedRange }) => `${causes} ${formatCitation(fixedRange)}`);
}

test.each([
  [['1:1-1:4'], []],
  [['1:1-1:5'], []],
  [['1:5-1:13'], []],
  [['1:7-1:8'], []],
  [['1:6-1:11'], []],
  [['1:3-1:4'], ['lacksQuestion 1:1–1:4']],
  [['1:7-1:11'], ['lacksQuestion 1:6–1:11']],
  [['1:2-1:4'], ['startsInQuestion 1:1–1:4']],
  [['1:4-1:10'], ['startsInAnswer 1:1–1:10']],
  [['1:1'], ['endsInQuestion 1:1–1:4']],
  [['1:1-1:3'], ['endsInAnswer 1:1–1:4']],
  [['1:2-1:9'], ['startsInQuestion,endsInAnswer 1:1–1:10']],
  [['1:6'], ['lacksAnswer 1:6–1:10']],
  [['1:1-1:8'], ['lacksAnswer 1:1–1:10']],
  [['1:6', '1:9-1:10'], []],
  [['1:1-1:3', '1:4-1:10'], []],
  [['1:1-1:10', '1:2-1:3'], []],
])('finds in %j: %j', async (citations, expectedFindings) => {
  expect(await listFindings(citations)).toEqual(expectedFindings);
});

const INTERRUPTED_PAGES = buildPagesFromTexts([
  'Q.  What did the report say?', // 1
  'A.  It said that the valve --',
  'Q.  Go on.', // 3
  'A.  -- had failed twice.',
  '    (Exhibit 4 was marked.)', // 5
  'And the valve was replaced.',
  'Q.  Who approved it?', // 7
  '    MR. REYES:  Objection.',
  'Q.  You can answer.', // 9
  'A.  The foreman.',
  "    (Defendant's Exhibit No. 1 marked for", // 11
  'identification.)',
]);

test.each([
  [['1:1-1:2'], ['endsInAnswer 1:1–1:6']],
  [['1:1-1:5'], ['endsInAnswer 1:1–1:6']],
  [['1:3-1:6'], ['startsInAnswer 1:1–1:6']],
  [['1:1-1:2', '1:4', '1:6'], []],
  [['1:9-1:10'], ['lacksQuestion 1:7–1:10']],
  [['1:7-1:9'], ['lacksAnswer 1:7–1:10']],
  [['1:7', '1:10'], []],
])('finds in %j of interrupted testimony: %j', async (citations, expectedFindings) => {
  expect(await listFindings(citations, INTERRUPTED_PAGES)).toEqual(expectedFindings);
});

describe('an incomplete designation', () => {
  async function checkDesignation() {
    const { data, doe, plaintiffSet } = await setUpCase();
    const designation = await addDesignation(data, doe.id, plaintiffSet.id, '1:2-1:3');
    const findings = await checkCompleteness(data.database, doe.id, [designation]);
    return {
      applyFix: () => extendDesignations(data, findings),
      getCitation: async () =>
        formatCitation((await listDesignations(data.database, doe.id))[0].range),
    };
  }

  test('is not changed by the check', async () => {
    const { getCitation } = await checkDesignation();
    expect(await getCitation()).toBe('1:2–1:3');
  });

  test('is extended by its fix', async () => {
    const { applyFix, getCitation } = await checkDesignation();
    await applyFix();
    expect(await getCitation()).toBe('1:1–1:4');
  });

  test('is restored when the fix is undone', async () => {
    const { applyFix, getCitation } = await checkDesignation();
    await (await applyFix()).undo();
    expect(await getCitation()).toBe('1:2–1:3');
  });
});
