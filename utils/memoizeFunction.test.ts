import { memoizeFunction } from './memoizeFunction';

test('the least recently used result is evicted first', () => {
  const compute = jest.fn((key: string) => key);
  ['a', 'b', 'a', 'c', 'a', 'b'].forEach(memoizeFunction(compute, 2));
  expect(compute.mock.calls.flat()).toEqual(['a', 'b', 'c', 'b']);
});

test('a rejected promise is computed again', async () => {
  const compute = jest
    .fn<Promise<string>, [string]>()
    .mockRejectedValueOnce(new Error('failed'))
    .mockResolvedValue('loaded');
  const loadValue = memoizeFunction(compute);
  await expect(loadValue('key')).rejects.toThrow('failed');
  await expect(loadValue('key')).resolves.toBe('loaded');
});
