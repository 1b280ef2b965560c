import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles } from '@/design/theme';
import { CENTERED, RADIUS } from '@/design/tokens';
import { AppText } from './AppText';

/** Shows the initials of the first and last of `words`. `isRound` is for a person. */
export function InitialsTile(props: { words: readonly string[]; isRound?: boolean }): ReactNode {
  const { words, isRound } = props;
  const styles = useStyles();
  const letters = words.flatMap((word) => /[\p{L}\p{N}]/u.exec(word)?.[0] ?? []);
  const initials = letters.length > 1 ? `${letters[0]}${letters.at(-1)}` : (letters[0] ?? '');
  return (
    <View aria-hidden style={[styles.tile, isRound && styles.roundTile]}>
      <AppText
        variant={isRound ? 'caption' : 'body'}
        isSemibold
        color="primary"
        maxFontSizeMultiplier={1}
      >
        {initials.toUpperCase()}
      </AppText>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  tile: {
    ...CENTERED,
    width: 46,
    height: 46,
    borderRadius: RADIUS.control,
    backgroundColor: colors.primaryTint,
  },
  roundTile: { width: 30, height: 30, borderRadius: 15 },
}));
