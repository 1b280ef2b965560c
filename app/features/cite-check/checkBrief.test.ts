import {
  addErratum,
  addRestriction,
  addTranscript,
  buildPages,
} from '../../../test/helpers/fixtures';
import { createTestData } from '../../../test/helpers/testData';
import { formatCitation } from '@/data/ranges/lineRange';
import { buildOutput } from '@/features/outputs/outputs';
import { createCase } from '@/features/cases/caseActions';
import { parseBriefText } from './brief';
import { checkCitations, findTestimonyCitations } from './checkBrief';
import { describeAlteration, getVerdict, needsAttention } from './describeFinding';

const DOE_LINES = {
  '2:1': 'Q.  When did you first read that report?',
  '2:2': 'A.  The morning it came in.  March 4th.',
  '2:3': 'Q.  And it told you the seals were failing at',
  '2:4': 'half the rated pressure, correct?',
  '2:5': 'MS. OKAFOR:  Object to the form.',
  '2:6': 'THE WITNESS:  It said three of the ten had',
  '2:7': 'failed, but the test was not complete.',
  '2:8': 'Q.  Did you tell anyone at Smith Marine?',
  '2:9': "A.  I did not tell them.  We couldn't be sure.",
  '2:10': 'Q.  How many units shipped?',
  '2:11': 'A.  Around twelve hundred units, at $1,500 each.',
  '2:12': 'Q.  Any complaints?',
  '2:13': 'A.  No, problems came later.  He called it a',
  '2:14': '"minor leak" and was unable to fix the non-',
  '2:15': 'return valve.',
  '2:16': 'Q.  Go back to the first test.',
  '4:1': 'Q.  Did you know about the leak?',
  '4:2': 'A.  Later.',
  '4:3': 'Q.  Did you sign the form?',
  '4:4': 'A.  Yes.',
  '4:5': 'Q.  Was it safe?',
  '4:6': "A.  I don't think that anyone really believed",
  '4:7': 'the seal was safe.  I never, ever approved it.',
  '4:8': 'I failed to warn them.  It was 5 to 10 percent, or less',
  '4:9': 'than 40 units.  No, the valve held.',
  '8:2': 'A.  I approved it?',
  '9:3': 'A.  We were still investigating the whole summer.',
};

let data, caseId, doe;

beforeEach(async () => {
  data = await createTestData();
  caseId = (await createCase(data, 'Smith v. Acme')).id;
  doe = await addWitness('Jordan Doe', { textByPosition: DOE_LINES });
  await addWitness('Priya Raman', {
    textByPosition: { '3:2': 'A.  I recommended holding every shipment.' },
  });
});

function addWitness(deponent, pageOptions, details) {
  return addTranscript(data, caseId, {
    deponent,
    ...details,
    pages: buildPages({ pageCount: 14, ...pageOptions }),
  });
}

async function checkText(text, answers = {}) {
  return checkCitations(data, caseId, await findTestimonyCitations(parseBriefText(text)), answers);
}

const checkQuotation = async (quotation, citation) =>
  (await checkText(`He said “${quotation}” Doe Dep. ${citation}.`))[0];
const getLabels = async (text) =>
  (await checkText(text)).map((finding) => getVerdict(finding).label);
const summarizeFinding = ({ transcript, ranges, status }) =>
  `${transcript?.deponent.split(' ')[1] ?? status} ${ranges.map(formatCitation).join(', ')}`.trim();

