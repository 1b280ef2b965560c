// SheetJS's free edition writes no fonts, fills or alignment, so these styles are added to its own.

/** Indexes into the workbook's cell styles, after the default style that SheetJS writes. */
export const CELL_STYLE_INDEXES = { text: 1, date: 2, header: 3, title: 4 };

// The format `@` is built in. It keeps a citation as text when the user edits its cell.
const TEXT_FORMAT_ID = 49;
// The ids from 164 are free for custom formats.
const DATE_FORMAT_ID = 164;
const DATE_FORMAT = `<numFmt numFmtId="${DATE_FORMAT_ID}" formatCode="mmm d, yyyy"/>`;
const BOLD_FONT = '<font><b/><sz val="12"/><name val="Calibri"/><family val="2"/></font>';
const HEADER_FILL =
  '<fill><patternFill patternType="solid"><fgColor rgb="FFE8EBEF"/></patternFill></fill>';

function formatStyle({ formatId = TEXT_FORMAT_ID, fontId = 0, fillId = 0, wrapText = 1 }): string {
  return (
    `<xf numFmtId="${formatId}" fontId="${fontId}" fillId="${fillId}" borderId="0" xfId="0" ` +
    'applyNumberFormat="1" applyFont="1" applyFill="1" applyAlignment="1">' +
    `<alignment horizontal="left" vertical="top" wrapText="${wrapText}"/></xf>`
  );
}

const ENTRIES_BY_LIST = {
  numFmts: DATE_FORMAT,
  fonts: BOLD_FONT,
  fills: HEADER_FILL,
  // In the order of CELL_STYLE_INDEXES. SheetJS writes one font and two fills before those above.
  cellXfs: [{}, { formatId: DATE_FORMAT_ID }, { fontId: 1, fillId: 2 }, { fontId: 1, wrapText: 0 }]
    .map(formatStyle)
    .join(''),
};

/** Adds bold headers and titles, and cells that wrap and align to the top. */
export function addCellStyles(stylesXml: string): string {
  return Object.entries(ENTRIES_BY_LIST).reduce(
    (xml, [listName, entriesXml]) =>
      xml
        .replace(new RegExp(`<${listName} count="\\d+">`), `<${listName}>`)
        .replace(`</${listName}>`, `${entriesXml}</${listName}>`),
    stylesXml,
  );
}
