import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ExaminationPicker } from '@/components/scope/ScopeSelector';
import { Chip } from '@/components/ui/Chip';
import { Header } from '@/components/ui/Header';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import type { Scope, Transcript } from '@/data/core/entities';
import { getScopeRanges } from '@/data/core/scope';
import type { SqlReader } from '@/data/database/Database';
import { getTranscript } from '@/data/repositories/transcriptRepository';
import { ROW, SPACING } from '@/design/tokens';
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
  scope: Scope,
): Promise<{ transcript: Transcript; entries: WordIndexEntry[] }> {
  const transcript = await getTranscript(sql, transcriptId);
  const entries = await buildWordIndex(sql, transcriptId, getScopeRanges(transcript, scope));
  return { transcript, entries };
}

export function WordIndexScreen({ route }: ScreenProps<'WordIndex'>): ReactNode {
  const { isCompact } = useSizeClass();
  const [filterText, setFilterText] = useState('');
  const [hasStopWords, setHasStopWords] = useState(false);
  const { transcriptId } = route.params;
  const [scope, setScope] = useState<Scope>({ kind: 'transcript', transcriptId });
  const indexQuery = useQuery(loadWordIndex, transcriptId, scope);
  const transcriptQuery = useQuery(getTranscript, transcriptId);
  const transcript = transcriptQuery.value;
  const filterField = (
    <View style={[styles.filters, isCompact ? styles.compactFilters : styles.regularFilters]}>
      <SearchField
        label={t('search.wordIndex.filter')}
        value={filterText}
        onChangeText={setFilterText}
        containerStyle={styles.field}
      />
      <Chip
        label={t('search.wordIndex.stopWords')}
        isChecked={hasStopWords}
        onPress={() => setHasStopWords(!hasStopWords)}
      />
    </View>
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
      {transcript && transcript.examinations.length > 1 && (
        <ExaminationPicker
          transcripts={[transcript]}
          scope={scope}
          onChange={setScope}
          style={[styles.compactFilters, styles.picker]}
        />
      )}
      <QueryView query={transcriptQuery}>
        {() => (
          <QueryView query={indexQuery}>
            {(wordIndex) => (
              <WordList
                {...wordIndex}
                scope={scope}
                filterText={filterText.trim()}
                hasStopWords={hasStopWords}
              />
            )}
          </QueryView>
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: { ...ROW, flexWrap: 'wrap', columnGap: SPACING.sm },
  compactFilters: { marginHorizontal: SPACING.lg, marginVertical: SPACING.sm },
  regularFilters: { width: 440, marginRight: SPACING.sm },
  picker: { maxWidth: 480 },
  field: { flex: 1, minWidth: 160 },
});
