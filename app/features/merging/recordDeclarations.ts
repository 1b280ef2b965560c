import { str as computeCrc32 } from 'crc-32';
import { omit, pick, union, unionBy } from 'es-toolkit';
import { getDuplicateKey, RULING_PRECEDENCE } from '@/data/core/combineDesignations';
import { MAX_ISSUE_CODE_NAME_LENGTH, type Designation, type Markup } from '@/data/core/entities';
import { getNameKey, getWitnessKey } from '@/data/core/names';
import { MAX_OUTLINE_TITLE_LENGTH } from '@/data/core/outline';
import { formatCitation, hasOverlap } from '@/data/ranges/lineRange';
import { insertDesignations, upsertDesignations } from '@/data/repositories/designationRepository';
import { insertFolderItems } from '@/data/repositories/folderRepository';
import { insertIssueCodes, updateIssueCode } from '@/data/repositories/issueCodeRepository';
import { insertMediaFiles, insertPageTimes } from '@/data/repositories/recordingRepository';
import { insertTranscript, updateTranscript } from '@/data/repositories/transcriptRepository';
import { getAnnotationName } from '@/features/annotations/annotations';
import type { ListName } from '@/features/case-package/manifestSchema';
import { findMisplacedFolderIds } from '@/features/folders/folderHierarchy';
import { formatCorrection } from '@/features/testimony/errata';
import { formatTranscriptLabel } from '@/features/transcripts/transcriptLabels';
import { t } from '@/i18n';
import type { MergedField, Records, RecordType } from './recordType';

const PARAGRAPH_SEPARATOR = '\n\n';

/** Appends the paragraphs of `theirs` that `yours` lacks. */
function joinParagraphs(yours: string | null, theirs: string | null): string {
  const paragraphs = yours?.split(PARAGRAPH_SEPARATOR) ?? [];
  const additions = theirs?.split(PARAGRAPH_SEPARATOR).filter((text) => !paragraphs.includes(text));
  return [...paragraphs, ...(additions ?? [])].join(PARAGRAPH_SEPARATOR);
}

const NAME_SEPARATOR = ' / ';

/** Returns `Notice / Warnings`, or undefined if that exceeds `maxLength`. */
function joinNames(yours: string, theirs: string, maxLength = Infinity): string | undefined {
  const parts = [yours, theirs].flatMap((name) => name.split(NAME_SEPARATOR));
  const name = [...new Set(parts)].join(NAME_SEPARATOR);
  return [...name].length <= maxLength ? name : undefined;
}

/** "Keep both" joins two notes of one author, and stores another author's as a second note. */
const NOTE_FIELD: MergedField<Designation | Markup, string | null> = {
  combine: joinParagraphs,
  createSibling: (record, text) => ({
    list: 'markups',
    values: { ...pick(record, ['transcriptId', 'range', 'createdAt']), kind: 'note', text },
  }),
};

function isSameName(yours: string, theirs: string): boolean {
  return getNameKey(yours) === getNameKey(theirs);
}

