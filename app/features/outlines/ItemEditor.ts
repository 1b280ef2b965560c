import { UserFacingError } from '@/data/core/errors';
import type { OutlineItem } from '@/data/core/outline';
import type { DataContext } from '@/data/dataContext';
import { t } from '@/i18n';
import { addItems, editItem } from './outlineActions';
import { formatPartialDate, parsePartialDate } from './partialDates';

export interface NewItem extends Pick<OutlineItem, 'outlineId' | 'kind'> {
  /** The item follows this one, or starts the outline if it is null. By default it is last. */
  previousItemId?: string | null;
}

export interface TypedFields {
  text: string;
  date: string;
}

/** Saves an item repeatedly while it is typed. A new item is inserted by the first save with content. */
export class ItemEditor {
  readonly initialFields: TypedFields;
  private storedItem: OutlineItem | undefined;
  private lastSave: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly data: DataContext,
    readonly target: OutlineItem | NewItem,
  ) {
    this.storedItem = 'id' in target ? target : undefined;
    const { text = '', date = null } = this.storedItem ?? {};
    this.initialFields = { text, date: date ? formatPartialDate(date) : '' };
  }

  /** Saves in call order. If the date is invalid, the text is saved and the promise then rejects. */
  save(fields: TypedFields): Promise<void> {
    const result = this.lastSave.then(() => this.writeFields(fields));
    this.lastSave = result.catch(() => undefined);
    return result;
  }

  private async writeFields(fields: TypedFields): Promise<void> {
    const { data, target, storedItem } = this;
    // SQLite on iOS truncates text at a NUL character.
    const text = fields.text.replaceAll('\0', '').trim();
    const typedDate = parsePartialDate(fields.date);
    const isDateInvalid = typedDate === null && fields.date.trim() !== '';
    // An invalid date restores the initial one, since an autosave may have stored a prefix of it,
    // such as `3/4/20` of `3/4/202`.
    const date = isDateInvalid ? parsePartialDate(this.initialFields.date) : typedDate;
    if (storedItem && (text !== storedItem.text || date !== storedItem.date)) {
      await editItem(data, storedItem.id, { text, date });
      this.storedItem = { ...storedItem, text, date };
    } else if (!storedItem && (text !== '' || date !== null)) {
      const { outlineId, kind, previousItemId } = target as NewItem;
      [this.storedItem] = await addItems(data, outlineId, [{ kind, text, date }], previousItemId);
    }
    if (isDateInvalid) throw new InvalidDateError(fields.date);
  }
}

export class InvalidDateError extends UserFacingError {
  constructor(typedDate: string) {
    super(`Invalid partial date: typedDate ${typedDate}`, t('outlines.errors.date'));
  }
}
