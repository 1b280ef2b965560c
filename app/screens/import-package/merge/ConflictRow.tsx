import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { ButtonGroup } from '@/components/ui/ButtonGroup';
import { ColorDot } from '@/components/ui/ColorDot';
import { createStyles } from '@/design/theme';
import { RADIUS, SPACING } from '@/design/tokens';
import {
  describeRecord,
  formatFieldName,
  formatFieldValue,
  getConflictText,
  type RecordDescription,
} from '@/features/merging/describeMerge';
import type { Choice, Conflict } from '@/features/merging/mergeFields';
import type { GetTarget } from '@/features/merging/recordType';
import { t } from '@/i18n';

export function RecordHeading({ title, location, color }: RecordDescription): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.heading}>
      {color !== null && <ColorDot color={color} />}
      <AppText isSemibold numberOfLines={2} style={styles.headingText}>
        {title}
      </AppText>
      <AppText variant="secondary" color="textSecondary" style={styles.headingText}>
        {location}
      </AppText>
    </View>
  );
}

interface ValueCardProps {
  label: string;
  text: string;
  isKept: boolean;
}

function ValueCard({ label, text, isKept }: ValueCardProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.card}>
      <AppText variant="caption" color="textSecondary">
        {label}
      </AppText>
      <AppText color={isKept ? 'text' : 'textSecondary'} style={!isKept && styles.discardedText}>
        {text}
      </AppText>
    </View>
  );
}

interface ConflictRowProps {
  conflict: Conflict;
  choice: Choice;
  /** Who made the other change. */
  authorName: string;
  getTarget: GetTarget;
  onChoose: (choice: Choice) => void;
}

export function ConflictRow({
  conflict,
  choice,
  authorName,
  getTarget,
  onChoose,
}: ConflictRowProps): ReactNode {
  const styles = useStyles();
  const { list, field, record, yours, theirs } = conflict;
  const description = describeRecord(list, record, getTarget);
  const location = compact([description.location, field && formatFieldName(field)]).join(' · ');
  const text = getConflictText(conflict);
  return (
    <View style={styles.row}>
      <RecordHeading {...description} location={location} />
      {field === null ? (
        <>
          <AppText variant="secondary">
            {t(yours ? 'merging.conflicts.deletedByThem' : 'merging.conflicts.deletedByYou', {
              name: authorName,
            })}
          </AppText>
          {text && (
            <ValueCard
              label={formatFieldName(list === 'designations' ? 'note' : 'text')}
              text={text}
              isKept={choice === 'keep'}
            />
          )}
        </>
      ) : (
        <>
          <ValueCard
            label={t('merging.conflicts.yours')}
            text={formatFieldValue(list, field, yours, getTarget)}
            isKept={choice !== 'theirs'}
          />
          <ValueCard
            label={t('merging.conflicts.theirs', { name: authorName })}
            text={formatFieldValue(list, field, theirs, getTarget)}
            isKept={choice !== 'yours'}
          />
        </>
      )}
      <ButtonGroup
        label={`${description.title} ${location}`}
        options={conflict.choices.map((value) => ({
          value,
          label: t(`merging.conflicts.choices.${value}`),
        }))}
        value={choice}
        onChange={onChoose}
      />
      {choice === 'delete' && (
        <AppText variant="secondary" color="danger">
          {t('merging.conflicts.deleteWarning')}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: {
    gap: SPACING.sm,
    padding: SPACING.lg,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  headingText: { flexShrink: 1 },
  card: {
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.control,
  },
  discardedText: { textDecorationLine: 'line-through' },
}));
