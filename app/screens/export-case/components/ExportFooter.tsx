import { compact } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { useAuthorNamePrompt } from '@/components/authors/useAuthorNamePrompt';
import { usePackageTask } from '@/components/case-package/usePackageTask';
import { Dialog } from '@/components/overlays/Dialog';
import { DetailLine } from '@/components/ui/DetailLine';
import { FooterBar, FooterButton } from '@/components/ui/FooterBar';
import type { CaseContents } from '@/features/case-package/caseContents';
import { estimatePackage, type PackageEstimate } from '@/features/case-package/estimatePackage';
import { PACKAGE_MIME_TYPE, type PackageRequest } from '@/features/case-package/exportCasePackage';
import { formatFileSize } from '@/data/files/formatFileSize';
import { PACKAGE_LIMITS } from '@/features/case-package/packageLimits';
import type { PackageAudience } from '@/features/case-package/selectContents';
import { buildOutput } from '@/features/outputs/outputs';
import { listRestrictedTranscripts } from '@/features/outputs/reviewDisclosure';
import { formatTranscriptLabel } from '@/features/transcripts/transcriptLabels';
import { useData, useServices, useSettings } from '@/hooks/appContext';
import { useOverlay } from '@/hooks/useOverlay';
import { useSubmit } from '@/hooks/useSubmit';
import { t } from '@/i18n';
import type { PickedFile } from '@/platform/fileSystem';

type RequestWithoutAuthor = Omit<PackageRequest, 'author'>;

interface ExportFooterProps {
  request: RequestWithoutAuthor;
  /** What `request` selects. */
  contents: CaseContents;
  /** False until the user has chosen the audience. */
  hasAudience: boolean;
}

function describeExceededLimit({ exceededLimit, size }: PackageEstimate): string | null {
  if (exceededLimit === null) return null;
  if (exceededLimit === 'fileCount') {
    return t('casePackage.export.overLimit.fileCount', { limit: PACKAGE_LIMITS.fileCount });
  }
  return t('casePackage.export.overLimit.packageSize', {
    size: formatFileSize(size),
    limit: formatFileSize(PACKAGE_LIMITS.packageSize),
  });
}

function describeStatus(audience: PackageAudience | null, size: number, isReady: boolean): string {
  if (audience === null) return t('casePackage.export.status.undecided');
  return t(`casePackage.export.status.${isReady ? 'ready' : 'estimate'}`, {
    size: formatFileSize(size),
    audience: t(`casePackage.export.audience.${audience}.title`),
  });
}

/** Builds the package and opens the share sheet. */
export function ExportFooter({ request, contents, hasAudience }: ExportFooterProps): ReactNode {
  const data = useData();
  const { shareFile } = useServices();
  const openOverlay = useOverlay();
  const authorName = useSettings((state) => state.authorName);
  const askForName = useAuthorNamePrompt(t('merging.name.confirm'));
  const runPackageTask = usePackageTask();
  // `file` is stored with its `request`, so that it is not shared after the options change.
  const [attempt, setAttempt] = useState<{
    request: RequestWithoutAuthor;
    file?: PickedFile;
    excludedCount?: number;
  }>();
  const isAttemptCurrent = attempt?.request === request;
  const readyFile = isAttemptCurrent ? attempt.file : undefined;

  /** Asks before an expert receives restricted testimony. Returns null if the user cancels. */
  async function confirmRequest(): Promise<RequestWithoutAuthor | null> {
    if (request.audience === 'team') return request;
    const items = await listRestrictedTranscripts(data.database, contents.transcripts);
    if (items.length === 0) return request;
    const excludedTranscriptIds = new Set(items.map(({ transcript }) => transcript.id));
    const rows = items.map(({ transcript, level, lineCount }) =>
      t('testimony.disclosure.packageRow', {
        transcript: formatTranscriptLabel(transcript),
        lines: t('testimony.disclosure.lineCount', { count: lineCount }),
        level: t(`testimony.levels.${level}`),
      }),
    );
    const confirmedRequest = await openOverlay<RequestWithoutAuthor>((close) => (
      <Dialog
        title={t('testimony.disclosure.title')}
        message={t('testimony.disclosure.package')}
        onDismiss={() => close()}
        buttons={compact([
          items.length < contents.transcripts.length && {
            label: t('testimony.disclosure.leaveOut', { count: items.length }),
            onPress: () => close({ ...request, excludedTranscriptIds }),
          },
          {
            label: t('testimony.disclosure.include'),
            variant: 'secondary',
            onPress: () => close(request),
          },
          { label: t('common.cancel'), variant: 'secondary', onPress: () => close() },
        ])}
      >
        {rows.map((text) => (
          <DetailLine key={text} icon="lock-closed-outline" color="warning" text={text} />
        ))}
      </Dialog>
    ));
    return confirmedRequest ?? null;
  }

  const { submit, isPending, errorMessage } = useSubmit(async () => {
    if (!readyFile) setAttempt({ request });
    const author = authorName ?? (await askForName());
    if (author === undefined) return;
    const confirmedRequest = readyFile ? request : await confirmRequest();
    if (!confirmedRequest) return;
    const file =
      readyFile ??
      (await runPackageTask(t('casePackage.export.progress'), (options) =>
        buildOutput(data, { ...confirmedRequest, author }, options),
      ));
    const excludedCount = confirmedRequest.excludedTranscriptIds?.size;
    if (!readyFile) setAttempt({ request, file, excludedCount });
    // The receiving app can read the file after the sheet has closed, so start-up deletes it.
    await shareFile(file.uri, PACKAGE_MIME_TYPE).catch((error: unknown) => {
      // The system may have purged the file.
      setAttempt({ request });
      throw error;
    });
  });

  const estimate = estimatePackage(contents, request.type === 'reviewFile');
  const count = readyFile && attempt?.excludedCount;
  const statusParts = compact([
    describeStatus(
      hasAudience ? request.audience : null,
      readyFile?.size ?? estimate.size,
      Boolean(readyFile),
    ),
    count && t('testimony.disclosure.leftOut', { count }),
  ]);
  return (
    <FooterBar
      status={statusParts.join(' · ')}
      errorMessage={describeExceededLimit(estimate) ?? (isAttemptCurrent ? errorMessage : null)}
    >
      <FooterButton
        label={t(readyFile ? 'casePackage.export.shareAgain' : 'casePackage.export.submit')}
        icon="share-outline"
        disabled={!hasAudience || estimate.exceededLimit !== null}
        isPending={isPending}
        onPress={() => submit()}
      />
    </FooterBar>
  );
}
