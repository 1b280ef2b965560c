import { createCase } from '@/features/cases/caseActions';
import { addIssueCode, addTranscript, buildPages } from './fixtures';

/** Adds a case with two witnesses, an affirmative set and a counter set. */
export async function addTrialCase(data, { pages = buildPages({ pageCount: 40 }) } = {}) {
  const { id: caseId } = await createCase(data, 'Smith v. Acme');
  return {
    caseId,
    doe: await addTranscript(data, caseId, { deponent: 'Jordan Doe', pages }),
    lindqvist: await addTranscript(data, caseId, {
      deponent: 'Nils Lindqvist',
      date: '2026-03-18',
      pages,
    }),
    plaintiffSet: await addIssueCode(data, caseId, {
      name: 'Their list',
      color: '#0090FF',
      trialSet: { partyName: 'Smith Marine', kind: 'affirmative' },
    }),
    counterSet: await addIssueCode(data, caseId, {
      name: 'Our counters',
      color: '#F76B15',
      trialSet: { partyName: 'Acme', kind: 'counter' },
    }),
  };
}
