import { xor } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { Sheet } from '@/components/overlays/Sheet';
import { useGuardedDismiss } from '@/components/overlays/useDialogs';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { FooterBar, FooterButton } from '@/components/ui/FooterBar';
import { ListMessage } from '@/components/ui/ListMessage';
import { QueryView } from '@/components/ui/QueryView';
import type { Transcript } from '@/data/core/entities';
import { listFolders } from '@/data/repositories/folderRepository';
import { SPACING } from '@/design/tokens';
import { setTranscriptFolders } from '@/features/folders/folderActions';
import { flattenFolders } from '@/features/folders/folderHierarchy';
import { formatTranscriptLabel } from '@/features/transcripts/transcriptLabels';
import { useData } from '@/hooks/appContext';
import { useAction } from '@/hooks/useAction';
import { useQuery } from '@/hooks/useQuery';
import { useSubmit } from '@/hooks/useSubmit';
import { t } from '@/i18n';
import { useNewFolderPrompt } from '@/screens/case-home/hooks/useFolderActions';
import { getIndent } from './GroupRow';

interface FolderMembershipSheetProps {
  transcript: Transcript;
  initialFolderIds: readonly string[];
  onClose: () => void;
}

export function FolderMembershipSheet({
  transcript,
  initialFolderIds,
  onClose,
}: FolderMembershipSheetProps): ReactNode {
  const data = useData();
  const foldersQuery = useQuery(listFolders, transcript.caseId);
  const promptForNewFolder = useNewFolderPrompt();
  const [folderIds, setFolderIds] = useState(initialFolderIds);
  const toggleFolder = (folderId: string): void =>
    setFolderIds((current) => xor(current, [folderId]));

  const addFolder = useAction(async () => {
    const folder = await promptForNewFolder(transcript.caseId, null);
    if (folder) toggleFolder(folder.id);
  });
  const { submit, isPending, errorMessage } = useSubmit(async () => {
    await setTranscriptFolders(data, transcript.id, folderIds);
    onClose();
  });
  const dismiss = useGuardedDismiss(xor(folderIds, initialFolderIds).length > 0, onClose);

  return (
    <Sheet
      title={t('folders.membershipTitle')}
      subtitle={formatTranscriptLabel(transcript)}
      onDismiss={dismiss}
      footer={
        <FooterBar errorMessage={errorMessage}>
          <FooterButton
            label={t('folders.newFolder')}
            icon="add"
            variant="secondary"
            onPress={addFolder}
          />
          <FooterButton label={t('common.save')} isPending={isPending} onPress={submit} />
        </FooterBar>
      }
    >
      <QueryView query={foldersQuery}>
        {(folders) => (
          <>
            {folders.length === 0 && <ListMessage text={t('folders.noFolders')} />}
            {flattenFolders(folders).map(({ id, name, depth }) => (
              <ChoiceRow
                key={id}
                title={name}
                indent={getIndent(depth, SPACING.xl)}
                isChecked={folderIds.includes(id)}
                hasSeparator={false}
                onPress={() => toggleFolder(id)}
              />
            ))}
          </>
        )}
      </QueryView>
    </Sheet>
  );
}
