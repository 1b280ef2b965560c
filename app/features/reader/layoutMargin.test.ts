import { layoutMargin } from './layoutMargin';

const countRows = (textLineCount) => 1 + textLineCount;
const layoutItems = (items, lineCount = 25) =>
  layoutMargin(
    items.map(([lineIndex, textLineCount]) => ({ lineIndex, textLineCount })),
    lineCount,
    countRows,
  );

test.each([
  [
    'items with room stay beside their lines',
    [
      [0, 2],
      [8, 0],
    ],
    [0, 8],
  ],
  [
    'an item moves below the card above it',
    [
      [3, 2],
      [4, 0],
      [4, 0],
    ],
    [3, 6, 7],
  ],
  [
    'items at the end of a page move up to fit',
    [
      [23, 0],
      [24, 3],
    ],
    [20, 21],
  ],
])('%s', (_, items, expectedIndexes) => {
  expect(layoutItems(items).map(({ lineIndex }) => lineIndex)).toEqual(expectedIndexes);
});

test('a crowded page shortens its notes', () => {
  const slots = layoutItems(Array(6).fill([0, 8]));
  expect(slots.map(({ textLineCount }) => textLineCount)).toEqual(Array(6).fill(2));
});

test('the last slot counts the items for which the page has no row', () => {
  expect(layoutItems(Array(5).fill([1, 2]), 3)).toMatchObject([
    { lineIndex: 0, textLineCount: 0, omittedCount: 0 },
    { lineIndex: 1, omittedCount: 0 },
    { lineIndex: 2, omittedCount: 2 },
  ]);
});
