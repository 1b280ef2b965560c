import type { WorksheetCell } from '@/data/core/report';
import { formatCalendarDate } from '@/features/transcripts/transcriptLabels';

/** Returns the text that a spreadsheet program shows for the cell. */
export function formatCell(cell: WorksheetCell): string {
  return typeof cell === 'string' ? cell : formatCalendarDate(cell.date);
}
