import { maxBy } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { Scope, Transcript } from '@/data/core/entities';
import { formatCitation } from '@/data/ranges/lineRange';
import { SPACING } from '@/design/tokens';
import { isInScope, listScopeExaminations } from '@/data/core/scope';
import {
  formatDateAndVolume,
  formatTranscriptLabel,
  groupByWitness,
} from '@/features/transcripts/transcriptLabels';
import {
  formatExamination,
  formatNamedExamination,
  listWitnessNames,
} from '@/features/witnesses/witnessLabels';
import { t } from '@/i18n';
import { ButtonGroup, type Option } from '@/components/ui/ButtonGroup';
import { OptionPicker } from '@/components/ui/OptionPicker';

interface ScopeSelectorProps {
  /** All transcripts of the case. */
  transcripts: readonly Transcript[];
  scope: Scope;
  onChange: (scope: Scope) => void;
}

const SCOPE_KINDS = ['case', 'witness', 'transcript'] as const;
/** The picker's value for a scope without an `examinationId`. */
const ALL_EXAMINATIONS = 'all';

/**
 * Selects `scope.kind`. A new witness or transcript scope is that of the last-read transcript in the
 * current scope. A change from `case` restores the scope that was selected before it.
 */
export function ScopeKindSelector({
  transcripts,
  scope,
  onChange,
  style,
}: ScopeSelectorProps & { style?: StyleProp<ViewStyle> }): ReactNode {
  const witnesses = listWitnessNames(transcripts);
  const [previousScope, setPreviousScope] = useState(scope);

  function selectKind(kind: Scope['kind']): void {
    const isRestorable =
      scope.kind === 'case' && transcripts.some((candidate) => isInScope(candidate, previousScope));
    const baseScope = isRestorable ? previousScope : scope;
    setPreviousScope(baseScope);
    if (baseScope.kind === kind) return onChange(baseScope);

    const transcript = maxBy(
      transcripts.filter((candidate) => isInScope(candidate, baseScope)),
      ({ lastReadAt }) => (lastReadAt === null ? 0 : Date.parse(lastReadAt)),
    );
    const [witness] = [...listWitnessNames(transcript ? [transcript] : []), ...witnesses];
    if (kind === 'witness' && witness) onChange({ kind, witnessId: witness.id });
    else if (kind === 'transcript' && transcript) onChange({ kind, transcriptId: transcript.id });
    else onChange({ kind: 'case' });
  }

  // A case of hearings alone can have no witness.
  const kinds = SCOPE_KINDS.filter(
    (kind) => kind !== 'witness' || witnesses.length > 0 || transcripts.length === 0,
  );
  const options = kinds.map((kind) => ({ value: kind, label: t(`common.scope.${kind}`) }));
  return (
    <ButtonGroup
      label={t('common.scope.label')}
      options={options}
      value={scope.kind}
      onChange={selectKind}
      style={style}
    />
  );
}

/** Returns an option for each of `transcripts`, by witness. */
export function listTranscriptOptions(transcripts: readonly Transcript[]): Option<string>[] {
  return groupByWitness(transcripts)
    .flatMap((witness) => witness.transcripts)
    .map((transcript) => ({ value: transcript.id, label: formatTranscriptLabel(transcript) }));
}

interface TranscriptPickerProps {
  transcripts: readonly Transcript[];
  transcriptId: string;
  onChange: (transcriptId: string) => void;
}

export function TranscriptPicker({
  transcripts,
  transcriptId,
  onChange,
}: TranscriptPickerProps): ReactNode {
  return (
    <OptionPicker
      label={t('common.scope.transcript')}
      options={listTranscriptOptions(transcripts)}
      value={transcriptId}
      onChange={onChange}
    />
  );
}

/** Limits a witness or transcript scope to one examination. It shows nothing unless there are several. */
export function ExaminationPicker(
  props: ScopeSelectorProps & { style?: StyleProp<ViewStyle> },
): ReactNode {
  const { transcripts, scope, onChange, style } = props;
  if (scope.kind === 'case') return null;
  const { examinationId, ...wholeScope } = scope;
  const options = transcripts.flatMap((transcript) =>
    listScopeExaminations(transcript, wholeScope).map((examination) => ({
      value: examination.id,
      label: [
        scope.kind === 'witness'
          ? `${formatExamination(examination)} · ${formatDateAndVolume(transcript)}`
          : formatNamedExamination(examination),
        formatCitation(examination.range),
      ].join(' · '),
    })),
  );
  if (options.length < 2 && examinationId === undefined) return null;
  return (
    <View style={style}>
      <OptionPicker
        label={t('witnesses.examination')}
        options={[{ value: ALL_EXAMINATIONS, label: t('witnesses.allTestimony') }, ...options]}
        value={examinationId ?? ALL_EXAMINATIONS}
        onChange={(value) =>
          onChange(
            value === ALL_EXAMINATIONS ? wholeScope : { ...wholeScope, examinationId: value },
          )
        }
      />
    </View>
  );
}

/** Picks the witness or transcript of a scope, and its examination. It shows nothing for the case. */
export function ScopeTargetPicker(
  props: ScopeSelectorProps & { isHorizontal?: boolean },
): ReactNode {
  const { transcripts, scope, onChange, isHorizontal } = props;
  if (scope.kind === 'case') return null;
  return (
    <View style={[styles.pickers, isHorizontal && styles.row]}>
      <View style={isHorizontal && styles.column}>
        {scope.kind === 'transcript' ? (
          <TranscriptPicker
            transcripts={transcripts}
            transcriptId={scope.transcriptId}
            onChange={(transcriptId) => onChange({ kind: 'transcript', transcriptId })}
          />
        ) : (
          <OptionPicker
            label={t('common.scope.witness')}
            options={listWitnessNames(transcripts).map(({ id, name }) => ({
              value: id,
              label: name,
            }))}
            value={scope.witnessId}
            onChange={(witnessId) => onChange({ kind: 'witness', witnessId })}
          />
        )}
      </View>
      <ExaminationPicker {...props} style={isHorizontal && styles.column} />
    </View>
  );
}

const styles = StyleSheet.create({
  pickers: { gap: SPACING.sm },
  row: { flexDirection: 'row' },
  column: { flex: 1, maxWidth: 480 },
});
