import { uniq, xor } from 'es-toolkit';
import type { Ruling, TrialRecord } from '@/data/core/entities';
import type { DataContext } from '@/data/dataContext';
import { listDesignationsById, updateDesignation } from '@/data/repositories/designationRepository';
import { t } from '@/i18n';

export const RULINGS: readonly Ruling[] = ['sustained', 'overruled', 'reserved'];

/** Federal Rules of Evidence. */
const RULE_NUMBERS = ['106', '402', '403', '602', '611', '701', '702', '802'] as const;

/** The common grounds as they are stored and served: `802 Hearsay`. */
export function listCommonGrounds(): string[] {
  return RULE_NUMBERS.map((ruleNumber) => `${ruleNumber} ${t(`trial.grounds.${ruleNumber}`)}`);
}

/** Removes blanks and repeats, and puts the common grounds first, in rule order. */
function normalizeObjections(objections: readonly string[]): string[] {
  const texts = objections.map((objection) => objection.trim()).filter(Boolean);
  return uniq([...listCommonGrounds().filter((ground) => texts.includes(ground)), ...texts]);
}

/** Reads and writes in one transaction, so that quick taps on several grounds all count. */
export function toggleObjection(
  data: DataContext,
  designationId: string,
  ground: string,
): Promise<void> {
  return data.database.write(async (transaction) => {
    for (const { id, objections } of await listDesignationsById(transaction, [designationId])) {
      await updateDesignation(transaction, id, {
        objections: normalizeObjections(xor(objections, [ground])),
      });
    }
  });
}

/** A TrialRecord as its form edits it: one free-text objection a line. */
export interface TrialRecordFields {
  grounds: string[];
  otherObjections: string;
  response: string;
  ruling: Ruling | null;
}

export function toTrialRecordFields({
  objections,
  response,
  ruling,
}: TrialRecord): TrialRecordFields {
  const commonGrounds = listCommonGrounds();
  return {
    grounds: objections.filter((objection) => commonGrounds.includes(objection)),
    otherObjections: objections
      .filter((objection) => !commonGrounds.includes(objection))
      .join('\n'),
    response: response ?? '',
    ruling,
  };
}

export function toTrialRecord(fields: TrialRecordFields): TrialRecord {
  return {
    objections: normalizeObjections([...fields.grounds, ...fields.otherObjections.split('\n')]),
    response: fields.response.trim() || null,
    ruling: fields.ruling,
  };
}

export function hasTrialRecord({ objections, response, ruling }: TrialRecord): boolean {
  return objections.length > 0 || response !== null || ruling !== null;
}

export function formatObjections(objections: readonly string[]): string {
  return objections.join('; ');
}

export function formatRuling(ruling: Ruling): string {
  return t(`trial.rulings.${ruling}`);
}

/** Labelled texts such as `Objection: 802 Hearsay`, each null if that part is empty. */
export function describeTrialRecord({
  objections,
  response,
  ruling,
}: TrialRecord): Record<'objection' | 'response' | 'ruling', string | null> {
  const objectionText = formatObjections(objections);
  return {
    objection: objectionText ? t('trial.record.objectionText', { text: objectionText }) : null,
    response: response ? t('trial.record.responseText', { text: response }) : null,
    ruling: ruling ? t('trial.record.rulingText', { text: formatRuling(ruling) }) : null,
  };
}
