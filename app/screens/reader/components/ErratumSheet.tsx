import { isEqual } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { FormSheet } from '@/components/overlays/FormSheet';
import { TextField } from '@/components/ui/TextField';
import type { Erratum } from '@/data/core/entities';
import { formatCitation } from '@/data/ranges/lineRange';
import type { ErratumContent } from '@/data/repositories/erratumRepository';
import { TOUCH_TARGET } from '@/design/tokens';
import {
  createErratum,
  editErratum,
  MAX_ERRATUM_TEXT_LENGTH,
} from '@/features/testimony/erratumActions';
import { useData } from '@/hooks/appContext';
import { useSubmit } from '@/hooks/useSubmit';
import { t } from '@/i18n';
import { useReaderStores } from '@/screens/reader/stores/readerStores';

interface ErratumSheetProps {
  initialContent: ErratumContent;
  /** The stored erratum to change. Without it, the form creates one. */
  erratum?: Erratum;
  onClose: (isSaved: boolean) => void;
}

export function ErratumSheet({ initialContent, erratum, onClose }: ErratumSheetProps): ReactNode {
  const data = useData();
  const { transcriptId } = useReaderStores();
  const [content, setContent] = useState(initialContent);
  const hasChanges = !isEqual(content, initialContent);
  const submission = useSubmit(async () => {
    if (erratum) await editErratum(data, erratum, content);
    else await createErratum(data, transcriptId, content);
    onClose(true);
  });

  function renderField(
    field: Exclude<keyof ErratumContent, 'range'>,
    label: string,
    placeholder?: string,
  ): ReactNode {
    return (
      <TextField
        label={label}
        placeholder={placeholder}
        multiline
        maxLength={MAX_ERRATUM_TEXT_LENGTH}
        // The keyboard must not alter the reporter's or the witness's words.
        autoCapitalize="none"
        autoCorrect={false}
        value={content[field] ?? ''}
        style={styles.input}
        onChangeText={(text) => {
          setContent((lastContent) => ({ ...lastContent, [field]: text }));
          submission.clearError();
        }}
      />
    );
  }

  return (
    <FormSheet
      title={t('testimony.erratum.addTitle', { citation: formatCitation(content.range) })}
      subtitle={t('testimony.erratum.originalHint')}
      submitLabel={t('common.save')}
      canSubmit={hasChanges && content.originalText.trim() !== ''}
      submission={submission}
      hasChanges={hasChanges}
      onClose={() => onClose(false)}
    >
      {renderField('originalText', t('testimony.erratum.original'))}
      {renderField(
        'correctedText',
        t('testimony.erratum.corrected'),
        t('testimony.erratum.correctedPlaceholder'),
      )}
      {renderField(
        'reason',
        t('testimony.erratum.reason'),
        t('testimony.erratum.reasonPlaceholder'),
      )}
    </FormSheet>
  );
}

const styles = StyleSheet.create({ input: { minHeight: TOUCH_TARGET } });
