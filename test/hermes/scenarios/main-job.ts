import { uniq } from 'es-toolkit';
import type { IssueCode, Transcript } from '@/data/core/entities';
import { getUserMessage } from '@/data/core/errors';
import { getPages } from '@/data/repositories/transcriptTextRepository';
import { editDesignation } from '@/features/annotations/designationActions';
import { createMarkup, editMarkup } from '@/features/annotations/markupActions';
import { loadCaseForExport } from '@/features/merging/packageHistory';
import { importCasePackage } from '@/features/case-package/importCasePackage';
import { openCasePackage } from '@/features/case-package/openCasePackage';
import { createCase } from '@/features/cases/caseActions';
import { loadCaseExhibits } from '@/features/exhibits/caseExhibits';
import { importExhibit } from '@/features/exhibits/exhibitActions';
import { listExhibitMentions } from '@/features/exhibits/listExhibitMentions';
import { groupMentionRanges } from '@/features/exhibits/mentionRanges';
import { createIssueCode } from '@/features/issue-codes/issueCodeActions';
import { formatCitation } from '@/data/ranges/lineRange';
import { parseBriefText } from '@/features/cite-check/brief';
import { checkCitations, findTestimonyCitations } from '@/features/cite-check/checkBrief';
import { addItems, createOutline } from '@/features/outlines/outlineActions';
import { buildOutput, OUTPUTS, type DocumentRequest } from '@/features/outputs/outputs';
import { generateReport } from '@/features/reports/generateReport';
import { saveReport } from '@/features/reports/savedReports';
import { codeHits } from '@/features/search/codeHits';
import { searchTranscripts, type SearchResult } from '@/features/search/searchTranscripts';
import {
  importTranscript,
  summarizeTranscriptFile,
} from '@/features/transcript-import/importTranscript';
import { createDefaultRequest } from '@/features/trial-designations/exports/buildTrialExport';
import { SAMPLE_WITNESSES } from '../../../dev/sample-case/sampleWitnesses';
import { typesetTranscript } from '../../../dev/sample-case/typesetTranscript';
import type { ScenarioContext } from '../harness/scenario';

const QUERY = 'the';
/** Keeps the PDFs of a long transcript short. */
const MAX_CODED_HIT_COUNT = 20;

/** Returns null if the parser refuses the file. */
async function importFile(
  { data, pickFile, compare }: ScenarioContext,
  name: string,
  content: Uint8Array,
): Promise<Transcript | null> {
  const file = await pickFile(name, content);
  const summary = await summarizeTranscriptFile(data, file).catch((error: unknown) => {
    compare('rejection', getUserMessage(error, String(error)));
    return null;
  });
  if (!summary) return null;
  compare('summary', summary);
  const { deponent, date, volume } = summary.caption;
  const proceeding = summary.caption.proceeding ?? 'trial';
  const { id: caseId } = await createCase(data, name);
  const details = { deponent: deponent ?? 'Doe', date: date ?? '2026-01-01', volume, proceeding };
  const transcript = await importTranscript(data, { caseId, file, details });
  compare('pages', await getPages(data.database, transcript.id));
  return transcript;
}

async function linkExhibits({ data, pickFile, compare }: ScenarioContext, transcript: Transcript) {
  const { id: transcriptId, caseId } = transcript;
  const mentions = await listExhibitMentions(data.database, transcriptId);
  compare('mentions', mentions);
  for (const number of uniq(mentions.map((mention) => mention.number))) {
    const file = await pickFile('exhibit.pdf', '%PDF-1.7\n');
    await importExhibit(data, { caseId, transcriptId, label: `Exhibit ${number}`, file });
  }
  const caseExhibits = await loadCaseExhibits(data.database, caseId);
  compare('links', groupMentionRanges(transcript, mentions, caseExhibits));
}

