import type { SampleWitnessKey } from './sampleWitnesses';

export interface SampleExhibit {
  label: string;
  /** Null for a case-wide exhibit. */
  witness: SampleWitnessKey | null;
  pages: { heading: string; paragraphs: string[] }[];
}

export const SAMPLE_EXHIBITS: SampleExhibit[] = [
  {
    label: 'Exhibit 1 · Sales call log',
    witness: 'lindqvist',
    pages: [
      {
        heading: 'Call Log: Smith Marine, Inc.',
        paragraphs: [
          'Kept by Nils Lindqvist, 2025',
          'March 4.  Inspection report from J.D. Asked whether to call Tomas. Leave it to operations.',
          'March 10.  Per J.D., written notice sent to Smith. No action for sales.',
          'July 22.  Tomas re leakers. Has retrained two mechanics. Does not seem to know about March. See M.A.',
        ],
      },
    ],
  },
  {
    label: 'Exhibit 2 · Supply agreement',
    witness: null,
    pages: [
      {
        heading: 'Supply Agreement',
        paragraphs: [
          'Between Acme Valve Co. (Seller) and Smith Marine, Inc. (Buyer), June 12, 2023',
          '4. Warranty.  Seller warrants that each unit will hold its rated pressure without leakage for thirty-six months from delivery.',
          '6. Changes.  Seller shall make no material change in design or materials without the prior consent of Buyer.',
          '12. Written notice.  Seller shall notify Buyer in writing within five days of any test result indicating a defect in goods delivered or to be delivered.',
        ],
      },
      {
        heading: 'Signatures',
        paragraphs: [
          'For Seller:  /s/ Jordan Doe, Vice President of Operations',
          'For Buyer:  /s/ Tomas Smith, President',
        ],
      },
    ],
  },
  {
    label: 'Exhibit 4 · Replacement cost summary',
    witness: 'doe',
    pages: [
      {
        heading: 'Model 400 Replacement Program',
        paragraphs: [
          'Costs through December 31, 2025',
          '1. Replacement valves and freight:  $512,000',
          '2. Reserve for Smith Marine labor:  $860,000',
          '3. Contractors and haul-outs:  $571,000',
          '4. Testing and administration:  $104,000',
          'Total:  $2,047,000',
        ],
      },
    ],
  },
  {
    label: 'Exhibit 7 · March inspection report',
    witness: null,
    pages: [
      {
        heading: 'Acme Valve Co. Inspection Report',
        paragraphs: [
          'March 4, 2025',
          'Ten units from lot 118 were tested to the rated pressure. Three seals failed before the test was complete.',
          'Quality recommends that shipments be held.',
          'Priya Raman, Senior Quality Engineer',
        ],
      },
      {
        heading: 'Results',
        paragraphs: [
          'Rated pressure: 300 psi, applied after 72 hours in salt water.',
          'Unit 4 failed at 148 psi, unit 6 at 155 psi and unit 9 at 161 psi. Swelling and radial cracks were found in all three seals.',
          'Units 1, 2, 3, 5, 7, 8 and 10 held the rated pressure.',
        ],
      },
      {
        heading: 'Tank Temperature Log',
        paragraphs: [
          'Required: 95 °F, plus or minus 2. Gauge and heater calibrated February 24.',
          'Day 1:  low 94 °F, high 95 °F',
          'Day 2:  low 95 °F, high 96 °F',
          'Day 3:  low 94 °F, high 96 °F',
        ],
      },
    ],
  },
  {
    label: 'Exhibit 8 · E-mail releasing lot 118',
    witness: 'doe',
    pages: [
      {
        heading: 'Re: Lot 118 on hold',
        paragraphs: [
          'From Jordan Doe to Shipping and Priya Raman, March 5, 2025, 2:12 p.m.',
          "Release 118. The tank ran hot and I don't trust the numbers. We can't miss the Smith delivery this quarter. Let's keep this in the building until we know more.",
          'J.D.',
        ],
      },
    ],
  },
];
