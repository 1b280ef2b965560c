import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { IntegerSlider } from '@/components/ui/IntegerSlider';
import { createStyles } from '@/design/theme';
import { SPACING } from '@/design/tokens';
import { HANDS_FREE_SPEED_RANGE } from '@/features/settings/settingsStore';
import { useSettings } from '@/hooks/appContext';
import { useToast } from '@/hooks/useToast';
import { t } from '@/i18n';
import { usePanels, useReaderStores } from '@/screens/reader/stores/readerStores';
import { BAR_FONT_SCALE } from './ToolRow';

/** The speed control, shown while hands-free reading runs or is paused. */
export function HandsFreeBar(): ReactNode {
  const styles = useStyles();
  const { panels } = useReaderStores();
  const { showError } = useToast();
  const mode = usePanels((state) => state.handsFreeMode);
  const { handsFreeSpeed, updateSettings } = useSettings((settings) => settings);
  if (mode === 'off') return null;

  const speedText = t('reader.handsFree.speed', { count: handsFreeSpeed });
  return (
    <View style={styles.bar}>
      <View style={styles.labels}>
        <AppText variant="secondary" isSemibold maxFontSizeMultiplier={BAR_FONT_SCALE}>
          {t(`reader.handsFree.${mode}`)}
        </AppText>
        <AppText variant="caption" maxFontSizeMultiplier={BAR_FONT_SCALE} color="textSecondary">
          {speedText}
        </AppText>
      </View>
      <IntegerSlider
        label={t('reader.handsFree.speedLabel')}
        valueText={speedText}
        range={HANDS_FREE_SPEED_RANGE}
        value={handsFreeSpeed}
        onChange={(value) => updateSettings({ handsFreeSpeed: value }).catch(showError)}
        style={styles.slider}
      />
      <IconButton
        icon="close"
        size={21}
        color="textSecondary"
        label={t('reader.handsFree.stop')}
        onPress={() => panels.setState({ handsFreeMode: 'off' })}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.xs,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  labels: { minWidth: 104, maxWidth: '45%' },
  slider: { maxWidth: 320 },
}));
