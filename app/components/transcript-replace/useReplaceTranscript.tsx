import { useDialogs } from '@/components/overlays/useDialogs';
import type { Transcript, TranscriptDetails } from '@/data/core/entities';
import { CancellationError } from '@/data/core/errors';
import type { ProgressOptions } from '@/data/core/progress';
import type { ReplacedVersion } from '@/data/repositories/replacedVersionRepository';
import { applyReplacement } from '@/features/transcript-replace/applyReplacement';
import {
  planReplacement,
  planRestoration,
  type ReplacementPlan,
} from '@/features/transcript-replace/planReplacement';
import { useData } from '@/hooks/appContext';
import { useOverlay } from '@/hooks/useOverlay';
import { useToast } from '@/hooks/useToast';
import { t } from '@/i18n';
import type { PickedFile } from '@/platform/fileSystem';
import { ReplacementSheet } from './ReplacementSheet';

/** Both resolve with false if the user cancels, and otherwise show a toast with Undo. */
interface ReplaceActions {
  /** `details` are saved with the new text. Rejects if `file` is refused. */
  replaceTranscript: (
    transcript: Transcript,
    file: PickedFile,
    details?: TranscriptDetails,
  ) => Promise<boolean>;
  restoreVersion: (version: ReplacedVersion) => Promise<boolean>;
}

/** A new file is previewed if its text differs, and an earlier version if it has a range to list. */
function needsPreview({ source, matches }: ReplacementPlan): boolean {
  return source.kind === 'file' || matches.some(({ match }) => match.kind !== 'same');
}

export function useReplaceTranscript(): ReplaceActions {
  const data = useData();
  const openOverlay = useOverlay();
  const { runWithProgress } = useDialogs();
  const { showToast } = useToast();

  function confirmAndApply(plan: ReplacementPlan): Promise<ReplacedVersion | undefined> {
    const { alignment, source } = plan;
    if (alignment && needsPreview(plan)) {
      return openOverlay<ReplacedVersion>((close) => (
        <ReplacementSheet plan={plan} alignment={alignment} onClose={close} />
      ));
    }
    return runWithProgress(
      { title: t(`replace.${source.kind}.saving`), isCancellable: false },
      () => applyReplacement(data, plan, new Map()),
    );
  }

  async function runReplacement(
    createPlan: (options: ProgressOptions) => Promise<ReplacementPlan>,
  ): Promise<boolean> {
    const plan = await runWithProgress({ title: t('replace.comparing') }, createPlan).catch(
      (error: unknown) => {
        if (error instanceof CancellationError) return null;
        throw error;
      },
    );
    const replacedVersion = plan && (await confirmAndApply(plan));
    if (!plan || !replacedVersion) return false;
    showToast(t(`replace.${plan.source.kind}.done`), {
      undo: () => restoreVersion(replacedVersion),
    });
    return true;
  }

  function restoreVersion(version: ReplacedVersion): Promise<boolean> {
    return runReplacement((options) => planRestoration(data, version, options));
  }

  return {
    replaceTranscript: ({ id }, file, details) =>
      runReplacement((options) => planReplacement(data, id, file, { ...options, details })),
    restoreVersion,
  };
}
