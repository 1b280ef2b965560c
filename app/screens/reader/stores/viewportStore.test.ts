import { addTranscript, buildPages, parseRange } from '../../../../test/helpers/fixtures';
import { createTestData } from '../../../../test/helpers/testData';
import { formatLinePosition } from '@/data/ranges/lineRange';
import { getNumbering } from '@/data/repositories/transcriptTextRepository';
import { createCase } from '@/features/cases/caseActions';
import { BATCH_ROW_COUNT, createViewportStore } from './viewportStore';

const parsePosition = (citation) => parseRange(citation).start;

async function openViewport({ pageCount = 40, lastCitation = '22:10', range } = {}) {
  const data = await createTestData();
  const { id } = await addTranscript(data, (await createCase(data, 'Case')).id, {
    pages: buildPages({ pageCount }),
  });
  const source = { transcriptId: id, numbering: await getNumbering(data.database, id) };
  const store = await createViewportStore(data, source, {
    lastPosition: parsePosition(lastCitation),
    range,
  });
  const getCitation = () => formatLinePosition(store.getState().topRow.position);
  return { ...store.getState(), getState: store.getState, getCitation };
}

test('a transcript of any length opens with one batch of rows, starting at the saved line', async () => {
  const { rowWindow } = await openViewport({ pageCount: 600, lastCitation: '300:10' });
  expect(rowWindow.rows).toHaveLength(BATCH_ROW_COUNT);
  expect(rowWindow.rows[0].position).toEqual({ page: 300, line: 10 });
});

test('opening at a range shows two lines of context and offers the saved position', async () => {
  const { getCitation, returnPoint } = await openViewport({ range: parseRange('30:9-30:12') });
  expect([getCitation(), returnPoint.position]).toEqual(['30:7', { page: 22, line: 10 }]);
});

test('concurrent extensions reach both ends with every row once', async () => {
  const { extendForward, extendBackward, getState } = await openViewport();
  while (getState().rowWindow.hasRowsBefore || getState().rowWindow.hasRowsAfter) {
    await Promise.all([extendForward(), extendBackward(100), extendForward(), extendBackward(12)]);
  }
  const keys = getState().rowWindow.rows.map(({ key }) => key);
  expect(keys).toHaveLength(40 * 26 - 1);
  expect(keys).toEqual([...new Set(keys)].sort((first, second) => first - second));
});

test('an extension that is concurrent with a jump adds nothing to the new window', async () => {
  const { extendForward, extendBackward, jumpToPosition, getState } = await openViewport();
  await Promise.all([jumpToPosition(parsePosition('5:3')), extendForward(), extendBackward(12)]);
  const { rows } = getState().rowWindow;
  expect([rows.length, rows[0].position]).toEqual([BATCH_ROW_COUNT, { page: 5, line: 3 }]);
});

async function jumpConcurrently() {
  const viewport = await openViewport();
  await Promise.all(
    ['5:3', '31:4'].map(parsePosition).map((position) => viewport.jumpToPosition(position)),
  );
  return viewport;
}

test('the last of several concurrent jumps sets the position', async () => {
  const { getCitation } = await jumpConcurrently();
  expect(getCitation()).toBe('31:4');
});

test('one step returns from several concurrent jumps', async () => {
  const { jumpBack, getCitation, getState } = await jumpConcurrently();
  await jumpBack();
  expect([getCitation(), getState().returnPoint]).toEqual(['22:10', null]);
});

test('a jump to the reading position sets no return point', async () => {
  const { jumpToPosition, getState } = await openViewport();
  await jumpToPosition(parsePosition('22:10'));
  expect(getState().returnPoint).toBeNull();
});

test('several jumps to ranges return to where reading stopped', async () => {
  const { jumpToRange, jumpBack, getCitation } = await openViewport();
  for (const citation of ['25:9', '30:9', '35:9']) await jumpToRange(parseRange(citation));
  await jumpBack();
  expect(getCitation()).toBe('22:10');
});

async function scrollAfterJump(...rowIndexes) {
  const { jumpToRange, setVisibleRows, extendBackward, getState } = await openViewport();
  await jumpToRange(parseRange('30:9'));
  await extendBackward(50);
  const { rows } = getState().rowWindow;
  for (const index of rowIndexes) setVisibleRows(rows[50 + index], rows[70 + index].key);
  return getState();
}

test.each([[[10]], [[-40]], [[-10, 15]]])(
  'scrolling to rows %j around a jump keeps where reading stopped',
  async (rowIndexes) => {
    expect(await scrollAfterJump(...rowIndexes)).toMatchObject({
      isTemporaryJump: true,
      returnPoint: { position: { page: 22, line: 10 } },
    });
  },
);

test.each([[[35]], [[-40, -5]]])(
  'scrolling to rows %j clears the return point',
  async (rowIndexes) => {
    expect(await scrollAfterJump(...rowIndexes)).toMatchObject({
      isTemporaryJump: false,
      returnPoint: null,
    });
  },
);

test('a range that is already in view is marked without moving', async () => {
  const { rowWindow, setVisibleRows, jumpToRange, getState } = await openViewport();
  setVisibleRows(rowWindow.rows[0], rowWindow.rows[20].key);
  await jumpToRange(parseRange('22:15-22:18'));
  expect(getState()).toMatchObject({
    rowWindow: { id: rowWindow.id },
    focusRange: parseRange('22:15-22:18'),
    returnPoint: null,
  });
});

test('restartWindow starts at the top row and can still reach the end', async () => {
  const { extendForward, setVisibleRows, restartWindow, getState } = await openViewport({
    lastCitation: '32:1',
  });
  await extendForward();
  const { rows, hasRowsAfter } = getState().rowWindow;
  expect(hasRowsAfter).toBe(false);
  setVisibleRows(rows[5], rows[25].key);
  restartWindow();
  await extendForward();
  expect(getState().rowWindow.rows).toEqual(rows.slice(5));
});

test('a search jump to the opening range keeps the saved position as the return point', async () => {
  const { jumpToRange, getState } = await openViewport({ range: parseRange('30:9-30:12') });
  await jumpToRange(parseRange('30:9-30:12'));
  expect(getState().returnPoint.position).toEqual({ page: 22, line: 10 });
});
