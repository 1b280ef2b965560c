import { useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Sheet } from '@/components/overlays/Sheet';
import { ScopeKindSelector, ScopeTargetPicker } from '@/components/scope/ScopeSelector';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { useFontScale } from '@/components/ui/useFontScale';
import type { Scope, Transcript } from '@/data/core/entities';
import { listScopeExaminations } from '@/data/core/scope';
import { SPACING } from '@/design/tokens';
import { formatDeponentAndVolume } from '@/features/transcripts/transcriptLabels';
import { formatExamination, listWitnessNames } from '@/features/witnesses/witnessLabels';
import { useOverlay } from '@/hooks/useOverlay';
import { t } from '@/i18n';

/** At the default text size, a long name then leaves room for the two other chips on a phone. */
const MAX_CHIP_WIDTH = 168;

interface ScopeChipProps {
  transcripts: readonly Transcript[];
  scope: Scope;
  onChange: (scope: Scope) => void;
}

function formatScope(transcripts: readonly Transcript[], scope: Scope): string {
  if (scope.kind === 'case') return t('search.wholeCase');
  const [name = ''] =
    scope.kind === 'witness'
      ? listWitnessNames(transcripts).flatMap((item) =>
          item.id === scope.witnessId ? item.name : [],
        )
      : transcripts.filter(({ id }) => id === scope.transcriptId).map(formatDeponentAndVolume);
  const [examination] = scope.examinationId
    ? transcripts.flatMap((transcript) => listScopeExaminations(transcript, scope))
    : [];
  // The examination comes first, so that a truncated label still shows it.
  return examination ? `${formatExamination({ ...examination, examiner: null })} · ${name}` : name;
}

function ScopeSheet({ onClose, ...props }: ScopeChipProps & { onClose: () => void }): ReactNode {
  const [scope, setScope] = useState(props.scope);
  function changeScope(newScope: Scope): void {
    setScope(newScope);
    props.onChange(newScope);
  }
  const selectorProps = { transcripts: props.transcripts, scope, onChange: changeScope };
  return (
    <Sheet title={t('search.scopeTitle')} onDismiss={onClose}>
      <View style={styles.fields}>
        <ScopeKindSelector {...selectorProps} />
        <ScopeTargetPicker {...selectorProps} />
        <Button label={t('common.done')} onPress={onClose} />
      </View>
    </Sheet>
  );
}

/** Shows `scope` at compact width, and opens its controls in a sheet. */
export function ScopeChip(props: ScopeChipProps): ReactNode {
  const openOverlay = useOverlay();
  const fontScale = useFontScale();
  const label = formatScope(props.transcripts, props.scope);
  return (
    <Chip
      label={label}
      aria-label={`${t('common.scope.label')}: ${label}`}
      menu={{ isActive: props.scope.kind !== 'case' }}
      onPress={() => {
        Keyboard.dismiss();
        void openOverlay((close) => <ScopeSheet {...props} onClose={() => close()} />);
      }}
      style={{ maxWidth: MAX_CHIP_WIDTH * fontScale }}
    />
  );
}

const styles = StyleSheet.create({
  fields: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
});
