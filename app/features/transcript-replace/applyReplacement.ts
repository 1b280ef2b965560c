import { isEqual, mapValues, pick } from 'es-toolkit';
import type { Transcript, TranscriptDetails } from '@/data/core/entities';
import { UserFacingError } from '@/data/core/errors';
import { countLines } from '@/data/core/transcriptText';
import type { DataContext } from '@/data/dataContext';
import type { SqlTransaction } from '@/data/database/Database';
import { compareLineRanges } from '@/data/ranges/lineRange';
import { moveRangeFingerprints } from '@/data/repositories/historyRepository';
import { RANGE_TABLES, type RangeChanges } from '@/data/repositories/rangeTables';
import { listPageTimes, setLineTimes } from '@/data/repositories/recordingRepository';
import {
  deleteReplacedVersionRow,
  insertReplacedVersion,
  type ReplacedVersion,
  type UndoLog,
} from '@/data/repositories/replacedVersionRepository';
import { getTranscript, updateTranscript } from '@/data/repositories/transcriptRepository';
import {
  deleteTranscriptText,
  insertTranscriptText,
} from '@/data/repositories/transcriptTextRepository';
import { markCitationsOutdated } from '@/features/citations/typedCitations';
import { loadTestimonyStatus } from '@/features/testimony/TestimonyStatus';
import { writeTranscriptDetails } from '@/features/transcripts/updateTranscriptDetails';
import { listRemovedRanges, storeExaminations } from '@/features/witnesses/storeExaminations';
import { t } from '@/i18n';
import { keepDroppedLegends } from './keepDroppedLegends';
import type { ReplacementPlan } from './planReplacement';
import { listRangeRecords, RANGE_HANDLERS } from './rangeHandlers';
import { getOutcome, type ResolutionsById } from './resolutions';

/**
 * Replaces the text and moves every range in one transaction, and returns the version that it
 * supersedes. The transcript and its ranges keep their ids, so folders, exhibits and issue codes
 * need no change.
 */
export function applyReplacement(
  { database, files, generateId }: DataContext,
  plan: ReplacementPlan,
  resolutions: ResolutionsById,
): Promise<ReplacedVersion> {
  const { source, oldText, newText, alignment } = plan;
  return files.writeWithRollback(async (createFilePath) => {
    const now = new Date().toISOString();
    const { filePath, importedAt } =
      source.kind === 'file'
        ? { filePath: createFilePath('txt'), importedAt: now }
        : source.version;
    if (source.kind === 'file')
      await files.fileSystem.writeBytes(files.getUri(filePath), source.bytes);

    return database.write(async (transaction) => {
      const transcript = await getTranscript(transaction, plan.transcript.id);
      const { id, lastPosition } = transcript;
      await assertPlanIsCurrent(transaction, plan, transcript);
      if (
        source.kind === 'replacedVersion' &&
        !(await deleteReplacedVersionRow(transaction, source.version.id))
      ) {
        throw createOutdatedError(transcript);
      }

      const removedRanges = await listRemovedRanges(transaction, transcript);
      const newDetails = getNewDetails(transcript, source);
      await writeTranscriptDetails(transaction, generateId, transcript, newDetails);
      const details = getDetails(await getTranscript(transaction, id));
      const replacedVersion = {
        ...pick(transcript, ['sourceFileName', 'filePath', 'pageCount', 'importedAt']),
        id: generateId(),
        transcriptId: id,
        textHash: oldText.textHash,
        replacedAt: now,
      };
      await insertReplacedVersion(transaction, replacedVersion, oldText.pages, {
        successorHash: newText.textHash,
        details: { before: getDetails(transcript), after: details },
        lineTimes: pick(plan.lineTimes, ['before', 'after']),
        ...(await moveRanges(transaction, plan, resolutions)),
      });
      await setLineTimes(transaction, id, plan.lineTimes.lineTimes);

      const { printedLegends } = await loadTestimonyStatus(transaction, id);
      await markCitationsOutdated(transaction, transcript, oldText.textHash, newText.textHash);
      await deleteTranscriptText(transaction, id);
      const newPages = await insertTranscriptText(transaction, id, newText.pages);
      if (source.kind === 'file')
        await keepDroppedLegends(transaction, plan, printedLegends, generateId);
      await updateTranscript(transaction, id, {
        sourceFileName: source.fileName,
        filePath,
        importedAt,
        pageCount: newText.pages.length,
        lineCount: countLines(newText.pages),
        lastPosition: lastPosition && (alignment?.mapPosition(lastPosition) ?? lastPosition),
      });
      const mappedRanges = removedRanges.map((range) => alignment?.mapRange(range) ?? range);
      await storeExaminations(transaction, generateId, id, mappedRanges, newPages);
      return replacedVersion;
    });
  });
}