describe('citations', () => {
  test.each([
    ['It failed. Doe Dep. 12:4–13:2.', ['Doe 12:4–13:2']],
    ['It failed (Doe Dep. at 12:4-9).', ['Doe 12:4–12:9']],
    ['He told Acme. See Doe Depo. Tr. 12:4.', ['Doe 12:4']],
    ['It failed. J. Doe Tr. (Vol. I) 12:4.', ['Doe 12:4']],
    ['It failed. Doe Dep. 12:4–9, Mar. 3, 2026.', ['Doe 12:4–12:9']],
    ['It failed. Doe Dep. (Mar. 3, 2026) at p. 12, ll. 4-9.', ['Doe 12:4–12:9']],
    [
      'It failed. Deposition of Jordan Doe (“JD”) at 12:4. It leaked. JD at 13:1.',
      ['Doe 12:4', 'Doe 13:1'],
    ],
    [
      'It failed. Ex. B (Doe Dep.) at 12:4. See Raman Dep. 1:1. It leaked. Ex. B at 14:1.',
      ['Doe 12:4', 'Raman 1:1', 'Doe 14:1'],
    ],
    [
      'It failed. Lee Decl., Ex. 3, Doe Dep. 12:4. It leaked. Exhibit 3 at 13.',
      ['Doe 12:4', 'Doe 13:1–13:25'],
    ],
    [
      'It failed. Doe Dep. 12:4. It leaked. Id. It sank. Id. at 13:2.',
      ['Doe 12:4', 'Doe 12:4', 'Doe 13:2'],
    ],
    [
      'It failed. Doe Dep. 12:4-9, 14:1-3; Raman Dep. 7:2.',
      ['Doe 12:4–12:9, 14:1–14:3', 'Raman 7:2'],
    ],
    ['It failed. Doe Dep. 12:4; id. at 13:1.', ['Doe 12:4', 'Doe 13:1']],
    ['It failed. Doe Dep. 12–13.', ['Doe 12:1–13:25']],
    ['It failed. (Doe 12:4.)', ['Doe 12:4']],
    ['It failed. Doe\nDep. 12:4-\n13:2.', ['Doe 12:4–13:2']],
    ['It failed. Okafor Dep. 14:2–9.', ['noTranscript']],
    ['It failed. Jane Doe Dep. 12:4.', ['noTranscript']],
    ['It failed. Ex. C at 12:4.', ['noTranscript']],
    [
      'It failed. Doe Dep. 12:4; Raman Dep. 7:2. It leaked. Id. at 8:1.',
      ['Doe 12:4', 'Raman 7:2', 'severalTranscripts'],
    ],
    [
      'It failed. Doe Dep. 12:4. So held. Roe v. Marsh, 12 F.3d 4, 6 (9th Cir. 1990). Id. at 7.',
      ['Doe 12:4'],
    ],
    ['It failed. Doe Dep. 12:4. It was pleaded. Compl. 3:4-9. Id. at 5:1.', ['Doe 12:4']],
    ['It failed. Doe Dep. 12:4. He wrote so. Doe Dep. Ex. 4 at 2. Id.', ['Doe 12:4']],
    ['It failed. Doe Dep. (ECF No. 45) at 12:4.', ['Doe 12:4']],
    ['It failed. Doe Dep. [Dkt. 45-3] at 12:4.', ['Doe 12:4']],
    ['It failed. Doe Dep. (Lee Decl. Ex. A) at 12:4.', ['Doe 12:4']],
    ['It failed. Doe Dep., attached as Ex. A to the Lee Decl., at 12:4.', ['Doe 12:4']],
    ['It failed. Doe Dep. 12:4. He said “it', ['Doe 12:4']],
    ['It is No. 2:24-cv-01234.', []],
    ['It failed. Doe Dep., supra, at 12:4.', ['Doe 12:4']],
    ['It failed. Doe 30(b)(6) Dep. 12:4.', ['Doe 12:4']],
    ['It failed. Doe Dep. I 12:4.', ['Doe 12:4']],
    ['It failed (Doe deposition, p. 12, lines 4-9).', ['Doe 12:4–12:9']],
    ['It failed. Doe Dep. at 12 to 13.', ['Doe 12:1–13:25']],
    ['It failed. Doe Dep. 12:4.3 It leaked.', ['Doe 12:4']],
    ['It failed. Doe Dep. 12:4 (on seals), 13:1 (on valves).', ['Doe 12:4', 'Doe 13:1']],
    ['It failed. Doe Dep. 12:4. It leaked. Id at 13:1.', ['Doe 12:4', 'Doe 13:1']],
    ['It failed. Doe Dep. 12:4 (discussing Ex. 4). Id. at 13:1.', ['Doe 12:4', 'Doe 13:1']],
    [
      'It failed. Doe Dep. 12:4 (quoting Raman Dep. 7:2). Id. at 13:1.',
      ['Doe 12:4', 'Raman 7:2', 'Doe 13:1'],
    ],
    ['It failed. Doe Dep. 12:4. He left at 5. Id.', ['Doe 12:4', 'Doe 12:4']],
    [
      'It failed. Doe Dep. 12:4. In Roe v. Marsh he lied. Id. at 5:1.',
      ['Doe 12:4', 'severalTranscripts'],
    ],
    ['It failed. Doe Dep. 12:4. He wrote so. PX-12. Id. at 2.', ['Doe 12:4']],
    ['It failed. Doe Dep. 12:4. So held. In re Acme, 45 B.R. 100 (Bankr. 1996). Id.', ['Doe 12:4']],
    [
      'It failed. Doe Dep. 12:4. So claimed. ’123 Patent at 4:12-20. Id. at 5:1. Id. at 6:1.',
      ['Doe 12:4'],
    ],
    ['He said at page 12, lines 4-9 that it failed.', ['noTranscript']],
    ['He said “it failed. Doe Dep. 12:4. It leaked. Raman Dep. 7:2.', ['Doe 12:4', 'Raman 7:2']],
    ['He said “it failed“ Doe Dep. 12:4. It leaked. Raman Dep. 7:2.', ['Doe 12:4', 'Raman 7:2']],
    ["He told 'em so. Doe Dep. 12:4. The workers' view differs.", ['Doe 12:4']],
    ['The ratio was 3:1 from 9:30-10:15, at his deposition at 11:20.', []],
    ['He called Doe at 10:15 and again at 11:20 a.m. At his Deposition 12 people came.', []],
  ])('%j cites %j', async (text, expectedCitations) => {
    expect((await checkText(text)).map(summarizeFinding)).toEqual(expectedCitations);
  });

  test.each(['15:1', '12:26', '13:2–12:4', '14–15'])('%s does not exist', async (pinpoint) => {
    expect(await checkText(`It failed. Doe Dep. ${pinpoint}.`)).toMatchObject([
      { status: 'noLines' },
    ]);
  });

  test('numbers that can be lines or pages are not guessed', async () => {
    const [finding] = await checkText('It failed. Doe Dep. 12:4-9, 13-14.');
    expect([summarizeFinding(finding), getVerdict(finding).label]).toEqual([
      'Doe 12:4–12:9',
      'Lines or pages?',
    ]);
  });

  test.each(['2/9-10', '2-9:11'])('the unknown form %s is listed to check', async (pinpoint) => {
    const findings = await checkText(`He said “I did.” Doe Dep. ${pinpoint}.`);
    expect(findings.map((finding) => needsAttention(getVerdict(finding)))).toEqual([true]);
  });

  test('one answer resolves every citation of a name that fits two volumes', async () => {
    const { id } = await addWitness('Jordan Doe', {}, { volume: 2 });
    const text = 'It failed. Doe Dep. 12:4. It leaked. Id. It sank. Doe Dep. at 3:1.';
    const [{ source, status }] = await checkText(text);
    const findings = await checkText(text, { [source.key]: id });
    expect([status, ...findings.map(({ transcript }) => transcript.id)]).toEqual([
      'severalTranscripts',
      id,
      id,
      id,
    ]);
  });

  test('a defined name takes a volume, even if the surname starts with “Vol”', async () => {
    await addWitness('Ivan Volkov', {}, { volume: 1 });
    const { id } = await addWitness('Ivan Volkov', {}, { volume: 2 });
    const findings = await checkText(
      'Volkov Dep. (“IK Dep.”) 1:1. It failed. IK Dep. Vol. II 3:1.',
    );
    expect(findings[1].transcript.id).toBe(id);
  });

  test('volumes with continuous page numbers are distinguished by the page', async () => {
    const { id } = await addWitness('Jordan Doe', { firstPage: 15 }, { volume: 2 });
    const findings = await checkText('It failed. Doe Dep. 12:4. It leaked. Doe Dep. 20:1.');
    expect(findings.map(({ transcript }) => transcript.id)).toEqual([doe.id, id]);
  });

  test('a trial day is not taken from the witness’s deposition', async () => {
    const { id } = await addWitness('Trial Day 1', {}, { proceeding: 'trial' });
    expect(await checkText('It failed. Trial Tr. 12:3–9.')).toMatchObject([{ transcript: { id } }]);
  });

  test.each([
    'It failed. Pl.’s Dep. 2:1. It held. Def.’s Dep. 3:1.',
    'Doe testified at 2:1 that it failed. Raman testified at 3:1 that it held.',
  ])('one answer does not cover both citations of %j', async (text) => {
    const [first, second] = await checkText(text);
    expect(first.source.key).not.toBe(second.source.key);
  });

  test.each([
    ['ellipses', `“${'a . . . '.repeat(300)}” Doe Dep. 1:1.`],
    ['characters', `“${'a '.repeat(20_000)}” Doe Dep. 1:1.`],
    ['ranges', `Doe Dep. ${'1:1, '.repeat(300)}2:1.`],
    ['comparisons', `${'“a” '.repeat(300)}${'Doe Dep. 1:1; '.repeat(300)}`],
  ])('a passage with too many %s is refused', async (_, text) => {
    await expect(checkText(text)).rejects.toThrow('exceeds a limit');
  });

  const numbers = Array.from({ length: 6000 }, (_, index) => index + 1);

  test.each([
    ['in the body', 'It failed. Doe Dep. 1:1. '.repeat(6000)],
    ['as `Id.`', `Doe Dep. 1:1. ${'It failed. Id. at 1:1. '.repeat(6000)}`],
    [
      'in footnotes',
      [
        ...numbers.map((number) => `So.[${number}]`),
        ...numbers.map((number) => `[${number}] Doe Dep. 1:1.`),
      ].join('\n'),
    ],
  ])('6,000 citations %s are refused at the 5,001st', async (_, text) => {
    await expect(checkText(text)).rejects.toThrow('citationCount 5001 is more than 5000');
  });

  test.each([
    ['“a” ', '50000 quotation marks'],
    ['"a" ', '50000 quotation marks'],
    ["'a' ", '50000 quotation marks'],
    ['Q. a\n', '400000 rows'],
  ])('a million times %j is refused before it is parsed', (unit, expectedMessage) => {
    expect(() => parseBriefText(unit.repeat(1_000_000))).toThrow(expectedMessage);
  });
});

