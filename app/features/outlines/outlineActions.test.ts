import fc from 'fast-check';
import { renumberPages, replaceText } from '../../../test/helpers/caseCopies';
import { exportPackageBytes, importPackageBytes } from '../../../test/helpers/casePackages';
import {
  addDesignation,
  addIssueCode,
  addTranscript,
  buildPages,
} from '../../../test/helpers/fixtures';
import { addExhibit } from '../../../test/helpers/importFiles';
import { addOutline, createPassage, readOutline } from '../../../test/helpers/outlineFixtures';
import { createTestData } from '../../../test/helpers/testData';
import { listOutlines } from '@/data/repositories/outlineRepository';
import { createCase } from '@/features/cases/caseActions';
import { deleteExhibit } from '@/features/exhibits/exhibitActions';
import { deleteTranscript } from '@/features/transcripts/deleteTranscript';
import { ItemEditor } from './ItemEditor';
import { arrangeItems, loadOutline } from './loadOutline';
import {
  addCitations,
  addItemsFromIssueCode,
  deleteFromOutline,
  moveItems,
} from './outlineActions';
import { formatPartialDate, parsePartialDate } from './partialDates';
import { planNumberMove, planSectionMove } from './planMove';
import { createSortKeys, isSortKey } from './sortKeys';

async function createFixture() {
  const data = await createTestData();
  const { id: caseId } = await createCase(data, 'Smith v. Acme');
  const doe = await addTranscript(data, caseId);
  const roe = await addTranscript(data, caseId, { deponent: 'Ann Roe', date: '2026-04-01' });
  const exhibit = await addExhibit(data, caseId, 'Exhibit 7 · Report', null);
  const { outline, items } = await addOutline(data, caseId, [
    { text: 'First', targets: [createPassage(doe, '1:3-1:4'), { exhibitId: exhibit.id }] },
    { text: 'Second', targets: [createPassage(roe, '2:1-2:2')] },
  ]);
  return { data, caseId, doe, roe, exhibit, outline, items };
}

const FIXTURE_ITEMS = ['First | Doe 1:3–4 | Exhibit 7', 'Second | Roe 2:1–2'];

describe('citations', () => {
  test('a passage that the item already cites is not added again', async () => {
    const { data, doe, outline, items } = await createFixture();
    await addCitations(
      data,
      items[0].id,
      ['1:3-1:4', '3:1', '3:1'].map((text) => createPassage(doe, text)),
    );
    expect((await readOutline(data, outline.id))[0]).toBe(
      'First | Doe 1:3–4 | Exhibit 7 | Doe 3:1',
    );
  });

  test('an exhibit is cited with its deposition if another has the same number', async () => {
    const { data, caseId, doe, roe, outline, items } = await createFixture();
    await addExhibit(data, caseId, 'Ex. 1', doe.id);
    const { id: exhibitId } = await addExhibit(data, caseId, 'Exhibit 1 · Map', roe.id);
    await addCitations(data, items[1].id, [{ exhibitId }]);
    expect((await readOutline(data, outline.id))[1]).toBe(
      'Second | Roe 2:1–2 | Roe Dep. Exhibit 1',
    );
  });

  test('a citation follows Replace', async () => {
    const { data, doe, outline } = await createFixture();
    await replaceText({ data }, doe.id, renumberPages(buildPages()));
    expect((await readOutline(data, outline.id))[0]).toBe('First | Doe 101:3–4 | Exhibit 7');
  });

  test('a citation is marked as deleted when its transcript or exhibit is deleted', async () => {
    const { data, doe, exhibit, outline } = await createFixture();
    await deleteTranscript(data, doe.id);
    await deleteExhibit(data, exhibit);
    expect((await readOutline(data, outline.id))[0]).toBe(
      'First | J. Doe 1:3–4 (transcript deleted) | Exhibit 7 (deleted)',
    );
  });
});

