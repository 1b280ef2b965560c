import type { ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { useCaseDialogs } from '@/components/cases/useCaseDialogs';
import { IssueShareBar } from '@/components/cases/IssueShareBar';
import { AppText } from '@/components/ui/AppText';
import { InitialsTile } from '@/components/ui/InitialsTile';
import { useTextSizeClass } from '@/components/ui/useTextSizeClass';
import { ListRow } from '@/components/ui/ListRow';
import { getAnchor } from '@/components/overlays/Sheet';
import { useDialogs } from '@/components/overlays/useDialogs';
import { SPACING } from '@/design/tokens';
import {
  formatCaseNumber,
  formatCaseSummary,
  formatLastOpened,
} from '@/features/cases/formatCaseSummary';
import type { ListedCase } from '@/features/cases/loadCaseList';
import { t } from '@/i18n';
import { useAppNavigation } from '@/navigation/routes';

/** The two sides of `Smith v. Acme`, or else the first two words of the name without `In re`. */
function listPartyNames(caseName: string): string[] {
  const parties = caseName.split(/ vs?\.? /i);
  return parties.length > 1 ? parties : caseName.replace(/^in re:? /i, '').split(' ', 2);
}

export function CaseRow({ caseSummary }: { caseSummary: ListedCase }): ReactNode {
  const { isCompact } = useTextSizeClass();
  const navigation = useAppNavigation();
  const { showActions } = useDialogs();
  const { promptToRenameCase, confirmAndDeleteCase } = useCaseDialogs();
  const { id: caseId, name } = caseSummary;

  function showCaseActions(event: GestureResponderEvent): void {
    void showActions({
      title: name,
      anchor: getAnchor(event),
      actions: [
        {
          label: t('caseList.renameCase'),
          icon: 'pencil-outline',
          run: () => promptToRenameCase(caseSummary),
        },
        {
          label: t('caseList.export'),
          icon: 'share-outline',
          run: () => navigation.navigate('ExportCase', { caseId }),
        },
        {
          label: t('caseList.deleteCase'),
          icon: 'trash-outline',
          isDestructive: true,
          run: () => confirmAndDeleteCase(caseSummary),
        },
      ],
    });
  }

  const contents = formatCaseSummary(caseSummary);
  const lastOpened = formatLastOpened(caseSummary.lastOpenedAt);
  const caseNumber = formatCaseNumber(caseSummary);
  const summary = (
    <View style={[styles.summary, !isCompact && styles.summaryColumn]}>
      <AppText variant="secondary" color={isCompact ? 'textSecondary' : 'text'}>
        {contents}
      </AppText>
      {(!isCompact || caseSummary.designationCount > 0) && (
        <IssueShareBar shares={caseSummary.issueShares} width={170} />
      )}
    </View>
  );

  return (
    <ListRow
      title={name}
      isSemibold
      subtitle={isCompact ? [caseNumber, lastOpened].filter(Boolean).join(' · ') : caseNumber}
      leading={<InitialsTile words={listPartyNames(name)} />}
      trailing={
        !isCompact && (
          <>
            {summary}
            <AppText variant="secondary" color="textSecondary" style={styles.lastOpened}>
              {lastOpened}
            </AppText>
          </>
        )
      }
      onPress={() => navigation.navigate('CaseHome', { caseId })}
      onShowActions={showCaseActions}
    >
      {isCompact && summary}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACING.xs, paddingBottom: SPACING.xs },
  summaryColumn: { width: 210, paddingVertical: SPACING.sm },
  lastOpened: { width: 130, textAlign: 'right' },
});
