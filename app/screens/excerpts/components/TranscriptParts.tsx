import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { TextField } from '@/components/ui/TextField';
import { createStyles } from '@/design/theme';
import { SPACING } from '@/design/tokens';
import {
  listExcerptPages,
  type ExcerptCitation,
  type ExcerptParts,
  type ExcerptSource,
} from '@/features/excerpts/excerptSources';
import { formatTranscriptLabel } from '@/features/transcripts/transcriptLabels';
import { t } from '@/i18n';
import { SheetField } from './SheetField';

// Text of this length fits the slip sheet even in full-width characters.
const MAX_SLIP_SHEET_LENGTH = 80;

interface TranscriptPartsProps {
  source: ExcerptSource;
  citations: readonly ExcerptCitation[];
  contextPageCount: number;
  parts: ExcerptParts;
  onChange: (parts: ExcerptParts) => void;
}

/** `5, 7–9` */
function formatPageList(pages: readonly number[]): string {
  return pages
    .map((page, index) => {
      if (pages[index - 1] !== page - 1) return index === 0 ? `${page}` : `, ${page}`;
      return pages[index + 1] === page + 1 ? '' : `–${page}`;
    })
    .join('');
}

/** Shows the filed pages of one transcript, with fields for its slip sheet, caption and certificate. */
export function TranscriptParts({
  source: { transcript, numbering, firstSheets, lastSheets, proposedParts },
  citations,
  contextPageCount,
  parts,
  onChange,
}: TranscriptPartsProps): ReactNode {
  const styles = useStyles();
  const pages = useMemo(
    () =>
      listExcerptPages(
        numbering,
        citations.map(({ range }) => range),
        contextPageCount,
      ),
    [numbering, citations, contextPageCount],
  );
  return (
    <View style={styles.section}>
      <View>
        <AppText isSemibold role="heading">
          {formatTranscriptLabel(transcript)}
        </AppText>
        <AppText variant="secondary" color="textSecondary" numberOfLines={4}>
          {t('excerpts.pages', { count: pages.length, pages: formatPageList(pages) })}
        </AppText>
      </View>
      <TextField
        label={t('excerpts.slipSheet')}
        placeholder={t('excerpts.slipSheetPlaceholder')}
        value={parts.slipSheetText}
        maxLength={MAX_SLIP_SHEET_LENGTH}
        autoCapitalize="words"
        autoCorrect={false}
        onChangeText={(slipSheetText) => onChange({ ...parts, slipSheetText })}
      />
      <SheetField
        kind="caption"
        sheets={firstSheets}
        isProposed={proposedParts.captionSheetIds.length > 0}
        selectedIds={parts.captionSheetIds}
        onChange={(captionSheetIds) => onChange({ ...parts, captionSheetIds })}
      />
      <SheetField
        kind="certificate"
        sheets={lastSheets}
        isProposed={proposedParts.certificateSheetIds.length > 0}
        selectedIds={parts.certificateSheetIds}
        onChange={(certificateSheetIds) => onChange({ ...parts, certificateSheetIds })}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  section: {
    gap: SPACING.md,
    paddingTop: SPACING.lg,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
