import { addIssueCode, addTranscript, parseRange } from '../../../test/helpers/fixtures';
import { createTestData } from '../../../test/helpers/testData';
import { listDesignations } from '@/data/repositories/designationRepository';
import { createCase } from '@/features/cases/caseActions';
import { createDesignations, deleteDesignations, moveDesignation } from './designationActions';

async function setUpTranscript() {
  const data = await createTestData();
  const caseId = (await createCase(data, 'Smith v. Acme')).id;
  const transcriptId = (await addTranscript(data, caseId)).id;
  const issueCodeId = (await addIssueCode(data, caseId)).id;
  const createDraft = (citation, fields) => ({
    transcriptId,
    issueCodeId,
    range: parseRange(citation),
    ...fields,
  });
  return {
    data,
    caseId,
    createDraft,
    listStored: () => listDesignations(data.database, transcriptId),
  };
}

test('concurrent calls with the same draft create one designation', async () => {
  const { data, createDraft, listStored } = await setUpTranscript();
  const drafts = [createDraft('1:1-1:4'), createDraft('1:1-1:4')];
  await Promise.all([createDesignations(data, drafts), createDesignations(data, drafts)]);
  expect(await listStored()).toHaveLength(1);
});

test('one reversed range rejects the whole batch', async () => {
  const { data, createDraft, listStored } = await setUpTranscript();
  await expect(
    createDesignations(data, [createDraft('1:1'), createDraft('2:4-2:1')]),
  ).rejects.toThrow('Invalid line range');
  expect(await listStored()).toEqual([]);
});

describe.each([
  ['code', '1:1-1:4', true],
  ['range', '1:1-1:6', false],
])('a change of the %s to that of another designation', (_, citation, hasOtherCode) => {
  async function moveToDuplicate() {
    const { data, caseId, createDraft, listStored } = await setUpTranscript();
    const otherCode = await addIssueCode(data, caseId, { name: 'Notice' });
    const designations = await createDesignations(data, [
      createDraft('1:1-1:4', { note: 'First', flagged: true }),
      createDraft(citation, { note: 'Second', ...(hasOtherCode && { issueCodeId: otherCode.id }) }),
    ]);
    const [{ issueCodeId, range }, { id }] = designations;
    const write = await moveDesignation(data, hasOtherCode ? { id, issueCodeId } : { id, range });
    return { write, designations, listStored };
  }

  test('combines the two', async () => {
    const { write, listStored } = await moveToDuplicate();
    expect(write.isCombined).toBe(true);
    expect(await listStored()).toMatchObject([{ note: 'Second\n\nFirst', flagged: true }]);
  });

  test('can be undone', async () => {
    const { write, designations, listStored } = await moveToDuplicate();
    await write.undo();
    expect(await listStored()).toEqual(expect.arrayContaining(designations));
  });
});

test('undoing a deletion restores the note and the flag', async () => {
  const { data, createDraft, listStored } = await setUpTranscript();
  const designations = await createDesignations(data, [
    createDraft('1:1', { note: 'Key', flagged: true }),
  ]);

  const undo = await deleteDesignations(data, [designations[0].id]);
  expect(await listStored()).toEqual([]);
  await undo();
  expect(await listStored()).toEqual(designations);
});
