import { compact, uniq, uniqBy } from 'es-toolkit';
import { useCodingToast } from '@/components/issue-codes/useCodingToast';
import { useIssueCodePicker } from '@/components/issue-codes/useIssueCodePicker';
import type { Action } from '@/components/overlays/ActionSheet';
import { useDialogs } from '@/components/overlays/useDialogs';
import type { Transcript } from '@/data/core/entities';
import { formatCitation } from '@/data/ranges/lineRange';
import { listTranscripts } from '@/data/repositories/transcriptRepository';
import { createDesignations } from '@/features/annotations/designationActions';
import type { Finding } from '@/features/cite-check/checkBrief';
import { formatTranscriptLabel } from '@/features/transcripts/transcriptLabels';
import { useData } from '@/hooks/appContext';
import { useAction } from '@/hooks/useAction';
import { t } from '@/i18n';
import { useAppNavigation } from '@/navigation/routes';

interface FindingActions {
  hasRanges: boolean;
  codeAll: () => Promise<void>;
  openExcerpts: () => Promise<void>;
  openReport: () => void;
  /** Asks which transcript every citation with the source of `finding` means. */
  chooseSource: (finding: Finding) => Promise<void>;
}

export function useFindingActions(
  caseId: string,
  briefName: string,
  findings: readonly Finding[],
  onAnswer: (sourceKey: string, transcriptId: string | null) => void,
): FindingActions {
  const data = useData();
  const navigation = useAppNavigation();
  const { confirm, showActions, runWithProgress } = useDialogs();
  const pickIssueCode = useIssueCodePicker();
  const showCodingToast = useCodingToast();
  const citations = uniqBy(
    findings.flatMap(({ transcript, ranges }) =>
      ranges.map((range) => ({ transcriptId: transcript?.id ?? '', range })),
    ),
    ({ transcriptId, range }) => `${transcriptId} ${formatCitation(range)}`,
  );

  async function confirmIncomplete(): Promise<boolean> {
    const unusableCount = findings.filter(
      ({ transcript, status, ambiguousText }) =>
        !transcript || status === 'noLines' || ambiguousText !== null,
    ).length;
    const misplacedCount = findings.filter(({ status }) => status === 'elsewhere').length;
    const messages = compact([
      unusableCount > 0 && t('citeCheck.actions.unusable', { count: unusableCount }),
      misplacedCount > 0 && t('citeCheck.actions.misplaced', { count: misplacedCount }),
    ]);
    if (messages.length === 0) return true;
    return confirm({
      title: t('citeCheck.actions.incompleteTitle'),
      message: messages.join('\n\n'),
      confirmLabel: t('citeCheck.actions.continue'),
    });
  }

  return {
    hasRanges: citations.length > 0,
    codeAll: useAction(async () => {
      if (!(await confirmIncomplete())) return;
      const [firstId = null, ...otherIds] = uniq(citations.map(({ transcriptId }) => transcriptId));
      const issueCode = await pickIssueCode({
        title: t('citeCheck.actions.pickerTitle', { count: citations.length }),
        caseId,
        transcriptId: otherIds.length === 0 ? firstId : null,
      });
      if (!issueCode) return;
      const designations = await runWithProgress(
        { title: t('search.code.progress'), isCancellable: false },
        () =>
          createDesignations(
            data,
            citations.map((citation) => ({ ...citation, issueCodeId: issueCode.id })),
          ),
      );
      showCodingToast(issueCode, designations);
    }),
    openExcerpts: useAction(async () => {
      if (await confirmIncomplete())
        navigation.navigate('Excerpts', { caseId, title: briefName, citations });
    }),
    openReport: () =>
      navigation.navigate('ReportPreview', {
        kind: 'request',
        request: { type: 'citeCheck', caseId, briefName, findings },
      }),
    chooseSource: useAction(async ({ source, candidates, transcript: current }: Finding) => {
      const transcripts = await listTranscripts(data.database, caseId);
      const count = findings.filter((finding) => finding.source.key === source.key).length;

      function showChoices(choices: readonly Transcript[]): Promise<void> {
        return showActions({
          title: t(source.label ? 'citeCheck.source.title' : 'citeCheck.source.untitled', {
            source: source.label,
          }),
          subtitle: t('citeCheck.source.subtitle', { count }),
          actions: [
            ...choices.map((transcript): Action => ({
              label: formatTranscriptLabel(transcript),
              icon: transcript.id === current?.id ? 'checkmark' : 'document-text-outline',
              run: () => onAnswer(source.key, transcript.id),
            })),
            choices.length < transcripts.length && {
              label: t('citeCheck.source.another'),
              icon: 'list-outline',
              run: () => showChoices(transcripts),
            },
            {
              label: t('citeCheck.source.notTestimony'),
              icon: 'close-circle-outline',
              run: () => onAnswer(source.key, null),
            },
          ],
        });
      }

      await showChoices(candidates.length > 1 ? candidates : transcripts);
    }),
  };
}
