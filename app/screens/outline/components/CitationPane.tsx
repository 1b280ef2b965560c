import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';
import { View, type GestureResponderEvent } from 'react-native';
import { ExhibitDocument } from '@/components/exhibits/ExhibitDocument';
import { useDeleteFromOutline } from '@/components/outlines/useOutlineActions';
import { useShowTestimony } from '@/components/outlines/useShowTestimony';
import { getAnchor } from '@/components/overlays/Sheet';
import { useDialogs } from '@/components/overlays/useDialogs';
import { TestimonyNotices } from '@/components/testimony/TestimonyNotices';
import { useCopyTestimony } from '@/components/testimony/useCopyTestimony';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { FooterBar, FooterButton } from '@/components/ui/FooterBar';
import { HeaderTitles } from '@/components/ui/Header';
import type { IconName } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { usePlayTestimony } from '@/components/video/usePlayTestimony';
import type { Outline } from '@/data/core/outline';
import { hasOverlap } from '@/data/ranges/lineRange';
import { createStyles } from '@/design/theme';
import { HEADER_HEIGHT, SPACING } from '@/design/tokens';
import { useSizeClass } from '@/design/useSizeClass';
import { formatUndatedCitation } from '@/features/citations/formatBriefCitation';
import { formatSourceLabel } from '@/features/outlines/citationLabels';
import {
  toPassage,
  type ResolvedCitation,
  type ResolvedItem,
} from '@/features/outlines/loadOutline';
import { moveCitationToStart } from '@/features/outlines/outlineActions';
import { formatCalendarDate } from '@/features/transcripts/transcriptLabels';
import { formatNamedExamination } from '@/features/witnesses/witnessLabels';
import { useData } from '@/hooks/appContext';
import { useAction } from '@/hooks/useAction';
import { t } from '@/i18n';
import { useAppNavigation } from '@/navigation/routes';
import { TestimonyContext } from './TestimonyContext';

interface CitationPaneProps {
  outline: Outline;
  item: ResolvedItem;
  citation: ResolvedCitation;
  /** Given where the pane covers the outline. */
  onClose?: () => void;
}

/** What a citation refers to: testimony in context, an exhibit, or a note that it was deleted. */
export function CitationPane({ outline, item, citation, onClose }: CitationPaneProps): ReactNode {
  const styles = useStyles();
  const { isCompact } = useSizeClass();
  const data = useData();
  const navigation = useAppNavigation();
  const { showActions } = useDialogs();
  const deleteRow = useDeleteFromOutline();
  const { showPassages, showSideBySide } = useShowTestimony();
  const copyTestimony = useAction(useCopyTestimony());
  const { hasVideo, playTestimony } = usePlayTestimony(outline.caseId);
  const label = formatSourceLabel(citation);

  const removeCitation = useAction(async () => {
    await deleteRow(outline, 'outline_citations', citation.id, t('outlines.citation.removed'));
    onClose?.();
  });

  const showMenu = (event: GestureResponderEvent): Promise<void> =>
    showActions({
      title: label,
      anchor: getAnchor(event),
      actions: [
        citation.kind === 'testimony' && {
          label: t('outlines.citation.openInReader'),
          icon: 'book-outline',
          run: () => navigation.push('Reader', toPassage(citation)),
        },
        citation.kind === 'testimony' && {
          label: t('outlines.show.compare'),
          icon: 'git-compare-outline',
          run: () => showSideBySide(citation, item),
        },
        item.citations[0] !== citation && {
          label: t('outlines.citation.moveFirst'),
          icon: 'arrow-back',
          run: () => moveCitationToStart(data, item.id, citation.id),
        },
        {
          label: t('outlines.citation.remove'),
          icon: 'trash-outline',
          isDestructive: true,
          run: removeCitation,
        },
      ],
    });

  const renderHeader = (title: string, subtitle: string | null, buttons?: ReactNode): ReactNode => (
    <View style={styles.header}>
      {onClose && <IconButton icon="chevron-back" label={t('common.back')} onPress={onClose} />}
      <View style={styles.titles}>
        <HeaderTitles title={title} subtitle={subtitle ?? undefined} isInPane />
      </View>
      {buttons}
      <IconButton
        icon="ellipsis-horizontal"
        color="primary"
        label={t('outlines.citation.more')}
        onPress={showMenu}
      />
    </View>
  );

  if (citation.kind === 'exhibit') {
    const { exhibit } = citation;
    return (
      <ExhibitDocument
        exhibit={exhibit}
        renderHeader={(pageText) => renderHeader(exhibit.label, pageText)}
      />
    );
  }
  if (citation.kind === 'deleted') {
    return (
      <>
        {renderHeader(label, null)}
        <EmptyState
          icon="warning-outline"
          iconColor="warning"
          title={t('outlines.citation.deletedTitle')}
          message={t('outlines.citation.deletedMessage')}
        >
          <Button
            label={t('outlines.citation.remove')}
            variant="secondary"
            onPress={() => removeCitation()}
          />
        </EmptyState>
      </>
    );
  }

  const { transcript, range } = citation;
  const examination = transcript.examinations.find((part) => hasOverlap(part.range, range));
  const subtitleParts = [
    formatCalendarDate(transcript.date),
    examination && formatNamedExamination(examination),
  ];
  const tools = compact<{ icon: IconName; label: string; onPress: () => void } | false>([
    hasVideo(citation) && {
      icon: 'play-outline',
      label: t('video.playClips'),
      onPress: () => playTestimony(citation),
    },
    {
      icon: 'copy-outline',
      label: t('outlines.copy.action'),
      onPress: () => copyTestimony([citation]),
    },
    {
      icon: 'easel-outline',
      label: t('outlines.show.action'),
      onPress: () => showPassages(citation),
    },
  ]);
  return (
    <>
      {renderHeader(
        formatUndatedCitation(transcript, range),
        compact(subtitleParts).join(' · '),
        !isCompact &&
          tools.map((tool) => <IconButton key={tool.label} color="primary" {...tool} />),
      )}
      <View style={styles.notices}>
        <TestimonyNotices transcriptId={transcript.id} range={range} />
      </View>
      <TestimonyContext {...citation} />
      {isCompact && (
        <FooterBar>
          {tools.map((tool) => (
            <FooterButton key={tool.label} variant="secondary" {...tool} />
          ))}
        </FooterBar>
      )}
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  header: {
    minHeight: HEADER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  titles: { flex: 1, paddingHorizontal: SPACING.sm },
  notices: { paddingHorizontal: SPACING.lg },
}));
