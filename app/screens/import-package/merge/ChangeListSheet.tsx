import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AuthorLabel } from '@/components/authors/AuthorLabel';
import { Sheet } from '@/components/overlays/Sheet';
import { AppText } from '@/components/ui/AppText';
import { createStyles } from '@/design/theme';
import { SPACING } from '@/design/tokens';
import {
  describeChange,
  describeRecord,
  type RecordChange,
} from '@/features/merging/describeMerge';
import type { GetTarget } from '@/features/merging/recordType';
import { RecordHeading } from './ConflictRow';

interface ChangeListSheetProps {
  title: string;
  subtitle?: string;
  changes: readonly RecordChange[];
  getTarget: GetTarget;
  onClose: () => void;
}

export function ChangeListSheet({
  title,
  subtitle,
  changes,
  getTarget,
  onClose,
}: ChangeListSheetProps): ReactNode {
  const styles = useStyles();
  return (
    <Sheet title={title} subtitle={subtitle} size="tall" width={560} onDismiss={onClose}>
      <FlashList
        data={changes}
        renderItem={({ item }) => (
          <View style={styles.row}>
            <RecordHeading {...describeRecord(item.list, item.values, getTarget)} />
            {describeChange(item, getTarget).map((line) => (
              <AppText key={line} variant="secondary">
                {line}
              </AppText>
            ))}
            <AuthorLabel author={item.author} />
          </View>
        )}
      />
    </Sheet>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: {
    gap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
}));
