import { getNameKey } from '@/data/core/names';
import type { SqlReader } from '@/data/database/Database';
import {
  listRevisions,
  listVersionRows,
  type Revision,
} from '@/data/repositories/historyRepository';
import type { Annotation } from '@/features/annotations/annotations';
import { t } from '@/i18n';
import { computeFingerprint, getRevisionId, type RecordVersion } from './versions';

export interface Author {
  /** Equal for the same person throughout a case. */
  key: string;
  name: string;
  /** `unknown` stands for everyone whose name a file withheld or could not hold. */
  kind: 'own' | 'other' | 'unknown';
}

/** Returns the author of an edit, and the same object for the same person. No edit means the user. */
export type AuthorLookup = (editId?: string) => Author;

export function createAuthorLookup(
  revisions: readonly Revision[],
  ownName: string | null,
): AuthorLookup {
  const own: Author = { key: 'own', name: ownName ?? t('merging.authors.own'), kind: 'own' };
  const unknown: Author = { key: 'unknown', name: t('merging.authors.unknown'), kind: 'unknown' };
  const authorByKey = new Map(ownName === null ? [] : [[`name ${getNameKey(ownName)}`, own]]);
  const authorByRevisionId = new Map<string, Author>();
  for (const { id, author: name, isLocal } of revisions) {
    if (isLocal) authorByRevisionId.set(id, own);
    if (isLocal || name === null) continue;
    const key = `name ${getNameKey(name)}`;
    const author = authorByKey.get(key) ?? { key, name, kind: 'other' };
    authorByKey.set(key, author);
    authorByRevisionId.set(id, author);
  }
  return (editId) => (editId ? (authorByRevisionId.get(getRevisionId(editId)) ?? unknown) : own);
}

export interface Authorship {
  author: Author;
  /** Null without a note. */
  noteAuthor: Author | null;
}

/** Returns who made an annotation and its note, or null if the case has only the user's work. */
export type AuthorshipLookup = ((annotation: Annotation) => Authorship) | null;

export async function loadAuthorship(
  sql: SqlReader,
  caseId: string,
  transcriptId: string,
  ownName: string | null,
): Promise<AuthorshipLookup> {
  const revisions = await listRevisions(sql, caseId);
  const getAuthor = createAuthorLookup(revisions, ownName);
  if (revisions.every(({ id }) => getAuthor(`${id}/`).kind === 'own')) return null;

  const rows = await listVersionRows(sql, caseId, transcriptId);
  const contentById = new Map(rows.map(({ recordId, content }) => [recordId, content]));
  return ({ id, kind, note }) => {
    const version = JSON.parse(contentById.get(id) ?? 'null') as RecordVersion | null;
    const field = kind === 'designation' ? 'note' : 'text';
    // A note that differs from its last version was written here since.
    const isVersioned = version?.fingerprints?.[field] === computeFingerprint(field, note);
    return {
      author: getAuthor(version?.origins[0]),
      noteAuthor: note ? getAuthor(isVersioned ? version?.fields[field]?.[0] : undefined) : null,
    };
  };
}
