import type { ListingFormat } from '@/data/core/entities';
import { createYieldPoint } from '@/data/core/progress';
import type { ReportDocument } from '@/features/reports/reportDocument';
import { layOutListing } from './layOutListing';
import type { Listing } from './listing';
import { renderListingWorksheets } from './renderListingWorksheets';
import { renderListingText } from './renderListingText';

export async function formatListing(
  listing: Listing,
  format: ListingFormat,
  signal?: AbortSignal,
): Promise<ReportDocument> {
  const yieldIfDue = createYieldPoint(signal);
  const { details } = listing;
  switch (format) {
    case 'pdf':
      return { details, content: await layOutListing(listing, yieldIfDue) };
    case 'txt':
      return { details, content: { format, lines: await renderListingText(listing, yieldIfDue) } };
    case 'xlsx':
      return {
        details,
        content: { format, worksheets: await renderListingWorksheets(listing, yieldIfDue) },
      };
  }
}
