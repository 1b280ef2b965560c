import { partition } from 'es-toolkit';
import { forEachInBatches, ROW_BATCH_SIZE } from '@/data/core/forEachInBatches';
import type { YieldPoint } from '@/data/core/progress';
import {
  mergeFields,
  uniteFields,
  type ChoicesById,
  type Conflict,
  type MergeContext,
  type VersionedValues,
} from './mergeFields';
import { createGroups, type Entry, type RecordGroup } from './recordGroups';
import type { Records, Values } from './recordType';
import { getRecordType, RECORD_TYPES, type ListType } from './recordTypes';
import {
  computeFingerprints,
  EXISTENCE,
  includesVersion,
  isEmptyValue,
  uniteVersions,
} from './versions';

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

/** Appended to an edit id, it makes the origin of the second record that holds the edit's value. */
const SIBLING_SUFFIX = '+';

export function listLiveRecords(groups: readonly RecordGroup[]): Records {
  const lists = new Map(RECORD_TYPES.map(({ list }) => [list, [] as Values[]]));
  for (const { type, live } of groups) if (live) lists.get(type.list)?.push(live.values);
  return Object.fromEntries(lists) as unknown as Records;
}

/** One attempt at a merge. `neededIds` are deleted records that an earlier attempt found in use. */
class MergePass implements MergeContext {
  readonly isSameAuthor: MergeContext['isSameAuthor'];
  readonly splitRecords: MergeContext['splitRecords'] = [];
  readonly conflicts: Conflict[] = [];
  /** By the id of each of their entries. */
  private readonly groupById = new Map<unknown, RecordGroup>();
  private groups: RecordGroup[] = [];
  private editCount = 0;
  private inputOrigins?: Set<string>;

  constructor(
    private readonly input: MergeInput,
    private readonly neededIds: ReadonlySet<string>,
  ) {
    this.isSameAuthor = input.isSameAuthor;
  }

