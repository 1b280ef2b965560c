import { xor } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { FormSheet } from '@/components/overlays/FormSheet';
import { Sheet } from '@/components/overlays/Sheet';
import { AppText } from '@/components/ui/AppText';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { FilterableList, MAX_UNFILTERED_ROW_COUNT } from '@/components/ui/FilterableList';
import { ListRow } from '@/components/ui/ListRow';
import { TextField } from '@/components/ui/TextField';
import type { Transcript, Witness } from '@/data/core/entities';
import { getWitnessKey } from '@/data/core/names';
import { SPACING } from '@/design/tokens';
import { getCitedName } from '@/features/citations/getCitedName';
import { formatDateAndVolume } from '@/features/transcripts/transcriptLabels';
import { renameWitness, separateWitness } from '@/features/witnesses/witnessActions';
import { useData } from '@/hooks/appContext';
import { useSubmit } from '@/hooks/useSubmit';
import { useToast } from '@/hooks/useToast';
import { t } from '@/i18n';

const NAME_INPUT_PROPS = { autoCapitalize: 'words', autoCorrect: false } as const;

interface WitnessSheetProps {
  witness: Witness;
  onClose: () => void;
}

export function RenameWitnessSheet({ witness, onClose }: WitnessSheetProps): ReactNode {
  const data = useData();
  const [name, setName] = useState(witness.name);
  // Null while the name in citations follows the surname.
  const [typedCitedName, setTypedCitedName] = useState(witness.citedName);
  const citedName = typedCitedName ?? getCitedName(name);
  const submission = useSubmit(async () => {
    await renameWitness(data, witness, { name, citedName });
    onClose();
  });
  return (
    <FormSheet
      title={t('witnesses.rename.title')}
      submitLabel={t('common.save')}
      canSubmit={name.trim() !== ''}
      submission={submission}
      hasChanges={name !== witness.name || typedCitedName !== witness.citedName}
      onClose={onClose}
    >
      <TextField
        {...NAME_INPUT_PROPS}
        label={t('common.name')}
        value={name}
        onChangeText={setName}
      />
      <TextField
        {...NAME_INPUT_PROPS}
        label={t('witnesses.rename.citedName')}
        placeholder={getCitedName(name)}
        value={citedName}
        onChangeText={setTypedCitedName}
      />
      <AppText variant="secondary" color="textSecondary">
        {t('witnesses.rename.example', { name: citedName.trim() || getCitedName(name) })}
      </AppText>
    </FormSheet>
  );
}

interface WitnessChoiceSheetProps {
  witness: Witness;
  otherWitnesses: readonly Witness[];
  onClose: (otherWitness?: Witness) => void;
}

export function WitnessChoiceSheet({
  witness,
  otherWitnesses,
  onClose,
}: WitnessChoiceSheetProps): ReactNode {
  const [filterText, setFilterText] = useState('');
  return (
    <Sheet
      title={t('witnesses.combine.chooseTitle')}
      subtitle={witness.name}
      size="tall"
      onDismiss={onClose}
    >
      <FilterableList
        filterLabel={t('witnesses.combine.filter')}
        filterText={filterText}
        onFilterTextChange={setFilterText}
        isLong={otherWitnesses.length > MAX_UNFILTERED_ROW_COUNT}
        noMatchesText={t('witnesses.combine.noMatches')}
        data={otherWitnesses.filter(({ name }) =>
          getWitnessKey(name).includes(getWitnessKey(filterText)),
        )}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <ListRow title={item.name} onPress={() => onClose(item)} />}
      />
    </Sheet>
  );
}

/** `transcripts` are those in which `witness` testifies. */
export function SeparateWitnessSheet({
  witness,
  transcripts,
  onClose,
}: WitnessSheetProps & { transcripts: readonly Transcript[] }): ReactNode {
  const data = useData();
  const { showToast } = useToast();
  const [checkedIds, setCheckedIds] = useState<string[]>([]);
  const [typedName, setTypedName] = useState<string | null>(null);

  function getOriginalName({ witnessId, filedName, examinations }: Transcript): string {
    if (witnessId !== null) return filedName;
    return examinations.find((item) => item.witnessId === witness.id)?.printedName ?? witness.name;
  }

  const name =
    typedName ??
    transcripts
      .filter(({ id }) => checkedIds.includes(id))
      .map(getOriginalName)
      .find((original) => getWitnessKey(original) !== getWitnessKey(witness.name)) ??
    '';
  const submission = useSubmit(async () => {
    await separateWitness(data, witness, checkedIds, name);
    onClose();
    showToast(t('witnesses.separate.done', { name }));
  });

  return (
    <FormSheet
      title={t('witnesses.separate.title')}
      submitLabel={t('witnesses.separate.confirm')}
      canSubmit={checkedIds.length > 0 && name.trim() !== ''}
      submission={submission}
      hasChanges={checkedIds.length > 0}
      onClose={onClose}
    >
      {/* Not the sheet's subtitle, which a phone in landscape omits. */}
      <AppText color="textSecondary">
        {t('witnesses.separate.subtitle', { name: witness.name })}
      </AppText>
      <View style={styles.rows}>
        {transcripts.map((transcript) => {
          const { id, witnessId, deponent } = transcript;
          const source = t('witnesses.separate.filedAs', { name: getOriginalName(transcript) });
          return (
            <ChoiceRow
              key={id}
              title={formatDateAndVolume(transcript)}
              subtitle={witnessId === null ? `${deponent} · ${source}` : source}
              isChecked={checkedIds.includes(id)}
              onPress={() => setCheckedIds(xor(checkedIds, [id]))}
            />
          );
        })}
      </View>
      <TextField
        {...NAME_INPUT_PROPS}
        label={t('witnesses.separate.name')}
        value={name}
        onChangeText={setTypedName}
      />
    </FormSheet>
  );
}

const styles = StyleSheet.create({ rows: { marginHorizontal: -SPACING.lg } });
