import type { ReactNode } from 'react';
import { View } from 'react-native';
import { TextOrFileForm } from '@/components/file-questions/TextOrFileForm';
import { useFileQuestions } from '@/components/file-questions/useFileQuestions';
import { AppText } from '@/components/ui/AppText';
import { FormSection } from '@/components/ui/FormSection';
import { useDialogs } from '@/components/overlays/useDialogs';
import type { Transcript } from '@/data/core/entities';
import { UserFacingError } from '@/data/core/errors';
import { createStyles } from '@/design/theme';
import { FONTS, SPACING } from '@/design/tokens';
import { useSizeClass } from '@/design/useSizeClass';
import { readListFile } from '@/features/trial-designations/list-import/importDesignationList';
import type { DesignationList } from '@/features/trial-designations/list-parser/designationList';
import { parseDesignationList } from '@/features/trial-designations/list-parser/parseDesignationList';
import { useData } from '@/hooks/appContext';
import { t } from '@/i18n';
import type { PickedFile } from '@/platform/fileSystem';

const EXAMPLE_RANGES = [
  '12:4-13:2',
  '12:4-9',
  '012:04 - 013:02',
  '42.16-20',
  '42:16 to 43:2',
  '12, 4, 13, 2',
];

interface ListInputProps {
  transcripts: readonly Transcript[];
  text: string;
  onChangeText: (text: string) => void;
  onParsed: (list: DesignationList) => void;
}

export function ListInput({
  transcripts,
  text,
  onChangeText,
  onParsed,
}: ListInputProps): ReactNode {
  const styles = useStyles();
  const { isCompact, isShort } = useSizeClass();
  const data = useData();
  const { runWithProgress } = useDialogs();
  const { createConversionPrompt } = useFileQuestions();

  async function parseList(file: PickedFile | null): Promise<void> {
    const listText = file
      ? await readListFile(data, file, createConversionPrompt(file.name))
      : text;
    const list = await runWithProgress({ title: t('trial.import.reading') }, (options) =>
      parseDesignationList(listText, transcripts, options),
    );
    if (list.sections.length === 0) {
      throw new UserFacingError(
        `Expected at least 1 entry in listText of length ${listText.length}, found 0 and ${list.titleRows.length} title rows`,
        t('trial.import.errors.noRanges'),
      );
    }
    onParsed(list);
  }

  return (
    <TextOrFileForm
      label={t('trial.import.listLabel')}
      placeholder={t('trial.import.listPlaceholder')}
      autoCapitalize="none"
      chooseFileLabel={t('trial.import.chooseFile')}
      submitLabel={t('trial.import.preview')}
      text={text}
      onChangeText={onChangeText}
      onSubmit={parseList}
      style={[styles.input, !isShort && (isCompact ? styles.tallInput : styles.tallerInput)]}
    >
      <FormSection title={t('trial.import.formatsTitle')} hint={t('trial.import.formatsHint')}>
        <View style={styles.examples}>
          {EXAMPLE_RANGES.map((example) => (
            <AppText key={example} variant="caption" style={styles.example}>
              {example}
            </AppText>
          ))}
        </View>
      </FormSection>
    </TextOrFileForm>
  );
}

const useStyles = createStyles(({ colors }) => ({
  input: { fontFamily: FONTS.mono, fontSize: 14 },
  tallInput: { height: 220 },
  tallerInput: { height: 320, maxHeight: 320 },
  examples: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  example: {
    fontFamily: FONTS.mono,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: 6,
    overflow: 'hidden',
    backgroundColor: colors.fill,
  },
}));
