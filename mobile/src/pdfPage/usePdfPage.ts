import { Asset } from 'expo-asset';
import { useEffect, useEffectEvent, useState } from 'react';
import page from '../../assets/pdf-page.html';

/** The HTML of the page that draws PDFs, once `readText` has read it from the app's assets. */
export function usePdfPage(
  readText: (uri: string) => Promise<string>,
  onFailure: () => void,
): string | null {
  const [html, setHtml] = useState<string | null>(null);
  const fail = useEffectEvent(onFailure);
  useEffect(() => {
    Asset.fromModule(page)
      .downloadAsync()
      .then(({ localUri, uri }) => readText(localUri ?? uri))
      .then(setHtml, () => fail());
  }, [readText]);
  return html;
}
