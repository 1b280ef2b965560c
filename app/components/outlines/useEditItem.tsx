import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { AppState, StyleSheet } from 'react-native';
import { FormSheet } from '@/components/overlays/FormSheet';
import { useDialogs } from '@/components/overlays/useDialogs';
import { TextField } from '@/components/ui/TextField';
import { getUserMessage } from '@/data/core/errors';
import type { OutlineKind } from '@/data/core/outline';
import { useSizeClass } from '@/design/useSizeClass';
import { InvalidDateError, ItemEditor } from '@/features/outlines/ItemEditor';
import { useData } from '@/hooks/appContext';
import { useOverlay } from '@/hooks/useOverlay';
import { useSubmit } from '@/hooks/useSubmit';
import { t } from '@/i18n';

// Longer than the interval between keystrokes, so that typing causes few writes.
const AUTOSAVE_DELAY_MS = 1000;

interface ItemSheetProps {
  editor: ItemEditor;
  outlineKind: OutlineKind;
  subtitle?: string;
  onClose: () => void;
}

/** Saves after each pause in typing, when the app leaves the foreground, and on closing. */
function ItemSheet({ editor, outlineKind, subtitle, onClose }: ItemSheetProps): ReactNode {
  const { isShort } = useSizeClass();
  const { confirmDiscard } = useDialogs();
  const [fields, setFields] = useState(editor.initialFields);
  const [dateMessage, setDateMessage] = useState<string | null>(null);
  const isHeading = editor.target.kind === 'heading';
  const label = t(isHeading ? 'outlines.item.heading' : `outlines.itemLabels.${outlineKind}`);

  const submission = useSubmit(async () => {
    try {
      await editor.save(fields);
      onClose();
    } catch (error) {
      if (!(error instanceof InvalidDateError)) throw error;
      setDateMessage(getUserMessage(error));
    }
  });
  const hasFailed = dateMessage !== null || submission.errorMessage !== null;

  async function dismissEditor(): Promise<void> {
    if (!hasFailed) await submission.submit();
    else if (await confirmDiscard()) onClose();
  }

  // A failure is not shown here: closing saves again, and shows it then.
  const saveSilently = useEffectEvent(() => void editor.save(fields).catch(() => undefined));
  useEffect(() => {
    const timeoutId = setTimeout(() => saveSilently(), AUTOSAVE_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [fields]);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', () => saveSilently());
    return () => subscription.remove();
  }, []);

  return (
    <FormSheet
      title={t('id' in editor.target ? 'outlines.item.editTitle' : 'outlines.item.newTitle', {
        label,
      })}
      subtitle={subtitle}
      submitLabel={t('outlines.item.done')}
      submission={submission}
      hasChanges={false}
      onClose={dismissEditor}
    >
      <TextField
        label={label}
        multiline={!isHeading}
        autoFocus
        value={fields.text}
        style={!isHeading && !isShort && styles.input}
        onChangeText={(text) => {
          setFields((lastFields) => ({ ...lastFields, text }));
          submission.clearError();
        }}
      />
      {!isHeading && (
        <TextField
          label={t('outlines.item.date')}
          placeholder={t('outlines.item.datePlaceholder')}
          autoCorrect={false}
          value={fields.date}
          errorMessage={dateMessage}
          onChangeText={(date) => {
            setFields((lastFields) => ({ ...lastFields, date }));
            setDateMessage(null);
          }}
        />
      )}
    </FormSheet>
  );
}

type EditItem = (
  target: ItemEditor['target'],
  outlineKind: OutlineKind,
  subtitle?: string,
) => Promise<void>;

export function useEditItem(): EditItem {
  const data = useData();
  const openOverlay = useOverlay();
  return (target, outlineKind, subtitle) => {
    const props = { editor: new ItemEditor(data, target), outlineKind, subtitle };
    return openOverlay((close) => <ItemSheet {...props} onClose={close} />);
  };
}

const styles = StyleSheet.create({ input: { minHeight: 110 } });
