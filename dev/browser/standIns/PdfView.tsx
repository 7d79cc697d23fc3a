import type {PDFDocumentProxy} from 'pdfjs-dist';
import workerUrl from 'pdfjs-dist/legacy/build/pdf.worker.min.mjs?url';
import {type CSSProperties, useEffect, useEffectEvent, useRef, useState} from 'react';

import type {PdfViewProps} from '../../../src/shared/ports/pdfView';
import {colors} from '../../../src/shared/theme/colors';

const RENDER_SCALE = 2;

const VIEW_STYLE: CSSProperties = {
  flex: '1 1 0',
  minHeight: 0,
  overflowY: 'auto',
  padding: '8px 8px 0',
  background: colors.track,
};

const PAGE_STYLE: CSSProperties = {
  display: 'block',
  width: '100%',
  marginBottom: 8,
  background: colors.card,
};

const startLoading = async (url: string) => {
  const pdfjs = await import('pdfjs-dist/legacy/build/pdf.mjs');
  pdfjs.GlobalWorkerOptions.workerSrc = workerUrl;
  const response = await fetch(url);
  return pdfjs.getDocument({data: await response.arrayBuffer()});
};

const drawPage = async (pdf: PDFDocumentProxy, pageNumber: number, canvas: HTMLCanvasElement) => {
  const page = await pdf.getPage(pageNumber);
  const viewport = page.getViewport({scale: RENDER_SCALE});
  canvas.width = viewport.width;
  canvas.height = viewport.height;
  await page.render({canvas, viewport}).promise;

  // Browser tests wait for this attribute and read the page's text from it.
  const {items} = await page.getTextContent();
  canvas.dataset.pageText = items.map(item => ('str' in item ? item.str : '')).join(' ');
};

type PageProps = {pdf: PDFDocumentProxy; pageNumber: number; onError: () => void};

/** Draws its page when it first scrolls into view. */
const Page = ({pdf, pageNumber, onError}: PageProps) => {
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const handleError = useEffectEvent(() => pdf.loadingTask.destroyed || onError());

  useEffect(() => {
    const canvas = canvasRef.current as HTMLCanvasElement;
    const observer = new IntersectionObserver(entries => {
      if (entries.some(entry => entry.isIntersecting)) {
        observer.disconnect();
        drawPage(pdf, pageNumber, canvas).catch(() => handleError());
      }
    });
    observer.observe(canvas);
    return () => observer.disconnect();
  }, [pdf, pageNumber]);

  // pdf.js positions each glyph from its left edge, whatever the direction of the page around it.
  return <canvas ref={canvasRef} dir="ltr" width={210} height={297} style={PAGE_STYLE} />;
};

export const PdfView = ({url, accessibilityLabel, onError}: PdfViewProps) => {
  const [pdf, setPdf] = useState<PDFDocumentProxy | null>(null);
  const handleError = useEffectEvent(onError);

  useEffect(() => {
    let isCurrent = true;
    const loading = startLoading(url);
    loading
      .then(task => task.promise)
      .then(
        loaded => isCurrent && setPdf(loaded),
        () => isCurrent && handleError(),
      );
    return () => {
      isCurrent = false;
      setPdf(null);
      Promise.allSettled([loading.then(task => task.destroy())]);
    };
  }, [url]);

  return (
    <div role="document" aria-label={accessibilityLabel} tabIndex={0} style={VIEW_STYLE}>
      {pdf &&
        Array.from({length: pdf.numPages}, (_, index) => (
          <Page key={index} pdf={pdf} pageNumber={index + 1} onError={onError} />
        ))}
    </div>
  );
};
