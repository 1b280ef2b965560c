// Reads a PDF from stdin and prints its pages as JSON. It runs in its own process because pdf.js
// is an ES module, which Jest cannot load.
import { buffer } from 'node:stream/consumers';
import { getDocument, OPS, Util } from 'pdfjs-dist/legacy/build/pdf.mjs';

const HIGHLIGHT_COLOR = '255,230,128';

async function findHighlightBoxes(page) {
  const { fnArray, argsArray } = await page.getOperatorList();
  const states = [{ matrix: [1, 0, 0, 1, 0, 0], fillColor: '' }];
  const boxes = [];
  fnArray.forEach((operator, index) => {
    const operands = argsArray[index];
    const state = states.at(-1);
    if (operator === OPS.save) states.push({ ...state });
    if (operator === OPS.restore) states.pop();
    if (operator === OPS.transform) state.matrix = Util.transform(state.matrix, operands);
    if (operator === OPS.setFillRGBColor) state.fillColor = [...operands].join();
    if (operator === OPS.constructPath && state.fillColor === HIGHLIGHT_COLOR) {
      boxes.push(Util.getAxialAlignedBoundingBox(operands[2], state.matrix));
    }
  });
  return boxes;
}

function joinItems(items) {
  const text = items.map(({ str, hasEOL }) => (hasEOL ? `${str} ` : str)).join('');
  return text.replace(/\s+/g, ' ').trim();
}

async function inspectPage(page) {
  const { items } = await page.getTextContent();
  const boxes = await findHighlightBoxes(page);
  const highlights = boxes.map(([left, bottom, right, top]) =>
    joinItems(
      items.filter(({ transform: [, , , , x, y], width }) => {
        const center = x + width / 2;
        return center > left && center < right && y > bottom && y < top;
      }),
    ),
  );
  const [, , width, height] = page.view;
  // pdf.js inserts spaces of its own, with unreliable widths.
  const words = items.filter(({ str }) => str.trim() !== '');
  const textRight = Math.max(...words.map((item) => item.transform[4] + item.width));
  return { width, height, text: joinItems(items), highlights, textRight };
}

const data = new Uint8Array(await buffer(process.stdin));
const pdf = await getDocument({ data, verbosity: 0 }).promise;
const pages = [];
for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber += 1) {
  pages.push(await inspectPage(await pdf.getPage(pageNumber)));
}
process.stdout.write(JSON.stringify(pages));
