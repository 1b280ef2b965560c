import fc from 'fast-check';
import { splitLineText } from './splitLineText';

const joinText = (segments) => segments.map(({ text }) => text).join('');

test('the speaker letter and the margin are separate from the body', () => {
  const segments = splitLineText('    A.  Not at that time.', [], true);
  expect(segments.map(({ part, text }) => [part, text])).toEqual([
    ['margin', '    '],
    ['speakerLetter', 'A.'],
    ['margin', '  '],
    ['body', 'Not at that time.'],
  ]);
});

test('a sentence that starts with "A" has no speaker letter', () => {
  expect(splitLineText('A week later.', [], true)).toMatchObject([{ part: 'body' }]);
});

test('the initial in a running header is no speaker letter', () => {
  const tag = { role: 'header', startsTurn: false };
  expect(splitLineText('A. SMITH - DIRECT', [], true, tag)).toMatchObject([{ part: 'body' }]);
});

test('spans keep their characters when the layout is collapsed', () => {
  const text = '    Q.  See  Exhibit 7.  Yes?';
  const links = [{ startOffset: text.indexOf('Exhibit'), endOffset: text.indexOf('.  Yes') }];
  const matches = [{ startOffset: text.indexOf('7'), endOffset: text.indexOf('?') }];
  const segments = splitLineText(text, [...links, ...matches], false);
  expect(joinText(segments)).toBe('Q. See Exhibit 7. Yes?');
  expect(joinText(segments.filter(({ spans }) => spans.includes(links[0])))).toBe('Exhibit 7');
  expect(joinText(segments.filter(({ spans }) => spans.includes(matches[0])))).toBe('7. Yes');
});

test('no character is lost or repeated, whatever the spans', () => {
  const textArbitrary = fc.string({ unit: fc.constantFrom('Q', 'A', '.', ' ', '\n', 'x') });
  const spansArbitrary = fc.array(fc.record({ startOffset: fc.nat(12), endOffset: fc.nat(12) }));
  const property = fc.property(
    textArbitrary,
    spansArbitrary,
    spansArbitrary,
    (text, links, matches) => {
      expect(joinText(splitLineText(text, [...links, ...matches], true))).toBe(text);
      expect(joinText(splitLineText(text, [...links, ...matches], false))).toBe(
        text.replace(/ +/g, ' ').replace(/^ /gm, ''),
      );
    },
  );
  fc.assert(property, { seed: 7 });
});
