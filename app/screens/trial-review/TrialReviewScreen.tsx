import { useState, type ReactNode } from 'react';
import { FooterBar, FooterButton } from '@/components/ui/FooterBar';
import { Header } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { EmptySet } from '@/components/trial/EmptySet';
import { formatCitation } from '@/data/ranges/lineRange';
import { formatTranscriptLabel } from '@/features/transcripts/transcriptLabels';
import { loadTrialSet, type SetItem } from '@/features/trial-designations/loadTrialSet';
import { useQuery } from '@/hooks/useQuery';
import { t } from '@/i18n';
import type { ScreenProps } from '@/navigation/routes';
import { ReviewBody } from './components/ReviewBody';

/** Returns all `items` if none of `designationIds` remains, since the set is then not empty. */
function selectItems(items: SetItem[], designationIds: readonly string[] = []): SetItem[] {
  const ids = new Set(designationIds);
  const selectedItems = items.filter(({ designation }) => ids.has(designation.id));
  return selectedItems.length > 0 ? selectedItems : items;
}

export function TrialReviewScreen({ navigation, route }: ScreenProps<'TrialReview'>): ReactNode {
  const { issueCodeId, designationIds } = route.params;
  const setQuery = useQuery(loadTrialSet, issueCodeId);
  // `id` finds the designation after Extend has changed its order, and `index` applies if it is deleted.
  const [cursor, setCursor] = useState({ id: route.params.designationId, index: 0 });
  const items = selectItems(setQuery.value?.items ?? [], designationIds);
  const foundIndex = items.findIndex(({ designation }) => designation.id === cursor.id);
  const index = foundIndex >= 0 ? foundIndex : Math.min(cursor.index, items.length - 1);
  const item = items[index];
  if (item && (item.designation.id !== cursor.id || index !== cursor.index)) {
    setCursor({ id: item.designation.id, index });
  }
  const moveCursor = (step: number): void =>
    setCursor({ id: items[index + step]?.designation.id, index: index + step });
  const isLast = index === items.length - 1;

  const navigationBar = (
    <FooterBar>
      <FooterButton
        variant="secondary"
        icon="arrow-up"
        label={t('trial.review.previous')}
        disabled={index === 0}
        onPress={() => moveCursor(-1)}
      />
      <FooterButton
        icon={isLast ? 'checkmark' : 'arrow-down'}
        label={isLast ? t('common.done') : t('trial.review.next')}
        onPress={() => (isLast ? navigation.goBack() : moveCursor(1))}
      />
    </FooterBar>
  );

  return (
    <Screen>
      {item ? (
        <Header
          title={t('trial.review.position', {
            citation: formatCitation(item.designation.range),
            number: index + 1,
            total: items.length,
          })}
          subtitle={formatTranscriptLabel(item.transcript)}
        >
          <IconButton
            icon="book-outline"
            label={t('trial.set.openInTranscript')}
            onPress={() =>
              navigation.navigate('Reader', {
                transcriptId: item.transcript.id,
                range: item.designation.range,
              })
            }
          />
        </Header>
      ) : (
        <Header title={t('trial.set.review')} />
      )}
      <QueryView query={setQuery}>
        {({ issueCode }) =>
          item ? (
            <ReviewBody set={issueCode} item={item} navigationBar={navigationBar} />
          ) : (
            <EmptySet issueCodeId={issueCodeId} />
          )
        }
      </QueryView>
    </Screen>
  );
}
