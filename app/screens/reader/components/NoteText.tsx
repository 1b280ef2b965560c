import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { SPACING } from '../../../design/tokens';

interface NoteTextProps {
  text: string;
  hasIcon: boolean;
  numberOfLines?: number;
}

export function NoteText({ text, hasIcon, numberOfLines }: NoteTextProps): ReactNode {
  return (
    <View style={styles.note}>
      {hasIcon && (
        <View style={styles.icon}>
          <Icon name="chatbox" size={14} color="primary" />
        </View>
      )}
      <AppText variant="secondary" numberOfLines={numberOfLines} style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', gap: SPACING.sm },
  icon: { width: 16, alignItems: 'center', paddingTop: 3 },
  text: { flex: 1 },
});
