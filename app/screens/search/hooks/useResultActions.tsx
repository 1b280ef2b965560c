import { useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useCodingToast } from '@/components/issue-codes/useCodingToast';
import { useIssueCodePicker } from '@/components/issue-codes/useIssueCodePicker';
import { useDialogs } from '@/components/overlays/useDialogs';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { SPACING } from '@/design/tokens';
import { codeHits } from '@/features/search/codeHits';
import { MAX_HIT_COUNT } from '@/features/search/searchTranscripts';
import { useData } from '@/hooks/appContext';
import { useAction } from '@/hooks/useAction';
import { t } from '@/i18n';
import { useAppNavigation } from '@/navigation/routes';
import { getCheckedHits, type ResultStore } from '@/screens/search/stores/resultStore';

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
export function useResultActions(store: ResultStore): ResultActions {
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
    const { caseId, scope, request } = state.input;
    const hits = getCheckedHits(state);
    navigation.navigate('ReportPreview', {
      kind: 'request',
      request: {
        type: 'searchResults',
        caseId,
        scope,
        query: request.query,
        optionLabels: [
          ...(request.isWholeWord ? [t('search.wholeWord')] : []),
          ...(request.role ? [t(`search.roles.${request.role}`)] : []),
          ...(state.checkedPassages.size > 0
            ? [t('search.report.passages', { count: state.checkedPassages.size })]
            : []),
          ...(state.uncheckedHits.size > 0
            ? [
                t('search.selected', {
                  selectedCount: state.hits.length - state.uncheckedHits.size,
                  count: state.hits.length,
                }),
              ]
            : []),
        ],
        isCapped: state.isCapped,
        hits,
      },
    });
  }

  return { codeAllHits, showReport };
}

const styles = StyleSheet.create({
  widenSwitch: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
});
