// MathJax searches these strings when it is imported, and React Native's `navigator` has neither.
if (typeof navigator !== 'undefined') {
  const partialNavigator: { appVersion?: string; userAgent?: string } = navigator;
  partialNavigator.appVersion ??= '';
  partialNavigator.userAgent ??= '';
}
