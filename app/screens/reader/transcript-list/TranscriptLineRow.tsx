import type { ReactNode } from 'react';
import { Pressable, Text, View } from 'react-native';
import { TestimonyLine, type LineSpan } from '@/components/testimony/TestimonyLine';
import { Icon } from '@/components/ui/Icon';
import {
  compareLinePositions,
  containsPosition,
  createLineRange,
  formatLinePosition,
} from '@/data/ranges/lineRange';
import { createStyles } from '@/design/theme';
import { SPACING } from '@/design/tokens';
import type { LineRow } from '@/features/reader/readerRows';
import {
  useContent,
  useDerivedContent,
  useLineDecoration,
  usePanels,
  useSelection,
  useViewport,
} from '@/screens/reader/stores/readerStores';
import { getLineAccessibilityProps } from './lineAccessibility';
import { ObjectionTag } from './ObjectionTag';
import { useRowEnvironment } from './rowContext';

const LONG_PRESS_DELAY_MS = 400;

/** One numbered line. It subscribes to booleans, so a selection renders only the rows it changes. */
export function TranscriptLineRow({ row }: { row: LineRow }): ReactNode {
  const styles = useStyles();
  const { metrics, actions, isLinked } = useRowEnvironment();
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
  const decoration = useLineDecoration(position);
  const errata = useDerivedContent(({ status, spansByErratumId }) =>
    status
      .findErrata(createLineRange(position))
      .map((erratum) => ({ erratum, spans: spansByErratumId.get(erratum.id) ?? [] })),
  );
  // The band names the level for the page. The lock shows which of its lines a letter restricted.
  const isRestricted = useContent(({ status }) => status.hasRangeRestriction(position));
  const outlineTitles = useDerivedContent(({ findOutlineCitations }) =>
    findOutlineCitations(createLineRange(position)).map(({ outlineTitle }) => outlineTitle),
  );
  // Like a flag, a citation has its icon on its first line.
  const startsCitation = useContent(({ findOutlineCitations }) =>
    findOutlineCitations(createLineRange(position)).some(
      ({ range }) => compareLinePositions(range.start, position) === 0,
    ),
  );
  const links = row.mentions.filter(({ mention }) => isLinked(mention));
  const { tintColor, objectedDesignations } = decoration;
  // The margin's cards take the place of these icons.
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
    ...errata
      .flatMap((item) => item.spans)
      .filter((span) => compareLinePositions(span, position) === 0)
      .map((span): LineSpan => ({ ...span, kind: 'erratum' })),
  ];
  if (decoration.isHighlighted) spans.push({ ...wholeLine, kind: 'highlight' });
  if (decoration.isUnderlined) spans.push({ ...wholeLine, kind: 'underline' });

  return (
    <Pressable
      {...getLineAccessibilityProps({
        row,
        decoration,
        errata: errata.map(({ erratum }) => erratum),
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
    </Pressable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  timestamp: { textAlign: 'right', color: colors.textSecondary },
  icons: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
}));
