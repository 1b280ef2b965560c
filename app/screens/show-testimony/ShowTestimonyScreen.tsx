import { clamp, sumBy } from 'es-toolkit';
import { useLayoutEffect, useState, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { QuotationText } from '@/components/testimony/QuotationText';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { useFontScale } from '@/components/ui/useFontScale';
import { createStyles } from '@/design/theme';
import { SPACING } from '@/design/tokens';
import { loadShownPassages, type ShownPassage } from '@/features/reports/buildSlide';
import { splitIntoParagraphs } from '@/features/testimony/quotations';
import { useQuery } from '@/hooks/useQuery';
import { useScreenAwake } from '@/hooks/useScreenAwake';
import { useToast } from '@/hooks/useToast';
import { t } from '@/i18n';
import type { ScreenProps } from '@/navigation/routes';

// The title and the citation are large already, and must leave the testimony its room.
const MAX_LABEL_SCALE = 1.1;
// In points: from legible at arm's length to legible across a table.
const FONT_SIZE_RANGE = [18, 52] as const;
// The area that one character takes in running text, in square ems, with the line spacing.
const CHARACTER_AREA = 0.72;
// On a narrow screen, a line must still hold a few words.
const MIN_LINE_WIDTH_EMS = 13;
// A paragraph's mark, its unfilled last line and the space below it take about this many characters.
const CHARACTERS_PER_PARAGRAPH = 36;
// The height, in points, of a pane's title, citation and padding.
const PANE_FRAME_HEIGHT = 150;

/** Estimates the largest size at which the longest passage fits a pane. A longer one scrolls. */
function chooseFontSize(passages: readonly ShownPassage[], width: number, height: number): number {
  const characterCounts = passages.map(({ quotation }) =>
    sumBy(splitIntoParagraphs(quotation), ({ text }) => text.length + CHARACTERS_PER_PARAGRAPH),
  );
  const area = (width - 2 * SPACING.xl) * Math.max(0, height - PANE_FRAME_HEIGHT);
  const fontSize = Math.sqrt(area / (Math.max(1, ...characterCounts) * CHARACTER_AREA));
  return Math.floor(clamp(Math.min(fontSize, width / MIN_LINE_WIDTH_EMS), ...FONT_SIZE_RANGE));
}

function Panes({ passages }: { passages: readonly ShownPassage[] }): ReactNode {
  const styles = useStyles();
  const fontScale = useFontScale();
  const windowSize = useWindowDimensions();
  const [{ width, height }, setSize] = useState<{ width: number; height: number }>(windowSize);
  const isSideBySide = width > height;
  const paneWidth = isSideBySide ? width / passages.length : width;
  const paneHeight = isSideBySide ? height : height / passages.length;
  // The size is chosen to fill the pane, so it cancels the system text size.
  const fontSize = chooseFontSize(passages, paneWidth, paneHeight) / fontScale;
  return (
    <View
      style={[styles.panes, isSideBySide && styles.row]}
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
    >
      {passages.map(({ title, citation, quotation }, index) => (
        <View key={index} style={styles.pane}>
          <AppText
            variant="heading"
            role="heading"
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_LABEL_SCALE}
            style={styles.title}
          >
            {title}
          </AppText>
          <ScrollView contentContainerStyle={styles.testimony}>
            <QuotationText
              quotation={{ ...quotation, legend: null }}
              fontSize={fontSize}
              emphasizesAnswers
            />
          </ScrollView>
          {/* The legend is outside the scrolled text, so that it stays in view. */}
          {quotation.legend && (
            <AppText
              isSemibold
              color="warning"
              maxFontSizeMultiplier={MAX_LABEL_SCALE}
              style={styles.citation}
            >
              {quotation.legend.text}
            </AppText>
          )}
          <AppText variant="title" maxFontSizeMultiplier={MAX_LABEL_SCALE} style={styles.citation}>
            {citation}
          </AppText>
        </View>
      ))}
    </View>
  );
}

/** Shown to the witness and the court. Its route has only ranges, so it can show nothing private. */
export function ShowTestimonyScreen({
  navigation,
  route,
}: ScreenProps<'ShowTestimony'>): ReactNode {
  const styles = useStyles();
  const { passages } = route.params;
  const passagesQuery = useQuery(loadShownPassages, passages);
  useScreenAwake();
  // A toast outlives its screen, and can name an issue code or offer to undo private work.
  const { dismissToast } = useToast();
  useLayoutEffect(dismissToast, [dismissToast]);
  const [passage, secondPassage] = passages;
  return (
    <Screen>
      <View style={styles.controls}>
        <IconButton
          icon="close"
          color="textSecondary"
          label={t('common.close')}
          onPress={() => navigation.goBack()}
        />
        {passage && (
          <IconButton
            icon="share-outline"
            color="textSecondary"
            label={t('outlines.show.slide')}
            onPress={() =>
              navigation.navigate('ReportPreview', {
                kind: 'request',
                request: { type: 'slide', ...passage, secondPassage },
              })
            }
          />
        )}
      </View>
      <QueryView query={passagesQuery}>{(loaded) => <Panes passages={loaded} />}</QueryView>
    </Screen>
  );
}

const useStyles = createStyles(({ colors }) => ({
  controls: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.sm,
  },
  panes: { flex: 1, gap: 1, backgroundColor: colors.border },
  row: { flexDirection: 'row' },
  pane: {
    flex: 1,
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.md,
    backgroundColor: colors.background,
  },
  title: { paddingBottom: SPACING.sm, borderBottomWidth: 2, borderBottomColor: colors.text },
  testimony: { flexGrow: 1, justifyContent: 'center', paddingVertical: SPACING.md },
  citation: { textAlign: 'right' },
}));
