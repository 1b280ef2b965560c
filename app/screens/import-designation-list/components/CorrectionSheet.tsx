import { useState, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { FooterBar, FooterButton } from '@/components/ui/FooterBar';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/overlays/Sheet';
import { useGuardedDismiss } from '@/components/overlays/useGuardedDismiss';
import { TextField } from '@/components/ui/TextField';
import { RangeExcerpt } from '@/components/trial/RangeExcerpt';
import { formatCitation, type LineRange } from '@/data/ranges/lineRange';
import { getNumbering } from '@/data/repositories/transcriptTextRepository';
import { SPACING } from '@/design/tokens';
import type {
  PreviewRow,
  ProblemRow,
} from '@/features/trial-designations/list-import/buildImportPreview';
import type { ImportChoices } from '@/features/trial-designations/list-import/importChoices';
import { parseTypedRanges } from '@/features/trial-designations/list-import/parseTypedRanges';
import { useData } from '@/hooks/appContext';
import { useSubmit } from '@/hooks/useSubmit';
import { t } from '@/i18n';

type Corrections = ImportChoices['rangesByEntry'];

function formatRanges(ranges: readonly LineRange[]): string {
  return ranges.map(formatCitation).join('; ');
}

function mapRows(
  rows: readonly ProblemRow[],
  getRanges: (row: ProblemRow) => LineRange[],
): Corrections {
  return Object.fromEntries(rows.map((row) => [row.entry.id, getRanges(row)]));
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
  // Each reversed range and each remark needs its own judgement, so they have no bulk fix.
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
          onPress={() => onChoose({ [row.entry.id]: ranges })}
        >
          {ranges[0] && <RangeExcerpt transcriptId={row.transcriptId} range={ranges[0]} />}
        </ListRow>
      ))}
      {isSystematic && row.suggestions.length > 0 && fixableRows.length > 1 && (
        <ListRow
          title={t('trial.import.useAllSuggestions', { total: fixableRows.length })}
          leading={<Icon name="checkmark-done" />}
          onPress={() => onChoose(mapRows(fixableRows, ({ suggestions }) => suggestions[0] ?? []))}
        />
      )}
      {similarRows.length > 1 && (
        <ListRow
          title={t('trial.import.leaveAllOut', { total: similarRows.length })}
          leading={<Icon name="remove-circle-outline" />}
          onPress={() => onChoose(mapRows(similarRows, () => []))}
        />
      )}
    </>
  );
}

interface CorrectionSheetProps {
  row: PreviewRow;
  allRows: readonly PreviewRow[];
  onClose: (corrections?: Corrections) => void;
}

export function CorrectionSheet({ row, allRows, onClose }: CorrectionSheetProps): ReactNode {
  const { database } = useData();
  const { entry, transcriptId } = row;
  const currentRanges = allRows.flatMap((other) =>
    other.entry === entry && 'range' in other ? other.range : [],
  );
  const initialText = formatRanges(currentRanges) || entry.text;
  const [text, setText] = useState(initialText);
  const dismiss = useGuardedDismiss(text !== initialText, onClose);
  const { submit, errorMessage, clearError } = useSubmit(async () =>
    onClose({ [entry.id]: parseTypedRanges(text, await getNumbering(database, transcriptId)) }),
  );

  return (
    <Sheet
      title={t('trial.import.row', { rowNumber: entry.rowNumber })}
      subtitle={t('trial.import.asServed', { text: entry.text })}
      onDismiss={dismiss}
      footer={
        <FooterBar>
          <FooterButton
            variant="secondary"
            label={t('trial.import.leaveOut')}
            onPress={() => onClose({ [entry.id]: [] })}
          />
          <FooterButton label={t('common.save')} onPress={() => submit()} />
        </FooterBar>
      }
    >
      {row.status === 'problem' && (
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
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: SPACING.lg, marginBottom: SPACING.xs },
  field: { padding: SPACING.lg, paddingTop: SPACING.md },
});
