import type { ReactNode } from 'react';
import { formatLinePosition } from '@/data/ranges/lineRange';
import { collapseWhitespace } from '@/data/core/names';
import type { PositionedLine } from '@/data/repositories/transcriptTextRepository';
import { createStyles } from '@/design/theme';
import { SPACING, TOUCH_TARGET } from '@/design/tokens';
import { useSizeClass } from '@/design/useSizeClass';
import { t } from '@/i18n';
import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';

interface LineRowProps {
  line: PositionedLine;
  isSelected: boolean;
  onPress: () => void;
}

export function LineRow({ line, isSelected, onPress }: LineRowProps): ReactNode {
  const styles = useStyles();
  const { isCompact } = useSizeClass();
  const [position, text] = [formatLinePosition(line), collapseWhitespace(line.text)];
  return (
    <Touchable
      aria-label={t('replace.chooser.line', { position, text })}
      aria-selected={isSelected}
      onPress={onPress}
      style={[styles.line, isSelected && styles.selectedLine]}
    >
      <AppText
        variant="secondary"
        isSemibold={isSelected}
        color={isSelected ? 'primary' : 'textSecondary'}
        style={styles.position}
      >
        {position}
      </AppText>
      <AppText variant={isCompact ? 'secondary' : 'body'} style={styles.text}>
        {text}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  line: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.xs,
    paddingLeft: SPACING.md,
    paddingRight: SPACING.lg,
    borderLeftWidth: SPACING.xs,
    borderLeftColor: colors.transparent,
  },
  selectedLine: { backgroundColor: colors.primaryTint, borderLeftColor: colors.primary },
  position: { minWidth: 48 },
  text: { flex: 1 },
}));
