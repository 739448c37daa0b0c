import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Directory, File, Paths } from 'expo-file-system';
import type { WebViewProps } from 'react-native-webview';

import { loadPdfRendererPage } from '../../loadPdfRendererPage';
import DevicePdfRendererView from './DevicePdfRendererView';

jest.mock('../../loadPdfRendererPage');
jest.mock('react-native-webview', () => jest.requireActual<object>('@/test/fakeWebViewModule'));

function writeFile(name: string, text: string): string {
  const file = new File(Paths.document, name);
  file.create({ overwrite: true });
  file.write(text);
  return file.uri;
}

function renderView(fileUri = writeFile('paper.pdf', 'pdf content')) {
  jest.mocked(loadPdfRendererPage).mockResolvedValue(writeFile('page.html', 'page content'));
  const onTermination = jest.fn();
  render(
    <DevicePdfRendererView
      fileUri={fileUri}
      onLoad={jest.fn()}
      onMessage={jest.fn()}
      onTermination={onTermination}
    />,
  );
  return { onTermination };
}

async function findReadableDirectory(): Promise<Directory> {
  const props = (await screen.findByTestId('web-view')).props as WebViewProps;
  return new Directory(String(props.allowingReadAccessToURL));
}

test('lets the WebView read a directory that holds only the page and the PDF', async () => {
  renderView();
  const files = (await findReadableDirectory()).list() as File[];
  expect(files.map((file) => file.textSync()).sort()).toEqual(['page content', 'pdf content']);
});

test('deletes its copies when it unmounts', async () => {
  renderView();
  const directory = await findReadableDirectory();
  screen.unmount();
  await waitFor(() => expect(directory.exists).toBe(false));
});

test.each(['contentProcessDidTerminate', 'renderProcessGone'])('reports %s', async (eventName) => {
  const { onTermination } = renderView();
  fireEvent(await screen.findByTestId('web-view'), eventName);
  expect(onTermination).toHaveBeenCalled();
});

test('reports a file that cannot be copied', async () => {
  const { onTermination } = renderView(new File(Paths.document, 'missing.pdf').uri);
  await waitFor(() => expect(onTermination).toHaveBeenCalled());
});
