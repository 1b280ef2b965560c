import type { IssueCode } from '@/data/core/entities';
import { listDesignationsOfCode } from '@/data/repositories/designationRepository';
import { useData } from '@/hooks/appContext';
import { useAppNavigation } from '@/navigation/routes';

/** Returns the function that opens Excerpts for Filing with the designations of a code or a set. */
export function useOpenExcerpts(): (issueCode: IssueCode) => Promise<void> {
  const { database } = useData();
  const navigation = useAppNavigation();
  return async ({ id, caseId, name, trialSet }) => {
    const designations = await listDesignationsOfCode(database, id);
    const citations = designations.map(({ transcriptId, range, ruling }) => ({
      transcriptId,
      range,
      // A code that was once a trial set leaves rulings on ordinary designations.
      offer: trialSet ? { ruling, partyName: trialSet.partyName } : undefined,
    }));
    navigation.navigate('Excerpts', { caseId, title: name, citations });
  };
}
