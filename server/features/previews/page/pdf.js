import { assetAt, element, fail, fetchBytes, Interruption, loadScript, scroller, words } from './host.js';
import { makeZoomable } from './zoom.js';

const RETRY_MS = 2000;
const WIDEST = 1000;

// pdf.js may look at the head of every page, and in a scan large pieces around those would cover the file.
const pieceOf = (size) => (size > 2_000_000 ? 8192 : 65_536);

// A sandboxed page can start a worker only from a blob, and only a classic one.
function startWorker() {
  const source = `import(${JSON.stringify(assetAt('pdf/pdf.worker.min.mjs'))}).catch(reportError)`;
  const worker = new Worker(URL.createObjectURL(new Blob([source], { type: 'text/javascript' })));
  return new Promise((resolve, reject) => {
    worker.onmessage = () => resolve(worker);
    worker.onerror = () => reject(new Interruption());
  });
}

const loadStyles = () =>
  new Promise((onload, reject) => {
    const onerror = () => reject(new Interruption());
    const href = assetAt('viewer/pdf_viewer.css');
    document.head.prepend(element('link', { rel: 'stylesheet', href, onload, onerror }));
  });

// Left to itself, pdf.js starts by asking for the whole file, and gives up on a page when the network drops.
function rangesOf(pdfjs, size) {
  class Ranges extends pdfjs.PDFDataRangeTransport {
    requestDataRange(begin, end) {
      fetchBytes({ Range: `bytes=${begin}-${end - 1}` }).then(
        (bytes) => this.onDataRange(begin, new Uint8Array(bytes)),
        (error) =>
          error.status ? fail(error) : setTimeout(() => this.requestDataRange(begin, end), RETRY_MS),
      );
    }
  }
  return new Ranges(size, null);
}

function showPageNumber(viewer) {
  const field = element('input', { ariaLabel: words.page, inputMode: 'numeric', value: 1 });
  const follow = () => (field.value = viewer.currentPageNumber);
  field.onfocus = () => field.select();
  field.onchange = () => {
    const number = Math.min(parseInt(field.value, 10), viewer.pagesCount);
    if (number > 0) viewer.currentPageNumber = number;
    follow();
  };
  viewer.eventBus.on('pagechanging', follow);
  document.querySelector('menu').prepend(element('label', {}, field, `/ ${viewer.pagesCount}`));
}

export async function show({ size }) {
  const [pdfjs, worker] = await Promise.all([loadScript('pdf/pdf.min.mjs'), startWorker(), loadStyles()]);
  pdfjs.GlobalWorkerOptions.workerPort = worker;
  const [{ EventBus, PDFLinkService, PDFViewer }, pdf] = await Promise.all([
    loadScript('viewer/pdf_viewer.mjs'),
    pdfjs.getDocument({
      range: rangesOf(pdfjs, size),
      rangeChunkSize: pieceOf(size),
      disableAutoFetch: true,
      disableStream: true,
      isEvalSupported: false,
      verbosity: pdfjs.VerbosityLevel.ERRORS,
      cMapUrl: assetAt('cmaps/'),
      iccUrl: assetAt('iccs/'),
      standardFontDataUrl: assetAt('fonts/'),
      wasmUrl: assetAt('wasm/'),
    }).promise,
  ]);
  const { width } = (await pdf.getPage(1)).getViewport({ scale: pdfjs.PixelsPerInch.PDF_TO_CSS_UNITS });

  const pages = scroller.appendChild(element('div', { className: 'pdfViewer' }));
  const eventBus = new EventBus();
  const linkService = new PDFLinkService({ eventBus, ignoreDestinationZoom: true });
  const viewer = new PDFViewer({
    container: scroller,
    eventBus,
    linkService,
    removePageBorders: true,
    annotationMode: pdfjs.AnnotationMode.ENABLE,
    annotationEditorMode: pdfjs.AnnotationEditorType.DISABLE,
    imageResourcesPath: assetAt('images/'),
  });
  const laidOut = new Promise((resolve) => eventBus.on('pagesinit', resolve));
  linkService.setViewer(viewer);
  linkService.setDocument(pdf);
  viewer.setDocument(pdf);
  await laidOut;

  const draw = (level) => (viewer.currentScale = (level * Math.min(scroller.clientWidth, WIDEST)) / width);
  makeZoomable(pages, { least: 0.5, most: 8, part: '.page', draw });
  showPageNumber(viewer);
}
