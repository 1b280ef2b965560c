import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ButtonGroup } from '@/components/ui/ButtonGroup';
import { Icon } from '@/components/ui/Icon';
import { createStyles } from '@/design/theme';
import { SPACING } from '@/design/tokens';
import { t } from '@/i18n';
import type { SidebarTab } from '@/screens/reader/stores/panelStore';
import { usePanels, useReaderStores } from '@/screens/reader/stores/readerStores';
import { AnnotationList } from './AnnotationList';
import { CodeFilterList } from './CodeFilterList';
import { ErratumList } from './ErratumList';

const TABS: readonly SidebarTab[] = ['designations', 'notes', 'codes', 'errata'];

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
