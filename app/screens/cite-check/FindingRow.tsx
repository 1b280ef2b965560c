import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { createStyles } from '@/design/theme';
import { getTint, SPACING, type ColorName } from '@/design/tokens';
import type { Finding } from '@/features/cite-check/checkBrief';
import { formatFindingLabel, type Verdict } from '@/features/cite-check/describeFinding';

const VERDICT_STYLES: Record<Verdict['kind'], { icon: IconName; color: ColorName }> = {
  error: { icon: 'alert-circle', color: 'danger' },
  warning: { icon: 'alert-circle', color: 'warning' },
  erratum: { icon: 'create-outline', color: 'warning' },
  unresolved: { icon: 'help-circle', color: 'textSecondary' },
  passed: { icon: 'checkmark-circle', color: 'success' },
  unchecked: { icon: 'ellipse-outline', color: 'textSecondary' },
};

interface FindingRowProps {
  finding: Finding;
  verdict: Verdict;
  isSelected: boolean;
  onPress: () => void;
}

export function FindingRow({ finding, verdict, isSelected, onPress }: FindingRowProps): ReactNode {
  const styles = useStyles();
  const { icon, color } = VERDICT_STYLES[verdict.kind];
  const label = formatFindingLabel(finding);
  return (
    <Touchable
      aria-label={[label, verdict.label, finding.legend?.text, finding.sentence]
        .filter(Boolean)
        .join(', ')}
      aria-selected={isSelected}
      onPress={onPress}
      style={[styles.row, isSelected && styles.selectedRow]}
    >
      <Icon name={icon} size={22} color={color} />
      <View style={styles.content}>
        <View style={styles.titles}>
          <AppText isSemibold style={styles.label}>
            {label}
          </AppText>
          {finding.legend && <Icon name="lock-closed" size={13} color="warning" />}
          <AppText variant="secondary" isSemibold color={color} style={styles.verdict}>
            {verdict.label}
          </AppText>
        </View>
        <AppText variant="secondary" color="textSecondary" numberOfLines={2}>
          {finding.sentence}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  // A stronger tint leaves the warning color with a contrast below 4.5.
  selectedRow: { backgroundColor: getTint(colors.primary, 0.06) },
  content: { flex: 1, gap: 2 },
  titles: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  label: { flexGrow: 1, flexShrink: 1 },
  verdict: { flexShrink: 1 },
}));
