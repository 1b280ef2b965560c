// Builds a rough draft and a final version whose words can be traced from one to the other.
import { createRandom } from '../../bench/corpus/random';
import { generateTranscript } from '../../bench/corpus/generateTranscript';
import { buildPagesFromTexts } from './fixtures';

const TURN_START = /^\s*(?:[QA]\.|MS\.|THE WITNESS:|BY MR\.)/;

/** Returns the turns of a generated deposition. Each word has an id that it keeps through edits. */
export function generateTurns(seed, pageCount) {
  const turns = [];
  let wordCount = 0;
  for (const { text } of generateTranscript(seed, pageCount).pages.flatMap(({ lines }) => lines)) {
    if (turns.length === 0 || TURN_START.test(text)) turns.push([]);
    turns.at(-1).push(...(text.match(/\S+/g) ?? []).map((word) => ({ id: wordCount++, word })));
  }
  return turns;
}

/** Replaces, removes or adds a word at `editFraction` of the words. */
export function editWords(turns, editFraction, seed) {
  const random = createRandom(seed);
  return turns.map((turn) =>
    turn.flatMap((token, index) => {
      if (index === 0 || random.getFraction() >= editFraction) return [token];
      const word = random.pickItem(['the', 'pump', 'not', 'gasket', 'a', 'that']);
      return random.pickItem([[{ id: token.id, word }], [], [token, { id: null, word }]]);
    }),
  );
}

/** Wraps the turns into pages. `lines` has each line's position and the ids of its words. */
export function layOutTurns(turns, { lineWidth, firstPage = 1, leadingTexts = [] }) {
  const rows = leadingTexts.map((text) => ({ text, ids: [] }));
  for (const turn of turns) {
    rows.push({ text: '', ids: [] });
    for (const { id, word } of turn) {
      if (rows.at(-1).text.length + word.length > lineWidth) rows.push({ text: '', ids: [] });
      rows.at(-1).text += rows.at(-1).text === '' ? word : ` ${word}`;
      if (id !== null && /\w\w|[^QA]/.test(word.replace(/\W/g, ''))) rows.at(-1).ids.push(id);
    }
  }
  return {
    pages: buildPagesFromTexts(
      rows.map(({ text }) => text),
      firstPage,
    ),
    lines: rows.map(({ ids }, index) => ({
      page: firstPage + Math.floor(index / 25),
      line: (index % 25) + 1,
      ids,
    })),
  };
}
