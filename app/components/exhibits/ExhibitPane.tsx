import { upperFirst } from 'es-toolkit';
import { useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header, type HeaderProps } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { QueryView } from '@/components/ui/QueryView';
import type { Exhibit, Transcript } from '@/data/core/entities';
import { findAdjacentRangeIndex, type LinePosition, type LineRange } from '@/data/ranges/lineRange';
import { createStyles } from '@/design/theme';
import { useSizeClass } from '@/design/useSizeClass';
import { loadCaseExhibits, type CaseExhibits } from '@/features/exhibits/caseExhibits';
import { listExhibitMentions } from '@/features/exhibits/listExhibitMentions';
import { groupMentionRanges } from '@/features/exhibits/mentionRanges';
import { useQuery, useQueryValue, useTextQuery, type Query } from '@/hooks/useQuery';
import { t } from '@/i18n';
import { useAppNavigation } from '@/navigation/routes';
import { ExhibitDocument } from './ExhibitDocument';
import { ExhibitList } from './ExhibitList';

interface ExhibitPaneProps {
  transcript: Transcript;
  /** Null shows the list of exhibits. */
  exhibitId: string | null;
  /** Returns the line from which stepping through mentions starts. */
  getPosition: () => LinePosition | null;
  onSelectExhibit: (exhibitId: string | null) => void;
  onJump: (range: LineRange) => void;
  onClose: () => void;
}

/** The exhibits beside a transcript: their list, or one PDF. It fills its parent. */
export function ExhibitPane({
  transcript,
  exhibitId,
  getPosition,
  onSelectExhibit,
  onJump,
  onClose,
}: ExhibitPaneProps): ReactNode {
  const styles = useStyles();
  const exhibitsQuery = useQuery(loadCaseExhibits, transcript.caseId);
  const caseExhibits = exhibitsQuery.value;
  const mentions = useQueryValue(useTextQuery(listExhibitMentions, transcript.id)) ?? null;
  const rangesByExhibitId = useMemo(
    () =>
      mentions && caseExhibits ? groupMentionRanges(transcript, mentions, caseExhibits) : null,
    [transcript, mentions, caseExhibits],
  );
  const exhibit = caseExhibits?.exhibits.find(({ id }) => id === exhibitId);

  return (
    <View style={styles.pane}>
      {exhibit ? (
        <PaneDocument
          key={exhibit.id}
          exhibit={exhibit}
          mentionRanges={rangesByExhibitId && (rangesByExhibitId.get(exhibit.id) ?? [])}
          getPosition={getPosition}
          onJump={onJump}
          onShowList={() => onSelectExhibit(null)}
          onClose={onClose}
        />
      ) : (
        <ExhibitDrawer
          transcript={transcript}
          exhibitsQuery={exhibitsQuery}
          rangesByExhibitId={rangesByExhibitId}
          onSelectExhibit={onSelectExhibit}
          onClose={onClose}
        />
      )}
    </View>
  );
}

interface ExhibitDrawerProps extends Pick<
  ExhibitPaneProps,
  'transcript' | 'onSelectExhibit' | 'onClose'
> {
  exhibitsQuery: Query<CaseExhibits>;
  /** Null until the transcript has been scanned. */
  rangesByExhibitId: ReadonlyMap<string, LineRange[]> | null;
}

