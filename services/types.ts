import type { ComponentType, Ref } from 'react';

import type { BankApi } from '@/api/bankApi';
import type { AppDatabase } from '@/db/database';
import type { RendererViewProps } from '@/pdf/rendererProtocol';
import type { PrinterLink } from '@/printer/PrinterLink';
import type { RasterContext } from '@/raster/rasterContext';

/** Files of the app. A `path` is relative to the document directory, which moves on iOS updates. */
export interface FileStore {
  getUri: (path: string) => string;
  /** Reads any local URI: a stored file, a temporary file or one that a picker returned. */
  readBytes: (uri: string) => Promise<Uint8Array>;
  /** Creates or replaces the file at `path`, with its parent directories. */
  writeFile: (path: string, bytes: Uint8Array) => Promise<void>;
  /** Does nothing when the file does not exist. */
  deleteFile: (path: string) => Promise<void>;
  /** Writes to the cache directory, which the system may empty, and returns the file's URI. */
  writeTemporaryFile: (bytes: Uint8Array, extension: string) => Promise<string>;
  /** Deletes a temporary file or a picker's copy. Does nothing when the file does not exist. */
  deleteTemporaryFile: (uri: string) => Promise<void>;
  /** Deletes every stored and temporary file. */
  deleteAllFiles: () => Promise<void>;
}

export interface PdfViewProps {
  fileUri: string;
  onPageChange: (pageNumber: number) => void;
  onError: () => void;
}

export interface DocumentService {
  /** Shows a PDF, with scrolling and zoom. */
  PdfView: ComponentType<PdfViewProps>;
  PdfRendererView: ComponentType<RendererViewProps>;
  /** Returns the value with which `FormData` uploads a local file. */
  createUploadPart: (uri: string, name: string) => Promise<Blob>;
}

export interface WebPageHandle {
  /** Returns a PNG of the part of the page that is on the screen. */
  captureVisibleContent: () => Promise<Uint8Array>;
}

export interface WebPageViewProps {
  url: string;
  ref: Ref<WebPageHandle>;
  /** Receives a fraction from 0 to 1, again for each link that the user follows. */
  onProgress: (progress: number) => void;
  /** `statusCode` is set when the site answered with an HTTP error. */
  onError: (statusCode?: number) => void;
}

export interface TokenStore {
  getToken: () => Promise<string | null>;
  setToken: (token: string) => Promise<void>;
  deleteToken: () => Promise<void>;
}

/** Every script also reads Latin letters and digits. */
export type RecognitionScript = 'chinese' | 'latin' | 'japanese';

export interface TextRecognizer {
  /** Returns the image's text, one line of print per line; empty when it has none. */
  recognizeText: (imageUri: string, script: RecognitionScript) => Promise<string>;
}

export interface SystemService {
  isOnline: () => Promise<boolean>;
  openAppSettings: () => Promise<void>;
  openBluetoothSettings: () => Promise<void>;
  openLocationSettings: () => Promise<void>;
  shareImage: (pngUri: string) => Promise<void>;
}

export interface DailyReminder {
  hour: number;
  minute: number;
  title: string;
  body: string;
}

/** One local notification that repeats every day. */
export interface ReminderService {
  hasPermission: () => Promise<boolean>;
  /** Returns whether the permission is granted. */
  requestPermission: () => Promise<boolean>;
  /** Replaces the scheduled reminder. */
  scheduleReminder: (reminder: DailyReminder) => Promise<void>;
  cancelReminder: () => Promise<void>;
  /** Reports each tap on the reminder, also one that launched the app. Returns `unsubscribe`. */
  subscribeToTaps: (onTap: () => void) => () => void;
}

/** Everything that an entry point hands to the app. */
export interface AppServices {
  bankApi: BankApi;
  database: AppDatabase;
  documents: DocumentService;
  fileStore: FileStore;
  printerLink: PrinterLink;
  raster: RasterContext;
  reminders: ReminderService;
  system: SystemService;
  textRecognizer: TextRecognizer;
  tokenStore: TokenStore;
  WebPageView: ComponentType<WebPageViewProps>;
}
