import { isEqual } from 'es-toolkit';
import { use, type ReactNode } from 'react';
import { Pressable, Text, View } from 'react-native';
import { TestimonyLine, type LineSpan } from '@/components/testimony/TestimonyLine';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import type { Erratum } from '@/data/core/entities';
import type { TextSpan } from '@/data/core/transcriptText';
import {
  compareLinePositions,
  containsPosition,
  createLineRange,
  formatLinePosition,
  type LinePosition,
} from '@/data/ranges/lineRange';
import { createStyles } from '@/design/theme';
import { SPACING } from '@/design/tokens';
import { formatObjectionTag, type CodedDesignation } from '@/features/annotations/annotations';
import type { LineDecoration } from '@/features/reader/lineDecorations';
import type { ReaderContent } from '@/features/reader/loadReaderContent';
import type { LineRow } from '@/features/reader/readerRows';
import {
  useDerivedContent,
  usePanels,
  useSelection,
  useViewport,
} from '@/screens/reader/stores/readerStores';
import { getLineAccessibilityProps } from './lineAccessibility';
import { ExhibitLinkContext, useRowEnvironment } from './rowContext';

/** Shorter than the default of 500 ms, since a long press is a frequent way to select. */
const LONG_PRESS_DELAY_MS = 400;

interface LineMarks {
  decoration: LineDecoration;
  errata: Erratum[];
  erratumSpans: TextSpan[];
  /** The band names the level of the page. A lock marks each line that the user restricted. */
  isRestricted: boolean;
  /** The outlines that cite the line. */
  outlineTitles: string[];
  /** Like a flag, a citation has its icon on its first line. */
  startsCitation: boolean;
}

/** A trial designation's objections, at the right margin of its first line or just below it. */
function ObjectionTag({ designation }: { designation: CodedDesignation }): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.tag, { borderColor: designation.issueCode.color }]}>
      <Icon name="hand-left" size={13} color="warning" />
      <AppText variant="caption" numberOfLines={2} style={styles.tagText}>
        {formatObjectionTag(designation)}
      </AppText>
    </View>
  );
}

/** A selected line's part of the frame around the selection, which no issue code has. */
function SelectionFrame({ position }: { position: LinePosition }): ReactNode {
  const styles = useStyles();
  const isFirst = useSelection(({ range }) => isEqual(range?.start, position));
  const isLast = useSelection(({ range }) => isEqual(range?.end, position));
  return <View style={[styles.frame, isFirst && styles.frameTop, isLast && styles.frameBottom]} />;
}

/** Returns everything stored that the line at `position` shows. */
function getLineMarks(content: ReaderContent, position: LinePosition): LineMarks {
  const lineRange = createLineRange(position);
  const errata = content.status.findErrata(lineRange);
  const citations = content.findOutlineCitations(lineRange);
  return {
    decoration: content.getDecoration(position),
    errata,
    erratumSpans: errata
      .flatMap(({ id }) => content.spansByErratumId.get(id) ?? [])
      .filter((span) => compareLinePositions(span, position) === 0),
    isRestricted: content.status.hasRangeRestriction(position),
    outlineTitles: citations.map(({ outlineTitle }) => outlineTitle),
    startsCitation: citations.some(
      ({ range }) => compareLinePositions(range.start, position) === 0,
    ),
  };
}

