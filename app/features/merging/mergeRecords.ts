import { partition } from 'es-toolkit';
import { forEachInBatches, ROW_BATCH_SIZE, type YieldPoint } from '@/data/core/progress';
import {
  mergeFields,
  mergeFieldVersions,
  type ChoicesById,
  type Conflict,
  type MergeContext,
  type VersionedValues,
} from './mergeFields';
import {
  createGroups,
  deleteRecord,
  mapReferences,
  type Entry,
  type RecordGroup,
} from './recordGroups';
import { RECORD_TYPES, type ListType } from './recordTypes';
import { repairGroups } from './repairGroups';
import { addSiblingGroups, SIBLING_SUFFIX } from './siblings';
import { EXISTENCE, includesVersion, mergeVersions } from './versions';

export interface MergeInput {
  /** The ids of incoming entries, and their references, are distinct from all local ids. */
  entries: readonly Entry[];
  revisionId: string;
  choices: ChoicesById;
  isSameAuthor: MergeContext['isSameAuthor'];
  yieldIfDue: YieldPoint;
}

export interface MergeResult {
  groups: RecordGroup[];
  conflicts: Conflict[];
  /** True if the merge made edits of its own, such as decisions, under `revisionId`. */
  hasEdits: boolean;
}

/** One pass of a merge. `referencedIds` are deleted records that an earlier pass found referenced. */
class MergePass implements MergeContext {
  readonly isSameAuthor: MergeContext['isSameAuthor'];
  readonly siblings: MergeContext['siblings'] = [];
  readonly conflicts: Conflict[] = [];
  /** Keyed by the `recordId` of each of a group's entries. */
  private readonly groupById = new Map<unknown, RecordGroup>();
  private groups: RecordGroup[] = [];
  private editCount = 0;
  private inputOrigins?: Set<string>;

  constructor(
    private readonly input: MergeInput,
    private readonly referencedIds: ReadonlySet<string>,
  ) {
    this.isSameAuthor = input.isSameAuthor;
  }

  /** Uses a counter, so that a conflict has the same id each time that a plan is computed. */
  readonly createEditId = (): string => `${this.input.revisionId}/${this.editCount++}`;

  readonly hasSibling = (editId: string): boolean => {
    this.inputOrigins ??= new Set(this.input.entries.flatMap(({ version }) => version.origins));
    return this.inputOrigins.has(editId + SIBLING_SUFFIX);
  };

  resolveConflict(conflict: Conflict): Conflict['defaultChoice'] {
    this.conflicts.push(conflict);
    const choice = this.input.choices.get(conflict.id);
    return choice && conflict.choices.includes(choice) ? choice : conflict.defaultChoice;
  }

  async mergeLists(): Promise<void> {
    for (const type of RECORD_TYPES) {
      const entries = this.input.entries.filter(({ version }) => version.list === type.list);
      let groups = await createGroups(type, entries, this.input.yieldIfDue);
      for (const group of groups) {
        for (const { version } of group.entries) this.groupById.set(version.recordId, group);
      }
      await this.visitGroups(groups, (group) => this.mergeEntries(group));
      // Two folders can be equal only after their parents have become one.
      for (let count = Infinity; groups.length < count;) {
        count = groups.length;
        groups = await this.combineEqualRecords(type, groups);
        if (!type.references.some(([, target]) => target === type.list)) break;
        await this.visitGroups(groups, (group) => {
          group.live &&= mapReferences(type, group.live, this.groupById);
        });
      }
      this.groups = this.groups.concat(groups);
    }
    addSiblingGroups(this.groups, this.siblings, this.createEditId);
  }

  /** Returns the deleted records that a surviving record refers to. */
  listMissingTargetIds(): string[] {
    return this.groups.flatMap(({ type, live }) =>
      type.references.flatMap(([field]) => {
        const target = this.groupById.get(live?.values[field]);
        return target && !target.live ? [target.id] : [];
      }),
    );
  }

  async getResult(): Promise<MergeResult> {
    const groups = await repairGroups(
      this.groups,
      this.groupById,
      this.createEditId,
      this.input.yieldIfDue,
    );
    return { groups, conflicts: this.conflicts, hasEdits: this.editCount > 0 };
  }

  private visitGroups(
    groups: RecordGroup[],
    visitGroup: (group: RecordGroup) => void,
  ): Promise<void> {
    return forEachInBatches(groups, ROW_BATCH_SIZE, this.input.yieldIfDue, visitGroup);
  }

