import { diffArrays } from 'diff';
import type { LineRange } from '@/data/ranges/lineRange';
import { collapseWhitespace } from '@/data/core/names';
import { splitWords, type WordSequence } from './WordSequence';

export interface ExcerptPart {
  text: string;
  /** The other version does not have these words. */
  isChanged: boolean;
}

const MAX_LINE_COUNT = 200;
const MAX_EDIT_LENGTH = 120;
/** A longer stretch is shortened to its two ends. */
const MAX_PART_WORD_COUNT = 44;
const ELLIPSIS = '[…]';

/** Returns the text of a range; of a long range, its start and its end. */
export function getRangeText(words: WordSequence, range: LineRange): string {
  const { start, end } = words.getLineSpan(range);
  const join = (from: number, to: number): string =>
    words.lines
      .slice(from, to)
      .map(({ text }) => text)
      .join(' ');
  const halfCount = MAX_LINE_COUNT / 2;
  return collapseWhitespace(
    end - start <= MAX_LINE_COUNT
      ? join(start, end)
      : `${join(start, start + halfCount)} ${ELLIPSIS} ${join(end - halfCount, end)}`,
  );
}

/** Returns both texts in parts, with the words that differ marked. */
export function compareExcerpts(
  oldText: string,
  newText: string | null,
): Record<'oldParts' | 'newParts', ExcerptPart[]> {
  const [oldWords, newWords] = [oldText.split(' '), (newText ?? '').split(' ')];
  const getKey = (word: string): string => splitWords(word).join();
  const changes =
    newText === null
      ? undefined
      : diffArrays(oldWords.map(getKey), newWords.map(getKey), { maxEditLength: MAX_EDIT_LENGTH });
  if (!changes)
    return { oldParts: [createPart(oldWords, false)], newParts: [createPart(newWords, false)] };

  const [oldParts, newParts]: [ExcerptPart[], ExcerptPart[]] = [[], []];
  for (const { added, removed, count } of changes) {
    if (!added) oldParts.push(createPart(oldWords.splice(0, count), removed));
    if (!removed) newParts.push(createPart(newWords.splice(0, count), added));
  }
  return { oldParts, newParts };
}

function createPart(words: readonly string[], isChanged: boolean): ExcerptPart {
  const halfCount = MAX_PART_WORD_COUNT / 2 - 2;
  const shownWords =
    words.length <= MAX_PART_WORD_COUNT
      ? words
      : [...words.slice(0, halfCount), ELLIPSIS, ...words.slice(-halfCount)];
  return { text: shownWords.join(' '), isChanged };
}
