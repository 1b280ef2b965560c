import {
  createCopy,
  loadCopy,
  renumberPages,
  replaceText,
  sendReview,
} from '../../../test/helpers/caseCopies';
import { addTranscript, buildPages } from '../../../test/helpers/fixtures';
import { addExhibit } from '../../../test/helpers/importFiles';
import { addOutline, createPassage, readOutline } from '../../../test/helpers/outlineFixtures';
import { createTestData } from '../../../test/helpers/testData';
import { createCase } from '@/features/cases/caseActions';
import { deleteTranscript } from '@/features/transcripts/deleteTranscript';
import { addCitations, addItems, deleteFromOutline, editItem, moveItems } from './outlineActions';

async function loadOutlineCopy(copy) {
  const { outlines, outlineItems: items, transcripts } = await loadCopy(copy);
  const [outline] = outlines;
  return {
    ...copy,
    outline,
    items,
    doe: transcripts[0],
    readItems: () => readOutline(copy.data, outline.id),
  };
}

/** Two copies of a case whose outline has the items `a`, with a citation, `b` and `c`. */
async function createCopies() {
  const data = await createTestData();
  const { id: caseId } = await createCase(data, 'Smith v. Acme');
  const doe = await addTranscript(data, caseId);
  await addOutline(data, caseId, [{ text: 'a', targets: [createPassage(doe, '1:3')] }, 'b', 'c']);
  const lawyer = { data, caseId, author: 'Mara Reyes' };
  return [
    await loadOutlineCopy(lawyer),
    await loadOutlineCopy(await createCopy(lawyer, 'Ada Okafor')),
  ];
}

async function exchangeReviews(first, second) {
  await sendReview(first, second);
  await sendReview(second, first);
}

test('a move in one copy and an edit of the same item in the other both apply', async () => {
  const [lawyer, associate] = await createCopies();
  await moveItems(lawyer.data, lawyer.outline.id, [lawyer.items[2].id], lawyer.items[0].id);
  await editItem(associate.data, associate.items[2].id, { text: 'c, edited' });

  await exchangeReviews(lawyer, associate);

  const expectedItems = ['c, edited', 'a | Doe 1:3', 'b'];
  expect([await lawyer.readItems(), await associate.readItems()]).toEqual([
    expectedItems,
    expectedItems,
  ]);
});

test('groups inserted at one index stay contiguous, in the same order in both copies', async () => {
  const [lawyer, associate] = await createCopies();
  for (const [{ data, outline, items }, prefix] of [
    [lawyer, 'x'],
    [associate, 'y'],
  ]) {
    const drafts = [1, 2].map((number) => ({ kind: 'item', text: `${prefix}${number}` }));
    await addItems(data, outline.id, drafts, items[1].id);
  }

  await exchangeReviews(lawyer, associate);

  expect((await lawyer.readItems()).join(' ')).toMatch(/ b (x1 x2 y1 y2|y1 y2 x1 x2) c$/);
  expect(await associate.readItems()).toEqual(await lawyer.readItems());
});

test('a citation that both copies add appears once', async () => {
  const copies = await createCopies();
  for (const { data, items, doe } of copies)
    await addCitations(data, items[1].id, [createPassage(doe, '2:2')]);
  await exchangeReviews(...copies);
  expect((await copies[0].readItems())[1]).toBe('b | Doe 2:2');
});

test('a deleted item is deleted in the other copy', async () => {
  const [lawyer, associate] = await createCopies();
  await deleteFromOutline(associate.data, associate.outline, 'outline_items', [
    associate.items[0].id,
  ]);
  await sendReview(associate, lawyer);
  expect(await lawyer.readItems()).toEqual(['b', 'c']);
});

test('deleting a transcript from one copy leaves the citation in the other', async () => {
  const [lawyer, associate] = await createCopies();
  await deleteTranscript(associate.data, associate.doe.id);

  await exchangeReviews(associate, lawyer);

  expect((await lawyer.readItems())[0]).toBe('a | Doe 1:3');
  expect((await associate.readItems())[0]).toBe('a | J. Doe 1:3 (transcript deleted)');
});

test('a citation of the rough draft moves to the final transcript', async () => {
  const [lawyer, associate] = await createCopies();
  await replaceText(lawyer, lawyer.doe.id, renumberPages(buildPages()));
  await addCitations(associate.data, associate.items[1].id, [createPassage(associate.doe, '2:2')]);

  await sendReview(associate, lawyer);

  expect(await lawyer.readItems()).toEqual(['a | Doe 101:3', 'b | Doe 102:2', 'c']);
});

test.each([
  ['without a transcript', ({ doe }) => ({ excludedTranscriptIds: new Set([doe.id]) })],
  ['without an exhibit', ({ exhibit }) => ({ excludedExhibitIds: new Set([exhibit.id]) })],
  ['of one transcript', ({ doe }) => ({ transcriptId: doe.id })],
  ['for an expert', () => ({ audience: 'expert' })],
])('exchanging files %s deletes nothing', async (_name, createSelection) => {
  const [lawyer, associate] = await createCopies();
  const exhibit = await addExhibit(lawyer.data, lawyer.caseId, 'Exhibit 7');
  await addTranscript(lawyer.data, lawyer.caseId, {
    deponent: 'Ann Roe',
    pages: buildPages({ firstPage: 9 }),
  });
  await addCitations(lawyer.data, lawyer.items[1].id, [{ exhibitId: exhibit.id }]);
  await sendReview(lawyer, associate, { type: 'casePackage' });
  const selection = createSelection({ doe: lawyer.doe, exhibit });

  await sendReview(lawyer, associate, selection);
  await sendReview(await createCopy(lawyer, 'Tom Okoro', selection), lawyer);

  const expectedItems = ['a | Doe 1:3', 'b | Exhibit 7', 'c'];
  expect([await lawyer.readItems(), await associate.readItems()]).toEqual([
    expectedItems,
    expectedItems,
  ]);
});
