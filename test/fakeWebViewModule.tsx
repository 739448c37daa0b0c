import { View } from 'react-native';

/** Replaces react-native-webview with a view that exposes its props. */
export function WebView(props: object) {
  return <View testID="web-view" {...props} />;
}
