import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { formatLinePosition } from '@/data/ranges/lineRange';
import { createStyles } from '@/design/theme';
import { RADIUS, ROW, SPACING } from '@/design/tokens';
import type { RecentReading } from '@/features/cases/loadCaseList';
import { formatDateAndVolume } from '@/features/transcripts/transcriptLabels';
import { t } from '@/i18n';
import { useAppNavigation } from '@/navigation/routes';

export function ReadingCard({ reading }: { reading: RecentReading }): ReactNode {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { transcript, caseName, position, lastPage, fraction, paragraphs } = reading;
  const { id: transcriptId, caseId, deponent } = transcript;
  const positionText = t('caseList.position', { position: formatLinePosition(position), lastPage });
  const source = `${caseName} · ${formatDateAndVolume(transcript)}`;

  function openReader(): void {
    // CaseHome is pushed first, so that Back from the Reader leads to it.
    navigation.navigate('CaseHome', { caseId });
    navigation.navigate('Reader', { transcriptId });
  }

  return (
    <Touchable
      aria-label={`${t('caseHome.continueReading', { deponent })}, ${source}, ${positionText}`}
      onPress={openReader}
      style={styles.card}
    >
      <View style={styles.titleRow}>
        <View style={styles.titles}>
          <AppText isSemibold numberOfLines={1}>
            {deponent}
          </AppText>
          <AppText variant="caption" color="textSecondary" numberOfLines={1}>
            {source}
          </AppText>
        </View>
        <View style={styles.position}>
          <AppText variant="secondary" isSemibold color="primary">
            {positionText}
          </AppText>
        </View>
      </View>
      <View style={styles.paragraphs}>
        {paragraphs.map(({ mark, text }, index) => {
          const color = mark.startsWith('Q') ? 'textSecondary' : 'text';
          return (
            <AppText key={index} color={color} numberOfLines={paragraphs.length === 1 ? 2 : 1}>
              <AppText isSemibold color={color}>
                {mark && `${mark}  `}
              </AppText>
              {text}
            </AppText>
          );
        })}
      </View>
      <View style={styles.track}>
        <View style={[styles.progress, { width: `${fraction * 100}%` }]} />
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ borders, colors }) => ({
  card: {
    ...borders.all,
    flex: 1,
    gap: SPACING.md,
    padding: SPACING.lg,
    borderRadius: RADIUS.overlay,
  },
  titleRow: { ...ROW, flexWrap: 'wrap', gap: SPACING.sm },
  titles: { flex: 1, minWidth: 140 },
  position: {
    paddingHorizontal: 10,
    paddingVertical: SPACING.xs,
    borderRadius: SPACING.sm,
    backgroundColor: colors.primaryTint,
  },
  paragraphs: { flexGrow: 1, gap: SPACING.xs },
  track: { height: 4, borderRadius: 2, backgroundColor: colors.border },
  progress: { height: 4, borderRadius: 2, backgroundColor: colors.primary },
}));
