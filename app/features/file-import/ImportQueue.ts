import { Mutex, Semaphore, throttle } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';
import { CancellationError, getUserMessage } from '@/data/core/errors';
import { createYieldPoint } from '@/data/core/progress';
import type { DataContext } from '@/data/dataContext';
import { findExhibitOwner } from '@/features/deliveries/findExhibitOwner';
import { discardDeliveredFiles, type DeliveredFile } from '@/features/deliveries/unpackDelivery';
import { toSourceFile, type DownloadBatch, type SourceFile } from '@/features/storage/sourceFile';
import { hasFailureReason } from '@/features/storage/StorageError';
import { addChoices, ParsedFileCache } from '@/features/transcript-import/readTranscriptFile';
import type { ParseChoices } from '@/features/transcript-parser/parseResult';
import { checkSourceFile, type SuggestOwner } from './checkSourceFile';
import { createDeliveryItems, listDeliveredTranscripts } from './deliveryItems';
import {
  createValidState,
  isPendingExhibit,
  isReady,
  isRetryable,
  type ExhibitDraft,
  type ExhibitItem,
  type ImportDraft,
  type ImportItem,
  type ImportKind,
  type ItemIdentity,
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

/** Stores one item. Resolves with false if the user skipped it. */
type SaveItem = (item: ValidItem, signal: AbortSignal) => Promise<boolean>;

// More than one, so that a stalled download does not block the other files.
const MAX_CONCURRENT_CHECKS = 3;
// Rendering each step of each small file would take longer than importing it.
const PROGRESS_INTERVAL_MS = 200;

/**
 * The files of one Import screen, from selection to saving. Files stay on disk, and only one is in
 * memory at a time. The failure of one file is recorded on its item and never stops the others.
 */
export class ImportQueue {
  /** Updated synchronously after a user action, and at most every PROGRESS_INTERVAL_MS otherwise. */
  readonly store = createStore<ImportQueueState>(() => ({ items: [], activity: null }));

  readonly parsedFileCache = new ParsedFileCache();
  private readonly itemsById = new Map<string, ImportItem>();
  private activity: ImportActivity | null = null;
  private controller = new AbortController();
  /** The controllers of the queued and running checks, by item id. */
  private readonly checkControllers = new Map<string, AbortController>();
  private readonly checkSemaphore = new Semaphore(MAX_CONCURRENT_CHECKS);
  private readonly memoryLock = new Mutex();
  private readonly publishProgress = throttle(() => this.publishState(), PROGRESS_INTERVAL_MS, {
    edges: ['trailing'],
  });

  constructor(
    private readonly data: DataContext,
    /** The kind of the added files. A zip can bring both kinds. */
    readonly kind: ImportKind,
    private readonly suggestOwner: SuggestOwner = async () => null,
  ) {}

  /** Resolves when each of the files has been checked or cancelled. */
  addFiles(sources: readonly SourceFile[]): Promise<void> {
    return this.checkItems(
      sources.map((source) => ({ id: this.data.generateId(), kind: this.kind, source })),
    );
  }

  /** Checks a failed or cancelled item again; without `itemId`, all such items. */
  retryItems(itemId?: string): Promise<void> {
    return this.checkItems(
      [...this.itemsById.values()].filter(
        (item) => isRetryable(item) && (itemId === undefined || item.id === itemId),
      ),
    );
  }

  /** Checks the items again with a new or withdrawn answer, and without another download. */
  answerQuestion(itemIds: readonly string[], choices: ParseChoices): Promise<void> {
    return this.checkItems(
      itemIds.flatMap((id) => {
        const item = this.itemsById.get(id);
        if (item?.status !== 'question' && item?.status !== 'valid') return [];
        return { ...item, source: toSourceFile(addChoices(item.file, choices)) };
      }),
    );
  }

  /** Pass `file` if `draft` comes from reading it with other choices. */
  updateDraft(itemId: string, draft: ImportDraft, file?: ValidItem['file']): void {
    const item = this.itemsById.get(itemId);
    if (item?.status !== 'valid') return;
    this.storeItem(item, createValidState(file ?? item.file, draft));
    this.publishState();
  }

  updateExhibits(predicate: (item: ExhibitItem) => boolean, fields: Partial<ExhibitDraft>): void {
    for (const item of this.itemsById.values()) {
      if (!isPendingExhibit(item) || !predicate(item)) continue;
      this.storeItem(item, createValidState(item.file, { ...item.draft, ...fields }));
    }
    if (this.activity) this.publishProgress();
    else this.publishState();
  }

  /** Replaces `itemId` with `ownerId` in the exhibits of that transcript item. */
  relinkExhibits(itemId: string, ownerId: string | undefined): void {
    this.updateExhibits(({ draft }) => draft.ownerId === itemId, { ownerId });
  }

  /** Removes the item, and stops its download or check. */
  async removeItem(itemId: string): Promise<void> {
    this.checkControllers.get(itemId)?.abort();
    const item = this.itemsById.get(itemId);
    this.itemsById.delete(itemId);
    this.relinkExhibits(itemId, undefined);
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

  /** Stops the current activity. Items that are already checked or imported keep their state. */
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

  private async checkItems(items: readonly ItemIdentity[]): Promise<void> {
    const batch: DownloadBatch = {
      reconnectOffers: new Map(),
      onReconnect: (connectionId) => void this.retryExpiredItems(connectionId),
    };
    const options = {
      memoryLock: this.memoryLock,
      cache: this.parsedFileCache,
      suggestOwner: this.suggestOwner,
      batch,
    };
    const yieldIfDue = createYieldPoint();
    for (const item of items) this.storeItem(item, { status: 'queued' });
    this.addSteps('checking', items.length);
    await Promise.all(
      items.map(async (item) => {
        const { id } = item;
        const controller = new AbortController();
        this.checkControllers.set(id, controller);
        await this.checkSemaphore.acquire();
        await yieldIfDue();
        const result = await checkSourceFile(this.data, item, {
          ...options,
          signal: controller.signal,
          onProgress: (progress) => this.setItemState(id, progress),
        });
        this.checkControllers.delete(id);
        this.checkSemaphore.release();
        if (result.status === 'unpacked') await this.replaceZipItem(id, result.files);
        // The user can remove an item, or leave the screen, while it is being checked.
        else if (this.itemsById.has(id)) this.setItemState(id, result);
        else await this.discardCopy(result);
        this.completeStep();
      }),
    );
  }

  /** Lists and checks the files of a zip, then links each exhibit whose transcript is certain. */
  private async replaceZipItem(zipId: string, files: readonly DeliveredFile[]): Promise<void> {
    if (!this.itemsById.delete(zipId)) return discardDeliveredFiles(this.data, files);
    const newItems = createDeliveryItems(files, () => this.data.generateId());
    for (const item of newItems) this.itemsById.set(item.id, item);
    await this.checkItems(newItems.filter(({ status }) => status === 'queued'));
    const items = newItems.map((item) => this.itemsById.get(item.id) ?? item);
    const transcripts = listDeliveredTranscripts(items);
    for (const { file, draft, ...item } of items.filter(isPendingExhibit)) {
      const ownerId = findExhibitOwner(item.delivery?.path ?? '', transcripts);
      if (draft.ownerId !== undefined || !this.itemsById.has(ownerId ?? '')) continue;
      this.storeItem(item, createValidState(file, { ...draft, ownerId }));
    }
  }

  /** Checks again the items that failed because the sign-in of `connectionId` had expired. */
  private retryExpiredItems(connectionId: string): Promise<void> {
    return this.checkItems(
      [...this.itemsById.values()].filter(
        (item) =>
          item.status === 'failed' &&
          hasFailureReason(item.error, 'authExpired') &&
          item.source.connectionId === connectionId,
      ),
    );
  }

  private async discardCopy(state: ItemState): Promise<void> {
    if (state.status !== 'valid' && state.status !== 'question') return;
    await this.data.files.discardFile(state.file.uri);
  }

  private storeItem({ id, kind, source, delivery }: ItemIdentity, state: ItemState): void {
    this.itemsById.set(id, { ...state, id, kind, source, delivery });
  }

  private setItemState(id: string, state: ItemState): void {
    const item = this.itemsById.get(id);
    if (!item) return;
    this.storeItem(item, state);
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
