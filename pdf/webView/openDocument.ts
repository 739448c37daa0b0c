import { toByteArray } from 'base64-js';
import { getDocument, type PDFDocumentProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';
// Defines globalThis.pdfjsWorker, so pdf.js starts no Worker, which a file:// page cannot load.
import 'pdfjs-dist/legacy/build/pdf.worker.mjs';

/** Reads a file that `scripts/assets/buildPdfRenderer.ts` embedded in the page. */
function readEmbeddedFile(fileName: string): Uint8Array {
  const base64 = document.getElementById(fileName)?.textContent;
  if (!base64) throw new Error(`The page has no embedded file "${fileName}"`);
  return toByteArray(base64);
}

class EmbeddedCMapReaderFactory {
  fetch({ name }: { name: string }) {
    return Promise.resolve({ cMapData: readEmbeddedFile(`${name}.bcmap`), isCompressed: true });
  }
}

class EmbeddedFontDataFactory {
  fetch({ filename }: { filename: string }) {
    return Promise.resolve(readEmbeddedFile(filename));
  }
}

/** Uses XMLHttpRequest because Android's WebView rejects `fetch` for file:// URLs. */
function readFile(fileUrl: string): Promise<ArrayBuffer> {
  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.open('GET', fileUrl);
    request.responseType = 'arraybuffer';
    request.onload = () => resolve(request.response as ArrayBuffer);
    request.onerror = () => reject(new Error(`Cannot read fileUrl "${fileUrl}"`));
    request.send();
  });
}

export async function openDocument(fileUrl: string): Promise<PDFDocumentProxy> {
  return getDocument({
    data: await readFile(fileUrl),
    CMapReaderFactory: EmbeddedCMapReaderFactory,
    StandardFontDataFactory: EmbeddedFontDataFactory,
    useSystemFonts: false,
    isEvalSupported: false,
  }).promise;
}
