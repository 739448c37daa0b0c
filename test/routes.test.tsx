import { screen } from 'expo-router/testing-library';
import { readdirSync } from 'node:fs';

import { createSampleQuestion } from '@/dev/samples/createSampleQuestion';
import en from '@/locales/en';
import { addQuestion } from '@/redux/mistakesSlice';

import { createTestApp } from './createTestApp';
import { advanceTime, renderRoute } from './renderRoute';

/** Identifies the saved question. On every other route with an `[id]`, it names a missing record. */
const RECORD_ID = 'record';

const routeUrls = readdirSync('app', { recursive: true, encoding: 'utf8' })
  .filter((path) => path.endsWith('.tsx') && !path.endsWith('_layout.tsx'))
  .map(
    (path) => `/${path.replace(/\(tabs\)\/|(\/?index)?\.tsx$/g, '').replace('[id]', RECORD_ID)}`,
  );

test.each(routeUrls)('%s mounts', async (url) => {
  const app = await createTestApp({ isSignedIn: true });
  await app.store.dispatch(addQuestion(createSampleQuestion({ id: RECORD_ID })));

  renderRoute(app, url);
  await advanceTime(1000);

  expect(screen.getAllByRole('heading')).not.toHaveLength(0);
  expect(screen.queryByText(en.common.crash.message)).toBeNull();
});

afterEach(() => jest.useRealTimers());
