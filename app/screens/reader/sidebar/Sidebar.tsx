import { FlashList } from '@shopify/flash-list';
import { xor } from 'es-toolkit';
import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ButtonGroup } from '@/components/ui/ButtonGroup';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { ColorDot } from '@/components/ui/ColorDot';
import { EmptyState } from '@/components/ui/EmptyState';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { createStyles } from '@/design/theme';
import { SPACING } from '@/design/tokens';
import { countByIssueCode } from '@/features/annotations/annotationFilters';
import { t } from '@/i18n';
import { ErratumSummary } from '@/screens/reader/components/ErratumItem';
import type { SidebarTab } from '@/screens/reader/stores/panelStore';
import {
  useContent,
  useJumpToRange,
  usePanels,
  useReaderStores,
} from '@/screens/reader/stores/readerStores';
import { AnnotationList } from './AnnotationList';

const TABS: readonly SidebarTab[] = ['designations', 'notes', 'codes', 'errata'];

/** The codes that the transcript uses. Checked ones filter the other tabs and the slider's marks. */
function CodeFilterList(): ReactNode {
  const styles = useStyles();
  const { panels } = useReaderStores();
  const designations = useContent((content) => content.designations);
  const filterCodeIds = usePanels((state) => state.filterCodeIds);
  const usages = useMemo(() => countByIssueCode(designations), [designations]);

  if (usages.length === 0) {
    return (
      <EmptyState
        icon="pricetags-outline"
        title={t('reader.sidebar.empty.codes.title')}
        message={t('reader.sidebar.empty.codes.message')}
      />
    );
  }
  return (
    <FlashList
      data={usages}
      keyExtractor={({ issueCode }) => issueCode.id}
      ListFooterComponent={
        <AppText variant="caption" color="textSecondary" style={styles.filterHint}>
          {t('reader.sidebar.filterHint')}
        </AppText>
      }
      renderItem={({ item: { issueCode, designationCount } }) => (
        <ChoiceRow
          title={issueCode.name}
          aria-label={`${issueCode.name}, ${t('common.designationCount', { count: designationCount })}`}
          isChecked={filterCodeIds.includes(issueCode.id)}
          leading={<ColorDot color={issueCode.color} />}
          trailing={
            <AppText variant="secondary" color="textSecondary">
              {designationCount}
            </AppText>
          }
          onPress={() => panels.setState({ filterCodeIds: xor(filterCodeIds, [issueCode.id]) })}
        />
      )}
    />
  );
}

function ErratumList({ onJump }: { onJump?: () => void }): ReactNode {
  const styles = useStyles();
  const jumpToRange = useJumpToRange(onJump);
  const errata = useContent((content) => content.status.errata);

  if (errata.length === 0) {
    return (
      <EmptyState
        icon="create-outline"
        title={t('testimony.erratum.empty.title')}
        message={t('testimony.erratum.empty.message')}
      />
    );
  }
  return (
    <FlashList
      testID="sidebar-list"
      data={errata}
      keyExtractor={({ id }) => id}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      renderItem={({ item }) => (
        <Touchable onPress={() => jumpToRange(item.range)} style={styles.erratumRow}>
          <ErratumSummary erratum={item} />
        </Touchable>
      )}
    />
  );
}

/** The transcript's designations, notes, codes and errata. `onJump` follows a tap on an entry. */
export function Sidebar({ onJump }: { onJump?: () => void }): ReactNode {
  const styles = useStyles();
  const { panels } = useReaderStores();
  const tab = usePanels((state) => state.sidebarTab);
  const filterCodeCount = usePanels((state) => state.filterCodeIds.length);

  return (
    <View style={styles.sidebar}>
      <View style={styles.tabs}>
        <ButtonGroup
          label={t('reader.sidebar.title')}
          options={TABS.map((value) => ({ value, label: t(`reader.sidebar.tabs.${value}`) }))}
          value={tab}
          onChange={(sidebarTab) => panels.setState({ sidebarTab })}
        />
      </View>
      {tab === 'codes' && <CodeFilterList />}
      {tab === 'errata' && <ErratumList onJump={onJump} />}
      {(tab === 'designations' || tab === 'notes') && (
        <AnnotationList key={tab} tab={tab} onJump={onJump} />
      )}
      {filterCodeCount > 0 && (
        <View style={styles.filterBar}>
          <Icon name="funnel" size={15} color="primary" />
          <AppText variant="secondary" style={styles.filterText}>
            {t('reader.sidebar.filtered', { count: filterCodeCount })}
          </AppText>
          <Button
            label={t('reader.sidebar.showAll')}
            variant="plain"
            onPress={() => panels.setState({ filterCodeIds: [] })}
          />
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  erratumRow: {
    paddingVertical: 10,
    paddingHorizontal: SPACING.lg,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  filterHint: { padding: SPACING.lg },
  sidebar: { flex: 1 },
  tabs: {
    paddingHorizontal: SPACING.md,
    paddingBottom: 10,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  filterBar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.primaryTint,
  },
  filterText: { flex: 1 },
}));
