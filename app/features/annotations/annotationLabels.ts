import { t } from '@/i18n';
import { formatObjections, formatRuling } from '@/features/trial-designations/trialRecord';
import { isDesignation, type Annotation, type CodedDesignation } from './annotations';

/** The issue code's name, or the kind of markup. */
export function getAnnotationName(annotation: Annotation): string {
  return isDesignation(annotation)
    ? annotation.issueCode.name
    : t(`reader.markup.${annotation.kind}`);
}

/** `402 Relevance; 802 Hearsay · Sustained` */
export function formatObjectionTag({ objections, ruling }: CodedDesignation): string {
  const grounds = formatObjections(objections);
  return ruling === null ? grounds : `${grounds} · ${formatRuling(ruling)}`;
}
