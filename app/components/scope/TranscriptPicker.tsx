import type { ReactNode } from 'react';
import type { Transcript } from '@/data/core/entities';
import { formatTranscriptLabel } from '@/features/transcripts/transcriptLabels';
import { groupByWitness } from '@/features/transcripts/witnesses';
import { t } from '@/i18n';
import { OptionPicker } from '@/components/ui/OptionPicker';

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
  const options = groupByWitness(transcripts)
    .flatMap((witness) => witness.transcripts)
    .map((transcript) => ({ value: transcript.id, label: formatTranscriptLabel(transcript) }));
  return (
    <OptionPicker
      label={t('common.scope.transcript')}
      options={options}
      value={transcriptId}
      onChange={onChange}
    />
  );
}
