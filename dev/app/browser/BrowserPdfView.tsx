import type { PdfReport } from '@jalon/mobile/src/pdfPage/messages';
import { usePdfPage } from '@jalon/mobile/src/pdfPage/usePdfPage';
import type { PdfViewProps } from '@jalon/mobile/src/services/pdfView';
import { useEffect, useImperativeHandle, useRef, type ReactNode } from 'react';

const FILL = { flex: 1, border: 0 };

async function readText(uri: string): Promise<string> {
  return (await fetch(uri)).text();
}

/** The same page as on a phone, in an iframe. */
export function BrowserPdfView({ ref, label, onReport }: PdfViewProps): ReactNode {
  const frame = useRef<HTMLIFrameElement>(null);
  const html = usePdfPage(readText, () => onReport('failed'));
  useImperativeHandle(ref, () => ({
    send: (command) => frame.current?.contentWindow?.postMessage(JSON.stringify(command), '*'),
  }));

  useEffect(() => {
    function receive({ source, data }: MessageEvent<PdfReport>): void {
      if (source === frame.current?.contentWindow) onReport(data);
    }
    addEventListener('message', receive);
    return () => removeEventListener('message', receive);
  }, [onReport]);

  if (html === null) return null;
  return <iframe ref={frame} title={label} srcDoc={html} sandbox="allow-scripts" style={FILL} />;
}
