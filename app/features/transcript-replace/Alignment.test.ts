import fc from 'fast-check';
import { createRandom } from '../../../bench/corpus/random';
import { buildPagesFromTexts, parseRange } from '../../../test/helpers/fixtures';
import { editWords, generateTurns, layOutTurns } from '../../../test/helpers/replaceVersions';
import { createLineRange, formatCitation } from '@/data/ranges/lineRange';
import { Alignment } from './Alignment';
import { compareExcerpts } from './compareExcerpts';

const RANGE_COUNT = 1500;

/** Aligns two layouts and classifies random ranges by the new lines of their words. */
async function classifyRanges(rough, final, rangeCount = RANGE_COUNT) {
  const alignment = await Alignment.create(rough.pages, final.pages);
  const lineIndexById = new Map(
    final.lines.flatMap(({ ids }, index) => ids.map((id) => [id, index])),
  );
  const random = createRandom(7);
  const outcomes = { mapped: [], listed: [], wrong: [] };
  for (let count = 0; count < rangeCount; count += 1) {
    const startIndex = random.getInteger(0, rough.lines.length - 1);
    const lines = rough.lines.slice(
      startIndex,
      startIndex + random.pickItem([1, 1, 2, 3, 5, 8, 13, 40]),
    );
    const range = createLineRange(lines[0], lines.at(-1));
    const match = alignment.matchRange(range);
    if (match.kind === 'uncertain' || match.kind === 'missing') {
      outcomes.listed.push(formatCitation(range));
      continue;
    }
    const expectedIndexes = lines.flatMap(({ ids }) =>
      ids.flatMap((id) => lineIndexById.get(id) ?? []),
    );
    const actualIndexes = [match.range.start, match.range.end].map((position) =>
      alignment.newWords.findLineIndex(position),
    );
    // A word that was added or corrected at the edge of a range can belong to either adjacent range.
    const tolerance = match.kind === 'reworded' ? 1 : 0;
    const isCorrect =
      Math.abs(actualIndexes[0] - expectedIndexes[0]) <= tolerance &&
      Math.abs(actualIndexes[1] - expectedIndexes.at(-1)) <= tolerance;
    outcomes[isCorrect ? 'mapped' : 'wrong'].push(formatCitation(range));
  }
  return outcomes;
}

async function matchCitation(oldTexts, newTexts, citation) {
  const alignment = await Alignment.create(
    buildPagesFromTexts(oldTexts),
    buildPagesFromTexts(newTexts),
  );
  const { kind, range } = alignment.matchRange(parseRange(citation));
  return [kind, range && formatCitation(range)];
}

describe('a generated deposition', () => {
  const turns = generateTurns(1, 80);
  const rough = layOutTurns(turns, { lineWidth: 54 });
  const finalLayout = {
    lineWidth: 47,
    firstPage: 509,
    leadingTexts: Array(63).fill('(Pause.)'),
  };

  test('repaginated with 2% of its words edited: 99% of ranges are mapped and the rest are listed', async () => {
    const { mapped, wrong } = await classifyRanges(
      rough,
      layOutTurns(editWords(turns, 0.02, 1), finalLayout),
    );
    expect(wrong).toEqual([]);
    expect(mapped.length / RANGE_COUNT).toBeGreaterThanOrEqual(0.99);
  });

  test('repaginated only: every range is mapped', async () => {
    expect((await classifyRanges(rough, layOutTurns(turns, finalLayout))).mapped).toHaveLength(
      RANGE_COUNT,
    );
  });

  test('with passages cut, added and reordered: no range is mapped to other testimony', async () => {
    const addedTurns = generateTurns(2, 10).map((turn) =>
      turn.map(({ word }) => ({ id: null, word })),
    );
    const random = createRandom(3);
    const finalTurns = [
      ...turns.slice(0, 100),
      ...turns.slice(140, 300),
      ...turns.slice(100, 140),
      ...turns.slice(300),
    ];
    for (let count = 0; count < 40; count += 1) {
      const added = addedTurns.slice(count * 2, count * 2 + random.pickItem([0, 0, 2]));
      finalTurns.splice(
        random.getInteger(0, finalTurns.length - 1),
        added.length > 0 ? 0 : random.pickItem([2, 4]),
        ...added,
      );
    }
    const { mapped, wrong } = await classifyRanges(
      rough,
      layOutTurns(editWords(finalTurns, 0.02, 2), finalLayout),
    );
    expect(wrong).toEqual([]);
    expect(mapped.length / RANGE_COUNT).toBeGreaterThan(0.6);
  });

  test('with passages read back word for word: no range is mapped to the copy', async () => {
    const random = createRandom(4);
    const finalTurns = [...turns];
    for (let count = 0; count < 60; count += 1) {
      const index = random.getInteger(0, finalTurns.length - 7);
      const copies = finalTurns
        .slice(index, index + 3)
        .map((turn) => turn.map(({ word }) => ({ id: null, word })));
      finalTurns.splice(index + random.getInteger(3, 5), 0, ...copies);
    }
    const { mapped, wrong } = await classifyRanges(
      rough,
      layOutTurns(editWords(finalTurns, 0.02, 3), finalLayout),
    );
    expect(wrong).toEqual([]);
    expect(mapped.length / RANGE_COUNT).toBeGreaterThan(0.5);
  });

  test.each([4, 5, 8])(
    'with corrected copies beside their originals: none is mapped to (seed %i)',
    async (seed) => {
      const random = createRandom(seed);
      const originals = generateTurns(seed, 60);
      const groups = originals.map((turn) => [turn]);
      for (let count = 0; count < 40; count += 1) {
        const index = random.getInteger(9, originals.length - 50);
        const group = groups[index + random.pickItem([-4, -2, -1, 0, 1, 2, 3, 4, 5, 8])];
        const copies = originals.slice(index, index + random.getInteger(1, 4));
        group.push(...copies.map((turn) => turn.map(({ word }) => ({ id: null, word }))));
      }
      const { wrong } = await classifyRanges(
        layOutTurns(originals, { lineWidth: 54 }),
        layOutTurns(editWords(groups.flat(), 0.05, seed), { lineWidth: 47 }),
        5000,
      );
      expect(wrong).toEqual([]);
    },
  );

  test("against another witness's testimony: every range is listed", async () => {
    const other = layOutTurns(generateTurns(5, 80), { lineWidth: 54 });
    expect((await classifyRanges(rough, other)).listed).toHaveLength(RANGE_COUNT);
  });
});