/** How each list of a case merges. A list comes after the lists that it refers to. */
export const DECLARATIONS: { [List in ListName]: RecordType<Records[List][number]> } = {
  witnesses: {
    table: 'witnesses',
    existsOnlyIfUsed: true,
    fields: {
      id: 'fixed',
      caseId: 'fixed',
      name: { isEquivalent: (yours, theirs) => getWitnessKey(yours) === getWitnessKey(theirs) },
      citedName: {},
      distinctIds: { target: 'witnesses', combine: union, isSilent: true },
    },
    getContentKey: ({ name }) => getWitnessKey(name),
    isUnique: true,
    getLabel: ({ name }) => name,
  },

  transcripts: {
    table: 'transcripts',
    hasFile: true,
    fields: {
      id: 'fixed',
      caseId: 'fixed',
      deponent: 'fixed',
      // A deposition shows its witness's name, whereas a trial or a hearing shows this one.
      filedName: { isHidden: ({ witnessId }) => witnessId !== null, combine: joinNames },
      witnessId: { target: 'witnesses', isOptional: true },
      citedName: 'fixed',
      examinations: 'fixed',
      date: {},
      volume: {},
      proceeding: {},
      briefExhibit: {},
      sourceFileName: 'fixed',
      filePath: 'fixed',
      fileSize: 'fixed',
      pageCount: 'fixed',
      lineCount: 'fixed',
      importedAt: 'fixed',
      lastPosition: 'fixed',
      lastReadAt: 'fixed',
      duplicateNumber: 'fixed',
      textVersion: 'fixed',
    },
    async write(transaction, transcripts, storedIds) {
      for (const transcript of transcripts) {
        const { id } = transcript;
        await (storedIds.has(id)
          ? updateTranscript(transaction, id, omit(transcript, ['lastPosition', 'lastReadAt']))
          : insertTranscript(transaction, { ...transcript, lastPosition: null, lastReadAt: null }));
      }
    },
    getLabel: (transcript) => formatTranscriptLabel(transcript),
  },

  exhibits: {
    table: 'exhibits',
    hasFile: true,
    fields: {
      id: 'fixed',
      caseId: 'fixed',
      transcriptId: { target: 'transcripts', isOptional: true },
      label: { combine: joinNames, removeDetachedMark: (label) => label.replace(/^.*?: /, '') },
      filePath: 'fixed',
      fileSize: 'fixed',
      pageCount: 'fixed',
      addedAt: 'fixed',
    },
    getLabel: ({ label }) => label,
  },

  folders: {
    table: 'folders',
    fields: {
      id: 'fixed',
      caseId: 'fixed',
      name: { combine: joinNames, isEquivalent: isSameName },
      parentId: { target: 'folders' },
      sortOrder: { isSilent: true },
    },
    getContentKey: ({ parentId, name }) => `${parentId} ${getNameKey(name)}`,
    repair: ({ folders }) =>
      findMisplacedFolderIds(folders).map((id) => ({ id, changes: { parentId: null } })),
    getLabel: ({ name }) => name,
  },

  folderItems: {
    table: 'folder_items',
    keyFields: ['folderId', 'transcriptId'],
    fields: { folderId: { target: 'folders' }, transcriptId: { target: 'transcripts' } },
    getContentKey: ({ folderId, transcriptId }) => `${folderId} ${transcriptId}`,
    isUnique: true,
    write: insertFolderItems,
    getLabel: ({ folderId }, getTarget) => getTarget('folders', folderId).name,
  },

  issueCodes: {
    table: 'issue_codes',
    fields: {
      id: 'fixed',
      caseId: 'fixed',
      transcriptId: { target: 'transcripts' },
      name: {
        combine: (yours, theirs) => joinNames(yours, theirs, MAX_ISSUE_CODE_NAME_LENGTH),
        isEquivalent: isSameName,
      },
      color: { isSilent: true },
      description: { combine: joinParagraphs },
      trialSet: {
        isEquivalent: (yours, theirs) =>
          isSameName(yours?.partyName ?? '', theirs?.partyName ?? ''),
      },
    },
    getContentKey: ({ transcriptId, name, trialSet }) =>
      JSON.stringify([
        transcriptId,
        getNameKey(name),
        trialSet && [trialSet.kind, getNameKey(trialSet.partyName)],
      ]),
    isUnique: true,
    // A code that becomes a set is a new record, so another copy's private designations stay out of it.
    getIdentity: ({ trialSet }) => trialSet?.kind ?? 'private',
    // One copy limited the code to a transcript while the other used it elsewhere.
    repair({ issueCodes, designations }) {
      const scopeById = new Map(issueCodes.map(({ id, transcriptId }) => [id, transcriptId]));
      return designations
        .filter(
          (item) => (scopeById.get(item.issueCodeId) ?? item.transcriptId) !== item.transcriptId,
        )
        .map(({ issueCodeId }) => ({ id: issueCodeId, changes: { transcriptId: null } }));
    },
    async write(transaction, issueCodes, storedIds) {
      for (const code of issueCodes.filter(({ id }) => storedIds.has(id))) {
        await updateIssueCode(transaction, code.id, code);
      }
      await insertIssueCodes(
        transaction,
        issueCodes.filter(({ id }) => !storedIds.has(id)),
      );
    },
    getLabel: ({ name }) => name,
    getText: ({ description }) => description,
  },

  designations: {
    table: 'designations',
    fields: {
      id: 'fixed',
      transcriptId: { target: 'transcripts' },
      issueCodeId: { target: 'issueCodes' },
      range: {},
      note: NOTE_FIELD,
      flagged: { getRank: Number },
      objections: { combine: union },
      response: { combine: joinParagraphs },
      ruling: {
        getRank: (ruling) =>
          ruling ? RULING_PRECEDENCE.length - RULING_PRECEDENCE.indexOf(ruling) : 0,
      },
      answeredIds: { target: 'designations', combine: union },
      createdAt: 'fixed',
    },
    getContentKey: getDuplicateKey,
    isUnique: true,
    write: (transaction, designations, storedIds) =>
      designations.some(({ id }) => storedIds.has(id))
        ? upsertDesignations(transaction, designations)
        : insertDesignations(transaction, designations),
    getLabel: ({ issueCodeId }, getTarget) => getTarget('issueCodes', issueCodeId).name,
    getText: ({ note }) => note,
  },

  markups: {
    table: 'markups',
    fields: {
      id: 'fixed',
      transcriptId: { target: 'transcripts' },
      kind: 'fixed',
      range: {},
      text: NOTE_FIELD,
      createdAt: 'fixed',
    },
    getContentKey: ({ transcriptId, kind, range, text }) =>
      `${transcriptId} ${kind} ${formatCitation(range)} ${kind === 'note' ? text : ''}`,
    getLabel: (markup) => getAnnotationName({ ...markup, note: markup.text, flagged: false }),
    getText: ({ text }) => text,
  },

  restrictions: {
    table: 'restrictions',
    fields: {
      id: 'fixed',
      transcriptId: { target: 'transcripts' },
      level: { getRank: (level) => Number(level === 'attorneysEyesOnly') },
      // Conflicting ranges are both kept by default, so that no restricted line becomes unrestricted.
      range: {
        createSibling: (restriction, range) => ({
          list: 'restrictions',
          values: { ...restriction, range },
        }),
        getRank: (range) => Number(range === null),
      },
      createdAt: 'fixed',
    },
    getContentKey: ({ transcriptId, level, range }) =>
      `${transcriptId} ${level} ${range && formatCitation(range)}`,
    getLabel: ({ level }) => t(`testimony.levels.${level}`),
  },

  errata: {
    table: 'errata',
    fields: {
      id: 'fixed',
      transcriptId: { target: 'transcripts' },
      range: {},
      originalText: {},
      // No `combine`: two joined corrections would be text that the witness never wrote.
      correctedText: {
        createSibling: (erratum, correctedText) => ({
          list: 'errata',
          values: { ...erratum, correctedText },
        }),
      },
      reason: { combine: joinParagraphs },
      createdAt: 'fixed',
    },
    getContentKey: ({ transcriptId, range, originalText, correctedText }) =>
      JSON.stringify([transcriptId, formatCitation(range), originalText, correctedText]),
    // A new `originalText` is a new record, so it never gets another copy's `correctedText`.
    getIdentity: ({ originalText }) => String(computeCrc32(originalText)),
    getRequiredText: ({ originalText }) => originalText,
    getLabel: () => t('testimony.erratum.name'),
    getText: formatCorrection,
  },

  mediaFiles: {
    table: 'media_files',
    keyFields: ['transcriptId', 'fileIndex'],
    isPartOfRecording: true,
    fields: {
      transcriptId: { target: 'transcripts' },
      fileIndex: 'fixed',
      name: 'fixed',
      size: 'fixed',
      durationMs: 'fixed',
      hasVideo: 'fixed',
      filePath: 'fixed',
    },
    getContentKey: ({ transcriptId, fileIndex }) => `${transcriptId} ${fileIndex}`,
    isUnique: true,
    write: insertMediaFiles,
    getLabel: ({ name }) => name,
  },

  lineTimes: {
    table: 'line_times',
    keyFields: ['transcriptId', 'page'],
    isPartOfRecording: true,
    fields: {
      transcriptId: { target: 'transcripts' },
      page: 'fixed',
      times: {
        combine: (yours, theirs) => unionBy(yours, theirs, ([line, kind]) => `${line} ${kind}`),
        isSilent: true,
      },
    },
    getContentKey: ({ transcriptId, page }) => `${transcriptId} ${page}`,
    isUnique: true,
    write: insertPageTimes,
    getLabel: ({ page }) => t('merging.lineTimes', { page }),
  },

  examinations: {
    table: 'examinations',
    fields: {
      id: 'fixed',
      transcriptId: { target: 'transcripts' },
      witnessId: { target: 'witnesses', isOptional: true },
      kind: {},
      examiner: {},
      range: {},
      printedName: { isSilent: true },
      isCorrected: { isSilent: true },
    },
    getContentKey: ({ transcriptId, range: { start } }) =>
      `${transcriptId} ${start.page}:${start.line}`,
    isDerived: ({ isCorrected }) => !isCorrected,
    // As in storeExaminations, a corrected examination replaces those that it overlaps.
    repair({ examinations }) {
      const correctedExaminations = examinations.filter(({ isCorrected }) => isCorrected);
      return examinations
        .filter(
          ({ isCorrected, transcriptId, range }) =>
            !isCorrected &&
            correctedExaminations.some(
              (item) => item.transcriptId === transcriptId && hasOverlap(item.range, range),
            ),
        )
        .map(({ id }) => ({ id, changes: null }));
    },
    getLabel: () => t('merging.lists.examinations'),
    getText: ({ examiner }) => examiner,
  },

  outlines: {
    table: 'outlines',
    fields: {
      id: 'fixed',
      caseId: 'fixed',
      title: { combine: (yours, theirs) => joinNames(yours, theirs, MAX_OUTLINE_TITLE_LENGTH) },
      kind: { isSilent: true },
      createdAt: 'fixed',
    },
    getLabel: ({ title }) => title,
  },

  outlineItems: {
    table: 'outline_items',
    fields: {
      id: 'fixed',
      outlineId: { target: 'outlines' },
      kind: 'fixed',
      text: { combine: joinParagraphs },
      date: {},
      isChecked: { isSilent: true, getRank: Number },
      sortKey: { isSilent: true },
      createdAt: 'fixed',
    },
    getLabel: ({ outlineId }, getTarget) => getTarget('outlines', outlineId).title,
    getText: ({ text }) => text,
  },

  outlineCitations: {
    table: 'outline_citations',
    fields: {
      id: 'fixed',
      itemId: { target: 'outlineItems' },
      transcriptId: { target: 'transcripts', isOptional: true },
      range: {},
      exhibitId: { target: 'exhibits', isOptional: true },
      deletedSourceName: 'fixed',
      sortKey: { isSilent: true },
      createdAt: 'fixed',
    },
    getContentKey: ({ itemId, transcriptId, range, exhibitId, deletedSourceName }) =>
      JSON.stringify([
        itemId,
        transcriptId ?? exhibitId ?? deletedSourceName,
        range && formatCitation(range),
      ]),
    // Another copy can restore the transcript or exhibit that this one deleted.
    repair: ({ outlineCitations }) =>
      outlineCitations
        .filter((item) => item.deletedSourceName !== null && (item.transcriptId ?? item.exhibitId))
        .map(({ id }) => ({ id, changes: { deletedSourceName: null } })),
    getLabel: ({ itemId }, getTarget) =>
      getTarget('outlines', getTarget('outlineItems', itemId).outlineId).title,
  },
};
