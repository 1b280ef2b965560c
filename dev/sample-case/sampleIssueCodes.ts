import type { IssueCode } from '@/data/core/entities';

export const SAMPLE_ISSUE_CODES = {
  notice: {
    name: 'Notice',
    color: '#F76B15',
    description: 'What Acme knew about the seals, when, and whom it told.',
    trialSet: null,
  },
  damages: {
    name: 'Damages',
    color: '#E5484D',
    description: 'Replacement cost, refunds and lost work.',
    trialSet: null,
  },
  contract: {
    name: 'Contract terms',
    color: '#12A594',
    description: 'Sections 4, 6 and 12 of the supply agreement.',
    trialSet: null,
  },
  credibility: { name: 'Credibility', color: '#8E4EC6', description: null, trialSet: null },
  plaintiff: {
    name: 'Plaintiff’s designations',
    color: '#3E63DD',
    description: null,
    trialSet: { partyName: 'Smith Marine', kind: 'affirmative' },
  },
  defense: {
    name: 'Defense counters',
    color: '#AD7F58',
    description: null,
    trialSet: { partyName: 'Acme', kind: 'counter' },
  },
} satisfies Record<string, Omit<IssueCode, 'id' | 'caseId' | 'transcriptId'>>;

export type SampleCodeKey = keyof typeof SAMPLE_ISSUE_CODES;
