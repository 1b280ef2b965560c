import fc from 'fast-check';
import { formatOutputFileName } from './outputNames';

test('a private file name keeps its date and suffix whatever the other names are', () => {
  const name = fc.string({ unit: 'binary', maxLength: 300, size: 'max' });
  fc.assert(
    fc.property(fc.array(name, { maxLength: 3 }), (names) => {
      const fileName = formatOutputFileName([...names, '2026-03-03'], true, 'pdf');
      expect(fileName).toMatch(/2026-03-03 \(with notes\)\.pdf$/);
    }),
    { seed: 17, numRuns: 100 },
  );
});

test('only the longest name is shortened', () => {
  expect(formatOutputFileName(['x'.repeat(300), 'Jordan Doe'], false, 'zip')).toBe(
    `${'x'.repeat(187)} - Jordan Doe.zip`,
  );
});
