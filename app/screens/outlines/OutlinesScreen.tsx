import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { useOutlineActions } from '@/components/outlines/useOutlineActions';
import { useOutlineForm } from '@/components/outlines/useOutlineForm';
import { getAnchor } from '@/components/overlays/Sheet';
import { useDialogs } from '@/components/overlays/useDialogs';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { FooterBar, FooterButton } from '@/components/ui/FooterBar';
import { Header } from '@/components/ui/Header';
import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import type { OutlineKind } from '@/data/core/outline';
import type { SqlReader } from '@/data/database/Database';
import { getCase } from '@/data/repositories/caseRepository';
import { listOutlineSummaries, type OutlineSummary } from '@/data/repositories/outlineRepository';
import { formatOutlineCounts } from '@/features/outlines/citationLabels';
import { useAction } from '@/hooks/useAction';
import { useQuery } from '@/hooks/useQuery';
import { t } from '@/i18n';
import { useAppNavigation, type ScreenProps } from '@/navigation/routes';

const KIND_ICONS: Record<OutlineKind, IconName> = {
  facts: 'list-outline',
  cross: 'chatbubbles-outline',
  chronology: 'calendar-outline',
};

async function loadOutlineList(
  sql: SqlReader,
  caseId: string,
): Promise<{ caseName: string; outlines: OutlineSummary[] }> {
  return {
    caseName: (await getCase(sql, caseId)).name,
    outlines: await listOutlineSummaries(sql, caseId),
  };
}

function OutlineSummaryRow({ outline }: { outline: OutlineSummary }): ReactNode {
  const navigation = useAppNavigation();
  const { showActions } = useDialogs();
  const listActions = useOutlineActions();
  return (
    <ListRow
      title={outline.title}
      subtitle={formatOutlineCounts(outline)}
      leading={<IconTile icon={KIND_ICONS[outline.kind]} />}
      onPress={() => navigation.navigate('Outline', { outlineId: outline.id })}
      onShowActions={(event) =>
        showActions({
          title: outline.title,
          anchor: getAnchor(event),
          actions: listActions(outline),
        })
      }
    />
  );
}

export function OutlinesScreen({ navigation, route }: ScreenProps<'Outlines'>): ReactNode {
  const { caseId } = route.params;
  const outlinesQuery = useQuery(loadOutlineList, caseId);
  const showOutlineForm = useOutlineForm();
  const addOutline = useAction(async () => {
    const outline = await showOutlineForm({ caseId });
    if (outline) navigation.navigate('Outline', { outlineId: outline.id });
  });
  const addProps = { label: t('outlines.newOutline'), icon: 'add', onPress: addOutline } as const;
  return (
    <Screen>
      <Header title={t('outlines.title')} subtitle={outlinesQuery.value?.caseName} />
      <QueryView query={outlinesQuery}>
        {({ outlines }) =>
          outlines.length === 0 ? (
            <EmptyState
              icon="list-outline"
              title={t('outlines.emptyTitle')}
              message={t('outlines.emptyMessage')}
            >
              <Button {...addProps} />
            </EmptyState>
          ) : (
            <>
              <FlashList
                data={outlines}
                keyExtractor={({ id }) => id}
                maintainVisibleContentPosition={{ disabled: true }}
                renderItem={({ item }) => <OutlineSummaryRow outline={item} />}
              />
              <FooterBar>
                <FooterButton {...addProps} />
              </FooterBar>
            </>
          )
        }
      </QueryView>
    </Screen>
  );
}
