import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '@/design/theme';
import { CENTERED, getTint, RADIUS, type ColorName } from '@/design/tokens';
import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  color?: ColorName;
  /** Renders the large circular tile of an empty state instead of a row's square tile. */
  isLarge?: boolean;
}

export function IconTile({ icon, color = 'primary', isLarge = false }: IconTileProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.tile,
        isLarge && styles.largeTile,
        { backgroundColor: getTint(colors[color]) },
      ]}
    >
      <Icon name={icon} size={isLarge ? 40 : 21} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { ...CENTERED, width: 40, height: 40, borderRadius: RADIUS.control },
  largeTile: { width: 88, height: 88, borderRadius: 44 },
});