describe('quotations', () => {
  test.each([
    ['said three of the ten had failed.', '2:6–7'],
    ['The morning it came in. March 4th,', '2:2'],
    ['We couldn’t be sure.', '2:9'],
    ['He called it a ‘minor leak’', '2:13–14'],
    ['unable to fix the non-return valve', '2:14–15'],
    ['Q. How many units shipped? A. Around twelve hundred units', '2:10–11'],
    ['A. It said three of the ten had failed', '2:6–7'],
    ['the valve held', '4:9'],
    ['Question: Did you sign the form? Answer: Yes.', '4:3–4'],
  ])('“%s” matches %s', async (quotation, citation) => {
    expect(getVerdict(await checkQuotation(quotation, citation)).label).toBe('Matches');
  });

  test.each([
    ['It said three . . . had failed', '2:6–7', 'The ellipsis hides “of the ten”.'],
    ['[t]he morning it came in', '2:2', '[t]he stands for “The”.'],
    ['The morning [the report] came in', '2:2', '[the report] stands for “it”.'],
    ['three of the ten had fail[]', '2:6–7', 'fail[] stands for “failed”.'],
    [
      'Q. And it told you the seals were failing at half the rated pressure, correct? A. It said three',
      '2:3–6',
      'Left out without an ellipsis: “MS. OKAFOR: Object to the form”.',
    ],
  ])('“%s” matches %s as altered', async (quotation, citation, expectedChange) => {
    const { status, checks } = await checkQuotation(quotation, citation);
    expect([status, ...checks[0].alterations.map(describeAlteration)]).toEqual([
      'altered',
      expectedChange,
    ]);
  });

  test.each([
    ['I did tell them', '2:9'],
    ['I did . . . tell them', '2:9'],
    ['I did [] tell them', '2:9'],
    ['We [could] be sure', '2:9'],
    ['We could[] be sure', '2:9'],
    ['three of the ten had [not] failed', '2:6–7'],
    ['was []able to fix', '2:14'],
    ['units, at $1.500 each', '2:11'],
    ['units, at $500 each', '2:11'],
    ['Around twelve . . . units', '2:11'],
    ['Around [two thousand] units', '2:11'],
    ['No problems came later', '2:13'],
    ['A. How many units shipped?', '2:10'],
    ['three of the ten might have failed', '2:6–7'],
    ['[I never said] . . . three of the ten had failed', '2:6–7'],
    ['three of the ten [objection, not] had failed', '2:6–7'],
    ['at $1,500 [million] each', '2:11'],
    ['at >$1,500 each', '2:11'],
    ['said three½ of the ten', '2:6'],
    ['I . . . warn them', '4:8'],
    ['It was . . . 10 percent', '4:8'],
    ['nothing of the kind was ever said', '2:6–7'],
  ])('“%s” differs from %s', async (quotation, citation) => {
    expect((await checkQuotation(quotation, citation)).status).toBe('differs');
  });

  test.each([
    ['I did.', '2:9', 'Leaves out a negation'],
    ['tell them', '2:9', 'Leaves out a negation'],
    ['complete', '2:7', 'Leaves out a negation'],
    ['the seal was safe', '4:7', 'Leaves out a negation'],
    ['approved it', '4:7', 'Leaves out a negation'],
    ['I approved it.', '8:2', 'The witness was asking'],
    ['Around twelve', '2:11', 'Cuts a figure'],
    ['10 percent', '4:8', 'Cuts a figure'],
    ['40 units', '4:9', 'Cuts a figure'],
    ['Q. Did you know about the leak? . . . A. Yes.', '4:1, 4:4', 'Joins two exchanges'],
    ['the seals were failing', '2:3', 'Not the witness’s words'],
    ['The morning it came in . . . . It said three', '2:2–6', 'Joins two exchanges'],
    ['three of the ten had failed', '2:6', 'Quotation is at 2:6–2:7'],
    ['still investigating the whole summer', '2:6', 'Quotation is at 9:3'],
    ['recommended holding every shipment', '2:6', 'Quotation is at Raman Dep. 3:2, Mar. 3, 2026'],
  ])('“%s” at %s: %s', async (quotation, citation, expectedLabel) => {
    expect(getVerdict(await checkQuotation(quotation, citation)).label).toBe(expectedLabel);
  });

  test('many brackets between repeated words are not tried in every combination', async () => {
    await addWitness('Lee Kim', { textByPosition: { '1:1': `A.  ${'so '.repeat(150)}` } });
    const [{ status }] = await checkText(`“${'so [it] '.repeat(40)}ended” Kim Dep. 1:1.`);
    expect(status).toBe('differs');
  });

  test('the differing words are marked on both sides', async () => {
    const { comparison } = (
      await checkQuotation('said three of the ten might have failed', '2:3–7')
    ).checks[0];
    const format = (parts) =>
      parts.map(({ text, isChanged }) => (isChanged ? `<${text}>` : text)).join(' ');
    expect([format(comparison.briefParts), format(comparison.transcriptParts)]).toEqual([
      'said three of the ten <might have> failed',
      'said three of the ten <had> failed',
    ]);
  });

  test('a quotation that stops short has the rest of the answer', async () => {
    const { checks } = await checkQuotation('three of the ten had failed', '2:6–7');
    expect(checks[0].restOfAnswer).toBe('but the test was not complete.');
  });

  test('a corrected line does not pass', async () => {
    await addErratum(data, doe.id, '2:11', 'twelve hundred', 'two hundred');
    expect(getVerdict(await checkQuotation('Around twelve hundred units', '2:11')).label).toBe(
      'Changed by errata',
    );
  });

  test('the report quotes the lines where a quotation was found, with their legend and erratum', async () => {
    await addRestriction(data, doe.id, '9:3', 'confidential');
    await addErratum(data, doe.id, '9:3', 'summer', 'spring');
    const findings = [await checkQuotation('still investigating the whole summer', '2:6')];
    const request = { type: 'citeCheck', format: 'txt', caseId, briefName: 'Reply', findings };
    const { details, content } = await buildOutput(data, request);
    expect([findings[0].legend.level, details.quotedTestimony.level]).toEqual([
      'confidential',
      'confidential',
    ]);
    expect(content.lines.join('\n')).toMatch(/CONFIDENTIAL[^]*9:3[^]*spring/);
  });

  test.each([
    ['He said “Around twelve hundred units.” Doe Dep. 2:11.', 'Changed by errata'],
    ['He admitted as much: We told nobody. Doe Dep. 2:9.', 'Not compared'],
  ])('the report gives %j the result of its row', async (text, expectedResult) => {
    await addErratum(data, doe.id, '2:11', 'twelve hundred', 'two hundred');
    const findings = await checkText(text);
    const request = { type: 'citeCheck', format: 'txt', caseId, briefName: 'Reply', findings };
    const { content } = await buildOutput(data, request);
    expect(content.lines.join('\n')).toContain(`Result: ${expectedResult}`);
  });

  test('a restricted line has its legend', async () => {
    await addRestriction(data, doe.id, '2:11', 'confidential');
    expect((await checkQuotation('Around twelve hundred units', '2:11')).legend.level).toBe(
      'confidential',
    );
  });
});

