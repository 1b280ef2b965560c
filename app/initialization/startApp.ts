import Ionicons from '@expo/vector-icons/Ionicons';
import { loadAsync } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { createStore } from 'zustand';
import { openDataContext } from '@/data/dataContext';
import { FONTS } from '@/design/tokens';
import { loadSettingsStore } from '@/features/settings/settingsStore';
import { upgradeTranscripts } from '@/features/transcripts/upgradeTranscripts';
import type { AppRuntime } from '@/hooks/appContext';
import { FONT_ASSETS } from '@/platform/fontAssets';
import type { AppServices } from '@/platform/services';

/** The completed fraction while start-up upgrades stored transcripts, and otherwise null. */
export const upgradeProgressStore = createStore<number | null>(() => null);

function showUpgradeProgress(fraction: number): void {
  // The native splash screen would cover the progress bar.
  hideSplashScreen();
  upgradeProgressStore.setState(fraction, true);
}

function loadFonts(): Promise<void> {
  return loadAsync({
    ...Ionicons.font,
    [FONTS.regular]: FONT_ASSETS.regular,
    [FONTS.semibold]: FONT_ASSETS.semibold,
    [FONTS.mono]: FONT_ASSETS.mono,
    [FONTS.monoSemibold]: FONT_ASSETS.monoSemibold,
  });
}

/** A failure leaves no database connection open, so that Retry can call this again. */
export async function startApp(services: AppServices): Promise<AppRuntime> {
  await loadFonts();
  const settingsStore = await loadSettingsStore(services.keyValueStore);
  const data = await openDataContext(services);
  try {
    await upgradeTranscripts(data, showUpgradeProgress);
  } catch (error) {
    await data.database.close();
    throw error;
  } finally {
    upgradeProgressStore.setState(null, true);
  }
  return { services, settingsStore, data };
}
