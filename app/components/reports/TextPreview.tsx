import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { QueryView } from '@/components/ui/QueryView';
import { useFontScale } from '@/components/ui/useFontScale';
import { FONTS, SPACING, TYPOGRAPHY } from '@/design/tokens';
import { readTextLines } from '@/features/reports/textFile';
import { useData } from '@/hooks/appContext';
import { useTask } from '@/hooks/useTask';
import { WideContent } from './PreviewLayout';

// Fits the 78 characters of a TXT report's row. A monospaced character is 0.6 em wide.
const COLUMN_COUNT = 82;
const CHARACTER_WIDTH = TYPOGRAPHY.caption.fontSize * 0.6;

function renderLine({ item: line }: { item: string }): ReactElement {
  return (
    <AppText variant="caption" style={styles.line}>
      {line || ' '}
    </AppText>
  );
}

export function TextPreview({ uri }: { uri: string }): ReactNode {
  const data = useData();
  const fontScale = useFontScale();
  const linesQuery = useTask(uri, () => readTextLines(data, uri));
  return (
    <QueryView query={linesQuery}>
      {(lines) => (
        <WideContent width={COLUMN_COUNT * CHARACTER_WIDTH * fontScale + 2 * SPACING.lg}>
          <FlashList data={lines} renderItem={renderLine} contentContainerStyle={styles.list} />
        </WideContent>
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  list: { padding: SPACING.lg },
  line: { fontFamily: FONTS.mono },
});