describe('repeated answers', () => {
  const OPENING = [
    'Q.  Please state your name for the record, and spell it.',
    'A.  Jordan Doe, spelled as it sounds.',
  ];
  const CLOSING = ['MR. REYES:  Then I have nothing further for this witness today.'];
  const buildExchanges = (...numbers) => [
    ...OPENING,
    ...numbers.flatMap((number) => ['Q.  Did you read and sign', `Exhibit ${number}?`, 'A.  Yes.']),
    ...CLOSING,
  ];

  test('each "Yes." follows its own question', async () => {
    const final = ['APPEARANCES', 'For the plaintiff', ...buildExchanges(4, 5, 6)];
    expect(await matchCitation(buildExchanges(4, 5, 6), final, '1:8')).toEqual(['same', '1:10']);
  });

  test.each(['1:6', '1:7', '1:8', '1:6-1:8'])(
    '%s of an exchange that was cut is not mapped to its duplicate',
    async (citation) => {
      const [kind] = await matchCitation(buildExchanges(4, 5, 6), buildExchanges(4, 6), citation);
      expect(['uncertain', 'missing']).toContain(kind);
    },
  );

  test('"Yes." is not mapped to the answer to an added question', async () => {
    const [kind, citation] = await matchCitation(
      buildExchanges(4, 6),
      buildExchanges(4, 5, 6),
      '1:8',
    );
    expect(kind === 'uncertain' || citation === '1:11').toBe(true);
  });

  test('an exchange that only begins like the one cut before it is certain', async () => {
    const kept = [
      'Q.  Did you find a draft of that letter in your files?',
      'A.  Only one that I never finished.',
    ];
    const rough = [
      ...OPENING,
      'Q.  Did you send a letter in April?',
      'A.  We had phone calls.',
      ...kept,
    ];
    expect(await matchCitation(rough, [...OPENING, ...kept], '1:5-1:6')).toEqual([
      'same',
      '1:3–1:4',
    ]);
  });

  test('"Yes." that became "No." is only suggested', async () => {
    const final = buildExchanges(4, 5, 6).map((text, index) => (index === 7 ? 'A.  No.' : text));
    expect(await matchCitation(buildExchanges(4, 5, 6), final, '1:8')).toEqual([
      'uncertain',
      '1:8',
    ]);
  });
});

