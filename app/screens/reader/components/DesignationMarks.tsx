import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { filterByIssueCodes } from '@/features/annotations/annotationFilters';
import { getSliderMarks } from '@/features/reader/getSliderMarks';
import { useContent, usePanels, useReaderStores } from '@/screens/reader/stores/readerStores';

/** The designations above the position slider. It is memoized because its parent renders on each line. */
export const DesignationMarks = memo(function DesignationMarks(): ReactNode {
  const { numbering } = useReaderStores();
  const { designations } = useContent((content) => content.annotationIndex);
  const filterCodeIds = usePanels((state) => state.filterCodeIds);
  return getSliderMarks(numbering, filterByIssueCodes(designations, filterCodeIds)).map(
    ({ fraction, color }) => (
      <View
        key={fraction}
        testID="slider-mark"
        style={[styles.mark, { left: `${100 * fraction}%`, backgroundColor: color }]}
      />
    ),
  );
});

const styles = StyleSheet.create({
  mark: { position: 'absolute', top: -11, width: 4, height: 8, marginLeft: -2, borderRadius: 1.5 },
});
