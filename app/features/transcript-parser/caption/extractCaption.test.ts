import { buildPagesFromTexts } from '../../../../test/helpers/fixtures';
import { extractCaption } from './extractCaption';

const readCaption = (text) => extractCaption(buildPagesFromTexts(text.split('\n')));

test.each([
  ['DEPOSITION OF JORDAN DOE, a witness', 'Jordan Doe'],
  ['Oral deposition of JORDAN DOE\nheld in the offices of', 'Jordan Doe'],
  ['DEPOSITION OF:   JORDAN DOE', 'Jordan Doe'],
  ['DEPONENT:  JORDAN DOE, MD', 'Jordan Doe'],
  ['Videotaped Deposition of\n\nJORDAN Q. DOE, M.D., taken pursuant to', 'Jordan Q. Doe'],
  ['ORAL AND VIDEOTAPED DEPOSITION\nOF\nJORDAN DOE\nMARCH 3, 2026', 'Jordan Doe'],
  ['the deposition of JORDAN\nDOE, called by the plaintiff', 'Jordan Doe'],
  ['DEPOSITION OF DR. JORDAN DOE TAKEN ON MARCH 3', 'Jordan Doe'],
  ['DEPOSITION OF JORDAN DOE MARCH 3, 2026', 'Jordan Doe'],
  ['DEPOSITION OF JORDAN DOE, JR., VOLUME I', 'Jordan Doe, Jr.'],
  ["DEPOSITION OF MARÍA O'BRIEN-MCCOY.", "María O'Brien-McCoy"],
  ['Deposition of Nils van der Berg taken at', 'Nils van der Berg'],
  ['EXAMINATION BEFORE TRIAL of the Plaintiff,\nJORDAN DOE, taken by', 'Jordan Doe'],
  ['SMITH,      ) DEPOSITION OF:\n  Plaintiff,  )\n  vs.       ) JORDAN DOE', 'Jordan Doe'],
  ['SMITH MARINE,     ) DEPOSITION OF\nHENRY SMITH,      ) JORDAN DOE', 'Jordan Doe'],
  ['DEPOSITION VIA REMOTE VIDEO CONFERENCE OF:\nJORDAN DOE, PH.D.', 'Jordan Doe'],
  ['DEPOSITION OF ____________\nSANTA ROSA', null],
  ['DEPOSITION OF\n\nSAN FRANCISCO, CALIFORNIA', null],
  ['DEPONENT:\nNew York, NY 10007', null],
  ['DEPONENT:\nSANTA ROSA', null],
  ['DEPOSITION OF\n____________\nLOS ANGELES\nMARCH 3, 2026', null],
  ['DEPOSITION OF\nANN ARBOR MICHIGAN', null],
  ['DEPOSITION OF\nANN ARBOR\nMICHIGAN', null],
  ['DEPOSITION OF\nANN ARBOR\n1 Main Street\nAnn Arbor, MI 48104', null],
  ['DEPOSITION OF\nBATON ROUGE\ntaken in Baton Rouge on March 3', null],
  ['DEPOSITION OF\nJORDAN DOE\nNew York, New York', 'Jordan Doe'],
  ['DEPOSITION OF\nDANA WASHINGTON\nSanta Rosa, California', 'Dana Washington'],
  ['DEPOSITION OF SANTA RUIZ', 'Santa Ruiz'],
  ['DEPOSITION OF\n____________\nJORDAN DOE', 'Jordan Doe'],
  ['DEPOSITION OF JORDAN DOE, New York, New York', 'Jordan Doe'],
  ['DEPOSITION OF JORDAN DOE, in person', 'Jordan Doe'],
  ['I N D E X\n7   Deposition of Mary Roe   29', null],
  ['EXHIBITS\n' + '\n'.repeat(24) + '7   Deposition of Mary Roe   29', null],
  ['DEPOSITION OF JORDAN DOE\nDEPOSITION OF MARY ROE', null],
  ['ON BEHALF OF THE\nWITNESS:  ANA REYES', null],
  ['DECLARATION OF ANA REYES\nattaching the deposition of Mary Roe', null],
  ['30(b)(6) DEPOSITION OF ACME PUMPS, INC.', null],
  ['DEPOSITION OF THE CORPORATE REPRESENTATIVE', null],
  ['DEPOSITION OF:\nTAKEN ON:', null],
  ['DEPOSITION OF HARBOR FREIGHT LINES\nTHROUGH ITS DESIGNEE JORDAN DOE', null],
  ['30(b)(6) Deposition of Northwind Traders, by Jordan Doe', null],
  ['DEPOSITION OF JORDAN DOE AND MARY ROE', null],
  ['DEPOSITION OF JORDAN DOE\nBY VIDEOCONFERENCE', 'Jordan Doe'],
  ['DEPOSITION OF SGT. JORDAN DOE', 'Jordan Doe'],
  ['the deposition of JORDAN LEE\nDOE, a witness', 'Jordan Lee Doe'],
  ['the deposition of MARY ANNE\nVAN DYKE was taken', 'Mary Anne Van Dyke'],
  ['DEPOSITION OF JORDAN DOE\nVOLUME II, taken at', 'Jordan Doe'],
  ['Under the Notice of Deposition of Acme Holdings\nWITNESS: JORDAN DOE', 'Jordan Doe'],
  ['TRANSCRIPT OF JURY TRIAL\nWITNESS:  JORDAN DOE', null],
  ['TRANSCRIPT OF JURY TRIAL\nVideo deposition of JORDAN DOE played', null],
  ['Q.  Did you read the deposition of Priya Raman?', null],
])('deponent of %j', (text, expectedDeponent) => {
  expect(readCaption(text).deponent).toBe(expectedDeponent);
});

