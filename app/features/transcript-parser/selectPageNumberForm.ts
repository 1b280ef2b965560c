import { forEachInBatches, PAGE_BATCH_SIZE } from '@/data/core/forEachInBatches';
import type { YieldPoint } from '@/data/core/progress';
import {
  isExplicitForm,
  type PageNumberCandidate,
  type PageNumberForm,
} from './findPageNumberCandidates';
import type { Row } from './parserTypes';
import { Tally } from './Tally';
import { TranscriptRejectionError } from './TranscriptRejectionError';

const WIDE_GAP_BEFORE_NUMBER = /\s\s\d{1,6}$/;

/** Returns the form in which the file prints its page numbers, or null if it prints none. */
export async function selectPageNumberForm(
  candidatesByGap: readonly (readonly PageNumberCandidate[])[],
  runningRows: ReadonlySet<Row>,
  yieldIfDue: YieldPoint,
): Promise<PageNumberForm | null> {
  const sequenceForms = new Tally<PageNumberForm>();
  const isolatedForms = new Tally<PageNumberForm>();
  let conflictCount = 0;
  await forEachInBatches(candidatesByGap, PAGE_BATCH_SIZE, yieldIfDue, (candidates) => {
    const inSequence = candidates.filter(({ isInSequence }) => isInSequence);
    new Set(inSequence.map(({ form }) => form)).forEach((form) => sequenceForms.add(form));
    const plausible = candidates.filter((candidate) => isPlausibleAlone(candidate, runningRows));
    new Set(plausible.map(({ form }) => form)).forEach((form) => isolatedForms.add(form));
    const explicit = inSequence.filter(({ form }) => isExplicitForm(form));
    if (explicit.some(({ value }) => value !== explicit[0]?.value)) conflictCount += 1;
  });

  if (isolatedForms.getCount('joined') > 0) return 'joined';
  if (conflictCount > candidatesByGap.length / 2) {
    throw new TranscriptRejectionError(
      'pageNumbersAmbiguous',
      `${conflictCount} pages carry two different page numbers`,
    );
  }
  // An excerpt can consist of pages of which no two are consecutive.
  return getPreferredForm(sequenceForms) ?? getPreferredForm(isolatedForms) ?? null;
}

// `Page 12` outranks a Bates number that ends a footer, though both count up.
function getPreferredForm(forms: Tally<PageNumberForm>): PageNumberForm | undefined {
  const getWeight = (form: PageNumberForm): number =>
    forms.getCount(form) * (isExplicitForm(form) ? 2 : 1);
  return [...forms.counts.keys()].sort((first, second) => getWeight(second) - getWeight(first))[0];
}

/** Whether the number could be a page number although no neighbour is in sequence with it. */
export function isPlausibleAlone(
  { row, form }: PageNumberCandidate,
  runningRows: ReadonlySet<Row>,
): boolean {
  if (isExplicitForm(form)) return true;
  if (form === 'firstLineEnd') return false;
  return runningRows.has(row) || (form === 'rowEnd' && WIDE_GAP_BEFORE_NUMBER.test(row.text));
}
