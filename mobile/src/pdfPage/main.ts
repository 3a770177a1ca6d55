// This runs inside the web view, not in the app. After a change, run `npm run generate:pdf-page`.
import './polyfills';
import 'pdfjs-dist/legacy/build/pdf.worker.mjs';
import {
  AnnotationEditorType,
  AnnotationMode,
  getDocument,
  TouchManager,
  VerbosityLevel,
} from 'pdfjs-dist/legacy/build/pdf.mjs';
import { EventBus, PDFLinkService, PDFViewer } from 'pdfjs-dist/legacy/web/pdf_viewer.mjs';
import dingbats from 'pdfjs-dist/standard_fonts/FoxitDingbats.pfb';
import symbols from 'pdfjs-dist/standard_fonts/FoxitSymbol.pfb';
import jbig2 from 'pdfjs-dist/wasm/jbig2.wasm';
import openjpeg from 'pdfjs-dist/wasm/openjpeg.wasm';
import type { PdfCommand, PdfReport } from './messages';

declare const window: Window & { ReactNativeWebView?: { postMessage(message: string): void } };

const MAX_ZOOM = 6;
/** pdf.js keeps ten pages drawn. Past this size, it draws only the part in view at full sharpness. */
const MAX_PAGE_PIXELS = 2_500_000;
const REDRAW_DELAY_MS = 200;

/** What pdf.js would otherwise download: the decoders of scans, and the fonts that no phone has. */
const BUNDLED: Record<string, Uint8Array> = {
  'jbig2.wasm': jbig2,
  'openjpeg.wasm': openjpeg,
  'FoxitDingbats.pfb': dingbats,
  'FoxitSymbol.pfb': symbols,
};

class BundledData {
  async fetch({ filename }: { filename: string }): Promise<Uint8Array> {
    const bytes = BUNDLED[filename];
    if (!bytes) throw new Error(`${filename} is not bundled.`);
    return bytes;
  }
}

const container = document.querySelector<HTMLDivElement>('#pages')!;
const eventBus = new EventBus();
const linkService = new PDFLinkService({ eventBus });
linkService.externalLinkEnabled = false;
const viewer = new PDFViewer({
  container,
  eventBus,
  linkService,
  annotationMode: AnnotationMode.ENABLE,
  annotationEditorMode: AnnotationEditorType.DISABLE,
  enableAutoLinking: false,
  maxCanvasPixels: MAX_PAGE_PIXELS,
  removePageBorders: true,
});

/** The scale at which a page is as wide as the screen, and how many times that the reader wants. */
let fitted = 1;
let zoom = 1;

function report(message: PdfReport): void {
  if (window.ReactNativeWebView) window.ReactNativeWebView.postMessage(message);
  else window.parent.postMessage(message, '*');
}

/** A reader who has zoomed in keeps their place. */
function fit(): void {
  if (zoom > 1 || container.clientWidth === 0) return;
  viewer.currentScaleValue = 'page-width';
  fitted = viewer.currentScale;
}

function zoomBy(factor: number, origin: number[]): void {
  zoom = Math.min(MAX_ZOOM, Math.max(1, zoom * factor));
  const scaleFactor = (fitted * zoom) / viewer.currentScale;
  viewer.updateScale({ scaleFactor, origin, drawingDelay: REDRAW_DELAY_MS });
}

async function obey(command: PdfCommand): Promise<void> {
  // Lines start on the left, so that edge stays in place.
  if (command.type === 'zoom') return zoomBy(command.factor, [0, 0]);
  container.style.background = command.background;
  const loading = getDocument({
    data: atob(command.base64),
    BinaryDataFactory: BundledData,
    useWorkerFetch: false,
    verbosity: VerbosityLevel.ERRORS,
  });
  viewer.setDocument(await loading.promise);
  await viewer.pagesPromise;
}

eventBus.on('pagesinit', () => {
  fit();
  window.addEventListener('resize', fit);
});
eventBus.on('pagerendered', ({ error }: { error: unknown }) =>
  report(error ? 'failed' : 'rendered'),
);

// Android's web view sends to `document` and does not bubble, so the event is caught on its way down.
window.addEventListener(
  'message',
  ({ data }) => void obey(JSON.parse(data) as PdfCommand).catch(() => report('failed')),
  { capture: true },
);

new TouchManager({
  container,
  signal: new AbortController().signal,
  onPinching: (origin: number[], before: number, after: number) => zoomBy(after / before, origin),
});

report('ready');
