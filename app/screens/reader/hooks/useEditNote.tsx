import { NoteDraft, type NoteTarget } from '@/features/annotations/NoteDraft';
import { useData } from '@/hooks/appContext';
import { NoteSheet } from '@/screens/reader/components/NoteSheet';
import { useReaderOverlay } from './useReaderOverlay';

/** Opens the note editor, and resolves with whether the user saved. */
export function useEditNote(): (target: NoteTarget) => Promise<boolean> {
  const data = useData();
  const openOverlay = useReaderOverlay();
  return async (target) => {
    const draft = new NoteDraft(data, target);
    return (
      (await openOverlay<boolean>((close) => <NoteSheet draft={draft} onClose={close} />)) ?? false
    );
  };
}
