import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { KeyValueStore } from '@/platform/services';

export const FONT_SIZE_RANGE = { min: 13, max: 26 } as const;
/** Lines per second. */
export const HANDS_FREE_SPEED_RANGE = { min: 1, max: 10 } as const;

const settingsSchema = z.object({
  /** Shown to others as the author of the user's work. */
  authorName: z.string().nullable().catch(null),
  theme: z.enum(['system', 'light', 'dark']).catch('system'),
  readerFontSize: z.int().min(FONT_SIZE_RANGE.min).max(FONT_SIZE_RANGE.max).catch(15),
  showsTimestamps: z.boolean().catch(false),
  handsFreeSpeed: z.int().min(HANDS_FREE_SPEED_RANGE.min).max(HANDS_FREE_SPEED_RANGE.max).catch(2),
  defaultReportFormat: z.enum(['pdf', 'txt', 'xlsx']).catch('pdf'),
  copyForm: z.enum(['quotation', 'citation', 'short']).catch('quotation'),
  /** The outline that Add to Outline offers first. */
  lastOutlineId: z.string().nullable().catch(null),
  /** The one-tap objection grounds. Null stands for the federal ones. */
  objectionGrounds: z.array(z.string()).nullable().catch(null),
});

export type Settings = z.infer<typeof settingsSchema>;

export interface SettingsState extends Settings {
  /** Takes effect at once, and rejects if the change could not be stored. */
  updateSettings: (changes: Partial<Settings>) => Promise<void>;
}

export type SettingsStore = StoreApi<SettingsState>;

const STORAGE_KEY = 'settings';

export async function loadSettingsStore(keyValueStore: KeyValueStore): Promise<SettingsStore> {
  const storedSettings: unknown = JSON.parse((await keyValueStore.getItem(STORAGE_KEY)) ?? '{}');
  return createStore<SettingsState>((setState, getState) => ({
    ...settingsSchema.parse(storedSettings),
    updateSettings: (changes) => {
      setState(changes);
      return keyValueStore.setItem(STORAGE_KEY, JSON.stringify(getState()));
    },
  }));
}
