import { Fragment, type ReactNode } from 'react';
import { ScrollView, StyleSheet, type GestureResponderEvent } from 'react-native';
import { getAnchor } from '@/components/overlays/Sheet';
import { useDialogs } from '@/components/overlays/useDialogs';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { ExaminationSheet } from '@/components/witnesses/ExaminationSheet';
import type { Examination, NamedExamination } from '@/data/core/entities';
import { createLineRange, formatCitation } from '@/data/ranges/lineRange';
import { SPACING } from '@/design/tokens';
import { deleteExamination } from '@/features/witnesses/examinationActions';
import { formatExamination, formatNamedExamination } from '@/features/witnesses/witnessLabels';
import { useData } from '@/hooks/appContext';
import { useAction } from '@/hooks/useAction';
import { useOverlay } from '@/hooks/useOverlay';
import { useToast } from '@/hooks/useToast';
import { t } from '@/i18n';
import { useAppNavigation } from '@/navigation/routes';
import { useContent, useJumpToRange } from '@/screens/reader/stores/readerStores';

/** The transcript's examinations, by witness. `onJump` follows a tap that leaves the list. */
export function ContentsList({ onJump }: { onJump: () => void }): ReactNode {
  const data = useData();
  const navigation = useAppNavigation();
  const openOverlay = useOverlay();
  const { showActions } = useDialogs();
  const { showToast } = useToast();
  const jumpToRange = useJumpToRange(onJump);
  const transcript = useContent((content) => content.transcript);
  const { id: transcriptId, caseId, examinations, proceeding } = transcript;

  const editExamination = useAction((examination: Examination | null) =>
    openOverlay((close) => (
      <ExaminationSheet transcript={transcript} examination={examination} onClose={close} />
    )),
  );

  function showExaminationActions(
    examination: NamedExamination,
    event: GestureResponderEvent,
  ): void {
    const scope = { kind: 'transcript', transcriptId, examinationId: examination.id } as const;
    void showActions({
      title: formatNamedExamination(examination),
      subtitle: formatCitation(examination.range),
      anchor: getAnchor(event),
      actions: [
        {
          label: t('witnesses.contents.search'),
          icon: 'search-outline',
          run: () => {
            onJump();
            navigation.navigate('Search', { caseId, scope });
          },
        },
        {
          label: t('witnesses.contents.edit'),
          icon: 'pencil-outline',
          run: () => editExamination(examination),
        },
        {
          label: t('witnesses.contents.remove'),
          icon: 'trash-outline',
          isDestructive: true,
          run: async () => {
            const undo = await deleteExamination(data, examination);
            showToast(t('witnesses.contents.removed'), { undo });
          },
        },
      ],
    });
  }

  const addButtonProps = {
    label: t('witnesses.contents.add'),
    onPress: () => editExamination(null),
  };
  if (examinations.length === 0) {
    return (
      <EmptyState
        icon="people-outline"
        title={t('witnesses.contents.emptyTitle')}
        message={t('witnesses.contents.emptyMessage')}
      >
        <Button {...addButtonProps} />
      </EmptyState>
    );
  }
  return (
    <ScrollView>
      {examinations.map((examination, index) => {
        const { id, witnessId, witnessName, range } = examination;
        const startsWitness =
          proceeding !== 'deposition' && witnessId !== examinations[index - 1]?.witnessId;
        return (
          <Fragment key={id}>
            {startsWitness && <SectionHeader title={witnessName ?? t('witnesses.unnamed')} />}
            <ListRow
              title={formatExamination(examination)}
              subtitle={formatCitation(range)}
              aria-label={`${formatNamedExamination(examination)}, ${formatCitation(range)}`}
              onPress={() => jumpToRange(createLineRange(range.start))}
              onShowActions={(event) => showExaminationActions(examination, event)}
            />
          </Fragment>
        );
      })}
      <Button {...addButtonProps} icon="add" variant="plain" style={styles.addButton} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({ addButton: { margin: SPACING.sm } });
