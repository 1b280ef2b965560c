import { useState, type ReactElement, type ReactNode } from 'react';
import { Sheet } from '@/components/overlays/Sheet';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { FilterableList, MAX_UNFILTERED_ROW_COUNT } from '@/components/ui/FilterableList';
import type { Transcript } from '@/data/core/entities';
import { getNameKey } from '@/data/core/names';
import { formatDateAndVolume, groupByWitness } from '@/features/transcripts/transcriptLabels';
import { t } from '@/i18n';

export interface OwnerOption {
  transcriptId: string | null;
  title: string;
  subtitle: string;
}

interface ExhibitOwnerSheetProps {
  subtitle?: string;
  transcripts: readonly Transcript[];
  /** The transcripts that are being imported, which are listed first. */
  importOptions?: readonly OwnerOption[];
  /** The checked option; undefined for none. */
  transcriptId: string | null | undefined;
  /** Receives a transcript's id, null for the whole case, or nothing if the user cancels. */
  onClose: (transcriptId?: string | null) => void;
}

function createOptions(transcripts: readonly Transcript[]): OwnerOption[] {
  const transcriptOptions = groupByWitness(transcripts)
    .flatMap((witness) => witness.transcripts)
    .map((transcript) => ({
      transcriptId: transcript.id,
      title: transcript.deponent,
      subtitle: formatDateAndVolume(transcript),
    }));
  return [
    { transcriptId: null, title: t('exhibits.wholeCase'), subtitle: t('exhibits.wholeCaseHint') },
    ...transcriptOptions,
  ];
}

/** Chooses what an exhibit belongs to: the whole case or one transcript. */
export function ExhibitOwnerSheet({
  subtitle,
  transcripts,
  importOptions = [],
  transcriptId,
  onClose,
}: ExhibitOwnerSheetProps): ReactNode {
  const [filterText, setFilterText] = useState('');
  const options = [...importOptions, ...createOptions(transcripts)];
  const isLong = transcripts.length + importOptions.length > MAX_UNFILTERED_ROW_COUNT;
  const filterKey = getNameKey(filterText);
  const renderOption = (option: OwnerOption): ReactElement => (
    <ChoiceRow
      key={option.transcriptId}
      kind="radio"
      title={option.title}
      subtitle={option.subtitle}
      aria-label={`${option.title}, ${option.subtitle}`}
      isChecked={option.transcriptId === transcriptId}
      hasSeparator={option !== options.at(-1)}
      onPress={() => onClose(option.transcriptId)}
    />
  );
  return (
    <Sheet
      title={t('exhibits.linkedTo')}
      subtitle={subtitle}
      size={isLong ? 'tall' : 'content'}
      onDismiss={onClose}
    >
      {isLong ? (
        <FilterableList
          filterLabel={t('exhibits.filterWitnesses')}
          filterText={filterText}
          onFilterTextChange={setFilterText}
          data={options.filter(
            (option) => !option.transcriptId || getNameKey(option.title).includes(filterKey),
          )}
          renderItem={({ item }) => renderOption(item)}
        />
      ) : (
        options.map(renderOption)
      )}
    </Sheet>
  );
}
