import { MAX_ISSUE_CODE_NAME_LENGTH, type IssueCode } from '@/data/core/entities';
import { UserFacingError } from '@/data/core/errors';
import { collapseWhitespace, findNameError, getNameKey } from '@/data/core/names';
import type { DataContext } from '@/data/dataContext';
import type { SqlReader } from '@/data/database/Database';
import { listDesignationsOfCode } from '@/data/repositories/designationRepository';
import {
  deleteIssueCodeRow,
  getIssueCode,
  insertIssueCodes,
  listIssueCodes,
  listTranscriptIdsOfCode,
  updateIssueCode,
  type IssueCodeFields,
  type IssueCodeWithUsage,
} from '@/data/repositories/issueCodeRepository';
import { getTranscript } from '@/data/repositories/transcriptRepository';
import { formatTranscriptLabel } from '@/features/transcripts/transcriptLabels';
import { t } from '@/i18n';
import {
  moveDesignations,
  removeDesignations,
  revertDesignations,
} from '@/features/annotations/designationWrites';

export type IssueCodeFieldName = 'name' | 'scope' | 'partyName';

/** `fieldName` identifies the form field that shows `userMessage`. */
export class IssueCodeFieldError extends UserFacingError {
  constructor(
    readonly fieldName: IssueCodeFieldName,
    message: string,
    userMessage: string,
  ) {
    super(message, userMessage);
  }
}

function normalizeFields(fields: IssueCodeFields): IssueCodeFields {
  const name = collapseWhitespace(fields.name);
  const nameError = findNameError(name, MAX_ISSUE_CODE_NAME_LENGTH);
  if (nameError) throw new IssueCodeFieldError('name', nameError.message, nameError.userMessage);
  const trialSet = fields.trialSet && {
    ...fields.trialSet,
    partyName: collapseWhitespace(fields.trialSet.partyName),
  };
  if (trialSet?.partyName === '') {
    throw new IssueCodeFieldError(
      'partyName',
      'Invalid trialSet: partyName is empty',
      t('issueCodes.errors.partyRequired'),
    );
  }
  const { transcriptId, color, description } = fields;
  return { name, transcriptId, color, description: description?.trim() || null, trialSet };
}

/** Throws if another code that can appear in the same picker has the name of `issueCode`. */
async function assertUniqueName(sql: SqlReader, issueCode: IssueCode): Promise<void> {
  const nameKey = getNameKey(issueCode.name);
  const visibleCodes = await listIssueCodes(sql, issueCode.caseId, issueCode.transcriptId);
  const conflict = visibleCodes.find(
    ({ id, name }) => id !== issueCode.id && getNameKey(name) === nameKey,
  );
  if (!conflict) return;
  const owner =
    issueCode.transcriptId === null && conflict.transcriptId !== null
      ? await getTranscript(sql, conflict.transcriptId)
      : null;
  throw new IssueCodeFieldError(
    'name',
    `Duplicate issue code name: issueCodeId ${conflict.id} has the same name`,
    t(owner ? 'issueCodes.errors.nameUsedInTranscript' : 'issueCodes.errors.nameUsed', {
      name: conflict.name,
      transcript: owner && formatTranscriptLabel(owner),
    }),
  );
}

async function assertDesignationsInScope(sql: SqlReader, issueCode: IssueCode): Promise<void> {
  if (issueCode.transcriptId === null) return;
  const transcriptIds = await listTranscriptIdsOfCode(sql, issueCode.id);
  const count = transcriptIds.filter(
    (transcriptId) => transcriptId !== issueCode.transcriptId,
  ).length;
  if (count === 0) return;
  throw new IssueCodeFieldError(
    'scope',
    `Invalid scope: issueCodeId ${issueCode.id} is used in ${count} other transcripts`,
    t('issueCodes.errors.usedElsewhere', { count }),
  );
}

export function createIssueCode(
  data: DataContext,
  caseId: string,
  fields: IssueCodeFields,
): Promise<IssueCode> {
  return data.database.write(async (transaction) => {
    const issueCode = { ...normalizeFields(fields), id: data.generateId(), caseId };
    await assertUniqueName(transaction, issueCode);
    await insertIssueCodes(transaction, [issueCode]);
    return issueCode;
  });
}

export function editIssueCode(
  data: DataContext,
  issueCodeId: string,
  fields: IssueCodeFields,
): Promise<IssueCode> {
  return data.database.write(async (transaction) => {
    const issueCode = {
      ...(await getIssueCode(transaction, issueCodeId)),
      ...normalizeFields(fields),
    };
    await assertUniqueName(transaction, issueCode);
    await assertDesignationsInScope(transaction, issueCode);
    await updateIssueCode(transaction, issueCodeId, issueCode);
    return issueCode;
  });
}

/** Lists the other codes that are valid in every transcript in which this code is used. */
export async function listReassignmentTargets(
  sql: SqlReader,
  issueCodeId: string,
): Promise<IssueCodeWithUsage[]> {
  const { caseId } = await getIssueCode(sql, issueCodeId);
  const transcriptIds = await listTranscriptIdsOfCode(sql, issueCodeId);
  return (await listIssueCodes(sql, caseId)).filter(
    ({ id, transcriptId }) =>
      id !== issueCodeId &&
      (transcriptId === null || transcriptIds.every((usedId) => usedId === transcriptId)),
  );
}

/**
 * Deletes a code. Its designations move to `targetCodeId`, where identical ones are combined, or
 * without one are deleted with it. Returns the function that restores the code and its designations.
 */
export async function deleteIssueCode(
  data: DataContext,
  issueCodeId: string,
  targetCodeId: string | null,
): Promise<() => Promise<void>> {
  const { issueCode, diff } = await data.database.write(async (transaction) => {
    const ids = (await listDesignationsOfCode(transaction, issueCodeId)).map(({ id }) => id);
    const deletedState = {
      issueCode: await getIssueCode(transaction, issueCodeId),
      diff: await (targetCodeId === null
        ? removeDesignations(transaction, ids)
        : moveDesignations(
            transaction,
            ids.map((id) => ({ id, issueCodeId: targetCodeId })),
          )),
    };
    await deleteIssueCodeRow(transaction, issueCodeId);
    return deletedState;
  });
  return () =>
    data.database.write(async (transaction) => {
      await assertUniqueName(transaction, issueCode);
      await insertIssueCodes(transaction, [issueCode]);
      await revertDesignations(transaction, diff);
    });
}
