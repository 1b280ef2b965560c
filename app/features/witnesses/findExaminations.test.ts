import fc from 'fast-check';
import { buildPagesFromTexts } from '../../../test/helpers/fixtures';
import { TRIAL_DAY_TEXTS } from '../../../test/helpers/trialDay';
import { tagLines } from '@/data/exchanges/tagLines';
import { formatCitation } from '@/data/ranges/lineRange';
import { findExaminations } from './findExaminations';

const EXCHANGE = ['Q.  Did the seal fail?', 'A.  It did.'];
const DOE_DIRECT = ['JORDAN DOE, SWORN', 'DIRECT EXAMINATION', 'BY MR. REYES:', ...EXCHANGE];
const ROE_DIRECT = ['ANA ROE, SWORN', ...DOE_DIRECT.slice(1)];
const CROSS = ['CROSS-EXAMINATION', 'BY MS. OKAFOR:', ...EXCHANGE];
const DISMISSAL = 'THE COURT:  You may step down.';

async function readExaminations(texts, proceeding = 'trial') {
  return findExaminations(await tagLines(buildPagesFromTexts(texts)), proceeding);
}

async function describeExaminations(texts, proceeding) {
  return (await readExaminations(texts, proceeding)).map(
    ({ printedName, kind, examiner }) => `${printedName}, ${kind}, ${examiner}`,
  );
}

test('an examination runs from its heading to the next, and the last to its last answer', async () => {
  const examinations = await readExaminations(TRIAL_DAY_TEXTS);
  expect(examinations.map(({ range }) => formatCitation(range))).toEqual([
    '1:2–1:6',
    '1:7–1:10',
    '1:12–1:17',
  ]);
});

const OATHS = [
  (name) => [`${name.toUpperCase()}, DEFENDANTS' WITNESS, SWORN`],
  (name) => [`${name.toUpperCase()}, PLAINTIFF'S WITNESS, PREVIOUSLY SWORN`],
  (name) => [`${name.toUpperCase()}, SWORN`],
  (name) => [`${name.toUpperCase()}, WITNESS FOR THE PLAINTIFF, SWORN`],
  (name) => [
    '(Witness sworn.)',
    'THE COURT:  Proceed.',
    `${name.toUpperCase()}, GOVERNMENT WITNESS, SWORN`,
  ],
  (name) => [`${name.toUpperCase()},`, 'having been first duly sworn, testified as follows:'],
  (name) => [
    `${name.toUpperCase()}, M.D.,`,
    'called as a witness by the Government,',
    'having been duly sworn, testified as follows:',
  ],
  (name) => [
    'Whereupon,',
    `${name.toUpperCase()},`,
    'a witness herein, was duly affirmed and testified:',
  ],
  (name) => [
    `${name.toUpperCase()}`,
    'was called as a witness and, having been duly',
    'sworn, testified as follows:',
  ],
  (name) => [
    `${[...name.toUpperCase()].join(' ')}, called as a witness,`,
    'was sworn and testified as follows:',
  ],
  (name) => [
    `${name.toUpperCase()},`,
    'having been duly sworn through the interpreter,',
    'testified as follows:',
  ],
  (name) => [`${name.toUpperCase()}, SWORN WITH THE AID OF A SPANISH INTERPRETER`],
  (name) => [
    `${name.toUpperCase()}, having been sworn in the presence of the jury,`,
    'testified as follows:',
  ],
  (name) => [
    `DETECTIVE ${name.toUpperCase()}, Shield No. 4412, called as a`,
    'witness, having been duly sworn, testified:',
  ],
  (name) => [`(${name}, sworn.)`],
  (name) => [
    `(The witness, ${name}, was sworn.)`,
    'THE CLERK:  State your name.',
    `THE WITNESS:  ${name}.`,
  ],
  (name) => [`${name.toUpperCase()}, resumed the stand.`],
  (name) => [`${name.toUpperCase()}, resumed.`],
  (name) => [`${name.toUpperCase()}, RECALLED`],
  (name) => [`(${name} retakes the stand.)`],
];
const HEADINGS = {
  direct: ['DIRECT EXAMINATION', 'Direct Examination'],
  cross: [
    'CROSS-EXAMINATION',
    'CROSS EXAMINATION',
    'Cross-Examination',
    'C R O S S - E X A M I N A T I O N',
  ],
  redirect: ['REDIRECT EXAMINATION', 'RE-DIRECT EXAMINATION', 'FURTHER REDIRECT EXAMINATION'],
  recross: ['RECROSS-EXAMINATION', 'RE-CROSS EXAMINATION', 'RECROSS'],
};
const LABELS = [
  (heading, examiner) => [heading, `BY ${examiner.toUpperCase()}:`, ...EXCHANGE],
  (heading, examiner) => [heading, `Q.  (By ${examiner})  Ready?`, 'A.  Yes.'],
  (heading, examiner) => [heading, `Q.  BY ${examiner.toUpperCase()}:  Ready?`, 'A.  Yes.'],
  (heading, examiner) => [heading, `QUESTIONS BY ${examiner.toUpperCase()}:`, ...EXCHANGE],
];
const FILLERS = [
  EXCHANGE,
  [
    'MS. OKAFOR:  Objection.  That is beyond the',
    'direct examination.',
    'THE COURT:  Overruled.',
    ...EXCHANGE,
  ],
  [
    'Q.  You remember that you were deposed, and',
    'Mary Major, having been sworn, said otherwise?',
    'A.  I do.',
  ],
  [
    'THE COURT:  Ladies and gentlemen, you have been',
    'sworn as jurors.  You are excused for lunch.',
    ...EXCHANGE,
  ],
  ['MARIA LOPEZ, INTERPRETER, SWORN', ...EXCHANGE],
];

