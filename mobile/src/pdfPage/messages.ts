/** What the app tells the page. */
export type PdfCommand =
  { type: 'open'; base64: string; background: string } | { type: 'zoom'; factor: number };

/** What the page tells the app. `failed` can follow `rendered`, since pages are drawn as they come into view. */
export type PdfReport = 'ready' | 'rendered' | 'failed';
