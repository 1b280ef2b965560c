import { ISSUE_CODE_COLORS, suggestColor } from './palette';

test('sixteen new codes get sixteen different colors', () => {
  const colors = [];
  while (colors.length < 16) colors.push(suggestColor(colors));
  expect(new Set(colors)).toEqual(new Set(Object.values(ISSUE_CODE_COLORS)));
});

test('the color after red is far from red', () => {
  expect(suggestColor([ISSUE_CODE_COLORS.red])).toBe(ISSUE_CODE_COLORS.blue);
});
