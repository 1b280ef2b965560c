import { FlashList } from '@shopify/flash-list';
import { sumBy } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { FieldButton } from '@/components/ui/FieldButton';
import { FooterBar, FooterButton } from '@/components/ui/FooterBar';
import { FormSection } from '@/components/ui/FormSection';
import { Sheet } from '@/components/overlays/Sheet';
import type { Transcript } from '@/data/core/entities';
import type { CaseContents } from '@/features/case-package/caseContents';
import { formatFileSize } from '@/data/files/formatFileSize';
import { formatDeponentAndVolume } from '@/features/transcripts/transcriptLabels';
import { useOverlay } from '@/hooks/useOverlay';
import { t } from '@/i18n';

interface ExhibitChoiceProps {
  /** A review file has only the labels. */
  isReview: boolean;
  exhibits: CaseContents['exhibits'];
  transcripts: readonly Transcript[];
  /** It can also hold exhibits that the current scope does not offer. */
  excludedIds: ReadonlySet<string>;
  /** The citations in outlines that `excludedIds` removes from the package. */
  omittedCitationCount: number;
  onChange: (excludedIds: ReadonlySet<string>) => void;
}

function describeSelection(
  { exhibits, isReview }: Pick<ExhibitChoiceProps, 'exhibits' | 'isReview'>,
  excludedIds: ReadonlySet<string>,
): string {
  const selectedExhibits = exhibits.filter(({ id }) => !excludedIds.has(id));
  return t('casePackage.export.exhibits.selection', {
    selectedCount: selectedExhibits.length,
    totalCount: exhibits.length,
    size: isReview
      ? t('merging.export.labelsOnly')
      : formatFileSize(sumBy(selectedExhibits, ({ fileSize }) => fileSize)),
  });
}

export function ExhibitChoice(props: ExhibitChoiceProps): ReactNode {
  const openOverlay = useOverlay();
  if (props.exhibits.length === 0) return null;
  const title = t('casePackage.export.exhibits.title');
  const count = props.omittedCitationCount;
  const hint = count > 0 ? t('casePackage.export.exhibits.omittedCitations', { count }) : undefined;
  return (
    <FormSection title={title} hint={hint}>
      <FieldButton
        label={title}
        text={describeSelection(props, props.excludedIds)}
        onPress={() => openOverlay((close) => <ExhibitSheet {...props} onClose={() => close()} />)}
      />
    </FormSection>
  );
}

/** Each change applies at once, so every way of closing the sheet keeps it. */
function ExhibitSheet({
  isReview,
  exhibits,
  transcripts,
  excludedIds: initialExcludedIds,
  onChange,
  onClose,
}: ExhibitChoiceProps & { onClose: () => void }): ReactNode {
  const [excludedIds, setExcludedIds] = useState(initialExcludedIds);
  const ownerById = new Map<string | null, Transcript>(transcripts.map((row) => [row.id, row]));
  const isAllSelected = exhibits.every(({ id }) => !excludedIds.has(id));

  function setExcluded(changedExhibits: readonly { id: string }[], isExcluded: boolean): void {
    const newExcludedIds = new Set(excludedIds);
    for (const { id } of changedExhibits) {
      if (isExcluded) newExcludedIds.add(id);
      else newExcludedIds.delete(id);
    }
    setExcludedIds(newExcludedIds);
    onChange(newExcludedIds);
  }

  return (
    <Sheet
      title={t('casePackage.export.exhibits.title')}
      subtitle={describeSelection({ exhibits, isReview }, excludedIds)}
      size="tall"
      onDismiss={onClose}
      footer={
        <FooterBar>
          <FooterButton
            variant="secondary"
            label={t(`casePackage.export.exhibits.${isAllSelected ? 'selectNone' : 'selectAll'}`)}
            onPress={() => setExcluded(exhibits, isAllSelected)}
          />
          <FooterButton label={t('common.done')} onPress={onClose} />
        </FooterBar>
      }
    >
      <FlashList
        data={exhibits}
        extraData={excludedIds}
        keyExtractor={({ id }) => id}
        renderItem={({ item: exhibit }) => {
          const owner = ownerById.get(exhibit.transcriptId);
          const isChecked = !excludedIds.has(exhibit.id);
          return (
            <ChoiceRow
              title={exhibit.label}
              subtitle={t('casePackage.export.exhibits.details', {
                size: formatFileSize(exhibit.fileSize),
                owner: owner
                  ? formatDeponentAndVolume(owner)
                  : t('casePackage.export.exhibits.caseWide'),
              })}
              isChecked={isChecked}
              onPress={() => setExcluded([exhibit], isChecked)}
            />
          );
        }}
      />
    </Sheet>
  );
}
