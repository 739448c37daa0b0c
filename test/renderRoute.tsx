import { act, renderRouter } from 'expo-router/testing-library';
import type { ReactNode } from 'react';

import AppProviders from '@/components/AppProviders';

import type { TestApp } from './createTestApp';

/** Mounts the real routes at `url`. expo-router switches Jest to fake timers. */
export function renderRoute(testApp: TestApp, url: string) {
  return renderRouter('./app', {
    initialUrl: url,
    wrapper: ({ children }: { children: ReactNode }) => (
      <AppProviders {...testApp}>{children}</AppProviders>
    ),
  });
}

export async function advanceTime(durationMs: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}
