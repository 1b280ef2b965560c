import { SourceCodePro_400Regular } from '@expo-google-fonts/source-code-pro/400Regular';
import { SourceCodePro_600SemiBold } from '@expo-google-fonts/source-code-pro/600SemiBold';
import { SourceSans3_400Regular } from '@expo-google-fonts/source-sans-3/400Regular';
import { SourceSans3_600SemiBold } from '@expo-google-fonts/source-sans-3/600SemiBold';
import type { FontName } from './printer';

/** The bundler's asset module for each bundled font. */
export const FONT_ASSETS: Record<FontName, number> = {
  regular: SourceSans3_400Regular,
  semibold: SourceSans3_600SemiBold,
  mono: SourceCodePro_400Regular,
  monoSemibold: SourceCodePro_600SemiBold,
};
