import { createHash } from 'node:crypto';
import JSZip from 'jszip';
import { getPages } from '@/data/repositories/transcriptTextRepository';
import { loadCaseForExport } from '@/features/merging/packageHistory';
import { computeChecksum } from '@/features/case-package/checksums';
import { importCasePackage } from '@/features/case-package/importCasePackage';
import { openCasePackage } from '@/features/case-package/openCasePackage';
import { createCase } from '@/features/cases/caseActions';
import { buildOutput } from '@/features/outputs/outputs';
import { insertFolderItems, insertFolders } from '@/data/repositories/folderRepository';
import { addDesignation, addIssueCode, addMarkup, addTranscript, buildPages } from './fixtures';
import { addExhibit, createPickedFile, PDF_CONTENT } from './importFiles';

/**
 * Adds a case with every kind of record. Text that only the team may receive contains
 * `PRIVATE`, and everything about the second witness contains `Lindqvist`.
 */
export async function addCompleteCase(data, name = 'Smith v. Acme') {
  const { id: caseId } = await createCase(data, name);
  const doe = await addTranscript(data, caseId, {
    volume: 2,
    pages: buildPages({ textByPosition: { '2:3': 'Q.  Was there written notice?' } }),
  });
  const lindqvist = await addTranscript(data, caseId, {
    deponent: 'Nils Lindqvist',
    date: '2026-03-18',
    sourceFileName: 'Lindqvist.txt',
    pages: buildPages({ firstPage: 509, textByPosition: { '509:2': 'A.  I am Lindqvist.' } }),
  });
  const addCode = (fields) => addIssueCode(data, caseId, fields);
  const notice = await addCode({ name: 'Notice', description: 'PRIVATE theory' });
  const scoped = await addCode({ name: 'Lindqvist bias', transcriptId: lindqvist.id });
  await addCode({ name: 'Lindqvist follow-up' });
  const affirmative = await addCode({
    name: 'PRIVATE draft set',
    trialSet: { partyName: 'PRIVATE party', kind: 'affirmative' },
  });
  const counter = await addCode({
    name: 'PRIVATE counters',
    trialSet: { partyName: 'PRIVATE opponent', kind: 'counter' },
  });

  await addDesignation(data, doe.id, notice.id, '1:24-2:4', {
    note: 'PRIVATE note',
    flagged: true,
  });
  await addDesignation(data, doe.id, notice.id, '3:1', {
    objections: ['PRIVATE former objection'],
  });
  await addDesignation(data, lindqvist.id, scoped.id, '509:1-509:2', { note: 'PRIVATE Lindqvist' });
  const offered = await addDesignation(data, doe.id, affirmative.id, '2:5-2:8', {
    objections: ['PRIVATE hearsay'],
    response: 'PRIVATE response',
    ruling: 'sustained',
  });
  await addDesignation(data, doe.id, counter.id, '2:9-2:10', { answeredIds: [offered.id] });
  await addMarkup(data, doe.id, 'highlight', '1:2');
  await addMarkup(data, doe.id, 'underline', '1:3-1:4');
  await addMarkup(data, doe.id, 'flag', '1:5');
  await addMarkup(data, doe.id, 'note', '1:6', 'PRIVATE margin note');
  await addMarkup(data, lindqvist.id, 'highlight', '510:1');

  await addExhibit(data, caseId, 'Exhibit 7 · Report', doe.id, `${PDF_CONTENT}report`);
  await addExhibit(data, caseId, 'Exhibit 1 · Lindqvist log', lindqvist.id, `${PDF_CONTENT}log`);
  await addExhibit(data, caseId, 'Exhibit 2 · Lindqvist contract', null, `${PDF_CONTENT}contract`);

  const [parentId, childId] = [data.generateId(), data.generateId()];
  await data.database.write(async (transaction) => {
    await insertFolders(transaction, [
      { id: parentId, caseId, name: 'Doe against Lindqvist', parentId: null, sortOrder: 1 },
      { id: childId, caseId, name: 'Reply', parentId, sortOrder: 0 },
    ]);
    await insertFolderItems(transaction, [
      { folderId: parentId, transcriptId: doe.id },
      { folderId: childId, transcriptId: doe.id },
      { folderId: childId, transcriptId: lindqvist.id },
    ]);
  });
  return { caseId, doe, lindqvist };
}

