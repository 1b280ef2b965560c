import type { ReactNode } from 'react';
import { View } from 'react-native';
import { NoteText } from '@/components/notes/NoteText';
import { AppText } from '@/components/ui/AppText';
import { DetailLine } from '@/components/ui/DetailLine';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/overlays/Sheet';
import { TrialRecordSummary } from '@/components/trial/TrialRecordSummary';
import {
  createLineRange,
  formatCitation,
  formatLinePosition,
  type LinePosition,
} from '@/data/ranges/lineRange';
import { createStyles } from '@/design/theme';
import { SPACING } from '@/design/tokens';
import { getAnnotationName } from '@/features/annotations/annotationLabels';
import { isDesignation, type Annotation } from '@/features/annotations/annotations';
import { t } from '@/i18n';
import { useAnnotationTools } from '@/screens/reader/hooks/useAnnotationTools';
import { useContent, usePanels, useReaderStores } from '@/screens/reader/stores/readerStores';
import { AnnotationAuthors } from './AnnotationAuthors';
import { AnnotationSymbol } from './AnnotationSymbol';
import { AnsweredDesignations } from './AnsweredDesignations';
import { ErratumItem } from './ErratumItem';
import { OutlineCitationItem } from './OutlineCitationItem';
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
  const annotations = useContent((content) => content.findAnnotations)(createLineRange(position));
  const errata = useContent((content) => content.status).findErrata(createLineRange(position));
  const citations = useContent((content) => content.findOutlineCitations)(
    createLineRange(position),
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
        {designation?.issueCode.trialSet && <AnsweredDesignations counter={designation} />}
        {designation?.issueCode.trialSet && <TrialRecordSummary designation={designation} />}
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
