import { useState, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useGuardedDismiss } from '@/components/overlays/useDialogs';
import { FooterBar, FooterButton } from '@/components/ui/FooterBar';
import { FormSection } from '@/components/ui/FormSection';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/overlays/Sheet';
import { TextField } from '@/components/ui/TextField';
import { RangeExcerpt } from '@/components/trial/RangeExcerpt';
import type { Transcript } from '@/data/core/entities';
import { UserFacingError } from '@/data/core/errors';
import type { LineRange } from '@/data/ranges/lineRange';
import { getNumbering } from '@/data/repositories/transcriptTextRepository';
import { SPACING } from '@/design/tokens';
import type {
  PreviewRow,
  ProblemRow,
} from '@/features/trial-designations/list-import/buildImportPreview';
import { parseTypedRanges } from '@/features/trial-designations/list-import/checkRange';
import { useData } from '@/hooks/appContext';
import { useSubmit } from '@/hooks/useSubmit';
import { t } from '@/i18n';
import type { Corrections } from '@/screens/import-designation-list/hooks/useImportPreview';
import { EntryDetails, formatRanges, formatRowNumbers } from './EntryRow';
import { TranscriptField } from './TranscriptField';

function createCorrections(
  rows: readonly ProblemRow[],
  getRanges: (row: ProblemRow) => LineRange[],
): Corrections {
  return { rangesByEntry: Object.fromEntries(rows.map((row) => [row.entry.id, getRanges(row)])) };
}

interface SuggestionsProps {
  row: ProblemRow;
  allRows: readonly PreviewRow[];
  onChoose: (corrections: Corrections) => void;
}

function Suggestions({ row, allRows, onChoose }: SuggestionsProps): ReactNode {
  const similarRows = allRows.filter(
    (other): other is ProblemRow => other.status === 'problem' && other.cause === row.cause,
  );
  // Reversed ranges and remarks differ in their cause, so the user confirms each one separately.
  const isSystematic = row.cause !== 'reversed' && row.cause !== 'qualifyingRemark';
  const fixableRows = similarRows.filter(({ suggestions }) => suggestions.length > 0);
  return (
    <>
      {row.suggestions.map((ranges) => (
        <ListRow
          key={formatRanges(ranges)}
          title={t('trial.import.useSuggestion', { citation: formatRanges(ranges) })}
          titleColor="primary"
          isSemibold
          leading={<Icon name="checkmark" color="primary" />}
          onPress={() => onChoose(createCorrections([row], () => ranges))}
        >
          {ranges[0] && <RangeExcerpt transcriptId={row.transcriptId} range={ranges[0]} />}
        </ListRow>
      ))}
      {isSystematic && row.suggestions.length > 0 && fixableRows.length > 1 && (
        <ListRow
          title={t('trial.import.useAllSuggestions', { total: fixableRows.length })}
          leading={<Icon name="checkmark-done" />}
          onPress={() =>
            onChoose(createCorrections(fixableRows, ({ suggestions }) => suggestions[0] ?? []))
          }
        />
      )}
      {similarRows.length > 1 && (
        <ListRow
          title={t('trial.import.leaveAllOut', { total: similarRows.length })}
          leading={<Icon name="remove-circle-outline" />}
          onPress={() => onChoose(createCorrections(similarRows, () => []))}
        />
      )}
    </>
  );
}

interface CorrectionSheetProps {
  row: PreviewRow;
  allRows: readonly PreviewRow[];
  transcripts: readonly Transcript[];
  onClose: (corrections?: Corrections) => void;
}

export function CorrectionSheet({
  row,
  allRows,
  transcripts,
  onClose,
}: CorrectionSheetProps): ReactNode {
  const { database } = useData();
  const { entry } = row;
  const [transcriptId, setTranscriptId] = useState(row.transcriptId);
  const isMoved = transcriptId !== row.transcriptId;
  const currentRanges = allRows.flatMap((other) =>
    other.entry === entry && 'range' in other ? other.range : [],
  );
  const initialText = formatRanges(currentRanges) || entry.text;
  const [text, setText] = useState(initialText);
  const dismiss = useGuardedDismiss(text !== initialText || isMoved, onClose);
  const { submit, errorMessage, clearError } = useSubmit(async () => {
    if (transcriptId === undefined) {
      throw new UserFacingError(
        `No transcriptId for entry ${entry.id}`,
        t('trial.import.transcriptRequired'),
      );
    }
    const transcriptIdByEntry = isMoved ? { [entry.id]: transcriptId } : {};
    // Moving an entry does not resolve its problem, which the preview then shows again.
    if (isMoved && text === initialText && row.status !== 'leftOut')
      return onClose({ transcriptIdByEntry });
    const ranges = parseTypedRanges(text, await getNumbering(database, transcriptId));
    onClose({ transcriptIdByEntry, rangesByEntry: { [entry.id]: ranges } });
  });

  return (
    <Sheet
      title={formatRowNumbers(entry)}
      subtitle={t('trial.import.asServed', { text: entry.text })}
      onDismiss={dismiss}
      footer={
        <FooterBar>
          <FooterButton
            variant="secondary"
            label={t('trial.import.leaveOut')}
            onPress={() => onClose({ rangesByEntry: { [entry.id]: [] } })}
          />
          <FooterButton label={t('common.save')} onPress={() => submit()} />
        </FooterBar>
      }
    >
      <View style={styles.details}>
        <EntryDetails row={row} transcripts={transcripts} />
      </View>
      {row.status === 'problem' && !isMoved && (
        <>
          <Notice tone="warning" message={row.message} style={styles.notice} />
          <Suggestions row={row} allRows={allRows} onChoose={onClose} />
        </>
      )}
      <View style={styles.field}>
        <TextField
          label={t('trial.rangeLabel')}
          keyboardType={Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'default'}
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="done"
          value={text}
          errorMessage={errorMessage}
          onChangeText={(newText) => {
            clearError();
            setText(newText);
          }}
          onSubmitEditing={() => submit()}
        />
        <FormSection title={t('trial.import.transcriptLabel')}>
          <TranscriptField
            label={t('trial.import.transcriptLabel')}
            transcripts={transcripts}
            transcriptId={transcriptId}
            onChange={(newId) => {
              clearError();
              setTranscriptId(newId);
            }}
          />
        </FormSection>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: SPACING.lg, marginBottom: SPACING.xs },
  details: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
  field: { gap: SPACING.md, padding: SPACING.lg, paddingTop: SPACING.md },
});
