function createWordSet(...wordLists: string[]): ReadonlySet<string> {
  return new Set(wordLists.join(' ').split(/\s+/));
}

const COLUMN_WORDS = `and at begin beginning by cite cites citation citations clip clips comment
  comments cont continued description designated designation designations duration elapsed end
  ending from id line lines ll ln no note notes page pages pg pp range ranges remains response
  responses ruling rulings scene see segment source start starting testimony text the through thru
  to`;

const OBJECTION_WORDS = `answer answered argumentative asked calls completeness compound conclusion
  cumulative form foundation fre hearsay improper incomplete irrelevant knowledge lack lacks
  leading legal misstates nonresponsive opinion overruled personal prejudice prejudicial privilege
  relevance reserved scope speculation sustained vague`;

const HEADING_WORDS = `additional affirmative all also amended audio counter counters date dated def
  defendant defendants defense defs dep depo deponent deposition depositions entire esq except final
  for full held in initial list live md name none objection objections of on only phd play played pl
  plaintiff plaintiffs pltf read rebuttal report revised supplemental taken tbd tr transcript trial
  via video videotaped withdrawn witness`;

const JOB_TITLE_WORDS = `ceo cfo chief coo corporate cto designee director executive expert financial
  former manager officer president rep representative vice vp`;

const OBJECTION_CODES = `aa af arg bs cmp cs fd fn fo hs ic inc io irr lc ld lf lo lof lpk mil mis mt
  nr obj os pk pr priv rel sp spec va vg`;

const COMMENT_WORDS = `about add after as before but cut ends except excluding first if is it last not
  omit or question re sentence skip starts stop that this until was with without word words`;

/** `1:02 PM`, which a spreadsheet makes of 13:2, and the open end `12:4 ff.` */
const POSITION_SUFFIXES = 'am ff pm';

const HONORIFIC_WORDS = 'dr miss mr mrs ms';

/** A row of only these words names columns or objections, so the section continues after it. */
export const NEUTRAL_WORDS = createWordSet(COLUMN_WORDS, OBJECTION_WORDS);

/** Words that are not taken as part of a name. Any other word may be one. */
export const GENERIC_WORDS = createWordSet(
  COLUMN_WORDS,
  OBJECTION_WORDS,
  HEADING_WORDS,
  JOB_TITLE_WORDS,
  HONORIFIC_WORDS,
);

/** Further words that are not taken as a name when they follow a range. */
export const REMARK_WORDS = createWordSet(OBJECTION_CODES, COMMENT_WORDS, POSITION_SUFFIXES);

/** The word after one of these is a name even if it is generic: `Dr. Page`. */
export const HONORIFICS = createWordSet(HONORIFIC_WORDS);

/** Words that accompany a name which identifies a transcript: `Deposition of Dr. Doe`. */
export const NAME_AFFIXES = createWordSet(
  HONORIFIC_WORDS,
  'dep depo deponent deposition of testimony tr transcript witness',
);
