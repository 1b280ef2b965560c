import type { Designation } from '@/data/core/entities';
import { useOverlay } from '@/hooks/useOverlay';
import { TrialRecordSheet } from './TrialRecordSheet';

/** Returns the function that opens the editor of a designation's objections, response and ruling. */
export function useEditTrialRecord(): (designation: Designation) => Promise<void> {
  const openOverlay = useOverlay();
  return (designation) =>
    openOverlay((close) => <TrialRecordSheet designation={designation} onClose={close} />);
}
