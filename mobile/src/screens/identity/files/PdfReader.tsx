import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import type { PdfReport } from '../../../pdfPage/messages';
import { useServices } from '../../../services';
import type { PdfViewHandle } from '../../../services/pdfView';
import { useTheme } from '../../../theme';
import { ZoomDesk } from './ZoomDesk';

/** A web view too old to run the page says nothing at all. */
const PATIENCE_MS = 60_000;

interface Props {
  /** Null while it downloads: the page is slow to start, so it starts meanwhile. */
  base64: string | null;
  label: string;
  onRendered?(): void;
  onFailed(): void;
}

export function PdfReader({ base64, label, onRendered, onFailed }: Props): ReactNode {
  const { PdfView } = useServices();
  const theme = useTheme();
  const view = useRef<PdfViewHandle>(null);
  const [ready, setReady] = useState(false);
  const [rendered, setRendered] = useState(false);

  const giveUp = useEffectEvent(onFailed);
  useEffect(() => {
    if (rendered || base64 === null) return;
    const timer = setTimeout(() => giveUp(), PATIENCE_MS);
    return () => clearTimeout(timer);
  }, [rendered, base64]);

  const open = useEffectEvent((pdf: string) =>
    view.current?.send({ type: 'open', base64: pdf, background: theme.border }),
  );
  useEffect(() => {
    if (ready && base64 !== null) open(base64);
  }, [ready, base64]);

  function heed(report: PdfReport): void {
    if (report === 'ready') setReady(true);
    if (report === 'failed') onFailed();
    if (report === 'rendered' && !rendered) {
      setRendered(true);
      onRendered?.();
    }
  }

  return (
    <ZoomDesk shown={rendered} onZoom={(factor) => view.current?.send({ type: 'zoom', factor })}>
      <PdfView ref={view} label={label} onReport={heed} />
    </ZoomDesk>
  );
}
