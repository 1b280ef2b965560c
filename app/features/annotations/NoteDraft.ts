import type { LineRange } from '@/data/ranges/lineRange';
import type { DataContext } from '@/data/dataContext';
import { deleteMarkupRow, insertMarkups } from '@/data/repositories/markupRepository';
import { isDesignation, type Annotation } from './annotations';
import { editDesignation } from './designationActions';
import { editMarkup } from './markupActions';

/** The annotation whose note is edited, or the lines of a new note. */
export type NoteTarget = Annotation | { kind: 'newNote'; transcriptId: string; range: LineRange };

/**
 * A note that is being typed. It can be saved any number of times, such as when the app goes to the
 * background and may be terminated, and still be discarded afterwards.
 */
export class NoteDraft {
  readonly initialText: string;
  private readonly newNoteId: string;
  private isModified = false;

  constructor(
    private readonly data: DataContext,
    readonly target: NoteTarget,
  ) {
    this.initialText = (target.kind === 'newNote' ? null : target.note) ?? '';
    this.newNoteId = data.generateId();
  }

  /** A standalone note requires text. On a designation, blank `typedText` removes the note. */
  canSave(typedText: string): boolean {
    return typedText.trim() !== '' || this.target.kind === 'designation';
  }

  async save(typedText: string): Promise<void> {
    await this.writeText(typedText.trim() || null);
    this.isModified = true;
  }

  /** Reverts every save of this draft. */
  async discard(): Promise<void> {
    if (this.isModified) await this.writeText(this.initialText || null);
  }

  private writeText(text: string | null): Promise<void> {
    const { data, target, newNoteId: id } = this;
    if (target.kind !== 'newNote') {
      return isDesignation(target)
        ? editDesignation(data, target.id, { note: text })
        : editMarkup(data, target.id, { text });
    }
    return data.database.write(async (transaction) => {
      await deleteMarkupRow(transaction, id);
      if (text === null) return;
      const createdAt = new Date().toISOString();
      await insertMarkups(transaction, [{ ...target, kind: 'note', id, text, createdAt }]);
    });
  }
}
