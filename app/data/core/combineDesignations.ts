import { groupBy, uniq } from 'es-toolkit';
import { formatCitation } from '@/data/ranges/lineRange';
import { t } from '@/i18n';
import type { Designation, Ruling } from './entities';

/** The most restrictive ruling comes first, so that combining never admits excluded testimony. */
export const RULING_PRECEDENCE: readonly Ruling[] = ['sustained', 'reserved', 'overruled'];

/** The fields that combineDesignations reads, which are all that the migration to version 2 loads. */
type Combinable = Pick<
  Designation,
  | 'id'
  | 'transcriptId'
  | 'issueCodeId'
  | 'range'
  | 'note'
  | 'flagged'
  | 'objections'
  | 'response'
  | 'ruling'
  | 'answeredIds'
>;

/** Two designations with the same key are identical, which the schema forbids. */
export function getDuplicateKey({
  transcriptId,
  issueCodeId,
  range,
}: Pick<Designation, 'transcriptId' | 'issueCodeId' | 'range'>): string {
  return `${transcriptId} ${issueCodeId} ${formatCitation(range)}`;
}

function joinTexts(texts: readonly (string | null)[]): string | null {
  return uniq(texts.filter(Boolean)).join('\n\n') || null;
}

function combineGroup<Item extends Combinable>(first: Item, group: readonly Item[]): Item {
  const [ruling = null, ...otherRulings] = RULING_PRECEDENCE.filter((candidate) =>
    group.some((item) => item.ruling === candidate),
  );
  // The other rulings are recorded in the private note, since the response is served on the other parties.
  const rulingNotes = otherRulings.map((other) =>
    t('common.combinedRuling', { ruling: t(`trial.rulings.${other}`) }),
  );
  return {
    ...first,
    note: joinTexts([...group.map(({ note }) => note), ...rulingNotes]),
    flagged: otherRulings.length > 0 || group.some(({ flagged }) => flagged),
    objections: uniq(group.flatMap(({ objections }) => objections)),
    response: joinTexts(group.map(({ response }) => response)),
    ruling,
    answeredIds: group.flatMap(({ answeredIds }) => answeredIds),
  };
}

/**
 * Combines each group of identical designations into its first, which receives the notes, flags,
 * objections, responses and counter links of all. If rulings differ, it keeps the most restrictive,
 * records the others in its note and is flagged. An item that does not change keeps its identity.
 */
export function combineDesignations<Item extends Combinable>(
  designations: readonly Item[],
): Item[] {
  const survivorIdById = new Map<string, string>();
  const survivors = Object.values(groupBy(designations, getDuplicateKey)).map((group) => {
    const first = group[0] as Item;
    if (group.length === 1) return first;
    group.forEach(({ id }) => survivorIdById.set(id, first.id));
    return combineGroup(first, group);
  });
  return survivors.map((item) => {
    if (![item.id, ...item.answeredIds].some((id) => survivorIdById.has(id))) return item;
    const answeredIds = uniq(item.answeredIds.map((id) => survivorIdById.get(id) ?? id));
    return { ...item, answeredIds: answeredIds.filter((id) => id !== item.id) };
  });
}
