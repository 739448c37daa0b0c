import { typesetLatex } from './typesetLatex';

test("MathJax loads with React Native's navigator", () => {
  Object.defineProperty(globalThis, 'navigator', { value: { product: 'ReactNative' } });
  expect(typesetLatex('$x$', 15)).toMatchObject([{ plainText: 'x' }]);
});
