import { html, type SafeHtml } from '../../platform/pages/page';

/** Outlines on a square of 24, since the desk loads no font. */
const OUTLINES = {
  queue: 'M3 13l3-8h12l3 8v6H3zh5l1 3h6l1-3h5',
  workers:
    'M12 8a3 3 0 1 1-6 0 3 3 0 0 1 6 0M3 20a6 6 0 0 1 12 0M16 5a3 3 0 0 1 0 6M18 15a6 6 0 0 1 3 5',
  offers: 'M3 8h18v12H3zM9 8V5h6v3M3 13h18',
  proposals: 'M21 3L3 10l8 3 3 8zL11 13',
  signatures: 'M4 20l1-5L16 4l4 4L9 19zM14 6l4 4M14 20h6',
  imports: 'M12 15V4M7 9l5-5 5 5M4 15v5h16v-5',
  accounts: 'M7 3h10v18H7zM11 18h2',
  staff: 'M12 3l8 3v6c0 4-3 7-8 9-5-2-8-5-8-9V6zM9 12l2 2 4-4',
  log: 'M21 12a9 9 0 1 1-18 0 9 9 0 0 1 18 0M12 7v5l3 2',
};

export function icon(name: keyof typeof OUTLINES): SafeHtml {
  return html`<svg viewBox="0 0 24 24" aria-hidden="true"><path d="${OUTLINES[name]}" /></svg>`;
}
