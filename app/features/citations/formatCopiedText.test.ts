import { addTranscript, buildPages, parseRange } from '../../../test/helpers/fixtures';
import { createTestData } from '../../../test/helpers/testData';
import { createCase } from '@/features/cases/caseActions';
import { formatQuotation } from './formatCopiedText';

test('formatQuotation rejoins wrapped lines across a page break, one paragraph a turn', async () => {
  const data = await createTestData();
  const textByPosition = {
    '1:24': '    Q.  And it told you the seals were',
    '1:25': '',
    '2:1': 'failing,  correct?',
    '2:2': '        MS. OKAFOR:  Object to the form.',
    '2:3': '    A.  Yes.',
  };
  const transcript = await addTranscript(data, (await createCase(data, 'Case')).id, {
    pages: buildPages({ textByPosition }),
  });
  expect((await formatQuotation(data, transcript, parseRange('1:24-2:3'))).split('\n')).toEqual([
    'Q. And it told you the seals were failing, correct?',
    'MS. OKAFOR: Object to the form.',
    'A. Yes.',
    '',
    'Doe Dep. 1:24–2:3, Mar. 3, 2026',
  ]);
});
