/**
 * Inflections that a suffix stemmer cannot relate, each row starting with the base form. It leaves
 * out forms that in testimony usually are another word, such as `ground`, `wound` and `bit`.
 */
export const IRREGULAR_FORMS: readonly (readonly string[])[] = `
  be am is are was were been being, have has had having, do does did done doing, go goes went gone,
  arise arose arisen, awake awoke awoken, bear bore borne, beat beaten, become became,
  begin began begun, bend bent, bind bound, bite bitten, bleed bled, blow blew blown,
  break broke broken, breed bred, bring brought, build built, burn burnt, buy bought buying,
  catch caught, choose chose chosen, cling clung, come came, creep crept, cry cried cries,
  deal dealt, die died dies dying, dig dug, draw drew drawn, dream dreamt, drink drank drunk,
  drive drove driven, dry dried dries, eat ate eaten,
  embed embedded, fall fell fallen, feed fed, feel felt,
  fight fought, find found, flee fled, fly flew flown flies, forbid forbade forbidden,
  foresee foresaw foreseen, forget forgot forgotten, forgive forgave forgiven,
  freeze froze frozen, get got gotten, give gave given, grow grew grown, hang hung, hear heard,
  hide hid hidden, hold held, keep kept, kneel knelt, know knew known, lay laid, lead led,
  leap leapt, learn learnt, leave left, lend lent, lie lied lies lying lain, light lit, lose lost,
  make made, mean meant, meet met, mislead misled, misspeak misspoke misspoken,
  mistake mistook mistaken, misunderstand misunderstood, overcome overcame, overhear overheard,
  overpay overpaid, override overrode overridden, oversee oversaw overseen, panic panicked,
  pay paid, plead pled,
  prepay prepaid, prove proven, rebuild rebuilt, redo redid redone, repay repaid, resell resold,
  rewrite rewrote rewritten, ride rode ridden, ring rang rung, rise rose risen, run ran, say said,
  see saw seen, seek sought, sell sold, send sent, shake shook shaken, shoot shot, show shown,
  shrink shrank shrunk, sing sang sung, sink sank sunk, sit sat, sleep slept, slide slid,
  speak spoke spoken, speed sped, spend spent, spill spilt, spin spun, spring sprang sprung,
  stand stood, steal stole stolen, stick stuck, sting stung, strike struck stricken,
  sue sued sues suing, swear swore sworn, sweep swept, swell swollen, swim swam swum, swing swung,
  take took taken, teach taught, tear tore torn, tell told, think thought, throw threw thrown,
  tie tied ties tying, try tried tries, undergo underwent undergone, underpay underpaid,
  understand understood, undertake undertook undertaken, undo undid undone, uphold upheld,
  wake woke woken, wear wore worn, win won, withdraw withdrew withdrawn, withhold withheld,
  write wrote written,
  analysis analyses, appendix appendices, bus buses, child children, criterion criteria,
  diagnosis diagnoses, foot feet, gas gases, gentleman gentlemen, half halves, index indices,
  knife knives, lens lenses, life lives, man men, memorandum memoranda, mouse mice, person people, salesman salesmen,
  shelf shelves, thief thieves, tooth teeth, vertebra vertebrae, wife wives, woman women,
  good better best, bad worse worst`
  .split(',')
  .map((row) => row.trim().split(' '));
