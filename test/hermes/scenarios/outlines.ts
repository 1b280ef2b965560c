import type { Outline } from '@/data/core/outline';
import { listOutlines } from '@/data/repositories/outlineRepository';
import { listTranscripts } from '@/data/repositories/transcriptRepository';
import { COPY_FORMS, formatCopiedText } from '@/features/citations/formatCopiedText';
import { formatSourceLabel } from '@/features/outlines/citationLabels';
import { ItemEditor } from '@/features/outlines/ItemEditor';
import { arrangeItems, listTestimonyCitations, loadOutline } from '@/features/outlines/loadOutline';
import { addItems, deleteFromOutline, moveItems } from '@/features/outlines/outlineActions';
import { parseTypedCitations } from '@/features/outlines/parseTypedCitations';
import { parsePartialDate } from '@/features/outlines/partialDates';
import { planNumberMove } from '@/features/outlines/planMove';
import { generateReport } from '@/features/reports/generateReport';
import { deleteTranscript } from '@/features/transcripts/deleteTranscript';
import type { ScenarioContext } from '../harness/scenario';
import { addSampleCase } from '../sampleCase';

export async function runScenario({ data, printer, compare }: ScenarioContext) {
  compare(
    'dates',
    ['3/4/25', 'Sept. 2025', '9/2025', '2025', 'March 4', '6/1/49', 'J 2025'].map(parsePartialDate),
  );

  const { caseId } = await addSampleCase(data);
  const typedCitations = await parseTypedCitations(
    data.database,
    caseId,
    'Doe 22:1-8, 23:2; Ex. 7; Doe Dep. Ex. 8',
  );
  compare(
    'typed',
    typedCitations.map(({ candidates }) => candidates.map(formatSourceLabel)),
  );

  for (const text of ['Doe 22:1-8, 12-15', 'Doe 21, 22:1', 'Exs. 7, 8']) {
    const result = parseTypedCitations(data.database, caseId, text);
    compare(text, await result.catch((error: Error) => error.message));
  }

  for (const outline of await listOutlines(data.database, caseId)) {
    const { id: outlineId, kind } = outline;
    await new ItemEditor(data, { outlineId, kind: 'item' }).save({
      text: 'Añadido <😀>\u0001',
      date: '2024',
    });
    // Enough items that the Word file is written in several batches.
    await addItems(
      data,
      outlineId,
      Array.from({ length: 320 }, () => ({ kind: 'item', text: 'Más' })),
    );
    const { items } = await loadOutline(data.database, outlineId);
    const move = planNumberMove(items, 1, 4);
    if (move) await moveItems(data, outlineId, move.itemIds, move.nextItemId);
    const restoreOutline = await deleteFromOutline(data, outline, 'outlines', [outlineId]);
    await restoreOutline();
    compare('by date', arrangeItems(items, 'date'));
    for (const form of COPY_FORMS) {
      compare(form, await formatCopiedText(data, listTestimonyCitations(items), form));
    }
    const file = await generateReport(data, printer, {
      type: 'outline',
      caseId,
      outlineId,
      layout: kind,
      order: 'user',
      includesQuotations: true,
    });
    compare('Word content', file?.wordContent);
  }

  const [outline] = (await listOutlines(data.database, caseId)) as [Outline];
  const restoreOutline = await deleteFromOutline(data, outline, 'outlines', [outline.id]);
  for (const { id } of await listTranscripts(data.database, caseId))
    await deleteTranscript(data, id);
  compare('Undo after deleted transcripts', await restoreOutline());
}
