import { requireExhibitLabel } from '@/features/exhibits/exhibitLabels';
import { t } from '@/i18n';
import { useDialogs } from '@/components/overlays/useDialogs';

/** Returns a function that asks for a label and passes a valid one to `saveLabel`. */
export function useExhibitLabelPrompt(): (
  initialLabel: string,
  saveLabel: (label: string) => Promise<void> | void,
) => Promise<void> {
  const { promptForText } = useDialogs();
  return (initialLabel, saveLabel) =>
    promptForText({
      title: t('exhibits.renameTitle'),
      message: t('exhibits.labelHint'),
      label: t('exhibits.label'),
      initialText: initialLabel,
      confirmLabel: t('common.save'),
      inputProps: { autoCorrect: false },
      onSubmit: async (label) => saveLabel(requireExhibitLabel(label)),
    });
}
