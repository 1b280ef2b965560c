import { countBy, maxBy, sum } from 'es-toolkit';

export const ISSUE_CODE_COLORS = {
  red: '#E5484D',
  orange: '#F76B15',
  amber: '#E2A300',
  lime: '#7CB518',
  green: '#30A46C',
  forest: '#1F7A52',
  teal: '#12A594',
  cyan: '#00A2C7',
  blue: '#0090FF',
  indigo: '#3E63DD',
  violet: '#6E56CF',
  purple: '#8E4EC6',
  pink: '#D6409F',
  crimson: '#B4233C',
  brown: '#AD7F58',
  slate: '#6B7684',
} as const;

const CHANNEL_OFFSETS = [1, 3, 5];

function getSquaredDistance(firstColor: string, secondColor: string): number {
  const readChannel = (color: string, offset: number): number =>
    parseInt(color.slice(offset, offset + 2), 16);
  return sum(
    CHANNEL_OFFSETS.map(
      (offset) => (readChannel(firstColor, offset) - readChannel(secondColor, offset)) ** 2,
    ),
  );
}

/** Returns, of the least used palette colors, the one farthest from the other colors in use. */
export function suggestColor(usedColors: readonly string[]): string {
  const palette: string[] = Object.values(ISSUE_CODE_COLORS);
  const useCounts = countBy(usedColors, (color) => color);
  const lowestUseCount = Math.min(...palette.map((color) => useCounts[color] ?? 0));
  const candidates = palette.filter((color) => (useCounts[color] ?? 0) === lowestUseCount);
  const otherColors = palette.filter((color) => !candidates.includes(color));
  const getNearestDistance = (color: string): number =>
    Math.min(...otherColors.map((otherColor) => getSquaredDistance(color, otherColor)));
  return maxBy(candidates, getNearestDistance) ?? ISSUE_CODE_COLORS.red;
}
