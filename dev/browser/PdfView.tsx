import type { PdfViewProps } from '@yardbook/mobile/src/services/types';
import { useEffect, useEffectEvent, useRef, type MouseEvent } from 'react';

// The preview server serves pdf.js as native modules, which spares Metro its size and its worker.
const PDFJS_URL = '/pdfjs';
const ZOOM_FACTOR = 2;

type PageChangeCallback = PdfViewProps['onPageChange'];

function importModule<T>(url: string): Promise<T> {
  return import(/* @metro-ignore */ url) as Promise<T>;
}

async function importPdfjs() {
  const pdfjs = await importModule<typeof import('pdfjs-dist')>(`${PDFJS_URL}/build/pdf.min.mjs`);
  pdfjs.GlobalWorkerOptions.workerSrc = `${PDFJS_URL}/build/pdf.worker.min.mjs`;
  // The viewer reads a global that the first module defines, so the order matters.
  const components = await importModule<typeof import('pdfjs-dist/web/pdf_viewer.mjs')>(
    `${PDFJS_URL}/web/pdf_viewer.mjs`,
  );
  return { pdfjs, components };
}

/** Shows the document in `container` until `signal` aborts. A double click toggles the zoom. */
async function showDocument(
  container: HTMLDivElement,
  uri: string,
  onPageChange: PageChangeCallback,
  signal: AbortSignal,
): Promise<void> {
  const { pdfjs, components } = await importPdfjs();
  const data = await (await fetch(uri, { signal })).arrayBuffer();
  const loadingTask = pdfjs.getDocument({
    data,
    standardFontDataUrl: `${PDFJS_URL}/standard_fonts/`,
    wasmUrl: `${PDFJS_URL}/wasm/`,
  });
  const pdfDocument = await loadingTask.promise;
  if (signal.aborted) return loadingTask.destroy();

  const eventBus = new components.EventBus();
  const linkService = new components.PDFLinkService({ eventBus });
  const viewer = new components.PDFViewer({
    container,
    eventBus,
    // eslint-disable-next-line @typescript-eslint/no-unsafe-class-instance-assignment -- pdf.js declares the interface IPDFLinkService as a class.
    linkService,
    removePageBorders: true,
  });
  const reportPage = () => onPageChange(viewer.currentPageNumber, pdfDocument.numPages);
  const toggleZoom = () => {
    if (viewer.currentScaleValue === 'page-width') viewer.currentScale *= ZOOM_FACTOR;
    else viewer.currentScaleValue = 'page-width';
  };
  const resizeObserver = new ResizeObserver(() => {
    if (container.clientWidth > 0) viewer.currentScaleValue = 'page-width';
  });

  eventBus.on('pagechanging', reportPage);
  eventBus.on('pagesinit', () => {
    if (!signal.aborted) resizeObserver.observe(container, { box: 'border-box' });
    reportPage();
  });
  container.addEventListener('dblclick', toggleZoom, { signal });
  signal.addEventListener('abort', () => {
    resizeObserver.disconnect();
    // pdf.js documents null as the way to stop rendering, but its types omit it.
    viewer.setDocument(null as never);
    void loadingTask.destroy();
  });
  linkService.setViewer(viewer);
  linkService.setDocument(pdfDocument);
  viewer.setDocument(pdfDocument);
}

export function PdfView({ uri, onPageChange, onError, onLinkPress }: PdfViewProps) {
  const containerRef = useRef<HTMLDivElement>(null);
  const handlePageChange = useEffectEvent(onPageChange);
  const handleError = useEffectEvent(onError);

  useEffect(() => {
    if (!containerRef.current) return;
    const controller = new AbortController();
    const { signal } = controller;
    showDocument(containerRef.current, uri, handlePageChange, signal).catch((error: unknown) => {
      if (signal.aborted) return;
      const needsPassword = error instanceof Error && error.name === 'PasswordException';
      handleError(needsPassword ? 'passwordProtected' : 'damaged');
    });
    return () => controller.abort();
  }, [uri]);

  function handleClick(event: MouseEvent) {
    const link = (event.target as Element).closest('a');
    if (!link || link.origin === location.origin) return;
    event.preventDefault();
    onLinkPress(link.href);
  }

  return (
    <div style={{ flex: 1, position: 'relative' }}>
      <link rel="stylesheet" href={`${PDFJS_URL}/web/pdf_viewer.css`} precedence="default" />
      <div
        ref={containerRef}
        role="document"
        aria-label="PDF pages"
        tabIndex={0}
        style={{ position: 'absolute', inset: 0, overflow: 'auto' }}
        onClick={handleClick}
      >
        <div className="pdfViewer" />
      </div>
    </div>
  );
}
