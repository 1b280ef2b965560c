import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { NoteText } from '@/components/notes/NoteText';
import { useAddToOutline } from '@/components/outlines/useAddToOutline';
import { QuotationText } from '@/components/testimony/QuotationText';
import { useCopyTestimony } from '@/components/testimony/useCopyTestimony';
import { CompletenessNotice } from '@/components/trial/CompletenessNotice';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Touchable } from '@/components/ui/Touchable';
import type { Designation, Transcript } from '@/data/core/entities';
import { compareLinePositions, formatCitation } from '@/data/ranges/lineRange';
import { createStyles } from '@/design/theme';
import { SPACING, TOUCH_TARGET, TYPOGRAPHY } from '@/design/tokens';
import { loadWholeExchanges } from '@/features/issue-codes/loadIssueTestimony';
import { limitToOpeningPages } from '@/features/testimony/loadExcerpt';
import type { CompletenessFinding } from '@/features/trial-designations/checkCompleteness';
import { useAction } from '@/hooks/useAction';
import { useQueryValue, useTextQuery } from '@/hooks/useQuery';
import { t } from '@/i18n';
import { useAppNavigation } from '@/navigation/routes';

interface DesignationRowProps {
  transcript: Transcript;
  designation: Designation;
  color: string;
  finding?: CompletenessFinding;
  onFix: (findings: CompletenessFinding[]) => void;
}

/** A designation with its whole questions and answers. One of many pages starts collapsed. */
export function DesignationRow({
  transcript,
  designation,
  color,
  finding,
  onFix,
}: DesignationRowProps): ReactNode {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const copyTestimony = useAction(useCopyTestimony());
  const addToOutline = useAction(useAddToOutline());
  const { id, transcriptId, range, flagged, note } = designation;
  // An id and not a boolean, since the list recycles this component.
  const [expandedId, setExpandedId] = useState<string | null>(null);
  const shownRange = expandedId === id ? range : limitToOpeningPages(range);
  const quotation = useQueryValue(useTextQuery(loadWholeExchanges, transcriptId, shownRange));
  const citation = formatCitation(range);
  const openReader = (): void => navigation.navigate('Reader', { transcriptId, range });
  return (
    <View style={styles.row}>
      <View style={[styles.bar, { backgroundColor: color }]} />
      <View style={styles.texts}>
        <View style={styles.titleRow}>
          <Touchable
            aria-label={flagged ? `${citation}, ${t('issueCodes.testimony.flagged')}` : citation}
            feedback="fade"
            onPress={openReader}
            style={styles.title}
          >
            <AppText isSemibold color="primary">
              {citation}
            </AppText>
            {flagged && <Icon name="flag" size={14} color="warning" />}
          </Touchable>
          <IconButton
            icon="copy-outline"
            size={20}
            color="textSecondary"
            label={t('outlines.issue.copyOne', { citation })}
            onPress={() => copyTestimony([{ transcript, range }])}
          />
          <IconButton
            icon="list-outline"
            size={20}
            color="textSecondary"
            label={t('outlines.issue.addOne', { citation })}
            onPress={() => addToOutline(designation, note)}
          />
        </View>
        <Touchable feedback="fade" onPress={openReader} style={styles.quotation}>
          {quotation && (
            <QuotationText
              quotation={quotation}
              focusRange={range}
              fontSize={TYPOGRAPHY.body.fontSize}
            />
          )}
        </Touchable>
        {compareLinePositions(shownRange.end, range.end) < 0 && (
          <Button
            label={t('outlines.show.showAll')}
            variant="plain"
            onPress={() => setExpandedId(id)}
          />
        )}
        {finding && (
          <CompletenessNotice
            finding={finding}
            onFix={() => onFix([finding])}
            style={styles.notice}
          />
        )}
        {note !== null && (
          <View style={styles.note}>
            <Icon name="chatbox" size={13} color="primary" />
            <AppText variant="secondary" style={styles.noteText}>
              <NoteText note={{ ...designation, text: note }} />
            </AppText>
          </View>
        )}
      </View>
    </View>
  );
}

/** About 110 characters. Longer lines are hard to follow. */
const MAX_TEXT_WIDTH = 760;

const useStyles = createStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  bar: { width: 4, marginTop: SPACING.md, borderRadius: 2 },
  texts: { flex: 1 },
  titleRow: { flexDirection: 'row', marginRight: -SPACING.md },
  title: {
    flex: 1,
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  quotation: { minHeight: TOUCH_TARGET, maxWidth: MAX_TEXT_WIDTH },
  note: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.sm, paddingTop: SPACING.sm },
  notice: { marginTop: SPACING.sm, maxWidth: MAX_TEXT_WIDTH },
  noteText: { flex: 1, maxWidth: MAX_TEXT_WIDTH },
}));
