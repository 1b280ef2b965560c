import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';
import { Text, View } from 'react-native';
import { useTheme } from '@/design/theme';
import { FONTS, type ColorName } from '@/design/tokens';

/** Ionicons has no glyph for `highlight` or `underline`, so each is drawn as a marked letter. */
export type IconName = keyof typeof Ionicons.glyphMap | 'highlight' | 'underline';

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Hidden from screen readers: the parent control has the accessibility label. */
export function Icon({ name, size = 22, color = 'text' }: IconProps): ReactNode {
  const { colors } = useTheme();
  if (name === 'highlight' || name === 'underline') {
    const isHighlight = name === 'highlight';
    const markStyle = isHighlight
      ? { width: size, borderRadius: size / 5, backgroundColor: colors.highlight }
      : { width: size * 0.7, borderBottomWidth: size / 14, borderColor: colors[color] };
    return (
      <View aria-hidden style={[{ height: size, alignItems: 'center' }, markStyle]}>
        <Text
          allowFontScaling={false}
          style={{
            fontFamily: FONTS.semibold,
            fontSize: size * 0.84,
            lineHeight: size * (isHighlight ? 1 : 0.9),
            color: isHighlight ? colors.text : colors[color],
          }}
        >
          {isHighlight ? 'A' : 'U'}
        </Text>
      </View>
    );
  }
  return <Ionicons name={name} size={size} color={colors[color]} aria-hidden />;
}
