import { FlashList } from '@shopify/flash-list';
import { xor } from 'es-toolkit';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { ColorDot } from '@/components/ui/ColorDot';
import { EmptyState } from '@/components/ui/EmptyState';
import { SPACING } from '@/design/tokens';
import { countByIssueCode } from '@/features/annotations/annotationFilters';
import { t } from '@/i18n';
import { useContent, usePanels, useReaderStores } from '@/screens/reader/stores/readerStores';

/** The codes that the transcript uses. Checked ones filter the other tabs and the slider's marks. */
export function CodeFilterList(): ReactNode {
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
        <AppText variant="caption" color="textSecondary" style={styles.hint}>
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

const styles = StyleSheet.create({ hint: { padding: SPACING.lg } });
