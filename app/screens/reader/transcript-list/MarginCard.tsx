import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AuthorBadge } from '@/components/authors/AuthorBadge';
import { NoteText } from '@/components/notes/NoteText';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { formatCitation, type LinePosition } from '@/data/ranges/lineRange';
import { createStyles } from '@/design/theme';
import { getTint, RADIUS, SPACING } from '@/design/tokens';
import { getAnnotationName } from '@/features/annotations/annotationLabels';
import { isDesignation, type Annotation } from '@/features/annotations/annotations';
import type { MarginSlot } from '@/features/reader/layoutMargin';
import { t } from '@/i18n';
import { AnnotationSymbol } from '@/screens/reader/components/AnnotationSymbol';
import { CorrectionText } from '@/screens/reader/components/ErratumItem';
import { useContent } from '@/screens/reader/stores/readerStores';
import { useRowEnvironment } from './rowContext';
import { useMarginSlot, type MarginEntry } from './useMarginSlot';

/**
 * The margin's card beside the line at `position`, if there is one. It is positioned outside its
 * row, whose height it must not change. Screen readers get the same from the line and its popover.
 */
export function MarginCard({ position }: { position: LinePosition }): ReactNode {
  const slot = useMarginSlot(position);
  return slot && <SlotCard slot={slot} />;
}

function SlotCard({ slot }: { slot: MarginSlot<MarginEntry> }): ReactNode {
  const styles = useStyles();
  const { metrics, actions } = useRowEnvironment();
  const { item, textLineCount, omittedCount } = slot;
  const { range, start } = item;
  const hasText = textLineCount > 0;
  const annotation = 'annotation' in item ? item.annotation : null;
  const erratum = 'erratum' in item ? item.erratum : null;

  return (
    <Touchable
      aria-hidden
      focusable={false}
      testID="margin-card"
      feedback="fade"
      onPress={() => actions.openPopover(start)}
      style={[
        styles.entry,
        { width: metrics.marginWidth - 2 * SPACING.md, minHeight: metrics.rowHeight },
        hasText && styles.card,
        hasText && erratum && styles.erratumCard,
      ]}
    >
      <View style={styles.titleRow}>
        {annotation ? (
          <AnnotationSymbol annotation={annotation} />
        ) : (
          <Icon name="create-outline" size={16} color="warning" />
        )}
        <AppText
          variant="secondary"
          isSemibold
          color={erratum ? 'warning' : 'text'}
          numberOfLines={1}
          style={styles.name}
        >
          {annotation ? getAnnotationName(annotation) : t('testimony.erratum.name')}
        </AppText>
        <AppText variant="caption" color="textSecondary" numberOfLines={1} style={styles.citation}>
          {formatCitation(range)}
          {omittedCount > 0 && ` · ${t('reader.margin.omitted', { count: omittedCount })}`}
        </AppText>
        {annotation && <AnnotationBadges annotation={annotation} showsNoteIcon={!hasText} />}
      </View>
      {hasText && (
        <AppText variant="secondary" numberOfLines={textLineCount}>
          {annotation?.note && <NoteText note={{ ...annotation, text: annotation.note }} />}
          {erratum && <CorrectionText erratum={erratum} />}
          {erratum?.reason && (
            <AppText variant="secondary" color="textSecondary">
              {`\n${t('testimony.erratum.reasonLine', { reason: erratum.reason })}`}
            </AppText>
          )}
        </AppText>
      )}
    </Touchable>
  );
}

interface AnnotationBadgesProps {
  annotation: Annotation;
  showsNoteIcon: boolean;
}

function AnnotationBadges({ annotation, showsNoteIcon }: AnnotationBadgesProps): ReactNode {
  const styles = useStyles();
  const { authors, getAuthorship } = useContent((content) => content.authorIndex);
  const { author, noteAuthor } = getAuthorship(annotation);
  const designation = isDesignation(annotation) ? annotation : null;
  return (
    <View style={styles.badges}>
      {showsNoteIcon && designation?.note && <Icon name="chatbox" size={15} color="primary" />}
      {designation?.flagged && <Icon name="flag" size={15} color="warning" />}
      {authors.length > 1 && <AuthorBadge author={author} />}
      {noteAuthor && noteAuthor !== author && <AuthorBadge author={noteAuthor} />}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  entry: {
    position: 'absolute',
    top: 0,
    left: '100%',
    justifyContent: 'center',
    marginLeft: SPACING.md,
    paddingHorizontal: SPACING.md,
    borderWidth: 1,
    borderColor: colors.transparent,
  },
  card: {
    gap: 2,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.overlay,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  erratumCard: { borderColor: getTint(colors.warning, 0.45) },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  name: { flexShrink: 1 },
  citation: { flexGrow: 1, flexShrink: 0 },
  // The negative margin keeps a badge from making the title taller than its text.
  badges: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, marginVertical: -2 },
}));
