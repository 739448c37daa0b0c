import { getDocumentAsync } from 'expo-document-picker';

import type { FileStore } from '@/services/types';
import { AppError } from '@/utils/errors';

import { assertByteCount } from './limits';

const MIME_TYPES = {
  pdf: 'application/pdf',
  doc: 'application/msword',
  docx: 'application/vnd.openxmlformats-officedocument.wordprocessingml.document',
  ppt: 'application/vnd.ms-powerpoint',
  pptx: 'application/vnd.openxmlformats-officedocument.presentationml.presentation',
};

export type DocumentFormat = keyof typeof MIME_TYPES;

export interface PickedDocument {
  /** The picker's temporary copy. */
  uri: string;
  name: string;
  format: DocumentFormat;
}

function getFormat(name: string, mimeType: string | undefined): DocumentFormat {
  const formats = Object.keys(MIME_TYPES) as DocumentFormat[];
  // Cloud drives give some files a type but no extension.
  const format = formats.find(
    (candidate) =>
      name.toLowerCase().endsWith(`.${candidate}`) || MIME_TYPES[candidate] === mimeType,
  );
  if (!format)
    throw new AppError('unsupported_document', `Unsupported mimeType ${String(mimeType)}`);
  return format;
}

/** Opens the system file picker. Returns null when cancelled, and rejects for a refused file. */
export async function pickDocument(fileStore: FileStore): Promise<PickedDocument | null> {
  const { assets } = await getDocumentAsync({ type: Object.values(MIME_TYPES) });
  if (!assets?.length) return null;
  const { uri, name, mimeType, size = 0 } = assets[0];
  try {
    assertByteCount(size);
    return { uri, name, format: getFormat(name, mimeType) };
  } catch (error) {
    await fileStore.deleteTemporaryFile(uri);
    throw error;
  }
}