test('generated days with several witnesses match their printed headings', async () => {
  const examinationArbitrary = fc.record({
    headingIndex: fc.nat(11),
    label: fc.constantFrom(...LABELS),
    fillers: fc.array(fc.constantFrom(...FILLERS), { maxLength: 4 }),
  });
  const witnessArbitrary = fc.record({
    name: fc.constantFrom('Jordan Doe', 'Nils E. Lindqvist', "Will O'Brien", 'Ana Ruiz-Roe'),
    oath: fc.constantFrom(...OATHS),
    examinations: fc.array(examinationArbitrary, { minLength: 1, maxLength: 4 }),
    isDismissed: fc.boolean(),
  });
  const property = fc.asyncProperty(
    fc.array(witnessArbitrary, { minLength: 2, maxLength: 4 }),
    async (witnesses) => {
      const texts = ['INDEX', 'DIRECT EXAMINATION BY MR. REYES      5', 'THE COURT:  Be seated.'];
      const expected = [];
      for (const { name, oath, examinations, isDismissed } of witnesses) {
        texts.push('MR. REYES:  We call our next witness.', ...oath(name));
        examinations.forEach(({ headingIndex, label, fillers }, index) => {
          const [kind, headings] = Object.entries(HEADINGS)[index];
          const examiner = index % 2 === 0 ? 'Mr. Reyes' : 'Ms. Okafor';
          const start = { page: Math.floor(texts.length / 25) + 1, line: (texts.length % 25) + 1 };
          // The first examination starts at the oath, whose form decides the line.
          expected.push({
            printedName: name,
            kind,
            examiner,
            ...(index > 0 && { range: { start } }),
          });
          texts.push(
            ...label(headings[headingIndex % headings.length], examiner),
            ...fillers.flat(),
          );
        });
        if (isDismissed) texts.push(DISMISSAL);
      }
      expect(await readExaminations(texts)).toMatchObject(expected);
    },
  );
  await fc.assert(property, { seed: 19, numRuns: 300 });
});

