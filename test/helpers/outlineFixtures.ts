import { XMLParser, XMLValidator } from 'fast-xml-parser';
import JSZip from 'jszip';
import { formatSourceLabel } from '@/features/outlines/citationLabels';
import { loadOutline } from '@/features/outlines/loadOutline';
import { addItems, createOutline } from '@/features/outlines/outlineActions';
import { parseRange } from './fixtures';

export function createPassage(transcript, citation) {
  return { transcriptId: transcript.id, range: parseRange(citation) };
}

/** Each of `drafts` is an item's text, `# Heading`, or the fields of an ItemDraft. */
export async function addOutline(data, caseId, drafts = [], fields = {}) {
  const outline = await createOutline(data, caseId, { title: 'Facts', kind: 'facts', ...fields });
  const toDraft = (draft) => {
    if (typeof draft !== 'string') return { kind: 'item', ...draft };
    return { kind: draft.startsWith('# ') ? 'heading' : 'item', text: draft.replace('# ', '') };
  };
  return { outline, items: await addItems(data, outline.id, drafts.map(toDraft)) };
}

/** Returns each item as `text | citation | citation`, in the user's order. */
export async function readOutline(data, outlineId) {
  const { items } = await loadOutline(data.database, outlineId);
  return items.map(({ text, citations }) =>
    [text, ...citations.map(formatSourceLabel)].join(' | '),
  );
}

function listElements(nodes, name) {
  return nodes.flatMap((node) =>
    name in node
      ? [node]
      : Object.values(node).flatMap((child) =>
          Array.isArray(child) ? listElements(child, name) : [],
        ),
  );
}

function readParagraph(node) {
  const parts = listElements([node], 'w:r').flatMap((run) => run['w:r']);
  return {
    style: listElements([node], 'w:pStyle')[0]?.[':@']['@_w:val'],
    isNumbered: listElements([node], 'w:numPr').length > 0,
    text: parts
      .map((part) => ('w:br' in part ? '\n' : (part['w:t']?.[0]?.['#text'] ?? '')))
      .join(''),
  };
}

/** Reads a `.docx` with a parser other than its writer. Throws if its XML is malformed. */
export async function readWordFile(bytes) {
  const zip = await JSZip.loadAsync(bytes);
  async function parseEntry(name) {
    const xml = await zip.file(name).async('string');
    if (XMLValidator.validate(xml) !== true) throw new Error(`Malformed XML in ${name}`);
    const options = {
      preserveOrder: true,
      ignoreAttributes: false,
      trimValues: false,
      parseTagValue: false,
    };
    return new XMLParser(options).parse(xml);
  }
  const body = await parseEntry('word/document.xml');
  const readText = (node) =>
    listElements([node], 'w:p')
      .map((item) => readParagraph(item).text)
      .join('\n');
  return {
    paragraphs: listElements(body, 'w:p').map(readParagraph),
    tables: listElements(body, 'w:tbl').map((table) =>
      listElements([table], 'w:tr').map((row) => listElements([row], 'w:tc').map(readText)),
    ),
    numberingIds: [...new Set(listElements(body, 'w:numId').map((node) => node[':@']['@_w:val']))],
    headerRowCount: listElements(body, 'w:tblHeader').length,
    header: (await parseEntry('word/header1.xml')).map(readText).join(''),
    styleIds: listElements(await parseEntry('word/styles.xml'), 'w:style').map(
      (style) => style[':@']['@_w:styleId'],
    ),
  };
}
