// SheetJS's free edition writes no fonts, fills or alignment, but it does write one cell style for
// each number format. So each role has its own format, and applyCellStyles completes those styles.
export const NUMBER_FORMATS = {
  text: '@',
  date: 'mmm d, yyyy',
  header: ';;;@',
  title: '0;0;0;@',
};

const BOLD_FONT = '<font><b/><sz val="12"/><name val="Calibri"/><family val="2"/></font>';
const HEADER_FILL =
  '<fill><patternFill patternType="solid"><fgColor rgb="FFE8EBEF"/></patternFill></fill>';

function appendEntry(stylesXml: string, listName: string, entryXml: string): string {
  return stylesXml
    .replace(new RegExp(`<${listName} count="\\d+">`), `<${listName}>`)
    .replace(`</${listName}>`, `${entryXml}</${listName}>`);
}

function findFormatId(stylesXml: string, numberFormat: string): string | undefined {
  return new RegExp(`numFmtId="(\\d+)" formatCode="${numberFormat}"`).exec(stylesXml)?.[1];
}

/** Makes headers and titles bold, and cells wrap and align to the top. */
export function applyCellStyles(stylesXml: string): string {
  const headerFormatId = findFormatId(stylesXml, NUMBER_FORMATS.header);
  const titleFormatId = findFormatId(stylesXml, NUMBER_FORMATS.title);
  const completedXml = stylesXml.replace(
    /<xf numFmtId="([1-9]\d*)"[^>]*\/>/g,
    (_, formatId: string) => {
      const isHeader = formatId === headerFormatId;
      const isTitle = formatId === titleFormatId;
      return (
        `<xf numFmtId="${formatId}" fontId="${isHeader || isTitle ? 1 : 0}" ` +
        `fillId="${isHeader ? 2 : 0}" borderId="0" xfId="0" ` +
        'applyNumberFormat="1" applyFont="1" applyFill="1" applyAlignment="1">' +
        `<alignment horizontal="left" vertical="top" wrapText="${isTitle ? 0 : 1}"/></xf>`
      );
    },
  );
  return appendEntry(appendEntry(completedXml, 'fonts', BOLD_FONT), 'fills', HEADER_FILL);
}