test.each([
  ['a day that starts with a cross', [], ['CROSS-EXAMINATION (Continued)', ...EXCHANGE]],
  ['a direct under no name', DOE_DIRECT, ['DIRECT EXAMINATION', ...EXCHANGE]],
  ['an oath without a name', DOE_DIRECT, ['(Witness sworn.)', 'EXAMINATION', ...EXCHANGE]],
  [
    'testimony after the witness stepped down',
    DOE_DIRECT,
    [DISMISSAL, ...Array(10).fill(EXCHANGE).flat()],
  ],
  [
    'a deposition played during an examination',
    DOE_DIRECT,
    ['(The deposition of Sam Lee was played.)', ...EXCHANGE],
  ],
  [
    'a video after counsel calls a witness',
    DOE_DIRECT,
    ['MR. REYES:  Plaintiff calls Ana Roe by video', 'deposition.', '(Video played.)', ...EXCHANGE],
  ],
  [
    'the same examiner after a dismissal and a call',
    DOE_DIRECT,
    [DISMISSAL, 'MR. REYES:  Your Honor, we', 'call Ana Roe.', 'BY MR. REYES:', ...EXCHANGE],
  ],
  ['a second cross by one examiner', [...DOE_DIRECT, ...CROSS], ['THE COURT:  Next.', ...CROSS]],
  ['a cross by the direct examiner', DOE_DIRECT, ['CROSS-EXAMINATION BY MR. REYES:', ...EXCHANGE]],
  ['an adverse witness', DOE_DIRECT, ['MR. REYES:  We call Ana Roe adversely.', ...CROSS]],
  [
    'an oath under a single name',
    DOE_DIRECT,
    ['DR. ROE,', 'having been duly sworn,', 'testified as follows:', ...CROSS],
  ],
  ['an oath under a pseudonym', DOE_DIRECT, ['WITNESS NO. 4, SWORN', ...CROSS]],
  [
    'testimony after the witness left the stand',
    DOE_DIRECT,
    ['(The witness left the stand.)', ...EXCHANGE],
  ],
  ['an oath without the word sworn', DOE_DIRECT, ['(Oath administered.)', ...CROSS]],
  ['a witness whom counsel recalls', ROE_DIRECT, ['MR. REYES:  We recall Mr. Doe.', ...CROSS]],
  [
    'a continued cross that the last witness never began',
    [...DOE_DIRECT, ...CROSS, ...ROE_DIRECT],
    ['CROSS-EXAMINATION (Resumed)', ...EXCHANGE],
  ],
  [
    'a continued direct after a witness out of order',
    [...DOE_DIRECT, ...ROE_DIRECT, DISMISSAL],
    ['DIRECT EXAMINATION (Continued)', ...EXCHANGE],
  ],
  ['a few questions right after a dismissal', DOE_DIRECT, [DISMISSAL, ...EXCHANGE]],
])('the witness is null for %s', async (_title, earlierTexts, texts) => {
  expect((await readExaminations([...earlierTexts, ...texts])).at(-1).printedName).toBeNull();
});

test('a deposition played between witnesses belongs to its deponent', async () => {
  const texts = [...DOE_DIRECT, DISMISSAL, '(The deposition of Sam Lee was played.)', ...EXCHANGE];
  expect((await describeExaminations(texts))[1]).toBe('Sam Lee, examination, null');
});

test.each([
  ['a call that is only discussed', ['MR. REYES:  We call Ana Roe after lunch.']],
  ['a clip that impeaches the witness', ['(Video deposition of Jordan A. Doe played.)']],
  ['an interpreter’s oath', ['(The interpreter was duly sworn by the clerk.)']],
  ['a video that is an exhibit', ['(Video played.)']],
])('the witness stays after %s', async (_title, texts) => {
  expect(await describeExaminations([...DOE_DIRECT, ...texts, ...EXCHANGE, ...CROSS])).toEqual([
    'Jordan Doe, direct, Mr. Reyes',
    'Jordan Doe, cross, Ms. Okafor',
  ]);
});

