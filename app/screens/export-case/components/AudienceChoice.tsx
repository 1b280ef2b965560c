import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { CheckMark } from '@/components/ui/ChoiceRow';
import { FormSection } from '@/components/ui/FormSection';
import { Touchable } from '@/components/ui/Touchable';
import { createStyles } from '@/design/theme';
import { RADIUS, SPACING } from '@/design/tokens';
import type { PackageAudience } from '@/features/case-package/selectContents';
import { t } from '@/i18n';

const AUDIENCES: PackageAudience[] = ['expert', 'team'];

interface AudienceChoiceProps {
  value: PackageAudience | null;
  onChange: (audience: PackageAudience) => void;
}

/** Does not use ChoiceRow, which truncates a long description. */
export function AudienceChoice({ value, onChange }: AudienceChoiceProps): ReactNode {
  const styles = useStyles();
  const title = t('casePackage.export.audience.title');
  return (
    <FormSection title={title}>
      <AppText variant="secondary">{t('casePackage.export.audience.hint')}</AppText>
      <View role="radiogroup" aria-label={title} style={styles.group}>
        {AUDIENCES.map((audience) => (
          <Touchable
            key={audience}
            role="radio"
            aria-checked={audience === value}
            onPress={() => onChange(audience)}
            style={[styles.option, audience === value && styles.selectedOption]}
          >
            <CheckMark kind="radio" isChecked={audience === value} />
            <View style={styles.texts}>
              <AppText isSemibold>{t(`casePackage.export.audience.${audience}.title`)}</AppText>
              <AppText variant="secondary" color="textSecondary">
                {t(`casePackage.export.audience.${audience}.description`)}
              </AppText>
            </View>
          </Touchable>
        ))}
      </View>
    </FormSection>
  );
}

const useStyles = createStyles(({ colors }) => ({
  group: { gap: SPACING.sm },
  option: {
    flexDirection: 'row',
    gap: SPACING.md,
    padding: SPACING.md,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.border,
  },
  selectedOption: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
  texts: { flex: 1 },
}));
