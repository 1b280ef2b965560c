import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CENTERED, SPACING, TYPOGRAPHY, type ColorName } from '@/design/tokens';
import { AppText } from './AppText';
import { ColorDot } from './ColorDot';
import { Icon, type IconName } from './Icon';
import { useFontScale } from './useFontScale';

/** Keeps a long note from pushing the next row off a phone's screen. */
const COLLAPSED_LINE_COUNT = 4;

type DetailLineProps = { text: ReactNode; isExpanded?: boolean } & (
  { icon: IconName; color: ColorName } | { dotColor: string }
);

/** A short statement about an annotation, after an icon or a code's color. */
export function DetailLine(props: DetailLineProps): ReactNode {
  const height = TYPOGRAPHY.secondary.lineHeight * useFontScale();
  return (
    <View style={styles.line}>
      <View style={[styles.marker, { height }]}>
        {'icon' in props ? (
          <Icon name={props.icon} size={14} color={props.color} />
        ) : (
          <ColorDot color={props.dotColor} size={10} />
        )}
      </View>
      <AppText
        variant="secondary"
        numberOfLines={props.isExpanded ? undefined : COLLAPSED_LINE_COUNT}
        style={styles.text}
      >
        {props.text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: SPACING.sm },
  marker: { ...CENTERED, width: 14 },
  text: { flexShrink: 1 },
});
