import type { TranscriptDetails } from '@/data/core/entities';
import { UserFacingError } from '@/data/core/errors';
import { compareLineRanges } from '@/data/ranges/lineRange';
import { createYieldPoint } from '@/data/core/progress';
import { countLines } from '@/data/core/transcriptText';
import type { DataContext } from '@/data/dataContext';
import type { SqlTransaction } from '@/data/database/Database';
import { deleteDesignationRows } from '@/data/repositories/designationRepository';
import { deleteMarkupRow, updateMarkup } from '@/data/repositories/markupRepository';
import { getTranscript, updateTranscript } from '@/data/repositories/transcriptRepository';
import {
  deleteTranscriptText,
  insertTranscriptText,
} from '@/data/repositories/transcriptTextRepository';
import { t } from '@/i18n';
import { isDesignation, listAnnotations } from '@/features/annotations/annotations';
import { moveDesignations, type DesignationMove } from '@/features/annotations/designationWrites';
import { getWitnessSpelling } from '@/features/transcripts/witnessNames';
import type { ReplacementPlan } from './planReplacement';
import { getOutcome, type ResolutionsById } from './resolutions';

/**
 * Replaces the text and moves every range in one transaction. The transcript and its annotations keep
 * their ids, so folders, exhibits, issue codes, objections and counter links need no change.
 */
export async function applyReplacement(
  data: DataContext,
  plan: ReplacementPlan,
  resolutions: ResolutionsById,
  details?: TranscriptDetails,
): Promise<void> {
  const { id, caseId, filePath: previousFilePath } = plan.transcript;
  await data.files.writeWithRollback(async (createFilePath) => {
    const filePath = createFilePath('txt');
    await data.files.fileSystem.writeBytes(data.files.getUri(filePath), plan.sourceBytes);
    await data.database.write(async (transaction) => {
      await assertPlanIsCurrent(transaction, plan);
      await moveAnnotations(transaction, plan, resolutions);
      await deleteTranscriptText(transaction, id);
      await insertTranscriptText(transaction, id, plan.pages);
      const { lastPosition } = await getTranscript(transaction, id);
      await updateTranscript(transaction, id, {
        ...(details && {
          ...details,
          deponent: await getWitnessSpelling(transaction, caseId, details.deponent),
        }),
        sourceFileName: plan.sourceFileName,
        filePath,
        pageCount: plan.pages.length,
        lineCount: countLines(plan.pages),
        importedAt: new Date().toISOString(),
        lastPosition: lastPosition && (plan.alignment?.mapPosition(lastPosition) ?? lastPosition),
      });
    });
  });
  await data.files.deleteFiles([previousFilePath]);
}

/** An annotation that the plan does not know would stay at its old citation, on different words. */
async function assertPlanIsCurrent(
  transaction: SqlTransaction,
  plan: ReplacementPlan,
): Promise<void> {
  const transcript = await getTranscript(transaction, plan.transcript.id);
  const annotations = await listAnnotations(transaction, transcript);
  const plannedRanges = new Map(
    plan.matches.map(({ annotation }) => [annotation.id, annotation.range]),
  );
  const isCurrent =
    transcript.filePath === plan.transcript.filePath &&
    annotations.length === plannedRanges.size &&
    annotations.every(({ id, range }) => {
      const plannedRange = plannedRanges.get(id);
      return plannedRange && compareLineRanges(plannedRange, range) === 0;
    });
  if (isCurrent) return;
  throw new UserFacingError(
    `Transcript ${transcript.id} changed after the replacement was planned`,
    t('replace.errors.outdated'),
  );
}

async function moveAnnotations(
  transaction: SqlTransaction,
  { matches }: ReplacementPlan,
  resolutions: ResolutionsById,
): Promise<void> {
  const yieldIfDue = createYieldPoint();
  const moves: DesignationMove[] = [];
  for (const item of matches) {
    const { annotation } = item;
    const outcome = getOutcome(item, resolutions);
    if (outcome === null) throw new Error(`Annotation ${annotation.id} has no resolution`);
    if (outcome === 'delete') {
      await (isDesignation(annotation)
        ? deleteDesignationRows(transaction, [annotation.id])
        : deleteMarkupRow(transaction, annotation.id));
    } else if (compareLineRanges(outcome, annotation.range) !== 0) {
      if (isDesignation(annotation)) moves.push({ id: annotation.id, range: outcome });
      else await updateMarkup(transaction, annotation.id, { range: outcome });
    }
    await yieldIfDue();
  }
  await moveDesignations(transaction, moves);
}
