import { uniq, xor } from 'es-toolkit';
import type { Ruling, TrialRecord } from '@/data/core/entities';
import { UserFacingError } from '@/data/core/errors';
import { collapseWhitespace } from '@/data/core/names';
import type { DataContext } from '@/data/dataContext';
import { listDesignationsById, updateDesignation } from '@/data/repositories/designationRepository';
import { t } from '@/i18n';

export const RULINGS: readonly Ruling[] = ['sustained', 'overruled', 'reserved'];

/** Federal Rules of Evidence. */
const RULE_NUMBERS = ['106', '402', '403', '602', '611', '701', '702', '802'] as const;

/** More grounds would push the counter-designations out of the Review panel. */
const MAX_GROUND_COUNT = 30;
/** A ground is a chip of one line, which must fit a phone. */
const MAX_GROUND_LENGTH = 40;

/** The default grounds as they are stored and served: `802 Hearsay`. */
export function listFederalGrounds(): string[] {
  return RULE_NUMBERS.map((ruleNumber) => `${ruleNumber} ${t(`trial.grounds.${ruleNumber}`)}`);
}

/** Parses one ground from each line of `text`. Returns null if there are none. */
export function parseGrounds(text: string): string[] | null {
  const grounds = uniq(text.split('\n').map(collapseWhitespace).filter(Boolean));
  if (grounds.length > MAX_GROUND_COUNT) {
    throw new UserFacingError(
      `Expected at most ${MAX_GROUND_COUNT} grounds, found ${grounds.length}`,
      t('trial.groundsEditor.tooMany', { maxCount: MAX_GROUND_COUNT }),
    );
  }
  const ground = grounds.find(({ length }) => length > MAX_GROUND_LENGTH);
  if (ground !== undefined) {
    throw new UserFacingError(
      `Ground length ${ground.length} exceeds ${MAX_GROUND_LENGTH}`,
      t('trial.groundsEditor.tooLong', {
        ground: ground.slice(0, MAX_GROUND_LENGTH),
        maxLength: MAX_GROUND_LENGTH,
      }),
    );
  }
  return grounds.length > 0 ? grounds : null;
}

/** Removes blanks and repeats, and puts those that are in `grounds` first, in its order. */
function normalizeObjections(objections: readonly string[], grounds: readonly string[]): string[] {
  const texts = objections.map((objection) => objection.trim()).filter(Boolean);
  return uniq([...grounds.filter((ground) => texts.includes(ground)), ...texts]);
}

/** Reads and writes in one transaction, so that concurrent toggles do not overwrite each other. */
export function toggleObjection(
  data: DataContext,
  designationId: string,
  ground: string,
  grounds: readonly string[],
): Promise<void> {
  return data.database.write(async (transaction) => {
    for (const { id, objections } of await listDesignationsById(transaction, [designationId])) {
      await updateDesignation(transaction, id, {
        objections: normalizeObjections(xor(objections, [ground]), grounds),
      });
    }
  });
}

/** A TrialRecord as its form edits it: with one free-text objection on each line. */
export interface TrialRecordFields {
  grounds: string[];
  otherObjections: string;
  response: string;
  ruling: Ruling | null;
}

export function toTrialRecordFields(
  { objections, response, ruling }: TrialRecord,
  grounds: readonly string[],
): TrialRecordFields {
  return {
    grounds: objections.filter((objection) => grounds.includes(objection)),
    otherObjections: objections.filter((objection) => !grounds.includes(objection)).join('\n'),
    response: response ?? '',
    ruling,
  };
}

export function toTrialRecord(fields: TrialRecordFields, grounds: readonly string[]): TrialRecord {
  return {
    objections: normalizeObjections(
      [...fields.grounds, ...fields.otherObjections.split('\n')],
      grounds,
    ),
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
