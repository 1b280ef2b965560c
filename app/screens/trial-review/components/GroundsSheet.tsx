import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { FormSheet } from '@/components/overlays/FormSheet';
import { useObjectionGrounds } from '@/components/trial/GroundChips';
import { Button } from '@/components/ui/Button';
import { TextField } from '@/components/ui/TextField';
import { listFederalGrounds, parseGrounds } from '@/features/trial-designations/trialRecord';
import { useSettings } from '@/hooks/appContext';
import { useSubmit } from '@/hooks/useSubmit';
import { t } from '@/i18n';

export function GroundsSheet({ onClose }: { onClose: () => void }): ReactNode {
  const updateSettings = useSettings((settings) => settings.updateSettings);
  const [initialText] = useState(useObjectionGrounds().join('\n'));
  const [text, setText] = useState(initialText);
  const federalText = listFederalGrounds().join('\n');
  const submission = useSubmit(async () => {
    await updateSettings({ objectionGrounds: parseGrounds(text) });
    onClose();
  });

  function changeText(newText: string): void {
    submission.clearError();
    setText(newText);
  }

  return (
    <FormSheet
      title={t('trial.groundsEditor.title')}
      subtitle={t('trial.groundsEditor.subtitle')}
      submitLabel={t('common.save')}
      canSubmit={text.trim() !== ''}
      submission={submission}
      hasChanges={text !== initialText}
      onClose={onClose}
    >
      <TextField
        label={t('trial.groundsEditor.label')}
        placeholder={t('trial.groundsEditor.placeholder')}
        multiline
        autoCorrect={false}
        value={text}
        onChangeText={changeText}
        style={styles.input}
      />
      <Button
        variant="secondary"
        label={t('trial.groundsEditor.restore')}
        disabled={text === federalText}
        onPress={() => changeText(federalText)}
      />
    </FormSheet>
  );
}

const styles = StyleSheet.create({ input: { height: 220 } });
