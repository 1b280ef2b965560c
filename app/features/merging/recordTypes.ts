import { keyBy } from 'es-toolkit';
import type { ListName } from '@/features/case-package/manifestSchema';
import { DECLARATIONS } from './recordDeclarations';
import type { MergedField, RecordLists, RecordType, Values } from './recordType';

export interface ListType extends RecordType {
  list: ListName;
  mergedFields: [name: string, field: MergedField][];
  references: [name: string, target: ListName][];
}

export const RECORD_TYPES = Object.entries(DECLARATIONS).map(([list, declaration]): ListType => {
  const type = declaration as unknown as RecordType;
  const mergedFields = Object.entries(type.fields).filter(
    (entry): entry is [string, MergedField] => entry[1] !== 'fixed',
  );
  const references = mergedFields.flatMap(([name, { target }]): ListType['references'] =>
    target ? [[name, target]] : [],
  );
  return { ...type, list: list as ListName, mergedFields, references };
});

const TYPE_BY_LIST = keyBy(RECORD_TYPES, ({ list }) => list);

export function getRecordType(list: ListName): ListType {
  return TYPE_BY_LIST[list];
}

export function listRecords(records: RecordLists, list: ListName): Values[] {
  return records[list] as Values[];
}

/** Returns the primary key of `record` as one string. */
export function getRecordId({ keyFields }: RecordType, record: Values): string {
  return keyFields ? keyFields.map((field) => record[field]).join(' ') : (record.id as string);
}

/** Indexes the records of every list by `getRecordId`. */
export function indexRecords(records: RecordLists): Map<string, Values> {
  const recordById = new Map<string, Values>();
  for (const type of RECORD_TYPES) {
    for (const item of listRecords(records, type.list))
      recordById.set(getRecordId(type, item), item);
  }
  return recordById;
}
