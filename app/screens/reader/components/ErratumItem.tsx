import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { DetailLine } from '@/components/ui/DetailLine';
import { Icon } from '@/components/ui/Icon';
import type { Erratum } from '@/data/core/entities';
import { formatCitation } from '@/data/ranges/lineRange';
import { createStyles } from '@/design/theme';
import { SPACING } from '@/design/tokens';
import { formatCorrection, formatErratumLabel } from '@/features/testimony/errata';
import { deleteErratum, restoreErratum } from '@/features/testimony/erratumActions';
import { useData } from '@/hooks/appContext';
import { useToast } from '@/hooks/useToast';
import { t } from '@/i18n';
import { useContent, useReaderOverlay } from '@/screens/reader/stores/readerStores';
import { ErratumSheet } from './ErratumSheet';
import { ToolRow, type Tool } from './ToolRow';

/** The original words struck through, and the corrected words. */
export function CorrectionText({ erratum }: { erratum: Erratum }): ReactNode {
  const styles = useStyles();
  return (
    <AppText variant="secondary" aria-label={formatCorrection({ ...erratum, reason: null })}>
      <AppText variant="secondary" color="textSecondary" style={styles.originalText}>
        {erratum.originalText}
      </AppText>
      {` → ${erratum.correctedText || t('testimony.erratum.deletedWords')}`}
    </AppText>
  );
}

/** The citation, the correction and the reason. */
export function ErratumSummary({ erratum }: { erratum: Erratum }): ReactNode {
  const styles = useStyles();
  const { id, range, reason } = erratum;
  const isUnlocated = useContent((content) => content.spansByErratumId.get(id) === null);
  return (
    <View style={styles.summary}>
      <View style={styles.titleRow}>
        <Icon name="create-outline" size={16} color="warning" />
        <AppText isSemibold>{t('testimony.erratum.name')}</AppText>
        <AppText variant="secondary" color="textSecondary">
          {formatCitation(range)}
        </AppText>
      </View>
      <CorrectionText erratum={erratum} />
      {reason !== null && (
        <AppText variant="caption" color="textSecondary">
          {t('testimony.erratum.reasonLine', { reason })}
        </AppText>
      )}
      {isUnlocated && (
        <DetailLine
          icon="warning-outline"
          color="warning"
          text={t('testimony.erratum.unlocated')}
        />
      )}
    </View>
  );
}

interface ErratumItemProps {
  erratum: Erratum;
  closePopover: () => void;
}

/** An erratum in the popover of its line, with Edit and Delete. */
export function ErratumItem({ erratum, closePopover }: ErratumItemProps): ReactNode {
  const styles = useStyles();
  const data = useData();
  const openOverlay = useReaderOverlay();
  const { showToast } = useToast();
  const tools: Tool[] = [
    {
      label: t('testimony.erratum.edit'),
      icon: 'pencil-outline',
      run: () =>
        openOverlay<boolean>((close) => (
          <ErratumSheet initialContent={erratum} erratum={erratum} onClose={close} />
        )),
    },
    {
      label: t('common.delete'),
      icon: 'trash-outline',
      color: 'danger',
      async run() {
        await deleteErratum(data, erratum);
        closePopover();
        showToast(t('testimony.erratum.deleted'), { undo: () => restoreErratum(data, erratum) });
      },
    },
  ];
  return (
    <View role="group" aria-label={formatErratumLabel(erratum)} style={styles.item}>
      <View style={styles.content}>
        <ErratumSummary erratum={erratum} />
      </View>
      <ToolRow tools={tools} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  summary: { gap: 2 },
  titleRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  originalText: { textDecorationLine: 'line-through' },
  item: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    paddingVertical: SPACING.sm,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  content: { flex: 1 },
}));
