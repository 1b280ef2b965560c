import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { Touchable } from '@/components/ui/Touchable';
import { useFontScale } from '@/components/ui/useFontScale';
import { formatLinePosition } from '@/data/ranges/lineRange';
import { findPageIndex } from '@/data/ranges/pageNumbering';
import { createStyles } from '@/design/theme';
import { RADIUS, SPACING, TOUCH_TARGET } from '@/design/tokens';
import { filterByIssueCodes } from '@/features/annotations/annotationFilters';
import { getPageStart, getSliderMarks } from '@/features/reader/pageNavigation';
import { useToast } from '@/hooks/useToast';
import { t } from '@/i18n';
import { useReaderSheets } from '@/screens/reader/hooks/useReaderSheets';
import { pauseHandsFree } from '@/screens/reader/stores/panelStore';
import {
  useContent,
  usePanels,
  useReaderStores,
  useViewport,
} from '@/screens/reader/stores/readerStores';
import { PageSlider } from './PageSlider';
import { BAR_FONT_SCALE } from './ToolRow';

/** The average width, in points, of a character of the position at the default text size. */
const LABEL_CHARACTER_WIDTH = 7;

/** The designations above the slider. Memoized, because its parent renders on each page. */
const DesignationMarks = memo(function DesignationMarks(): ReactNode {
  const styles = useStyles();
  const { numbering } = useReaderStores();
  const designations = useContent((content) => content.designations);
  const filterCodeIds = usePanels((state) => state.filterCodeIds);
  return getSliderMarks(numbering, filterByIssueCodes(designations, filterCodeIds)).map(
    ({ fraction, color }) => (
      <View
        key={fraction}
        testID="slider-mark"
        style={[styles.mark, { left: `${100 * fraction}%`, backgroundColor: color }]}
      />
    ),
  );
});

/** The current page:line. It is the only part of the bar that renders again on each line. */
function PositionButton(): ReactNode {
  const styles = useStyles();
  const { numbering } = useReaderStores();
  const { openGoTo } = useReaderSheets();
  const readingPosition = useViewport((state) => state.topRow.position);
  const previewIndex = usePanels((state) => state.previewPageIndex);
  const characterWidth = LABEL_CHARACTER_WIDTH * useFontScale(BAR_FONT_SCALE);

  const position = previewIndex === null ? readingPosition : getPageStart(numbering, previewIndex);
  const labels = { position: formatLinePosition(position), lastPage: numbering.at(-1)?.page };
  const suffix = t('reader.position.ofLastPage', labels);
  // The button is as wide as the longest position, so that the slider keeps its length.
  const minWidth = `${labels.lastPage}:25${suffix}`.length * characterWidth + SPACING.md;

  return (
    <Touchable
      aria-label={t('reader.position.value', labels)}
      accessibilityHint={t('reader.goTo.title')}
      testID="reading-position"
      onPress={() => openGoTo()}
      style={[styles.position, { minWidth }]}
    >
      <AppText variant="secondary" color="textSecondary" maxFontSizeMultiplier={BAR_FONT_SCALE}>
        <AppText variant="secondary" isSemibold maxFontSizeMultiplier={BAR_FONT_SCALE}>
          {labels.position}
        </AppText>
        {suffix}
      </AppText>
    </Touchable>
  );
}

/** The hands-free button, the position slider and the current page:line. */
export const PositionBar = memo(function PositionBar(): ReactNode {
  const styles = useStyles();
  const { numbering, viewport, panels } = useReaderStores();
  const { showError } = useToast();
  const readingPage = useViewport((state) => state.topRow.position.page);
  const isRunning = usePanels((state) => state.handsFreeMode === 'running');
  const previewIndex = usePanels((state) => state.previewPageIndex);
  const pageIndex = previewIndex ?? findPageIndex(numbering, readingPage);

  function setPreviewIndex(previewPageIndex: number | null): void {
    panels.setState({ previewPageIndex });
  }

  async function jumpToPage(targetIndex: number): Promise<void> {
    pauseHandsFree(panels);
    await viewport.getState().jumpToPosition(getPageStart(numbering, targetIndex)).catch(showError);
    setPreviewIndex(null);
  }

  return (
    <View style={styles.bar}>
      <IconButton
        icon={isRunning ? 'pause' : 'play'}
        size={20}
        color="primary"
        label={t(isRunning ? 'reader.handsFree.pause' : 'reader.handsFree.start')}
        onPress={() => panels.setState({ handsFreeMode: isRunning ? 'paused' : 'running' })}
      />
      <PageSlider
        pageIndex={pageIndex}
        pageCount={numbering.length}
        valueText={t('reader.page', { page: numbering[pageIndex]?.page })}
        isPreviewing={previewIndex !== null}
        onPreview={setPreviewIndex}
        onChange={jumpToPage}
      >
        <DesignationMarks />
      </PageSlider>
      <PositionButton />
    </View>
  );
});

const useStyles = createStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: SPACING.xs,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.background,
  },
  mark: { position: 'absolute', top: -11, width: 4, height: 8, marginLeft: -2, borderRadius: 1.5 },
  position: {
    minHeight: TOUCH_TARGET,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingRight: SPACING.md,
    borderRadius: RADIUS.control,
  },
}));
