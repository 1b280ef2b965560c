import { uniq } from 'es-toolkit';
import { compareNames, getNameKey } from '@/data/core/names';
import type { SqlReader } from '@/data/database/Database';
import {
  listRevisions,
  listTranscriptRevisions,
  listTranscriptVersionRows,
  type Revision,
  type VersionRow,
} from '@/data/repositories/historyRepository';
import type { Annotation } from '@/features/annotations/annotations';
import { t } from '@/i18n';
import { computeFingerprint, getRevisionId, type RecordVersion } from './versions';

export interface Author {
  /** Equal for the same person throughout a case. */
  key: string;
  name: string;
  /** `unknown` represents every author whose name a file withheld or, in version 1, lacks. */
  kind: 'own' | 'other' | 'unknown';
}

/** Returns the author of an edit, and the same object for the same person. No edit means the user. */
export type AuthorLookup = (editId?: string) => Author;

export function createAuthorLookup(
  revisions: readonly Revision[],
  ownName: string | null,
): AuthorLookup {
  const ownAuthor: Author = { key: 'own', name: ownName ?? t('merging.authors.own'), kind: 'own' };
  const unknownAuthor: Author = {
    key: 'unknown',
    name: t('merging.authors.unknown'),
    kind: 'unknown',
  };
  const authorByKey = new Map(ownName === null ? [] : [[`name ${getNameKey(ownName)}`, ownAuthor]]);
  const authorByRevisionId = new Map<string, Author>();
  for (const { id, author: name, isLocal } of revisions) {
    if (isLocal) authorByRevisionId.set(id, ownAuthor);
    if (isLocal || name === null) continue;
    const key = `name ${getNameKey(name)}`;
    const author = authorByKey.get(key) ?? { key, name, kind: 'other' };
    authorByKey.set(key, author);
    authorByRevisionId.set(id, author);
  }
  return (editId) =>
    editId ? (authorByRevisionId.get(getRevisionId(editId)) ?? unknownAuthor) : ownAuthor;
}

export interface Authorship {
  author: Author;
  /** Null without a note. */
  noteAuthor: Author | null;
}

export interface AuthorIndex {
  /** The case's authors, the user first. Names are shown only if there are two or more. */
  authors: Author[];
  getAuthorship: (annotation: Annotation) => Authorship;
}

function listDistinctAuthors(revisions: readonly Revision[], getAuthor: AuthorLookup): Author[] {
  const otherAuthors = revisions.map(({ id }) => getAuthor(`${id}/`));
  return uniq([
    getAuthor(),
    ...otherAuthors.sort((first, second) => compareNames(first.name, second.name)),
  ]);
}

export async function listAuthors(
  sql: SqlReader,
  caseId: string,
  ownName: string | null,
): Promise<Author[]> {
  const revisions = await listRevisions(sql, caseId);
  return listDistinctAuthors(revisions, createAuthorLookup(revisions, ownName));
}

interface AuthorRecords {
  revisions: Revision[];
  rows: VersionRow[];
}

/** Returns plain data, which stays the same object when a query reloads it unchanged. */
export async function loadAuthorRecords(
  sql: SqlReader,
  transcriptId: string,
): Promise<AuthorRecords> {
  const revisions = await listTranscriptRevisions(sql, transcriptId);
  const hasOtherAuthors = revisions.some(({ isLocal }) => !isLocal);
  return {
    revisions,
    rows: hasOtherAuthors ? await listTranscriptVersionRows(sql, transcriptId) : [],
  };
}

export async function loadAuthorIndex(
  sql: SqlReader,
  transcriptId: string,
  ownName: string | null,
): Promise<AuthorIndex> {
  return createAuthorIndex(await loadAuthorRecords(sql, transcriptId), ownName);
}

export function createAuthorIndex(
  { revisions, rows }: AuthorRecords,
  ownName: string | null,
): AuthorIndex {
  const getAuthor = createAuthorLookup(revisions, ownName);
  const authors = listDistinctAuthors(revisions, getAuthor);
  const contentById = new Map(rows.map(({ recordId, content }) => [recordId, content]));

  function getAuthorship({ id, kind, note }: Annotation): Authorship {
    const version = JSON.parse(contentById.get(id) ?? 'null') as RecordVersion | null;
    const field = kind === 'designation' ? 'note' : 'text';
    // A note that differs from its last version has been edited in this copy.
    const isVersioned = version?.fingerprints?.[field] === computeFingerprint(field, note);
    return {
      author: getAuthor(version?.origins[0]),
      noteAuthor: note ? getAuthor(isVersioned ? version?.fields[field]?.[0] : undefined) : null,
    };
  }
  return { authors, getAuthorship };
}

/** Keeps the annotations whose author or note author has `authorKey`, or all if it is null. */
export function filterByAuthor<Item extends Annotation>(
  annotations: readonly Item[],
  { getAuthorship }: AuthorIndex,
  authorKey: string | null,
): readonly Item[] {
  if (authorKey === null) return annotations;
  return annotations.filter((annotation) => {
    const { author, noteAuthor } = getAuthorship(annotation);
    return author.key === authorKey || noteAuthor?.key === authorKey;
  });
}
