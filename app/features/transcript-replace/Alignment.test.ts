import { createRandom } from '../../../bench/corpus/random';
import { buildPagesFromTexts, parseRange } from '../../../test/helpers/fixtures';
import { editWords, generateTurns, layOutTurns } from '../../../test/helpers/replaceVersions';
import { createLineRange, formatCitation } from '@/data/ranges/lineRange';
import { Alignment } from './Alignment';

const RANGE_COUNT = 1500;

/** Aligns two layouts and judges random ranges by where the traced words went. */
async function judgeRanges(rough, final) {
  const alignment = await Alignment.create(rough.pages, final.pages);
  const lineIndexById = new Map(
    final.lines.flatMap(({ ids }, index) => ids.map((id) => [id, index])),
  );
  const random = createRandom(7);
  const outcomes = { landed: [], listed: [], wrong: [] };
  for (let count = 0; count < RANGE_COUNT; count += 1) {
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
    // A word that was added or corrected at the edge of a range can belong to either neighbour.
    const tolerance = match.kind === 'reworded' ? 1 : 0;
    const isRight =
      Math.abs(actualIndexes[0] - expectedIndexes[0]) <= tolerance &&
      Math.abs(actualIndexes[1] - expectedIndexes.at(-1)) <= tolerance;
    outcomes[isRight ? 'landed' : 'wrong'].push(formatCitation(range));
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
    leadingTexts: Array(63).fill('APPEARANCES'),
  };

  test('repaginated with 2% of its words edited: 99% of ranges land and the rest are listed', async () => {
    const { landed, wrong } = await judgeRanges(
      rough,
      layOutTurns(editWords(turns, 0.02, 1), finalLayout),
    );
    expect(wrong).toEqual([]);
    expect(landed.length / RANGE_COUNT).toBeGreaterThanOrEqual(0.99);
  });

  test('repaginated only: every range lands', async () => {
    expect((await judgeRanges(rough, layOutTurns(turns, finalLayout))).landed).toHaveLength(
      RANGE_COUNT,
    );
  });

  test('with passages cut, added and reordered: no range lands on other testimony', async () => {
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
    const { landed, wrong } = await judgeRanges(
      rough,
      layOutTurns(editWords(finalTurns, 0.02, 2), finalLayout),
    );
    expect(wrong).toEqual([]);
    expect(landed.length / RANGE_COUNT).toBeGreaterThan(0.6);
  });

  test('with passages read back word for word: no range lands on the copy', async () => {
    const random = createRandom(4);
    const finalTurns = [...turns];
    for (let count = 0; count < 60; count += 1) {
      const index = random.getInteger(0, finalTurns.length - 7);
      const copies = finalTurns
        .slice(index, index + 3)
        .map((turn) => turn.map(({ word }) => ({ id: null, word })));
      finalTurns.splice(index + random.getInteger(3, 5), 0, ...copies);
    }
    const { landed, wrong } = await judgeRanges(
      rough,
      layOutTurns(editWords(finalTurns, 0.02, 3), finalLayout),
    );
    expect(wrong).toEqual([]);
    expect(landed.length / RANGE_COUNT).toBeGreaterThan(0.5);
  });

  test("against another witness's testimony: every range is listed", async () => {
    const other = layOutTurns(generateTurns(5, 80), { lineWidth: 54 });
    expect((await judgeRanges(rough, other)).listed).toHaveLength(RANGE_COUNT);
  });
});

describe('repeated answers', () => {
  const OPENING = [
    'Q.  Please state your name for the record, and spell it.',
    'A.  Jordan Doe, spelled as it sounds.',
  ];
  const CLOSING = ['MR. REYES:  Then I have nothing further for this witness today.'];
  const askAbout = (...numbers) => [
    ...OPENING,
    ...numbers.flatMap((number) => ['Q.  Did you read and sign', `Exhibit ${number}?`, 'A.  Yes.']),
    ...CLOSING,
  ];

  test('each "Yes." follows its own question', async () => {
    const final = ['APPEARANCES', 'For the plaintiff', ...askAbout(4, 5, 6)];
    expect(await matchCitation(askAbout(4, 5, 6), final, '1:8')).toEqual(['same', '1:10']);
  });

  test.each(['1:6', '1:7', '1:8', '1:6-1:8'])(
    '%s of an exchange that was cut does not land on its duplicate',
    async (citation) => {
      const [kind] = await matchCitation(askAbout(4, 5, 6), askAbout(4, 6), citation);
      expect(['uncertain', 'missing']).toContain(kind);
    },
  );

  test('"Yes." does not land on the answer to an added question', async () => {
    const [kind, citation] = await matchCitation(askAbout(4, 6), askAbout(4, 5, 6), '1:8');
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
    const final = askAbout(4, 5, 6).map((text, index) => (index === 7 ? 'A.  No.' : text));
    expect(await matchCitation(askAbout(4, 5, 6), final, '1:8')).toEqual(['uncertain', '1:8']);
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

  test('letter case, punctuation and speaker marks are no change', async () => {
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
