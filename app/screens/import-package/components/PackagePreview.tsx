import { StackActions } from '@react-navigation/native';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useMemo, useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { AppText, preventLineBreaks } from '@/components/ui/AppText';
import { PackageContents } from '@/components/case-package/PackageContents';
import { usePackageTask } from '@/components/case-package/usePackageTask';
import { FooterBar, FooterButton } from '@/components/ui/FooterBar';
import { IconTile } from '@/components/ui/IconTile';
import { Notice } from '@/components/ui/Notice';
import { TextField } from '@/components/ui/TextField';
import { useTextSizeClass } from '@/components/ui/useTextSizeClass';
import { MAX_CASE_NAME_LENGTH } from '@/data/core/entities';
import { createStyles } from '@/design/theme';
import { SPACING } from '@/design/tokens';
import { formatFileSize } from '@/data/files/formatFileSize';
import { importCasePackage } from '@/features/case-package/importCasePackage';
import type { CasePackage } from '@/features/case-package/openCasePackage';
import { summarizeContents } from '@/features/case-package/summarizeContents';
import { useData } from '@/hooks/appContext';
import { useSubmit } from '@/hooks/useSubmit';
import { useToast } from '@/hooks/useToast';
import { t } from '@/i18n';
import { useAppNavigation } from '@/navigation/routes';
import { PackageFileList } from './PackageFileList';

interface PackagePreviewProps {
  casePackage: CasePackage;
  suggestedName: string;
  fileSize: number;
  /** Shown if the package can be merged into a case instead. */
  mergeOffer: ReactNode;
}

export function PackagePreview({
  casePackage,
  suggestedName,
  fileSize,
  mergeOffer,
}: PackagePreviewProps): ReactNode {
  const styles = useStyles();
  const { isCompact } = useTextSizeClass();
  const data = useData();
  const navigation = useAppNavigation();
  const { showToast } = useToast();
  const runPackageTask = usePackageTask();
  const [name, setName] = useState(suggestedName);
  const { manifest } = casePackage;
  const summary = useMemo(() => summarizeContents(manifest), [manifest]);
  const isNameEmpty = name.trim() === '';

  const { submit, isPending, errorMessage } = useSubmit(async () => {
    const newCase = await runPackageTask(t('casePackage.import.progress'), (options) =>
      importCasePackage(data, casePackage, name, options),
    );
    // Without `target`, the top screen is replaced, which can be a package that was opened since.
    navigation.dispatch({
      ...StackActions.replace('CaseHome', { caseId: newCase.id }),
      target: navigation.getState().key,
    });
    showToast(t('casePackage.import.done', { name: newCase.name }));
  });

  const form = (
    <View style={[styles.form, !isCompact && styles.regularForm]}>
      <View style={styles.identity}>
        <IconTile icon="briefcase-outline" />
        <View style={styles.fill}>
          <AppText variant="title">{manifest.caseName}</AppText>
          <AppText variant="secondary" color="textSecondary">
            {t('casePackage.import.origin', {
              date: format(parseISO(manifest.exportedAt), 'MMM d, yyyy'),
              size: preventLineBreaks(formatFileSize(fileSize)),
            })}
          </AppText>
        </View>
      </View>
      {mergeOffer}
      <View style={styles.nameSection}>
        <TextField
          label={t(mergeOffer ? 'merging.offer.newCaseName' : 'casePackage.import.name')}
          value={name}
          onChangeText={setName}
          maxLength={MAX_CASE_NAME_LENGTH}
          returnKeyType="done"
          errorMessage={isNameEmpty ? t('common.errors.nameRequired') : null}
        />
        {suggestedName !== manifest.caseName && !mergeOffer && (
          <Notice message={t('casePackage.import.nameInUse')} />
        )}
      </View>
      <PackageContents summary={summary} workProduct={summary} workProductState="received" />
    </View>
  );

  return (
    <>
      {isCompact ? (
        <PackageFileList casePackage={casePackage} header={form} />
      ) : (
        <View style={styles.columns}>
          <ScrollView keyboardShouldPersistTaps="handled" style={styles.formColumn}>
            {form}
          </ScrollView>
          <View style={styles.fill}>
            <PackageFileList casePackage={casePackage} />
          </View>
        </View>
      )}
      <FooterBar status={t('casePackage.import.status')} errorMessage={errorMessage}>
        <FooterButton
          label={t('casePackage.import.submit')}
          icon="download-outline"
          disabled={isNameEmpty}
          isPending={isPending}
          onPress={() => submit()}
        />
      </FooterBar>
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  fill: { flex: 1 },
  columns: { flex: 1, flexDirection: 'row' },
  formColumn: { flex: 1, maxWidth: 480, borderRightWidth: 1, borderRightColor: colors.border },
  form: { gap: SPACING.xl, padding: SPACING.lg },
  regularForm: { padding: SPACING.xl },
  identity: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  nameSection: { gap: SPACING.sm },
}));
