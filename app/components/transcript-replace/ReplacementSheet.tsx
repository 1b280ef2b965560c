import { FlashList } from '@shopify/flash-list';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { ReplacedVersion } from '@/data/repositories/replacedVersionRepository';
import { SPACING } from '@/design/tokens';
import type { Alignment } from '@/features/transcript-replace/Alignment';
import { applyReplacement } from '@/features/transcript-replace/applyReplacement';
import type { RecordMatch, ReplacementPlan } from '@/features/transcript-replace/planReplacement';
import {
  getOutcome,
  needsReview,
  withResolution,
  type ResolutionsById,
} from '@/features/transcript-replace/resolutions';
import { formatTranscriptLabel } from '@/features/transcripts/transcriptLabels';
import { useData } from '@/hooks/appContext';
import { useSubmit } from '@/hooks/useSubmit';
import { t } from '@/i18n';
import { Button } from '@/components/ui/Button';
import { FooterBar, FooterButton } from '@/components/ui/FooterBar';
import { Sheet } from '@/components/overlays/Sheet';
import { useDialogs, useGuardedDismiss } from '@/components/overlays/useDialogs';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { MatchRow } from './MatchRow';
import { ReplacementSummary } from './ReplacementSummary';

interface ReplacementSheetProps {
  plan: ReplacementPlan;
  alignment: Alignment;
  onClose: (replacedVersion?: ReplacedVersion) => void;
}

type ListItem =
  RecordMatch | { section: 'review' | 'reworded'; count: number } | 'useAllSuggestions';

/** The preview of a replacement, in which the user decides on each range that is not certain. */
export function ReplacementSheet({ plan, alignment, onClose }: ReplacementSheetProps): ReactNode {
  const data = useData();
  const { runWithProgress } = useDialogs();
  const [resolutions, setResolutions] = useState<ResolutionsById>(new Map());
  const mode = plan.source.kind;
  const items = useMemo(() => getListItems(plan.matches, alignment.isRelated), [plan, alignment]);
  const undecidedMatches = plan.matches.filter((item) => getOutcome(item, resolutions) === null);
  const suggestions = undecidedMatches.flatMap(({ record, match }) =>
    match.range ? [[record.id, match.range] as const] : [],
  );

  const { submit, errorMessage } = useSubmit(async () => {
    onClose(
      await runWithProgress({ title: t(`replace.${mode}.saving`), isCancellable: false }, () =>
        applyReplacement(data, plan, resolutions),
      ),
    );
  });
  const dismiss = useGuardedDismiss(resolutions.size > 0, onClose);

  function renderItem({ item }: { item: ListItem }): ReactNode {
    if (item === 'useAllSuggestions') {
      if (suggestions.length === 0) return null;
      return (
        <Button
          variant="plain"
          icon="checkmark-done-outline"
          label={t('replace.useAllSuggestions', { count: suggestions.length })}
          onPress={() => setResolutions((current) => new Map([...current, ...suggestions]))}
          style={styles.useAll}
        />
      );
    }
    if ('section' in item) {
      return (
        <SectionHeader
          title={t(`replace.sections.${item.section}`)}
          detail={t(`replace.sections.${item.section}Detail`)}
          count={item.count}
        />
      );
    }
    return (
      <MatchRow
        item={item}
        alignment={alignment}
        newVersionLabel={t(`replace.${mode}.versionLabel`)}
        resolution={resolutions.get(item.record.id) ?? null}
        onResolve={(resolution) =>
          setResolutions((current) => withResolution(current, item, resolution))
        }
      />
    );
  }

  const summary = <ReplacementSummary plan={plan} isRelated={alignment.isRelated} />;
  return (
    <Sheet
      title={t(`replace.${mode}.title`)}
      subtitle={formatTranscriptLabel(plan.transcript)}
      size={items.length === 0 ? 'content' : 'full'}
      width={items.length === 0 ? 560 : 820}
      onDismiss={dismiss}
      dismissesOnOutsideTap={false}
      footer={
        <FooterBar
          status={getStatus(undecidedMatches.length, resolutions) ?? t(`replace.${mode}.ready`)}
          errorMessage={errorMessage}
        >
          <FooterButton variant="secondary" label={t('common.cancel')} onPress={() => dismiss()} />
          <FooterButton
            label={t(`replace.${mode}.confirm`)}
            disabled={undecidedMatches.length > 0}
            onPress={() => submit()}
          />
        </FooterBar>
      }
    >
      {items.length === 0 ? (
        summary
      ) : (
        <FlashList
          data={items}
          extraData={resolutions}
          renderItem={(info) => <>{renderItem(info)}</>}
          getItemType={getItemType}
          ListHeaderComponent={summary}
          maintainVisibleContentPosition={{ disabled: true }}
        />
      )}
    </Sheet>
  );
}

function getListItems(matches: readonly RecordMatch[], isRelated: boolean): ListItem[] {
  const matchesToReview = matches.filter(needsReview);
  const rewordedMatches = matches.filter(({ match }) => match.kind === 'reworded');
  // The button follows the suggestions, so that it is reached by scrolling past them.
  const offersUseAll = isRelated && matchesToReview.filter(({ match }) => match.range).length > 1;
  return [
    ...(matchesToReview.length > 0
      ? [{ section: 'review' as const, count: matchesToReview.length }, ...matchesToReview]
      : []),
    ...(offersUseAll ? ['useAllSuggestions' as const] : []),
    ...(rewordedMatches.length > 0
      ? [{ section: 'reworded' as const, count: rewordedMatches.length }, ...rewordedMatches]
      : []),
  ];
}

function getItemType(item: ListItem): string {
  if (item === 'useAllSuggestions') return item;
  return 'section' in item ? 'section' : 'match';
}

function getStatus(undecidedCount: number, resolutions: ResolutionsById): string | null {
  if (undecidedCount > 0) return t('replace.status.remaining', { count: undecidedCount });
  const deletedCount = [...resolutions.values()].filter(
    (resolution) => resolution === 'delete',
  ).length;
  return deletedCount > 0 ? t('replace.status.deleting', { count: deletedCount }) : null;
}

const styles = StyleSheet.create({
  useAll: { margin: SPACING.sm },
});
