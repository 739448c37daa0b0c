import TextRecognition, { TextRecognitionScript } from '@react-native-ml-kit/text-recognition';

import type { RecognitionScript, TextRecognizer } from '../types';

const ML_KIT_SCRIPTS: Record<RecognitionScript, TextRecognitionScript> = {
  chinese: TextRecognitionScript.CHINESE,
  japanese: TextRecognitionScript.JAPANESE,
  latin: TextRecognitionScript.LATIN,
};

export const mlKitTextRecognizer: TextRecognizer = {
  async recognizeText(imageUri, script) {
    const { text } = await TextRecognition.recognize(imageUri, ML_KIT_SCRIPTS[script]);
    return text.trim();
  },
};