/** Deletes a replaced version with its file. The Replace that superseded it can then not be undone. */
export async function deleteReplacedVersion(
  { database, files }: DataContext,
  version: ReplacedVersion,
): Promise<void> {
  const isDeleted = await database.write((transaction) =>
    deleteReplacedVersionRow(transaction, version.id),
  );
  // If the version was restored in the meantime, its file is the transcript's again.
  if (isDeleted) await files.deleteFiles([version.filePath]);
  // The version is deleted even if truncateLog fails, and start-up calls it again.
  await database.truncateLog().catch(() => undefined);
}

function getDetails(details: TranscriptDetails): TranscriptDetails {
  return pick(details, ['deponent', 'date', 'volume', 'proceeding']);
}

/** A restoration reverts each detail that its Replace changed, unless the user has edited it since. */
function getNewDetails(
  transcript: Transcript,
  source: ReplacementPlan['source'],
): TranscriptDetails {
  if (source.kind === 'file') return getDetails(source.details ?? transcript);
  const { before, after } = source.undoLog.details;
  return mapValues(getDetails(transcript), (value, field) =>
    value === after[field] ? before[field] : value,
  ) as TranscriptDetails;
}

function createOutdatedError({ id }: Transcript): UserFacingError {
  return new UserFacingError(
    `The transcript with id ${id} changed after the replacement was planned`,
    t('replace.errors.outdated'),
  );
}

/** Throws if the text, times or ranges changed after `plan` was made: a new range would not be moved. */
async function assertPlanIsCurrent(
  transaction: SqlTransaction,
  plan: ReplacementPlan,
  transcript: Transcript,
): Promise<void> {
  const records = await listRangeRecords(transaction, transcript);
  const plannedRanges = new Map(plan.matches.map(({ record }) => [record.id, record.range]));
  const isCurrent =
    transcript.textVersion === plan.transcript.textVersion &&
    isEqual(await listPageTimes(transaction, transcript.id), plan.lineTimes.before) &&
    records.length === plannedRanges.size &&
    records.every(({ id, range }) => {
      const plannedRange = plannedRanges.get(id);
      return plannedRange && compareLineRanges(plannedRange, range) === 0;
    });
  if (!isCurrent) throw createOutdatedError(transcript);
}

async function moveRanges(
  transaction: SqlTransaction,
  { transcript, source, matches, alignment }: ReplacementPlan,
  resolutions: ResolutionsById,
): Promise<Pick<UndoLog, 'ranges' | 'removedData'>> {
  const ranges: UndoLog['ranges'] = [];
  const matchedMoves: UndoLog['ranges'] = [];
  const removedData: UndoLog['removedData'] = {};
  for (const table of RANGE_TABLES) {
    const changes: RangeChanges = { moves: [], deletedIds: [] };
    for (const item of matches.filter(({ record }) => record.table === table)) {
      const { id, range } = item.record;
      const outcome = getOutcome(item, resolutions);
      if (outcome === null)
        throw new Error(`resolutions has no entry for id ${id} of table ${table}`);
      if (outcome === 'delete') {
        changes.deletedIds.push(id);
      } else {
        changes.moves.push({ id, range: outcome });
        const move = { id, before: range, after: outcome };
        ranges.push(move);
        if (isEqual(outcome, item.match.range)) matchedMoves.push(move);
      }
    }
    const restoredData = source.kind === 'file' ? undefined : source.undoLog.removedData[table];
    removedData[table] = await RANGE_HANDLERS[table].applyChanges(
      transaction,
      transcript,
      changes,
      restoredData,
      alignment,
    );
  }
  // A range that moves with its words is not a user's edit, so it must cause no merge conflict.
  await moveRangeFingerprints(transaction, matchedMoves);
  return { ranges, removedData };
}
