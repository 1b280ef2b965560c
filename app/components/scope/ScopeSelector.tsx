import { maxBy } from 'es-toolkit';
import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import type { Scope, Transcript } from '@/data/core/entities';
import { getWitnessKey } from '@/data/core/names';
import { isInScope } from '@/data/core/scope';
import { groupByWitness } from '@/features/transcripts/witnesses';
import { t } from '@/i18n';
import { ButtonGroup } from '@/components/ui/ButtonGroup';
import { OptionPicker } from '@/components/ui/OptionPicker';
import { TranscriptPicker } from './TranscriptPicker';

interface ScopeSelectorProps {
  /** All transcripts of the case. */
  transcripts: readonly Transcript[];
  scope: Scope;
  onChange: (scope: Scope) => void;
}

const SCOPE_KINDS = ['case', 'witness', 'transcript'] as const;

/** Case, Witness or Transcript. A narrower scope starts at the current one's last-read transcript. */
export function ScopeKindSelector({
  transcripts,
  scope,
  onChange,
  style,
}: ScopeSelectorProps & { style?: StyleProp<ViewStyle> }): ReactNode {
  function selectKind(kind: Scope['kind']): void {
    const transcript = maxBy(
      transcripts.filter((candidate) => isInScope(candidate, scope)),
      ({ lastReadAt }) => (lastReadAt === null ? 0 : Date.parse(lastReadAt)),
    );
    if (kind === 'case' || !transcript) onChange({ kind: 'case' });
    else if (kind === 'witness') onChange({ kind, deponent: transcript.deponent });
    else onChange({ kind, transcriptId: transcript.id });
  }

  const options = SCOPE_KINDS.map((kind) => ({ value: kind, label: t(`common.scope.${kind}`) }));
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

/** Picks the witness or the transcript of a scope. It shows nothing for the whole case. */
export function ScopeTargetPicker({ transcripts, scope, onChange }: ScopeSelectorProps): ReactNode {
  if (scope.kind === 'case') return null;
  if (scope.kind === 'transcript') {
    return (
      <TranscriptPicker
        transcripts={transcripts}
        transcriptId={scope.transcriptId}
        onChange={(transcriptId) => onChange({ kind: 'transcript', transcriptId })}
      />
    );
  }

  const witnesses = groupByWitness(transcripts);
  const witnessKey = getWitnessKey(scope.deponent);
  return (
    <OptionPicker
      label={t('common.scope.witness')}
      options={witnesses.map(({ name }) => ({ value: name, label: name }))}
      value={witnesses.find(({ key }) => key === witnessKey)?.name ?? scope.deponent}
      onChange={(deponent) => onChange({ kind: 'witness', deponent })}
    />
  );
}
