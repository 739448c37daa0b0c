declare const CanvasKitInit: (options: {
  locateFile: (file: string) => string;
}) => Promise<unknown>;

/** On a phone a text field has no focus outline, and a multiline one grows with its text. */
const PHONE_STYLE_SHEET =
  'input:focus, textarea:focus { outline: none; } textarea { field-sizing: content; }';

function loadScript(url: string): Promise<void> {
  return new Promise((resolve, reject) => {
    const script = document.createElement('script');
    script.src = url;
    script.onload = () => resolve();
    script.onerror = () => reject(new Error(`Failed to load ${url}; run npm run build:assets`));
    document.head.append(script);
  });
}

/** Loads Skia's WebAssembly build. Importing its loader would break the phone's dev bundle. */
export async function prepareBrowser(): Promise<void> {
  document.head.append(
    Object.assign(document.createElement('style'), { textContent: PHONE_STYLE_SHEET }),
  );
  await loadScript('/canvaskit.js');
  Object.assign(globalThis, {
    CanvasKit: await CanvasKitInit({ locateFile: (file) => `/${file}` }),
  });
}
