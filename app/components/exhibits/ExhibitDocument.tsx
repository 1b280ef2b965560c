import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Exhibit } from '@/data/core/entities';
import { createStyles } from '@/design/theme';
import { SPACING } from '@/design/tokens';
import { useSizeClass } from '@/design/useSizeClass';
import { saveExhibitPageCount } from '@/features/exhibits/exhibitActions';
import { useData, useServices } from '@/hooks/appContext';
import { t } from '@/i18n';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { useDialogs } from '@/components/overlays/useDialogs';
import { LoadingState } from '@/components/ui/QueryView';

type DocumentStatus = 'loading' | 'loaded' | 'passwordProtected' | 'damaged';

interface ExhibitDocumentProps {
  exhibit: Exhibit;
  /** Receives `Page 1 of 3`, or null while no page is shown. */
  renderHeader: (pageText: string | null) => ReactNode;
}

/** An exhibit's PDF below a header, with its loading and error states. Key it by the exhibit's id. */
export function ExhibitDocument({ exhibit, renderHeader }: ExhibitDocumentProps): ReactNode {
  const styles = useStyles();
  const data = useData();
  const { PdfViewer } = useServices();
  const { isCompact } = useSizeClass();
  const { promptForText } = useDialogs();
  const [status, setStatus] = useState<DocumentStatus>('loading');
  const [pageNumber, setPageNumber] = useState(1);
  const [pageCount, setPageCount] = useState(0);
  // Kept in memory only, while the exhibit is open.
  const [password, setPassword] = useState<string>();

  function handleLoad(loadedPageCount: number): void {
    setStatus('loaded');
    setPageCount(loadedPageCount);
    if (loadedPageCount === exhibit.pageCount) return;
    // The exhibit stays readable when the disk is too full to store pageCount.
    saveExhibitPageCount(data, exhibit.id, loadedPageCount).catch(() => undefined);
  }

  function promptForPassword(): Promise<void> {
    return promptForText({
      title: t('exhibits.password.enter'),
      message: t('exhibits.password.notStored'),
      label: t('exhibits.password.label'),
      confirmLabel: t('exhibits.password.open'),
      inputProps: { secureTextEntry: true, autoCapitalize: 'none', autoCorrect: false },
      onSubmit: async (typedPassword) => {
        setPassword(typedPassword);
        setStatus('loading');
      },
    });
  }

  return (
    <>
      {renderHeader(status === 'loaded' ? t('exhibits.pageOf', { pageNumber, pageCount }) : null)}
      {status === 'passwordProtected' && (
        <EmptyState
          icon="lock-closed-outline"
          iconColor="warning"
          title={t('exhibits.password.title')}
          message={t(
            password === undefined ? 'exhibits.password.message' : 'exhibits.password.wrong',
          )}
        >
          <Button label={t('exhibits.password.enter')} onPress={promptForPassword} />
        </EmptyState>
      )}
      {status === 'damaged' && (
        <EmptyState
          icon="alert-circle-outline"
          iconColor="danger"
          title={t('exhibits.damaged.title')}
          message={t('exhibits.damaged.message')}
        >
          <Button label={t('common.retry')} icon="refresh" onPress={() => setStatus('loading')} />
        </EmptyState>
      )}
      {(status === 'loading' || status === 'loaded') && (
        <View style={[styles.document, !isCompact && styles.regularDocument]}>
          <PdfViewer
            uri={data.files.getUri(exhibit.filePath)}
            password={password}
            onLoad={handleLoad}
            onPageChange={setPageNumber}
            onError={setStatus}
          />
          {status === 'loading' && (
            <View style={StyleSheet.absoluteFill}>
              <LoadingState />
            </View>
          )}
        </View>
      )}
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  document: {
    flex: 1,
    paddingHorizontal: SPACING.sm,
    paddingTop: SPACING.sm,
    backgroundColor: colors.surface,
  },
  regularDocument: { paddingHorizontal: 20, paddingTop: 20 },
}));
