import { execFile } from 'node:child_process';
import * as fs from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { promisify } from 'node:util';
import { insertPageRule, type PageSetup } from '@/platform/printer';

// The same limit as the device's printer has.
const RENDER_TIMEOUT_MS = 120_000;

const CHROMIUM_FLAGS = [
  '--headless',
  // Chromium refuses to start as root with its sandbox.
  ...(process.getuid?.() === 0 ? ['--no-sandbox'] : []),
  '--no-first-run',
  '--disable-gpu',
  '--disable-dev-shm-usage',
  '--disable-extensions',
  '--disable-background-networking',
  '--disable-component-update',
  '--no-proxy-server',
  '--host-resolver-rules=MAP * ~NOTFOUND',
  '--no-pdf-header-footer',
  // Omits the PDF structure tree, as Android's WebView does.
  '--disable-pdf-tagging',
];

/** Prints with the browser at CHROMIUM_PATH, or `chromium` on PATH. No host name resolves in it. */
export async function printHtmlToPdf(html: string, pageSetup: PageSetup): Promise<Uint8Array> {
  const workingDirectory = await fs.mkdtemp(path.join(tmpdir(), 'pageline-print-'));
  const htmlPath = path.join(workingDirectory, 'document.html');
  const pdfPath = path.join(workingDirectory, 'document.pdf');
  try {
    await fs.writeFile(htmlPath, insertPageRule(html, pageSetup));
    await promisify(execFile)(
      process.env.CHROMIUM_PATH ?? 'chromium',
      [
        ...CHROMIUM_FLAGS,
        `--user-data-dir=${path.join(workingDirectory, 'profile')}`,
        `--print-to-pdf=${pdfPath}`,
        pathToFileURL(htmlPath).href,
      ],
      { timeout: RENDER_TIMEOUT_MS },
    );
    return new Uint8Array(await fs.readFile(pdfPath));
  } finally {
    await fs.rm(workingDirectory, { recursive: true, force: true, maxRetries: 3 });
  }
}
