import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '@/design/tokens';
import { Icon, type IconName } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet, type Anchor } from './Sheet';

export interface Action {
  label: string;
  icon: IconName;
  isDestructive?: boolean;
  /** Runs after the list has closed. A failure is shown as a toast. */
  run: () => unknown;
}

export interface ActionListOptions {
  title: string;
  subtitle?: string;
  anchor?: Anchor;
  /** False entries are filtered out, so that an action can be written with a condition. */
  actions: readonly (Action | false)[];
}

export function ActionSheet({
  actions,
  onClose,
  ...sheetProps
}: ActionListOptions & { onClose: (action?: Action) => void }): ReactNode {
  return (
    <Sheet {...sheetProps} width={340} onDismiss={onClose}>
      <View style={styles.list}>
        {actions
          .filter((action) => action !== false)
          .map((action) => {
            const color = action.isDestructive ? 'danger' : 'text';
            return (
              <ListRow
                key={action.label}
                title={action.label}
                titleColor={color}
                leading={<Icon name={action.icon} color={color} />}
                hasSeparator={false}
                onPress={() => onClose(action)}
              />
            );
          })}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ list: { paddingBottom: SPACING.sm } });
