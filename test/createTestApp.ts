import AsyncStorage from '@react-native-async-storage/async-storage';

import { FakeReminders } from '@/dev/FakeReminders';
import { signIn } from '@/redux/accountSlice';
import { startApp } from '@/redux/startApp';
import type { AppServices } from '@/services/types';

import { createMemoryTokenStore } from './createMemoryTokenStore';
import { createTestDatabase } from './createTestDatabase';
import { FAKE_SIGN_IN_CODE, FakeBankApi } from './FakeBankApi';
import { MemoryFileStore } from './MemoryFileStore';
import { createNodeRasterContext } from './nodeRasterContext';
import { createPrinterFixture } from './printer/printerFixture';

/** Creates real SQLite and Skia, and an in-memory fake of every other service. */
export async function createTestServices() {
  const fileStore = new MemoryFileStore();
  return {
    bankApi: new FakeBankApi(),
    database: await createTestDatabase(),
    documents: {
      PdfView: () => null,
      PdfRendererView: () => null,
      createUploadPart: () => Promise.resolve(new Blob([])),
    },
    fileStore,
    printerLink: createPrinterFixture('X6h').link,
    raster: await createNodeRasterContext(fileStore.readBytes),
    reminders: new FakeReminders(),
    system: {
      isOnline: jest.fn(() => Promise.resolve(true)),
      openAppSettings: jest.fn(() => Promise.resolve()),
      openBluetoothSettings: jest.fn(() => Promise.resolve()),
      openLocationSettings: jest.fn(() => Promise.resolve()),
      shareImage: jest.fn(() => Promise.resolve()),
    },
    textRecognizer: { recognizeText: jest.fn(() => Promise.resolve('')) },
    tokenStore: createMemoryTokenStore(),
    WebPageView: () => null,
  } satisfies AppServices;
}

export type TestApp = Awaited<ReturnType<typeof createTestApp>>;

/** Starts a fresh install. Call `startApp(services)` again to simulate a restart. */
export async function createTestApp({ isSignedIn = false } = {}) {
  await AsyncStorage.clear();
  const services = await createTestServices();
  const store = await startApp(services);
  if (isSignedIn)
    await store
      .dispatch(signIn({ email: 'student@example.com', code: FAKE_SIGN_IN_CODE }))
      .unwrap();
  return { services, store };
}
