import fc from 'fast-check';
import { foldLine, foldLines } from './searchText';

test('foldLines gives the result of foldLine for each line', () => {
  const unit = fc.constantFrom(...'aB.--      \n\n', '\t', '\f', '\x01', 'É');
  fc.assert(
    fc.property(fc.array(fc.string({ unit, maxLength: 6 }), { maxLength: 4 }), (texts) => {
      expect(foldLines(texts)).toEqual(texts.map(foldLine));
    }),
    { seed: 1, numRuns: 3000 },
  );
});
