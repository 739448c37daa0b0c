import { createAction, createSlice, nanoid, type PayloadAction } from '@reduxjs/toolkit';

import type { TransferOptions } from '@/api/bankApi';
import { assertCompletePdf } from '@/pdf/assertCompletePdf';
import { assertByteCount } from '@/pdf/limits';
import type { DocumentFormat, PickedDocument } from '@/pdf/pickDocument';
import { deleteFiles } from '@/services/deleteFiles';
import type { AppServices } from '@/services/types';
import { AppError } from '@/utils/errors';

import { createAppThunk } from './createAppThunk';

export interface OpenDocument {
  name: string;
  /** The format of the picked file. The file at `path` is always a PDF. */
  format: DocumentFormat;
  path: string;
}

/** The Documents tool's draft, kept so that a converted file is not uploaded again. */
interface DocumentState {
  openDocument: OpenDocument | null;
  /** Null selects every page. */
  rangeText: string | null;
}

async function readPdf(
  { uri, format }: PickedDocument,
  { bankApi, documents, fileStore }: AppServices,
  options: TransferOptions,
): Promise<Uint8Array> {
  if (format === 'pdf') {
    const bytes = await fileStore.readBytes(uri);
    assertByteCount(bytes.length);
    return bytes;
  }
  // The server has no use for the user's file name.
  const uploadPart = await documents.createUploadPart(uri, `document.${format}`);
  const bytes = await bankApi.convertDocument(uploadPart, options);
  assertCompletePdf(bytes);
  return bytes;
}

const setOpenDocument = createAction<OpenDocument | null>('document/setOpenDocument');

/** Deletes the previous file only after the state has stopped referring to it. */
const replaceDocument = createAppThunk(
  'document/replace',
  async (document: OpenDocument | null, { dispatch, extra, getState }): Promise<void> => {
    const previousDocument = getState().document.openDocument;
    dispatch(setOpenDocument(document));
    if (previousDocument) await deleteFiles(extra.fileStore, [previousDocument.path]);
  },
);

export function closeDocument() {
  return replaceDocument(null);
}

/** Makes a picked file the open document. Word and PowerPoint files are converted by the server. */
export const importDocument = createAppThunk<
  OpenDocument,
  { file: PickedDocument } & Pick<TransferOptions, 'onProgress'>
>('document/import', async ({ file, onProgress }, { dispatch, extra, signal }) => {
  const bytes = await readPdf(file, extra, { signal, onProgress });
  const path = `documents/${nanoid()}.pdf`;
  await extra.fileStore.writeFile(path, bytes);
  if (signal.aborted) {
    await deleteFiles(extra.fileStore, [path]);
    throw new AppError('cancelled', 'The import was aborted');
  }
  const document = { name: file.name, format: file.format, path };
  await dispatch(replaceDocument(document));
  return document;
});

const initialState: DocumentState = { openDocument: null, rangeText: null };

const documentSlice = createSlice({
  name: 'document',
  initialState,
  reducers: {
    setRangeText(state, action: PayloadAction<string>) {
      state.rangeText = action.payload;
    },
  },
  extraReducers(builder) {
    builder.addCase(setOpenDocument, (_state, action) => ({
      ...initialState,
      openDocument: action.payload,
    }));
  },
});

export const { setRangeText } = documentSlice.actions;
export default documentSlice.reducer;
