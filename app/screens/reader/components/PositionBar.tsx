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
import { getSliderMarks } from '@/features/reader/getSliderMarks';
import { getPageStart } from '@/features/reader/pageNavigation';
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

const LABEL_CHARACTER_WIDTH = 7;

/** The designations above the position slider. It is memoized because its parent renders on each line. */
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

/** The hands-free button, the position slider and the current page:line. */
export function PositionBar(): ReactNode {
  const styles = useStyles();
  const { numbering, viewport, panels } = useReaderStores();
  const { showError } = useToast();
  const { openGoTo } = useReaderSheets();
  const readingPosition = useViewport((state) => state.topRow.position);
  const isRunning = usePanels((state) => state.handsFreeMode === 'running');
  const previewIndex = usePanels((state) => state.previewPageIndex);
  const characterWidth = LABEL_CHARACTER_WIDTH * useFontScale(BAR_FONT_SCALE);

  const position = previewIndex === null ? readingPosition : getPageStart(numbering, previewIndex);
  const labels = { position: formatLinePosition(position), lastPage: numbering.at(-1)?.page };
  // The label is as wide as the longest position, so that the slider keeps its length.
  const longestLabel = t('reader.position.value', { ...labels, position: `${labels.lastPage}:25` });

  function setPreviewIndex(previewPageIndex: number | null): void {
    panels.setState({ previewPageIndex });
  }

  async function jumpToPage(pageIndex: number): Promise<void> {
    pauseHandsFree(panels);
    await viewport.getState().jumpToPosition(getPageStart(numbering, pageIndex)).catch(showError);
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
        pageIndex={findPageIndex(numbering, position.page)}
        pageCount={numbering.length}
        valueText={t('reader.page', { page: position.page })}
        isPreviewing={previewIndex !== null}
        onPreview={setPreviewIndex}
        onChange={jumpToPage}
      >
        <DesignationMarks />
      </PageSlider>
      <Touchable
        aria-label={t('reader.position.value', labels)}
        accessibilityHint={t('reader.goTo.title')}
        testID="reading-position"
        onPress={() => openGoTo()}
        style={[styles.position, { minWidth: longestLabel.length * characterWidth + SPACING.md }]}
      >
        <AppText variant="secondary" color="textSecondary" maxFontSizeMultiplier={BAR_FONT_SCALE}>
          <AppText variant="secondary" isSemibold maxFontSizeMultiplier={BAR_FONT_SCALE}>
            {labels.position}
          </AppText>
          {t('reader.position.ofLastPage', labels)}
        </AppText>
      </Touchable>
    </View>
  );
}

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
