import type { Designation, Erratum, MarkupKind, TranscriptDetails } from '@/data/core/entities';
import doe from './depositions/doe.json';
import lindqvist from './depositions/lindqvist.json';
import raman from './depositions/raman.json';
import trial from './depositions/trial.json';
import type { SampleCodeKey } from './sampleIssueCodes';
import type { Deposition, LayoutName } from './typesetTranscript';

/** A `quotation` locates lines by their words; see findQuotedRange. */
interface SampleDesignation extends Partial<
  Pick<Designation, 'note' | 'flagged' | 'objections' | 'response' | 'ruling'>
> {
  code: SampleCodeKey;
  quotation: string;
  /** Marks a counter-designation that answers the designation before it. */
  isCounter?: boolean;
}

export interface SampleWitness {
  fileName: string;
  deposition: Deposition;
  layoutName: LayoutName;
  details: TranscriptDetails;
  designations: SampleDesignation[];
  markups: { kind: MarkupKind; quotation: string; text?: string }[];
  /** Quotations of the testimony that is marked Confidential. */
  restrictions?: string[];
  errata?: ({ quotation: string } & Pick<Erratum, 'originalText' | 'correctedText' | 'reason'>)[];
  readingPosition?: string;
}

const DOE: SampleWitness = {
  fileName: 'Doe, Jordan 2026-03-03 Vol 1.txt',
  deposition: doe,
  layoutName: 'zeroPadded',
  details: { deponent: 'Jordan Doe', date: '2026-03-03', volume: 1, proceeding: 'deposition' },
  designations: [
    { code: 'contract', quotation: 'Is that your signature … settled on five.' },
    { code: 'damages', quotation: 'What did the replacement program cost … an error as such.' },
    {
      code: 'notice',
      quotation: 'When did you first read that report … Not at that time.',
      note: 'Contradicts Lindqvist 41:9.',
      flagged: true,
    },
    { code: 'contract', quotation: 'Did you tell anyone at Smith … have to look at it.' },
    {
      code: 'credibility',
      quotation: 'Why did you think that the tank … Not according to this.',
      note: 'The log was in the report that Doe read the day before. Use on cross.',
    },
    { code: 'damages', quotation: 'ask for a refund … Most of them never leaked.' },
    { code: 'notice', quotation: 'Nothing went out in April … Not that I have seen.' },
    { code: 'notice', quotation: 'Who else received the March report … the arithmetic.' },
    { code: 'plaintiff', quotation: 'Now go back to section four … per square inch.' },
    {
      code: 'plaintiff',
      quotation: 'Was your bonus tied to it … About a third.',
      objections: ['402 Relevance', '403 Prejudice'],
      response: 'Shows the motive for changing the supplier.',
      ruling: 'overruled',
    },
    {
      code: 'plaintiff',
      quotation: 'Exhibit 8 is an e-mail … until we know more."',
      objections: ['106 Completeness'],
      response: 'The e-mail is read in full.',
    },
    {
      code: 'defense',
      quotation: 'What did you mean by … strength of one test.',
      isCounter: true,
    },
    {
      code: 'plaintiff',
      quotation: 'Did Acme have a bank covenant … a tight quarter.',
      objections: ['602 Foundation'],
      ruling: 'sustained',
    },
    { code: 'plaintiff', quotation: 'What was the result in June … Out of ten? A. Yes.' },
    {
      code: 'defense',
      quotation: 'Is the soak test required … meant to be harsh.',
      isCounter: true,
      objections: ['701 Lay opinion'],
    },
  ],
  markups: [
    { kind: 'highlight', quotation: 'Buyer to confirm suitability … immersion.' },
    { kind: 'highlight', quotation: 'It said three of the ten had failed.' },
    { kind: 'underline', quotation: 'Not at that time.' },
    {
      kind: 'note',
      quotation: 'Not at that time.',
      text: 'Section 12 gave them until March 9. Put this on the timeline.',
    },
    { kind: 'flag', quotation: 'I believe that those were scrapped.' },
    {
      kind: 'note',
      quotation: 'Did you find a draft … dated March 7th.',
      text: 'Not produced. Send Ms. Okafor a letter this week.',
    },
    { kind: 'underline', quotation: 'It says "any test result … defect."' },
  ],
  restrictions: ['What was Halvorsen charging … Yes, for the pair.'],
  errata: [
    {
      quotation: 'Around twelve hundred.',
      originalText: 'twelve hundred',
      correctedText: 'two hundred',
      reason: 'misspoke',
    },
  ],
  readingPosition: 'When did you first read that report',
};

const LINDQVIST: SampleWitness = {
  fileName: 'Lindqvist, Nils 2026-03-18 excerpt.txt',
  deposition: lindqvist,
  layoutName: 'doubleSpaced',
  details: {
    deponent: 'Nils Lindqvist',
    date: '2026-03-18',
    volume: null,
    proceeding: 'deposition',
  },
  designations: [
    { code: 'contract', quotation: 'Would you have wanted to know … ask them first.' },
    {
      code: 'notice',
      quotation: 'When did the customer first hear … I never did.',
      note: 'Doe admits that no letter went out (30:25).',
      flagged: true,
    },
    { code: 'credibility', quotation: 'Could you have misunderstood … action for sales."' },
    { code: 'damages', quotation: 'Do you know whether Smith … in the newspaper.' },
    {
      code: 'plaintiff',
      quotation: 'Turn to July 22nd … not proud of it.',
      objections: ['802 Hearsay'],
      response: 'Statement of a party’s employee, Rule 801(d)(2)(D).',
      ruling: 'reserved',
    },
  ],
  markups: [
    { kind: 'highlight', quotation: 'Jordan told me … same week.' },
    { kind: 'flag', quotation: 'You have applied for a job … Nothing came of it.' },
  ],
};

const RAMAN: SampleWitness = {
  fileName: 'Raman, Priya 2026-04-02.txt',
  deposition: raman,
  layoutName: 'timestamped',
  details: { deponent: 'Priya Raman', date: '2026-04-02', volume: null, proceeding: 'deposition' },
  designations: [
    {
      code: 'credibility',
      quotation: 'Did anyone ask you for a second test … Not anywhere.',
      note: 'Doe says that the retest was requested in a hallway.',
    },
    { code: 'notice', quotation: 'Did you believe that the customer … off the Model 400.' },
    { code: 'damages', quotation: 'What would it have cost … nine thousand dollars.' },
  ],
  markups: [{ kind: 'highlight', quotation: 'My sister takes that ferry to work.' }],
};

export const SAMPLE_TRIAL_DAY: SampleWitness = {
  fileName: 'Trial 2026-10-06 Day 2.txt',
  deposition: trial,
  layoutName: 'zeroPadded',
  details: { deponent: 'Trial, day 2', date: '2026-10-06', volume: null, proceeding: 'trial' },
  designations: [],
  markups: [],
};

export const SAMPLE_WITNESSES = { doe: DOE, lindqvist: LINDQVIST, raman: RAMAN };

export type SampleWitnessKey = keyof typeof SAMPLE_WITNESSES;