async function designateHits(
  { data, compare }: ScenarioContext,
  { id: transcriptId, caseId }: Transcript,
  { hits }: SearchResult,
): Promise<IssueCode> {
  const issueCode = await createIssueCode(data, caseId, {
    name: 'Café’s <designations>',
    color: '#F76B15',
    transcriptId: null,
    description: null,
    trialSet: { partyName: 'Müller & Co.', kind: 'affirmative' },
  });
  const designations = await codeHits(data, hits, issueCode.id, { isWidened: true });
  compare('designations', designations);
  const { id, range } = designations[0]!;
  await editDesignation(data, id, { note: 'See § 4 – “late” 🙂', objections: ['Hearsay'] });
  const highlight = await createMarkup(data, {
    transcriptId,
    kind: 'highlight',
    range,
    text: null,
  });
  await editMarkup(data, highlight.id, { range });
  return issueCode;
}

/** Writes each output in each of its formats. The content is compared as it is written. */
async function writeOutputs(
  { data, printer, compare }: ScenarioContext,
  { id: transcriptId, caseId }: Transcript,
  issueCode: IssueCode,
  result: SearchResult,
) {
  const brief = parseBriefText(`He said "the" once. Tr. ${formatCitation(result.hits[0]!.range)}.`);
  const citations = await findTestimonyCitations(brief);
  const findings = await checkCitations(data, caseId, citations, { tr: transcriptId });
  const outline = await createOutline(data, caseId, { title: 'Facts', kind: 'facts' });
  const passage = { transcriptId, range: result.hits[0]!.range };
  await addItems(data, outline.id, [{ kind: 'item', text: 'A fact.', targets: [passage] }]);
  // The fields of every request type, so that an output added to OUTPUTS is covered too.
  const fields = {
    ...createDefaultRequest(caseId, [issueCode.id]),
    ...{ issueCodeIds: [], includeMarkup: true, includeNotes: true, isCondensed: true },
    ...{ groupBy: 'transcript', query: QUERY, optionLabels: [], ...result },
    ...{ briefName: 'Opposition', findings },
    ...{ outlineId: outline.id, layout: 'facts', order: 'user', includesQuotations: true },
    ...{ citations: [passage], contextPageCount: 0, isHighlighted: true, partsByTranscriptId: {} },
    ...passage,
  };
  for (const [type, { formats, audiences }] of Object.entries(OUTPUTS)) {
    for (const format of formats.filter((format) => format !== 'zip')) {
      const request = { ...fields, type, format, audience: audiences[0] } as DocumentRequest;
      const file = await generateReport(data, printer, request);
      if (!file) throw new Error(`Output ${type} in format ${format} is empty`);
      compare(`${type} as ${format}`, file);
      await saveReport(data, file);
    }
  }
}

async function transferPackage({ data, compare }: ScenarioContext, caseId: string) {
  const { uri } = await buildOutput(data, {
    type: 'casePackage',
    author: 'Mara Reyes',
    caseContents: await loadCaseForExport(data, caseId),
    audience: 'team',
    transcriptId: null,
  });
  const importedCase = await importCasePackage(data, await openCasePackage(data, uri), caseId);
  compare('imported case', await loadCaseForExport(data, importedCase.id));
}

/** Import, exhibit links, search, designations, each output, and a package out and in. */
export async function runScenario(context: ScenarioContext) {
  const { fileName, deposition, layoutName } = SAMPLE_WITNESSES.doe;
  const extraFiles = await context.readExtraTranscripts();
  const sampleFile = {
    name: fileName,
    bytes: new TextEncoder().encode(typesetTranscript(deposition, layoutName)),
  };
  for (const { name, bytes } of extraFiles.length > 0 ? extraFiles : [sampleFile]) {
    const fileContext: ScenarioContext = {
      ...context,
      compare: (label, value) => context.compare(`${name}: ${label}`, value),
    };
    const transcript = await importFile(fileContext, name, bytes);
    if (!transcript) continue;
    await linkExhibits(fileContext, transcript);
    const request = { query: QUERY, isWholeWord: true, role: null };
    const fullResult = await searchTranscripts(context.data, [transcript], request);
    fileContext.compare('hits', fullResult);
    const result = { ...fullResult, hits: fullResult.hits.slice(0, MAX_CODED_HIT_COUNT) };
    const issueCode = await designateHits(fileContext, transcript, result);
    await writeOutputs(fileContext, transcript, issueCode, result);
    await transferPackage(fileContext, transcript.caseId);
  }
}
