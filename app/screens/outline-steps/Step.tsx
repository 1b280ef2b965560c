import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { compact } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { CitationChip } from '@/components/outlines/CitationChip';
import { useShowTestimony } from '@/components/outlines/useShowTestimony';
import { QuotationText } from '@/components/testimony/QuotationText';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { QueryView } from '@/components/ui/QueryView';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { usePlayTestimony } from '@/components/video/usePlayTestimony';
import type { Transcript } from '@/data/core/entities';
import type { LineRange } from '@/data/ranges/lineRange';
import { createStyles } from '@/design/theme';
import { SPACING } from '@/design/tokens';
import { useSizeClass } from '@/design/useSizeClass';
import type { ResolvedItem, TestimonySource } from '@/features/outlines/loadOutline';
import { formatPartialDate } from '@/features/outlines/partialDates';
import { loadQuotation } from '@/features/testimony/quotations';
import { useTextQuery } from '@/hooks/useQuery';
import { t } from '@/i18n';
import { useAppNavigation } from '@/navigation/routes';

/** `Page 22, lines 7–8`, as counsel says it for the record. */
function formatSpokenRange({ start, end }: LineRange): string {
  const { page, line: firstLine } = start;
  const numbers = { page, firstLine, lastPage: end.page, lastLine: end.line };
  if (end.page !== page) return t('outlines.step.pages', numbers);
  return end.line === firstLine
    ? t('outlines.step.line', { page, line: firstLine })
    : t('outlines.step.lines', numbers);
}

function formatSpokenSource({ proceeding, deponent, date, volume }: Transcript): string {
  const values = { name: deponent, date: format(parseISO(date), 'MMMM d, yyyy') };
  const volumeText = volume !== null && t('common.volume', { volume });
  return compact([t(`outlines.step.sources.${proceeding}`, values), volumeText]).join(', ');
}

function Testimony({ source, item }: { source: TestimonySource; item: ResolvedItem }): ReactNode {
  const styles = useStyles();
  const { isCompact } = useSizeClass();
  const { showPassages, showSideBySide } = useShowTestimony();
  const { hasVideo, playTestimony } = usePlayTestimony(source.transcript.caseId);
  const quotationQuery = useTextQuery(loadQuotation, source.transcript.id, source.range);
  return (
    <>
      <View>
        <AppText variant="heading" style={styles.range}>
          {formatSpokenRange(source.range)}
        </AppText>
        <AppText color="textSecondary">{formatSpokenSource(source.transcript)}</AppText>
      </View>
      <QueryView query={quotationQuery}>
        {(quotation) => (
          <QuotationText quotation={quotation} fontSize={isCompact ? 23 : 28} emphasizesAnswers />
        )}
      </QueryView>
      <View style={styles.buttons}>
        <Button
          label={t('outlines.show.action')}
          icon="easel-outline"
          variant="secondary"
          style={styles.button}
          onPress={() => showPassages(source)}
        />
        <Button
          label={t('outlines.show.compare')}
          icon="git-compare-outline"
          variant="secondary"
          style={styles.button}
          onPress={() => showSideBySide(source, item)}
        />
        {hasVideo(source) && (
          <Button
            label={t('video.playClips')}
            icon="play-outline"
            variant="secondary"
            style={styles.button}
            onPress={() => playTestimony(source)}
          />
        )}
      </View>
    </>
  );
}

/** An item's text and one of its citations, in type large enough to read aloud. */
export function Step({ item, heading }: { item: ResolvedItem; heading?: string }): ReactNode {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const [citationIndex, setCitationIndex] = useState(0);
  const citation = item.citations[citationIndex];
  const caption = compact([heading, item.date && formatPartialDate(item.date)]).join(' · ');
  useAnnouncement(item.text);
  return (
    <ScrollView>
      <View style={styles.question}>
        <View style={styles.questionColumn}>
          {caption !== '' && (
            <AppText variant="secondary" isSemibold color="textSecondary">
              {caption}
            </AppText>
          )}
          <AppText variant="heading" style={styles.questionText}>
            {item.text}
          </AppText>
        </View>
      </View>
      <View style={styles.column}>
        <View style={styles.chips}>
          {item.citations.map((source, index) => (
            <CitationChip
              key={source.id}
              source={source}
              isSelected={index === citationIndex}
              onPress={() => setCitationIndex(index)}
            />
          ))}
        </View>
        {!citation && <AppText color="textSecondary">{t('outlines.item.noCitation')}</AppText>}
        {citation?.kind === 'testimony' && (
          <Testimony key={citation.id} source={citation} item={item} />
        )}
        {citation?.kind === 'deleted' && (
          <Notice tone="warning" message={t('outlines.citation.deletedMessage')} />
        )}
        {citation?.kind === 'exhibit' && (
          <>
            <AppText variant="heading" style={styles.range}>
              {citation.exhibit.label}
            </AppText>
            <Button
              label={t('outlines.citation.openExhibit')}
              icon="document-outline"
              variant="secondary"
              onPress={() =>
                navigation.navigate('ExhibitViewer', { exhibitId: citation.exhibit.id })
              }
            />
          </>
        )}
      </View>
    </ScrollView>
  );
}

const COLUMN = {
  width: '100%',
  maxWidth: 820,
  alignSelf: 'center',
  padding: SPACING.lg,
} as const;

const useStyles = createStyles(({ colors }) => ({
  question: { borderBottomWidth: 1, borderBottomColor: colors.border },
  questionColumn: { ...COLUMN, gap: SPACING.xs },
  questionText: { fontSize: 24, lineHeight: 31 },
  column: { ...COLUMN, gap: SPACING.lg, paddingTop: SPACING.sm },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6, marginBottom: -SPACING.sm },
  range: { fontSize: 30, lineHeight: 38 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md, paddingTop: SPACING.sm },
  button: { flexGrow: 1, flexBasis: 140 },
}));
