import Slider from '@react-native-community/slider';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { IconButton } from '../../../components/IconButton';
import { createStyles, useTheme } from '../../../design/theme';
import { SPACING, TOUCH_TARGET } from '../../../design/tokens';
import { HANDS_FREE_SPEED_RANGE } from '../../../features/settings/settingsStore';
import { useSettings } from '../../../hooks/appContext';
import { useToast } from '../../../hooks/useToast';
import { t } from '../../../i18n';
import { usePanels, useReaderStores } from '../stores/readerStores';

/** The speed control, shown while hands-free reading runs or is paused. */
export function HandsFreeBar(): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const { panels } = useReaderStores();
  const { showError } = useToast();
  const mode = usePanels((state) => state.handsFreeMode);
  const { handsFreeSpeed, updateSettings } = useSettings((settings) => settings);
  if (mode === 'off') return null;

  return (
    <View style={styles.bar}>
      <View style={styles.labels}>
        <AppText variant="secondary" isSemibold>
          {t(`reader.handsFree.${mode}`)}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {t('reader.handsFree.speed', { count: handsFreeSpeed })}
        </AppText>
      </View>
      <Slider
        accessibilityLabel={t('reader.handsFree.speedLabel')}
        minimumValue={HANDS_FREE_SPEED_RANGE.min}
        maximumValue={HANDS_FREE_SPEED_RANGE.max}
        step={1}
        tapToSeek
        value={handsFreeSpeed}
        minimumTrackTintColor={colors.primary}
        maximumTrackTintColor={colors.border}
        thumbTintColor={colors.primary}
        onValueChange={(value) => updateSettings({ handsFreeSpeed: value }).catch(showError)}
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
  slider: { flex: 1, maxWidth: 320, height: TOUCH_TARGET },
}));
