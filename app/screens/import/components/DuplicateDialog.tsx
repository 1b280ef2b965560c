import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Dialog } from '@/components/overlays/Dialog';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { FormSection } from '@/components/ui/FormSection';
import { SwitchRow } from '@/components/ui/SwitchRow';
import type { TranscriptDetails } from '@/data/core/entities';
import { createStyles } from '@/design/theme';
import { RADIUS, SPACING } from '@/design/tokens';
import type { DuplicateAnswer, DuplicateQuestion } from '@/features/file-import/importReadyFiles';
import { formatTranscriptLabel } from '@/features/transcripts/transcriptLabels';
import { t } from '@/i18n';

interface DuplicateDialogProps {
  question: DuplicateQuestion;
  onClose: (answer?: DuplicateAnswer) => void;
}

const VARIANT_BY_CHOICE = [
  ['keepBoth', 'primary'],
  ['replace', 'secondary'],
  ['skip', 'plain'],
] as const;

export function DuplicateDialog({ question, onClose }: DuplicateDialogProps): ReactNode {
  const { fileName, details, duplicates, remainingCount } = question;
  const styles = useStyles();
  const [targetId, setTargetId] = useState(question.targetId);
  const [appliesToRemaining, setAppliesToRemaining] = useState(false);
  const onlyDuplicate = duplicates.length === 1 ? duplicates[0] : undefined;
  return (
    <Dialog
      title={t('fileImport.duplicate.title')}
      message={t('fileImport.duplicate.message', { fileName })}
      onDismiss={onClose}
      buttons={VARIANT_BY_CHOICE.map(([choice, variant]) => ({
        label: t(`fileImport.duplicate.${choice}`),
        variant,
        disabled: choice === 'replace' && targetId === null,
        onPress: () => onClose({ choice, targetId, appliesToRemaining }),
      }))}
    >
      <View style={styles.comparison}>
        {onlyDuplicate && (
          <DetailsLine label={t('fileImport.duplicate.existing')} details={onlyDuplicate} />
        )}
        <DetailsLine label={t('fileImport.duplicate.incoming')} details={details} />
      </View>
      {!onlyDuplicate && (
        <FormSection title={t('fileImport.duplicate.target')}>
          <Card>
            {duplicates.map((duplicate) => (
              <ChoiceRow
                key={duplicate.id}
                kind="radio"
                title={formatTranscriptLabel(duplicate)}
                aria-label={formatTranscriptLabel(duplicate)}
                isChecked={duplicate.id === targetId}
                hasSeparator={duplicate !== duplicates.at(-1)}
                onPress={() => setTargetId(duplicate.id)}
              />
            ))}
          </Card>
        </FormSection>
      )}
      <AppText variant="secondary" color="textSecondary">
        {t('fileImport.duplicate.hint')}
      </AppText>
      {remainingCount > 0 && (
        <SwitchRow
          label={t('fileImport.duplicate.applyToRemaining', { count: remainingCount })}
          value={appliesToRemaining}
          onChange={setAppliesToRemaining}
        />
      )}
    </Dialog>
  );
}

function DetailsLine({ label, details }: { label: string; details: TranscriptDetails }): ReactNode {
  return (
    <View accessible>
      <AppText variant="caption" color="textSecondary">
        {label}
      </AppText>
      <AppText isSemibold>{formatTranscriptLabel(details)}</AppText>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  comparison: {
    gap: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADIUS.control,
    backgroundColor: colors.fill,
  },
}));