test.each([
  ['TESTIMONY OF ANA ROE', 'DIRECT EXAMINATION'],
  ['ANA ROE, SWORN', 'DIRECT EXAMINATION +'],
  ['ANA ROE, SWORN', 'REBUTTAL DIRECT EXAMINATION'],
  ['ANA ROE, PREVIOUSLY SWORN', "DIRECT EXAMINATION (CONT'D.)"],
])('reads %s above %s', async (...headings) => {
  const descriptions = await describeExaminations([...DOE_DIRECT, ...headings, ...EXCHANGE]);
  expect(descriptions[1]).toBe('Ana Roe, direct, null');
});

test.each([
  ['an interpreter', ['MARIA LOPEZ,', 'having been duly sworn to interpret from Spanish:']],
  ['the court’s reminder', ['THE COURT:  Mr. Doe, remember', 'that you were previously sworn.']],
])('the witness stays after an oath of %s directly above the cross', async (_title, texts) => {
  const descriptions = await describeExaminations([...DOE_DIRECT, ...texts, ...CROSS]);
  expect(descriptions[1]).toBe('Jordan Doe, cross, Ms. Okafor');
});

test.each([
  ['after a recess', ['(Recess taken.)', ...CROSS]],
  ['after a voir dire', ['VOIR DIRE EXAMINATION BY MR. REYES:', ...EXCHANGE, ...CROSS]],
  ['headed as further', ['FURTHER CROSS-EXAMINATION', ...CROSS.slice(1)]],
  ['by another examiner', ['CROSS-EXAMINATION', 'BY MR. PARK:', ...EXCHANGE]],
])('the witness stays for a second cross %s', async (_title, texts) => {
  const examinations = await readExaminations([...DOE_DIRECT, ...CROSS, ...texts]);
  expect(examinations.at(-1).printedName).toBe('Jordan Doe');
});

test('an objection that speaks of a call does not end the examination', async () => {
  const texts = [
    ...DOE_DIRECT,
    EXCHANGE[0],
    'MS. OKAFOR:  That comes in by deposition.',
    EXCHANGE[1],
  ];
  expect(formatCitation((await readExaminations(texts))[0].range)).toBe('1:1–1:8');
});

test('the questions of an oral argument are no examination', async () => {
  const exchange = ['QUESTION:  Is that your position?', 'MR. REYES:  It is, Your Honor.'];
  const texts = ['ORAL ARGUMENT OF MARA REYES', ...Array(20).fill(exchange).flat()];
  expect(await readExaminations(texts, 'hearing')).toEqual([]);
});

test('a heading that continues an examination adds none', async () => {
  const texts = [
    ...DOE_DIRECT,
    DISMISSAL,
    'DIRECT EXAMINATION (CONTINUED)',
    'BY MR. REYES:',
    ...EXCHANGE,
  ];
  expect(await describeExaminations(texts)).toEqual(['Jordan Doe, direct, Mr. Reyes']);
});

test('the direct resumes after a voir dire', async () => {
  const texts = [
    ...DOE_DIRECT,
    'VOIR DIRE EXAMINATION BY MS. OKAFOR:',
    ...EXCHANGE,
    'BY MR. REYES:',
    ...EXCHANGE,
  ];
  expect(await describeExaminations(texts)).toEqual([
    'Jordan Doe, direct, Mr. Reyes',
    'Jordan Doe, voirDire, Ms. Okafor',
    'Jordan Doe, direct, Mr. Reyes',
  ]);
});

test('questions quoted in an opening statement are no examination', async () => {
  expect(await readExaminations(['MR. REYES:  Listen to this.', ...EXCHANGE])).toEqual([]);
});

test('in a deposition, a new examiner starts a new examination', async () => {
  const texts = [
    'EXAMINATION',
    'BY MR. REYES:',
    ...EXCHANGE,
    'BY MR. REYES:',
    ...EXCHANGE,
    'BY MS. OKAFOR:',
    ...EXCHANGE,
  ];
  expect(await describeExaminations(texts, 'deposition')).toEqual([
    'null, examination, Mr. Reyes',
    'null, examination, Ms. Okafor',
  ]);
});