/** One numbered line. It subscribes to booleans, so a selection renders only the rows it changes. */
export function TranscriptLineRow({ row }: { row: LineRow }): ReactNode {
  const styles = useStyles();
  const { metrics, actions } = useRowEnvironment();
  const { position } = row;
  const isSelected = useSelection(
    ({ range }) => range !== null && containsPosition(range, position),
  );
  const isFocused = useViewport(
    ({ focusRange }) => focusRange !== null && containsPosition(focusRange, position),
  );
  const isSpoken = usePanels(
    ({ spokenLine }) => spokenLine !== null && compareLinePositions(spokenLine, position) === 0,
  );
  const { decoration, errata, erratumSpans, isRestricted, outlineTitles, startsCitation } =
    useDerivedContent((content) => getLineMarks(content, position));
  // Only a line with a mention reads this context, so no other line renders again when it changes.
  const isLinked = row.mentions.length > 0 ? use(ExhibitLinkContext) : null;
  const links = row.mentions.filter(({ mention }) => isLinked?.(mention));
  const { tintColor, objectedDesignations } = decoration;
  // The margin's cards replace these icons.
  const hasFlag = decoration.hasFlag && metrics.marginWidth === 0;
  const hasNote = decoration.hasNote && metrics.marginWidth === 0;
  const matches = usePanels((state) => state.searchMatchesByLineKey[row.key]) ?? [];

  const wholeLine = { startOffset: 0, endOffset: row.text.length };
  const spans: LineSpan[] = [
    ...links.map((link): LineSpan => ({
      ...link,
      kind: 'link',
      onPress: () => actions.openMention(link.mention),
    })),
    ...matches.map((match): LineSpan => ({
      ...match,
      kind: match.isCurrent ? 'currentMatch' : 'match',
    })),
    ...erratumSpans.map((span): LineSpan => ({ ...span, kind: 'erratum' })),
  ];
  if (decoration.isHighlighted) spans.push({ ...wholeLine, kind: 'highlight' });
  if (decoration.isUnderlined) spans.push({ ...wholeLine, kind: 'underline' });

  return (
    <Pressable
      {...getLineAccessibilityProps({
        row,
        decoration,
        errata,
        outlineTitles,
        links,
        isSelected,
        actions,
      })}
      testID={`transcript-line-${formatLinePosition(position)}`}
      delayLongPress={LONG_PRESS_DELAY_MS}
      onPress={() => actions.pressText(position)}
      onLongPress={() => actions.selectQuestionAndAnswer(position)}
    >
      <TestimonyLine
        line={{ ...position, text: row.text, tag: row.tag }}
        metrics={metrics}
        spans={spans}
        bars={decoration.bars}
        laneCount={decoration.laneCount}
        tintColor={tintColor}
        isSelected={isSelected}
        isFocused={isFocused}
        isSpoken={isSpoken}
        tags={objectedDesignations.map((designation) => (
          <ObjectionTag key={designation.id} designation={designation} />
        ))}
      >
        {(hasFlag || hasNote || isRestricted || errata.length > 0 || startsCitation) && (
          <View style={[styles.icons, { height: metrics.textStyle.lineHeight }]}>
            {errata.length > 0 && (
              <Icon name="create-outline" size={metrics.iconSize} color="warning" />
            )}
            {isRestricted && (
              <Icon name="lock-closed-outline" size={metrics.iconSize} color="textSecondary" />
            )}
            {startsCitation && (
              <Icon name="list-outline" size={metrics.iconSize} color="textSecondary" />
            )}
            {hasNote && <Icon name="chatbox" size={metrics.iconSize} color="primary" />}
            {hasFlag && <Icon name="flag" size={metrics.iconSize} color="warning" />}
          </View>
        )}
        {metrics.showsTimestamps && row.timestamp !== null && (
          <Text allowFontScaling={false} style={[metrics.timestampStyle, styles.timestamp]}>
            {row.timestamp}
          </Text>
        )}
      </TestimonyLine>
      {isSelected && <SelectionFrame position={position} />}
    </Pressable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  tag: {
    maxWidth: '100%',
    marginLeft: 'auto',
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: SPACING.xs,
    paddingHorizontal: 6,
    borderWidth: 1,
    borderRadius: 6,
    backgroundColor: colors.background,
  },
  tagText: { flexShrink: 1 },
  frame: {
    position: 'absolute',
    inset: 0,
    borderRightWidth: 2,
    borderColor: colors.primary,
    pointerEvents: 'none',
  },
  frameTop: { borderTopWidth: 2 },
  frameBottom: { borderBottomWidth: 2 },
  timestamp: { textAlign: 'right', color: colors.textSecondary },
  icons: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
}));
