import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { formatCitation } from '@/data/ranges/lineRange';
import { useTheme } from '@/design/theme';
import { RADIUS, SPACING } from '@/design/tokens';
import type { CompletenessFinding } from '@/features/trial-designations/checkCompleteness';
import { t } from '@/i18n';
import { Button } from '@/components/ui/Button';
import { DetailLine } from '@/components/ui/DetailLine';

interface CompletenessNoticeProps {
  finding: CompletenessFinding;
  onFix: () => void;
  style?: StyleProp<ViewStyle>;
}

export function CompletenessNotice({ finding, onFix, style }: CompletenessNoticeProps): ReactNode {
  const { colors } = useTheme();
  const message = finding.causes.map((cause) => t(`trial.completeness.causes.${cause}`)).join(' ');
  return (
    <View style={[styles.notice, { backgroundColor: colors.warningTint }, style]}>
      <View style={styles.message}>
        <DetailLine icon="warning-outline" color="warning" text={message} />
      </View>
      <Button
        variant="plain"
        label={t('trial.completeness.fix', { citation: formatCitation(finding.fixedRange) })}
        onPress={() => onFix()}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    borderRadius: RADIUS.control,
  },
  message: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 160,
    paddingLeft: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  button: { maxWidth: '100%', paddingHorizontal: SPACING.md },
});
