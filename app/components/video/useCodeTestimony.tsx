import { sumBy, xor } from 'es-toolkit';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { ColorDot } from '@/components/ui/ColorDot';
import type { IssueCode } from '@/data/core/entities';
import { SPACING } from '@/design/tokens';
import {
  loadAdmittedTestimony,
  type AdmittedTestimony,
  type DesignationFilter,
} from '@/features/trial-designations/admittedTestimony';
import { listCitations, type Citation } from '@/features/video/clips';
import { useQuery, type Query } from '@/hooks/useQuery';
import { t } from '@/i18n';

interface CodeTestimony {
  query: Query<AdmittedTestimony[]>;
  citations: Citation[];
  sustainedCount: number;
  /** The checkboxes of the counter sets. Null unless the code is an affirmative set that has some. */
  counterChips: ReactElement | null;
}

/** Loads what `issueCode` plays, with those counter sets among `issueCodes` that the user checks. */
export function useCodeTestimony(
  issueCode: IssueCode | undefined,
  issueCodes: readonly IssueCode[],
  filter: DesignationFilter = {},
): CodeTestimony {
  const [checkedIds, setCheckedIds] = useState<string[]>([]);
  const counterSets = issueCodes.filter(
    ({ trialSet }) => issueCode?.trialSet?.kind === 'affirmative' && trialSet?.kind === 'counter',
  );
  const checkedSets = counterSets.filter(({ id }) => checkedIds.includes(id));
  const issueCodeIds = (issueCode ? [issueCode, ...checkedSets] : []).map(({ id }) => id);
  const query = useQuery(loadAdmittedTestimony, issueCodeIds, filter);
  return {
    query,
    citations: useMemo(() => listCitations(query.value ?? []), [query.value]),
    sustainedCount: sumBy(query.value ?? [], ({ sustainedCount }) => sustainedCount),
    counterChips:
      counterSets.length === 0 ? null : (
        <View style={styles.chips}>
          {counterSets.map(({ id, name, color }) => (
            <Chip
              key={id}
              label={t('video.clips.withCounters', { name })}
              leading={<ColorDot color={color} size={10} />}
              isChecked={checkedIds.includes(id)}
              onPress={() => setCheckedIds(xor(checkedIds, [id]))}
            />
          ))}
        </View>
      ),
  };
}

const styles = StyleSheet.create({
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
  },
});
