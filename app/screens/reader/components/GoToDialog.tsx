import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Dialog } from '@/components/overlays/Dialog';
import { FieldError, TextField } from '@/components/ui/TextField';
import { SPACING } from '@/design/tokens';
import { parseTypedPosition } from '@/features/reader/pageNavigation';
import { useSubmit } from '@/hooks/useSubmit';
import { t } from '@/i18n';
import { useReaderStores } from '@/screens/reader/stores/readerStores';

export function GoToDialog({ onClose }: { onClose: () => void }): ReactNode {
  const { numbering, viewport } = useReaderStores();
  const [texts, setTexts] = useState({ page: '', line: '' });
  const { submit, errorMessage, clearError } = useSubmit(async () => {
    await viewport.getState().jumpToPosition(parseTypedPosition(numbering, texts.page, texts.line));
    onClose();
  });

  return (
    <Dialog
      title={t('reader.goTo.title')}
      message={t('reader.goTo.message', {
        firstPage: numbering[0]?.page,
        lastPage: numbering.at(-1)?.page,
      })}
      onDismiss={onClose}
      buttons={[
        { label: t('common.cancel'), variant: 'secondary', onPress: () => onClose() },
        { label: t('reader.goTo.confirm'), onPress: submit },
      ]}
    >
      <View style={styles.fields}>
        {(['page', 'line'] as const).map((field) => (
          <TextField
            key={field}
            label={t(`reader.goTo.${field}`)}
            placeholder={field === 'line' ? t('reader.goTo.optional') : undefined}
            autoFocus={field === 'page'}
            keyboardType="number-pad"
            submitBehavior="submit"
            value={texts[field]}
            containerStyle={styles.field}
            onChangeText={(text) => {
              setTexts({ ...texts, [field]: text });
              clearError();
            }}
            onSubmitEditing={submit}
          />
        ))}
      </View>
      <FieldError message={errorMessage} />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  fields: { flexDirection: 'row', gap: SPACING.sm },
  field: { flex: 1 },
});
