import type { ReactNode } from 'react';
import { listTranscriptOptions } from '@/components/scope/ScopeSelector';
import { OptionPicker } from '@/components/ui/OptionPicker';
import type { Transcript } from '@/data/core/entities';
import { t } from '@/i18n';

const UNASSIGNED = 'unassigned';
const LEFT_OUT = 'leftOut';

interface TranscriptFieldProps {
  label: string;
  transcripts: readonly Transcript[];
  /** Null if left out, undefined if not chosen yet. */
  transcriptId: string | null | undefined;
  onChange: (transcriptId: string) => void;
  /** If given, the picker offers to leave the section out. */
  onLeaveOut?: () => void;
}

export function TranscriptField({
  label,
  transcripts,
  transcriptId,
  onChange,
  onLeaveOut,
}: TranscriptFieldProps): ReactNode {
  const options = [
    ...(transcriptId === undefined
      ? [{ value: UNASSIGNED, label: t('trial.import.chooseTranscript') }]
      : []),
    ...listTranscriptOptions(transcripts),
    ...(onLeaveOut ? [{ value: LEFT_OUT, label: t('trial.import.leaveSectionOut') }] : []),
  ];
  return (
    <OptionPicker
      label={label}
      options={options}
      value={transcriptId === null ? LEFT_OUT : (transcriptId ?? UNASSIGNED)}
      onChange={(value) => {
        if (value === LEFT_OUT) onLeaveOut?.();
        else if (value !== UNASSIGNED) onChange(value);
      }}
    />
  );
}