  /** Counted, so that a conflict has the same id each time a plan is computed. */
  createEditId(): string {
    return `${this.input.revisionId}/${this.editCount++}`;
  }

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
      await this.visit(groups, (group) => this.mergeEntries(group));
      // Two folders can be equal only after their parents have become one.
      for (let count = Infinity; groups.length < count;) {
        count = groups.length;
        groups = await this.combineEqualRecords(type, groups);
        if (!type.references.some(([, target]) => target === type.list)) break;
        await this.visit(groups, (group) => {
          group.live &&= this.mapReferences(type, group.live);
        });
      }
      this.groups = this.groups.concat(groups);
    }
    this.addSplitRecords();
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

  /** Carries out the deletions that the user confirmed, and restores each list's rules. */
  async finish(): Promise<MergeResult> {
    for (let hasDeleted = true; hasDeleted;) {
      hasDeleted = false;
      await this.visit(this.groups, (group) => {
        if (this.dropDeletedTargets(group)) hasDeleted = true;
      });
    }
    this.dropUnusedRecords();
    const records = listLiveRecords(this.groups);
    for (const { id, changes } of RECORD_TYPES.flatMap((type) => type.repair?.(records) ?? [])) {
      const group = this.groupById.get(id) as RecordGroup;
      if (changes) this.editRecord(group, changes);
      else if (group.live) this.deleteRecord(group, group.live);
    }
    return { groups: this.groups, conflicts: this.conflicts, hasEdits: this.editCount > 0 };
  }

  private visit(groups: RecordGroup[], visitGroup: (group: RecordGroup) => void): Promise<void> {
    return forEachInBatches(groups, ROW_BATCH_SIZE, this.input.yieldIfDue, visitGroup);
  }

  private mapReferences(type: ListType, state: VersionedValues): VersionedValues {
    let { values } = state;
    for (const [field] of type.references) {
      const value = values[field];
      if (isEmptyValue(value)) continue;
      if (Array.isArray(value)) {
        const ids = [...new Set(value.map((id) => this.groupById.get(id)?.id))].filter(
          (id) => id !== undefined && id !== this.groupById.get(values.id)?.id,
        );
        if (ids.join() !== value.join()) values = { ...values, [field]: ids };
      } else {
        const id = this.groupById.get(value)?.id;
        if (id !== value) values = { ...values, [field]: id };
      }
    }
    return values === state.values ? state : { values, fields: state.fields };
  }

  private mergeEntries(group: RecordGroup): void {
    const { type, entries } = group;
    // If the file has made one record of two stored ones, it includes both, and must come between
    // them so that they do not conflict with each other.
    const [incomingEntries, localEntries] = partition(entries, ({ isLocal }) => !isLocal);
    for (const { values, version } of [
      ...localEntries.slice(0, 1),
      ...incomingEntries,
      ...localEntries.slice(1),
    ]) {
      if (!values) {
        group.deletedFields = uniteFields(group.deletedFields ?? {}, version.fields);
        continue;
      }
      const state = this.mapReferences(type, { values, fields: version.fields });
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
    if (!hasUnseenEdits && !this.neededIds.has(group.id) && !this.input.choices.has(id)) {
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
    const version = uniteVersions([this.createEditId()], uniteVersions(existence, deletion));
    group.live = { ...live, fields: { ...live.fields, [EXISTENCE]: version } };
    if (choice === 'delete') this.deleteRecord(group, group.live);
  }

  private deleteRecord(group: RecordGroup, { fields }: VersionedValues): void {
    const deletion = { [EXISTENCE]: [this.createEditId()] };
    group.deletedFields = uniteFields(uniteFields(deletion, fields), group.deletedFields ?? {});
    group.live = null;
  }

  private editRecord(group: RecordGroup, changes: Values): void {
    const { values, fields } = group.live as VersionedValues;
    const edit = [this.createEditId()];
    const edits = Object.fromEntries(Object.keys(changes).map((field) => [field, edit]));
    group.live = { values: { ...values, ...changes }, fields: uniteFields(edits, fields) };
  }

  /** Makes one record of those with the same content key, and returns the remaining groups. */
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
    await this.visit(groups, (group) => {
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
      survivor.origins = uniteVersions(survivor.origins, group.origins);
      survivor.entries.push(...group.entries);
      for (const { version } of group.entries) this.groupById.set(version.recordId, survivor);
    });
    // References within the list are comparable only now that every survivor is known.
    await this.visit([...survivorByGroup.keys()], (group) => {
      const survivor = survivorByGroup.get(group) as RecordGroup;
      const [yours, theirs] = [survivor, group].map(({ live }) =>
        this.mapReferences(type, live as VersionedValues),
      ) as [VersionedValues, VersionedValues];
      survivor.live = mergeFields(type, survivor.id, yours, theirs, this);
    });
    return remainingGroups;
  }

  /** The origin derives from the edit, so two copies that both keep both make the same record. */
  private addSplitRecords(): void {
    if (this.splitRecords.length === 0) return;
    const groupByOrigin = new Map(
      this.groups.flatMap((group) => group.origins.map((origin) => [origin, group])),
    );
    /** Skips the origins of deleted records, which cannot be used again. */
    function getSiblingOrigin(editId: string): string {
      let origin = editId + SIBLING_SUFFIX;
      while (groupByOrigin.get(origin)?.live === null) origin += SIBLING_SUFFIX;
      return origin;
    }

    for (const { keptEditId } of this.splitRecords) {
      const origin = getSiblingOrigin(keptEditId);
      const group = groupByOrigin.get(origin);
      if (!group?.live) continue;
      const versions = Object.values(group.live.fields);
      if (!versions.every((version) => includesVersion([origin], version))) continue;
      this.deleteRecord(group, group.live);
      group.isRedundant = true;
    }

    for (const { list, values, editId } of this.splitRecords) {
      const origin = getSiblingOrigin(editId);
      if (groupByOrigin.has(origin)) continue;
      const type = getRecordType(list);
      const id = this.createEditId();
      const names = [EXISTENCE, ...Object.keys(computeFingerprints(type, values))];
      const fields = Object.fromEntries(names.map((field) => [field, [origin]]));
      const live = { values: { ...values, id }, fields };
      const group = { type, id, origins: [origin], entries: [], live, lastValues: live.values };
      groupByOrigin.set(origin, group);
      this.groups.push(group);
    }
  }

  private dropUnusedRecords(): void {
    const usedIds = new Set<unknown>();
    for (const { type, live } of this.groups) {
      for (const [field] of type.references) usedIds.add(live?.values[field]);
    }
    const isUnused = ({ type, id }: RecordGroup): boolean =>
      !!type.existsOnlyIfUsed && !usedIds.has(id);
    const unusedIds = new Set<unknown>(this.groups.filter(isUnused).map(({ id }) => id));
    if (unusedIds.size === 0) return;
    for (const id of unusedIds) this.groupById.delete(id);
    this.groups = this.groups.filter((group) => !isUnused(group));
    for (const group of this.groups) group.live &&= this.mapReferences(group.type, group.live);
  }

  /** Returns true if the record is deleted together with a record that it refers to. */
  private dropDeletedTargets(group: RecordGroup): boolean {
    const isDeleted = (id: unknown): boolean => this.groupById.get(id)?.live === null;
    for (const [field, { target, isOptional }] of group.type.mergedFields) {
      if (!target || !group.live) continue;
      const value = group.live.values[field];
      if (Array.isArray(value)) {
        if (value.some(isDeleted))
          this.editRecord(group, { [field]: value.filter((id) => !isDeleted(id)) });
      } else if (isDeleted(value)) {
        if (isOptional) this.editRecord(group, { [field]: null });
        else this.deleteRecord(group, group.live);
        if (!isOptional) return true;
      }
    }
    return false;
  }
}

/** Merges the local and incoming entries of a case. It reads and writes no stored data. */
export async function mergeRecords(input: MergeInput): Promise<MergeResult> {
  const neededIds = new Set<string>();
  for (;;) {
    const pass = new MergePass(input, neededIds);
    await pass.mergeLists();
    const newIds = pass.listMissingTargetIds().filter((id) => !neededIds.has(id));
    if (newIds.length === 0) return pass.finish();
    newIds.forEach((id) => neededIds.add(id));
  }
}