describe('which citation a quotation belongs to', () => {
  test.each([
    ['He knew. Doe Dep. 2:6–7 (“three of the ten had failed”).', ['matches']],
    ['He knew. Doe Dep. 2:6–7 (“Two had failed”).', ['differs']],
    ['At Doe Dep. 2:2, he said "The morning it came in."', ['matches']],
    ['The valve (the “Product”) failed. Doe Dep. 2:6.', ['noQuotation']],
    [
      'Notice must be “prompt.” Roe v. Marsh, 12 F.3d 4 (1990). Doe gave none. Doe Dep. 2:9.',
      ['noQuotation'],
    ],
    [
      'She “recommended holding every shipment.” Doe Dep. 2:6; Raman Dep. 3:2.',
      ['noQuotation', 'matches'],
    ],
    [
      'He said “three of the ten” failed and “I did not tell them.” Doe Dep. 2:6, 2:9.',
      ['matches'],
    ],
    [
      'He testified:\n\nQ. How many units shipped?\nA. Around twelve hundred units.\n\nDoe Dep. 2:10–11.',
      ['matches'],
    ],
    [
      'He testified:\n\nQ. How many units shipped?\nA. Around two hundred units. (Doe Dep. 2:10–11.)',
      ['differs'],
    ],
    ['He testified:\n\nThe morning it left. March 4th.\n\nDoe Dep. 2:2.', ['differs']],
    ['He testified:\n\n  I did not tell them.\n  We could be sure.\n\nDoe Dep. 2:9.', ['differs']],
    ['He testified:\n  I did tell them.\nDoe Dep. 2:9.', ['differs']],
    ['He agreed:\n\n- It was late.\n\n- It leaked.\n\nDoe Dep. 2:9.', ['noQuotation']],
    [
      'He swore (Doe Dep. 4:3–4):\n\nQ. Did you sign the form?\nA. No.\n\nSo it is. Raman Dep. 3:2.',
      ['differs', 'noQuotation'],
    ],
    ['He said “I did tell them.\n\n“We couldn’t be sure.” Doe Dep. 2:9.', ['differs']],
    ['He said “I did not\n\n12\n\ntell them.” Doe Dep. 2:9.', ['matches']],
    ['He said (“I did tell them”). Doe Dep. 2:9.', ['differs']],
    ['I. THE “SEALS” FAILED\n\nHe said “I did not tell them.” Doe Dep. 2:9.', ['matches']],
    ['He said:"I did tell them." Doe Dep. 2:9.', ['differs']],
    ['He said ”I did tell them.” Doe Dep. 2:9.', ['differs']],
    ['He said “I did tell them.” SUF ¶ 12 (citing Doe Dep. 2:9).', ['differs']],
    ['He said “I did tell them.” Lee Decl. Ex. A (Doe Dep.) at 2:9.', ['differs']],
    ['He said “I did not tell them.” Doe Dep. 2:9. He added “We could be sure.”', ['differs']],
    ['He read it “[t]he morning it came in.”[1] He waited.\n\n[1] Doe Dep. 2:2.', ['altered']],
    ['He waited.[1]\n\n[1] He said “We could be sure.” Doe Dep. 2:9.', ['differs']],
  ])('%j gives %j', async (text, expectedStatuses) => {
    expect((await checkText(text)).map(({ status }) => status)).toEqual(expectedStatuses);
  });

  test.each([
    ['He testified:\n\nI did not tell them. Doe Dep. 2:9.', ['Matches']],
    ['He testified:\n\nI did tell them. Doe Dep. 2:9.\n\nSo it is.', ['Quotation differs']],
    ['He said as follows:\n\nI did tell them. (Doe Dep. 2:9.)', ['Quotation differs']],
    [
      'He said:\n\nHe called it a “minor leak” and was able to fix. Doe Dep. 2:13–14.',
      ['Quotation differs'],
    ],
    ['He testified:\n\nI did tell them.[1]\n\n[1] Doe Dep. 2:9.', ['Quotation differs']],
    ['He testified:\nI did not\ntell them. Doe Dep. 2:9. So it is.', ['Matches']],
    ['He testified:\nI did . . . tell them. Doe Dep. 2:9.', ['Quotation differs']],
    ['He testified:\nI did\ntell them. Doe Dep. 2:9.', ['Not compared']],
    ['He testified:\n\nI did tell them. See Doe Dep. 2:9.', ['Not compared']],
    ['He testified:\n\nI did tell them. Doe Dep. 2:9. So it is.', ['Not compared']],
    ['One fact is undisputed:\n\nAcme told nobody. Doe Dep. 2:9.', ['Not compared']],
    ['He testified:\n  I did tell them.\n  We couldn’t be sure. Doe Dep. 2:9.', ['Not compared']],
    [
      'Q. Did you tell anyone at Smith Marine?\n  A. I did not tell them.\n  We could be sure. Doe Dep. 2:8–9.',
      ['Not compared'],
    ],
    [
      'He swore (Doe Dep. 4:4):\n\nNo.\n\nSo it is. Raman Dep. 3:2.',
      ['Not compared', 'No quotation to check'],
    ],
    [
      'He swore (Doe Dep. 4:3–4):\n\nQ. Did you sign the form?\nA. Yes.\n\nSo it is. Raman Dep. 3:2.',
      ['Matches', 'No quotation to check'],
    ],
    ['It is clear. Q. Did you sign the form? A. No. Doe Dep. 4:3–4.', ['Not compared']],
    ['It is clear. Q. Did you sign the form? A. Yes. Doe Dep. 4:3–4.', ['Matches']],
    ['As it shows,\nQ Did you sign the form?\nA No.\nDoe Dep. 4:3–4.', ['Not compared']],
    ['John Q. Public signed. A. Lee did not. Doe Dep. 4:3–4.', ['No quotation to check']],
    ['He was blunt.\n\nI did tell them.\n\nDoe Dep. 2:9. So it is.', ['Not compared']],
    ['He was blunt.\n\nI did not tell them.\n\n(Doe Dep. 2:9.)', ['Matches']],
    ['He was blunt.\n\nAcme told nobody.\n\nSee Doe Dep. 2:9.', ['No quotation to check']],
    ['These are the facts.\n\n12. Acme told nobody.\n\nDoe Dep. 2:9.', ['No quotation to check']],
    ['The reason is simple: Acme told nobody. Doe Dep. 2:9.', ['No quotation to check']],
    ['He testified: “I did not tell them.” Doe Dep. 2:9.', ['Matches']],
    ['He testified:\n\nI did not tell them.\n\nDoe Dep. 2:9.', ['Matches']],
  ])('the passage without quotation marks in %j gives %j', async (text, expectedLabels) => {
    expect(await getLabels(text)).toEqual(expectedLabels);
  });

  test('an earlier quotation of the paragraph that is not in the lines adds a warning to a match', async () => {
    const [finding] = await checkText(
      'He called it “wholly safe.” Then “three of the ten had failed.” Doe Dep. 2:6–7.',
    );
    expect(getVerdict(finding).label).toBe('Other quotation not found');
  });

  test('a citation has the sentence before it', async () => {
    const [{ sentence }] = await checkText(
      'Acme shipped. Mr. Doe of Acme Inc. knew. See Doe Dep. 2:6.',
    );
    expect(sentence).toBe('Mr. Doe of Acme Inc. knew.');
  });
});

