import { compact } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useCodingToast } from '@/components/issue-codes/useCodingToast';
import { useIssueCodePicker } from '@/components/issue-codes/useIssueCodePicker';
import { useDialogs } from '@/components/overlays/useDialogs';
import { Button } from '@/components/ui/Button';
import { FooterBar } from '@/components/ui/FooterBar';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { SPACING } from '@/design/tokens';
import { useSizeClass } from '@/design/useSizeClass';
import { codeHits } from '@/features/search/codeHits';
import { MAX_HIT_COUNT } from '@/features/search/searchTranscripts';
import { useData } from '@/hooks/appContext';
import { useAction } from '@/hooks/useAction';
import { useIsKeyboardVisible } from '@/hooks/useIsKeyboardVisible';
import { t } from '@/i18n';
import { useAppNavigation } from '@/navigation/routes';
import {
  countCheckedHits,
  getCheckedHits,
  type ResultStore,
} from '@/screens/search/stores/resultStore';

interface ResultActions {
  codeAllHits: () => Promise<void>;
  showReport: () => void;
}

function WidenSwitch({ onChange }: { onChange: (isWidened: boolean) => void }): ReactNode {
  const [isWidened, setIsWidened] = useState(false);
  return (
    <View style={styles.widenSwitch}>
      <SwitchRow
        label={t('search.code.widen')}
        hint={t('search.code.widenHint')}
        value={isWidened}
        onChange={(value) => {
          setIsWidened(value);
          onChange(value);
        }}
      />
    </View>
  );
}

/** The actions on the checked hits of a result. */
function useResultActions(store: ResultStore): ResultActions {
  const data = useData();
  const navigation = useAppNavigation();
  const dialogs = useDialogs();
  const pickIssueCode = useIssueCodePicker();
  const showCodingToast = useCodingToast();

  const confirmCappedResult = (): Promise<boolean> =>
    dialogs.confirm({
      title: t('search.code.cappedTitle'),
      message: t('search.code.cappedMessage', { count: MAX_HIT_COUNT }),
      confirmLabel: t('search.code.cappedConfirm'),
    });

  const codeAllHits = useAction(async () => {
    const state = store.getState();
    const hits = getCheckedHits(state);
    Keyboard.dismiss();
    if (state.isCapped && !(await confirmCappedResult())) return;

    let isWidened = false;
    const [firstTranscriptId = null, ...otherIds] = new Set(hits.map((hit) => hit.transcriptId));
    const issueCode = await pickIssueCode({
      title: t('search.code.pickerTitle', { count: hits.length }),
      caseId: state.input.caseId,
      transcriptId: otherIds.length === 0 ? firstTranscriptId : null,
      header: <WidenSwitch onChange={(value) => (isWidened = value)} />,
    });
    if (!issueCode) return;

    const designations = await dialogs.runWithProgress(
      { title: t('search.code.progress') },
      (options) => codeHits(data, hits, issueCode.id, { isWidened, ...options }),
    );
    showCodingToast(issueCode, designations);
  });

  function showReport(): void {
    Keyboard.dismiss();
    const state = store.getState();
    const { input, checkedPassages, uncheckedHits } = state;
    const { caseId, scope, request } = input;
    const count = state.hits.length;
    const isPartial = state.passages.hits[0]?.partial !== undefined;
    navigation.navigate('ReportPreview', {
      kind: 'request',
      request: {
        type: 'searchResults',
        caseId,
        scope,
        query: request.query,
        optionLabels: compact([
          request.isWholeWord && t('search.wholeWord'),
          request.role && t(`search.roles.${request.role}`),
          checkedPassages.size > 0 &&
            t(`search.report.${isPartial ? 'partialPassages' : 'passages'}`, {
              count: checkedPassages.size,
            }),
          uncheckedHits.size > 0 &&
            t('search.selected', { selectedCount: count - uncheckedHits.size, count }),
        ]),
        isCapped: state.isCapped,
        hits: getCheckedHits(state),
      },
    });
  }

  return { codeAllHits, showReport };
}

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
  widenSwitch: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
});
