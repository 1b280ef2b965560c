import type { OutlineKind } from '@/data/core/outline';
import type { DataContext } from '@/data/dataContext';
import { listExhibits } from '@/data/repositories/exhibitRepository';
import { getPages } from '@/data/repositories/transcriptTextRepository';
import {
  addItems,
  createOutline,
  type CitationTarget,
  type ItemDraft,
} from '@/features/outlines/outlineActions';
import { findQuotedRange } from './findQuotedRange';
import type { SampleWitnessKey } from './sampleWitnesses';

/** A witness with a quotation (see findQuotedRange), or the start of an exhibit's label. */
type SampleCitation = readonly [SampleWitnessKey, string] | string;

/** A string is a heading. */
type SampleItem = string | { text: string; date?: string; citations: SampleCitation[] };

const SECTION_12 = ['doe', 'It calls for written notice … settled on five.'] as const;
const READ_REPORT = ['doe', 'When did you first read that report … ten had failed.'] as const;
const TOLD_NO_ONE = ['doe', 'Did you tell anyone at Smith … Not at that time.'] as const;
const UNITS_SHIPPED = ['doe', 'How many units shipped after … forty dollars.'] as const;
const NO_LETTER = ['doe', 'My question is whether Acme sent … Not that I have seen.'] as const;
const DRAFT_LETTER = ['doe', 'Did you find a draft … dated March 7th.'] as const;
const RECALL_LETTER = ['doe', 'Is Exhibit 9 the letter … 8th letter, yes.'] as const;
const NO_NOTICE = ['lindqvist', 'Did Smith Marine get written notice … until September.'] as const;
const WARNINGS = ['raman', 'Did you believe that the customer … after the June test.'] as const;

const SAMPLE_OUTLINES: { title: string; kind: OutlineKind; items: SampleItem[] }[] = [
  {
    title: 'Timeline of the seal failures',
    kind: 'chronology',
    items: [
      {
        text: 'Doe reads the inspection report: three of ten seals failed.',
        date: '2025-03-04',
        citations: [READ_REPORT, 'Exhibit 7'],
      },
      {
        text: 'Acme sends its first written notice.',
        date: '2025-09-08',
        citations: [RECALL_LETTER, NO_NOTICE],
      },
      { text: 'Doe releases lot 118 for shipment.', date: '2025-03-05', citations: ['Exhibit 8'] },
      {
        text: 'Doe starts a letter to Smith, and never sends it.',
        date: '2025-03-07',
        citations: [DRAFT_LETTER],
      },
      { text: 'Raman urges notice for the third time.', date: '2025-06', citations: [WARNINGS] },
      { text: 'Acme and Smith Marine sign the supply agreement.', citations: ['Exhibit 2'] },
    ],
  },
  {
    title: 'Cross of Jordan Doe',
    kind: 'cross',
    items: [
      'The contract',
      {
        text: 'You negotiated the five-day notice clause yourself?',
        citations: [SECTION_12, 'Exhibit 2'],
      },
      'The March report',
      {
        text: 'You read the report on the morning that it arrived?',
        citations: [READ_REPORT, 'Exhibit 7'],
      },
      {
        text: 'You told no one at Smith Marine in March, did you?',
        citations: [TOLD_NO_ONE, NO_NOTICE],
      },
      { text: 'You kept shipping?', citations: [UNITS_SHIPPED] },
      { text: 'You started a letter, and you never sent it?', citations: [DRAFT_LETTER] },
    ],
  },
  {
    title: 'Statement of undisputed facts',
    kind: 'facts',
    items: [
      'A. Acme knew of the defect',
      {
        text: 'Section 12 required written notice of any defect within five days.',
        citations: [SECTION_12, 'Exhibit 2'],
      },
      {
        text: 'Doe read the inspection report on the morning that it arrived. It showed that three of ten seals had failed.',
        date: '2025-03-04',
        citations: [READ_REPORT, 'Exhibit 7'],
      },
      {
        text: 'Acme’s own engineer said three times that notice was required.',
        citations: [WARNINGS],
      },
      { text: 'Acme told no one at Smith Marine.', citations: [TOLD_NO_ONE, NO_LETTER, NO_NOTICE] },
      'B. Acme kept shipping',
      { text: 'Acme went on shipping units after the report.', citations: [UNITS_SHIPPED] },
      { text: 'Acme issued no recall for six months.', date: '2025-09', citations: [] },
    ],
  },
];

/** Adds one outline of each kind. */
export async function addSampleOutlines(
  data: DataContext,
  caseId: string,
  transcriptIds: Record<SampleWitnessKey, string>,
): Promise<void> {
  const exhibits = await listExhibits(data.database, caseId);

  async function findTarget(citation: SampleCitation): Promise<CitationTarget> {
    if (typeof citation === 'string') {
      return { exhibitId: exhibits.find(({ label }) => label.startsWith(citation))?.id ?? '' };
    }
    const transcriptId = transcriptIds[citation[0]];
    const pages = await getPages(data.database, transcriptId);
    return { transcriptId, range: findQuotedRange(pages, citation[1]) };
  }

  for (const { items, ...fields } of SAMPLE_OUTLINES) {
    const drafts: ItemDraft[] = [];
    for (const item of items) {
      if (typeof item === 'string') {
        drafts.push({ kind: 'heading', text: item });
        continue;
      }
      const targets: CitationTarget[] = [];
      for (const citation of item.citations) targets.push(await findTarget(citation));
      drafts.push({ kind: 'item', text: item.text, date: item.date, targets });
    }
    await addItems(data, (await createOutline(data, caseId, fields)).id, drafts);
  }
}
