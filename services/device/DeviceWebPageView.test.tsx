import { fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { WebView, type WebViewProps } from 'react-native-webview';

import type { WebPageHandle } from '../types';
import DeviceWebPageView from './DeviceWebPageView';

jest.mock('react-native-webview', () => ({ WebView: jest.fn(() => null) }));
jest.mock('react-native-view-shot', () => ({ captureRef: () => Promise.resolve('AQID') }));

type LoadRequest = Parameters<NonNullable<WebViewProps['onShouldStartLoadWithRequest']>>[0];

function renderView() {
  const props = { ref: createRef<WebPageHandle>(), onProgress: jest.fn(), onError: jest.fn() };
  render(<DeviceWebPageView url="https://example.com/" {...props} />);
  return { ...props, webView: screen.UNSAFE_getByType(WebView) };
}

it.each([
  ['http://example.com/', true],
  ['https://example.com/', true],
  ['tel:12345', false],
  ['file:///notes.txt', false],
])('decides whether to follow a link to %s', (url, expected) => {
  const { onShouldStartLoadWithRequest } = renderView().webView.props as WebViewProps;

  expect(onShouldStartLoadWithRequest?.({ url } as LoadRequest)).toBe(expected);
});

it.each(['error', 'contentProcessDidTerminate', 'renderProcessGone'])(
  'reports %s as a failure',
  (eventName) => {
    const { webView, onError } = renderView();

    fireEvent(webView, eventName);

    expect(onError).toHaveBeenCalledWith();
  },
);

it('returns the bytes of a capture', async () => {
  const { ref } = renderView();

  expect(await ref.current?.captureVisibleContent()).toEqual(Uint8Array.of(1, 2, 3));
});
