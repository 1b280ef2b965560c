/** `answer` is what the witness said. `other` is counsel's colloquy, the court and captions. */
export type SpeakerRole = 'question' | 'answer' | 'other';

export interface SpeakerMark {
  role: SpeakerRole;
  /** Offset in the line's text at which the mark (`Q.`, `MR. REYES:`) ends. 0 for a heading. */
  endOffset: number;
  /**
   * Set if a wrapped sentence can start the same way: `mixedCase` for `Mr. Reyes:`, and `untitled`
   * for `JORDAN DOE:`, which has the form of `WARNING NOTICE:`. `tagLines` decides from the context.
   */
  ambiguity?: 'mixedCase' | 'untitled';
}

// Without a period, "A" also starts sentences ("A week later"), so it needs a wider gap, a
// capital, or a number that is the whole answer.
const LETTER_MARK =
  /^\s*(?:[QA][.:](?=\s|$|[A-Z][a-z])|Q(?=\s|$)|A(?=\t|\s\s|\s(?:[A-Z][a-z]|(?:I|YES|NO)\b|\$?\d[\d,.]*\.\s*$)))/;

const PARTICLE =
  "(?:(?:d[aeiou]|de[lnr]|della|dos|l[ae]|v[ao]n|te[nr]|bin|[ae]l|St\\.)[ -]?|d['’])";
// The Unicode blocks for Polish, Czech, Turkish and Vietnamese alternate cases, so both are accepted.
const CAPITAL = 'A-ZÀ-Þ\\u0100-\\u024f\\u1e00-\\u1eff';
const UPPER_CASE_NAME = `${PARTICLE}{0,2}(?:Ma?c|De|Di|Du|La|Le|Van)?[${CAPITAL}][${CAPITAL}.'’-]*`;
const MIXED_CASE_NAME = `${PARTICLE}{0,2}[${CAPITAL}][${CAPITAL}a-zß-ÿ.'’-]*`;
/** `, JR.`, `(via Zoom)` and the colon. */
const LABEL_END = '(?:, (?:[JS][Rr]|I{2,3}|IV)\\.?)?(?: \\([^)]*\\))? ?:';
const TITLE =
  'MR|MS|MRS|MX|DR|MISS|JUDGE|(?:CHIEF )?JUSTICE|SENATOR|ATTORNEY|GENERAL|COMMISSIONER|' +
  'CHAIR(?:MAN|WOMAN|PERSON)?|(?:ASSEMBLY|COUNCIL) ?(?:MEMBER|MAN|WOMAN)|REPRESENTATIVE|ARBITRATOR';
const MIXED_CASE_TITLE = 'Mr|Ms|Mrs|Mx|Dr|Miss|Judge';
const OFFICE =
  'WITNESS|DEPONENT|COURT|REPORTER|VIDEOGRAPHER|OPERATOR|TECHNICIAN|INTERPRETER|CLERK|BAILIFF|' +
  'OFFICER|DEPUTY|FOREPERSON|(?:PROSPECTIVE )?JUROR(?: (?:NO\\. ?)?\\d+)?|ARBITRATOR|MASTER|' +
  'DEFENDANT|PLAINTIFF|SECRETARY|MODERATOR|' +
  "(?:(?:PLAINTIFF|DEFENDANT)['’]?S['’]? |DEFENSE |ALL )?COUNSEL|" +
  '(?:UNIDENTIFIED|UNKNOWN) (?:(?:FE)?MALE )?(?:SPEAKER|VOICE|PERSON|ATTORNEY)';
const TITLED_NAME = `(?:${TITLE}|${MIXED_CASE_TITLE})\\.?(?:\\s+${UPPER_CASE_NAME}){1,3}`;
const TITLED_MARK = new RegExp(
  `^\\s*(?:(?:BY )?${TITLED_NAME}(?: AND ${TITLED_NAME})?${LABEL_END}` +
    `|(?:THE )?(?:(?:COURT|COURTROOM|SECURITY|HEARING|SPECIAL|VIDEO|VIDEOTAPE) )*(?:${OFFICE})${LABEL_END}` +
    '|(?:QUESTION|ANSWER|The (?:Witness|Deponent|Court|Reporter|Videographer|Interpreter|Clerk)):)',
);
const MIXED_CASE_MARK = new RegExp(
  `^\\s*(?:B[Yy] )?(?:${MIXED_CASE_TITLE}|${TITLE})\\.?(?:\\s+${MIXED_CASE_NAME}){1,3}${LABEL_END}`,
);
// In a transcript that is all capitals, a wrapped sentence can also end in a colon. A label without
// a title therefore needs a sentence in mixed case after it.
const UNTITLED_MARK = new RegExp(
  `^\\s*${UPPER_CASE_NAME}(?: ${UPPER_CASE_NAME}){1,4}:(?=\\s+(?:I\\b.*[a-z]|[A-Z][a-z]))`,
);

