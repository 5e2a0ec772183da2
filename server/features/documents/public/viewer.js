// The app sends `{type: 'part', base64}` until the file is here, then `{type: 'show', mime, name}`, and later
// `{type: 'zoom', factor}`. The page says `ready`, then `page` with `{page, pages}`, or `failed` with a `reason`.
const WIDEST_PAGE_SCALE = 1.25;

const frame = document.querySelector('#frame');
const parts = [];
let setZoom;

// The Staff Console frames this page inside a WebView, where both exist.
const host = window.parent === window ? window.ReactNativeWebView : window.parent;
const tell = (message) => host?.postMessage(JSON.stringify(message));
const pdfjsUrl = (file) => new URL(`pdfjs/${file}`, import.meta.url).href;

async function showPdf(blob) {
  const pdfjs = await import(pdfjsUrl('build/pdf.min.mjs'));
  pdfjs.GlobalWorkerOptions.workerSrc = pdfjsUrl('build/pdf.worker.min.mjs');
  const [{ EventBus, PDFViewer }, pdf] = await Promise.all([
    import(pdfjsUrl('web/pdf_viewer.mjs')),
    pdfjs.getDocument({
      data: await blob.arrayBuffer(),
      cMapUrl: pdfjsUrl('cmaps/'),
      standardFontDataUrl: pdfjsUrl('standard_fonts/'),
      isEvalSupported: false,
    }).promise,
  ]);
  const eventBus = new EventBus();
  const viewer = new PDFViewer({
    container: frame,
    eventBus,
    annotationMode: pdfjs.AnnotationMode.ENABLE,
    annotationEditorMode: pdfjs.AnnotationEditorType.DISABLE,
  });
  const tellPage = () => tell({ type: 'page', page: viewer.currentPageNumber, pages: pdf.numPages });
  eventBus.on('pagechanging', tellPage);
  eventBus.on('pagesinit', () => {
    viewer.currentScaleValue = 'page-width';
    const fitted = Math.min(viewer.currentScale, WIDEST_PAGE_SCALE);
    setZoom = (factor) => (viewer.currentScale = fitted * factor);
    setZoom(1);
    frame.scrollTop = 0;
    tellPage();
  });
  viewer.setDocument(pdf);
}

async function showPicture(blob, name) {
  const picture = Object.assign(new Image(), { src: URL.createObjectURL(blob), alt: name });
  await picture.decode();
  const { naturalWidth, naturalHeight } = picture;
  const fitted = Math.min(1, frame.clientWidth / naturalWidth, frame.clientHeight / naturalHeight);
  setZoom = (factor) => {
    picture.width = naturalWidth * fitted * factor;
    frame.scrollTo((frame.scrollWidth - frame.clientWidth) / 2, (frame.scrollHeight - frame.clientHeight) / 2);
  };
  frame.className = 'picture';
  frame.replaceChildren(picture);
  setZoom(1);
  tell({ type: 'page', page: 1, pages: 1 });
}

function show({ mime, name }) {
  const blob = new Blob(parts.splice(0), { type: mime });
  (mime.startsWith('image/') ? showPicture : showPdf)(blob, name).catch((error) =>
    tell({
      type: 'failed',
      reason: { PasswordException: 'locked', TypeError: 'unreachable' }[error.name] ?? 'damaged',
    }),
  );
}

window.addEventListener('message', ({ origin, data }) => {
  if (origin !== window.location.origin) return;
  const message = JSON.parse(data);
  if (message.type === 'part') parts.push(Uint8Array.from(atob(message.base64), (byte) => byte.charCodeAt(0)));
  if (message.type === 'show') show(message);
  if (message.type === 'zoom') setZoom?.(message.factor);
});

tell({ type: 'ready' });
