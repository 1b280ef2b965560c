import { Mutex, Semaphore } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';
import {
  CancellationError,
  getUserMessage,
  throwIfCancelled,
  UserFacingError,
} from '../../data/core/errors';
import { createYieldPoint } from '../../data/core/progress';
import type { DataContext } from '../../data/dataContext';
import { t } from '../../i18n';
import type { PickedFile } from '../../platform/fileSystem';
import type { SourceFile } from '../storage/sourceFile';
import { FILE_CHECKERS, type FileChecker } from './fileCheckers';
import {
  isDraftComplete,
  isReady,
  isRetryable,
  type ImportDraft,
  type ImportItem,
  type ImportKind,
  type ValidItem,
} from './importItem';

export interface ImportActivity {
  phase: 'checking' | 'importing';
  completedCount: number;
  totalCount: number;
}

interface ImportQueueState {
  items: ImportItem[];
  activity: ImportActivity | null;
}

/** Stores one item. Resolves with false if the user chose to leave it out. */
export type SaveItem = (item: ValidItem, signal: AbortSignal) => Promise<boolean>;

// A stalled download does not hold up the other files.
const MAX_CONCURRENT_DOWNLOADS = 3;

/**
 * The files of one Import screen, from selection to saving. Files wait on disk, and only one is in
 * memory at a time. The failure of one file is recorded on its item and never stops the others.
 */
export class ImportQueue {
  readonly store = createStore<ImportQueueState>(() => ({ items: [], activity: null }));

  private readonly checker: FileChecker;
  private readonly downloadSlots = new Semaphore(MAX_CONCURRENT_DOWNLOADS);
  private readonly parserLock = new Mutex();
  private controller = new AbortController();

  constructor(
    private readonly data: DataContext,
    readonly kind: ImportKind,
  ) {
    this.checker = FILE_CHECKERS[kind];
  }

  /** Resolves when each of the files has been checked or cancelled. */
  addFiles(sources: readonly SourceFile[]): Promise<void> {
    const newItems = sources.map((source): ImportItem => ({
      id: this.data.generateId(),
      source,
      status: 'queued',
    }));
    this.store.setState(({ items }) => ({ items: [...items, ...newItems] }));
    return this.checkItems(newItems);
  }

  /** Checks a failed or cancelled item again; without `itemId`, all such items. */
  retryItems(itemId?: string): Promise<void> {
    const shouldRetry = (item: ImportItem): boolean =>
      isRetryable(item) && (itemId === undefined || item.id === itemId);
    const { items } = this.store.getState();
    this.store.setState({
      items: items.map((item) =>
        shouldRetry(item) ? { id: item.id, source: item.source, status: 'queued' } : item,
      ),
    });
    return this.checkItems(items.filter(shouldRetry));
  }

  updateDraft(itemId: string, draft: ImportDraft): void {
    const item = this.findItem(itemId);
    if (item?.status !== 'valid') return;
    this.replaceItem({ ...item, draft, isComplete: isDraftComplete(draft) });
  }

  async removeItem(itemId: string): Promise<void> {
    const item = this.findItem(itemId);
    this.store.setState(({ items }) => ({ items: items.filter(({ id }) => id !== itemId) }));
    if (item?.status === 'valid') await this.data.files.discardFile(item.file.uri);
  }

  /** Saves the items in order and resolves with the number saved. Does nothing while busy. */
  async importItems(items: readonly ValidItem[], saveItem: SaveItem): Promise<number> {
    if (this.store.getState().activity) return 0;
    const { signal } = this.controller;
    const yieldToEventLoop = createYieldPoint();
    let savedCount = 0;
    this.addSteps('importing', items.length);
    for (const { id } of items) {
      const item = this.findItem(id);
      if (!signal.aborted && item && isReady(item)) {
        if (await this.importItem(item, saveItem, signal)) savedCount += 1;
      }
      this.completeStep();
      await yieldToEventLoop();
    }
    return savedCount;
  }

  /** Stops the current activity. Files that are checked or imported by now stay so. */
  cancel(): void {
    this.controller.abort();
    this.controller = new AbortController();
  }