test('an issue code adds one item for each note, and skips lines that are cited', async () => {
  const { data, caseId, doe, roe, outline } = await createFixture();
  const code = await addIssueCode(data, caseId);
  await addDesignation(data, roe.id, code.id, '3:1-3:2', { note: 'No notice' });
  await addDesignation(data, doe.id, code.id, '2:5-2:6', { note: 'No notice' });
  await addDesignation(data, doe.id, code.id, '1:3-1:4', { note: 'Already cited' });
  await addDesignation(data, doe.id, code.id, '3:7');
  await addDesignation(data, doe.id, code.id, '3:9');

  await addItemsFromIssueCode(data, outline, code.id);

  expect((await readOutline(data, outline.id)).slice(2)).toEqual([
    'No notice | Doe 2:5–6 | Roe 3:1–2',
    ' | Doe 3:7',
    ' | Doe 3:9',
  ]);
});

describe('Undo', () => {
  test.each(['outlines', 'outline_items'])(
    'restores a row of %s with its citations',
    async (table) => {
      const { data, outline, items } = await createFixture();
      const undo = await deleteFromOutline(data, outline, table, [
        table === 'outlines' ? outline.id : items[0].id,
      ]);
      await undo();
      expect(await readOutline(data, outline.id)).toEqual(FIXTURE_ITEMS);
    },
  );

  test.each([
    ['transcript', ({ data, doe }) => deleteTranscript(data, doe.id), 'First | Exhibit 7'],
    ['exhibit', ({ data, exhibit }) => deleteExhibit(data, exhibit), 'First | Doe 1:3–4'],
  ])(
    'omits the citation of a %s that was deleted since',
    async (_name, deleteSource, expectedItem) => {
      const fixture = await createFixture();
      const { data, outline, items } = fixture;
      const undo = await deleteFromOutline(data, outline, 'outline_items', [items[0].id]);
      await deleteSource(fixture);

      expect(await undo()).toEqual({ omittedCount: 1 });
      expect(await readOutline(data, outline.id)).toEqual([expectedItem, FIXTURE_ITEMS[1]]);
    },
  );

  test('restores a citation whose transcript was deleted before the item', async () => {
    const { data, roe, outline, items } = await createFixture();
    await deleteTranscript(data, roe.id);
    const undo = await deleteFromOutline(data, outline, 'outline_items', [items[1].id]);

    expect(await undo()).toEqual({ omittedCount: 0 });
    expect((await readOutline(data, outline.id))[1]).toBe(
      'Second | Ann Roe 2:1–2 (transcript deleted)',
    );
  });

  test('is refused after a cited transcript was replaced', async () => {
    const { data, doe, outline, items } = await createFixture();
    const undo = await deleteFromOutline(data, outline, 'outline_items', [items[0].id]);
    await replaceText({ data }, doe.id, renumberPages(buildPages()));
    await expect(undo()).rejects.toThrow('no longer has textVersion');
  });
});

describe('order', () => {
  test.each([
    ['an item down to a number', (items) => planNumberMove(items, 1, 3), 'A b B c a'],
    ['an item up to a number', (items) => planNumberMove(items, 4, 1), 'A c a b B'],
    ['a section down', (items) => planSectionMove(items, 0, 1), 'B c A a b'],
    ['a section up', (items) => planSectionMove(items, 3, -1), 'B c A a b'],
  ])('moves %s', async (_name, planMove, expectedOrder) => {
    const { data, caseId } = await createFixture();
    const { outline, items } = await addOutline(data, caseId, ['# A', 'a', 'b', '# B', 'c']);
    const { itemIds, nextItemId } = planMove(items);
    await moveItems(data, outline.id, itemIds, nextItemId);
    expect((await readOutline(data, outline.id)).join(' ')).toBe(expectedOrder);
  });

  test('by date, a year precedes its months and undated items come last', async () => {
    const { data, caseId } = await createFixture();
    const dates = [null, '2025-03-04', '2025', '2024-12', '2025-03'];
    const drafts = dates.map((date) => ({ text: String(date), date }));
    const { outline } = await addOutline(data, caseId, ['# Heading', ...drafts]);
    const rows = arrangeItems((await loadOutline(data.database, outline.id)).items, 'date');
    expect(rows.map(({ item }) => item.text)).toEqual([
      '2024-12',
      '2025',
      '2025-03',
      '2025-03-04',
      'No date',
      'null',
    ]);
  });

  test('keys stay valid and ascending after inserts at any index', () => {
    const inserts = fc.array(fc.tuple(fc.nat(), fc.integer({ min: 1, max: 4 }), fc.uuid()), {
      maxLength: 40,
    });
    const property = fc.property(inserts, (steps) => {
      const siblings = [];
      for (const [position, count, seed] of steps) {
        const index = position % (siblings.length + 1);
        const newKeys = createSortKeys(siblings, index, count, seed);
        siblings.splice(index, 0, ...newKeys.map((sortKey) => ({ sortKey })));
      }
      const keys = siblings.map(({ sortKey }) => sortKey);
      expect([...new Set(keys)].filter(isSortKey).sort()).toEqual(keys);
    });
    fc.assert(property, { seed: 1, numRuns: 50 });
  });

  test('groups that two copies append do not interleave', () => {
    const [first, second] = ['copy 1', 'copy 2'].map((seed) =>
      createSortKeys([{ sortKey: 'a0' }], 1, 20, seed),
    );
    expect(first.at(-1) < second[0] || second.at(-1) < first[0]).toBe(true);
  });
});

