import { findTypedRanges } from '@/features/citations/findRanges';
import { maskOtherNumbers } from '@/features/citations/maskOtherNumbers';
import type { ParsedEntry } from './designationList';
import type { SectionBuilder } from './SectionBuilder';

/** A part of a row or cell whose ranges all cite one transcript. */
interface WitnessText {
  text: string;
  /** Words after the first range that may name the transcript: `(Doe)`, `Vol. 2`. */
  trailingLabel: string | null;
  /** `maskOtherNumbers(text)`, if it is already computed. Masking is the slowest step of a row. */
  maskedText?: string;
}

// In the text between two ranges, matches the part that belongs to the second: from the last
// semicolon or line break, from a leading comma, or all of `. Roe:` and ` and Roe at`.
const WITNESS_SEPARATOR = /[;\n][^;\n]*$|(?<=^|\)),.*$|^[. ].*(?::|\bat|\bDep\.) ?$/;

/** Returns the words of `gap`, the text after a range, that may name a transcript. */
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
  const maskedText = maskOtherNumbers(text);
  const matches = [...findTypedRanges(maskedText)];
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
  const lastText = text.slice(partOffset).trim();
  parts.push({
    text: lastText,
    trailingLabel,
    maskedText: lastText === text ? maskedText : undefined,
  });
  return parts;
}

/** Applies the words before a row's first range (`label`) and after it (`trailingLabel`). */
export function applyLabels(
  sections: SectionBuilder,
  label: string,
  trailingLabel: string | null,
  isUncertain = false,
): void {
  if (trailingLabel !== null && sections.hasName(label) && !sections.hasName(trailingLabel)) {
    // The date follows the range in `Doe Dep. 12:4–9, Mar. 3, 2026`.
    sections.addHeading(`${label}, ${trailingLabel}`);
    return;
  }
  if (label !== '') sections.addHeading(label, { isUncertain });
  if (trailingLabel === null) return;
  if (!sections.namesWitness(label) || sections.namesWitness(trailingLabel)) {
    sections.addRowLabel(trailingLabel);
  }
}

/** Ends the section at an unreadable entry that has a name, such as `Maria Alvarez (pp. 1-200)`. */
export function applyUnreadableLabel(sections: SectionBuilder, entry: ParsedEntry): void {
  if (entry.problem === 'unreadable' && sections.hasName(entry.text)) {
    sections.addHeading(entry.text, { isUncertain: true });
  }
}
