import { useCallback } from 'react';
import type { Transcript, TranscriptDetails } from '@/data/core/entities';
import { CancellationError } from '@/data/core/errors';
import { applyReplacement } from '@/features/transcript-replace/applyReplacement';
import { planReplacement } from '@/features/transcript-replace/planReplacement';
import { useData } from '@/hooks/appContext';
import { useOverlay } from '@/hooks/useOverlay';
import { t } from '@/i18n';
import type { PickedFile } from '@/platform/fileSystem';
import { useDialogs } from '@/components/overlays/useDialogs';
import { ReplacementSheet } from './ReplacementSheet';

/**
 * Replaces at once if the text is identical, and otherwise shows the preview first. `details` are saved
 * with the new text. Resolves with false if the user cancels, and rejects if the file is refused.
 */
type ReplaceTranscript = (
  transcript: Transcript,
  file: PickedFile,
  details?: TranscriptDetails,
) => Promise<boolean>;

export function useReplaceTranscript(): ReplaceTranscript {
  const data = useData();
  const openOverlay = useOverlay();
  const { runWithProgress } = useDialogs();

  return useCallback<ReplaceTranscript>(
    async (transcript, file, details) => {
      const plan = await runWithProgress({ title: t('replace.comparing') }, (options) =>
        planReplacement(data, transcript.id, file, options),
      ).catch((error: unknown) => {
        if (error instanceof CancellationError) return null;
        throw error;
      });
      if (!plan) return false;

      const { alignment } = plan;
      if (!alignment) {
        await runWithProgress({ title: t('replace.saving'), isCancellable: false }, () =>
          applyReplacement(data, plan, new Map(), details),
        );
        return true;
      }
      const isReplaced = await openOverlay<true>((close) => (
        <ReplacementSheet plan={plan} alignment={alignment} details={details} onClose={close} />
      ));
      return isReplaced ?? false;
    },
    [data, openOverlay, runWithProgress],
  );
}
