import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useExcerptMetrics } from '@/components/testimony/lineMetrics';
import { TestimonyLine, type LineSpan } from '@/components/testimony/TestimonyLine';
import { getErratumLineSpans, useTestimonyStatus } from '@/components/testimony/TestimonyNotices';
import { MarkedWords } from '@/components/transcript-replace/Excerpt';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { QueryView } from '@/components/ui/QueryView';
import type { Transcript } from '@/data/core/entities';
import type { SqlReader } from '@/data/database/Database';
import {
  containsPosition,
  createLineRange,
  formatLinePosition,
  type LineRange,
} from '@/data/ranges/lineRange';
import { getLinesOfRanges, type TaggedLine } from '@/data/repositories/transcriptTextRepository';
import { createStyles, useTheme } from '@/design/theme';
import { SPACING } from '@/design/tokens';
import type { Finding } from '@/features/cite-check/checkBrief';
import { widenByOnePage, type QuotationCheck } from '@/features/cite-check/checkQuotation';
import type { WordSpan } from '@/features/cite-check/compareQuotation';
import {
  describeAlteration,
  describeMissingLines,
  formatLocation,
  listWarnings,
} from '@/features/cite-check/describeFinding';
import { formatErratum } from '@/features/testimony/errata';
import { formatTranscriptLabel } from '@/features/transcripts/transcriptLabels';
import { useTextQuery } from '@/hooks/useQuery';
import { t } from '@/i18n';

const CONTEXT_LINE_COUNT = 3;
/** The lines are not in a virtualized list, so a citation of many pages is shown only this far. */
const MAX_SHOWN_LINE_COUNT = 80;

async function loadShownLines(
  sql: SqlReader,
  transcriptId: string,
  range: LineRange,
): Promise<{ lines: TaggedLine[]; isTruncated: boolean }> {
  const [lines = []] = await getLinesOfRanges(sql, transcriptId, [widenByOnePage(range)]);
  const startIndex = Math.max(
    0,
    lines.findIndex((line) => containsPosition(range, line)) - CONTEXT_LINE_COUNT,
  );
  const endIndex =
    lines.findLastIndex((line) => containsPosition(range, line)) + 1 + CONTEXT_LINE_COUNT;
  const shownCount = Math.min(endIndex - startIndex, MAX_SHOWN_LINE_COUNT);
  return {
    lines: lines.slice(startIndex, startIndex + shownCount),
    isTruncated: startIndex + shownCount < endIndex,
  };
}

interface PassageProps {
  transcript: Transcript;
  range: LineRange;
  spans: readonly WordSpan[];
  /** Tells the cited lines from those where a quotation was found, if both are shown. */
  heading?: string;
  onOpen: (transcriptId: string, range: LineRange) => void;
}

function Passage({ transcript, range, spans, heading, onOpen }: PassageProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const query = useTextQuery(loadShownLines, transcript.id, range);
  const status = useTestimonyStatus(transcript.id);
  const metrics = {
    ...useExcerptMetrics({ lastPage: range.end.page + 1, isSelectable: true, fontSize: 15 }),
    rowPadding: 4,
  };
  return (
    <>
      <View style={styles.band}>
        <View style={styles.bandTitles}>
          {heading !== undefined && (
            <AppText variant="caption" color="textSecondary">
              {heading}
            </AppText>
          )}
          <AppText variant="secondary" isSemibold>
            {formatTranscriptLabel(transcript)}
          </AppText>
        </View>
        <Button
          variant="plain"
          label={t('citeCheck.details.openInReader')}
          onPress={() => onOpen(transcript.id, range)}
        />
      </View>
      <QueryView query={query}>
        {({ lines, isTruncated }) => (
          <>
            {lines.map((line) => {
              const isCited = containsPosition(range, line);
              const hitSpans = spans
                .filter((span) => span.page === line.page && span.line === line.line)
                .map((span): LineSpan => ({ ...span, kind: 'hit' }));
              const errata = status?.findErrata(createLineRange(line)) ?? [];
              return (
                <TestimonyLine
                  key={formatLinePosition(line)}
                  line={line}
                  metrics={metrics}
                  spans={[...hitSpans, ...getErratumLineSpans(errata, lines, line)]}
                  bars={isCited ? [{ color: colors.primary, lane: 0 }] : []}
                  tintColor={isCited ? colors.primary : null}
                  isContext={!isCited}
                />
              );
            })}
            {isTruncated && (
              <AppText variant="secondary" color="textSecondary" style={styles.section}>
                {t('citeCheck.details.truncated')}
              </AppText>
            )}
          </>
        )}
      </QueryView>
    </>
  );
}

