import type { ProgressOptions } from '../../data/core/progress';
import type { DataContext } from '../../data/dataContext';
import type { PickedFile } from '../../platform/fileSystem';
import { suggestExhibitLabel } from '../exhibits/exhibitLabels';
import { assertExhibitSize, validateExhibitFile } from '../exhibits/validateExhibitFile';
import type { SourceFile } from '../storage/sourceFile';
import { summarizeTranscriptFile } from '../transcript-import/summarizeTranscriptFile';
import { assertImportableFile } from '../transcript-parser/parseTranscriptFile';
import { createDetailsDraft } from '../transcripts/detailsDraft';
import type { ImportDraft, ImportKind } from './importItem';

/** Both functions throw UserFacingError for a file that cannot be imported. */
export interface FileChecker {
  /** Judges by name and size, which spares a download. */
  assertSource(source: SourceFile): void;
  createDraft(data: DataContext, file: PickedFile, options: ProgressOptions): Promise<ImportDraft>;
}

export const FILE_CHECKERS: Record<ImportKind, FileChecker> = {
  transcript: {
    assertSource: assertImportableFile,
    createDraft: async (data, file, options) => {
      const summary = await summarizeTranscriptFile(data, file, options);
      return { kind: 'transcript', summary, details: createDetailsDraft(summary.caption) };
    },
  },
  exhibit: {
    assertSource: ({ size }) => assertExhibitSize(size),
    createDraft: async (data, file) => {
      await validateExhibitFile(data, file);
      return { kind: 'exhibit', label: suggestExhibitLabel(file.name) };
    },
  },
};
