import { createWorker, OEM, type Worker } from 'tesseract.js';

import type { RecognitionScript, TextRecognizer } from '@/services/types';

const TESSERACT_LANGUAGES: Record<RecognitionScript, string> = {
  chinese: 'chi_sim',
  japanese: 'jpn',
  latin: 'eng',
};

/** Tesseract separates Chinese and Japanese characters with spaces; ML Kit does not. */
const SPACES_BESIDE_CJK = /(?<=[\u3000-\u9fff\uff00-\uffef]) +| +(?=[\u3000-\u9fff\uff00-\uffef])/g;

const workers: Partial<Record<RecognitionScript, Promise<Worker>>> = {};

function getWorker(script: RecognitionScript): Promise<Worker> {
  return (workers[script] ??= createWorker(TESSERACT_LANGUAGES[script], OEM.LSTM_ONLY, {
    workerPath: '/worker.min.js',
    corePath: '/tesseract-core-simd-lstm.wasm.js',
    langPath: location.origin,
    cacheMethod: 'none',
  }));
}

export const tesseractTextRecognizer: TextRecognizer = {
  async recognizeText(imageUri, script) {
    const worker = await getWorker(script);
    const { data } = await worker.recognize(imageUri);
    return data.text.replace(SPACES_BESIDE_CJK, '').replace(/\n+/g, '\n').trim();
  },
};
