import { SourceCodePro_400Regular } from '@expo-google-fonts/source-code-pro/400Regular';
import { SourceCodePro_600SemiBold } from '@expo-google-fonts/source-code-pro/600SemiBold';
import { SourceSans3_400Regular } from '@expo-google-fonts/source-sans-3/400Regular';
import { SourceSans3_600SemiBold } from '@expo-google-fonts/source-sans-3/600SemiBold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { loadAsync } from 'expo-font';
import { openDataContext } from '@/data/dataContext';
import { FONTS } from '@/design/tokens';
import { loadSettingsStore } from '@/features/settings/settingsStore';
import type { AppRuntime } from '@/hooks/appContext';
import type { AppServices } from '@/platform/services';

function loadFonts(): Promise<void> {
  return loadAsync({
    ...Ionicons.font,
    [FONTS.regular]: SourceSans3_400Regular,
    [FONTS.semibold]: SourceSans3_600SemiBold,
    [FONTS.mono]: SourceCodePro_400Regular,
    [FONTS.monoSemibold]: SourceCodePro_600SemiBold,
  });
}

/** The database opens last, so that a failure leaves no connection open and Retry starts afresh. */
export async function startApp(services: AppServices): Promise<AppRuntime> {
  await loadFonts();
  const settingsStore = await loadSettingsStore(services.keyValueStore);
  return { services, settingsStore, data: await openDataContext(services) };
}
