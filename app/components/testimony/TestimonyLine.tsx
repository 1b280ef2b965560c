import { Children, type ReactNode } from 'react';
import { Text, View } from 'react-native';
import { Touchable } from '@/components/ui/Touchable';
import { collapseWhitespace } from '@/data/core/names';
import type { TextSpan } from '@/data/core/transcriptText';
import type { LineRole, LineTag } from '@/data/exchanges/lineTags';
import { formatLinePosition, type LinePosition } from '@/data/ranges/lineRange';
import { createStyles } from '@/design/theme';
import { getTint, SPACING } from '@/design/tokens';
import type { LineMetrics } from './lineMetrics';
import { splitLineText, type TextSegment } from './splitLineText';

const MAX_LANE_WIDTH = 6;
/** The share of a lane that its bar fills. The rest separates it from the next bar. */
const BAR_FRACTION = 0.7;
const COLLOQUY_ROLES: readonly LineRole[] = ['other', 'note', 'header'];

/**
 * A styled part of a line. A highlight or underline skips the indentation and `Q.` or `A.`. A `hit`
 * is yellow; the Reader, where yellow means a highlight, uses the blue `match` and `currentMatch`.
 */
export interface LineSpan extends TextSpan {
  kind: 'highlight' | 'underline' | 'link' | 'erratum' | 'hit' | 'match' | 'currentMatch';
  onPress?: () => void;
}

/** The bar of a designation that covers the line. */
export interface LineBar {
  color: string;
  lane: number;
}

interface TestimonyLineProps {
  line: LinePosition & { text: string; tag?: LineTag };
  metrics: LineMetrics;
  spans?: readonly LineSpan[];
  bars?: readonly LineBar[];
  /** The lanes share `metrics.barsWidth`, so that the text never moves. */
  laneCount?: number;
  tintColor?: string | null;
  isSelected?: boolean;
  /** Marks the number of a line that a jump led to. */
  isFocused?: boolean;
  /** Outlines the line that the video is at. */
  isSpoken?: boolean;
  /** Grays a line that is shown only as context. */
  isContext?: boolean;
  /** Views that follow the text, and wrap below it where they do not fit. */
  tags?: ReactNode;
  /** Views at the right edge of the line. */
  children?: ReactNode;
}

/** One numbered line of a transcript. Every screen draws testimony with this component. */
export function TestimonyLine(props: TestimonyLineProps): ReactNode {
  const { line, metrics, spans = [], bars = [], laneCount = 1, tintColor = null } = props;
  const { isSelected, isFocused, isSpoken, isContext, tags, children } = props;
  const styles = useStyles();
  const citation = formatLinePosition(line);
  // Whole points keep the bars of equal width and the gaps between them open.
  const laneWidth = Math.min(MAX_LANE_WIDTH, Math.floor(metrics.barsWidth / laneCount));
  const barWidth = Math.round(laneWidth * BAR_FRACTION);
  const hasMarkColumn = metrics.markWidth > 0;
  const styledRole = hasMarkColumn ? line.tag?.role : undefined;
  const isGray = isContext || (styledRole !== undefined && COLLOQUY_ROLES.includes(styledRole));
  const textStyle = [
    metrics.textStyle,
    styledRole === 'question' && metrics.speakerStyle,
    isGray && !isSelected ? styles.contextColor : styles.textColor,
  ];
  const segments = splitLineText(line.text, spans, metrics.keepsLayout, line.tag);

  function renderSegment(segment: TextSegment<LineSpan>, index: number): ReactNode {
    const findSpan = (kind: LineSpan['kind']): LineSpan | undefined =>
      segment.spans.find((span) => span.kind === kind);
    const isBody = segment.part === 'body';
    const link = findSpan('link');
    const match = findSpan('currentMatch') ?? findSpan('match');
    const highlight = findSpan('highlight');
    const style = [
      link && styles.link,
      segment.part === 'speakerLetter' && metrics.speakerStyle,
      ((isBody && highlight) || findSpan('hit')) && styles.highlight,
      isBody && findSpan('underline') && styles.underline,
      isBody && findSpan('erratum') && styles.erratum,
      // Gray and the link color have too little contrast on a highlight or a match.
      (link || isGray) && (highlight ?? match) && styles.textColor,
      match && (match.kind === 'currentMatch' ? styles.currentMatch : styles.match),
    ];
    if (!style.some(Boolean)) return segment.text;
    return (
      <Text
        key={index}
        style={style}
        testID={match && (match.kind === 'currentMatch' ? 'current-search-hit' : 'search-hit')}
        role={link && 'link'}
        onPress={link?.onPress}
      >
        {segment.text}
      </Text>
    );
  }

  const hasTags = Children.count(tags) > 0;
  const bodyText = (
    <Text
      allowFontScaling={false}
      style={[
        textStyle,
        styles.text,
        !hasTags && styles.fill,
        { minHeight: metrics.textStyle.lineHeight },
      ]}
    >
      {segments.filter(({ part }) => !hasMarkColumn || part === 'body').map(renderSegment)}
    </Text>
  );

  return (
    <View style={styles.row}>
      <Text
        allowFontScaling={false}
        style={[
          metrics.numberStyle,
          styles.number,
          {
            width: metrics.numberWidth,
            paddingTop: metrics.rowPadding,
            paddingRight: metrics.textInset,
          },
          isSpoken && styles.spokenNumber,
          isFocused && styles.focusedNumber,
          isSelected && styles.selectedNumber,
        ]}
      >
        {metrics.showsPage ? citation : line.line}
      </Text>
      <View style={[{ width: metrics.barsWidth }, isSelected && styles.selected]}>
        {bars.map(({ color, lane }, index) => (
          <View
            key={index}
            testID="designation-bar"
            style={[
              styles.bar,
              { right: (lane + 1) * laneWidth - barWidth, width: barWidth, backgroundColor: color },
            ]}
          />
        ))}
      </View>
      <View
        testID={`line-text-${citation}`}
        style={[
          styles.content,
          { paddingVertical: metrics.rowPadding, paddingHorizontal: metrics.textInset },
          isSelected && styles.selected,
          tintColor !== null && { backgroundColor: getTint(tintColor) },
        ]}
      >
        {hasMarkColumn && (
          <Text
            allowFontScaling={false}
            style={[textStyle, { minWidth: metrics.markWidth - SPACING.xs }]}
          >
            {segments.filter(({ part }) => part === 'speakerLetter').map(renderSegment)}
          </Text>
        )}
        {hasTags ? (
          <View style={styles.textAndTags}>
            {bodyText}
            {tags}
          </View>
        ) : (
          bodyText
        )}
        {children}
        {isSpoken && <View testID="spoken-line" style={styles.spokenOutline} />}
      </View>
    </View>
  );
}

