import { addTranscript, buildPagesFromTexts } from './fixtures';

/** Doe: direct 1:2–1:6 and cross 1:7–1:10. Roe: direct 1:12–1:17. */
export const TRIAL_DAY_TEXTS = [
  'THE COURT:  Be seated.',
  "      JORDAN DOE, PLAINTIFF'S WITNESS, SWORN",
  '      DIRECT EXAMINATION',
  'BY MR. REYES:',
  'Q.  Did the seal fail?',
  'A.  It failed in March.',
  '      CROSS-EXAMINATION',
  'BY MS. OKAFOR:',
  'Q.  Was the gauge calibrated?',
  'A.  The seal gauge was.',
  'THE COURT:  You may step down.',
  '      ANA ROE,',
  'having been duly sworn, testified as follows:',
  '      DIRECT EXAMINATION',
  'BY MR. REYES:',
  'Q.  Who ordered the seal?',
  'A.  The harbormaster.',
  'THE COURT:  We are adjourned.',
];

export function addTrialDay(data, caseId, texts = TRIAL_DAY_TEXTS) {
  return addTranscript(data, caseId, {
    deponent: 'Trial, day 2',
    date: '2026-10-06',
    proceeding: 'trial',
    sourceFileName: 'trial.txt',
    pages: buildPagesFromTexts(texts),
  });
}
