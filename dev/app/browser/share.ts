import { showToast } from '@jalon/mobile/src/lib/feedback';

/** A desktop browser may have no share sheet. It then shows what a phone would share. */
export async function browserShareText(text: string): Promise<void> {
  if ('share' in navigator) await navigator.share({ text });
  else showToast('info', text);
}
