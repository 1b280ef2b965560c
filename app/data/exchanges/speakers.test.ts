import { findLastExaminer, findSpeakerMark } from './speakers';

test.each([
  ['   Q.  Did you sign it?', 'question'],
  ['Q\tDid you sign it?', 'question'],
  ['QUESTION:  Did you sign it?', 'question'],
  ['A.  Yes.', 'answer'],
  ['A    Yes.', 'answer'],
  ['A I did.', 'answer'],
  ['A YES, I DID.', 'answer'],
  ['A 1998.', 'answer'],
  ['THE WITNESS:  Yes.', 'answer'],
  ['The Witness:  Yes.', 'answer'],
  ['The Court:  Sustained.', 'other'],
  ['THE WITNESS (through the interpreter):  Yes.', 'answer'],
  ['MR. McNALLY:  Objection.', 'other'],
  ['MS. MUÑOZ:  OBJECTION.', 'other'],
  ['BY MR. REYES:', 'other'],
  ['THE COURT:  SUSTAINED.', 'other'],
  ['COURT SECURITY OFFICER:  All rise.', 'other'],
  ['ASSEMBLY MEMBER LINDQVIST:  Thank you.', 'other'],
  ['MR. de la CRUZ:  Move to strike.', 'other'],
  ['MS. van der BERG:  Join.', 'other'],
  ['Mr. Reyes:  Objection.', 'other'],
  ['MR. ŁUKASZ:  Objection.', 'other'],
  ['Ms. Nguyễn:  Objection.', 'other'],
  ['MR. REYES (via Zoom):  Objection.', 'other'],
  ['THE COURT (to the witness):  Speak up.', 'other'],
  ['MR REYES : Objection.', 'other'],
  ['MR. REYES, JR.:  Objection.', 'other'],
  ['MR. REYES AND MS. LEE:  Objection.', 'other'],
  ['DEFENSE COUNSEL:  Objection.', 'other'],
  ['UNIDENTIFIED SPEAKER:  You are muted.', 'other'],
  ['PROSPECTIVE JUROR NO. 4:  No.', 'other'],
  ['CROSS-EXAMINATION', 'other'],
])('reads the role of %j', (text, expectedRole) => {
  expect(findSpeakerMark(text)?.role).toBe(expectedRole);
});

test.each([
  'A week later he called.',
  'A WEEK LATER HE CALLED.',
  'A 1998 memo said so.',
  'A.M. or P.M.?',
  'THE LETTER READS AS FOLLOWS:  DEAR SIR',
  'Mr. Reyes said this:  No.',
  '(Witness reviews document.)',
])('continues the turn on %j', (text) => {
  expect(findSpeakerMark(text)).toBeNull();
});

test('names the last examiner in the text', () => {
  expect(findLastExaminer('BY MR. REYES:\nQ.  (BY MS. O’NEIL) And?')).toBe('Ms. O’Neil');
});

test.each([
  ['BY MR. de la CRUZ:', 'Mr. de la Cruz'],
  ['Q.  BY MR. McNALLY:  And then?', 'Mr. McNally'],
  ['Q.  (By Mrs. Roe)  And then?', 'Mrs. Roe'],
  ['CROSS-EXAMINATION BY DR. OKAFOR:', 'Dr. Okafor'],
  ['A.  IT WAS SIGNED (AND SENT BY MR. ROE)', null],
])('reads the examiner of %j', (text, expectedExaminer) => {
  expect(findLastExaminer(text)).toBe(expectedExaminer);
});
