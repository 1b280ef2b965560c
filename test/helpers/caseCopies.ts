import { listReplacedVersions } from '@/data/repositories/replacedVersionRepository';
import { loadCaseContents } from '@/features/case-package/caseContents';
import { importCasePackage } from '@/features/case-package/importCasePackage';
import { openCasePackage } from '@/features/case-package/openCasePackage';
import { createCase } from '@/features/cases/caseActions';
import { applyMerge } from '@/features/merging/applyMerge';
import { summarizeMerge } from '@/features/merging/describeMerge';
import { readIncomingCase } from '@/features/merging/incomingCase';
import { computeMerge, planMerge } from '@/features/merging/planMerge';
import { getRecordType, indexRecords, RECORD_TYPES } from '@/features/merging/recordTypes';
import { applyReplacement } from '@/features/transcript-replace/applyReplacement';
import { planReplacement, planRestoration } from '@/features/transcript-replace/planReplacement';
import { addCompleteCase, exportPackageBytes } from './casePackages';
import { addMarkup, buildTranscriptText } from './fixtures';
import { createPickedFile } from './importFiles';
import { createTestData } from './testData';

// A copy is `{ data, caseId, author }`: one case on one person's device.

export function exportCopy({ data, caseId, author }, options = {}) {
  return exportPackageBytes(data, caseId, { type: 'reviewFile', author, ...options });
}

export async function openBytes(data, bytes) {
  return openCasePackage(data, (await createPickedFile(data, 'review.zip', bytes)).uri);
}

/** Imports a package of `copy` on a new device. */
export async function createCopy(copy, author, options = {}) {
  const data = await createTestData();
  const bytes = await exportCopy(copy, { type: 'casePackage', ...options });
  const { id } = await importCasePackage(data, await openBytes(data, bytes), 'Smith v. Acme');
  return { data, caseId: id, author };
}

export async function previewMerge({ data, caseId, author }, bytes) {
  const incoming = await readIncomingCase(data, await openBytes(data, bytes));
  const plan = await planMerge(data, caseId, incoming, author);
  const result = await computeMerge(plan);
  return { plan, result, summary: await summarizeMerge(plan, result) };
}

/** `choose(conflict)` and `resolve(movedRange)` return a decision, or undefined for the default. */
export async function mergeBytes(copy, bytes, { choose, resolve } = {}) {
  const preview = await previewMerge(copy, bytes);
  const { plan } = preview;
  const choices = new Map(
    preview.result.conflicts.map((item) => [item.id, choose?.(item) ?? item.defaultChoice]),
  );
  const resolutions = new Map(plan.movedRanges.map((item) => [item.record.id, resolve?.(item)]));
  const undo = await applyMerge(
    copy.data,
    plan,
    await computeMerge(plan, { choices, resolutions }),
  );
  return { ...preview, choices, undo };
}

export async function sendReview(sender, recipient, { choose, resolve, ...options } = {}) {
  return mergeBytes(recipient, await exportCopy(sender, options), { choose, resolve });
}

/** Accepts each suggested range, and deletes the ranges that have none. */
function applyWithSuggestions(data, plan) {
  const resolutions = plan.matches.map(({ record, match }) => [record.id, match.range ?? 'delete']);
  return applyReplacement(data, plan, new Map(resolutions));
}

export async function replaceText({ data }, transcriptId, pages) {
  const file = await createPickedFile(data, 'final.txt', buildTranscriptText(pages));
  await applyWithSuggestions(data, await planReplacement(data, transcriptId, file));
}

/** Undoes the last Replace, if there was one. */
export async function restoreText({ data }, transcriptId) {
  const [version] = await listReplacedVersions(data.database, transcriptId);
  if (version) await applyWithSuggestions(data, await planRestoration(data, version));
}

export function loadCopy({ data, caseId }) {
  return loadCaseContents(data, caseId);
}

/** Returns the merged fields of every record, with the content of its target for each reference. */
export async function describeCopy(copy) {
  const contents = await loadCopy(copy);
  const recordById = indexRecords(contents);
  function describeRecord(list, record, hasArrays) {
    const fields = getRecordType(list).mergedFields.map(([field, { target }]) => {
      const value = record[field];
      if (!target || value === null) return [field, value];
      if (!Array.isArray(value))
        return [field, describeRecord(target, recordById.get(value), false)];
      const targets = hasArrays
        ? value.map((id) => describeRecord(target, recordById.get(id), false))
        : [];
      return [field, targets.map((item) => JSON.stringify(item)).sort()];
    });
    return { kind: record.kind, ...Object.fromEntries(fields) };
  }
  return Object.fromEntries(
    RECORD_TYPES.map(({ list }) => [
      list,
      contents[list].map((record) => JSON.stringify(describeRecord(list, record, true))).sort(),
    ]),
  );
}

/** Returns the copy of a lawyer whose case has one record of every kind. */
export async function createLawyerCopy() {
  const data = await createTestData();
  return { data, caseId: (await addCompleteCase(data)).caseId, author: 'Mara Reyes' };
}

export async function createEmptyCopy(author) {
  const data = await createTestData();
  return { data, caseId: (await createCase(data, 'Empty')).id, author };
}

export async function findDoe(copy) {
  return (await loadCopy(copy)).transcripts.find(({ deponent }) => deponent === 'J. Doe');
}

export async function addNote(copy, citation, text) {
  return addMarkup(copy.data, (await findDoe(copy)).id, 'note', citation, text);
}

export async function replaceDoe(copy, pages) {
  await replaceText(copy, (await findDoe(copy)).id, pages);
}

export function renumberPages(pages) {
  return pages.map((page) => ({ ...page, page: page.page + 100 }));
}
