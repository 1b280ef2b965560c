import type * as PdfJs from 'pdfjs-dist';
import {
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type ComponentType,
  type ReactNode,
} from 'react';
import type { PdfViewerProps } from '@/platform/services';
import type { BrowserFileSystem } from './browserFileSystem';

const PDFJS_DIRECTORY_URL = '/pdfjs-dist';
// Two canvas pixels for each PDF point keep text sharp on a high-density display.
const RENDER_SCALE = 2;

async function loadDocument(data: Uint8Array, password?: string): Promise<PdfJs.PDFDocumentProxy> {
  const moduleUrl = `${PDFJS_DIRECTORY_URL}/build/pdf.mjs`;
  const pdfjs = (await import(/* @metro-ignore */ moduleUrl)) as typeof PdfJs;
  pdfjs.GlobalWorkerOptions.workerSrc = `${PDFJS_DIRECTORY_URL}/build/pdf.worker.mjs`;
  return pdfjs.getDocument({
    data,
    password,
    standardFontDataUrl: `${PDFJS_DIRECTORY_URL}/standard_fonts/`,
  }).promise;
}

interface PdfPageProps {
  pdfDocument: PdfJs.PDFDocumentProxy;
  pageNumber: number;
}

/** Renders when it first scrolls into view. */
function PdfPage({ pdfDocument, pageNumber }: PdfPageProps): ReactNode {
  const canvasRef = useRef<HTMLCanvasElement>(null);
  useEffect(() => {
    const canvas = canvasRef.current;
    const canvasContext = canvas?.getContext('2d');
    if (!canvas || !canvasContext) return;
    const observer = new IntersectionObserver(async ([entry]) => {
      if (!entry?.isIntersecting) return;
      observer.disconnect();
      const page = await pdfDocument.getPage(pageNumber);
      const viewport = page.getViewport({ scale: RENDER_SCALE });
      Object.assign(canvas, { width: viewport.width, height: viewport.height });
      await page.render({ canvasContext, viewport }).promise;
      canvas.dataset.rendered = 'true';
    });
    observer.observe(canvas);
    return () => observer.disconnect();
  }, [pdfDocument, pageNumber]);
  const style = { display: 'block', width: '100%', marginBottom: 10, background: 'white' };
  return <canvas ref={canvasRef} width={85} height={110} style={style} />;
}

export function createBrowserPdfViewer(
  fileSystem: BrowserFileSystem,
): ComponentType<PdfViewerProps> {
  return function BrowserPdfViewer({ uri, password, onLoad, onPageChange, onError }) {
    const [pdfDocument, setPdfDocument] = useState<PdfJs.PDFDocumentProxy | null>(null);
    const handleLoad = useEffectEvent((loadedDocument: PdfJs.PDFDocumentProxy) => {
      setPdfDocument(loadedDocument);
      onLoad(loadedDocument.numPages);
    });
    const handleError = useEffectEvent((error: Error) =>
      onError(error.name === 'PasswordException' ? 'passwordProtected' : 'damaged'),
    );
    useEffect(() => {
      fileSystem
        .readBytes(uri)
        .then((bytes) => loadDocument(bytes, password))
        .then(
          (loaded) => handleLoad(loaded),
          (error: Error) => handleError(error),
        );
    }, [uri, password]);

    const pageCount = pdfDocument?.numPages ?? 0;
    return (
      <div
        style={{ flex: '1 1 0', minHeight: 0, overflowY: 'auto' }}
        onScroll={({ currentTarget: { scrollTop, clientHeight, scrollHeight } }) =>
          onPageChange(Math.ceil(((scrollTop + clientHeight / 2) / scrollHeight) * pageCount))
        }
      >
        {pdfDocument &&
          Array.from({ length: pageCount }, (_, index) => (
            <PdfPage key={index} pdfDocument={pdfDocument} pageNumber={index + 1} />
          ))}
      </div>
    );
  };
}
