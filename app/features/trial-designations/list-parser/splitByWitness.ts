import { findTypedRanges } from '@/features/citations/findRanges';
import { maskOtherNumbers } from '@/features/citations/maskOtherNumbers';
import type { SectionBuilder } from './SectionBuilder';

/** A part of a row or cell whose ranges all cite one transcript. */
export interface WitnessText {
  text: string;
  /** Words after the first range that may name the transcript: `(Doe)`, `Vol. 2`. */
  trailingLabel: string | null;
}

// Between two ranges, it matches from the character that divides the words of one from the other's:
// the last semicolon or line break, a leading comma, or the start of `. Roe:` and ` and Roe at`.
const WITNESS_SEPARATOR = /[;\n][^;\n]*$|(?<=^|\)),.*$|^[. ].*(?::|\bat|\bDep\.) ?$/;

function findLabel(gap: string, sections: SectionBuilder): string | null {
  if (!/\p{L}|\d[/-]\d+[/-]\d/u.test(gap)) return null;
  const phrases = gap.split(/[\t;\n]/).map((phrase) => phrase.replace(/^[\s,.-]+|[\s,:-]$/g, ''));
  // A name and its date can stand in two columns, and a name can be a comment's parenthetical.
  const labels = phrases.flatMap((phrase) =>
    sections.mayNameTranscript(phrase)
      ? [phrase]
      : phrase.split(/[()]| - /).filter((part) => sections.mayNameTranscript(part)),
  );
  const [name] = labels.filter((label) => sections.namesWitness(label));
  const selectedLabels = labels.filter(
    (label) => name === undefined || sections.namesWitness(label) || !sections.hasName(label),
  );
  return selectedLabels.join(', ').replace(/^\(([^()]*)\)\.?$/, '$1') || null;
}

/** Splits `Doe 1:1-5; Roe 2:2-4` and `1:1-5 (Doe); 2:2-4 (Roe)` into one text for each witness. */
export function splitByWitness(text: string, sections: SectionBuilder): WitnessText[] {
  // Most rows have neither a word nor a date after their first digit.
  if (!/[\p{L}/]|-\d+-/u.test(text.slice(text.search(/\d|$/)))) {
    return [{ text, trailingLabel: null }];
  }
  const matches = [...findTypedRanges(maskOtherNumbers(text))];
  const parts: WitnessText[] = [];
  let partOffset = 0;
  let trailingLabel: string | null = null;
  matches.forEach(({ endOffset }, index) => {
    const nextMatch = matches[index + 1];
    const gap = text.slice(endOffset, nextMatch?.startOffset);
    const separator = nextMatch ? WITNESS_SEPARATOR.exec(gap) : null;
    const ownLabel = findLabel(gap.slice(0, separator?.index), sections);
    if (ownLabel !== null) {
      trailingLabel = trailingLabel === null ? ownLabel : `${trailingLabel}, ${ownLabel}`;
    }
    if (!separator || (ownLabel === null && findLabel(separator[0], sections) === null)) return;
    parts.push({ text: text.slice(partOffset, endOffset + separator.index), trailingLabel });
    partOffset = endOffset + separator.index + 1;
    trailingLabel = null;
  });
  return [...parts, { text: text.slice(partOffset).trim(), trailingLabel }];
}