describe('text pasted from a PDF', () => {
  const LINE_NUMBERS = Array.from({ length: 28 }, (_, index) => index + 1);

  const LAYOUTS = {
    'before each row': (rows) => rows.map((row, index) => `${index + 9} ${row}`),
    'indented, in double spacing': (rows) =>
      rows.map((row, index) => `  ${index + 9}      ${row}\n`),
    'on rows of their own': (rows) => rows.map((row, index) => `${index + 9}\n${row}`),
    'beside every second row': (rows) =>
      [...rows, ...Array(52).fill('More argument follows')].map((row, index) =>
        index % 2 === 0 ? `${index / 2 + 1} ${row}` : row,
      ),
    'as a column between two pages': ([first, ...others]) => [first, ...LINE_NUMBERS, ...others],
    'as one row between two pages': ([first, ...others]) => [
      first,
      LINE_NUMBERS.join(' '),
      ...others,
    ],
  };

  describe.each(Object.entries(LAYOUTS))('with line numbers %s', (_, layOutRows) => {
    const buildText = (figure) =>
      layOutRows([
        'He said “I failed to warn them. It was',
        `5 to ${figure} percent, or less than`,
        '40 units.” Doe',
        'Dep. 4:8–9.',
      ]).join('\n');

    test('a faithful quotation matches', async () => {
      expect(await getLabels(buildText(10))).toEqual(['Matches']);
    });

    test('a changed figure differs', async () => {
      expect(await getLabels(buildText(20))).toEqual(['Quotation differs']);
    });
  });

  test.each([
    ['with no sequence', 'He said “It said\n3 three of the ten had failed.” Doe Dep. 2:6–7.'],
    [
      'after its line number',
      '1 So it is.\n2 He said “It said\n3 4 three of the ten.” Doe Dep. 2:6.',
    ],
    [
      'that equals the next line number',
      '1 So.\n2 He said “It said\n3 three of\n3 the ten.”\n4 Doe Dep. 2:6.\n5 So.',
    ],
    [
      'that continues a column',
      `He said “It said\n${LINE_NUMBERS.join('\n')}\n29 three of the ten.” Doe Dep. 2:6.`,
    ],
    [
      'that continues a short sequence',
      '1 So.\n2 So.\n3 So.\nHe said “It said\n4 three of the ten.” Doe Dep. 2:6.',
    ],
  ])('an added figure at the start of a row %s differs', async (_, text) => {
    expect(await getLabels(text)).toEqual(['Quotation differs']);
  });

  test.each([
    ['still investi-\ngating the whole summer', '9:3', 'Matches'],
    ['still investi\u00ad\ngating the whole sum\u0002mer', '9:3', 'Matches'],
    ['[i]nvesti-\ngating the whole summer', '9:3', 'Matches as altered'],
    ['was un-\nable to ﬁx the non-\nreturn valve', '2:14–15', 'Matches'],
    ['We could-\nn’t be sure', '2:9', 'Matches'],
    ['We were still investi-\ngating the whole summer', '2:6', 'Quotation is at 9:3'],
    ['still investi-gating the whole summer', '9:3', 'Quotation differs'],
    ['still insti-\ngating the whole summer', '9:3', 'Quotation differs'],
    ['the test was not in-\ncomplete', '2:7', 'Quotation differs'],
    ['or less than 4-\n0 units', '4:8–9', 'Quotation differs'],
  ])('%j at %s: %s', async (quotation, citation, expectedLabel) => {
    expect(getVerdict(await checkQuotation(quotation, citation)).label).toBe(expectedLabel);
  });

  test.each(['Priya Ra-\nman', 'Ann Lee-\nRaman'])('the witness %j is found', async (name) => {
    await addWitness('Ann Lee-Raman');
    const [{ transcript }] = await checkText(`It failed. ${name} Dep. 3:2.`);
    expect(transcript.deponent.replace('-', '')).toBe(name.replace('-\n', ''));
  });
});
