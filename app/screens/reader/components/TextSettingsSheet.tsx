import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { Sheet, type Anchor } from '@/components/overlays/Sheet';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { createStyles } from '@/design/theme';
import { RADIUS, SPACING } from '@/design/tokens';
import { FONT_SIZE_RANGE, type Settings } from '@/features/settings/settingsStore';
import { useSettings } from '@/hooks/appContext';
import { useToast } from '@/hooks/useToast';
import { t } from '@/i18n';

export function TextSettingsSheet({
  anchor,
  onClose,
}: {
  anchor?: Anchor;
  onClose: () => void;
}): ReactNode {
  const styles = useStyles();
  const { readerFontSize, showsTimestamps, updateSettings } = useSettings((settings) => settings);
  const { showError } = useToast();

  function changeSettings(changes: Partial<Settings>): void {
    updateSettings(changes).catch(showError);
  }

  return (
    <Sheet title={t('reader.text.title')} anchor={anchor} width={340} onDismiss={onClose}>
      <View style={styles.content}>
        <View style={styles.sizeRow}>
          <AppText style={styles.sizeLabel}>{t('reader.text.size')}</AppText>
          <View style={styles.stepper}>
            <IconButton
              icon="remove"
              color="primary"
              label={t('reader.text.smaller')}
              disabled={readerFontSize <= FONT_SIZE_RANGE.min}
              onPress={() => changeSettings({ readerFontSize: readerFontSize - 1 })}
            />
            <AppText isSemibold aria-live="polite" style={styles.sizeValue}>
              {readerFontSize}
            </AppText>
            <IconButton
              icon="add"
              color="primary"
              label={t('reader.text.larger')}
              disabled={readerFontSize >= FONT_SIZE_RANGE.max}
              onPress={() => changeSettings({ readerFontSize: readerFontSize + 1 })}
            />
          </View>
        </View>
        <SwitchRow
          label={t('reader.text.timestamps')}
          hint={t('reader.text.timestampsHint')}
          value={showsTimestamps}
          onChange={(value) => changeSettings({ showsTimestamps: value })}
        />
      </View>
    </Sheet>
  );
}

const useStyles = createStyles(({ colors }) => ({
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
  sizeRow: { flexDirection: 'row', alignItems: 'center' },
  sizeLabel: { flex: 1 },
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.control,
    backgroundColor: colors.fill,
  },
  sizeValue: { minWidth: 32, textAlign: 'center' },
}));
