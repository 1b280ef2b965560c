import { addTranscript, buildPagesFromTexts } from '../../../test/helpers/fixtures';
import { createTestData } from '../../../test/helpers/testData';
import { getTranscript } from '@/data/repositories/transcriptRepository';
import { getPages, listOutdatedTranscripts } from '@/data/repositories/transcriptTextRepository';
import { createCase } from '@/features/cases/caseActions';
import { deleteExamination } from '@/features/witnesses/examinationActions';
import { listTranscriptsWithUnreadLegends, upgradeTranscripts } from './upgradeTranscripts';

const ORIGINAL_BYTES = Buffer.from(
  '0007\nCONFIDENTIAL\n 1  BY MR. ROE:\n 2  Q.  Paid?\n 3  A.  No.\n 4  (Recess.)\n',
);

/** Stores two transcripts, and leaves them as the migration from version 1 does. */
async function createOutdatedCase() {
  const data = await createTestData();
  const { id: caseId } = await createCase(data, 'Smith v. Acme');
  const pages = buildPagesFromTexts(['BY MR. ROE:', 'Q.  Paid?', 'A.  No.', '(Recess.)'], 7);
  const first = await addTranscript(data, caseId, { pages });
  const second = await addTranscript(data, caseId, { pages });
  const expectedPages = await getPages(data.database, first.id);
  await data.database.write(async (transaction) => {
    await transaction.run("UPDATE transcript_pages SET line_tags = ''");
    await transaction.run('UPDATE transcripts SET analysis_version = 0');
  });
  return { data, first, second, expectedPages };
}

test('gives an outdated transcript the pages of a new import', async () => {
  const { data, first, expectedPages } = await createOutdatedCase();
  await upgradeTranscripts(data);
  expect(await getPages(data.database, first.id)).toEqual(expectedPages);
});

test('recovers a legend from the original file', async () => {
  const { data, first } = await createOutdatedCase();
  await data.files.fileSystem.writeBytes(data.files.getUri(first.filePath), ORIGINAL_BYTES);
  await upgradeTranscripts(data);
  expect(await getPages(data.database, first.id)).toMatchObject([
    { page: 7, legend: { text: 'CONFIDENTIAL', level: 'confidential' } },
  ]);
});

test('upgrades a transcript whose original file is missing', async () => {
  const { data, first, expectedPages } = await createOutdatedCase();
  await data.files.fileSystem.deleteFile(data.files.getUri(first.filePath));
  await upgradeTranscripts(data);
  expect(await getPages(data.database, first.id)).toEqual(expectedPages);
});

test('lists a transcript whose original file could not be read', async () => {
  const { data, first } = await createOutdatedCase();
  await data.files.fileSystem.deleteFile(data.files.getUri(first.filePath));
  await upgradeTranscripts(data);
  expect(await listTranscriptsWithUnreadLegends(data.database, first.caseId)).toMatchObject([
    { id: first.id },
  ]);
});

test('recovers a legend at the next start after a failed read', async () => {
  const { data, first } = await createOutdatedCase();
  await data.files.fileSystem.deleteFile(data.files.getUri(first.filePath));
  await upgradeTranscripts(data);
  await data.files.fileSystem.writeBytes(data.files.getUri(first.filePath), ORIGINAL_BYTES);
  await upgradeTranscripts(data);
  expect(await getPages(data.database, first.id)).toMatchObject([
    { legend: { text: 'CONFIDENTIAL' } },
  ]);
});

test('reports progress after each transcript', async () => {
  const { data } = await createOutdatedCase();
  const onProgress = jest.fn();
  await upgradeTranscripts(data, onProgress);
  expect(onProgress.mock.calls.flat()).toEqual([0, 0.5, 1]);
});

test('keeps the transcripts that an interrupted run finished', async () => {
  const { data, second } = await createOutdatedCase();
  const run = upgradeTranscripts(data, (fraction) => {
    if (fraction > 0) throw new Error('Interrupted');
  });
  await expect(run).rejects.toThrow('Interrupted');
  expect(await listOutdatedTranscripts(data.database)).toMatchObject([{ id: second.id }]);
});

test('reports no progress when every transcript is current', async () => {
  const { data } = await createOutdatedCase();
  await upgradeTranscripts(data);
  const onProgress = jest.fn();
  await upgradeTranscripts(data, onProgress);
  expect(onProgress).not.toHaveBeenCalled();
});

describe('after an upgrade without the original file, the next start', () => {
  let data, first;
  beforeEach(async () => {
    ({ data, first } = await createOutdatedCase());
    await data.files.fileSystem.deleteFile(data.files.getUri(first.filePath));
    await upgradeTranscripts(data);
  });

  /** Has the effect of a release that raises ANALYSIS_VERSION by 1. */
  const lowerAnalysisVersions = () =>
    data.database.write((transaction) =>
      transaction.run(
        'UPDATE transcripts SET analysis_version = analysis_version - sign(analysis_version)',
      ),
    );

  test('writes nothing', async () => {
    const write = jest.spyOn(data.database, 'write');
    await upgradeTranscripts(data);
    expect(write).not.toHaveBeenCalled();
  });

  test('reports no progress', async () => {
    const onProgress = jest.fn();
    await upgradeTranscripts(data, onProgress);
    expect(onProgress).not.toHaveBeenCalled();
  });

  test('under a higher version still lists the unread legends', async () => {
    await lowerAnalysisVersions();
    await upgradeTranscripts(data);
    expect(await listTranscriptsWithUnreadLegends(data.database, first.caseId)).toMatchObject([
      { id: first.id },
    ]);
  });

  test('under a higher version keeps the text version', async () => {
    await lowerAnalysisVersions();
    await upgradeTranscripts(data);
    expect((await getTranscript(data.database, first.id)).textVersion).toBe(first.textVersion);
  });

  test('under a higher version restores no examination after the only one was removed', async () => {
    const [examination] = (await getTranscript(data.database, first.id)).examinations;
    await deleteExamination(data, examination);
    await lowerAnalysisVersions();
    await upgradeTranscripts(data);
    expect((await getTranscript(data.database, first.id)).examinations).toEqual([]);
  });
});
