import { screen } from 'expo-router/testing-library';
import { readdirSync } from 'node:fs';
import path from 'node:path';

const deferredModules = [
  ...readdirSync('assets', { recursive: true, encoding: 'utf8' })
    .filter((assetPath) => assetPath.endsWith('.json'))
    .map((assetPath) => path.resolve('assets', assetPath)),
  '@mathjax/src/js/mathjax.js',
];

const evaluatedModules: string[] = [];
for (const moduleName of deferredModules) {
  jest.doMock(moduleName, () => evaluatedModules.push(moduleName));
}

// Required after the mocks, so that the app's own imports are recorded.
const { createTestApp } = require('./createTestApp') as typeof import('./createTestApp');
const { renderRoute } = require('./renderRoute') as typeof import('./renderRoute');

afterEach(() => jest.useRealTimers());

test('the first screen evaluates neither content JSON nor MathJax', async () => {
  renderRoute(await createTestApp(), '/');

  await screen.findByText('Capture a question');

  expect(evaluatedModules).toEqual([]);
});

test('the first screen does not use the print fonts', async () => {
  const app = await createTestApp();
  const getFonts = jest.fn();
  Object.defineProperty(app.services.raster, 'fonts', { get: getFonts });
  renderRoute(app, '/');

  await screen.findByText('Capture a question');

  expect(getFonts).not.toHaveBeenCalled();
});
