import { useDialogs } from '@/components/overlays/useDialogs';
import { UserFacingError } from '@/data/core/errors';
import { formatSourceLabel } from '@/features/outlines/citationLabels';
import {
  listTestimonyCitations,
  toPassage,
  type ResolvedItem,
  type TestimonySource,
} from '@/features/outlines/loadOutline';
import { t } from '@/i18n';
import { useAppNavigation } from '@/navigation/routes';
import { useTypeCitations } from './useTypeCitations';

interface ShowControls {
  showPassages: (...sources: TestimonySource[]) => void;
  /** Asks for a second passage, which is another citation of `item` or a typed one. */
  showSideBySide: (source: TestimonySource, item: ResolvedItem) => Promise<void>;
}

/** The second passage is chosen before Show opens, since a witness must not see the other citations. */
export function useShowTestimony(): ShowControls {
  const navigation = useAppNavigation();
  const { showActions } = useDialogs();
  const typeCitations = useTypeCitations();

  function showPassages(...sources: TestimonySource[]): void {
    navigation.navigate('ShowTestimony', { passages: sources.map(toPassage) });
  }

  async function showSideBySide(source: TestimonySource, item: ResolvedItem): Promise<void> {
    const title = t('outlines.show.compareTitle', { citation: formatSourceLabel(source) });

    async function showTypedPassage(): Promise<void> {
      const typedSource = await typeCitations({
        caseId: source.transcript.caseId,
        title,
        confirmLabel: t('outlines.show.action'),
        async onSubmit(sources) {
          if (sources.length === 1 && sources[0]?.kind === 'testimony') return sources[0];
          const message = `Expected 1 range of testimony in sources, found ${sources.length}`;
          throw new UserFacingError(message, t('outlines.errors.onePassage'));
        },
      });
      if (typedSource) showPassages(source, typedSource);
    }

    const otherSources = listTestimonyCitations([item]).filter((other) => other !== source);
    if (otherSources.length === 0) return showTypedPassage();
    return showActions({
      title,
      actions: [
        ...otherSources.map((other) => ({
          label: formatSourceLabel(other),
          icon: 'chatbubbles-outline' as const,
          run: () => showPassages(source, other),
        })),
        { label: t('outlines.show.typeOther'), icon: 'create-outline', run: showTypedPassage },
      ],
    });
  }

  return { showPassages, showSideBySide };
}
