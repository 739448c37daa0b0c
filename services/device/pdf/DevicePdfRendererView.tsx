import { nanoid } from '@reduxjs/toolkit';
import { Directory, File, Paths } from 'expo-file-system';
import { useEffect, useRef, useState } from 'react';
import { WebView } from 'react-native-webview';

import type { RendererRequest, RendererViewProps } from '@/pdf/rendererProtocol';

import { loadPdfRendererPage } from '../../loadPdfRendererPage';
import { TEMPORARY_DIRECTORY_NAME } from '../deviceFileStore';

const PAGE_FILE_NAME = 'index.html';
const PDF_FILE_NAME = 'document.pdf';

/** WKWebView reads one directory, which must hold the page as well as the PDF. */
async function copyFiles(fileUri: string, directory: Directory): Promise<void> {
  directory.create({ intermediates: true });
  await new File(await loadPdfRendererPage()).copy(new File(directory, PAGE_FILE_NAME));
  await new File(fileUri).copy(new File(directory, PDF_FILE_NAME));
}

export default function DevicePdfRendererView({
  fileUri,
  onLoad,
  onMessage,
  onTermination,
}: RendererViewProps) {
  const webViewRef = useRef<WebView>(null);
  const [readyDirectory, setReadyDirectory] = useState<Directory>();

  useEffect(() => {
    const directory = new Directory(Paths.cache, TEMPORARY_DIRECTORY_NAME, nanoid());
    const copying = copyFiles(fileUri, directory).then(
      () => setReadyDirectory(directory),
      onTermination,
    );
    return () => {
      void copying.then(() => {
        if (directory.exists) directory.delete();
      });
    };
  }, [fileUri, onTermination]);

  function sendRequest(request: RendererRequest) {
    webViewRef.current?.injectJavaScript(
      `handleRequest(${JSON.stringify(request)}, '${PDF_FILE_NAME}'); true;`,
    );
  }

  if (!readyDirectory) return null;
  return (
    <WebView
      ref={webViewRef}
      source={{ uri: new File(readyDirectory, PAGE_FILE_NAME).uri }}
      originWhitelist={['file://*']}
      allowFileAccess
      allowFileAccessFromFileURLs
      allowingReadAccessToURL={readyDirectory.uri}
      onLoad={() => onLoad(sendRequest)}
      onMessage={(event) => onMessage(event.nativeEvent.data)}
      onError={onTermination}
      onContentProcessDidTerminate={onTermination}
      onRenderProcessGone={onTermination}
    />
  );
}
