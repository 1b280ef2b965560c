import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { AppState, StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { FooterBar } from '../../../components/FooterBar';
import { Sheet } from '../../../components/overlays/Sheet';
import { useDialogs } from '../../../components/overlays/useDialogs';
import { TextField } from '../../../components/TextField';
import { formatCitation } from '../../../data/core/lineRange';
import { SPACING } from '../../../design/tokens';
import { useSizeClass } from '../../../design/useSizeClass';
import type { NoteDraft } from '../../../features/annotations/NoteDraft';
import { loadExcerpt } from '../../../features/testimony/loadExcerpt';
import { useAction } from '../../../hooks/useAction';
import { useQuery } from '../../../hooks/useQuery';
import { useSubmit } from '../../../hooks/useSubmit';
import { t } from '../../../i18n';

interface NoteSheetProps {
  draft: NoteDraft;
  onClose: (isSaved: boolean) => void;
}

export function NoteSheet({ draft, onClose }: NoteSheetProps): ReactNode {
  const { isShort } = useSizeClass();
  const { confirmDiscard } = useDialogs();
  const { transcriptId, range } = draft.target;
  const excerpt = useQuery(loadExcerpt, transcriptId, range).value;
  const [text, setText] = useState(draft.initialText);
  const isChanged = text.trim() !== draft.initialText;

  const { submit, isPending, errorMessage, clearError } = useSubmit(async () => {
    await draft.save(text);
    onClose(true);
  });

  const cancel = useAction(async () => {
    if (isChanged && !(await confirmDiscard())) return;
    await draft.discard();
    onClose(false);
  });

  // The system can end an app in the background without warning.
  const saveInBackground = useAction(() => draft.save(text));
  const handleAppStateChange = useEffectEvent((status: string) => {
    if (status !== 'active' && isChanged && draft.canSave(text)) void saveInBackground();
  });
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (status) =>
      handleAppStateChange(status),
    );
    return () => subscription.remove();
  }, []);

  const field = (
    <TextField
      label={t('reader.note.label')}
      placeholder={t('reader.note.placeholder')}
      multiline
      autoFocus
      value={text}
      errorMessage={errorMessage}
      style={isShort ? styles.shortInput : styles.input}
      onChangeText={(newText) => {
        setText(newText);
        clearError();
      }}
    />
  );
  const buttons = (
    <FooterBar>
      <Button
        label={t('common.cancel')}
        variant="secondary"
        onPress={cancel}
        style={styles.button}
      />
      <Button
        label={t('common.save')}
        isPending={isPending}
        disabled={!draft.canSave(text)}
        onPress={submit}
        style={styles.button}
      />
    </FooterBar>
  );

  // Above the keyboard of a phone in landscape there is no room for an excerpt or a fixed footer.
  return (
    <Sheet
      title={t('reader.note.title', { citation: formatCitation(range) })}
      subtitle={isShort ? undefined : excerpt}
      dismissesOnOutsideTap={false}
      onDismiss={cancel}
      footer={!isShort && buttons}
    >
      <View style={styles.content}>{field}</View>
      {isShort && buttons}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: SPACING.xs, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
  input: { minHeight: 132 },
  shortInput: { minHeight: 60 },
  button: { flexGrow: 1, minWidth: 96 },
});
