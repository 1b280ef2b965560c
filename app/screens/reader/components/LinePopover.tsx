import type { ReactNode } from 'react';
import { View } from 'react-native';
import { NoteText } from '@/components/notes/NoteText';
import { Sheet } from '@/components/overlays/Sheet';
import { AppText } from '@/components/ui/AppText';
import { DetailLine } from '@/components/ui/DetailLine';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { formatCitation, formatLinePosition, type LinePosition } from '@/data/ranges/lineRange';
import type { TranscriptCitation } from '@/data/repositories/outlineRepository';
import { createStyles } from '@/design/theme';
import { SPACING } from '@/design/tokens';
import {
  getAnnotationName,
  isDesignation,
  type Annotation,
} from '@/features/annotations/annotations';
import { findLineItems } from '@/features/reader/loadReaderContent';
import { t } from '@/i18n';
import { useAppNavigation } from '@/navigation/routes';
import { useAnnotationTools } from '@/screens/reader/hooks/useAnnotationTools';
import {
  useDerivedContent,
  usePanels,
  useReaderStores,
} from '@/screens/reader/stores/readerStores';
import { AnnotationAuthors, AnnotationSymbol, TrialDetails } from './AnnotationDetails';
import { ErratumItem } from './ErratumItem';
import { ToolRow } from './ToolRow';

/** Keeps each tool's label whole at 320 points. */
const MAX_COLUMN_COUNT = 5;

interface LinePopoverProps {
  position: LinePosition;
  onClose: () => void;
}

/** Lists everything on one line for editing. */
export function LinePopover({ position, onClose }: LinePopoverProps): ReactNode {
  const { selection } = useReaderStores();
  const uncoveredArea = usePanels((state) => state.uncoveredArea);
  const { annotations, errata, citations } = useDerivedContent((content) =>
    findLineItems(content, position),
  );

  return (
    <Sheet
      title={t('reader.popover.title', { position: formatLinePosition(position) })}
      uncoveredArea={uncoveredArea ?? undefined}
      width={420}
      onDismiss={onClose}
    >
      {errata.map((erratum) => (
        <ErratumItem key={erratum.id} erratum={erratum} closePopover={onClose} />
      ))}
      {annotations.map((annotation) => (
        <AnnotationItem key={annotation.id} annotation={annotation} closePopover={onClose} />
      ))}
      {citations.map((citation) => (
        <OutlineCitationItem key={citation.id} citation={citation} closePopover={onClose} />
      ))}
      <ListRow
        title={t('reader.popover.selectLine')}
        titleColor="primary"
        isSemibold
        hasSeparator={false}
        leading={<Icon name="add" color="primary" />}
        onPress={() => {
          onClose();
          selection.getState().selectLine(position);
        }}
      />
    </Sheet>
  );
}

interface OutlineCitationItemProps {
  citation: TranscriptCitation;
  closePopover: () => void;
}

/** The popover's row for an outline that cites the line. It opens the outline at that item. */
function OutlineCitationItem({ citation, closePopover }: OutlineCitationItemProps): ReactNode {
  const navigation = useAppNavigation();
  const { id: citationId, itemId, itemText, outlineId, outlineTitle, range } = citation;
  return (
    <ListRow
      title={t('outlines.add.citedIn', { title: outlineTitle })}
      subtitle={[formatCitation(range), itemText].filter(Boolean).join(' · ')}
      leading={<Icon name="list-outline" size={20} color="primary" />}
      trailing={<Icon name="chevron-forward" size={18} color="textSecondary" />}
      onPress={() => {
        closePopover();
        navigation.navigate('Outline', { outlineId, itemId, citationId });
      }}
    />
  );
}

function AnnotationItem({
  annotation,
  closePopover,
}: {
  annotation: Annotation;
  closePopover: () => void;
}): ReactNode {
  const styles = useStyles();
  const tools = useAnnotationTools(annotation, closePopover);
  const name = getAnnotationName(annotation);
  const citation = formatCitation(annotation.range);
  const designation = isDesignation(annotation) ? annotation : null;
  const noteText = annotation.note !== null && (
    <NoteText note={{ ...annotation, text: annotation.note }} onNavigate={closePopover} />
  );

  return (
    <View role="group" aria-label={`${name} ${citation}`} style={styles.item}>
      <View style={styles.titleRow}>
        <AnnotationSymbol annotation={annotation} />
        <View style={styles.title}>
          <AppText isSemibold numberOfLines={2} style={styles.name}>
            {name}
          </AppText>
          <AppText variant="secondary" color="textSecondary">
            {citation}
          </AppText>
        </View>
        {!designation && <ToolRow tools={tools} />}
      </View>
      <View style={styles.details}>
        {noteText &&
          (designation ? (
            <DetailLine icon="chatbox" color="primary" text={noteText} isExpanded />
          ) : (
            <AppText variant="secondary">{noteText}</AppText>
          ))}
        {designation?.issueCode.trialSet && <TrialDetails designation={designation} />}
        <AnnotationAuthors annotation={annotation} />
      </View>
      {designation && (
        <ToolRow tools={tools} isStretched rowCount={Math.ceil(tools.length / MAX_COLUMN_COUNT)} />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  item: {
    gap: SPACING.xs,
    paddingVertical: SPACING.sm,
    paddingHorizontal: SPACING.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.md,
  },
  title: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACING.sm,
    paddingRight: SPACING.md,
  },
  name: { flexShrink: 1 },
  details: { gap: SPACING.xs, paddingHorizontal: SPACING.md },
}));
