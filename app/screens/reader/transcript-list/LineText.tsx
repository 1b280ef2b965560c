import type { ReactNode } from 'react';
import { Text } from 'react-native';
import { createStyles } from '@/design/theme';
import { getTint } from '@/design/tokens';
import type { LineDecoration } from '@/features/annotations/AnnotationIndex';
import type { LineMention, LineRow } from '@/features/reader/readerRows';
import { splitLineText } from '@/features/reader/splitLineText';
import { usePanels } from '@/screens/reader/stores/readerStores';
import { useRowEnvironment } from './rowContext';

interface LineTextProps {
  row: LineRow;
  decoration: LineDecoration;
  /** The row's mentions that lead to an exhibit. */
  links: readonly LineMention[];
}

/** The words of a line, with its highlight, underline, exhibit links and search hits. */
export function LineText({ row, decoration, links }: LineTextProps): ReactNode {
  const styles = useStyles();
  const { metrics, actions } = useRowEnvironment();
  const matches = usePanels((state) => state.searchMatchesByLineKey[row.key]) ?? [];
  const segments = splitLineText(row.text, { links, matches, keepsLayout: metrics.keepsLayout });

  return (
    <Text
      allowFontScaling={false}
      style={[metrics.textStyle, styles.text, { minHeight: metrics.textStyle.lineHeight }]}
    >
      {segments.map(({ text, part, link, match }, index) => {
        const style = [
          link && styles.link,
          part === 'speakerLetter' && metrics.speakerStyle,
          part === 'body' && decoration.isHighlighted && styles.highlight,
          part === 'body' && decoration.isUnderlined && styles.underline,
          // The link color is too faint on a highlight or a search hit.
          link && (decoration.isHighlighted || match) && styles.text,
          match && (match.isCurrent ? styles.currentMatch : styles.match),
        ];
        if (!style.some(Boolean)) return text;
        return (
          <Text
            key={index}
            style={style}
            testID={match && (match.isCurrent ? 'current-search-hit' : 'search-hit')}
            role={link && 'link'}
            onPress={link && (() => actions.openMention(link.mention))}
          >
            {text}
          </Text>
        );
      })}
    </Text>
  );
}

const useStyles = createStyles(({ colors }) => ({
  text: { flexShrink: 1, maxWidth: '100%', textAlign: 'left', color: colors.text },
  highlight: { backgroundColor: colors.highlight },
  underline: { textDecorationLine: 'underline' },
  // Its own background keeps a link's contrast on a tinted or selected line.
  link: {
    color: colors.primary,
    backgroundColor: colors.background,
    textDecorationLine: 'underline',
  },
  match: { backgroundColor: getTint(colors.primary, 0.28) },
  currentMatch: { backgroundColor: colors.primary, color: colors.onPrimary },
}));
