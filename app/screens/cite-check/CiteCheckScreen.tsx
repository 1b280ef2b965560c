import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { TextOrFileForm } from '@/components/file-questions/TextOrFileForm';
import { useFileQuestions } from '@/components/file-questions/useFileQuestions';
import { useDialogs } from '@/components/overlays/useDialogs';
import { FormSection } from '@/components/ui/FormSection';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { UserFacingError } from '@/data/core/errors';
import { useSizeClass } from '@/design/useSizeClass';
import { parseBriefText } from '@/features/cite-check/brief';
import { findTestimonyCitations } from '@/features/cite-check/checkBrief';
import { readBriefFile } from '@/features/cite-check/readBriefFile';
import { useData } from '@/hooks/appContext';
import { t } from '@/i18n';
import type { ScreenProps } from '@/navigation/routes';
import type { PickedFile } from '@/platform/fileSystem';
import { CiteCheckResults, type ParsedBrief } from './CiteCheckResults';

export function CiteCheckScreen({ route }: ScreenProps<'CiteCheck'>): ReactNode {
  const { isCompact, isShort } = useSizeClass();
  const data = useData();
  const { runWithProgress } = useDialogs();
  const { createConversionPrompt } = useFileQuestions();
  const [text, setText] = useState('');
  const [brief, setBrief] = useState<ParsedBrief | null>(null);

  async function readBrief(file: PickedFile | null): Promise<void> {
    const citations = await runWithProgress(
      { title: t('citeCheck.input.reading') },
      async ({ signal }) => {
        const parsedText = file
          ? await readBriefFile(data, file, createConversionPrompt(file.name), signal)
          : parseBriefText(text);
        return findTestimonyCitations(parsedText, signal);
      },
    );
    if (citations.length === 0) {
      throw new UserFacingError(
        'Expected at least 1 citation, found 0',
        t('citeCheck.errors.noCitations'),
      );
    }
    setBrief({ name: file?.name ?? t('citeCheck.pastedBrief'), citations });
  }

  if (brief) {
    return (
      <Screen>
        <CiteCheckResults
          caseId={route.params.caseId}
          brief={brief}
          onRestart={() => setBrief(null)}
        />
      </Screen>
    );
  }
  return (
    <Screen>
      <Header title={t('citeCheck.title')} />
      <TextOrFileForm
        label={t('citeCheck.input.label')}
        placeholder={t('citeCheck.input.placeholder')}
        chooseFileLabel={t('citeCheck.input.chooseFile')}
        submitLabel={t('citeCheck.input.check')}
        text={text}
        onChangeText={setText}
        onSubmit={readBrief}
        style={!isShort && (isCompact ? styles.compactInput : styles.regularInput)}
      >
        <FormSection title={t('citeCheck.input.hintTitle')} hint={t('citeCheck.input.hint')} />
      </TextOrFileForm>
    </Screen>
  );
}

const styles = StyleSheet.create({
  compactInput: { height: 260, maxHeight: 260 },
  regularInput: { height: 400, maxHeight: 400 },
});
