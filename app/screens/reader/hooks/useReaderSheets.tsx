import { Sheet, type Anchor } from '@/components/overlays/Sheet';
import { useAction } from '@/hooks/useAction';
import { t } from '@/i18n';
import { ContentsList } from '@/screens/reader/components/ContentsList';
import { GoToDialog } from '@/screens/reader/components/GoToDialog';
import { TextSettingsSheet } from '@/screens/reader/components/TextSettingsSheet';
import { Sidebar } from '@/screens/reader/sidebar/Sidebar';
import { useReaderOverlay } from '@/screens/reader/stores/readerStores';

interface ReaderSheets {
  openSidebarSheet(): Promise<void>;
  openContents(): Promise<void>;
  openTextSettings(anchor?: Anchor): Promise<void>;
  openGoTo(): Promise<void>;
}

/** Opens the sheets that both a button and the overflow menu lead to. */
export function useReaderSheets(): ReaderSheets {
  const openOverlay = useReaderOverlay();
  return {
    openSidebarSheet: useAction(() =>
      openOverlay((close) => (
        <Sheet title={t('reader.sidebar.title')} size="tall" onDismiss={close}>
          <Sidebar onJump={close} />
        </Sheet>
      )),
    ),
    openContents: useAction(() =>
      openOverlay((close) => (
        <Sheet title={t('witnesses.contents.title')} size="tall" onDismiss={close}>
          <ContentsList onJump={close} />
        </Sheet>
      )),
    ),
    openTextSettings: useAction((anchor?: Anchor) =>
      openOverlay((close) => <TextSettingsSheet anchor={anchor} onClose={close} />),
    ),
    openGoTo: useAction(() => openOverlay((close) => <GoToDialog onClose={close} />)),
  };
}