/** Lists a transcript's own exhibits and the case-wide ones. */
function ExhibitDrawer({
  transcript: { id: transcriptId, caseId },
  exhibitsQuery,
  rangesByExhibitId,
  onSelectExhibit,
  onClose,
}: ExhibitDrawerProps): ReactNode {
  const navigation = useAppNavigation();
  const openImport = (): void =>
    navigation.navigate('Import', { caseId, kind: 'exhibit', transcriptId });

  function describeExhibit({ id }: Exhibit): string | null {
    const count = rangesByExhibitId?.get(id)?.length;
    return count ? t('exhibits.pane.mentionCount', { count }) : null;
  }

  function renderExhibits({ exhibits }: CaseExhibits): ReactNode {
    const ownExhibits = exhibits.filter((exhibit) => exhibit.transcriptId === transcriptId);
    const caseExhibits = exhibits.filter((exhibit) => exhibit.transcriptId === null);
    if (ownExhibits.length + caseExhibits.length === 0) {
      return (
        <EmptyState
          icon="documents-outline"
          title={t('exhibits.pane.emptyTitle')}
          message={t('exhibits.emptyMessage')}
        >
          <Button label={t('exhibits.import')} onPress={openImport} />
        </EmptyState>
      );
    }
    return (
      <ExhibitList
        groups={[
          { key: 'transcript', title: t('exhibits.pane.thisTranscript'), exhibits: ownExhibits },
          { key: 'case', title: t('exhibits.wholeCase'), exhibits: caseExhibits },
        ]}
        describeExhibit={describeExhibit}
        onOpen={({ id }) => onSelectExhibit(id)}
      />
    );
  }

  return (
    <>
      <PaneHeader title={t('exhibits.title')} onClose={onClose}>
        <IconButton icon="download-outline" label={t('exhibits.add')} onPress={openImport} />
      </PaneHeader>
      <QueryView query={exhibitsQuery}>{renderExhibits}</QueryView>
    </>
  );
}

interface PaneDocumentProps extends Pick<ExhibitPaneProps, 'getPosition' | 'onJump' | 'onClose'> {
  exhibit: Exhibit;
  /** Null until the transcript has been scanned. */
  mentionRanges: readonly LineRange[] | null;
  onShowList: () => void;
}

function describeMentions(count: number, mentionIndex: number | null, isWide: boolean): string {
  if (count === 0) return t('exhibits.pane.notMentioned');
  if (mentionIndex === null) {
    return t(isWide ? 'exhibits.pane.mentionCount' : 'exhibits.pane.shortMentionCount', { count });
  }
  return t('exhibits.pane.mentionOf', { mentionNumber: mentionIndex + 1, total: count });
}

/** One exhibit in the pane, with buttons that step through its mentions in the transcript. */
function PaneDocument({
  exhibit,
  mentionRanges,
  getPosition,
  onJump,
  onShowList,
  onClose,
}: PaneDocumentProps): ReactNode {
  const { isWide } = useSizeClass();
  const [mentionIndex, setMentionIndex] = useState<number | null>(null);
  const ranges = mentionRanges ?? [];
  const mentionText = mentionRanges && describeMentions(ranges.length, mentionIndex, isWide);

  function stepToMention(step: 1 | -1): void {
    const index =
      mentionIndex === null
        ? findAdjacentRangeIndex(ranges, getPosition() ?? { page: 0, line: 0 }, step)
        : (mentionIndex + step + ranges.length) % ranges.length;
    const range = ranges[index];
    if (!range) return;
    setMentionIndex(index);
    onJump(range);
  }

  return (
    <ExhibitDocument
      exhibit={exhibit}
      renderHeader={(pageText) => (
        <PaneHeader
          title={exhibit.label}
          subtitle={upperFirst([pageText, mentionText].filter(Boolean).join(' · ')) || undefined}
          leading={
            <IconButton
              icon="chevron-back"
              label={t('exhibits.pane.showList')}
              onPress={onShowList}
            />
          }
          onClose={onClose}
        >
          <IconButton
            icon="chevron-up"
            label={t('exhibits.pane.previousMention')}
            disabled={ranges.length === 0}
            onPress={() => stepToMention(-1)}
          />
          <IconButton
            icon="chevron-down"
            label={t('exhibits.pane.nextMention')}
            disabled={ranges.length === 0}
            onPress={() => stepToMention(1)}
          />
        </PaneHeader>
      )}
    />
  );
}

function PaneHeader({
  onClose,
  children,
  ...props
}: HeaderProps & { onClose: () => void }): ReactNode {
  return (
    <Header {...props} hasBackButton={false}>
      {children}
      <IconButton icon="close" label={t('exhibits.pane.close')} onPress={() => onClose()} />
    </Header>
  );
}

const useStyles = createStyles(({ colors }) => ({
  pane: { flex: 1, backgroundColor: colors.background },
}));
