import type { SqlTransaction } from '@/data/database/Database';
import type { CaseContents } from '@/features/case-package/caseContents';
import type { ListName } from '@/features/case-package/manifestSchema';

/** A record of any list. */
export type Values = Record<string, unknown>;

export type Records = Pick<CaseContents, ListName>;

/** The lists of a stored case or of a package. */
export type RecordLists = Record<ListName, object[]>;

/** Returns the record that an id refers to. */
export type GetTarget = <List extends ListName>(list: List, id: string) => Records[List][number];

/** A field that users edit. Each has its own version. */
export interface MergedField<Item = Values, Value = unknown> {
  /**
   * The list that this id, or array of ids, refers to. Deleting the target of an id is a conflict,
   * whereas an array only loses the element.
   */
  target?: ListName;
  /** The record survives without its target, as with ON DELETE SET NULL. */
  isOptional?: true;
  /** For "Keep both": returns a value with both in it, or undefined if there is none. */
  combine?(yours: Value, theirs: Value): Value | undefined;
  /** For "Keep both": returns a second record that holds the other value. */
  createSibling?(record: Item, theirs: Value): { list: ListName; values: object };
  /** A conflict takes its default without a prompt, because no text or testimony depends on it. */
  isSilent?: true;
  /** True if `record` does not display the field. The local value is then kept without a prompt. */
  isHidden?(record: Item): boolean;
  /** True if the values differ only in spelling. `yours` is then kept without a prompt. */
  isEquivalent?(yours: Value, theirs: Value): boolean;
  /** Removes the prefix that deleting the record's transcript adds to `value`, which is not an edit. */
  removeDetachedMark?(value: Value): Value;
  /** Without `combine` and `createSibling`, the default is the higher rank, or `yours` on a tie. */
  getRank?(value: Value): number;
}

export interface RecordType<Item = Values> {
  table: string;
  /** A `fixed` field is copied when the record first arrives, and never merged. */
  fields: { [Field in keyof Item]-?: 'fixed' | MergedField<Item, Item[Field]> };
  /** The primary key, if it is not `id`. */
  keyFields?: readonly string[];
  /** Records with equal keys are one record that two copies made separately. */
  getContentKey?(record: Item): string;
  /** Any two records with one content key become one, even if a copy had both before. */
  isUnique?: true;
  /** A record whose identity changes counts as deleted and replaced by a new one. */
  getIdentity?(record: Item): string;
  /** The record is matched by its file, and its deletion does not propagate to other copies. */
  hasFile?: true;
  /** The record merges only if the text and the media files match. Its deletion does not propagate. */
  isPartOfRecording?: true;
  /** The record is deleted, without a tombstone, when no record refers to it. */
  existsOnlyIfUsed?: true;
  /** True if the app read the record from the text, so it does not move to another version. */
  isDerived?(record: Item): boolean;
  /** Words that must be in the record's lines when it moves to another version of the text. */
  getRequiredText?(record: Item): string;
  /** Returns the changes that restore an invariant after a merge. Null `changes` delete the record. */
  repair?(records: Records): { id: string; changes: Partial<Item> | null }[];
  /** Inserts or overwrites records. The default is `upsertRecords` with every field. */
  write?(transaction: SqlTransaction, records: Item[], storedIds: Set<string>): Promise<void>;
  /** Names the record in the preview. */
  getLabel(record: Item, getTarget: GetTarget): string;
  /** The typed text that the preview shows with the record. */
  getText?(record: Item): string | null;
}
