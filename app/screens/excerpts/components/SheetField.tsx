import { FlashList } from '@shopify/flash-list';
import { xor } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Sheet } from '@/components/overlays/Sheet';
import { AppText } from '@/components/ui/AppText';
import { CheckMark } from '@/components/ui/ChoiceRow';
import { FieldButton } from '@/components/ui/FieldButton';
import { FooterBar, FooterButton } from '@/components/ui/FooterBar';
import { FormSection } from '@/components/ui/FormSection';
import { Touchable } from '@/components/ui/Touchable';
import { collapseWhitespace } from '@/data/core/names';
import { createStyles } from '@/design/theme';
import { SPACING } from '@/design/tokens';
import type { PaperSheet } from '@/features/excerpts/sheets';
import { useOverlay } from '@/hooks/useOverlay';
import { t } from '@/i18n';

interface SheetChoices {
  kind: 'caption' | 'certificate';
  sheets: readonly PaperSheet[];
  selectedIds: readonly string[];
}

interface SheetFieldProps extends SheetChoices {
  /** False if no sheet was recognized as this kind. */
  isProposed: boolean;
  onChange: (selectedIds: string[]) => void;
}

function formatSheetName({ page, isNumbered }: PaperSheet): string {
  return isNumbered ? t('excerpts.page', { page }) : t('reports.document.unnumberedPage');
}

/** Omits the rules that frame a caption, and any testimony above a certificate on its page. */
function formatPreview({ text }: PaperSheet, kind: SheetChoices['kind']): string {
  const startOffset = kind === 'certificate' ? Math.max(0, text.search(/^.*certif/im)) : 0;
  return collapseWhitespace(text.slice(startOffset).replace(/(?:^|\s)[-_=*)(:§|x]+(?=\s|$)/g, ' '));
}

/** Shows the chosen caption or certificate by its first words, and opens the list of sheets. */
export function SheetField({ isProposed, onChange, ...choices }: SheetFieldProps): ReactNode {
  const { kind, sheets, selectedIds } = choices;
  const openOverlay = useOverlay();
  const selectedSheets = sheets.filter(({ id }) => selectedIds.includes(id));

  async function showPicker(): Promise<void> {
    const newIds = await openOverlay<string[]>((close) => (
      <SheetPicker {...choices} onClose={close} />
    ));
    if (newIds) onChange(newIds);
  }

  return (
    <FormSection title={t(`excerpts.${kind}`)}>
      <FieldButton
        label={t(`excerpts.${kind}`)}
        text={selectedSheets.map(formatSheetName).join(', ') || null}
        placeholder={t('excerpts.noSheet')}
        onPress={showPicker}
      />
      {selectedSheets[0] && (
        <AppText variant="caption" color="textSecondary" numberOfLines={2}>
          {formatPreview(selectedSheets[0], kind)}
        </AppText>
      )}
      {!selectedSheets[0] && !isProposed && (
        <AppText variant="caption" color="warning">
          {t(`excerpts.notFound.${kind}`)}
        </AppText>
      )}
    </FormSection>
  );
}

function SheetPicker({
  kind,
  sheets,
  selectedIds: initialIds,
  onClose,
}: SheetChoices & { onClose: (selectedIds?: string[]) => void }): ReactNode {
  const styles = useStyles();
  const [selectedIds, setSelectedIds] = useState([...initialIds]);
  return (
    <Sheet
      title={t(`excerpts.${kind}`)}
      size="tall"
      onDismiss={onClose}
      footer={
        <FooterBar>
          <FooterButton label={t('common.done')} onPress={() => onClose(selectedIds)} />
        </FooterBar>
      }
    >
      <FlashList
        // A certificate is near the end, so its list starts with the last sheet.
        data={kind === 'caption' ? sheets : [...sheets].reverse()}
        extraData={selectedIds}
        keyExtractor={({ id }) => id}
        renderItem={({ item: sheet }) => (
          <Touchable
            role="checkbox"
            aria-checked={selectedIds.includes(sheet.id)}
            onPress={() => setSelectedIds((current) => xor(current, [sheet.id]))}
            style={styles.row}
          >
            <CheckMark isChecked={selectedIds.includes(sheet.id)} />
            <View style={styles.texts}>
              <AppText isSemibold>{formatSheetName(sheet)}</AppText>
              <AppText variant="secondary" color="textSecondary" numberOfLines={4}>
                {formatPreview(sheet, kind)}
              </AppText>
            </View>
          </Touchable>
        )}
      />
    </Sheet>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  texts: { flex: 1 },
}));