function LabeledText({ label, children }: { label: string; children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <View accessible style={styles.labeledText}>
      <AppText variant="caption" isSemibold color="textSecondary" style={styles.label}>
        {label}
      </AppText>
      <AppText>{children}</AppText>
    </View>
  );
}

function CheckDetails({ check, finding }: { check: QuotationCheck; finding: Finding }): ReactNode {
  const { comparison, status, alterations, restOfAnswer } = check;
  return (
    <>
      {comparison && (
        <>
          <LabeledText label={t('citeCheck.details.brief')}>
            “<MarkedWords parts={comparison.briefParts} change="removed" />”
          </LabeledText>
          <LabeledText label={t('citeCheck.details.transcript')}>
            {comparison.transcriptParts.length > 0 ? (
              <>
                “<MarkedWords parts={comparison.transcriptParts} change="added" />”
              </>
            ) : (
              t('citeCheck.details.notInLines')
            )}
          </LabeledText>
        </>
      )}
      {status === 'elsewhere' && (
        <Notice
          tone="warning"
          message={t('citeCheck.details.foundAt', { citation: formatLocation(check, finding) })}
        />
      )}
      {alterations.map((alteration, index) => (
        <Notice
          key={index}
          tone={alteration.fault ? 'warning' : 'info'}
          icon="cut-outline"
          message={describeAlteration(alteration)}
        />
      ))}
      {restOfAnswer !== null && (
        <LabeledText label={t('citeCheck.details.restOfAnswer')}>{restOfAnswer}</LabeledText>
      )}
    </>
  );
}

interface FindingDetailsProps {
  finding: Finding;
  onChooseSource: () => void;
  onOpen: PassageProps['onOpen'];
}

/** The sentence of one citation, what the check found, and the testimony. */
export function FindingDetails({
  finding,
  onChooseSource,
  onOpen,
}: FindingDetailsProps): ReactNode {
  const styles = useStyles();
  const { transcript, source, checks, legend, status } = finding;
  const foundPassages = checks.flatMap((check) =>
    check.status === 'elsewhere' && check.location ? check.location : [],
  );
  const passages = [
    ...foundPassages.map((passage) => ({ ...passage, heading: t('citeCheck.details.found') })),
    ...(transcript ? finding.ranges : []).map((range) => ({
      transcript: transcript as Transcript,
      range,
      heading: foundPassages.length > 0 ? t('citeCheck.details.cited') : undefined,
      spans: checks.flatMap((check) =>
        check.status === 'elsewhere' ? [] : (check.location?.spans ?? []),
      ),
    })),
  ];
  const unresolvedKey =
    status === 'severalTranscripts' ? status : source.label ? 'noTranscript' : 'noSource';

  return (
    <ScrollView contentContainerStyle={styles.content}>
      <View style={styles.section}>
        <LabeledText label={t('citeCheck.details.sentence')}>{finding.sentence}</LabeledText>
        {!transcript && (
          <Notice
            icon="help-circle-outline"
            message={t(`citeCheck.details.${unresolvedKey}`, { source: source.label })}
          />
        )}
        {status === 'noLines' && <Notice tone="warning" message={describeMissingLines(finding)} />}
        {checks.map((check, index) => (
          <CheckDetails key={index} check={check} finding={finding} />
        ))}
        {listWarnings(finding).map(({ message }, index) => (
          <Notice key={index} tone="warning" message={message} />
        ))}
        {finding.errata.map((erratum) => (
          <Notice
            key={erratum.id}
            tone="warning"
            icon="create-outline"
            message={formatErratum(erratum).slice(1, -1)}
          />
        ))}
        {legend && (
          <Notice
            tone="warning"
            icon="lock-closed-outline"
            message={t('citeCheck.restricted', { legend: legend.text })}
          />
        )}
        {!transcript && <Button label={t('citeCheck.details.choose')} onPress={onChooseSource} />}
      </View>
      {passages.map((passage, index) => (
        <Passage key={index} {...passage} onOpen={onOpen} />
      ))}
      {transcript && (
        <Button
          variant="plain"
          label={t('citeCheck.details.change')}
          onPress={onChooseSource}
          style={styles.changeButton}
        />
      )}
    </ScrollView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  content: { paddingBottom: SPACING.lg },
  section: { gap: SPACING.md, padding: SPACING.lg },
  bandTitles: { flexGrow: 1, flexShrink: 1, paddingLeft: SPACING.lg, paddingVertical: SPACING.xs },
  labeledText: { gap: 2 },
  label: { textTransform: 'uppercase' },
  band: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.fill,
  },
  changeButton: { alignSelf: 'flex-start', marginTop: SPACING.sm },
}));
