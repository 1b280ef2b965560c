import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '@/components/ui/Button';
import { FooterBar } from '@/components/ui/FooterBar';
import { SPACING } from '@/design/tokens';
import { useSizeClass } from '@/design/useSizeClass';
import { useIsKeyboardVisible } from '@/hooks/useIsKeyboardVisible';
import { t } from '@/i18n';
import { useResultActions } from '@/screens/search/hooks/useResultActions';
import { countCheckedHits, type ResultStore } from '@/screens/search/stores/resultStore';

interface ResultFooterProps {
  store: ResultStore;
  isSearching: boolean;
}

export function ResultFooter({ store, isSearching }: ResultFooterProps): ReactNode {
  const { isCompact, isShort } = useSizeClass();
  const { codeAllHits, showReport } = useResultActions(store);
  const count = useStore(store, (state) => state.hits.length + state.passages.hits.length);
  const selectedCount = useStore(store, countCheckedHits);
  // At compact width, the footer is hidden while the keyboard is open, to leave height for the hits.
  const isKeyboardVisible = useIsKeyboardVisible();
  if (isKeyboardVisible && (isCompact || isShort)) return null;

  // At compact width, ResultSummary states the selection.
  const hasStatus = !isSearching && !isCompact;
  const buttonProps = {
    disabled: isSearching || selectedCount === 0,
    style: isCompact && styles.compactButton,
  };
  return (
    <FooterBar status={hasStatus ? t('search.selected', { selectedCount, count }) : undefined}>
      <Button
        label={t('search.report.action')}
        icon={isCompact ? undefined : 'reader-outline'}
        variant="secondary"
        onPress={() => showReport()}
        {...buttonProps}
      />
      <Button
        label={t('search.code.action')}
        icon={isCompact ? undefined : 'pricetag'}
        onPress={() => codeAllHits()}
        {...buttonProps}
      />
    </FooterBar>
  );
}

const styles = StyleSheet.create({
  compactButton: { flexGrow: 1, paddingHorizontal: SPACING.sm },
});
