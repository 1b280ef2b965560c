import type { GestureResponderEvent } from 'react-native';
import { getAnchor, type Anchor } from '@/components/overlays/Sheet';
import { useDialogs } from '@/components/overlays/useDialogs';
import type { Witness } from '@/data/core/entities';
import { isInScope } from '@/data/core/scope';
import type { CaseOverview } from '@/features/cases/loadCaseOverview';
import { combineWitnesses } from '@/features/witnesses/witnessActions';
import { useData } from '@/hooks/appContext';
import { useOverlay } from '@/hooks/useOverlay';
import { useToast } from '@/hooks/useToast';
import { t } from '@/i18n';
import { useAppNavigation } from '@/navigation/routes';
import {
  RenameWitnessSheet,
  SeparateWitnessSheet,
  WitnessChoiceSheet,
} from '@/screens/case-home/components/WitnessSheets';

interface WitnessActions {
  showWitnessActions: (witness: Witness, event: GestureResponderEvent) => Promise<void>;
  /** Asks which of the two names to keep, and combines the witnesses under it. */
  promptToCombine: (first: Witness, second: Witness, anchor?: Anchor) => Promise<void>;
}

export function useWitnessActions({ witnesses, transcripts }: CaseOverview): WitnessActions {
  const data = useData();
  const navigation = useAppNavigation();
  const openOverlay = useOverlay();
  const { showActions } = useDialogs();
  const { showToast } = useToast();

  function promptToCombine(first: Witness, second: Witness, anchor?: Anchor): Promise<void> {
    const pairs = [
      [first, second],
      [second, first],
    ] as const;
    return showActions({
      title: t('witnesses.combine.nameTitle'),
      anchor,
      actions: pairs.map(([targetWitness, sourceWitness]) => ({
        label: targetWitness.name,
        icon: 'person-outline',
        run: async () => {
          const undo = await combineWitnesses(data, targetWitness, sourceWitness);
          showToast(t('witnesses.combine.done', { name: targetWitness.name }), { undo });
        },
      })),
    });
  }

  async function chooseAndCombine(witness: Witness): Promise<void> {
    const otherWitnesses = witnesses.filter(({ id }) => id !== witness.id);
    const otherWitness = await openOverlay<Witness>((close) => (
      <WitnessChoiceSheet witness={witness} otherWitnesses={otherWitnesses} onClose={close} />
    ));
    if (otherWitness) await promptToCombine(witness, otherWitness);
  }

  function showWitnessActions(witness: Witness, event: GestureResponderEvent): Promise<void> {
    const { caseId } = witness;
    const scope = { kind: 'witness', witnessId: witness.id } as const;
    const witnessTranscripts = transcripts.filter((transcript) => isInScope(transcript, scope));
    return showActions({
      title: witness.name,
      subtitle: t('common.transcriptCount', { count: witnessTranscripts.length }),
      anchor: getAnchor(event),
      actions: [
        {
          label: t('witnesses.search'),
          icon: 'search-outline',
          run: () => navigation.navigate('Search', { caseId, scope }),
        },
        {
          label: t('caseHome.transcript.report'),
          icon: 'reader-outline',
          run: () => navigation.navigate('Reports', { caseId, scope }),
        },
        {
          label: t('witnesses.rename.action'),
          icon: 'pencil-outline',
          run: () =>
            openOverlay((close) => <RenameWitnessSheet witness={witness} onClose={close} />),
        },
        witnesses.length > 1 && {
          label: t('witnesses.combine.action'),
          icon: 'git-merge-outline',
          run: () => chooseAndCombine(witness),
        },
        witnessTranscripts.length > 1 && {
          label: t('witnesses.separate.action'),
          icon: 'git-branch-outline',
          run: () =>
            openOverlay((close) => (
              <SeparateWitnessSheet
                witness={witness}
                transcripts={witnessTranscripts}
                onClose={close}
              />
            )),
        },
      ],
    });
  }

  return { showWitnessActions, promptToCombine };
}