describe('typing', () => {
  test('saves that overlap insert a new item once', async () => {
    const { data, outline } = await createFixture();
    const editor = new ItemEditor(data, {
      outlineId: outline.id,
      kind: 'item',
      previousItemId: null,
    });
    await Promise.all(['N', 'New'].map((text) => editor.save({ text, date: '' })));
    expect(await readOutline(data, outline.id)).toEqual(['New', ...FIXTURE_ITEMS]);
  });

  test('the text is saved although the date is refused', async () => {
    const { data, outline, items } = await createFixture();
    const result = new ItemEditor(data, items[1]).save({ text: 'Edited', date: 'last spring' });
    await expect(result).rejects.toThrow('Invalid partial date');
    expect((await readOutline(data, outline.id))[1]).toBe('Edited | Roe 2:1–2');
  });

  test('a refused date does not keep a prefix of it that was autosaved', async () => {
    const { data, outline, items } = await createFixture();
    const editor = new ItemEditor(data, items[0]);
    await editor.save({ text: 'First', date: '3/4/20' });
    await expect(editor.save({ text: 'First', date: '3/4/202' })).rejects.toThrow();
    expect((await loadOutline(data.database, outline.id)).items[0].date).toBeNull();
  });

  test.each([
    ['March 4, 2025', '2025-03-04'],
    ['3/4/25', '2025-03-04'],
    ['2025-03-04', '2025-03-04'],
    ['sept. 2025', '2025-09'],
    ['June, 1998', '1998-06'],
    ['9/2025', '2025-09'],
    [' 2025 ', '2025'],
    ['February 30, 2025', null],
    ['March 4', null],
    ['3/25', null],
    ['6/1/49', null],
    ['3/4/98', '1998-03-04'],
    ['J 2025', null],
    ['2025-13', null],
    ['March 4-6, 2025', null],
  ])('the date %p reads as %p', (text, expectedDate) => {
    expect(parsePartialDate(text)).toBe(expectedDate);
  });

  test.each(['2025', '2025-05', '2025-09', '1999-12-31'])(
    '%s is read back from its label',
    (date) => {
      expect(parsePartialDate(formatPartialDate(date))).toBe(date);
    },
  );
});

describe('packages', () => {
  async function readAfterExport({ data, caseId }, selection) {
    const { id } = await importPackageBytes(
      data,
      await exportPackageBytes(data, caseId, selection),
    );
    const outlines = await listOutlines(data.database, id);
    return Promise.all(outlines.map((outline) => readOutline(data, outline.id)));
  }

  test('an outline is imported unchanged', async () => {
    expect(await readAfterExport(await createFixture())).toEqual([FIXTURE_ITEMS]);
  });

  test('a citation of a deleted transcript is imported as deleted', async () => {
    const fixture = await createFixture();
    await deleteTranscript(fixture.data, fixture.roe.id);
    expect((await readAfterExport(fixture))[0][1]).toBe(
      'Second | Ann Roe 2:1–2 (transcript deleted)',
    );
  });

  test('an item is omitted with a transcript that it cites', async () => {
    const fixture = await createFixture();
    const selection = { excludedTranscriptIds: new Set([fixture.roe.id]) };
    expect(await readAfterExport(fixture, selection)).toEqual([[FIXTURE_ITEMS[0]]]);
  });

  test('a package of one transcript has no outline', async () => {
    const fixture = await createFixture();
    expect(await readAfterExport(fixture, { transcriptId: fixture.doe.id })).toEqual([]);
  });
});
