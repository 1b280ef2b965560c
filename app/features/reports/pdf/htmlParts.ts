import { escape, sumBy } from 'es-toolkit';
import type { Erratum } from '@/data/core/entities';
import type { ReportDetails } from '@/data/core/report';
import type { PageLegend } from '@/data/core/transcriptText';
import { formatOutputTitle } from '@/features/outputs/outputNames';
import {
  appendDateField,
  type PdfBlock,
  type ReportHeaderField,
} from '@/features/reports/reportDocument';
import { formatErratum } from '@/features/testimony/errata';
import type { PageSetup } from '@/platform/printer';
import { getContentWidth } from './htmlDocument';
import { estimateTextHeight } from './textMetrics';

// These mirror the `.title-block` and `.field` rules in htmlDocument.ts, in points.
const CASE_FONT_SIZE = 13;
const TITLE_FONT_SIZE = 22;
const TITLE_SPACING = 25;
const FIELD_FONT_SIZE = 9.5;
const FIELD_LABEL_WIDTH = 76;
const FIELD_SPACING = 3;

export function renderLegend(legend: PageLegend | null): string {
  return legend ? `<p class="restriction">${escape(legend.text)}</p>` : '';
}

export function renderErrata(errata: readonly Erratum[]): string {
  return errata
    .map((erratum) => `<p class="erratum">${escape(formatErratum(erratum))}</p>`)
    .join('');
}

/** Returns a block with the case name, title, `headerFields` and date. Its height is an upper bound. */
export function createTitleBlock(
  details: ReportDetails,
  headerFields: readonly ReportHeaderField[],
  pageSetup: PageSetup,
): PdfBlock {
  const title = formatOutputTitle(details);
  const fields = appendDateField(details, headerFields);
  const width = getContentWidth(pageSetup);
  const fieldsHeight = sumBy(
    fields,
    ({ label, value }) =>
      FIELD_SPACING +
      Math.max(
        estimateTextHeight(label, FIELD_FONT_SIZE, FIELD_LABEL_WIDTH),
        estimateTextHeight(value, FIELD_FONT_SIZE, width - FIELD_LABEL_WIDTH),
      ),
  );
  const fieldsHtml = fields.map(
    ({ label, value }) =>
      `<div class="field"><div>${escape(label)}</div><div>${escape(value)}</div></div>`,
  );
  return {
    height:
      estimateTextHeight(details.caseName, CASE_FONT_SIZE, width) +
      estimateTextHeight(title, TITLE_FONT_SIZE, width) +
      TITLE_SPACING +
      fieldsHeight,
    renderHtml: () =>
      `<div class="title-block"><p class="case">${escape(details.caseName)}</p>` +
      `<h1>${escape(title)}</h1>${fieldsHtml.join('')}</div>`,
  };
}
