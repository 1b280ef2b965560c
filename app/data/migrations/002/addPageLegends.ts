/** A page's confidentiality legend: its printed words and its RestrictionLevel, or both null. */
export const ADD_PAGE_LEGENDS = `
ALTER TABLE transcript_pages ADD COLUMN legend_text TEXT;
ALTER TABLE transcript_pages ADD COLUMN legend_level TEXT;
`;
