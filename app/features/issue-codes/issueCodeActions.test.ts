import { addDesignation, addIssueCode, addTranscript } from '../../../test/helpers/fixtures';
import { createTestData } from '../../../test/helpers/testData';
import { listDesignations } from '@/data/repositories/designationRepository';
import { getIssueCode, listIssueCodes } from '@/data/repositories/issueCodeRepository';
import { editDesignation } from '@/features/annotations/designationActions';
import { createCase } from '@/features/cases/caseActions';
import {
  createIssueCode,
  deleteIssueCode,
  editIssueCode,
  listReassignmentTargets,
} from './issueCodeActions';

const DEFAULT_FIELDS = {
  name: 'Damages',
  color: '#E5484D',
  transcriptId: null,
  description: null,
  trialSet: null,
};

async function setUpCase() {
  const data = await createTestData();
  const caseId = (await createCase(data, 'Smith v. Acme')).id;
  const doeId = (await addTranscript(data, caseId)).id;
  const roeId = (await addTranscript(data, caseId, { deponent: 'R. Roe' })).id;
  const createCode = (fields) => createIssueCode(data, caseId, { ...DEFAULT_FIELDS, ...fields });
  return { data, caseId, doeId, roeId, createCode };
}

const getNames = (issueCodes) => issueCodes.map((issueCode) => issueCode.name);

describe('names', () => {
  test.each(['', '   ', 'x'.repeat(61)])('the name %j is rejected', async (name) => {
    const { createCode } = await setUpCase();
    await expect(createCode({ name })).rejects.toMatchObject({ fieldName: 'name' });
  });

  test('a transcript code cannot repeat a case-wide name in another letter case', async () => {
    const { createCode, doeId } = await setUpCase();
    await createCode({ name: 'Éviction' });
    await expect(createCode({ name: ' éVICTION', transcriptId: doeId })).rejects.toMatchObject({
      userMessage: 'There is already a code called “Éviction”.',
    });
  });

  test('a case-wide code cannot repeat the name of a transcript code', async () => {
    const { createCode, doeId } = await setUpCase();
    await createCode({ transcriptId: doeId });
    await expect(createCode({})).rejects.toMatchObject({ fieldName: 'name' });
  });

  test('two transcripts can each have a code of the same name', async () => {
    const { data, caseId, createCode, doeId, roeId } = await setUpCase();
    await createCode({ transcriptId: doeId });
    await createCode({ transcriptId: roeId });
    expect(getNames(await listIssueCodes(data.database, caseId))).toEqual(['Damages', 'Damages']);
  });

  test('a trial set needs a party', async () => {
    const { createCode } = await setUpCase();
    await expect(
      createCode({ trialSet: { partyName: ' ', kind: 'counter' } }),
    ).rejects.toMatchObject({ fieldName: 'partyName' });
  });
});

describe('scope', () => {
  test('a transcript code is listed only in its own transcript', async () => {
    const { data, caseId, createCode, doeId, roeId } = await setUpCase();
    await createCode({ name: 'Everywhere' });
    await createCode({ name: 'Doe only', transcriptId: doeId });
    expect(getNames(await listIssueCodes(data.database, caseId, doeId))).toEqual([
      'Doe only',
      'Everywhere',
    ]);
    expect(getNames(await listIssueCodes(data.database, caseId, roeId))).toEqual(['Everywhere']);
  });

  test('a code cannot be narrowed while another transcript uses it', async () => {
    const { data, createCode, doeId, roeId } = await setUpCase();
    const issueCode = await createCode({});
    await addDesignation(data, roeId, issueCode.id, '1:1');
    await expect(
      editIssueCode(data, issueCode.id, { ...issueCode, transcriptId: doeId }),
    ).rejects.toMatchObject({ fieldName: 'scope' });
  });

  test('a code can be narrowed to the one transcript that uses it', async () => {
    const { data, createCode, doeId } = await setUpCase();
    const issueCode = await createCode({});
    await addDesignation(data, doeId, issueCode.id, '1:1');
    await editIssueCode(data, issueCode.id, { ...issueCode, transcriptId: doeId });
    expect(await getIssueCode(data.database, issueCode.id)).toMatchObject({
      transcriptId: doeId,
      usageCount: 1,
    });
  });

  test('the database refuses a designation with the code of another transcript', async () => {
    const { data, createCode, doeId, roeId } = await setUpCase();
    const issueCode = await createCode({ transcriptId: doeId });
    await expect(addDesignation(data, roeId, issueCode.id, '1:1')).rejects.toMatchObject({
      message: expect.stringContaining('out of scope'),
    });
  });
});

describe('deletion', () => {
  test.each([
    [1, ['Doe only', 'Everywhere']],
    [2, ['Everywhere']],
  ])(
    'a code used in %i transcripts can be reassigned to %j',
    async (transcriptCount, expectedNames) => {
      const { data, createCode, doeId, roeId } = await setUpCase();
      const issueCode = await createCode({});
      await createCode({ name: 'Everywhere' });
      await createCode({ name: 'Doe only', transcriptId: doeId });
      for (const transcriptId of [doeId, roeId].slice(0, transcriptCount)) {
        await addDesignation(data, transcriptId, issueCode.id, '1:1');
      }
      expect(getNames(await listReassignmentTargets(data.database, issueCode.id))).toEqual(
        expectedNames,
      );
    },
  );

  test('reassigned designations keep their notes and count for the new code', async () => {
    const { data, caseId, createCode, doeId } = await setUpCase();
    const [source, target] = [await createCode({}), await createCode({ name: 'Notice' })];
    await addDesignation(data, doeId, source.id, '1:1', { note: 'Key' });

    await deleteIssueCode(data, source.id, target.id);

    expect(await listDesignations(data.database, doeId)).toMatchObject([
      { issueCodeId: target.id, note: 'Key' },
    ]);
    expect(await listIssueCodes(data.database, caseId)).toMatchObject([
      { name: 'Notice', usageCount: 1 },
    ]);
  });

  test.each([
    ['removal', false],
    ['reassignment', true],
  ])(
    'undoing a %s restores the code, its designations and their counters',
    async (_, isReassigned) => {
      const { data, caseId, doeId } = await setUpCase();
      const source = await addIssueCode(data, caseId);
      const other = await addIssueCode(data, caseId, { name: 'Counters' });
      const designation = await addDesignation(data, doeId, source.id, '1:1-1:4', { note: 'Key' });
      const counter = await addDesignation(data, doeId, other.id, '1:5', {
        answeredIds: [designation.id],
      });

      const undo = await deleteIssueCode(data, source.id, isReassigned ? other.id : null);
      await undo();

      expect(await listDesignations(data.database, doeId)).toEqual([designation, counter]);
      expect(await listIssueCodes(data.database, caseId)).toMatchObject([
        { usageCount: 1 },
        { usageCount: 1 },
      ]);
    },
  );

  test('undoing a reassignment keeps a note that was written since', async () => {
    const { data, caseId, doeId } = await setUpCase();
    const source = await addIssueCode(data, caseId);
    const target = await addIssueCode(data, caseId, { name: 'Notice' });
    const designation = await addDesignation(data, doeId, source.id, '1:1-1:4');

    const undo = await deleteIssueCode(data, source.id, target.id);
    await editDesignation(data, designation.id, { note: 'Key' });
    await undo();

    expect(await listDesignations(data.database, doeId)).toEqual([{ ...designation, note: 'Key' }]);
  });
});
