import { Dimensions } from 'react-native';

/**
 * react-native-web always reports a `fontScale` of 1. The large-text screenshots store another one
 * under `previewFontScale`, so that layouts which depend on it are shown.
 */
export function simulateFontScale(): void {
  const fontScale = localStorage.getItem('previewFontScale');
  if (fontScale === null) return;
  const getDimensions = Dimensions.get;
  Dimensions.get = (name) => Object.assign(getDimensions(name), { fontScale: Number(fontScale) });
}
