import { isEqual } from 'es-toolkit';
import type { ListName } from '@/features/case-package/manifestSchema';
import type { MergedField, Values } from './recordType';
import type { ListType } from './recordTypes';
import {
  EXISTENCE,
  includesVersion,
  isEmptyValue,
  mergeVersions,
  type RecordVersion,
  type Version,
} from './versions';

export type Choice = 'both' | 'yours' | 'theirs' | 'keep' | 'delete';

export type ChoicesById = ReadonlyMap<string, Choice>;

export interface Conflict {
  id: string;
  list: ListName;
  record: Values;
  /** Null if one side deleted a record that the other changed or still uses. */
  field: string | null;
  /** The two values of `field` or, for a deletion, whether each side has the record. */
  yours: unknown;
  theirs: unknown;
  theirEditId: string | undefined;
  choices: readonly Choice[];
  defaultChoice: Choice;
}

/** A record's values with the versions of its fields. */
export interface VersionedValues {
  values: Values;
  fields: RecordVersion['fields'];
}

/** The second record of a "Keep both". */
export interface Sibling {
  list: ListName;
  values: Values;
  /** The edit that wrote the value. */
  editId: string;
  /** The edit whose value stays in the first record. */
  keptEditId: string;
}

export interface MergeContext {
  createEditId: () => string;
  isSameAuthor: (editId: string, otherEditId: string) => boolean;
  /** True if an earlier "Keep both", in any copy, made a second record for this edit's value. */
  hasSibling: (editId: string) => boolean;
  /** Records a conflict, and returns the user's choice or its default. */
  resolveConflict: (conflict: Conflict) => Choice;
  siblings: Sibling[];
}

export function mergeFieldVersions(
  fields: RecordVersion['fields'],
  other: RecordVersion['fields'],
): RecordVersion['fields'] {
  const mergedFields = { ...fields };
  for (const [field, version] of Object.entries(other)) {
    mergedFields[field] = mergeVersions(fields[field], version);
  }
  return mergedFields;
}

/** By default, a value ranks above an empty field. */
function getRank(rule: MergedField, value: unknown): number {
  return rule.getRank?.(value) ?? Number(!isEmptyValue(value));
}

/** Merges two states of one record, field by field. It returns `yours` if that includes `theirs`. */
export function mergeFields(
  type: ListType,
  origin: string,
  yours: VersionedValues,
  theirs: VersionedValues,
  context: MergeContext,
): VersionedValues {
  let { values, fields } = yours;
  function setField(field: string, version: Version, value = values[field]): void {
    if (value !== values[field]) values = { ...values, [field]: value };
    if (version !== fields[field] && version.length > 0) fields = { ...fields, [field]: version };
  }

  function resolveField(field: string, rule: MergedField): void {
    const [yourValue, theirValue] = [yours.values[field], theirs.values[field]];
    const [yourVersion = [], theirVersion = []] = [yours.fields[field], theirs.fields[field]];
    const [yourEditId = '', theirEditId = ''] = [yourVersion[0], theirVersion[0]];
    const hasBoth = !isEmptyValue(yourValue) && !isEmptyValue(theirValue);
    const needsSibling =
      hasBoth &&
      rule.createSibling &&
      !(rule.combine && context.isSameAuthor(yourEditId, theirEditId));
    const combinedValue =
      hasBoth && !needsSibling ? rule.combine?.(yourValue, theirValue) : undefined;
    const canKeepBoth = needsSibling || combinedValue !== undefined;
    const preferredSide = getRank(rule, theirValue) > getRank(rule, yourValue) ? 'theirs' : 'yours';
    const defaultChoice = canKeepBoth ? 'both' : preferredSide;
    const keepsYours = rule.isEquivalent?.(yourValue, theirValue) || rule.isHidden?.(yours.values);
    const choice = keepsYours
      ? 'yours'
      : rule.isSilent
        ? defaultChoice
        : context.resolveConflict({
            id: `${origin} ${field} ${yourEditId} ${theirEditId}`,
            list: type.list,
            record: yours.values,
            field,
            yours: yourValue,
            theirs: theirValue,
            theirEditId,
            choices: canKeepBoth ? ['both', 'yours', 'theirs'] : ['yours', 'theirs'],
            defaultChoice,
          });

    // The decision is an edit too, so that it takes precedence in a copy that has seen both values.
    const decision = [context.createEditId()];
    if (choice === 'both' && combinedValue !== undefined) {
      const version = mergeVersions(yourVersion, theirVersion);
      // The combined text needs a new edit id. It starts with `yourEditId`, which keeps the author.
      setField(
        field,
        mergeVersions([`${yourEditId}+${decision[0]}`], [...version, ...decision]),
        combinedValue,
      );
      return;
    }

    // If two copies each kept their own value in the first record, both now pick the same one.
    const keepsTheirs =
      choice === 'both'
        ? theirEditId < yourEditId && [yourEditId, theirEditId].every(context.hasSibling)
        : choice === 'theirs';
    const [kept, other] = keepsTheirs ? [theirs, yours] : [yours, theirs];
    const [keptVersion = [], otherVersion = []] = [kept.fields[field], other.fields[field]];
    setField(field, mergeVersions(keptVersion, [...otherVersion, ...decision]), kept.values[field]);
    const sibling = choice === 'both' && rule.createSibling?.(other.values, other.values[field]);
    if (!sibling) return;
    const [keptEditId = '', editId = ''] = [keptVersion[0], otherVersion[0]];
    context.siblings.push({ ...(sibling as Sibling), editId, keptEditId });
  }

  setField(EXISTENCE, mergeVersions(fields[EXISTENCE], theirs.fields[EXISTENCE]));
  for (const [field, rule] of type.mergedFields) {
    const [yourVersion, theirVersion] = [yours.fields[field], theirs.fields[field]];
    const hasTheirEdits = includesVersion(yourVersion, theirVersion);
    const hasYourEdits = includesVersion(theirVersion, yourVersion);
    if (hasTheirEdits && !hasYourEdits) continue;
    const [yourValue, theirValue] = [yours.values[field], theirs.values[field]];
    const isSameValue = yourValue === theirValue || isEqual(yourValue ?? null, theirValue ?? null);
    if (hasYourEdits && !hasTheirEdits) {
      setField(field, theirVersion ?? [], isSameValue ? yourValue : theirValue);
    } else if (isSameValue) {
      setField(field, mergeVersions(yourVersion, theirVersion));
    } else {
      resolveField(field, rule);
    }
  }
  return values === yours.values && fields === yours.fields ? yours : { values, fields };
}
