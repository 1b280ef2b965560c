import type { IncomingMessage, ServerResponse } from 'node:http';
import path from 'node:path';
import { json } from 'node:stream/consumers';
import serveStatic from 'serve-static';
import type { PageSetup } from '@/platform/printer';
import { printHtmlToPdf } from '../node/chromiumPrinter';

type Middleware = (request: IncomingMessage, response: ServerResponse, next: () => void) => void;

const LOOPBACK_ADDRESSES = ['127.0.0.1', '::1', '::ffff:127.0.0.1'];
// Metro cannot bundle these two libraries, so the browser loads them as static files.
const VENDOR_FILE_PATTERN = /^\/(@sqlite\.org\/sqlite-wasm|pdfjs-dist)\/[\w/-]+(\.\w+)+$/;
const serveVendorFile = serveStatic(path.join(__dirname, '../../node_modules'));

async function handlePrintRequest(
  request: IncomingMessage,
  response: ServerResponse,
): Promise<void> {
  const isLocal = LOOPBACK_ADDRESSES.includes(request.socket.remoteAddress ?? '');
  if (!isLocal || request.headers['sec-fetch-site'] !== 'same-origin') {
    response.writeHead(403).end('Only the preview on this computer can print');
    return;
  }
  const { html, pageSetup } = (await json(request)) as { html: string; pageSetup: PageSetup };
  const pdfBytes = await printHtmlToPdf(html, pageSetup);
  response.writeHead(200, { 'Content-Type': 'application/pdf' }).end(pdfBytes);
}

/** Adds what the browser preview needs to Metro's server: static libraries, and printing to PDF. */
export function addPreviewRoutes(metroMiddleware: Middleware): Middleware {
  return (request, response, next) => {
    if (request.method === 'POST' && request.url === '/print-to-pdf') {
      handlePrintRequest(request, response).catch((error: unknown) =>
        response.writeHead(500).end(String(error)),
      );
    } else if (VENDOR_FILE_PATTERN.test(request.url ?? '')) {
      serveVendorFile(request, response, next);
    } else {
      metroMiddleware(request, response, next);
    }
  };
}
