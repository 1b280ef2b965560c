import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SPACING, TOUCH_TARGET, type ColorName } from '@/design/tokens';
import { useAction } from '@/hooks/useAction';

/** The Reader's bars follow the system text size only this far, to leave room for the text. */
export const BAR_FONT_SCALE = 1.4;

export interface Tool {
  label: string;
  /** Explains a short label to screen readers. */
  hint?: string;
  icon: IconName;
  color?: ColorName;
  /** A failure is shown as a toast. */
  run: () => unknown;
}

interface ToolRowProps {
  tools: readonly Tool[];
  /** Whether the tools share the row's whole width. */
  isStretched?: boolean;
  /** Spreads the tools evenly over this many rows. */
  rowCount?: number;
}

/** Icon buttons with labels, of which one runs at a time. They wrap when the text is large. */
export function ToolRow({ tools, isStretched = false, rowCount = 1 }: ToolRowProps): ReactNode {
  const runTool = useAction(async (tool: Tool) => tool.run());
  const columnStyle = rowCount > 1 && {
    flexGrow: 0,
    width: `${Math.floor(100 / Math.ceil(tools.length / rowCount))}%` as const,
  };
  return (
    <View style={styles.row}>
      {tools.map((tool) => (
        <Touchable
          key={tool.label}
          aria-label={tool.label}
          accessibilityHint={tool.hint}
          onPress={() => runTool(tool)}
          style={[styles.tool, isStretched ? styles.stretchedTool : styles.paddedTool, columnStyle]}
        >
          <Icon name={tool.icon} size={21} color={tool.color} />
          <AppText variant="caption" color={tool.color} maxFontSizeMultiplier={BAR_FONT_SCALE}>
            {tool.label}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap' },
  tool: {
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 1,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.control,
  },
  stretchedTool: { flexGrow: 1, paddingHorizontal: SPACING.xs },
  paddedTool: { minWidth: 52, paddingHorizontal: 6 },
});
