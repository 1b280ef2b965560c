import { collapseWhitespace, requireName } from '@/data/core/names';
import { t } from '@/i18n';
import {
  findReferences,
  getQualifierText,
  readLeadingNumber,
  removeParty,
  type ExhibitReference,
} from './exhibitReference';

const MAX_EXHIBIT_LABEL_LENGTH = 200;

export interface LabelReference extends ExhibitReference {
  /** The words before the reference, such as the `Doe` of `Doe Exhibit 7`. Usually empty. */
  prefix: string;
}

// Without a separator, the `3` of `3 March letter` would count as an exhibit number.
const AFTER_BARE_NUMBER_PATTERN = /^(?:$|[.:)] | [-–—·] )/;

/** Returns a typed label with its whitespace collapsed, or throws if it is empty or too long. */
export function requireExhibitLabel(typedLabel: string): string {
  return requireName(typedLabel, MAX_EXHIBIT_LABEL_LENGTH);
}

/** Returns the exhibit number that a label states, or null if it states none. */
export function parseExhibitLabel(label: string): LabelReference | null {
  const bareNumber = readLeadingNumber(label);
  const [match] = findReferences(label);
  const isBare = bareNumber && AFTER_BARE_NUMBER_PATTERN.test(label.slice(bareNumber.length));
  if (isBare && match?.startOffset !== 0) {
    return { number: bareNumber.number, party: null, prefix: '' };
  }
  if (!match) return null;
  const prefix = removeParty(getQualifierText(label, match.startOffset)).trim();
  return { number: match.number, party: match.party, prefix };
}

/** `Ex_007_Inspection report.pdf` gives `Exhibit 7 · Inspection report`. */
export function suggestExhibitLabel(fileName: string): string {
  const baseName = collapseWhitespace(
    fileName
      .normalize('NFC')
      .replace(/\.pdf$/i, '')
      .replace(/_|%20/g, ' ')
      // Reporters join the witness, the date and the number: `Doe030326Ex7`.
      .replace(/(\d{6,8})(?=ex(?:h|hibit)?[\s.-]*\d)/i, ' $1 ')
      .replace(/\b(exhibit|exh?)-(?=[a-z0-9])/gi, '$1 ')
      // In `Ex-7-QA-report` and `Ex 7-2026-03-03`, the hyphen ends the number.
      .replace(/(\d)-(?=(?:[a-z]{2}|\d{4})-)/i, '$1 '),
  );
  const label = normalizeReference(baseName) || t('exhibits.untitled');
  return [...label].slice(0, MAX_EXHIBIT_LABEL_LENGTH).join('');
}

function normalizeReference(baseName: string): string {
  const [match] = findReferences(baseName);
  if (!match?.keyword || /[PDJG]T?X/i.test(baseName.slice(match.startOffset, match.endOffset))) {
    return baseName;
  }
  const title = baseName.slice(match.endOffset).replace(/^[\s.,:·–—-]+/, '');
  const name = t('exhibits.numbered', { number: match.number });
  return baseName.slice(0, match.startOffset) + (title ? `${name} · ${title}` : name);
}
