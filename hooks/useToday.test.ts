import { act, renderHook } from '@testing-library/react-native';

import { useToday } from './useToday';

afterEach(() => jest.useRealTimers());

test('changes when midnight passes while the screen is open', () => {
  jest.useFakeTimers({ now: new Date('2027-01-08T23:59:50').getTime() });
  const { result } = renderHook(useToday);

  act(() => jest.advanceTimersByTime(60_000));

  expect(result.current).toBe('2027-01-09');
});
