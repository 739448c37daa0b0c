import { MemoryFileStore } from '@/test/MemoryFileStore';
import type { ViewBlock, ViewNode } from '@/types/view';

import { createDocumentCapturer } from './useViewCapture';

function createTextView(text: string): ViewBlock {
  return { type: 'view', node: { type: 'text', text } };
}

function createCapturer() {
  const captureView = jest.fn((_node: ViewNode) => Promise.resolve(new Uint8Array(1)));
  return {
    captureView,
    captureDocument: createDocumentCapturer(captureView, new MemoryFileStore()),
  };
}

test('views become thresholded pictures and other blocks stay as they are', async () => {
  const { captureDocument } = createCapturer();

  const { blocks } = await captureDocument([createTextView('a'), { type: 'rule', style: 'tear' }]);

  expect(blocks).toMatchObject([
    { type: 'image', binarizationMode: 'threshold' },
    { type: 'rule', style: 'tear' },
  ]);
});

test('an unchanged view is not captured again', async () => {
  const { captureView, captureDocument } = createCapturer();
  await captureDocument(['a', 'b'].map(createTextView));
  captureView.mockClear();

  await captureDocument(['a', 'c'].map(createTextView));

  expect(captureView.mock.calls).toEqual([[createTextView('c').node]]);
});

test('a call that is aborted while it waits captures nothing', async () => {
  const { captureView, captureDocument } = createCapturer();
  const controller = new AbortController();

  const result = captureDocument([createTextView('a')], { signal: controller.signal });
  controller.abort();

  await expect(result).rejects.toMatchObject({ code: 'cancelled' });
  expect(captureView).not.toHaveBeenCalled();
});

test('a failed capture is retried by the next call', async () => {
  const { captureView, captureDocument } = createCapturer();
  captureView.mockRejectedValueOnce(new Error('No view found'));
  await expect(captureDocument([createTextView('a')])).rejects.toThrow('No view found');

  const { blocks } = await captureDocument([createTextView('a')]);

  expect(blocks).toMatchObject([{ type: 'image' }]);
});
