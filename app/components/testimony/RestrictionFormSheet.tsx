import { useState, type ReactNode } from 'react';
import { FormSheet } from '@/components/overlays/FormSheet';
import { ChoiceSection } from '@/components/ui/FormSection';
import { TextField } from '@/components/ui/TextField';
import type { Transcript } from '@/data/core/entities';
import { RESTRICTION_LEVELS, type RestrictionLevel } from '@/data/core/transcriptText';
import { formatCitation, type LineRange } from '@/data/ranges/lineRange';
import { getNumbering } from '@/data/repositories/transcriptTextRepository';
import { parseRestrictedRanges } from '@/features/testimony/parseRestrictedRanges';
import { deleteRestrictions, restrictTestimony } from '@/features/testimony/restrictionActions';
import { formatTranscriptLabel } from '@/features/transcripts/transcriptLabels';
import { useData } from '@/hooks/appContext';
import { useSubmit } from '@/hooks/useSubmit';
import { useToast } from '@/hooks/useToast';
import { t } from '@/i18n';

const EXTENTS = ['ranges', 'transcript'] as const;

interface RestrictionFormSheetProps {
  transcript: Transcript;
  initialRange?: LineRange;
  onClose: (isSaved: boolean) => void;
}

export function RestrictionFormSheet({
  transcript,
  initialRange,
  onClose,
}: RestrictionFormSheetProps): ReactNode {
  const data = useData();
  const { showToast } = useToast();
  const initialText = initialRange ? formatCitation(initialRange) : '';
  const [level, setLevel] = useState<RestrictionLevel>('confidential');
  const [extent, setExtent] = useState<(typeof EXTENTS)[number]>('ranges');
  const [text, setText] = useState(initialText);

  const submission = useSubmit(async () => {
    const ranges =
      extent === 'ranges'
        ? parseRestrictedRanges(text, level, await getNumbering(data.database, transcript.id))
        : null;
    const restrictions = await restrictTestimony(data, transcript.id, level, ranges);
    onClose(true);
    const values = { count: restrictions.length, level: t(`testimony.levels.${level}`) };
    if (restrictions.length === 0) return showToast(t('testimony.restriction.unchanged', values));
    showToast(t(`testimony.restriction.${ranges ? 'saved' : 'savedTranscript'}`, values), {
      undo: () => deleteRestrictions(data, restrictions),
    });
  });

  return (
    <FormSheet
      title={t('testimony.restriction.add')}
      subtitle={formatTranscriptLabel(transcript)}
      submitLabel={t('testimony.restriction.submit')}
      canSubmit={extent === 'transcript' || text.trim() !== ''}
      submission={submission}
      hasChanges={text !== initialText}
      onClose={() => onClose(false)}
    >
      <ChoiceSection
        title={t('testimony.restriction.level')}
        values={RESTRICTION_LEVELS}
        getLabel={(value) => t(`testimony.levels.${value}`)}
        value={level}
        onChange={setLevel}
      />
      <ChoiceSection
        title={t('testimony.restriction.extent')}
        values={EXTENTS}
        getLabel={(value) => t(`testimony.restriction.extents.${value}`)}
        value={extent}
        onChange={setExtent}
      />
      {extent === 'ranges' && (
        <TextField
          label={t('testimony.restriction.ranges')}
          placeholder={t('testimony.restriction.rangesPlaceholder')}
          accessibilityHint={t('testimony.restriction.rangesHint')}
          multiline
          autoCapitalize="none"
          autoCorrect={false}
          value={text}
          onChangeText={(newText) => {
            setText(newText);
            submission.clearError();
          }}
        />
      )}
    </FormSheet>
  );
}
