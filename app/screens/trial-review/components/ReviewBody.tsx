import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { FooterBar, FooterButton } from '@/components/ui/FooterBar';
import type { IssueCode } from '@/data/core/entities';
import { formatCitation } from '@/data/ranges/lineRange';
import { createStyles } from '@/design/theme';
import { SPACING } from '@/design/tokens';
import { useSizeClass } from '@/design/useSizeClass';
import type { SetItem } from '@/features/trial-designations/loadTrialSet';
import { t } from '@/i18n';
import { useCounterDesignation } from '@/screens/trial-review/hooks/useCounterDesignation';
import { ReviewPanel } from './ReviewPanel';
import { TestimonyPane } from './TestimonyPane';

/** Limits the hint's font scale, since its height is taken from the testimony list. */
const HINT_FONT_SCALE = 1.2;

interface ReviewBodyProps {
  set: IssueCode;
  item: SetItem;
  /** The Previous and Next bar, which a selection replaces. */
  navigationBar: ReactNode;
}

export function ReviewBody({ set, item, navigationBar }: ReviewBodyProps): ReactNode {
  const styles = useStyles();
  const { isCompact } = useSizeClass();
  const { designation, counters, answered } = item;
  const counter = useCounterDesignation(set, designation);
  const { selectedRange } = counter;
  const marks = [{ id: designation.id, range: designation.range, set }, ...counters, ...answered];

  const footer = selectedRange ? (
    <FooterBar>
      <FooterButton
        variant="secondary"
        label={t('common.cancel')}
        onPress={() => counter.selectRange(null)}
      />
      <FooterButton
        label={t('trial.review.counterRange', { citation: formatCitation(selectedRange) })}
        onPress={() => counter.addSelectedCounter()}
      />
    </FooterBar>
  ) : (
    navigationBar
  );

  return (
    <View style={[styles.body, !isCompact && styles.columns]}>
      <View style={styles.body}>
        <TestimonyPane
          key={designation.id}
          transcriptId={designation.transcriptId}
          range={designation.range}
          marks={marks}
          selectedRange={selectedRange}
          onSelect={counter.selectRange}
        />
        <AppText
          variant="caption"
          color="textSecondary"
          maxFontSizeMultiplier={HINT_FONT_SCALE}
          style={styles.hint}
        >
          {t('trial.review.counterHint')}
        </AppText>
      </View>
      <View style={isCompact ? styles.bottomPanel : styles.sidePanel}>
        {/* The key returns the panel to its top for each designation. */}
        <ScrollView key={designation.id}>
          <ReviewPanel item={item} counter={counter} />
        </ScrollView>
        {footer}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  body: { flex: 1 },
  columns: { flexDirection: 'row' },
  bottomPanel: { height: '46%', borderTopWidth: 1, borderTopColor: colors.border },
  sidePanel: { width: '45%', maxWidth: 400, borderLeftWidth: 1, borderLeftColor: colors.border },
  hint: {
    padding: SPACING.xs,
    textAlign: 'center',
    backgroundColor: colors.surface,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
