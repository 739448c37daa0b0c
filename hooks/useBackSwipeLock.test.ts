import { renderHook } from '@testing-library/react-native';

import { useBackSwipeLock } from './useBackSwipeLock';

const mockNavigation = { setOptions: jest.fn() };
jest.mock('expo-router', () => ({ useNavigation: () => mockNavigation }));

beforeEach(() => jest.clearAllMocks());

test('disables the gesture while mounted', () => {
  renderHook(() => useBackSwipeLock());
  expect(mockNavigation.setOptions).toHaveBeenLastCalledWith({ gestureEnabled: false });
});

test('enables the gesture on unmount', () => {
  renderHook(() => useBackSwipeLock()).unmount();
  expect(mockNavigation.setOptions).toHaveBeenLastCalledWith({ gestureEnabled: true });
});

test('leaves the options unchanged when isLocked is false', () => {
  renderHook(() => useBackSwipeLock(false)).unmount();
  expect(mockNavigation.setOptions).not.toHaveBeenCalled();
});