  /** Cancels, and deletes the temporary copies of the files that were not imported. */
  async clear(): Promise<void> {
    this.cancel();
    const { items } = this.store.getState();
    this.store.setState({ items: [] });
    for (const item of items) {
      if (item.status === 'valid') await this.data.files.discardFile(item.file.uri);
    }
  }

  private async importItem(
    item: ValidItem,
    saveItem: SaveItem,
    signal: AbortSignal,
  ): Promise<boolean> {
    this.replaceItem({ ...item, status: 'importing', errorMessage: null });
    try {
      const isSaved = await saveItem(item, signal);
      this.replaceItem({ ...item, status: isSaved ? 'imported' : 'valid', errorMessage: null });
      return isSaved;
    } catch (error) {
      const errorMessage = error instanceof CancellationError ? null : getUserMessage(error);
      this.replaceItem({ ...item, errorMessage });
      return false;
    }
  }

  private async checkItems(items: readonly ImportItem[]): Promise<void> {
    const { signal } = this.controller;
    const yieldToEventLoop = createYieldPoint();
    this.addSteps('checking', items.length);
    await Promise.all(
      items.map(async ({ id, source }) => {
        await this.downloadSlots.acquire();
        await yieldToEventLoop();
        if (this.findItem(id)) {
          const item = await this.checkFile(id, source, signal);
          // The user can remove an item, or leave the screen, while it is being checked.
          if (this.findItem(id)) this.replaceItem(item);
          else if (item.status === 'valid') await this.data.files.discardFile(item.file.uri);
        }
        this.downloadSlots.release();
        this.completeStep();
      }),
    );
  }

  private async checkFile(
    id: string,
    source: SourceFile,
    signal: AbortSignal,
  ): Promise<ImportItem> {
    let file: PickedFile | null = null;
    let isFetching = false;
    try {
      throwIfCancelled(signal);
      this.checker.assertSource(source);
      isFetching = true;
      file = await source.getLocalFile({
        signal,
        onProgress: (fraction) => this.reportDownload(id, source, Math.round(fraction * 100)),
      });
      isFetching = false;
      this.replaceItem({ id, source, status: 'checking' });
      const draft = await this.createDraft(file, signal);
      const isComplete = isDraftComplete(draft);
      return { id, source, status: 'valid', file, draft, isComplete, errorMessage: null };
    } catch (error) {
      if (error instanceof CancellationError) return { id, source, status: 'cancelled' };
      const isRejected = !isFetching && error instanceof UserFacingError;
      if (isRejected && file) await this.data.files.discardFile(file.uri);
      const errorMessage = getUserMessage(error, t('fileImport.readFailed'));
      return { id, source, status: isRejected ? 'rejected' : 'failed', errorMessage };
    }
  }

  private async createDraft(file: PickedFile, signal: AbortSignal): Promise<ImportDraft> {
    await this.parserLock.acquire();
    try {
      throwIfCancelled(signal);
      return await this.checker.createDraft(this.data, file, { signal });
    } finally {
      this.parserLock.release();
    }
  }

  private reportDownload(id: string, source: SourceFile, percentage: number): void {
    const item = this.findItem(id);
    if (item?.status === 'downloading' && item.percentage === percentage) return;
    this.replaceItem({ id, source, status: 'downloading', percentage });
  }

  private findItem(itemId: string): ImportItem | undefined {
    return this.store.getState().items.find(({ id }) => id === itemId);
  }

  private replaceItem(newItem: ImportItem): void {
    this.store.setState(({ items }) => ({
      items: items.map((item) => (item.id === newItem.id ? newItem : item)),
    }));
  }

  private addSteps(phase: ImportActivity['phase'], stepCount: number): void {
    if (stepCount === 0) return;
    const { completedCount = 0, totalCount = 0 } = this.store.getState().activity ?? {};
    this.store.setState({
      activity: { phase, completedCount, totalCount: totalCount + stepCount },
    });
  }

  private completeStep(): void {
    const { activity } = this.store.getState();
    if (!activity) return;
    const completedCount = activity.completedCount + 1;
    const isFinished = completedCount === activity.totalCount;
    this.store.setState({ activity: isFinished ? null : { ...activity, completedCount } });
  }
}
