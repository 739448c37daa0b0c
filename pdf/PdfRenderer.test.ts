import { MemoryFileStore } from '@/test/MemoryFileStore';

import { listPageNumbers } from './pageRange';
import { PdfRenderer, RESPONSE_TIMEOUT_MS } from './PdfRenderer';
import type { RendererOutcome, RendererRequest } from './rendererProtocol';

const IMAGE = { result: { pngBase64: 'AQID' } };

const flushPromises = () => jest.advanceTimersByTimeAsync(0);

function createRenderer() {
  const fileStore = new MemoryFileStore();
  const requests: RendererRequest[] = [];
  const loadView = jest.fn(() => renderer.handleLoad((request) => requests.push(request)));
  const renderer: PdfRenderer = new PdfRenderer(fileStore, loadView);

  async function sendResponse(outcome: RendererOutcome, requestIndex = -1) {
    await flushPromises();
    renderer.handleMessage(
      JSON.stringify({ ...outcome, requestId: requests.at(requestIndex)?.requestId }),
    );
  }

  async function terminateView() {
    await flushPromises();
    renderer.handleTermination();
  }

  loadView();
  return { renderer, fileStore, requests, loadView, sendResponse, terminateView };
}

jest.useFakeTimers();

test('accepts exactly 50 pages', async () => {
  const { renderer, sendResponse } = createRenderer();
  const info = renderer.getInfo();
  await sendResponse({ result: { pageCount: 50, aspectRatio: 1 } });
  await expect(info).resolves.toMatchObject({ pageCount: 50 });
});

test('refuses 51 pages', async () => {
  const { renderer, sendResponse } = createRenderer();
  const info = renderer.getInfo();
  await sendResponse({ result: { pageCount: 51, aspectRatio: 1 } });
  await expect(info).rejects.toMatchObject({ code: 'too_many_pages' });
});

test('writes each of 50 pages to a file before it requests the next', async () => {
  const { renderer, fileStore, requests, sendResponse } = createRenderer();
  for (const pageNumber of listPageNumbers(50)) void renderer.renderPage(pageNumber, 'print');
  for (const pageNumber of listPageNumbers(50)) {
    await flushPromises();
    expect([requests.length, fileStore.filesByUri.size]).toEqual([pageNumber, pageNumber - 1]);
    await sendResponse(IMAGE);
  }
});

test('renders a page only once', async () => {
  const { renderer, sendResponse } = createRenderer();
  const uri = renderer.renderPage(1, 'print');
  await sendResponse(IMAGE);
  expect(await renderer.renderPage(1, 'print')).toBe(await uri);
});

test('repeats a request in a new view when the system terminates the first', async () => {
  const { renderer, fileStore, loadView, sendResponse, terminateView } = createRenderer();
  const uri = renderer.renderPage(1, 'print');
  await terminateView();
  await sendResponse(IMAGE);
  expect(await fileStore.readBytes(await uri)).toEqual(Uint8Array.of(1, 2, 3));
  expect(loadView).toHaveBeenCalledTimes(2);
});

test('fails when two views in a row do not respond', async () => {
  const { renderer } = createRenderer();
  const assertion = expect(renderer.getInfo()).rejects.toMatchObject({ code: 'renderer_failed' });
  await jest.advanceTimersByTimeAsync(2 * RESPONSE_TIMEOUT_MS);
  await assertion;
});

test('ignores a repeated response to an earlier request', async () => {
  const { renderer, fileStore, sendResponse } = createRenderer();
  void renderer.renderPage(1, 'print');
  const secondUri = renderer.renderPage(2, 'print');
  await sendResponse(IMAGE);
  await sendResponse(IMAGE, 0);
  await sendResponse({ result: { pngBase64: 'BAUG' } });
  expect(await fileStore.readBytes(await secondUri)).toEqual(Uint8Array.of(4, 5, 6));
});

test('cancels its request when closed', async () => {
  const { renderer } = createRenderer();
  const assertion = expect(renderer.getInfo()).rejects.toMatchObject({ code: 'cancelled' });
  await flushPromises();
  await renderer.closeRenderer();
  await assertion;
});

test('deletes its images when closed', async () => {
  const { renderer, fileStore, sendResponse } = createRenderer();
  const uri = renderer.renderPage(1, 'print');
  await sendResponse(IMAGE);
  await renderer.closeRenderer();
  expect(fileStore.filesByUri.has(await uri)).toBe(false);
});
