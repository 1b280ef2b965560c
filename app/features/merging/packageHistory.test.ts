import { readFileSync } from 'node:fs';
import path from 'node:path';
import JSZip from 'jszip';
import { expectIntegrity } from '../../../test/faults/expectIntegrity';
import {
  addNote,
  createCopy,
  createEmptyCopy,
  createLawyerCopy,
  describeCopy,
  exportCopy,
  findDoe,
  loadCopy,
  mergeBytes,
  openBytes,
  sendReview,
} from '../../../test/helpers/caseCopies';
import { editPackage, importPackageBytes } from '../../../test/helpers/casePackages';
import { addMarkup, parseRange } from '../../../test/helpers/fixtures';
import { createTestData } from '../../../test/helpers/testData';
import { readIncomingCase } from './incomingCase';
import { findMergeTargets } from './matchFiles';

let lawyer;
beforeEach(async () => {
  lawyer = await createLawyerCopy();
});

describe('a file for an expert', () => {
  async function readHistory() {
    const zip = await JSZip.loadAsync(await exportCopy(lawyer, { audience: 'expert' }));
    return JSON.parse(await zip.file('history.json').async('string'));
  }

  test('names no author but the sender', async () => {
    const colleague = await createCopy(lawyer, 'Tom Okoro');
    await addMarkup(colleague.data, (await findDoe(colleague)).id, 'highlight', '3:3');
    await sendReview(colleague, lawyer);

    expect((await readHistory()).revisions.map(({ author }) => author).sort()).toEqual([
      'Mara Reyes',
      null,
    ]);
  });

  test('has no version of a withheld field', async () => {
    const { versions } = await readHistory();

    const fields = versions.flatMap((version) => Object.keys(version.fields));
    expect(
      fields.filter((field) => /note|text|flag|description|objections|filedName/.test(field)),
    ).toEqual([]);
  });

  test('has no tombstone of a private record', async () => {
    await exportCopy(lawyer);
    await lawyer.data.database.write((sql) =>
      sql.run("DELETE FROM markups WHERE kind <> 'underline' AND start_page = 1"),
    );

    const tombstones = (await readHistory()).versions.filter(({ recordId }) => recordId === null);

    expect(tombstones).toMatchObject([{ list: 'markups', isPrivate: false }]);
  });
});

describe('a version 1 package', () => {
  const bytes = readFileSync(
    path.join(__dirname, '../../../test/fixtures/case-packages/version-1.zip'),
  );

  async function importVersion1(author) {
    const data = await createTestData();
    return { data, author, caseId: (await importPackageBytes(data, bytes)).id };
  }

  test('merges into its own import without duplicates', async () => {
    const copy = await importVersion1('Mara Reyes');
    const before = await loadCopy(copy);

    const { summary } = await mergeBytes(copy, bytes);

    expect(summary.changeCount).toBe(0);
    expect(await loadCopy(copy)).toEqual(before);
  });

  test('adds all of its content to another case', async () => {
    const copy = await createEmptyCopy('Mara Reyes');

    await mergeBytes(copy, bytes);

    expect(await describeCopy(copy)).toEqual(
      await describeCopy(await importVersion1('Mara Reyes')),
    );
  });

  test('is removed from another case by Undo', async () => {
    const copy = await createEmptyCopy('Mara Reyes');
    const before = await loadCopy(copy);

    await (await mergeBytes(copy, bytes)).undo();

    expect(await loadCopy(copy)).toEqual(before);
  });

  describe('that two users imported separately', () => {
    let recipient, review;
    beforeEach(async () => {
      recipient = await importVersion1('Mara Reyes');
      const sender = await importVersion1('Tom Okoro');
      await addNote(sender, '3:3', 'New note');
      review = await exportCopy(sender);
    });

    test('is found as the merge target', async () => {
      const { data, caseId } = recipient;
      const incoming = await readIncomingCase(data, await openBytes(data, review));

      expect((await findMergeTargets(data, incoming)).cases).toMatchObject([{ id: caseId }]);
    });

    test('matches its records by content', async () => {
      const { summary } = await mergeBytes(recipient, review);

      expect(summary.sections).toMatchObject([{ kind: 'annotations', changes: [{}] }]);
    });
  });
});

test('a review file has no transcripts or exhibits', async () => {
  const zip = await JSZip.loadAsync(await exportCopy(lawyer));

  expect(Object.keys(zip.files)).toEqual(['case.json', 'history.json', 'checksums.json']);
});

test.each([
  [
    'folderDepth',
    (manifest) => {
      for (let depth = 0; depth <= 50; depth += 1) {
        manifest.folders.push({
          id: `f${depth}`,
          name: 'Deep',
          sortOrder: 0,
          parentId: depth ? `f${depth - 1}` : null,
        });
      }
    },
  ],
  ['selfCounter', ({ designations: [first] }) => first.answeredIds.push(first.id)],
  ['exhibitNotPdf', ({ exhibits }, zip) => zip.file(exhibits[0].entry, '<html>')],
  ['rangeOutside', ({ markups }) => (markups[0].range = parseRange('99:1'))],
  ['newerFormat', (manifest) => (manifest.formatVersion = 3)],
  ['invalidData', (_, zip) => zip.file('history.json', '{}')],
])('a package with the fault %s is refused by import and merge', async (reason, edit) => {
  const bytes = await editPackage(await exportCopy(lawyer, { type: 'casePackage' }), edit);
  const copy = await createEmptyCopy('Tom Okoro');
  const before = await loadCopy(copy);

  await expect(importPackageBytes(copy.data, bytes)).rejects.toMatchObject({ reason });
  await expect(mergeBytes(copy, bytes)).rejects.toMatchObject({ reason });
  expect(await loadCopy(copy)).toEqual(before);
  await expectIntegrity(copy.data);
});
