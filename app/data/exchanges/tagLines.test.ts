import { buildPagesFromTexts } from '../../../test/helpers/fixtures';
import { getLineTag } from './lineTags';
import { tagLines } from './tagLines';

async function listTags(pages) {
  return (await tagLines(pages)).flatMap(({ lines, lineTags }) =>
    lines.map((_, index) => getLineTag(lineTags, index)),
  );
}

/** Returns the initial of each line's role, with `|` before each passage but the first. */
async function describeLines(texts) {
  const tags = await listTags(buildPagesFromTexts(texts));
  return tags
    .map(({ role, startsPassage }, index) => (startsPassage && index > 0 ? '|' : '') + role[0])
    .join('');
}

describe('a parenthesis', () => {
  test.each([
    ['over two lines', ["   (Defendant's Exhibit No. 1 marked for", 'identification.)'], 'qa|nn'],
    ['in square brackets', ['[Laughter.]'], 'qa|n'],
    ['inside an answer', ['(Exhibit 4 was marked.)', 'And it was replaced.'], 'qana'],
    ['before a document that the witness reads', ['(As read:)', '"Do not open."'], 'qana'],
    ['that is never closed', ['(Exhibit 4 was', 'marked.', 'Q.  Next?'], 'qa|nn|q'],
    ['that ends the session', ['(Deposition concluded.)', 'I certify this.'], 'qa|n|o'],
  ])('is a note %s', async (_, texts, expectedLines) => {
    expect(await describeLines(['Q.  Did you?', 'A.  Yes.', ...texts])).toBe(expectedLines);
  });

  test.each([
    ['(Exhibit 4) shows the crack.'],
    ['(Exhibit 4).'],
    ['(indicating).'],
    ['(Acme Corp.)', 'and its yard.'],
  ])('is speech in %j', async (...texts) => {
    const description = await describeLines(['Q.  Which?', 'A.  That of the firm', ...texts]);
    expect(description).toMatch(/^qa+$/);
  });
});

describe('a label that a sentence can also start with', () => {
  test.each([
    [['A.  No.', 'Mr. Reyes:  Move to strike.'], 'qa|o'],
    [['A.  I said to', 'Mr. Reyes:  Stop the line.'], 'qaa'],
    [['A.  The label says', 'WARNING NOTICE:  Do not open.'], 'qaa'],
    [['A.  It is on the label.', 'WARNING NOTICE:  Do not open.'], 'qaa'],
    [['A.  The label says:', '      WARNING NOTICE:  Do not open.'], 'qaa'],
    [['A.  No.', '      INES VARGA:  May I ask for a break?'], 'qa|o'],
  ])('is read from its context in %j', async (texts, expectedLines) => {
    expect(await describeLines(['Q.  Did you?', ...texts])).toBe(expectedLines);
  });
});

