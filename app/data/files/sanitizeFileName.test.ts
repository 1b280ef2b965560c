import { sanitizeFileName } from './sanitizeFileName';

test.each([
  ['A/B [2026].pdf', 'A-B (2026).pdf'],
  ['../../secret.txt', '-..-secret.txt'],
  ['100% "sure"? #1.zip', '100 sure 1.zip'],
  ['Müller v. 株式会社.xlsx', 'Müller v. 株式会社.xlsx'],
  ['???.pdf', 'Pageline.pdf'],
])('sanitizeFileName turns %s into %s', (fileName, expected) => {
  expect(sanitizeFileName(fileName)).toBe(expected);
});

test('a long name fits the 255-byte limit and keeps its extension', () => {
  const fileName = sanitizeFileName(`${'訴'.repeat(200)}.pdf`);
  expect(Buffer.byteLength(fileName)).toBeLessThan(255);
  expect(fileName).toMatch(/^訴+\.pdf$/);
});