/** `selection` overrides the default: the whole case, for the team. */
export async function exportPackage(data, caseId, { signal, onProgress, ...selection } = {}) {
  const caseContents = await loadCaseForExport(data, caseId);
  const request = {
    type: 'casePackage',
    author: 'Mara Reyes',
    caseContents,
    audience: 'team',
    transcriptId: null,
    ...selection,
  };
  return buildOutput(data, request, { signal, onProgress });
}

export async function exportPackageBytes(data, caseId, options) {
  return data.files.fileSystem.readBytes((await exportPackage(data, caseId, options)).uri);
}

export async function importPackageBytes(data, bytes, progressOptions) {
  const { uri } = await createPickedFile(data, 'package.zip', bytes);
  const casePackage = await openCasePackage(data, uri);
  return importCasePackage(data, casePackage, casePackage.manifest.caseName, progressOptions);
}

/** Returns a package, with valid checksums, after `edit` has changed case.json or the entries. */
export async function editPackage(bytes, edit) {
  const zip = await JSZip.loadAsync(bytes);
  const manifest = JSON.parse(await zip.file('case.json').async('string'));
  await edit(manifest, zip);
  zip.file('case.json', JSON.stringify(manifest));
  const checksums = await Promise.all(
    Object.values(zip.files).map(async (entry) =>
      computeChecksum(entry.name, await entry.async('uint8array')),
    ),
  );
  return zip
    .file('checksums.json', JSON.stringify(checksums))
    .generateAsync({ type: 'uint8array' });
}

const ROW_CONDITIONS = {
  transcripts: 'case_id = ?',
  witnesses: 'case_id = ?',
  examinations: 'transcript_id IN (SELECT id FROM transcripts WHERE case_id = ?)',
  folders: 'case_id = ?',
  folder_items: 'folder_id IN (SELECT id FROM folders WHERE case_id = ?)',
  issue_codes: 'case_id = ?',
  designations: 'transcript_id IN (SELECT id FROM transcripts WHERE case_id = ?)',
  counter_links: `counter_id IN (
    SELECT id FROM designations WHERE issue_code_id IN (SELECT id FROM issue_codes WHERE case_id = ?))`,
  markups: 'transcript_id IN (SELECT id FROM transcripts WHERE case_id = ?)',
  restrictions: 'transcript_id IN (SELECT id FROM transcripts WHERE case_id = ?)',
  errata: 'transcript_id IN (SELECT id FROM transcripts WHERE case_id = ?)',
  exhibits: 'case_id = ?',
};

/**
 * Reads every column of a case in a form that two databases can compare: a reference becomes the
 * row that it refers to, and a file path becomes the hash of the file. A column that a package
 * does not carry therefore fails the comparison.
 */
export async function readComparableCase(data, caseId) {
  const computeHash = (content) => createHash('sha256').update(content).digest('hex');
  const rowsByTable = {};
  for (const [table, condition] of Object.entries(ROW_CONDITIONS)) {
    const rows = await data.database.getAll(`SELECT * FROM ${table} WHERE ${condition}`, [caseId]);
    for (const row of rows) {
      if (table === 'transcripts') {
        row.pages = computeHash(JSON.stringify(await getPages(data.database, row.id)));
      }
      if (!row.file_path) continue;
      row.file_path = computeHash(
        await data.files.fileSystem.readBytes(data.files.getUri(row.file_path)),
      );
    }
    rowsByTable[table] = rows;
  }
  const rowById = new Map(
    Object.values(rowsByTable).flatMap((rows) => rows.map((row) => [row.id, row])),
  );
  const expandRow = ({ id, key, case_id, ...columns }) =>
    Object.fromEntries(
      Object.entries(columns).map(([column, value]) => [
        column,
        column.endsWith('_id') && value !== null ? expandRow(rowById.get(value)) : value,
      ]),
    );
  const compareRows = (first, second) => (JSON.stringify(first) < JSON.stringify(second) ? -1 : 1);
  return Object.fromEntries(
    Object.entries(rowsByTable).map(([table, rows]) => [
      table,
      rows.map(expandRow).sort(compareRows),
    ]),
  );
}
