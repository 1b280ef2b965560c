import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactNode } from 'react';
import { Platform, StyleSheet, Text, View, type TextProps } from 'react-native';
import { MAX_FONT_SCALE } from '@/components/ui/AppText';
import { useFontScale } from '@/components/ui/useFontScale';
import type { WordContent, WordParagraph, WordRow } from '@/data/core/wordContent';
import { COLORS, SPACING } from '@/design/tokens';
import { WideContent } from './PreviewLayout';

// If the columns would be narrower than this, the table scrolls horizontally.
const MIN_COLUMN_WIDTH = 110;
/** The narrowest column still fits the header `Page:Line`, which cannot wrap. */
const MIN_CELL_WIDTH = 80;

type Block = { kind: 'heading'; text: string } | { kind: 'header' | 'row'; row: WordRow };

function listBlocks({ columns, sections }: WordContent): Block[] {
  const headerRow = columns?.map(({ header }): WordParagraph[] => [
    { style: 'citation', text: header },
  ]);
  return sections.flatMap(({ heading, rows }): Block[] => [
    ...(heading === null ? [] : [{ kind: 'heading', text: heading } as const]),
    ...(headerRow && rows.length > 0 ? [{ kind: 'header', row: headerRow } as const] : []),
    ...rows.map((row) => ({ kind: 'row', row }) as const),
  ]);
}

function DocumentText(props: TextProps): ReactNode {
  return <Text maxFontSizeMultiplier={MAX_FONT_SCALE} {...props} />;
}

function renderParagraphs(paragraphs: readonly WordParagraph[], isInTable: boolean): ReactNode {
  return paragraphs.map(({ style, number, mark, text }, index) => (
    <View
      key={index}
      style={[styles.paragraph, !isInTable && number === undefined && styles.quote]}
    >
      {number !== undefined && (
        <DocumentText style={[styles.text, styles.number]}>{number}.</DocumentText>
      )}
      <DocumentText
        style={[
          styles.text,
          styles.words,
          (style === 'legend' || (isInTable && style === 'citation')) && styles.bold,
          style === 'erratum' && styles.italic,
        ]}
      >
        {mark ? <DocumentText style={styles.bold}>{mark} </DocumentText> : null}
        {text}
      </DocumentText>
    </View>
  ));
}

interface WordPreviewProps {
  content: WordContent;
  /** The text of each page's header. */
  legend: string | null;
}

/** A Word file's content on one continuous sheet, since only Word decides where its pages break. */
export function WordPreview({ content, legend }: WordPreviewProps): ReactNode {
  const { title, subtitles, columns } = content;
  const blocks = useMemo(() => listBlocks(content), [content]);
  const fontScale = useFontScale();
  const minWidth = (columns?.length ?? 1) * MIN_COLUMN_WIDTH * fontScale;

  function renderBlock(block: Block): ReactNode {
    if (block.kind === 'heading') {
      return (
        <DocumentText role="heading" style={[styles.text, styles.bold, styles.heading]}>
          {block.text}
        </DocumentText>
      );
    }
    if (!columns)
      return <View style={styles.fact}>{renderParagraphs(block.row.flat(), false)}</View>;
    return (
      <View style={[styles.tableRow, block.kind === 'header' && styles.headerRow]}>
        {block.row.map((cell, index) => (
          <View
            key={index}
            style={[
              styles.cell,
              { flex: columns[index]?.width, minWidth: MIN_CELL_WIDTH * fontScale },
            ]}
          >
            {renderParagraphs(cell, true)}
          </View>
        ))}
      </View>
    );
  }

  return (
    <WideContent width={minWidth}>
      <View style={styles.paper}>
        <FlashList
          data={blocks}
          getItemType={({ kind }) => kind}
          contentContainerStyle={styles.margins}
          ListHeaderComponent={
            <View style={styles.titleBlock}>
              {legend !== null && (
                <DocumentText style={[styles.text, styles.bold, styles.legend]}>
                  {legend}
                </DocumentText>
              )}
              <DocumentText role="heading" style={[styles.text, styles.bold, styles.title]}>
                {title}
              </DocumentText>
              <DocumentText style={styles.text}>{subtitles.join('\n')}</DocumentText>
            </View>
          }
          renderItem={({ item }) => <>{renderBlock(item)}</>}
        />
      </View>
    </WideContent>
  );
}

// A document is black on white in both themes.
const { paper, text: textColor, textSecondary: ruleColor } = COLORS.light;

const styles = StyleSheet.create({
  paper: { flex: 1, backgroundColor: paper },
  margins: { padding: SPACING.lg },
  text: {
    fontFamily: Platform.select({ ios: 'Times New Roman', default: 'serif' }),
    fontSize: 15,
    lineHeight: 20,
    color: textColor,
  },
  bold: { fontWeight: 'bold' },
  italic: { fontStyle: 'italic' },
  titleBlock: { gap: SPACING.xs, paddingBottom: SPACING.md },
  legend: { fontSize: 13, textAlign: 'center', paddingBottom: SPACING.md },
  title: { fontSize: 21, lineHeight: 26 },
  heading: { paddingTop: SPACING.lg, paddingBottom: SPACING.sm },
  fact: { paddingVertical: SPACING.xs },
  paragraph: { flexDirection: 'row', paddingBottom: SPACING.xs },
  quote: { paddingLeft: 52, paddingRight: SPACING.lg },
  number: { minWidth: 28 },
  words: { flex: 1 },
  tableRow: {
    flexDirection: 'row',
    borderLeftWidth: 1,
    borderBottomWidth: 1,
    borderColor: ruleColor,
  },
  headerRow: { borderTopWidth: 1 },
  cell: { padding: 6, paddingBottom: 2, borderRightWidth: 1, borderColor: ruleColor },
});
