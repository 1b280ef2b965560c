import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING, TYPOGRAPHY, type ColorName } from '../../design/tokens';
import { AppText } from '../AppText';
import { ColorDot } from '../ColorDot';
import { Icon, type IconName } from '../Icon';

type DetailLineProps = { text: string } & (
  { icon: IconName; color: ColorName } | { dotColor: string }
);

/** A short statement about a designation, after an icon or a set's colour. */
export function DetailLine(props: DetailLineProps): ReactNode {
  return (
    <View style={styles.line}>
      <View style={styles.marker}>
        {'icon' in props ? (
          <Icon name={props.icon} size={14} color={props.color} />
        ) : (
          <ColorDot color={props.dotColor} size={10} />
        )}
      </View>
      <AppText variant="secondary" numberOfLines={4} style={styles.text}>
        {props.text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: SPACING.sm },
  marker: {
    width: 14,
    height: TYPOGRAPHY.secondary.lineHeight,
    alignItems: 'center',
    justifyContent: 'center',
  },
  text: { flexShrink: 1 },
});
