jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual<object>('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-worklets', () =>
  jest.requireActual<object>('react-native-worklets/src/mock'),
);
// jest-expo's native module answers a permission request with undefined.
jest.mock('expo-camera', () => {
  const permissionHookResult = [{ granted: true }, jest.fn(), jest.fn()];
  return {
    ...jest.requireActual<object>('expo-camera'),
    useCameraPermissions: () => permissionHookResult,
  };
});
