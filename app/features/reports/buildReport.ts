import type { ProgressOptions } from '@/data/core/progress';
import type { DataContext } from '@/data/dataContext';
import { formatListing } from './listing/formatListing';
import { loadDesignationListing } from './listing/loadDesignationListing';
import { buildAnnotatedTranscript } from './marked-transcript/buildAnnotatedTranscript';
import type { ReportDocument } from './reportDocument';
import type { ReportRequest } from './reportRequest';

/** Builds the report that the Reports form describes, or returns null if it would be empty. */
export async function buildReport(
  data: DataContext,
  request: ReportRequest,
  options: ProgressOptions = {},
): Promise<ReportDocument | null> {
  if (request.type === 'annotated') return buildAnnotatedTranscript(data, request, options);
  const listing = await loadDesignationListing(data, request, options);
  return listing && formatListing(listing, request.format, options.signal);
}
