import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { Touchable } from '@/components/ui/Touchable';
import type { Erratum } from '@/data/core/entities';
import { createStyles } from '@/design/theme';
import { SPACING } from '@/design/tokens';
import { useToast } from '@/hooks/useToast';
import { t } from '@/i18n';
import { ErratumSummary } from '@/screens/reader/components/ErratumItem';
import { pauseHandsFree } from '@/screens/reader/stores/panelStore';
import { useContent, useReaderStores } from '@/screens/reader/stores/readerStores';

export function ErratumList({ onJump }: { onJump?: () => void }): ReactNode {
  const styles = useStyles();
  const { viewport, panels } = useReaderStores();
  const { showError } = useToast();
  const errata = useContent((content) => content.status.errata);

  function jumpToErratum({ range }: Erratum): void {
    pauseHandsFree(panels);
    viewport.getState().jumpToRange(range).catch(showError);
    onJump?.();
  }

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
        <Touchable onPress={() => jumpToErratum(item)} style={styles.row}>
          <ErratumSummary erratum={item} />
        </Touchable>
      )}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: {
    paddingVertical: 10,
    paddingHorizontal: SPACING.lg,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
}));
