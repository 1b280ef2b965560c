/** Each party's full names and abbreviations, as patterns without a possessive ending or a period. */
const PARTY_DEFINITIONS = {
  plaintiff: { side: 'first', names: 'plaintiff', abbreviations: "pl(?:n?tff?|ff?|t|['’]?ff)?" },
  petitioner: { side: 'first', names: 'petitioner', abbreviations: "pet(?:['’]?r)?" },
  claimant: { side: 'first', names: 'claimant|complainant', abbreviations: 'clmt' },
  government: {
    side: 'first',
    names: 'government|united\\s+states|prosecution',
    abbreviations: "gov(?:['’]?t)?|u\\.s",
  },
  people: { side: 'first', names: 'people', abbreviations: 'peo' },
  state: { side: 'first', names: 'state', abbreviations: 'st(?!\\.)' },
  commonwealth: { side: 'first', names: 'commonwealth', abbreviations: 'cmwlth' },
  defendant: { side: 'second', names: 'defendant|defen[sc]e', abbreviations: "def(?:['’]?t)?|dft" },
  respondent: { side: 'second', names: 'respondent', abbreviations: "resp(?:['’]?t)?" },
  joint: { side: 'joint', names: 'joint', abbreviations: 'jt' },
  court: { side: 'court', names: 'court', abbreviations: 'ct' },
} as const;

export type Party = keyof typeof PARTY_DEFINITIONS;

const PARTIES = Object.keys(PARTY_DEFINITIONS) as Party[];

/** A period after a full name ends a sentence, so only an abbreviation takes one. */
function createNamePattern(party: Party): string {
  const { names, abbreviations } = PARTY_DEFINITIONS[party];
  return `(?:(?:${names})s?|(?:${abbreviations})s?\\.?)(?:['’]s?)?`;
}

const PATTERN_BY_PARTY = new Map(
  PARTIES.map((party) => [party, new RegExp(`^${createNamePattern(party)}$`, 'i')]),
);

/** The source of a case-insensitive pattern for `People's`, `Def.`, `Pltf` and the like. */
export const PARTY_NAME = `(?:${PARTIES.map(createNamePattern).join('|')})`;

/** Returns the party of text that PARTY_NAME matched, and null for any other text. */
export function parsePartyName(name: string): Party | null {
  return PARTIES.find((party) => PATTERN_BY_PARTY.get(party)?.test(name)) ?? null;
}

/** Two names of one side can mean one party (`People's`, `State's`) or two co-parties. */
export function isSameSide(first: Party, second: Party): boolean {
  return PARTY_DEFINITIONS[first].side === PARTY_DEFINITIONS[second].side;
}
