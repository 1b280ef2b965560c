import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { getAnchor } from '@/components/overlays/Sheet';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Icon, type IconName } from '@/components/ui/Icon';
import { ExaminationSheet } from '@/components/witnesses/ExaminationSheet';
import type { Examination, Transcript, Witness } from '@/data/core/entities';
import { formatCitation } from '@/data/ranges/lineRange';
import { createStyles } from '@/design/theme';
import { getTint, ROW, SPACING } from '@/design/tokens';
import type { CaseOverview } from '@/features/cases/loadCaseOverview';
import { listUnnamedExaminations } from '@/features/witnesses/examinationActions';
import { findSimilarWitnesses } from '@/features/witnesses/findSimilarWitnesses';
import { keepWitnessesApart } from '@/features/witnesses/witnessActions';
import { useData } from '@/hooks/appContext';
import { useAction } from '@/hooks/useAction';
import { useOverlay } from '@/hooks/useOverlay';
import { useToast } from '@/hooks/useToast';
import { t } from '@/i18n';
import { useWitnessActions } from '@/screens/case-home/hooks/useWitnessActions';

interface BannerProps {
  icon: IconName;
  message: ReactNode;
  /** The number of questions of this kind, of which the banner shows the first. */
  questionCount: number;
  /** Buttons. */
  children: ReactNode;
}

function Banner({ icon, message, questionCount, children }: BannerProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.banner}>
      <View style={styles.question}>
        <Icon name={icon} size={20} color="warning" />
        <AppText style={styles.message}>
          {message}
          {questionCount > 1 && ` ${t('witnesses.questionCount', { questionCount })}`}
        </AppText>
      </View>
      <View style={styles.buttons}>{children}</View>
    </View>
  );
}

/** Asks whether two similar names are one witness, and who testified where no heading says. */
export function WitnessQuestions({ overview }: { overview: CaseOverview }): ReactNode {
  const data = useData();
  const openOverlay = useOverlay();
  const { showToast } = useToast();
  const { promptToCombine } = useWitnessActions(overview);
  const pairs = useMemo(() => findSimilarWitnesses(overview.witnesses), [overview.witnesses]);
  const unnamedParts = overview.transcripts.flatMap((transcript) =>
    listUnnamedExaminations(transcript).map((examination) => ({ transcript, examination })),
  );
  const [pair] = pairs;
  const [unnamedPart] = unnamedParts;

  const markAsDistinct = useAction(async (first: Witness, second: Witness) => {
    showToast(t('witnesses.keptApart'), { undo: await keepWitnessesApart(data, first, second) });
  });
  const showExaminationForm = useAction((transcript: Transcript, examination: Examination) =>
    openOverlay((close) => (
      <ExaminationSheet transcript={transcript} examination={examination} onClose={close} />
    )),
  );

  return (
    <>
      {pair && (
        <Banner
          icon="people-outline"
          questionCount={pairs.length}
          message={
            <>
              <AppText isSemibold>{pair[0].name}</AppText>
              {t('witnesses.similar.between')}
              <AppText isSemibold>{pair[1].name}</AppText>
              {t('witnesses.similar.after')}
            </>
          }
        >
          <Button
            label={t('witnesses.keepApart')}
            variant="plain"
            onPress={() => markAsDistinct(...pair)}
          />
          <Button
            label={t('witnesses.combine.confirm')}
            variant="plain"
            onPress={(event) => void promptToCombine(...pair, getAnchor(event))}
          />
        </Banner>
      )}
      {unnamedPart && (
        <Banner
          icon="help-circle-outline"
          questionCount={unnamedParts.length}
          message={t('witnesses.unnamedQuestion', {
            citation: formatCitation(unnamedPart.examination.range),
            transcript: unnamedPart.transcript.deponent,
          })}
        >
          <Button
            label={t('witnesses.nameWitness')}
            variant="plain"
            onPress={() => showExaminationForm(unnamedPart.transcript, unnamedPart.examination)}
          />
        </Banner>
      )}
    </>
  );
}

const useStyles = createStyles(({ borders, colors }) => ({
  banner: {
    ...ROW,
    ...borders.bottom,
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    paddingLeft: SPACING.lg,
    backgroundColor: getTint(colors.warning, 0.06),
  },
  question: {
    ...ROW,
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 300,
    gap: SPACING.md,
    paddingVertical: SPACING.sm,
    paddingRight: SPACING.lg,
  },
  message: { flex: 1 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, justifyContent: 'flex-end' },
}));