test.each([
  'Tuesday, March 3, 2026',
  'MARCH 3RD, 2026',
  'on the 3rd day of March, 2026',
  'MARCH 3, 4 AND 5, 2026',
  'March 3-4, 2026',
  'DATE:  03/03/2026',
  '3 March 2026',
  'Mar. 3, 2026',
  'commencing on March\n3, 2026, at 9:00',
  'THE DOE TRUST DATED JUNE 1, 1999\nMarch 3, 2026',
  'Complaint of May 5, 2025\ntaken on March 3, 2026',
  'continued from Monday, March 2, 2026\nMarch 3, 2026',
  'ESTATE OF AL ROE, deceased January 5, 2020\nMarch 3, 2026',
  `IN RE HARBOR FIRE ON APRIL 20, 2020${'\n'.repeat(25)}taken on March 3, 2026`,
])('date in %j', (text) => {
  expect(readCaption(text).date).toBe('2026-03-03');
});

test('a numeric date is read in US order', () => {
  expect(readCaption('04/02/2026').date).toBe('2026-04-02');
});

test.each([
  'February 30, 2026',
  'March 31 and April 1, 2026',
  'March 3, 2026\nApril 9, 2026',
  'Filed 10/09/2026',
  'Case No. 3-12-2026-CV',
  'Q.  Where were you on March 3, 2026?',
])('no date is guessed from %j', (text) => {
  expect(readCaption(text).date).toBeNull();
});

test.each([
  ['VOLUME II', 2],
  ['Vol. 2', 2],
  ['VOLUME XIV, Pages 509-700', 14],
  ['Volume Three', 3],
  ['VOLVO CARS, Defendant', null],
  ['VOLUME LOGISTICS, Plaintiff', null],
])('volume in %j', (text, expectedVolume) => {
  expect(readCaption(text).volume).toBe(expectedVolume);
});

test.each([
  ['DEPOSITION OF JORDAN DOE\nJURY TRIAL DEMANDED', 'deposition'],
  ['TRANSCRIPT OF JURY TRIAL', 'trial'],
  ['TRANSCRIPT OF MOTION HEARING', 'hearing'],
  ['VIDEOTAPED TRIAL DEPOSITION OF JORDAN DOE', 'deposition'],
  ['DEPOSITION OF JORDAN DOE\nJURY TRIAL\nDEMANDED', 'deposition'],
  ['EXAMINATION BEFORE TRIAL of JORDAN DOE', 'deposition'],
  ['TRANSCRIPT OF PROCEEDINGS\n(Trial - Jordan Doe)', 'trial'],
  ['TRANSCRIPT OF PROCEEDINGS\nDay 3 of Trial', 'trial'],
  ['TRANSCRIPT OF PROCEEDINGS\nTHE COURT:  Bring in the jury.', 'trial'],
  ['TRANSCRIPT OF PROCEEDINGS\nTHE COURT:  Proceed.\nDIRECT EXAMINATION', null],
  ['BEFORE THE HON. LEE\nDeposition of Sam Roe\nTHE COURT:  Bring in the jury.', 'trial'],
  ['TRANSCRIPT OF PROCEEDINGS\nTHE COURT:  I have read the briefs.', 'hearing'],
  ['TRANSCRIPT OF PROCEEDINGS\nPRETRIAL CONFERENCE', 'hearing'],
  ['HEARING ON MOTION FOR NEW TRIAL', 'hearing'],
])('proceeding of %j', (text, expectedProceeding) => {
  expect(readCaption(text).proceeding).toBe(expectedProceeding);
});

test.each([
  ['hearing', 'We are here on the motion\nto suppress.'],
  ['hearing', 'This is the time set for an\nevidentiary hearing.'],
  ['hearing', "Today's hearing is about the injunction."],
  [null, 'I ruled on that at the hearing in May.'],
  ['trial', 'We are here for trial.'],
  [null, 'We are here for trial. This is a motion to strike?'],
])(
  'a witness under a general title gives the proceeding %s if the judge says %j',
  (expected, speech) => {
    const text = `TRANSCRIPT OF PROCEEDINGS\nTHE COURT:  ${speech}\nDIRECT EXAMINATION`;
    expect(readCaption(text).proceeding).toBe(expected);
  },
);

test('a cover without line numbers is read too', () => {
  const pages = buildPagesFromTexts(['Q.  Your name?']);
  pages[0].textBefore = 'DEPOSITION OF JORDAN DOE\nVolume 2\nMarch 3, 2026';
  expect(extractCaption(pages)).toEqual({
    deponent: 'Jordan Doe',
    date: '2026-03-03',
    volume: 2,
    proceeding: 'deposition',
  });
});

test.each([
  ['trial', 'TRANSCRIPT OF PROCEEDINGS\nBEFORE THE HONORABLE ANN ROE, and a jury'],
  ['trial', 'CREDITORS COMMITTEE v. ACME\nTHE COURT:  Good morning.\n(Jury enters.)'],
  ['trial', 'Deposition of Jordan Doe\nTHE COURT:  Proceed.\n(The jury returned.)'],
  [null, 'Deposition of Jordan Doe read\nTHE COURT:  Proceed.\nDIRECT EXAMINATION'],
  ['hearing', 'HEARING ON MOTION FOR JURY TRIAL\nTHE COURT:  We bring in the jury in May.'],
  ['deposition', 'TESTIMONY OF JORDAN DOE\nin the conference room of Roe LLP'],
])('a cover with misleading words gives the proceeding %s: %j', (expectedProceeding, text) => {
  expect(readCaption(text).proceeding).toBe(expectedProceeding);
});
