import { StackActions } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { usePackageTask } from '@/components/case-package/usePackageTask';
import { EmptyState } from '@/components/ui/EmptyState';
import { FooterBar, FooterButton } from '@/components/ui/FooterBar';
import { LoadingState, QueryView } from '@/components/ui/QueryView';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useTextSizeClass } from '@/components/ui/useTextSizeClass';
import { createStyles } from '@/design/theme';
import { applyMerge } from '@/features/merging/applyMerge';
import { summarizeMerge, type MergeSummary } from '@/features/merging/describeMerge';
import type { IncomingCase } from '@/features/merging/incomingCase';
import type { ChoicesById } from '@/features/merging/mergeFields';
import type { MergeResult } from '@/features/merging/mergeRecords';
import {
  computeMerge,
  DEFAULT_DECISIONS,
  planMerge,
  type MergePlan,
} from '@/features/merging/planMerge';
import { setLastMergeUndo } from '@/features/merging/undoMerge';
import { getOutcome, type ResolutionsById } from '@/features/transcript-replace/resolutions';
import { useData, useSettings } from '@/hooks/appContext';
import { useAction } from '@/hooks/useAction';
import { useOverlay } from '@/hooks/useOverlay';
import { useSubmit } from '@/hooks/useSubmit';
import { useTask } from '@/hooks/useTask';
import { useToast } from '@/hooks/useToast';
import { t } from '@/i18n';
import { useAppNavigation } from '@/navigation/routes';
import { ConflictRow } from './ConflictRow';
import { MergeOverview } from './MergeOverview';
import { MovedRangesSheet } from './MovedRangesSheet';

const EMPTY_STATE_ICONS = {
  upToDate: 'checkmark-circle-outline',
  nothingToMerge: 'remove-circle-outline',
  noConflicts: 'checkmark-circle-outline',
  rangesToPlace: 'swap-vertical-outline',
} as const;

/** The merge with the default for each conflict. */
interface Preview {
  plan: MergePlan;
  resolutions: ResolutionsById;
  result: MergeResult;
  summary: MergeSummary;
}

async function createPreview(
  plan: MergePlan,
  resolutions: ResolutionsById,
  signal?: AbortSignal,
): Promise<Preview> {
  const result = await computeMerge(plan, { ...DEFAULT_DECISIONS, resolutions }, signal);
  return { plan, resolutions, result, summary: await summarizeMerge(plan, result) };
}

export function MergePreview({
  caseId,
  incoming,
}: {
  caseId: string;
  incoming: IncomingCase;
}): ReactNode {
  const data = useData();
  const authorName = useSettings((state) => state.authorName);
  const task = useTask(caseId, async (signal) => {
    const plan = await planMerge(data, caseId, incoming, authorName, signal);
    return createPreview(plan, DEFAULT_DECISIONS.resolutions, signal);
  });
  if (task.isRunning) return <LoadingState message={t('merging.comparing')} />;
  return <QueryView query={task}>{(preview) => <MergeForm initialPreview={preview} />}</QueryView>;
}

