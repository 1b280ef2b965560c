import { useDialogs } from '@/components/overlays/useDialogs';
import { requireName } from '@/data/core/names';
import { MAX_AUTHOR_NAME_LENGTH } from '@/features/case-package/historySchema';
import { useSettings } from '@/hooks/appContext';
import { t } from '@/i18n';

/** Returns a function that asks for the user's name and saves it. Cancel resolves with undefined. */
export function useAuthorNamePrompt(confirmLabel: string): () => Promise<string | undefined> {
  const { promptForText } = useDialogs();
  const { authorName, updateSettings } = useSettings((state) => state);
  return () =>
    promptForText({
      title: t('merging.name.title'),
      message: t('merging.name.message'),
      label: t('merging.name.label'),
      initialText: authorName ?? '',
      confirmLabel,
      inputProps: {
        autoCapitalize: 'words',
        autoComplete: 'name',
        maxLength: MAX_AUTHOR_NAME_LENGTH,
      },
      async onSubmit(text) {
        const name = requireName(text, MAX_AUTHOR_NAME_LENGTH);
        await updateSettings({ authorName: name });
        return name;
      },
    });
}
