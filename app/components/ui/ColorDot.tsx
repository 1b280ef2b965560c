import type { ReactNode } from 'react';
import { View } from 'react-native';

/** An issue code's color. Always show the code's name beside it. */
export function ColorDot({ color, size = 12 }: { color: string; size?: number }): ReactNode {
  return (
    <View style={{ width: size, height: size, borderRadius: size / 2, backgroundColor: color }} />
  );
}
