import type { ReactNode } from 'react';
import { Pressable, Text, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { getAnchor } from '@/components/overlays/Sheet';
import { containsPosition, formatLinePosition } from '@/data/ranges/lineRange';
import { createStyles } from '@/design/theme';
import { getTint, SPACING } from '@/design/tokens';
import type { LineRow } from '@/features/reader/readerRows';
import { useContent, useSelection, useViewport } from '@/screens/reader/stores/readerStores';
import { DesignationBars } from './DesignationBars';
import { getLineAccessibilityProps } from './lineAccessibility';
import { LineText } from './LineText';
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
  const decoration = useContent((content) => content.annotationIndex).getDecoration(position);
  const links = row.mentions.filter(({ mention }) => isLinked(mention));
  const { tintColor, hasFlag, hasNote, objectedDesignations } = decoration;
  const citation = formatLinePosition(position);

  return (
    <Pressable
      {...getLineAccessibilityProps({ row, decoration, links, isSelected, actions })}
      testID={`transcript-line-${citation}`}
      delayLongPress={LONG_PRESS_DELAY_MS}
      onPress={(event) => actions.pressText(position, getAnchor(event))}
      onLongPress={() => actions.selectQuestionAndAnswer(position)}
      style={styles.row}
    >
      <View
        style={[
          {
            width: metrics.numberWidth,
            paddingTop: metrics.rowPadding,
            paddingRight: metrics.textInset,
          },
          isFocused && styles.focusedNumberCell,
          isSelected && styles.selectedNumberCell,
        ]}
      >
        <Text
          allowFontScaling={false}
          style={[
            metrics.numberStyle,
            styles.number,
            isFocused && styles.focusedNumber,
            isSelected && styles.selectedNumber,
          ]}
        >
          {position.line}
        </Text>
      </View>
      <View style={[{ width: metrics.barsWidth }, isSelected && styles.selected]}>
        <DesignationBars decoration={decoration} width={metrics.barsWidth} />
      </View>
      <View
        testID={`line-text-${citation}`}
        style={[
          styles.content,
          { paddingVertical: metrics.rowPadding, paddingHorizontal: metrics.textInset },
          tintColor !== null && { backgroundColor: getTint(tintColor) },
          isSelected && styles.selected,
        ]}
      >
        <View style={styles.textAndTags}>
          <LineText row={row} decoration={decoration} links={links} />
          {objectedDesignations.map((designation) => (
            <ObjectionTag key={designation.id} designation={designation} />
          ))}
        </View>
        {(hasFlag || hasNote) && (
          <View style={[styles.icons, { height: metrics.textStyle.lineHeight }]}>
            {hasNote && <Icon name="chatbox" size={metrics.iconSize} color="primary" />}
            {hasFlag && <Icon name="flag" size={metrics.iconSize} color="warning" />}
          </View>
        )}
        {metrics.showsTimestamps && row.timestamp !== null && (
          <Text allowFontScaling={false} style={[metrics.timestampStyle, styles.number]}>
            {row.timestamp}
          </Text>
        )}
      </View>
    </Pressable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { flexDirection: 'row', userSelect: 'none' },
  focusedNumberCell: { backgroundColor: colors.primaryTint },
  selectedNumberCell: { backgroundColor: colors.primary },
  number: { textAlign: 'right', color: colors.textSecondary },
  focusedNumber: { color: colors.primary },
  selectedNumber: { color: colors.onPrimary },
  selected: { backgroundColor: getTint(colors.primary, 0.15) },
  content: { flex: 1, flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.xs },
  textAndTags: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.sm,
    rowGap: 2,
  },
  icons: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
}));
