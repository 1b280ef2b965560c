import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ColorDot } from '@/components/ui/ColorDot';
import { Icon, type IconName } from '@/components/ui/Icon';
import type { MarkupKind } from '@/data/core/entities';
import type { ColorName } from '@/design/tokens';
import { isDesignation, type Annotation } from '@/features/annotations/annotations';

const SYMBOL_SIZE = 16;

const MARKUP_ICONS: Record<MarkupKind, { name: IconName; color: ColorName }> = {
  highlight: { name: 'highlight', color: 'text' },
  underline: { name: 'underline', color: 'text' },
  flag: { name: 'flag', color: 'warning' },
  note: { name: 'chatbox', color: 'primary' },
};

/** A designation's color, or the icon of a kind of markup. */
export function AnnotationSymbol({ annotation }: { annotation: Annotation }): ReactNode {
  return (
    <View style={styles.symbol}>
      {isDesignation(annotation) ? (
        <ColorDot color={annotation.issueCode.color} size={11} />
      ) : (
        <Icon {...MARKUP_ICONS[annotation.kind]} size={SYMBOL_SIZE} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ symbol: { width: SYMBOL_SIZE, alignItems: 'center' } });
