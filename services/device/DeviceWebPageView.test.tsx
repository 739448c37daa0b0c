import { fireEvent, render, screen } from '@testing-library/react-native';

import DeviceWebPageView from './DeviceWebPageView';

jest.mock('react-native-webview', () => jest.requireActual<object>('@/test/fakeWebViewModule'));

function renderView() {
  const onError = jest.fn();
  render(
    <DeviceWebPageView
      ref={null}
      url="https://example.com/"
      onProgress={jest.fn()}
      onError={onError}
    />,
  );
  return { webView: screen.getByTestId('web-view'), onError };
}

function shouldLoadUrl(url: string): boolean {
  const { onShouldStartLoadWithRequest } = renderView().webView.props as {
    onShouldStartLoadWithRequest: (request: { url: string }) => boolean;
  };
  return onShouldStartLoadWithRequest({ url });
}

test.each(['https://example.com/a', 'http://example.com/', 'about:blank'])('loads %s', (url) => {
  expect(shouldLoadUrl(url)).toBe(true);
});

test.each(['weixin://open', 'intent://open#Intent;end', 'file:///slipwise.db', 'tel:123'])(
  'does not load %s',
  (url) => {
    expect(shouldLoadUrl(url)).toBe(false);
  },
);

test('reports the status code of an HTTP error', () => {
  const { webView, onError } = renderView();
  fireEvent(webView, 'httpError', { nativeEvent: { statusCode: 404 } });
  expect(onError).toHaveBeenCalledWith(404);
});

test.each(['error', 'contentProcessDidTerminate', 'renderProcessGone'])(
  'reports %s without a status code',
  (eventName) => {
    const { webView, onError } = renderView();
    fireEvent(webView, eventName, { nativeEvent: {} });
    expect(onError).toHaveBeenCalledWith();
  },
);
