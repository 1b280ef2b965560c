import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useAuthorNamePrompt } from '@/components/authors/useAuthorNamePrompt';
import { TestimonyExcerpt } from '@/components/testimony/TestimonyExcerpt';
import { AppText } from '@/components/ui/AppText';
import { ButtonGroup } from '@/components/ui/ButtonGroup';
import { Card } from '@/components/ui/Card';
import { FormScrollView } from '@/components/ui/FormScrollView';
import { FormSection } from '@/components/ui/FormSection';
import { Header } from '@/components/ui/Header';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { createStyles } from '@/design/theme';
import { SPACING } from '@/design/tokens';
import {
  FONT_SIZE_RANGE,
  HANDS_FREE_SPEED_RANGE,
  type Settings,
} from '@/features/settings/settingsStore';
import { useServices, useSettings } from '@/hooks/appContext';
import { useAction } from '@/hooks/useAction';
import { useToast } from '@/hooks/useToast';
import { t } from '@/i18n';
import { AccountList } from './components/AccountList';
import { SliderRow } from './components/SliderRow';

const THEME_OPTIONS = (['system', 'light', 'dark'] as const).map((value) => ({
  value,
  label: t(`settings.theme.${value}`),
}));

const REPORT_FORMAT_OPTIONS = (['pdf', 'txt', 'xlsx'] as const).map((value) => ({
  value,
  label: t(`settings.reportFormat.${value}`),
}));

/** Two lines of testimony in the font that the Reader uses at this width. */
function TextSizePreview({ fontSize }: { fontSize: number }): ReactNode {
  const styles = useStyles();
  const lines = [
    { page: 1, line: 1, text: t('settings.reading.preview.question') },
    { page: 1, line: 2, text: t('settings.reading.preview.answer') },
  ];
  return (
    <View aria-hidden style={styles.preview}>
      <TestimonyExcerpt lines={lines} fontSize={fontSize} />
    </View>
  );
}

export function SettingsScreen(): ReactNode {
  const { appVersion } = useServices();
  const settings = useSettings((state) => state);
  const { showError } = useToast();
  const editName = useAction(useAuthorNamePrompt(t('common.save')));

  function changeSettings(changes: Partial<Settings>): void {
    settings.updateSettings(changes).catch(showError);
  }

  return (
    <Screen>
      <Header title={t('settings.title')} />
      <FormScrollView>
        <FormSection title={t('settings.theme.title')}>
          <ButtonGroup
            label={t('settings.theme.title')}
            options={THEME_OPTIONS}
            value={settings.theme}
            onChange={(theme) => changeSettings({ theme })}
          />
        </FormSection>
        <FormSection title={t('settings.reading.title')}>
          <Card>
            <SliderRow
              label={t('settings.reading.textSize')}
              valueText={t('settings.reading.points', { count: settings.readerFontSize })}
              range={FONT_SIZE_RANGE}
              value={settings.readerFontSize}
              onChange={(readerFontSize) => changeSettings({ readerFontSize })}
            />
            <TextSizePreview fontSize={settings.readerFontSize} />
            <SliderRow
              label={t('settings.reading.speed')}
              valueText={t('reader.handsFree.speed', { count: settings.handsFreeSpeed })}
              range={HANDS_FREE_SPEED_RANGE}
              value={settings.handsFreeSpeed}
              onChange={(handsFreeSpeed) => changeSettings({ handsFreeSpeed })}
            />
          </Card>
        </FormSection>
        <FormSection title={t('settings.reportFormat.title')}>
          <ButtonGroup
            label={t('settings.reportFormat.title')}
            options={REPORT_FORMAT_OPTIONS}
            value={settings.defaultReportFormat}
            onChange={(defaultReportFormat) => changeSettings({ defaultReportFormat })}
          />
        </FormSection>
        <FormSection title={t('merging.name.section')} hint={t('merging.name.message')}>
          <Card>
            <ListRow
              title={t('merging.name.title')}
              subtitle={settings.authorName ?? t('merging.name.empty')}
              isSemibold={false}
              trailing={<Icon name="chevron-forward" size={18} color="textSecondary" />}
              hasSeparator={false}
              onPress={() => editName()}
            />
          </Card>
        </FormSection>
        <FormSection title={t('settings.accounts.title')} hint={t('settings.accounts.hint')}>
          <Card>
            <AccountList />
          </Card>
        </FormSection>
        <FormSection title={t('settings.about.title')} hint={t('settings.about.hint')}>
          <Card>
            <ListRow
              title={t('settings.about.version')}
              trailing={<AppText color="textSecondary">{appVersion}</AppText>}
              hasSeparator={false}
            />
          </Card>
        </FormSection>
      </FormScrollView>
    </Screen>
  );
}

const useStyles = createStyles(({ colors }) => ({
  preview: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
