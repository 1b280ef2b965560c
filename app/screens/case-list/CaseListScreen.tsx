import type { ReactNode } from 'react';
import { FlatList, View } from 'react-native';
import { useCaseDialogs } from '@/components/cases/useCaseDialogs';
import { usePickPackage } from '@/components/storage/usePickPackage';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { FooterBar, FooterButton } from '@/components/ui/FooterBar';
import { Header } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { CaptionHeading } from '@/components/ui/SectionHeader';
import { useTextSizeClass } from '@/components/ui/useTextSizeClass';
import { createStyles } from '@/design/theme';
import { SPACING } from '@/design/tokens';
import { loadCaseList, type RecentReading } from '@/features/cases/loadCaseList';
import { useAction } from '@/hooks/useAction';
import { useQuery } from '@/hooks/useQuery';
import { t } from '@/i18n';
import type { ScreenProps } from '@/navigation/routes';
import { CaseRow } from './components/CaseRow';
import { ReadingCard } from './components/ReadingCard';

function ListHeader({ readings }: { readings: readonly RecentReading[] }): ReactNode {
  const styles = useStyles();
  const { isCompact } = useTextSizeClass();
  return (
    <View style={styles.header}>
      {readings.length > 0 && (
        <>
          <CaptionHeading>{t('caseList.continueReading')}</CaptionHeading>
          <View style={styles.cards}>
            {(isCompact ? readings.slice(0, 1) : readings).map((reading) => (
              <ReadingCard key={reading.transcript.id} reading={reading} />
            ))}
          </View>
        </>
      )}
      <CaptionHeading>{t('caseList.allCases')}</CaptionHeading>
    </View>
  );
}

export function CaseListScreen({ navigation }: ScreenProps<'CaseList'>): ReactNode {
  const styles = useStyles();
  const { isCompact } = useTextSizeClass();
  const listQuery = useQuery(loadCaseList);
  const createCase = useAction(useCaseDialogs().promptToCreateCase);
  const importPackage = usePickPackage((file) => navigation.navigate('ImportPackage', { file }));
  const importProps = {
    label: t('caseList.importPackageButton'),
    icon: 'download-outline',
    variant: 'secondary',
    onPress: importPackage,
  } as const;
  const createProps = {
    label: t('caseList.newCaseButton'),
    icon: 'add',
    onPress: createCase,
  } as const;

  return (
    <Screen>
      <Header title={t('caseList.title')} hasBackButton={false}>
        {!isCompact && (
          <View style={styles.headerButtons}>
            <Button {...importProps} />
            <Button {...createProps} />
          </View>
        )}
        <IconButton
          icon="settings-outline"
          label={t('caseList.settings')}
          onPress={() => navigation.navigate('Settings')}
        />
      </Header>
      <QueryView query={listQuery}>
        {({ cases, readings }) =>
          cases.length === 0 ? (
            <EmptyState
              icon="briefcase-outline"
              title={t('caseList.emptyTitle')}
              message={t('caseList.emptyMessage')}
            >
              <Button label={t('caseList.createCase')} onPress={createCase} />
              <Button label={t('caseList.importPackage')} variant="plain" onPress={importPackage} />
            </EmptyState>
          ) : (
            <>
              <FlatList
                data={cases}
                contentContainerStyle={styles.list}
                ListHeaderComponent={<ListHeader readings={readings} />}
                renderItem={({ item }) => <CaseRow caseSummary={item} />}
              />
              {isCompact && (
                <FooterBar>
                  <FooterButton {...importProps} />
                  <FooterButton {...createProps} />
                </FooterBar>
              )}
            </>
          )
        }
      </QueryView>
    </Screen>
  );
}

const useStyles = createStyles(({ borders }) => ({
  headerButtons: { flexDirection: 'row', gap: SPACING.md, marginRight: SPACING.xs },
  list: { width: '100%', maxWidth: 912, alignSelf: 'center' },
  header: { ...borders.bottom, paddingHorizontal: SPACING.lg },
  cards: { flexDirection: 'row', gap: SPACING.lg },
}));
