import { FlashList } from '@shopify/flash-list';
import { countBy, uniq } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { FooterBar, FooterButton } from '@/components/ui/FooterBar';
import { QueryView } from '@/components/ui/QueryView';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { FilterBar } from '@/components/trial/FilterBar';
import { useCompleteness } from '@/components/trial/useCompleteness';
import type { Transcript } from '@/data/core/entities';
import { formatDateAndVolume } from '@/features/transcripts/transcriptLabels';
import type { SetItem, TrialSetContents } from '@/features/trial-designations/loadTrialSet';
import { loadRecordings } from '@/features/video/recordings';
import { useQuery, useQueryValue } from '@/hooks/useQuery';
import { t } from '@/i18n';
import { useAppNavigation } from '@/navigation/routes';
import { RunTimeBar } from './RunTimeBar';
import { SetRow } from './SetRow';

const FILTERS = ['all', 'objected', 'incomplete'] as const;
type Filter = (typeof FILTERS)[number];

type ListItem = SetItem | { transcript: Transcript; count: number };

function addHeaders(items: readonly SetItem[]): ListItem[] {
  const countByTranscriptId = countBy(items, ({ transcript }) => transcript.id);
  return items.flatMap((item, index): ListItem[] => {
    const { transcript } = item;
    if (transcript.id === items[index - 1]?.transcript.id) return [item];
    return [{ transcript, count: countByTranscriptId[transcript.id] ?? 0 }, item];
  });
}

export function SetList({ issueCode, items }: TrialSetContents): ReactNode {
  const navigation = useAppNavigation();
  const [filter, setFilter] = useState<Filter>('all');
  const { query, getFinding, applyFixes } = useCompleteness(issueCode.id, null);
  const transcriptIds = uniq(items.map(({ transcript }) => transcript.id));
  const recordings = useQueryValue(useQuery(loadRecordings, transcriptIds));
  const itemsByFilter: Record<Filter, SetItem[]> = {
    all: items,
    objected: items.filter(({ designation }) => designation.objections.length > 0),
    incomplete: items.filter(({ designation }) => getFinding(designation)),
  };
  const visibleItems = itemsByFilter[filter];

  const filterOptions = FILTERS.map((value) => ({
    value,
    label: t(`trial.set.filters.${value}`),
    count: value === 'incomplete' && !query.value ? null : itemsByFilter[value].length,
  }));

  /** Passes the ids of `visibleItems`, so that Review keeps a designation whose objection is removed. */
  function openReview(designationId?: string): void {
    const designationIds =
      filter === 'all' ? undefined : visibleItems.map(({ designation }) => designation.id);
    navigation.navigate('TrialReview', {
      issueCodeId: issueCode.id,
      designationId,
      designationIds,
    });
  }

  function renderItem({ item }: { item: ListItem }): ReactNode {
    if ('designation' in item) {
      return (
        <SetRow
          item={item}
          recording={recordings?.get(item.transcript.id)}
          onReview={openReview}
          finding={getFinding(item.designation)}
          onFix={applyFixes}
        />
      );
    }
    const { transcript, count } = item;
    return (
      <SectionHeader
        title={transcript.deponent}
        detail={formatDateAndVolume(transcript)}
        count={count}
      />
    );
  }

  function renderList(): ReactNode {
    if (visibleItems.length === 0 && filter !== 'all') {
      return (
        <EmptyState
          icon={filter === 'objected' ? 'hand-left-outline' : 'checkmark-done-outline'}
          title={t(`trial.set.empty.${filter}.title`)}
          message={t(`trial.set.empty.${filter}.message`)}
        />
      );
    }
    return (
      <FlashList
        key={filter}
        data={addHeaders(visibleItems)}
        keyExtractor={(item) => ('designation' in item ? item.designation : item.transcript).id}
        getItemType={(item) => ('designation' in item ? 'designation' : 'transcript')}
        renderItem={(info) => <>{renderItem(info)}</>}
        maintainVisibleContentPosition={{ disabled: true }}
      />
    );
  }

  return (
    <>
      <FilterBar options={filterOptions} value={filter} onChange={setFilter} />
      <RunTimeBar issueCode={issueCode} />
      {filter === 'incomplete' ? <QueryView query={query}>{renderList}</QueryView> : renderList()}
      <FooterBar>
        {filter === 'incomplete' && visibleItems.length > 1 ? (
          <FooterButton
            variant="secondary"
            icon="expand-outline"
            label={t('trial.completeness.fixAll', { total: visibleItems.length })}
            onPress={() =>
              applyFixes(visibleItems.flatMap(({ designation }) => getFinding(designation) ?? []))
            }
          />
        ) : (
          <FooterButton
            variant="secondary"
            icon="share-outline"
            label={t('trial.set.export')}
            onPress={() =>
              navigation.navigate('TrialExport', {
                caseId: issueCode.caseId,
                issueCodeId: issueCode.id,
              })
            }
          />
        )}
        <FooterButton
          icon="hand-left-outline"
          label={t('trial.set.review')}
          onPress={() => openReview()}
        />
      </FooterBar>
    </>
  );
}