interface SelectableLineProps extends TestimonyLineProps {
  /** What a screen reader says after the text, such as the names of the line's designations. */
  markNames?: readonly string[];
  onPress: () => void;
}

/** A line in a list where taps select a range. */
export function SelectableLine({
  markNames = [],
  onPress,
  ...props
}: SelectableLineProps): ReactNode {
  const { line, isSelected } = props;
  return (
    <Touchable
      testID="transcript-line"
      role="checkbox"
      aria-label={[formatLinePosition(line), collapseWhitespace(line.text), ...markNames].join(
        ', ',
      )}
      aria-checked={isSelected}
      onPress={onPress}
    >
      <TestimonyLine {...props} />
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { flexDirection: 'row' },
  number: { textAlign: 'right', color: colors.textSecondary },
  spokenNumber: { color: colors.primary },
  focusedNumber: { color: colors.primary, backgroundColor: colors.primaryTint },
  selectedNumber: { color: colors.onPrimary, backgroundColor: colors.primary },
  // Not a tint of the primary color, which would look like a blue issue code.
  selected: { backgroundColor: colors.fill },
  spokenOutline: {
    position: 'absolute',
    inset: 0,
    borderWidth: 2,
    borderRadius: 5,
    borderColor: colors.primary,
    pointerEvents: 'none',
  },
  bar: { position: 'absolute', top: 0, bottom: 0 },
  content: { flex: 1, flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.xs },
  textAndTags: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.sm,
    rowGap: 2,
  },
  text: { flexShrink: 1, minWidth: 0, maxWidth: '100%', textAlign: 'left' },
  fill: { flex: 1 },
  textColor: { color: colors.text },
  contextColor: { color: colors.textSecondary },
  highlight: { backgroundColor: colors.highlight },
  underline: { textDecorationLine: 'underline' },
  // Android ignores the style and the color, and draws a plain underline.
  erratum: {
    textDecorationLine: 'underline',
    textDecorationStyle: 'dotted',
    textDecorationColor: colors.warning,
  },
  // An opaque background keeps the link's contrast on a tinted or selected line.
  link: {
    color: colors.primary,
    backgroundColor: colors.background,
    textDecorationLine: 'underline',
  },
  match: { backgroundColor: getTint(colors.primary, 0.28) },
  currentMatch: { backgroundColor: colors.primary, color: colors.onPrimary },
}));
