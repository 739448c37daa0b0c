import { FakePrinter } from '@/dev/printer/FakePrinter';
import { createPatternBitmap } from '@/test/printer/createPatternBitmap';
import {
  createConnectedFixture,
  createPrinterFixture,
  isPrintoutOf,
} from '@/test/printer/printerFixture';
import type { ScannedDevice } from '@/types/printer';

describe('scanPrinters', () => {
  it('lists named devices with their signal strength, and omits anonymous ones', async () => {
    const { clock, link, transport } = createPrinterFixture('T02', { rssi: -61 });
    transport.printers.push(new FakePrinter({ name: '', family: 'cat' }, clock));
    const devices: ScannedDevice[] = [];
    await clock.runUntilSettled(link.scanPrinters((device) => devices.push(device)));
    const detection = { kind: 'supported', family: 'phomemo' };
    expect(devices).toEqual([{ id: 'fake:T02', name: 'T02', rssi: -61, detection }]);
  });

  it('rejects with the reason when the scan fails', async () => {
    const { clock, link, transport } = createPrinterFixture('T02');
    transport.setProblem('locationOff');
    const scan = clock.runUntilSettled(link.scanPrinters(jest.fn()));
    await expect(scan).rejects.toMatchObject({ code: 'locationOff' });
  });
});

describe('connectPrinter', () => {
  it('rejects a device that lacks the chosen family’s service', async () => {
    const { connectPrinter } = createPrinterFixture('T02', { family: 'cat' });
    await expect(connectPrinter()).rejects.toMatchObject({ code: 'protocolMismatch' });
  });

  it('rejects a cat printer that answers neither probe', async () => {
    const { printer, connectPrinter } = createPrinterFixture('GB02');
    printer.linkFaults.shouldDropNotification = () => true;
    await expect(connectPrinter()).rejects.toMatchObject({ code: 'noResponse' });
  });

  it.each(['PT-210', 'T02'])('accepts a silent %s, with unknown status', async (name) => {
    const { clock, link, printer, connectPrinter } = createPrinterFixture(name);
    printer.linkFaults.shouldDropNotification = () => true;
    await connectPrinter();
    const status = await clock.runUntilSettled(link.getStatus());
    expect(status).toMatchObject({ batteryPercent: null, isPaperOut: null });
  });

  it.each([100, 400])('is cancelled by disconnectPrinter after %i ms', async (delayMs) => {
    const { clock, link, connectPrinter } = createPrinterFixture('X6h');
    clock.setTimer(() => link.disconnectPrinter(), delayMs);
    await expect(connectPrinter()).rejects.toMatchObject({ code: 'cancelled' });
    await expect(link.getStatus()).rejects.toMatchObject({ code: 'disconnected' });
  });
});

describe('status', () => {
  it.each([
    ['X6h', 82],
    ['GB02', null],
    ['MX10', null],
    ['MXW01', 82],
    ['T02', 82],
    ['PeriPage_1A2B_BLE', 82],
    ['LX-D02', 82],
    ['PT-210', null],
  ])('%s reports batteryPercent %s', async (name, batteryPercent) => {
    const { clock, link } = await createConnectedFixture(name);
    const status = await clock.runUntilSettled(link.getStatus());
    expect(status).toMatchObject({ batteryPercent, isPaperOut: false });
  });

  it('publishes null when the printer switches off', async () => {
    const { link, printer } = await createConnectedFixture('X6h');
    const listener = jest.fn();
    link.subscribeToStatus(listener);
    printer.setCondition({ isPoweredOn: false });
    expect(listener.mock.calls).toEqual([[null]]);
  });

  it('writes no query into a raster block', async () => {
    const { clock, link, printer, printBitmap } = await createConnectedFixture('T02');
    const bitmap = createPatternBitmap(400);
    clock.setTimer(() => void link.getStatus(), 500);
    await printBitmap(bitmap);
    expect(isPrintoutOf(printer.engine.printouts[0], bitmap)).toBe(true);
  });
});
