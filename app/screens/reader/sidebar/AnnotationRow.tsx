import { isEqual } from 'es-toolkit';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { NoteText } from '@/components/notes/NoteText';
import { AppText } from '@/components/ui/AppText';
import { DetailLine } from '@/components/ui/DetailLine';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { useFontScale } from '@/components/ui/useFontScale';
import { containsPosition, formatCitation, type LineRange } from '@/data/ranges/lineRange';
import { createStyles } from '@/design/theme';
import { SPACING } from '@/design/tokens';
import {
  getAnnotationName,
  isDesignation,
  type Annotation,
} from '@/features/annotations/annotations';
import { loadExcerpt } from '@/features/testimony/loadExcerpt';
import { useQueryValue, useTextQuery } from '@/hooks/useQuery';
import { t } from '@/i18n';
import {
  AnnotationAuthors,
  AnnotationSymbol,
  TrialDetails,
} from '@/screens/reader/components/AnnotationDetails';
import { useViewport } from '@/screens/reader/stores/readerStores';
import { getCurrentPosition } from '@/screens/reader/stores/viewportStore';

/** Reserves the height of a two-line excerpt while it loads. */
const EXCERPT_PLACEHOLDER = ' \n ';

/** With less room beside the citation, the name moves below it. */
const MIN_NAME_WIDTH = 88;

interface AnnotationRowProps {
  annotation: Annotation;
  onPress: (range: LineRange) => void;
}

/** Memoized by value, since each write to an annotation reloads all of them as new objects. */
export const AnnotationRow = memo(function AnnotationRow({
  annotation,
  onPress,
}: AnnotationRowProps): ReactNode {
  const styles = useStyles();
  const fontScale = useFontScale();
  const { transcriptId, range } = annotation;
  const excerpt = useQueryValue(useTextQuery(loadExcerpt, transcriptId, range));
  const isCurrent = useViewport((state) => containsPosition(range, getCurrentPosition(state)));
  const designation = isDesignation(annotation) ? annotation : null;
  const noteText = annotation.note;

  return (
    <Touchable
      aria-selected={isCurrent}
      onPress={() => onPress(range)}
      style={[styles.row, isCurrent && styles.currentRow]}
    >
      <View style={styles.titleRow}>
        <AppText isSemibold>{formatCitation(range)}</AppText>
        {designation?.flagged && (
          <View accessible role="img" aria-label={t('reader.sidebar.flagged')}>
            <Icon name="flag" size={15} color="warning" />
          </View>
        )}
        <View style={[styles.name, { minWidth: MIN_NAME_WIDTH * fontScale }]}>
          <AnnotationSymbol annotation={annotation} />
          <AppText
            variant="caption"
            color="textSecondary"
            numberOfLines={1}
            style={styles.nameText}
          >
            {getAnnotationName(annotation)}
          </AppText>
        </View>
      </View>
      <AppText variant="secondary" color="textSecondary" numberOfLines={2}>
        {excerpt ?? EXCERPT_PLACEHOLDER}
      </AppText>
      {noteText !== null && (
        <DetailLine
          icon="chatbox"
          color="primary"
          text={<NoteText note={{ ...annotation, text: noteText }} />}
        />
      )}
      {designation?.issueCode.trialSet && <TrialDetails designation={designation} />}
      <AnnotationAuthors annotation={annotation} />
    </Touchable>
  );
}, isEqual);

const useStyles = createStyles(({ colors }) => ({
  row: {
    gap: 2,
    paddingVertical: 10,
    paddingHorizontal: SPACING.lg,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  currentRow: { backgroundColor: colors.primaryTint },
  titleRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  name: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.xs,
  },
  nameText: { flexShrink: 1 },
}));
