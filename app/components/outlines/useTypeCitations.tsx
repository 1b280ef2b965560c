import { Keyboard } from 'react-native';
import { useDialogs } from '@/components/overlays/useDialogs';
import { Sheet } from '@/components/overlays/Sheet';
import { ListRow } from '@/components/ui/ListRow';
import { CancellationError } from '@/data/core/errors';
import { formatExhibitOwner } from '@/features/exhibits/caseExhibits';
import { parseTypedCitations, type TypedCitation } from '@/features/outlines/parseTypedCitations';
import { listTranscripts } from '@/data/repositories/transcriptRepository';
import { formatDateAndVolume } from '@/features/transcripts/transcriptLabels';
import { useData } from '@/hooks/appContext';
import { useOverlay } from '@/hooks/useOverlay';
import { t } from '@/i18n';

type Source = TypedCitation['candidates'][number];

interface TypeCitationsOptions<Result> {
  caseId: string;
  title: string;
  confirmLabel: string;
  /** If it throws, the dialog stays open with the typed text and shows the error. */
  onSubmit: (sources: Source[]) => Promise<Result>;
}

/** Returns a function that prompts for citations, and asks which source an ambiguous one means. */
export function useTypeCitations(): <Result>(
  options: TypeCitationsOptions<Result>,
) => Promise<Result | undefined> {
  const { database } = useData();
  const openOverlay = useOverlay();
  const { promptForText } = useDialogs();

  async function chooseSource(
    caseId: string,
    { text, candidates }: TypedCitation,
  ): Promise<Source> {
    if (candidates.length === 1) return candidates[0] as Source;
    const transcripts = await listTranscripts(database, caseId);
    const describeSource = (source: Source): { title: string; subtitle: string } =>
      source.kind === 'exhibit'
        ? {
            title: source.exhibit.label,
            subtitle: formatExhibitOwner(source.exhibit.transcriptId, transcripts),
          }
        : { title: source.transcript.deponent, subtitle: formatDateAndVolume(source.transcript) };
    Keyboard.dismiss();
    const choice = await openOverlay<Source>((close) => (
      <Sheet title={t('outlines.citation.which', { text })} onDismiss={close}>
        {candidates.map((source, index) => (
          <ListRow key={index} {...describeSource(source)} onPress={() => close(source)} />
        ))}
      </Sheet>
    ));
    if (!choice) throw new CancellationError();
    return choice;
  }

  return ({ caseId, onSubmit, ...dialogOptions }) =>
    promptForText({
      ...dialogOptions,
      message: t('outlines.citation.hint'),
      label: t('outlines.citation.label'),
      inputProps: { placeholder: t('outlines.citation.placeholder'), autoCorrect: false },
      async onSubmit(typedText) {
        const sources: Source[] = [];
        for (const citation of await parseTypedCitations(database, caseId, typedText)) {
          sources.push(await chooseSource(caseId, citation));
        }
        return onSubmit(sources);
      },
    });
}
