import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { FormSheet } from '@/components/overlays/FormSheet';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { TextField } from '@/components/ui/TextField';
import { OUTLINE_KINDS, type Outline, type OutlineKind } from '@/data/core/outline';
import { SPACING } from '@/design/tokens';
import { createOutline, editOutline } from '@/features/outlines/outlineActions';
import { useData } from '@/hooks/appContext';
import { useOverlay } from '@/hooks/useOverlay';
import { useSubmit } from '@/hooks/useSubmit';
import { t } from '@/i18n';

interface OutlineKindChoiceProps {
  label: string;
  value: OutlineKind;
  onChange: (kind: OutlineKind) => void;
}

export function OutlineKindChoice({ label, value, onChange }: OutlineKindChoiceProps): ReactNode {
  return (
    <View role="radiogroup" aria-label={label} style={styles.choices}>
      {OUTLINE_KINDS.map((kind) => (
        <ChoiceRow
          key={kind}
          kind="radio"
          title={t(`outlines.kinds.${kind}`)}
          subtitle={t(`outlines.kindHints.${kind}`)}
          hasSeparator={false}
          isChecked={kind === value}
          onPress={() => onChange(kind)}
        />
      ))}
    </View>
  );
}

type FormTarget = Outline | { caseId: string };

interface OutlineFormSheetProps {
  target: FormTarget;
  onClose: (outline?: Outline) => void;
}

function OutlineFormSheet({ target, onClose }: OutlineFormSheetProps): ReactNode {
  const data = useData();
  const outline = 'id' in target ? target : null;
  const [title, setTitle] = useState(outline?.title ?? '');
  const [kind, setKind] = useState(outline?.kind ?? 'facts');
  const defaultTitle = t(`outlines.kinds.${kind}`);
  const submission = useSubmit(async () => {
    const fields = { title: title.trim() || defaultTitle, kind };
    if (!outline) return onClose(await createOutline(data, target.caseId, fields));
    await editOutline(data, outline.id, fields);
    onClose();
  });
  return (
    <FormSheet
      title={t(outline ? 'outlines.editOutline' : 'outlines.newOutline')}
      submitLabel={t(outline ? 'common.save' : 'common.create')}
      submission={submission}
      hasChanges={title !== (outline?.title ?? '')}
      onClose={onClose}
    >
      <TextField
        label={t('outlines.titleLabel')}
        placeholder={defaultTitle}
        value={title}
        onChangeText={setTitle}
      />
      <OutlineKindChoice label={t('outlines.kindLabel')} value={kind} onChange={setKind} />
    </FormSheet>
  );
}

/** Returns a function that edits an outline, or creates one in a case and resolves with it. */
export function useOutlineForm(): (target: FormTarget) => Promise<Outline | undefined> {
  const openOverlay = useOverlay();
  return (target) => openOverlay((close) => <OutlineFormSheet target={target} onClose={close} />);
}

const styles = StyleSheet.create({ choices: { marginHorizontal: -SPACING.lg } });
