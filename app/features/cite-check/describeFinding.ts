import { compact } from 'es-toolkit';
import { formatCitation } from '@/data/ranges/lineRange';
import { formatBriefCitation } from '@/features/citations/formatBriefCitation';
import { t } from '@/i18n';
import type { en } from '@/i18n/locales/en';
import type { Alteration } from './alterations';
import type { Finding } from './checkBrief';
import type { QuotationCheck } from './checkQuotation';
import type { Pinpoint } from './findMentions';

/** Enough words to find a passage in the brief. */
const OPENING_WORD_COUNT = 12;

export interface Verdict {
  label: string;
  /** `error`, `warning`, `erratum` and `unresolved` need the user's attention. */
  kind: 'error' | 'warning' | 'erratum' | 'unresolved' | 'passed' | 'unchecked';
}

/** A caveat to the result. `label` is shown in the list, and `message` in the details. */
export interface Warning {
  label: string;
  message: string;
}

function formatPinpoint(pinpoint: Pinpoint): string {
  if ('range' in pinpoint) return formatCitation(pinpoint.range);
  const { firstPage, lastPage } = pinpoint;
  return firstPage === lastPage ? String(firstPage) : `${firstPage}–${lastPage}`;
}

/** Names the lines at which a quotation was found, with their transcript if it is another. */
export function formatLocation({ location }: QuotationCheck, finding: Finding): string {
  if (!location) return '';
  const { transcript, range } = location;
  return transcript.id === finding.transcript?.id
    ? formatCitation(range)
    : formatBriefCitation(transcript, range);
}

export function describeAlteration({ kind, quotedText, hiddenText, fault }: Alteration): string {
  const keyWithoutText = kind === 'bracket' ? 'insertion' : 'uncitedLines';
  const key = hiddenText === '' ? keyWithoutText : kind;
  const description = t(`citeCheck.alterations.${key}`, { quotedText, hiddenText });
  return fault ? `${description} ${t(`citeCheck.faults.${fault}`)}` : description;
}

function createWarning(key: keyof (typeof en)['citeCheck']['warnings'], text = ''): Warning {
  return {
    label: t(`citeCheck.warnings.${key}.label`),
    message: t(`citeCheck.warnings.${key}.message`, { text }),
  };
}

function getOpeningWords(text: string): string {
  const words = text.split(/[\s\uE001]+/, OPENING_WORD_COUNT + 1);
  return words.length > OPENING_WORD_COUNT
    ? [...words.slice(0, -1), '…'].join(' ')
    : words.join(' ');
}

export function listWarnings(finding: Finding): Warning[] {
  const { checks, ambiguousText, unmatchedQuotations, uncomparedPassages } = finding;
  const alterations = checks.flatMap((check) => check.alterations);
  const edges = alterations.filter(({ kind }) => kind === 'beforeStart' || kind === 'afterEnd');
  return compact([
    edges.some(({ fault }) => fault === 'negation') && createWarning('negation'),
    edges.some(({ fault }) => fault === 'figure') && createWarning('figure'),
    alterations.some(({ joinsExchanges }) => joinsExchanges) && createWarning('joinsExchanges'),
    checks.some(({ hasOthersWords }) => hasOthersWords) && createWarning('othersWords'),
    checks.some(({ dropsQuestionMark }) => dropsQuestionMark) && createWarning('questionMark'),
    ambiguousText !== null && createWarning('ambiguous', ambiguousText),
    ...uncomparedPassages.map((text) => createWarning('uncompared', getOpeningWords(text))),
    ...unmatchedQuotations.map((text) => createWarning('unmatched', text)),
  ]);
}

/** Returns the label of `finding.status`, which ignores warnings. */
function formatStatus(finding: Finding): string {
  const misplacedCheck = finding.checks.find(({ status }) => status === 'elsewhere');
  return t(`citeCheck.statuses.${finding.status}`, {
    citation: misplacedCheck ? formatLocation(misplacedCheck, finding) : '',
  });
}

export function describeMissingLines({ missingPinpoints }: Finding): string {
  return t('citeCheck.missingLines', {
    citations: missingPinpoints.map(formatPinpoint).join(', '),
  });
}

/** Returns the label of a finding's row. A warning or an erratum overrides a passing status. */
export function getVerdict(finding: Finding): Verdict {
  const { status } = finding;
  const label = formatStatus(finding);
  if (status === 'differs' || status === 'noLines') return { label, kind: 'error' };
  if (status === 'elsewhere') return { label, kind: 'warning' };
  if (status === 'noTranscript' || status === 'severalTranscripts')
    return { label, kind: 'unresolved' };
  const [warning] = listWarnings(finding);
  if (warning) return { label: warning.label, kind: 'warning' };
  if (finding.errata.length > 0) return { label: t('citeCheck.hasErrata'), kind: 'erratum' };
  return { label, kind: status === 'noQuotation' ? 'unchecked' : 'passed' };
}

export function needsAttention({ kind }: Verdict): boolean {
  return kind !== 'passed' && kind !== 'unchecked';
}

/** `Doe Dep. 12:4`, or `Note 3: Doe Dep. 12:4` in a footnote. */
export function formatFindingLabel({ label, footnoteNumber }: Finding): string {
  return footnoteNumber === null ? label : t('citeCheck.inFootnote', { footnoteNumber, label });
}
