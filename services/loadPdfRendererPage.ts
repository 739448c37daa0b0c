import { Asset } from 'expo-asset';

/** Returns the local URI of the bundled pdf.js page. Android first unpacks it from the APK. */
export async function loadPdfRendererPage(): Promise<string> {
  const assetId = require('../assets/generated/pdfRenderer.html') as number;
  const asset = await Asset.fromModule(assetId).downloadAsync();
  return asset.localUri ?? asset.uri;
}