describe('an exchange', () => {
  test.each([
    ['"Go on"', ['A.  The valve --', 'Q.  Go on.', 'A.  It failed.'], 'qaqa'],
    ['an acknowledgment', ['A.  The valve __', 'Q.  Okay.', 'A.  __ failed.'], 'qaqa'],
    ['talking over', ['A.  The valve --', 'Q.  Slower, for the record.', 'A.  -- failed.'], 'qaqa'],
    ['an interrupted question', ['A.  Yes.', 'Q.  -- in May?', 'A.  No.'], 'qaqa'],
    ['"You can answer"', ['MR. ROE:  Form.', 'Q.  You can answer.', 'A.  No.'], 'qoqa'],
    [
      'a prompt with the examiner',
      ['MR. ROE:  Form.', 'Q.  (By Ms. Li)  Can you answer the question, sir?', 'A.  No.'],
      'qoqa',
    ],
    ['an objection', ['A.  He said', 'MR. ROE:  Objection.', 'THE WITNESS:  to stop.'], 'qaoa'],
    ['a request to clarify', ['A.  Which?', 'MR. ROE:  Page 2.', 'THE WITNESS:  No.'], 'qaoa'],
    [
      'a read-back with marks',
      ['(The record was read as follows:', 'Q.  Did you?', 'A.  I may have.)', 'A.  I did.'],
      'qnnna',
    ],
    [
      'a read-back below its note',
      ['(The question was read as follows:)', '"Did you?"', 'THE WITNESS:  I did.'],
      'qnna',
    ],
  ])('goes on after %s', async (_, texts, expectedLines) => {
    expect(await describeLines(['Q.  Did you?', ...texts])).toBe(expectedLines);
  });

  test.each([
    ['colloquy', ['A.  No.', 'MR. ROE:  Let us take a break.', 'THE WITNESS:  Okay.'], 'qa|o|a'],
    ['a recess', ['A.  No.', '(Recess.)', 'THE WITNESS:  I am ready.'], 'qa|n|a'],
    ['a short question', ['A.  No.', 'Q.  Right?', 'A.  Right.'], 'qa|qa'],
    ['a prompt with a question', ['A.  No.', 'Q.  Go on.  Who paid?', 'A.  Roe.'], 'qa|qa'],
    ['an unanswered prompt', ['A.  No.', 'Q.  Thank you.', 'Q.  Who paid?'], 'qa|q|q'],
    ['the next witness', ['THE CLERK:  Do you solemnly swear?', 'THE WITNESS:  I do.'], 'q|o|a'],
    ['the certificate', ['A.  No.', "REPORTER'S CERTIFICATE", 'I certify this.'], 'qa|oo'],
  ])('ends before %s', async (_, texts, expectedLines) => {
    expect(await describeLines(['Q.  Did you?', ...texts])).toBe(expectedLines);
  });

  test('includes all paragraphs of its answer', async () => {
    const texts = ['Q.  Why?', 'A.  For two reasons.', '     First, it was', 'cracked.'];
    expect(await describeLines(texts)).toBe('qaaa');
  });
});

describe('a speech', () => {
  test('has a passage for each indented paragraph', async () => {
    const texts = ['    MR. ROE:  May it please', 'the Court.', '    This case is', 'simple.'];
    expect(await describeLines(texts)).toBe('oo|oo');
  });

  test('is cut at a sentence after a page if it has no indentation', async () => {
    const texts = ['MR. ROE:  Well,', ...Array(30).fill('and it failed again.')];
    expect(await describeLines(texts)).toBe(`${'o'.repeat(25)}|${'o'.repeat(6)}`);
  });
});

describe('line 1', () => {
  async function listFirstRoles(firstTexts) {
    const pages = firstTexts.flatMap((text, index) =>
      buildPagesFromTexts([text, 'Q.  Did you?', 'A.  I did, as'], index + 1),
    );
    return (await tagLines(pages)).map(({ lineTags }) => getLineTag(lineTags, 0).role);
  }

  test.each([
    [['DOE - DIRECT', 'DOE - DIRECT', 'DOE - DIRECT', 'DOE - CROSS']],
    [Array(3).fill('A. van der Berg - cross by Mr. Roe')],
    [['A. Smith   11', 'A. Smith   12', 'A. Smith   13']],
  ])('is a header in %j', async (texts) => {
    expect(await listFirstRoles(texts)).toEqual(texts.map(() => 'header'));
  });

  test.each([
    'A.  No.',
    'BY MR. ROE:',
    'MR. ROE:  Objection',
    'the record shows',
    'Q.  Do you recognize Exhibit 12 as the',
    'A.  Yes, that is my signature on the',
  ])('is speech if it repeats %j', async (text) => {
    expect(await listFirstRoles(Array(4).fill(text))).not.toContain('header');
  });

  test('is speech if it repeats on two pages only', async () => {
    expect(await listFirstRoles(['Acme Marine', 'Acme Marine', 'Roe'])).not.toContain('header');
  });
});