function MergeForm({ initialPreview }: { initialPreview: Preview }): ReactNode {
  const styles = useStyles();
  const { isCompact } = useTextSizeClass();
  const data = useData();
  const navigation = useAppNavigation();
  const openOverlay = useOverlay();
  const { showToast } = useToast();
  const runPackageTask = usePackageTask();
  const [{ plan, resolutions, result, summary }, setPreview] = useState(initialPreview);
  const [choices, setChoices] = useState<ChoicesById>(new Map());
  const { conflicts } = result;
  const { changeCount: count } = summary;
  const undecidedCount = plan.movedRanges.filter(
    (item) => getOutcome(item, resolutions) === null,
  ).length;
  const isUpToDate = count === 0 && undecidedCount === 0;

  const reviewRanges = useAction(async () => {
    const newResolutions = await openOverlay<ResolutionsById>((close) => (
      <MovedRangesSheet
        movedRanges={plan.movedRanges}
        initialResolutions={resolutions}
        onClose={close}
      />
    ));
    if (!newResolutions || newResolutions === resolutions) return;
    setPreview(
      await runPackageTask(t('merging.comparing'), ({ signal }) =>
        createPreview(plan, newResolutions, signal),
      ),
    );
  });

  const { submit, isPending, errorMessage } = useSubmit(async () => {
    // The shown defaults are passed explicitly, since one choice can change the default of another.
    const shownChoices = new Map(
      conflicts.map(({ id, defaultChoice }) => [id, choices.get(id) ?? defaultChoice]),
    );
    // A file without changes is merged too, because its versions prevent later conflicts.
    const undo = await runPackageTask(t('merging.progress'), async (options) => {
      const decisions = { choices: shownChoices, resolutions };
      const finalResult =
        choices.size === 0 ? result : await computeMerge(plan, decisions, options.signal);
      return applyMerge(data, plan, finalResult, options);
    });
    // Without `target`, the top screen is replaced, which can be a file that was opened since.
    navigation.dispatch({
      ...StackActions.replace('CaseHome', { caseId: plan.caseId }),
      target: navigation.getState().key,
    });
    if (count === 0) return;
    setLastMergeUndo(data, plan.caseId, undo);
    showToast(t('merging.done', { count }), { undo });
  });

  const overview = (
    <MergeOverview
      plan={plan}
      summary={summary}
      undecidedCount={undecidedCount}
      onReviewRanges={reviewRanges}
    />
  );
  const hasOmissions = summary.sections.some(({ kind }) => kind === 'omitted');
  const upToDateKind = hasOmissions ? 'nothingToMerge' : 'upToDate';
  const pendingKind = undecidedCount > 0 ? 'rangesToPlace' : 'noConflicts';
  const emptyKind = isUpToDate ? upToDateKind : pendingKind;
  const emptyState = (
    <EmptyState
      icon={EMPTY_STATE_ICONS[emptyKind]}
      title={t(`merging.${emptyKind}.title`)}
      message={t(`merging.${emptyKind}.message`)}
    />
  );
  const conflictList = (
    <FlashList
      data={conflicts}
      extraData={choices}
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={
        <>
          {isCompact && overview}
          {conflicts.length > 0 && (
            <SectionHeader title={t('merging.conflicts.title')} count={conflicts.length} />
          )}
        </>
      }
      ListEmptyComponent={isUpToDate || undecidedCount > 0 ? emptyState : null}
      renderItem={({ item }) => (
        <ConflictRow
          conflict={item}
          choice={choices.get(item.id) ?? item.defaultChoice}
          authorName={
            item.theirEditId ? plan.getAuthor(item.theirEditId).name : t('merging.authors.unknown')
          }
          getTarget={summary.getTarget}
          onChoose={(choice) => setChoices((current) => new Map(current).set(item.id, choice))}
        />
      )}
    />
  );

  return (
    <>
      {isCompact ? (
        conflictList
      ) : (
        <View style={styles.columns}>
          <ScrollView style={styles.overviewColumn}>{overview}</ScrollView>
          <View style={styles.fill}>{conflicts.length > 0 ? conflictList : emptyState}</View>
        </View>
      )}
      <FooterBar
        status={
          undecidedCount > 0
            ? t('merging.moved.remaining', { count: undecidedCount })
            : isUpToDate
              ? undefined
              : t('merging.status')
        }
        errorMessage={errorMessage}
      >
        {undecidedCount > 0 ? (
          <FooterButton label={t('merging.moved.review')} onPress={() => reviewRanges()} />
        ) : (
          <FooterButton
            label={isUpToDate ? t('merging.upToDate.open') : t('merging.submit', { count })}
            isPending={isPending}
            onPress={() => submit()}
          />
        )}
      </FooterBar>
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  fill: { flex: 1 },
  columns: { flex: 1, flexDirection: 'row' },
  overviewColumn: { flex: 1, maxWidth: 440, borderRightWidth: 1, borderRightColor: colors.border },
}));