  private mergeEntries(group: RecordGroup): void {
    const { type, entries } = group;
    // An incoming entry that combines two local ones includes both of their versions. It is merged
    // before the second, so that the two local entries do not conflict.
    const [incomingEntries, localEntries] = partition(entries, ({ isLocal }) => !isLocal);
    for (const { values, version } of [
      ...localEntries.slice(0, 1),
      ...incomingEntries,
      ...localEntries.slice(1),
    ]) {
      if (!values) {
        group.deletedFields = mergeFieldVersions(group.deletedFields ?? {}, version.fields);
        continue;
      }
      const state = mapReferences(type, { values, fields: version.fields }, this.groupById);
      group.live = group.live ? mergeFields(type, group.id, group.live, state, this) : state;
    }
    if (!group.live) return;
    if (!type.keyFields && group.live.values.id !== group.id) {
      group.live = { ...group.live, values: { ...group.live.values, id: group.id } };
    }
    group.lastValues = group.live.values;
    if (group.deletedFields) this.mergeDeletion(group, group.live, group.deletedFields);
  }

  private mergeDeletion(
    group: RecordGroup,
    live: VersionedValues,
    deletedFields: VersionedValues['fields'],
  ): void {
    const [existence, deletion] = [live.fields[EXISTENCE], deletedFields[EXISTENCE]];
    // The record was restored after this deletion.
    if (includesVersion(existence, deletion)) return;

    const id = `${group.id} ${EXISTENCE}`;
    const hasUnseenEdits = Object.entries(live.fields).some(
      ([field, version]) => !includesVersion(deletedFields[field], version),
    );
    if (!hasUnseenEdits && !this.referencedIds.has(group.id) && !this.input.choices.has(id)) {
      group.live = null;
      return;
    }
    const isKeptByYou = group.entries.some(({ isLocal, values }) => isLocal && values);
    const choice = this.resolveConflict({
      id,
      list: group.type.list,
      record: live.values,
      field: null,
      yours: isKeptByYou,
      theirs: !isKeptByYou,
      theirEditId: (isKeptByYou ? deletion : existence)?.[0],
      choices: ['keep', 'delete'],
      defaultChoice: 'keep',
    });
    const version = mergeVersions([this.createEditId()], mergeVersions(existence, deletion));
    group.live = { ...live, fields: { ...live.fields, [EXISTENCE]: version } };
    if (choice === 'delete') deleteRecord(group, this.createEditId());
  }

  /** Combines the records that have the same content key, and returns the remaining groups. */
  private async combineEqualRecords(type: ListType, groups: RecordGroup[]): Promise<RecordGroup[]> {
    const { getContentKey, isUnique } = type;
    if (!getContentKey) return groups;
    const isChanged = ({ live, entries: [first] }: RecordGroup): boolean =>
      !first?.isLocal || first.values !== live?.values;
    const isOnlyIn = ({ entries }: RecordGroup, isLocal: boolean): boolean =>
      entries.every((entry) => entry.isLocal === isLocal);

    const candidatesByKey = new Map<string, RecordGroup[]>();
    const remainingGroups: RecordGroup[] = [];
    const survivorByGroup = new Map<RecordGroup, RecordGroup>();
    await this.visitGroups(groups, (group) => {
      if (!group.live) return void remainingGroups.push(group);
      const key = getContentKey(group.live.values);
      const candidates = candidatesByKey.get(key) ?? [];
      // Local groups come first, so the record that survives keeps a stored id.
      const survivor = candidates.find((other) =>
        isUnique
          ? isChanged(other) || isChanged(group)
          : isOnlyIn(other, true) && isOnlyIn(group, false),
      );
      if (!survivor?.live) {
        if (isUnique || isOnlyIn(group, true)) candidatesByKey.set(key, [...candidates, group]);
        return void remainingGroups.push(group);
      }
      survivorByGroup.set(group, survivor);
      survivor.origins = mergeVersions(survivor.origins, group.origins);
      survivor.entries.push(...group.entries);
      for (const { version } of group.entries) this.groupById.set(version.recordId, survivor);
    });
    // References within the list are comparable only now that every survivor is known.
    await this.visitGroups([...survivorByGroup.keys()], (group) => {
      const survivor = survivorByGroup.get(group) as RecordGroup;
      const [yours, theirs] = [survivor, group].map(({ live }) =>
        mapReferences(type, live as VersionedValues, this.groupById),
      ) as [VersionedValues, VersionedValues];
      survivor.live = mergeFields(type, survivor.id, yours, theirs, this);
    });
    return remainingGroups;
  }
}

/** Merges the local and incoming entries of a case. It reads and writes no stored data. */
export async function mergeRecords(input: MergeInput): Promise<MergeResult> {
  const referencedIds = new Set<string>();
  for (;;) {
    const pass = new MergePass(input, referencedIds);
    await pass.mergeLists();
    const newIds = pass.listMissingTargetIds().filter((id) => !referencedIds.has(id));
    if (newIds.length === 0) return pass.getResult();
    newIds.forEach((id) => referencedIds.add(id));
  }
}
