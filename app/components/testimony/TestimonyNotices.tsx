import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText, HEADER_FONT_SCALE } from '@/components/ui/AppText';
import { DetailLine } from '@/components/ui/DetailLine';
import { Icon } from '@/components/ui/Icon';
import type { Erratum } from '@/data/core/entities';
import type { PageLegend } from '@/data/core/transcriptText';
import type { LinePosition, LineRange } from '@/data/ranges/lineRange';
import { createStyles } from '@/design/theme';
import { SPACING } from '@/design/tokens';
import {
  findErratumSpans,
  formatCorrection,
  formatErratumLabel,
} from '@/features/testimony/errata';
import { loadTestimonyStatus, type TestimonyStatus } from '@/features/testimony/TestimonyStatus';
import { useQuery, useQueryValue } from '@/hooks/useQuery';
import { t } from '@/i18n';
import type { LineSpan } from './TestimonyLine';

export function useTestimonyStatus(transcriptId: string): TestimonyStatus | undefined {
  return useQueryValue(useQuery(loadTestimonyStatus, transcriptId));
}

/** Returns the spans that mark the corrected words of `line`, which is one of `lines`. */
export function getErratumLineSpans(
  errata: readonly Erratum[],
  lines: readonly (LinePosition & { text: string })[],
  { page, line }: LinePosition,
): LineSpan[] {
  return errata
    .flatMap((erratum) => findErratumSpans(erratum, lines) ?? [])
    .filter((span) => span.page === page && span.line === line)
    .map((span) => ({ ...span, kind: 'erratum' }));
}

interface LegendBadgeProps {
  legend: PageLegend;
  /** True if the legend covers only some of what the badge labels. */
  isPartial?: boolean;
}

/** It is one line of caption text high, so that it never changes the height of a page band. */
export function LegendBadge({ legend, isPartial = false }: LegendBadgeProps): ReactNode {
  const styles = useStyles();
  const level = t(`testimony.levels.${legend.level}`);
  return (
    <View style={styles.badge}>
      <Icon name="lock-closed-outline" size={12} color="warning" />
      <AppText
        variant="caption"
        color="warning"
        isSemibold
        numberOfLines={1}
        maxFontSizeMultiplier={HEADER_FONT_SCALE}
        style={styles.badgeText}
      >
        {isPartial ? t('testimony.restriction.inPart', { level }) : level}
      </AppText>
    </View>
  );
}

export function ErratumLine({
  erratum,
  isExpanded,
}: {
  erratum: Erratum;
  isExpanded?: boolean;
}): ReactNode {
  const text = `${formatErratumLabel(erratum)}: ${formatCorrection(erratum)}`;
  return <DetailLine icon="create-outline" color="warning" text={text} isExpanded={isExpanded} />;
}

/** The legend and the errata of a range, below a quotation of it on screen. */
export function TestimonyNotices({
  transcriptId,
  range,
}: {
  transcriptId: string;
  range: LineRange;
}): ReactNode {
  const styles = useStyles();
  const status = useTestimonyStatus(transcriptId);
  const legend = status?.getLegend(range);
  const errata = status?.findErrata(range) ?? [];
  if (!legend && errata.length === 0) return null;
  return (
    <View style={styles.notices}>
      {legend && <LegendBadge legend={legend} />}
      {errata.map((erratum) => (
        <ErratumLine key={erratum.id} erratum={erratum} />
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  badge: {
    flexShrink: 1,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: SPACING.xs,
    paddingHorizontal: 6,
    borderRadius: 6,
    backgroundColor: colors.warningTint,
  },
  badgeText: { flexShrink: 1 },
  notices: { gap: SPACING.xs, paddingVertical: SPACING.xs },
}));
