/** Folded function words. Negations such as `no` and `never` are left out: they decide testimony. */
export const STOP_WORDS: ReadonlySet<string> = new Set(
  `a about also am an and any are as at be been being but by can could did do does doing for from
  had has have having he he's her here him his how i i'd i'll i'm i've if in into is it it's its just
  me mr mrs ms my of okay on or our out q shall she she's should so some such than that that's the
  their them then there there's these they they're this those to up us very was we we're we've were
  what what's when where which who whom why with would you you're you've your`.split(/\s+/),
);
