import type { SheetCell } from '@/data/core/report';
import { formatCalendarDate } from '@/features/transcripts/transcriptLabels';

/** Returns the text that a spreadsheet program shows for the cell. */
export function formatCell(cell: SheetCell): string {
  return typeof cell === 'string' ? cell : formatCalendarDate(cell.date);
}
