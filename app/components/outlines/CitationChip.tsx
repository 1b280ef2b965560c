import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Touchable, type TouchableProps } from '@/components/ui/Touchable';
import { createStyles } from '@/design/theme';
import { SPACING, TOUCH_TARGET, type ColorName } from '@/design/tokens';
import { formatSourceLabel } from '@/features/outlines/citationLabels';
import type { CitedSource } from '@/features/outlines/loadOutline';

const TEXT_COLORS = {
  link: 'primary',
  selected: 'onPrimary',
  neutral: 'textSecondary',
  warning: 'warning',
} satisfies Record<string, ColorName>;

interface ItemChipProps extends TouchableProps {
  label: string;
  tone: keyof typeof TEXT_COLORS;
  icon?: IconName;
}

/** A date, a citation or a warning below an item's text. */
export function ItemChip({ label, tone, icon, ...props }: ItemChipProps): ReactNode {
  const styles = useStyles();
  const color = TEXT_COLORS[tone];
  return (
    <Touchable aria-label={label} feedback="fade" {...props} style={styles.target}>
      <View style={[styles.chip, styles[tone]]}>
        {icon && <Icon name={icon} size={15} color={color} />}
        <AppText
          variant="secondary"
          isSemibold={tone !== 'neutral'}
          color={color}
          numberOfLines={2}
          style={styles.label}
        >
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

interface CitationChipProps extends TouchableProps {
  source: CitedSource;
  isSelected: boolean;
}

export function CitationChip({ source, isSelected, ...props }: CitationChipProps): ReactNode {
  const isDeleted = source.kind === 'deleted';
  const idleTone = isDeleted ? 'warning' : 'link';
  return (
    <ItemChip
      {...props}
      label={formatSourceLabel(source)}
      icon={isDeleted ? 'warning-outline' : undefined}
      tone={isSelected ? 'selected' : idleTone}
      aria-selected={isSelected}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  target: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingVertical: 2,
  },
  chip: {
    minHeight: 30,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: 10,
    paddingVertical: SPACING.xs,
    borderRadius: 8,
  },
  label: { flexShrink: 1 },
  link: { backgroundColor: colors.primaryTint },
  selected: { backgroundColor: colors.primary },
  neutral: { backgroundColor: colors.fill },
  warning: { backgroundColor: colors.warningTint },
}));
