import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { getAnchor, type Anchor } from '@/components/overlays/Sheet';
import { useDialogs } from '@/components/overlays/useDialogs';
import { RestrictionsSheet } from '@/components/testimony/RestrictionsSheet';
import { useEditTranscriptDetails } from '@/components/transcript-details/useEditTranscriptDetails';
import { Header } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { useSizeClass } from '@/design/useSizeClass';
import { formatDateAndVolume } from '@/features/transcripts/transcriptLabels';
import { useAction } from '@/hooks/useAction';
import { useOverlay } from '@/hooks/useOverlay';
import { t } from '@/i18n';
import { useAppNavigation } from '@/navigation/routes';
import { useExhibitPane } from '@/screens/reader/hooks/useExhibitPane';
import { usePaneLayout } from '@/screens/reader/hooks/usePaneLayout';
import { useReaderSheets } from '@/screens/reader/hooks/useReaderSheets';
import { closeSearch, pauseHandsFree } from '@/screens/reader/stores/panelStore';
import { useContent, usePanels, useReaderStores } from '@/screens/reader/stores/readerStores';

/** In a narrower window the button would leave the title no room for a name, so the menu opens the video. */
const MIN_VIDEO_BUTTON_WINDOW_WIDTH = 375;

/** Returns the function that opens the overflow menu, which has the buttons that the header omits. */
function useReaderMenu(toggleVideo: (() => void) | null): (anchor?: Anchor) => Promise<void> {
  const navigation = useAppNavigation();
  const { isCompact } = useSizeClass();
  const { showActions } = useDialogs();
  const { transcriptId, content, panels } = useReaderStores();
  const { openContents, openSidebarSheet, openTextSettings, openGoTo } = useReaderSheets();
  const openOverlay = useOverlay();
  const editTranscriptDetails = useEditTranscriptDetails();

  return useAction((anchor?: Anchor) => {
    const { transcript } = content.getState();
    const { caseId } = transcript;
    pauseHandsFree(panels);
    return showActions({
      title: transcript.deponent,
      subtitle: formatDateAndVolume(transcript),
      anchor,
      actions: [
        { label: t('witnesses.contents.title'), icon: 'people-outline', run: openContents },
        isCompact && {
          label: t('reader.sidebar.title'),
          icon: 'list-outline',
          run: openSidebarSheet,
        },
        toggleVideo !== null && {
          label: t('video.title'),
          icon: 'videocam-outline',
          run: toggleVideo,
        },
        isCompact && { label: t('reader.text.title'), icon: 'text-outline', run: openTextSettings },
        { label: t('reader.goTo.title'), icon: 'return-down-forward-outline', run: openGoTo },
        {
          label: t('reader.menu.wordIndex'),
          icon: 'book-outline',
          run: () => navigation.navigate('WordIndex', { transcriptId }),
        },
        {
          label: t('reader.menu.issueCodes'),
          icon: 'pricetags-outline',
          run: () => navigation.navigate('IssueCodes', { caseId }),
        },
        {
          label: t('testimony.restriction.title'),
          icon: 'lock-closed-outline',
          run: () =>
            openOverlay((close) => <RestrictionsSheet transcript={transcript} onClose={close} />),
        },
        {
          label: t('reader.menu.reports'),
          icon: 'document-text-outline',
          run: () => navigation.navigate('Reports', { caseId, transcriptId }),
        },
        {
          label: t('reader.menu.export'),
          icon: 'share-outline',
          run: () => navigation.navigate('ExportCase', { caseId, transcriptId }),
        },
        {
          label: t('reader.menu.editDetails'),
          icon: 'create-outline',
          run: () => editTranscriptDetails(transcript),
        },
      ],
    });
  });
}

export function ReaderHeader(): ReactNode {
  const { isCompact } = useSizeClass();
  const { panels } = useReaderStores();
  const transcript = useContent((content) => content.transcript);
  const caseName = useContent((content) => content.caseName);
  const showsSearch = usePanels((state) => state.search !== null);
  const showsExhibits = usePanels((state) => state.exhibitPane !== null);
  const { hasRoomForSidebar, showsSidebar, showsVideo } = usePaneLayout();
  const { openSidebarSheet, openTextSettings } = useReaderSheets();
  const hasVideoButton = useWindowDimensions().width >= MIN_VIDEO_BUTTON_WINDOW_WIDTH || showsVideo;
  const openMenu = useReaderMenu(hasVideoButton ? null : toggleVideo);
  const { closePane } = useExhibitPane();
  const dateAndVolume = formatDateAndVolume(transcript);

  function toggleSidebar(): void {
    if (hasRoomForSidebar) panels.setState({ isSidebarOpen: !showsSidebar });
    else void openSidebarSheet();
  }

  function toggleSearch(): void {
    pauseHandsFree(panels);
    if (showsSearch) closeSearch(panels);
    else panels.setState({ search: { query: '' } });
  }

  function toggleExhibits(): void {
    pauseHandsFree(panels);
    if (showsExhibits) closePane();
    else panels.setState({ exhibitPane: { exhibitId: null } });
  }

  function toggleVideo(): void {
    pauseHandsFree(panels);
    if (showsExhibits) closePane();
    panels.setState(({ videoPane }) => ({ videoPane: showsVideo ? null : (videoPane ?? {}) }));
  }

  return (
    <Header
      title={transcript.deponent}
      // The case name is last, so that a long one cannot push the volume out of view.
      subtitle={isCompact ? dateAndVolume : `${dateAndVolume} · ${caseName}`}
      leading={
        !isCompact && (
          <IconButton
            icon="list-outline"
            label={t('reader.sidebar.title')}
            isActive={showsSidebar}
            onPress={toggleSidebar}
          />
        )
      }
    >
      <IconButton
        icon="search-outline"
        label={t('reader.header.search')}
        isActive={showsSearch}
        onPress={toggleSearch}
      />
      {hasVideoButton && (
        <IconButton
          icon="videocam-outline"
          label={t('video.title')}
          isActive={showsVideo}
          onPress={toggleVideo}
        />
      )}
      <IconButton
        icon="documents-outline"
        label={t('reader.header.exhibits')}
        isActive={showsExhibits}
        onPress={toggleExhibits}
      />
      {!isCompact && (
        <IconButton
          icon="text-outline"
          label={t('reader.text.title')}
          onPress={(event) => openTextSettings(getAnchor(event))}
        />
      )}
      <IconButton
        icon="ellipsis-horizontal"
        label={t('common.moreActions')}
        onPress={(event) => openMenu(getAnchor(event))}
      />
    </Header>
  );
}
