import path from 'node:path';
import { chromium } from '@playwright/test';
import which from 'which';

const BLUE = '#0066D6';
const CANVAS_SIZE = 1024;

/** A transcript page with line numbers, on which two lines are designated. */
function drawPage(scale: number, { isMonochrome = false } = {}): string {
  const lineWidths = [250, 190, 250, 210, 150];
  const getFill = (color: string): string => (isMonochrome ? '#000' : color);
  const lines = lineWidths.map((width, index) => {
    const y = 318 + index * 88;
    const isDesignated = index === 2 || index === 3;
    return `<circle cx="332" cy="${y + 18}" r="16" fill="${getFill('#9DB7D8')}"/>
      <rect x="448" y="${y}" width="${width}" height="36" rx="18" fill="${getFill(isDesignated ? '#1F2328' : '#9DB7D8')}"/>`;
  });
  const artwork = `
    <rect x="262" y="202" width="500" height="620" rx="64" fill="#fff"/>
    ${isMonochrome ? '' : '<rect x="392" y="468" width="370" height="176" fill="#FFE680"/>'}
    <rect x="384" y="468" width="26" height="176" fill="${getFill('#F76B15')}"/>
    ${lines.join('')}`;
  const content = isMonochrome
    ? `<mask id="page">${artwork}</mask><rect width="1024" height="1024" mask="url(#page)"/>`
    : artwork;
  return `<g transform="translate(512 512) scale(${scale}) translate(-512 -512)">${content}</g>`;
}

const BACKGROUND = `<rect width="1024" height="1024" fill="${BLUE}"/>`;

// Android crops an adaptive icon to a circle of about 61% of the canvas.
const IMAGES = {
  'icon.png': BACKGROUND + drawPage(1.1),
  'adaptive-icon.png': drawPage(0.74),
  'monochrome-icon.png': drawPage(0.74, { isMonochrome: true }),
  'splash-icon.png': drawPage(1.25),
};

async function drawIcons(): Promise<void> {
  const browser = await chromium.launch({
    executablePath: which.sync(process.env.CHROMIUM_PATH ?? 'chromium'),
  });
  const page = await browser.newPage({ viewport: { width: CANVAS_SIZE, height: CANVAS_SIZE } });
  for (const [fileName, content] of Object.entries(IMAGES)) {
    await page.setContent(
      `<body style="margin:0"><svg viewBox="0 0 1024 1024" display="block">${content}</svg>`,
    );
    await page.screenshot({
      path: path.join(__dirname, '../../assets', fileName),
      omitBackground: true,
    });
  }
  await browser.close();
}

void drawIcons();
