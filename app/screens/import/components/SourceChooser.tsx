import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { IconTile } from '@/components/ui/IconTile';
import { SourceList } from '@/components/storage/SourceList';
import { createStyles } from '@/design/theme';
import { MAX_FORM_WIDTH, RADIUS, SPACING } from '@/design/tokens';
import { useSizeClass } from '@/design/useSizeClass';
import type { ImportKind } from '@/features/file-import/importItem';
import type { SourceFile } from '@/features/storage/sourceFile';
import { t } from '@/i18n';

interface SourceChooserProps {
  kind: ImportKind;
  onFilesSelected: (files: SourceFile[]) => void;
}

/** The first step: what can be imported, and from where. */
export function SourceChooser({ kind, onFilesSelected }: SourceChooserProps): ReactNode {
  const styles = useStyles();
  const { isCompact, isShort } = useSizeClass();
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <View style={styles.intro}>
        {!isShort && (
          <IconTile
            icon={kind === 'exhibit' ? 'documents-outline' : 'document-text-outline'}
            isLarge
          />
        )}
        <AppText variant="heading" role="heading" style={styles.text}>
          {t(`fileImport.intro.${kind}.title`)}
        </AppText>
        <AppText color="textSecondary" style={styles.text}>
          {t(`fileImport.intro.${kind}.message`)}
        </AppText>
      </View>
      <View style={isCompact ? styles.compactSources : styles.regularSources}>
        <View style={!isCompact && styles.framedRows}>
          <SourceList onFilesSelected={onFilesSelected} />
        </View>
      </View>
    </ScrollView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  content: { width: '100%', maxWidth: MAX_FORM_WIDTH, alignSelf: 'center' },
  intro: {
    alignItems: 'center',
    gap: SPACING.sm,
    padding: SPACING.xl,
  },
  compactSources: { borderTopWidth: 1, borderTopColor: colors.border },
  regularSources: {
    marginBottom: SPACING.xl,
    borderWidth: 1,
    borderRadius: RADIUS.overlay,
    overflow: 'hidden',
    borderColor: colors.border,
  },
  // Hides the last row's separator behind the frame.
  framedRows: { marginBottom: -1 },
  text: { maxWidth: 440, textAlign: 'center' },
}));