const HEADING = new RegExp(
  '^\\s*(?:(?:(?:CROSS|DIRECT|RE-?DIRECT|RE-?CROSS|FURTHER|CONTINUED|VOIR DIRE)[- ])*EXAMINATION' +
    '(?: \\(?(?:CONTINUED|RESUMED|[Cc]ontinued|[Rr]esumed)\\)?| BY .*:)?' +
    "|(?:REPORTER['’]S )?CERTIFICAT(?:E|ION)(?: OF [A-Z ]*(?:REPORTER|DEPONENT|WITNESS|OATH))?" +
    '|ERRATA(?: SHEET)?|ACKNOWLEDGE?MENT OF DEPONENT|(?:MORNING|AFTERNOON) SESSION' +
    '|(?:[A-Z] ){5,}[A-Z])\\s*$',
);

// Most lines continue a turn in lower case. This short pattern skips the slow ones for them.
const POSSIBLE_MARK_WITHOUT_COLON = /^\s*(?:[QA]|[A-Z][A-Z ])/;

/** Returns the speaker's label or the heading with which `text`, one line, starts. */
export function findSpeakerMark(text: string): SpeakerMark | null {
  const hasColon = text.includes(':');
  if (!hasColon && !POSSIBLE_MARK_WITHOUT_COLON.test(text)) return null;
  const letterMark = LETTER_MARK.exec(text)?.[0];
  if (letterMark) {
    return { role: letterMark.includes('Q') ? 'question' : 'answer', endOffset: letterMark.length };
  }
  const titledMark = hasColon && TITLED_MARK.exec(text)?.[0];
  if (titledMark) return { role: getLabelRole(titledMark), endOffset: titledMark.length };
  if (HEADING.test(text)) return { role: 'other', endOffset: 0 };
  if (!hasColon) return null;
  const mixedCaseMark = MIXED_CASE_MARK.exec(text)?.[0];
  const label = mixedCaseMark ?? UNTITLED_MARK.exec(text)?.[0];
  if (!label) return null;
  const ambiguity = mixedCaseMark ? 'mixedCase' : 'untitled';
  return { role: getLabelRole(label), endOffset: label.length, ambiguity };
}

function getLabelRole(label: string): SpeakerRole {
  // `MR. REYES (to the witness):` is counsel.
  if (/^[^(]*(?:WITNESS|DEPONENT|ANSWER)/i.test(label)) return 'answer';
  return label.includes('QUESTION') ? 'question' : 'other';
}

/** Matches `BY MR. REYES:` or `(By Mr. Reyes)`, with the title and the name as groups 1 and 2. */
export const EXAMINER_LABEL = `\\(?B[Yy] (M[RrSsXx]|MRS|Mrs|D[Rr])\\.? (${MIXED_CASE_NAME}(?: ${MIXED_CASE_NAME}){0,2})(?::\\)?|\\):?)`;
const EXAMINER_LINE = new RegExp(
  `^(?:[ \\t]*(?:Q[.:]?[ \\t]+|QUESTIONS )?|.*EXAMINATION )${EXAMINER_LABEL}`,
  'gm',
);

/** Returns the last examining lawyer that `text` introduces: `BY MR. REYES:` gives `Mr. Reyes`. */
export function findLastExaminer(text: string): string | null {
  if (!text.includes('BY ') && !text.includes('By ')) return null;
  // The pattern is slow, so it reads only the rows that can hold a label.
  const rows = text.split('\n').filter((row) => row.includes('BY ') || row.includes('By '));
  const match = [...rows.join('\n').matchAll(EXAMINER_LINE)].at(-1);
  if (!match) return null;
  return `${match[1]}. ${match[2]}`.replace(/(?<=\p{Lu})\p{Lu}+/gu, (letters) =>
    letters.toLowerCase(),
  );
}
