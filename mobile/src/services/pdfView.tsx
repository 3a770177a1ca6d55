import { File } from 'expo-file-system';
import { useImperativeHandle, useRef, type ReactNode, type Ref } from 'react';
import { StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';
import type { PdfCommand, PdfReport } from '../pdfPage/messages';
import { usePdfPage } from '../pdfPage/usePdfPage';

export interface PdfViewHandle {
  send(command: PdfCommand): void;
}

/** Frames the page that draws PDFs, and carries messages to and from it. */
export interface PdfViewProps {
  ref: Ref<PdfViewHandle>;
  label: string;
  onReport(report: PdfReport): void;
}

/** An address outside this list would be opened in the phone's browser rather than refused. */
const EVERY_ORIGIN = ['*'];

function readText(uri: string): Promise<string> {
  return new File(uri).text();
}

export function DevicePdfView({ ref, label, onReport }: PdfViewProps): ReactNode {
  const webView = useRef<WebView>(null);
  const fail = (): void => onReport('failed');
  const html = usePdfPage(readText, fail);
  useImperativeHandle(ref, () => ({
    send: (command) => webView.current?.postMessage(JSON.stringify(command)),
  }));

  if (html === null) return null;
  return (
    <WebView
      ref={webView}
      aria-label={label}
      source={{ html }}
      originWhitelist={EVERY_ORIGIN}
      onShouldStartLoadWithRequest={({ url }) => url === 'about:blank'}
      setBuiltInZoomControls={false}
      bounces={false}
      onMessage={({ nativeEvent }) => onReport(nativeEvent.data as PdfReport)}
      onError={fail}
      onRenderProcessGone={fail}
      onContentProcessDidTerminate={fail}
      style={styles.clear}
    />
  );
}

const styles = StyleSheet.create({ clear: { backgroundColor: 'transparent' } });
