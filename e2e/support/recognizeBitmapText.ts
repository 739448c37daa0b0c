import { randomUUID } from 'node:crypto';

import { test } from '@playwright/test';
import { recognize } from 'tesseract.js';

import { writeBitmapPng } from '@/test/writeBitmapPng';
import type { MonoBitmap } from '@/types/bitmap';

/** Reads a strip with Tesseract, and returns its text on one line. */
export async function recognizeBitmapText(
  bitmap: MonoBitmap,
  language: 'eng' | 'chi_sim' = 'eng',
): Promise<string> {
  const imagePath = test.info().outputPath(`${randomUUID()}.png`);
  writeBitmapPng(bitmap, imagePath);
  const { data } = await recognize(imagePath, language, {
    langPath: `node_modules/@tesseract.js-data/${language}/4.0.0_best_int`,
    cacheMethod: 'none',
  });
  return data.text.replace(/\s+/g, ' ');
}
