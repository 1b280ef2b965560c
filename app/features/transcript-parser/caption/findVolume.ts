import { NUMBER_WORDS, parseNumeral } from '@/data/core/parseNumeral';

const VOLUME = new RegExp(
  String.raw`\bvol(?:ume|\.)? {0,3}(?:no\.|number|#)?[ :-]{0,20}\b(\d{1,3}|[IVXL]{1,7}|${NUMBER_WORDS.join('|')})\b`,
  'i',
);

/** Reads `VOLUME II`, `Vol. 2` or `Volume Two`. */
export function findVolume(text: string): number | null {
  const numeral = VOLUME.exec(text)?.[1];
  return numeral === undefined ? null : parseNumeral(numeral) || null;
}
