import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '@/design/tokens';
import { listFederalGrounds } from '@/features/trial-designations/trialRecord';
import { Chip } from '@/components/ui/Chip';
import { useFontScale } from '@/components/ui/useFontScale';
import { useSettings } from '@/hooks/appContext';

export function useObjectionGrounds(): string[] {
  return useSettings((settings) => settings.objectionGrounds) ?? listFederalGrounds();
}

/** Fits the longest federal ground with its check mark. */
const MIN_CHIP_WIDTH = 156;
/** A ground with more characters than fit in `MIN_CHIP_WIDTH` takes a whole row. */
const MAX_HALF_ROW_LENGTH = 18;

interface GroundChipsProps {
  objections: readonly string[];
  onToggle: (ground: string) => void;
}

/** Uses a grid, so that a check mark does not change the position of the following chips. */
export function GroundChips({ objections, onToggle }: GroundChipsProps): ReactNode {
  const grounds = useObjectionGrounds();
  const minWidth = MIN_CHIP_WIDTH * useFontScale();
  return (
    <View style={styles.chips}>
      {grounds.map((ground) => (
        <Chip
          key={ground}
          label={ground}
          isChecked={objections.includes(ground)}
          onPress={() => onToggle(ground)}
          style={[
            styles.chip,
            { minWidth },
            ground.length > MAX_HALF_ROW_LENGTH && styles.wideChip,
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
  chip: { flexGrow: 1, flexBasis: '40%' },
  wideChip: { flexBasis: '100%' },
});
