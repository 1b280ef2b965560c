import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '@/design/tokens';
import { listCommonGrounds } from '@/features/trial-designations/trialRecord';
import { Chip } from '@/components/ui/Chip';
import { useFontScale } from '@/components/ui/useFontScale';

/** Fits the longest ground with its check mark. */
const MIN_CHIP_WIDTH = 156;

interface GroundChipsProps {
  objections: readonly string[];
  onToggle: (ground: string) => void;
}

/** A grid, so that checking one ground does not move the next from under the finger. */
export function GroundChips({ objections, onToggle }: GroundChipsProps): ReactNode {
  const minWidth = MIN_CHIP_WIDTH * useFontScale();
  return (
    <View style={styles.chips}>
      {listCommonGrounds().map((ground) => (
        <Chip
          key={ground}
          label={ground}
          isChecked={objections.includes(ground)}
          onPress={() => onToggle(ground)}
          style={[styles.chip, { minWidth }]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
  chip: { flexGrow: 1, flexBasis: '40%' },
});
