/**
 * Version 1 did not record whether a report had notes, and printed flags and trial sets even with
 * notes off. So every report of a type that could contain them is labeled as work product.
 */
export const LABEL_REPORTS = `
ALTER TABLE reports ADD COLUMN has_work_product INTEGER NOT NULL DEFAULT 0
  CHECK (has_work_product IN (0, 1));
ALTER TABLE reports ADD COLUMN is_legend_missing INTEGER NOT NULL DEFAULT 0
  CHECK (is_legend_missing IN (0, 1));
UPDATE reports
SET has_work_product = 1, is_legend_missing = 1,
  subject = subject || iif(issue_code_ids = '[]', '', ' – filtered')
WHERE type IN ('summary', 'detailed', 'annotated');
`;
