import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../design/tokens';
import { listCommonGrounds } from '../../features/trial-designations/trialRecord';
import { Chip } from '../Chip';

interface GroundChipsProps {
  objections: readonly string[];
  onToggle: (ground: string) => void;
}

export function GroundChips({ objections, onToggle }: GroundChipsProps): ReactNode {
  return (
    <View style={styles.chips}>
      {listCommonGrounds().map((ground) => (
        <Chip
          key={ground}
          label={ground}
          isChecked={objections.includes(ground)}
          onPress={() => onToggle(ground)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
});
