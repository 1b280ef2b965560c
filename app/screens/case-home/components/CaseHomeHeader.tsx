import { sumBy } from 'es-toolkit';
import type { ReactNode } from 'react';
import type { GestureResponderEvent } from 'react-native';
import { useCaseDialogs } from '@/components/cases/useCaseDialogs';
import { getAnchor } from '@/components/overlays/Sheet';
import { useDialogs } from '@/components/overlays/useDialogs';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Header } from '@/components/ui/Header';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Touchable } from '@/components/ui/Touchable';
import { useTextSizeClass } from '@/components/ui/useTextSizeClass';
import { createStyles } from '@/design/theme';
import { RADIUS, ROW, SPACING, TOUCH_TARGET } from '@/design/tokens';
import { formatCaseNumber } from '@/features/cases/formatCaseSummary';
import type { CaseOverview } from '@/features/cases/loadCaseOverview';
import { getLastMergeUndo } from '@/features/merging/undoMerge';
import { useData } from '@/hooks/appContext';
import { useToast } from '@/hooks/useToast';
import { t } from '@/i18n';
import { useAppNavigation, type RouteParams } from '@/navigation/routes';

type ImportKind = RouteParams['Import']['kind'];

interface CaseHomeHeaderProps {
  overview: CaseOverview | undefined;
  /** What the Import button imports. */
  importKind: ImportKind;
  onNewFolder: () => Promise<void>;
}

function formatContents({ transcripts }: CaseOverview): string {
  if (transcripts.length === 0) return t('caseList.noTranscripts');
  const pageCount = sumBy(transcripts, (transcript) => transcript.pageCount);
  return `${t('common.transcriptCount', { count: transcripts.length })} · ${t('common.pageCount', { count: pageCount })}`;
}

export function CaseHomeHeader({
  overview,
  importKind,
  onNewFolder,
}: CaseHomeHeaderProps): ReactNode {
  const styles = useStyles();
  const data = useData();
  const { showToast } = useToast();
  const navigation = useAppNavigation();
  const { isCompact } = useTextSizeClass();
  const { showActions } = useDialogs();
  const { promptToRenameCase } = useCaseDialogs();
  if (!overview) return <Header title="" />;

  const { id: caseId, name } = overview.case;
  const importLabel = t(
    importKind === 'exhibit' ? 'caseHome.importExhibit' : 'caseHome.importTranscript',
  );
  const openImport = (kind: ImportKind): void => navigation.navigate('Import', { caseId, kind });
  const openSearch = (): void => navigation.navigate('Search', { caseId });
  async function undoLastMerge(): Promise<void> {
    await getLastMergeUndo(data, caseId)?.();
    showToast(t('merging.undone'));
  }
  const showCaseActions = (event: GestureResponderEvent): Promise<void> =>
    showActions({
      title: name,
      anchor: getAnchor(event),
      actions: [
        {
          label: t('caseHome.importTranscript'),
          icon: 'document-text-outline',
          run: () => openImport('transcript'),
        },
        {
          label: t('caseHome.importExhibit'),
          icon: 'documents-outline',
          run: () => openImport('exhibit'),
        },
        { label: t('folders.newFolder'), icon: 'folder-outline', run: onNewFolder },
        {
          label: t('caseList.renameCase'),
          icon: 'pencil-outline',
          run: () => promptToRenameCase(overview.case),
        },
        Boolean(getLastMergeUndo(data, caseId)) && {
          label: t('merging.undo'),
          icon: 'arrow-undo-outline',
          run: undoLastMerge,
        },
        {
          label: t('caseList.settings'),
          icon: 'settings-outline',
          run: () => navigation.navigate('Settings'),
        },
      ],
    });

  return (
    <Header
      title={name}
      subtitle={[!isCompact && formatCaseNumber(overview.case), formatContents(overview)]
        .filter(Boolean)
        .join(' · ')}
    >
      {isCompact ? (
        <>
          <IconButton icon="search-outline" label={t('caseHome.search')} onPress={openSearch} />
          <IconButton
            icon="download-outline"
            color="primary"
            label={importLabel}
            onPress={() => openImport(importKind)}
          />
        </>
      ) : (
        <>
          <Touchable
            aria-label={t('caseHome.search')}
            onPress={openSearch}
            style={styles.searchButton}
          >
            <Icon name="search-outline" size={18} color="textSecondary" />
            <AppText
              variant="secondary"
              color="textSecondary"
              numberOfLines={1}
              style={styles.searchLabel}
            >
              {t('caseHome.search')}
            </AppText>
          </Touchable>
          <Button
            label={t('caseHome.import')}
            aria-label={importLabel}
            icon="download-outline"
            onPress={() => openImport(importKind)}
          />
        </>
      )}
      <IconButton
        icon="ellipsis-horizontal"
        label={t('common.moreActions')}
        onPress={showCaseActions}
      />
    </Header>
  );
}

const useStyles = createStyles(({ colors }) => ({
  searchButton: {
    ...ROW,
    width: '25%',
    minHeight: TOUCH_TARGET,
    gap: SPACING.sm,
    marginRight: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.control,
    backgroundColor: colors.fill,
  },
  searchLabel: { flexShrink: 1 },
}));
