@import 'pdfjs-dist/legacy/web/pdf_viewer.css';

#pages {
  position: absolute;
  inset: 0;
  overflow: auto;
  outline: none;
  /* A pinch draws the page again at the new size. The browser's own would only enlarge its pixels. */
  touch-action: pan-x pan-y;
}

/* The last lines scroll clear of the app's zoom buttons. */
#pages .pdfViewer {
  padding-bottom: 64px;
}
