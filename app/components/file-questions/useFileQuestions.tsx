import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Sheet } from '@/components/overlays/Sheet';
import { useDialogs } from '@/components/overlays/useDialogs';
import { FooterBar, FooterButton } from '@/components/ui/FooterBar';
import { SPACING } from '@/design/tokens';
import {
  checkTranscriptFile,
  countUncitedLines,
  type FileQuestion,
} from '@/features/transcript-import/importTranscript';
import {
  addChoices,
  UnsupportedFormatError,
  type TranscriptFile,
} from '@/features/transcript-import/readTranscriptFile';
import type { ConfirmConversion } from '@/features/transcript-parser/decodeText';
import type { ParseChoices } from '@/features/transcript-parser/parseResult';
import { useData } from '@/hooks/appContext';
import { useOverlay } from '@/hooks/useOverlay';
import { t } from '@/i18n';
import { describeFormat, useCopyFormatRequest } from './formatRequest';
import { QuestionForm } from './QuestionForm';
import { UncitedTestimony, type SummarizedFile } from './UncitedTestimony';

/** The import list's questions, as sheets for a single file. Undefined means that the user cancelled. */
interface FileQuestions {
  /** Returns the question that a list or a brief raises if it is not UTF-8. */
  createConversionPrompt(fileName: string): ConfirmConversion;
  /** Asks every question that a transcript raises, and resolves with the file and the answers. */
  reviewTranscriptFile(file: TranscriptFile): Promise<TranscriptFile | undefined>;
}

export function useFileQuestions(): FileQuestions {
  const data = useData();
  const openOverlay = useOverlay();
  const { confirm, runWithProgress } = useDialogs();
  const copyFormatRequest = useCopyFormatRequest();

  const askQuestion = (
    fileName: string,
    question: FileQuestion,
  ): Promise<ParseChoices | undefined> =>
    openOverlay<ParseChoices>((close) => (
      <QuestionSheet fileName={fileName} question={question} onClose={close} />
    ));

  function createConversionPrompt(fileName: string): ConfirmConversion {
    return async (preview) => Boolean(await askQuestion(fileName, { kind: 'convert', ...preview }));
  }

  async function offerFormatRequest(
    fileName: string,
    error: UnsupportedFormatError,
  ): Promise<undefined> {
    const isAccepted = await confirm({
      title: t('fileImport.panel.rejected'),
      message: `${error.userMessage}\n\n${describeFormat(error.format)}`,
      confirmLabel: t('fileImport.format.copy'),
      cancelLabel: t('common.close'),
    });
    if (isAccepted) await copyFormatRequest(fileName);
  }

  async function reviewTranscriptFile(file: TranscriptFile): Promise<TranscriptFile | undefined> {
    const result = await runWithProgress({ title: t('fileImport.delivery.opening') }, (options) =>
      checkTranscriptFile(data, file, options),
    ).catch((error: unknown) => {
      if (error instanceof UnsupportedFormatError) return offerFormatRequest(file.name, error);
      throw error;
    });
    if (!result) return undefined;
    if ('question' in result) {
      const choices = await askQuestion(file.name, result.question);
      return choices && reviewTranscriptFile(addChoices(file, choices));
    }
    if (countUncitedLines(result.summary) === 0) return file;
    const answer = await openOverlay<UncitedAnswer>((close) => (
      <UncitedSheet initialResult={{ file, ...result }} onClose={close} />
    ));
    return answer === 'clear'
      ? reviewTranscriptFile(addChoices(file, { typedPageNumbers: {} }))
      : answer;
  }

  return { createConversionPrompt, reviewTranscriptFile };
}

interface QuestionSheetProps {
  fileName: string;
  question: FileQuestion;
  /** Receives nothing if the user cancels. */
  onClose: (choices?: ParseChoices) => void;
}

function QuestionSheet({ fileName, question, onClose }: QuestionSheetProps): ReactNode {
  return (
    <Sheet
      title={t(`fileImport.${question.kind}.title`)}
      subtitle={fileName}
      onDismiss={onClose}
      footer={
        question.kind === 'convert' && (
          <FooterBar>
            <FooterButton
              label={t('fileImport.convert.action')}
              onPress={() => onClose({ convert: true })}
            />
          </FooterBar>
        )
      }
    >
      <View style={styles.content}>
        <QuestionForm question={question} onAnswer={onClose} />
      </View>
    </Sheet>
  );
}

type UncitedAnswer = TranscriptFile | 'clear';

interface UncitedSheetProps {
  initialResult: SummarizedFile;
  onClose: (answer?: UncitedAnswer) => void;
}

function UncitedSheet({ initialResult, onClose }: UncitedSheetProps): ReactNode {
  const [result, setResult] = useState(initialResult);
  return (
    <Sheet
      title={t('fileImport.uncited.title')}
      subtitle={result.file.name}
      dismissesOnOutsideTap={false}
      onDismiss={onClose}
      footer={
        <FooterBar>
          <FooterButton
            label={t('fileImport.uncited.continue')}
            onPress={() => onClose(result.file)}
          />
        </FooterBar>
      }
    >
      <View style={styles.content}>
        <UncitedTestimony {...result} onChange={setResult} onClear={() => onClose('clear')} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
});
