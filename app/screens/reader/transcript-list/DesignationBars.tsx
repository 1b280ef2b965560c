import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { LineDecoration } from '@/features/annotations/AnnotationIndex';

const MAX_LANE_WIDTH = 6;
const BAR_FRACTION = 0.7;

interface DesignationBarsProps {
  decoration: LineDecoration;
  width: number;
}

/** One bar for each designation on a line. Lanes narrow on a crowded page, so the text never moves. */
export function DesignationBars({ decoration, width }: DesignationBarsProps): ReactNode {
  const laneWidth = Math.min(MAX_LANE_WIDTH, width / Math.max(2, decoration.laneCount));
  return decoration.bars.map(({ designation, lane }) => (
    <View
      key={designation.id}
      testID="designation-bar"
      style={[
        styles.bar,
        {
          left: lane * laneWidth,
          width: laneWidth * BAR_FRACTION,
          backgroundColor: designation.issueCode.color,
        },
      ]}
    />
  ));
}

const styles = StyleSheet.create({ bar: { position: 'absolute', top: 0, bottom: 0 } });
