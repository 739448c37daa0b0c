import { toByteArray } from 'base64-js';
import { useImperativeHandle, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import { WebView } from 'react-native-webview';

import { isHttpUrl } from '@/utils/webAddress';

import type { WebPageViewProps } from '../types';

export default function DeviceWebPageView({ url, ref, onProgress, onError }: WebPageViewProps) {
  const frameRef = useRef<View>(null);
  useImperativeHandle(ref, () => ({
    captureVisibleContent: async () =>
      toByteArray(await captureRef(frameRef, { format: 'png', result: 'base64' })),
  }));

  return (
    // Android captures a WebView only through a parent that is a native view.
    <View ref={frameRef} collapsable={false} style={StyleSheet.absoluteFill}>
      <WebView
        source={{ uri: url }}
        // The library opens every URL outside this list in another app, so the callback filters.
        originWhitelist={['*']}
        onShouldStartLoadWithRequest={(request) =>
          isHttpUrl(request.url) || request.url.startsWith('about:')
        }
        // Android otherwise loads target="_blank" links in an invisible window.
        setSupportMultipleWindows={false}
        // Every visit starts without the cookies and cache of earlier ones.
        incognito
        allowsBackForwardNavigationGestures
        // Scroll indicators would appear in the capture.
        showsVerticalScrollIndicator={false}
        showsHorizontalScrollIndicator={false}
        onLoadProgress={({ nativeEvent }) => onProgress(nativeEvent.progress)}
        onLoadEnd={() => onProgress(1)}
        onError={() => onError()}
        onHttpError={({ nativeEvent }) => onError(nativeEvent.statusCode)}
        onContentProcessDidTerminate={() => onError()}
        onRenderProcessGone={() => onError()}
      />
    </View>
  );
}
