import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { createStyles } from '@/design/theme';
import { FONTS, SPACING } from '@/design/tokens';
import { useSizeClass } from '@/design/useSizeClass';
import { t } from '@/i18n';

const LINE_HEIGHT_FACTOR = 1.6;

/** Two lines of testimony in the font that the Reader uses at this width. */
export function TextSizePreview({ fontSize }: { fontSize: number }): ReactNode {
  const styles = useStyles();
  const { isCompact } = useSizeClass();
  const size = { fontSize, lineHeight: Math.round(fontSize * LINE_HEIGHT_FACTOR) };
  const textStyle = [size, !isCompact && styles.monoText];
  return (
    <View aria-hidden style={styles.preview}>
      {(['question', 'answer'] as const).map((turn, index) => (
        <View key={turn} style={styles.line}>
          <AppText
            color="textSecondary"
            style={[size, styles.monoText, { fontSize: fontSize - 3 }]}
          >
            {index + 1}
          </AppText>
          <AppText style={[textStyle, styles.text]}>
            <AppText isSemibold style={[size, !isCompact && styles.monoSpeaker]}>
              {t(`settings.reading.preview.${turn}Speaker`)}
            </AppText>{' '}
            {t(`settings.reading.preview.${turn}`)}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  preview: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  line: { flexDirection: 'row', gap: SPACING.lg },
  text: { flex: 1 },
  monoText: { fontFamily: FONTS.mono },
  monoSpeaker: { fontFamily: FONTS.monoSemibold },
}));
