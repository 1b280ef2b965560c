import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { AppState, StyleSheet } from 'react-native';
import { FormSheet } from '@/components/overlays/FormSheet';
import { TextField } from '@/components/ui/TextField';
import { formatCitation } from '@/data/ranges/lineRange';
import { useSizeClass } from '@/design/useSizeClass';
import { NoteDraft, type NoteTarget } from '@/features/annotations/NoteDraft';
import { loadExcerpt } from '@/features/testimony/loadExcerpt';
import { useData } from '@/hooks/appContext';
import { useAction } from '@/hooks/useAction';
import { useQueryValue, useTextQuery } from '@/hooks/useQuery';
import { useSubmit } from '@/hooks/useSubmit';
import { t } from '@/i18n';
import { useReaderOverlay } from '@/screens/reader/stores/readerStores';

interface NoteSheetProps {
  draft: NoteDraft;
  onClose: (isSaved: boolean) => void;
}

function NoteSheet({ draft, onClose }: NoteSheetProps): ReactNode {
  const { isShort } = useSizeClass();

  const { transcriptId, range } = draft.target;
  const excerpt = useQueryValue(useTextQuery(loadExcerpt, transcriptId, range));
  const [text, setText] = useState(draft.initialText);
  const isChanged = text.trim() !== draft.initialText;

  const submission = useSubmit(async () => {
    await draft.save(text);
    onClose(true);
  });

  const discardDraft = useAction(async () => {
    await draft.discard();
    onClose(false);
  });

  // The system can terminate an app in the background without warning.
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

  return (
    <FormSheet
      title={t('reader.note.title', { citation: formatCitation(range) })}
      subtitle={excerpt}
      submitLabel={t('common.save')}
      canSubmit={draft.canSave(text)}
      submission={submission}
      hasChanges={isChanged}
      onClose={discardDraft}
    >
      <TextField
        label={t('reader.note.label')}
        placeholder={t('reader.note.placeholder')}
        multiline
        autoFocus
        value={text}
        style={isShort ? styles.shortInput : styles.input}
        onChangeText={(newText) => {
          setText(newText);
          submission.clearError();
        }}
      />
    </FormSheet>
  );
}

const styles = StyleSheet.create({ input: { minHeight: 132 }, shortInput: { minHeight: 60 } });

/** Opens the note editor, and resolves with whether the user saved. */
export function useEditNote(): (target: NoteTarget) => Promise<boolean> {
  const data = useData();
  const openOverlay = useReaderOverlay();
  return async (target) => {
    const draft = new NoteDraft(data, target);
    return (
      (await openOverlay<boolean>((close) => <NoteSheet draft={draft} onClose={close} />)) ?? false
    );
  };
}
