import { clamp } from 'es-toolkit';
import { memo, useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { useFontScale } from '@/components/ui/useFontScale';
import { formatCitation, type LineRange } from '@/data/ranges/lineRange';
import { createStyles } from '@/design/theme';
import { OVERLAY_SHADOW, RADIUS, SPACING, TOUCH_TARGET } from '@/design/tokens';
import {
  getAnnotationName,
  isDesignation,
  type Annotation,
} from '@/features/annotations/annotations';
import { editMarkup } from '@/features/annotations/markupActions';
import { countLinesInRange } from '@/features/reader/pageNavigation';
import { useData } from '@/hooks/appContext';
import { useAction } from '@/hooks/useAction';
import { t } from '@/i18n';
import { useDesignateSelection, useMoveDesignation } from '@/screens/reader/hooks/designationHooks';
import { useSelectionTools } from '@/screens/reader/hooks/useSelectionTools';
import { useReaderStores, useSelection } from '@/screens/reader/stores/readerStores';
import { isMovable } from '@/screens/reader/stores/selectionStore';
import { BAR_FONT_SCALE, ToolRow } from './ToolRow';

/** The width, at the default text size, that the bar needs to float in one row. */
export const FLOATING_BAR_WIDTH = 800;

/** With their padding, Highlight and Underline are together this much wider than two touch targets. */
const LONG_LABEL_WIDTH = 40;

interface SelectionBarProps {
  /** The width of the transcript pane. */
  width: number;
  isFloating: boolean;
}

/** One row that floats over the text or, without the room, two rows at the bottom edge. */
export const SelectionBar = memo(function SelectionBar(props: SelectionBarProps): ReactNode {
  const range = useSelection((state) => state.range);
  return range && <RangeBar {...props} range={range} />;
});

function DesignateButton(): ReactNode {
  const isDesignating = useSelection((state) => state.isDesignating);
  const designateSelection = useDesignateSelection();
  return (
    <Button
      label={t('reader.selection.designate')}
      icon="pricetag"
      isPending={isDesignating}
      onPress={designateSelection}
    />
  );
}

function RangeBar({
  range,
  width,
  isFloating,
}: SelectionBarProps & { range: LineRange }): ReactNode {
  const styles = useStyles();
  const data = useData();
  const { numbering, selection } = useReaderStores();
  const editedAnnotation = useSelection((state) => state.editedAnnotation);
  const labelScale = clamp(useFontScale(), 1, BAR_FONT_SCALE);
  const unscaledWidth = (width - 2 * SPACING.xs) / labelScale;
  const maxToolCount = Math.floor((unscaledWidth - LONG_LABEL_WIDTH) / TOUCH_TARGET);
  const tools = useSelectionTools(range, maxToolCount);
  const moveDesignation = useMoveDesignation();
  const { clearSelection } = selection.getState();
  const saveRange = useAction(async (annotation: Annotation) => {
    if (isDesignation(annotation)) await moveDesignation(annotation, { range });
    else await editMarkup(data, annotation.id, { range });
    clearSelection();
  });
  const citation = formatCitation(range);
  const lineCount = t('reader.selection.lineCount', { count: countLinesInRange(numbering, range) });

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(
      t('reader.selection.announcement', { citation, lineCount }),
    );
  }, [citation, lineCount]);

  const toolsOrHint = editedAnnotation ? (
    <AppText
      variant="secondary"
      color="textSecondary"
      numberOfLines={3}
      maxFontSizeMultiplier={BAR_FONT_SCALE}
      style={styles.hint}
    >
      {isMovable(editedAnnotation)
        ? t('reader.selection.moveHint')
        : t('reader.selection.editHint', { name: getAnnotationName(editedAnnotation) })}
    </AppText>
  ) : (
    <ToolRow tools={tools} isStretched={!isFloating} />
  );

  return (
    <View
      role="toolbar"
      aria-label={t('reader.selection.label')}
      style={isFloating ? styles.floatingBar : styles.dockedBar}
    >
      <View style={styles.mainRow}>
        <View style={isFloating ? styles.stackedSummary : styles.inlineSummary}>
          <AppText isSemibold maxFontSizeMultiplier={BAR_FONT_SCALE}>
            {citation}
          </AppText>
          <AppText variant="caption" color="textSecondary" maxFontSizeMultiplier={BAR_FONT_SCALE}>
            {lineCount}
          </AppText>
        </View>
        {isFloating && toolsOrHint}
        {editedAnnotation ? (
          <Button
            label={t('common.save')}
            icon="checkmark"
            onPress={() => saveRange(editedAnnotation)}
          />
        ) : (
          <DesignateButton />
        )}
        <IconButton
          icon="close"
          size={21}
          color="textSecondary"
          label={t(editedAnnotation ? 'common.cancel' : 'reader.selection.clear')}
          onPress={clearSelection}
        />
      </View>
      {!isFloating && toolsOrHint}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  floatingBar: {
    maxWidth: '100%',
    padding: 6,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.overlay,
    backgroundColor: colors.overlay,
    boxShadow: OVERLAY_SHADOW,
  },
  dockedBar: {
    gap: 2,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.xs,
    paddingHorizontal: SPACING.xs,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.background,
  },
  mainRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  stackedSummary: { minWidth: 112, paddingLeft: 10 },
  inlineSummary: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: 6,
    paddingLeft: SPACING.md,
  },
  hint: {
    flexShrink: 1,
    maxWidth: 360,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
  },
}));
