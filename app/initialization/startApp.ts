import { SourceCodePro_400Regular } from '@expo-google-fonts/source-code-pro/400Regular';
import { SourceCodePro_600SemiBold } from '@expo-google-fonts/source-code-pro/600SemiBold';
import { SourceSans3_400Regular } from '@expo-google-fonts/source-sans-3/400Regular';
import { SourceSans3_600SemiBold } from '@expo-google-fonts/source-sans-3/600SemiBold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { loadAsync } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { createStore } from 'zustand';
import { openDataContext } from '@/data/dataContext';
import { FONTS } from '@/design/tokens';
import { loadSettingsStore } from '@/features/settings/settingsStore';
import { upgradeTranscripts } from '@/features/transcripts/upgradeTranscripts';
import type { AppRuntime } from '@/hooks/appContext';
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
    [FONTS.regular]: SourceSans3_400Regular,
    [FONTS.semibold]: SourceSans3_600SemiBold,
    [FONTS.mono]: SourceCodePro_400Regular,
    [FONTS.monoSemibold]: SourceCodePro_600SemiBold,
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
