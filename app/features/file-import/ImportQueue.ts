import { Mutex, Semaphore, throttle } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';
import { CancellationError, getUserMessage } from '@/data/core/errors';
import { createYieldPoint } from '@/data/core/progress';
import type { DataContext } from '@/data/dataContext';
import type { DownloadBatch, SourceFile } from '@/features/storage/sourceFile';
import { checkSourceFile } from './checkSourceFile';
import {
  isDraftComplete,
  isReady,
  isRetryable,
  type ImportDraft,
  type ImportItem,
  type ImportKind,
  type ItemState,
  type ValidItem,
} from './importItem';

interface ImportActivity {
  phase: 'checking' | 'importing';
  completedCount: number;
  totalCount: number;
}

interface ImportQueueState {
  items: ImportItem[];
  activity: ImportActivity | null;
}

/** Stores one item. Resolves with false if the user chose to leave it out. */
type SaveItem = (item: ValidItem, signal: AbortSignal) => Promise<boolean>;

// More than one, so that a stalled download does not hold up the other files.
const MAX_CONCURRENT_CHECKS = 3;
// Rendering each step of each small file would take longer than importing it.
const PROGRESS_INTERVAL_MS = 200;

/**
 * The files of one Import screen, from selection to saving. Files wait on disk, and only one is in
 * memory at a time. The failure of one file is recorded on its item and never stops the others.
 */
export class ImportQueue {
  /** Follows a user's action at once, and progress at intervals. */
  readonly store = createStore<ImportQueueState>(() => ({ items: [], activity: null }));

  private readonly itemsById = new Map<string, ImportItem>();
  private activity: ImportActivity | null = null;
  private controller = new AbortController();
  /** The controllers of the queued and running checks, by item id. */
  private readonly checkControllers = new Map<string, AbortController>();
  private readonly checkSlots = new Semaphore(MAX_CONCURRENT_CHECKS);
  private readonly parserLock = new Mutex();
  private readonly publishProgress = throttle(() => this.publishState(), PROGRESS_INTERVAL_MS, {
    edges: ['trailing'],
  });

  constructor(
    private readonly data: DataContext,
    readonly kind: ImportKind,
  ) {}

  /** Resolves when each of the files has been checked or cancelled. */
  addFiles(sources: readonly SourceFile[]): Promise<void> {
    return this.checkItems(sources.map((source) => ({ id: this.data.generateId(), source })));
  }

  /** Checks a failed or cancelled item again; without `itemId`, all such items. */
  retryItems(itemId?: string): Promise<void> {
    return this.checkItems(
      [...this.itemsById.values()].filter(
        (item) => isRetryable(item) && (itemId === undefined || item.id === itemId),
      ),
    );
  }

  updateDraft(itemId: string, draft: ImportDraft): void {
    const item = this.itemsById.get(itemId);
    if (item?.status !== 'valid') return;
    this.itemsById.set(itemId, { ...item, draft, isComplete: isDraftComplete(draft) });
    this.publishState();
  }

  /** Removes the item, and stops its download or check. */
  async removeItem(itemId: string): Promise<void> {
    this.checkControllers.get(itemId)?.abort();
    const item = this.itemsById.get(itemId);
    this.itemsById.delete(itemId);
    this.publishState();
    if (item) await this.discardCopy(item);
  }

  /** Saves the items in order and resolves with the number saved. Does nothing while busy. */
  async importItems(items: readonly ValidItem[], saveItem: SaveItem): Promise<number> {
    if (this.activity) return 0;
    const { signal } = this.controller;
    const yieldIfDue = createYieldPoint();
    let savedCount = 0;
    this.addSteps('importing', items.length);
    for (const { id } of items) {
      await yieldIfDue();
      const item = this.itemsById.get(id);
      if (!signal.aborted && item && isReady(item)) {
        if (await this.importItem(item, saveItem, signal)) savedCount += 1;
      }
      this.completeStep();
    }
    return savedCount;
  }

  /** Stops the current activity. Files that are checked or imported by now stay so. */
  cancel(): void {
    this.checkControllers.forEach((controller) => controller.abort());
    this.controller.abort();
    this.controller = new AbortController();
  }

  /** Cancels, and deletes the temporary copies of the files that were not imported. */
  async clear(): Promise<void> {
    this.cancel();
    const items = [...this.itemsById.values()];
    this.itemsById.clear();
    this.publishState();
    for (const item of items) await this.discardCopy(item);
  }

  private async importItem(
    item: ValidItem,
    saveItem: SaveItem,
    signal: AbortSignal,
  ): Promise<boolean> {
    this.setItemState(item.id, { ...item, status: 'importing', errorMessage: null });
    try {
      const isSaved = await saveItem(item, signal);
      const status = isSaved ? 'imported' : 'valid';
      this.setItemState(item.id, { ...item, status, errorMessage: null });
      return isSaved;
    } catch (error) {
      const errorMessage = error instanceof CancellationError ? null : getUserMessage(error);
      this.setItemState(item.id, { ...item, errorMessage });
      return false;
    }
  }

  private async checkItems(items: readonly Pick<ImportItem, 'id' | 'source'>[]): Promise<void> {
    const batch: DownloadBatch = {
      reconnectOffers: new Map(),
      onReconnect: (connectionId) => void this.retryExpiredItems(connectionId),
    };
    const options = { kind: this.kind, parserLock: this.parserLock, batch };
    const yieldIfDue = createYieldPoint();
    for (const { id, source } of items) this.itemsById.set(id, { id, source, status: 'queued' });
    this.addSteps('checking', items.length);
    await Promise.all(
      items.map(async ({ id, source }) => {
        const controller = new AbortController();
        this.checkControllers.set(id, controller);
        await this.checkSlots.acquire();
        await yieldIfDue();
        const state = await checkSourceFile(this.data, source, {
          ...options,
          signal: controller.signal,
          onProgress: (progress) => this.setItemState(id, progress),
        });
        this.checkControllers.delete(id);
        // The user can remove an item, or leave the screen, while it is being checked.
        if (this.itemsById.has(id)) this.setItemState(id, state);
        else await this.discardCopy(state);
        this.checkSlots.release();
        this.completeStep();
      }),
    );
  }

  /** Checks again the items that failed because the sign-in of `connectionId` had expired. */
  private retryExpiredItems(connectionId: string): Promise<void> {
    return this.checkItems(
      [...this.itemsById.values()].filter(
        (item) =>
          item.status === 'failed' &&
          item.isSignInExpired &&
          item.source.connectionId === connectionId,
      ),
    );
  }

  private async discardCopy(state: ItemState): Promise<void> {
    if (state.status === 'valid') await this.data.files.discardFile(state.file.uri);
  }

  private setItemState(id: string, state: ItemState): void {
    const source = this.itemsById.get(id)?.source;
    if (!source) return;
    this.itemsById.set(id, { ...state, id, source });
    this.publishProgress();
  }

  private addSteps(phase: ImportActivity['phase'], stepCount: number): void {
    if (stepCount === 0) return;
    const { completedCount = 0, totalCount = 0 } = this.activity ?? {};
    this.activity = { phase, completedCount, totalCount: totalCount + stepCount };
    this.publishState();
  }

  private completeStep(): void {
    if (!this.activity) return;
    const completedCount = this.activity.completedCount + 1;
    const isFinished = completedCount === this.activity.totalCount;
    this.activity = isFinished ? null : { ...this.activity, completedCount };
    if (isFinished) this.publishState();
    else this.publishProgress();
  }

  private publishState(): void {
    this.publishProgress.cancel();
    this.store.setState({ items: [...this.itemsById.values()], activity: this.activity });
  }
}
