import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { FormSection } from '@/components/ui/FormSection';
import { SPACING } from '@/design/tokens';
import type { FileQuestion } from '@/features/transcript-import/importTranscript';
import type { ConversionPreview } from '@/features/transcript-parser/decodeText';
import type { ParseChoices } from '@/features/transcript-parser/parseResult';
import { t } from '@/i18n';
import { RawLines, StretchForm } from './UncitedTestimony';

function ConvertedLines({ affectedRowCount, sampleRows }: ConversionPreview): ReactNode {
  const omittedCount = affectedRowCount - sampleRows.length;
  if (affectedRowCount === 0) return <AppText>{t('fileImport.convert.noLines')}</AppText>;
  return (
    <FormSection
      title={t('fileImport.convert.lines', { count: affectedRowCount })}
      hint={
        omittedCount > 0 ? t('fileImport.convert.moreLines', { count: omittedCount }) : undefined
      }
    >
      <RawLines rows={sampleRows} />
    </FormSection>
  );
}

interface QuestionFormProps {
  question: FileQuestion;
  onAnswer: (choices: ParseChoices) => void;
}

/** Explains a question about a file. Its parent supplies the title, the padding and the Convert button. */
export function QuestionForm({ question, onAnswer }: QuestionFormProps): ReactNode {
  return (
    <View style={styles.form}>
      <AppText color="textSecondary">{t(`fileImport.${question.kind}.message`)}</AppText>
      {question.kind === 'convert' && <ConvertedLines {...question} />}
      {question.kind === 'firstPage' && (
        <StretchForm
          stretch={question.stretch}
          onSubmit={(page) => onAnswer({ typedPageNumbers: { [question.stretch.id]: page } })}
        />
      )}
      {question.kind === 'reading' && (
        <View style={styles.readings}>
          <RawLines rows={[question.sampleText.trim()]} />
          {question.readings.map(({ id, page, line }) => (
            <Button
              key={id}
              variant="secondary"
              label={t('fileImport.reading.option', { page, line })}
              onPress={() => onAnswer({ readingId: id })}
            />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: SPACING.lg },
  readings: { gap: SPACING.sm },
});
