import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { Sheet } from '@/components/overlays/Sheet';
import {
  COPY_FORMS,
  formatCopiedText,
  type CitedPassage,
  type CopyForm,
} from '@/features/citations/formatCopiedText';
import { useData, useServices, useSettings } from '@/hooks/appContext';
import { useOverlay } from '@/hooks/useOverlay';
import { useToast } from '@/hooks/useToast';
import { t } from '@/i18n';

/**
 * Returns a function that copies passages in the form that the user last chose. Its toast offers
 * the other forms.
 */
export function useCopyTestimony(): (passages: readonly CitedPassage[]) => Promise<void> {
  const data = useData();
  const services = useServices();
  const openOverlay = useOverlay();
  const { showToast } = useToast();
  const rememberedForm = useSettings((settings) => settings.copyForm);
  const updateSettings = useSettings((settings) => settings.updateSettings);

  async function copyPassages(passages: readonly CitedPassage[], form: CopyForm): Promise<void> {
    const [firstPassage] = passages;
    if (!firstPassage) return;
    await services.copyText(await formatCopiedText(data, passages, form));
    const citation = await formatCopiedText(
      data,
      [firstPassage],
      form === 'short' ? form : 'citation',
    );
    showToast(t(`outlines.copy.copied.${form}`, { count: passages.length, citation }), {
      action: { label: t('outlines.copy.change'), run: () => changeForm(passages, form) },
    });
  }

  async function changeForm(passages: readonly CitedPassage[], form: CopyForm): Promise<void> {
    const getExample = (example: CopyForm): Promise<string> =>
      formatCopiedText(data, passages.slice(0, 1), example);
    const examples = {
      quotation: t('outlines.copy.quotationHint'),
      citation: await getExample('citation'),
      short: await getExample('short'),
    };
    const copyForm = await openOverlay<CopyForm>((close) => (
      <Sheet title={t('outlines.copy.title')} subtitle={t('outlines.copy.hint')} onDismiss={close}>
        {COPY_FORMS.map((option) => (
          <ChoiceRow
            key={option}
            kind="radio"
            title={t(`outlines.copy.forms.${option}`)}
            subtitle={examples[option]}
            isChecked={option === form}
            onPress={() => close(option)}
          />
        ))}
      </Sheet>
    ));
    if (!copyForm) return;
    await copyPassages(passages, copyForm);
    await updateSettings({ copyForm });
  }

  return (passages) => copyPassages(passages, rememberedForm);
}
