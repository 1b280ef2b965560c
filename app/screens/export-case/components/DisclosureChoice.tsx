import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { CheckMark } from '@/components/ui/ChoiceRow';
import { FormSection } from '@/components/ui/FormSection';
import { Touchable } from '@/components/ui/Touchable';
import { createStyles } from '@/design/theme';
import { RADIUS, SPACING } from '@/design/tokens';
import type { Disclosure } from '@/features/case-package/selectContents';
import { t } from '@/i18n';

const DISCLOSURES: Disclosure[] = ['withoutNotes', 'everything'];

interface DisclosureChoiceProps {
  value: Disclosure | null;
  onChange: (disclosure: Disclosure) => void;
}

/** Not ChoiceRows, because a row can shorten its description. */
export function DisclosureChoice({ value, onChange }: DisclosureChoiceProps): ReactNode {
  const styles = useStyles();
  const title = t('casePackage.export.disclosure.title');
  return (
    <FormSection title={title}>
      <AppText variant="secondary">{t('casePackage.export.disclosure.hint')}</AppText>
      <View role="radiogroup" aria-label={title} style={styles.group}>
        {DISCLOSURES.map((disclosure) => (
          <Touchable
            key={disclosure}
            role="radio"
            aria-checked={disclosure === value}
            onPress={() => onChange(disclosure)}
            style={[styles.option, disclosure === value && styles.selectedOption]}
          >
            <CheckMark kind="radio" isChecked={disclosure === value} />
            <View style={styles.texts}>
              <AppText isSemibold>{t(`casePackage.export.disclosure.${disclosure}.title`)}</AppText>
              <AppText variant="secondary" color="textSecondary">
                {t(`casePackage.export.disclosure.${disclosure}.description`)}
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