describe('one passage', () => {
  const TEXTS = [
    'Q.  When did the pump first leak oil?',
    'A.  It was in the spring, a week after',
    'the crew had replaced the main seal.',
    '',
    'Q.  Who else saw it happen that morning?',
  ];

  test('letter case, commas, dashes and the spelling of speaker marks are no change', async () => {
    const final = [
      '',
      ...TEXTS.map((text) =>
        text
          .toUpperCase()
          .replace(/^([QA])\./, '$1 ')
          .replace(',', ' --'),
      ),
    ];
    expect(await matchCitation(TEXTS, final, '1:2-1:3')).toEqual(['same', '1:3–1:4']);
  });

  test('a corrected word is reported', async () => {
    const final = TEXTS.map((text) => text.replace('week', 'month'));
    expect(await matchCitation(TEXTS, final, '1:2-1:3')).toEqual(['reworded', '1:2–1:3']);
  });

  test('a range that has not moved keeps its blank last line', async () => {
    expect(await matchCitation(TEXTS, [...TEXTS, 'A.  Nobody.'], '1:2-1:4')).toEqual([
      'same',
      '1:2–1:4',
    ]);
  });

  test('a range of blank lines is only suggested', async () => {
    expect(await matchCitation(TEXTS, ['Cover', ...TEXTS], '1:4')).toEqual(['uncertain', '1:6']);
  });

  test('testimony cut from the end is missing', async () => {
    expect(await matchCitation(TEXTS, TEXTS.slice(0, 3), '1:5')).toEqual(['missing', null]);
  });
});

