import type { Designation, Markup } from '@/data/core/entities';
import type { DataContext } from '@/data/dataContext';
import { insertDesignations } from '@/data/repositories/designationRepository';
import { insertMarkups } from '@/data/repositories/markupRepository';
import { updateTranscript } from '@/data/repositories/transcriptRepository';
import { getPages } from '@/data/repositories/transcriptTextRepository';
import { createErratum } from '@/features/testimony/erratumActions';
import { restrictTestimony } from '@/features/testimony/restrictionActions';
import { importTranscript } from '@/features/transcript-import/importTranscript';
import { findQuotedRange } from './findQuotedRange';
import type { SampleCodeKey } from './sampleIssueCodes';
import type { SampleWitness } from './sampleWitnesses';
import { typesetTranscript } from './typesetTranscript';
import { writeTemporaryFile } from './writeTemporaryFile';

/** Imports a witness's deposition, adds its annotations, restrictions and errata, and returns its id. */
export async function addSampleTranscript(
  data: DataContext,
  caseId: string,
  witness: SampleWitness,
  issueCodeIds: Record<SampleCodeKey, string>,
): Promise<string> {
  const { fileName, deposition, layoutName, details, readingPosition } = witness;
  const bytes = new TextEncoder().encode(typesetTranscript(deposition, layoutName));
  const file = await writeTemporaryFile(data, fileName, bytes);
  const { id: transcriptId, importedAt } = await importTranscript(data, { caseId, file, details });
  const pages = await getPages(data.database, transcriptId);

  const designations: Designation[] = [];
  for (const [index, { code, quotation, isCounter, ...fields }] of witness.designations.entries()) {
    designations.push({
      id: data.generateId(),
      transcriptId,
      issueCodeId: issueCodeIds[code],
      range: findQuotedRange(pages, quotation),
      note: null,
      flagged: false,
      objections: [],
      response: null,
      ruling: null,
      answeredIds: isCounter ? designations.slice(-1).map(({ id }) => id) : [],
      // Distinct times, because the newest of overlapping designations determines the tint.
      createdAt: new Date(Date.parse(details.date) + index * 1000).toISOString(),
      ...fields,
    });
  }
  const markups = witness.markups.map(({ kind, quotation, text = null }): Markup => ({
    id: data.generateId(),
    transcriptId,
    kind,
    range: findQuotedRange(pages, quotation),
    text,
    createdAt: importedAt,
  }));

  await data.database.write(async (transaction) => {
    await insertDesignations(transaction, designations);
    await insertMarkups(transaction, markups);
    if (readingPosition === undefined) return;
    await updateTranscript(transaction, transcriptId, {
      lastPosition: findQuotedRange(pages, readingPosition).start,
      lastReadAt: importedAt,
    });
  });
  const restrictedRanges = (witness.restrictions ?? []).map((quotation) =>
    findQuotedRange(pages, quotation),
  );
  await restrictTestimony(data, transcriptId, 'confidential', restrictedRanges);
  for (const { quotation, ...texts } of witness.errata ?? []) {
    await createErratum(data, transcriptId, { ...texts, range: findQuotedRange(pages, quotation) });
  }
  return transcriptId;
}
