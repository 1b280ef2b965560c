import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Header } from '@/components/ui/Header';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import type { Transcript } from '@/data/core/entities';
import type { SqlReader } from '@/data/database/Database';
import { getTranscript } from '@/data/repositories/transcriptRepository';
import { SPACING } from '@/design/tokens';
import { useSizeClass } from '@/design/useSizeClass';
import { buildWordIndex, type WordIndexEntry } from '@/features/search/buildWordIndex';
import { formatTranscriptLabel } from '@/features/transcripts/transcriptLabels';
import { useQuery } from '@/hooks/useQuery';
import { t } from '@/i18n';
import type { ScreenProps } from '@/navigation/routes';
import { WordList } from './components/WordList';

async function loadWordIndex(
  sql: SqlReader,
  transcriptId: string,
): Promise<{ transcript: Transcript; entries: WordIndexEntry[] }> {
  return {
    transcript: await getTranscript(sql, transcriptId),
    entries: await buildWordIndex(sql, transcriptId),
  };
}

export function WordIndexScreen({ route }: ScreenProps<'WordIndex'>): ReactNode {
  const { isCompact } = useSizeClass();
  const [filterText, setFilterText] = useState('');
  const indexQuery = useQuery(loadWordIndex, route.params.transcriptId);
  const transcript = indexQuery.value?.transcript;
  const filterField = (
    <SearchField
      label={t('search.wordIndex.filter')}
      value={filterText}
      onChangeText={setFilterText}
      containerStyle={isCompact ? styles.compactField : styles.regularField}
    />
  );
  return (
    <Screen>
      <Header
        title={t('search.wordIndex.title')}
        subtitle={transcript && formatTranscriptLabel(transcript)}
      >
        {!isCompact && filterField}
      </Header>
      {isCompact && filterField}
      <QueryView query={indexQuery}>
        {(wordIndex) => <WordList {...wordIndex} filterText={filterText.trim()} />}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  compactField: { marginHorizontal: SPACING.lg, marginVertical: SPACING.sm },
  regularField: { width: 320, marginRight: SPACING.sm },
});