describe('whole turns', () => {
  const buildTexts = (...answerTexts) => [
    'Q.  Where did you work in March of that year?',
    'A.  At the boatyard on the north side.',
    'Q.  Did you sign the inspection sheet that day?',
    ...answerTexts,
    'Q.  Who else looked at the hull that morning?',
    'A.  The foreman, before the crew arrived.',
  ];

  test.each([
    ['A.  I did.', ['A.  I did not.'], '1:3–1:4'],
    ['A.  I did.', ['A.  I did', 'not.'], '1:3–1:5'],
    ['A.  I did.', ['Q.  I did.'], '1:3–1:4'],
    ['A.  I did.', ['A.  I did?'], '1:3–1:4'],
    ['A.  I did? No.', ['A.  I did. No.'], '1:3–1:4'],
    ['A.  It was .5 inch.', ['A.  It was 5 inch.'], '1:3–1:4'],
    ['A.  It was -20 outside.', ['A.  It was 20 outside.'], '1:3–1:4'],
    ['A.  It was -$20.', ['A.  It was $20.'], '1:3–1:4'],
    ['A.  For $1,500.', ['A.  For $1.500.'], '1:3–1:4'],
    ['A.  It was - 20 outside.', ['A.  It was 20 outside.'], '1:3–1:4'],
    ['A.  It was rated BBB-.', ['A.  It was rated BBB.'], '1:3–1:4'],
    ['A.  It was 3 * 4.', ['A.  It was 3 / 4.'], '1:3–1:4'],
    ['A.  For $15.', ['A.  For 15%.'], '1:3–1:4'],
    ["A.  It was 5' long.", ['A.  It was 5" long.'], '1:3–1:4'],
  ])('"%s" that became %j is listed as changed', async (oldText, newTexts, expectedCitation) => {
    expect(await matchCitation(buildTexts(oldText), buildTexts(...newTexts), '1:3-1:4')).toEqual([
      'reworded',
      expectedCitation,
    ]);
  });

  test('a statement that became a question shows its last word as changed', async () => {
    const alignment = await Alignment.create(
      buildPagesFromTexts(buildTexts('A.  I did.')),
      buildPagesFromTexts(buildTexts('A.  I did?')),
    );
    const range = parseRange('1:4');
    expect(
      compareExcerpts(alignment, range, range).newParts.filter((part) => part.isChanged),
    ).toEqual([{ text: 'did?', isChanged: true, isContext: false, startsParagraph: false }]);
  });

  test('each turn of an excerpt is a part, with the lines that continue it', async () => {
    const pages = buildPagesFromTexts(['Q.  Did you', 'see the --', 'A.  I did.']);
    const range = parseRange('1:1-1:3');
    const { oldParts } = compareExcerpts(await Alignment.create(pages, pages), range, range);
    expect(oldParts).toMatchObject([
      { text: 'Q. Did you see the --', startsParagraph: true },
      { text: 'A. I did.', startsParagraph: true },
    ]);
  });

  test('a phrase is found across a question mark', async () => {
    const pages = buildPagesFromTexts(buildTexts('A.  Did I?', 'Never.'));
    const { newWords } = await Alignment.create(pages, pages);
    expect(newWords.getLineRange(newWords.findPhrase('did I never', -1))).toEqual(
      parseRange('1:4-1:5'),
    );
  });

  test('words added at the start of a range are listed and included', async () => {
    const final = buildTexts('A.  Maybe', 'I did, on the dock.');
    expect(await matchCitation(buildTexts('A.  I did, on the dock.'), final, '1:4')).toEqual([
      'reworded',
      '1:4–1:5',
    ]);
  });

  test('a sentence added to the last turn needs a decision, and the suggestion includes it', async () => {
    const final = buildTexts('A.  I did.', 'But only after he told me to.');
    expect(await matchCitation(buildTexts('A.  I did.'), final, '1:3-1:4')).toEqual([
      'uncertain',
      '1:3–1:5',
    ]);
  });

  test('an answer that goes on in an added turn is listed and shown', async () => {
    const alignment = await Alignment.create(
      buildPagesFromTexts(buildTexts('A.  I did.')),
      buildPagesFromTexts(buildTexts('A.  I did --', '(Interruption.)', 'A.  -- not.')),
    );
    const range = parseRange('1:3-1:4');

    expect(alignment.matchRange(range)).toEqual({ kind: 'reworded', range });
    expect(compareExcerpts(alignment, range, range).newParts.at(-1)).toEqual({
      text: 'not.',
      isChanged: true,
      isContext: true,
      startsParagraph: false,
    });
  });

  test('a change outside the range, far into its turn, is listed and shown', async () => {
    const answer = Array.from({ length: 300 }, (_, index) => `and then came part number ${index}`);
    const [rough, final] = [answer, answer.with(150, 'and then never came part number 150')].map(
      (texts) => buildPagesFromTexts(buildTexts('A.  I did', ...texts)),
    );
    const alignment = await Alignment.create(rough, final);
    const range = parseRange('1:4-1:5');

    expect(alignment.matchRange(range)).toEqual({ kind: 'reworded', range });
    expect(
      compareExcerpts(alignment, range, range).newParts.filter((part) => part.isChanged),
    ).toEqual([{ text: 'never', isChanged: true, isContext: true, startsParagraph: false }]);
  });

  test('any edit inside or at the edge of a range is listed, with its difference', async () => {
    const turns = generateTurns(9, 4).filter(([{ word }]) => /^[QA]\.$/.test(word));
    const rough = layOutTurns(turns, { lineWidth: 54 });
    const createToken = (word) => ({ id: null, word });
    const editTurn = {
      insertAfter: (turn, index, word) => turn.toSpliced(index + 1, 0, createToken(word)),
      insertBefore: (turn, index, word) => turn.toSpliced(index, 0, createToken(word)),
      repeat: (turn, index) => turn.toSpliced(index, 0, createToken(turn[index].word)),
      remove: (turn, index) => turn.toSpliced(index, 1),
      replace: (turn, index, word) => turn.with(index, createToken(`${word}x`)),
      changeSpeaker: (turn) => turn.with(0, createToken(turn[0].word === 'Q.' ? 'A.' : 'Q.')),
    };
    const arbitrary = fc.record({
      startIndex: fc.nat(rough.lines.length - 1),
      lineCount: fc.integer({ min: 1, max: 12 }),
      // 0 and -1 select the range's first and last word.
      wordIndex: fc.oneof(fc.constantFrom(0, -1), fc.nat(200)),
      editName: fc.constantFrom(...Object.keys(editTurn)),
      word: fc.constantFrom('not', 'the', 'no', '-20', '.5', '$', 'never really'),
      lineWidth: fc.integer({ min: 24, max: 60 }),
    });

    await fc.assert(
      fc.asyncProperty(
        arbitrary,
        async ({ startIndex, lineCount, wordIndex, editName, word, lineWidth }) => {
          const lines = rough.lines.slice(startIndex, startIndex + lineCount);
          const ids = lines.flatMap((line) => line.ids);
          const editedId = ids.at(wordIndex % ids.length);
          const finalTurns = turns.map((turn) => {
            const index = turn.findIndex(({ id }) => id === editedId);
            return index === -1 ? turn : editTurn[editName](turn, index, word);
          });
          const alignment = await Alignment.create(
            rough.pages,
            layOutTurns(finalTurns, { lineWidth }).pages,
          );
          const range = createLineRange(lines[0], lines.at(-1));

          const match = alignment.matchRange(range);

          const { oldParts, newParts } = compareExcerpts(alignment, range, match.range);
          const hasDifference = [...oldParts, ...newParts].some(({ isChanged }) => isChanged);
          return match.kind === 'missing' || (match.kind !== 'same' && hasDifference);
        },
      ),
      { seed: 1, numRuns: 400 },
    );
  });
});
