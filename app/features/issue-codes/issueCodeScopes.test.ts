import { addIssueCode, addTranscript } from '../../../test/helpers/fixtures';
import { createTestData } from '../../../test/helpers/testData';
import { createCase } from '@/features/cases/caseActions';
import { deleteIssueCode, editIssueCode, listReassignmentTargets } from './issueCodeActions';
import { listLabeledIssueCodes, suggestScopeTranscriptId } from './issueCodeScopes';

test.each([
  ['the transcript that uses the code', ['b'], [], 'b'],
  ['a transcript without a code of that name', [], [{ name: 'NOTICE', transcriptId: 'a' }], 'b'],
  ['none for a code that two transcripts use', ['a', 'b'], [], null],
])('suggestScopeTranscriptId returns %s', (_, usedTranscriptIds, otherCodes, expectedId) => {
  const constraints = { usedTranscriptIds, otherCodes };
  expect(suggestScopeTranscriptId('Notice', ['a', 'b'], constraints)).toBe(expectedId);
});

describe('two codes of one name', () => {
  let data, caseId, doeCode, roeCode;

  beforeEach(async () => {
    data = await createTestData();
    caseId = (await createCase(data, 'Smith v. Acme')).id;
    const doe = await addTranscript(data, caseId);
    const roe = await addTranscript(data, caseId, { deponent: 'Ann Roe' });
    doeCode = await addIssueCode(data, caseId, { name: 'Notice', transcriptId: doe.id });
    roeCode = await addIssueCode(data, caseId, { name: 'Notice', transcriptId: roe.id });
  });

  test('are listed with their transcripts', async () => {
    const names = (await listLabeledIssueCodes(data.database, caseId)).map(({ name }) => name);
    expect(names.sort()).toEqual([
      expect.stringMatching(/^Notice \(Ann Roe/),
      expect.stringMatching(/^Notice \(J\. Doe/),
    ]);
  });

  test('refuse to be widened with a message that names the other transcript', async () => {
    await expect(
      editIssueCode(data, doeCode.id, { ...doeCode, transcriptId: null }),
    ).rejects.toMatchObject({ userMessage: expect.stringContaining('a code in Ann Roe') });
  });

  test('can be combined by the steps of that message', async () => {
    await editIssueCode(data, doeCode.id, { ...doeCode, name: 'Notice 2', transcriptId: null });
    const [target] = await listReassignmentTargets(data.database, roeCode.id);
    await deleteIssueCode(data, roeCode.id, target.id);
    expect(await listLabeledIssueCodes(data.database, caseId)).toMatchObject([{ id: doeCode.id }]);
  });
});
