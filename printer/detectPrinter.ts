import type { Detection, PrinterFamily } from '@/types/printer';

import { type BleAdvertisement, expandUuid } from './BleTransport';
import { isCatModelName } from './protocols/catProfiles';

const WIDE_HEAD_PATTERN = /^((Mr\.in_)?M02(S| ?Pro)|PeriPage\+|Paperang_P2)/i;
const UNSUPPORTED_PROTOCOL_PATTERN = /^(Paperang|MiaoMiaoJi)/i;

const NAME_PATTERNS: [PrinterFamily, RegExp][] = [
  ['mxw01', /^(MXW01|(X1|X2|C17|MXW-W5|JK01)$)/],
  ['phomemo', /^(T02E?|M02[XCDE]?|Mr\.in(_M02)?)$/],
  ['peripage', /^PeriPage_[0-9A-F]{4}_BLE$/i],
  ['lxD02', /^LX-D/],
  ['escPos', /^(BlueTooth Printer|Printer001|MPT-II(?!I)|MTP-2|PT-210)/],
];

const CAT_SERVICE_UUIDS = ['af30', 'ae30'].map(expandUuid);
const ESC_POS_SERVICE_UUID = expandUuid('18f0');
/** Ends the manufacturer data of units that have a cat model's name and the MXW01 protocol. */
const MXW01_MANUFACTURER_SUFFIX = 0x59;

function detectFamily(advertisement: BleAdvertisement): PrinterFamily | null {
  const { name, serviceUuids, manufacturerData } = advertisement;
  const match = NAME_PATTERNS.find(([, pattern]) => pattern.test(name));
  if (match) return match[0];
  if (isCatModelName(name) || serviceUuids.some((uuid) => CAT_SERVICE_UUIDS.includes(uuid))) {
    const suffix = manufacturerData[manufacturerData.length - 1];
    return suffix === MXW01_MANUFACTURER_SUFFIX ? 'mxw01' : 'cat';
  }
  return serviceUuids.includes(ESC_POS_SERVICE_UUID) ? 'escPos' : null;
}

/** Classifies a device from its advertisement. A probe verifies the family when connecting. */
export function detectPrinter(advertisement: BleAdvertisement): Detection {
  if (WIDE_HEAD_PATTERN.test(advertisement.name)) {
    return { kind: 'unsupported', reason: 'wideHead' };
  }
  if (UNSUPPORTED_PROTOCOL_PATTERN.test(advertisement.name)) {
    return { kind: 'unsupported', reason: 'unsupportedProtocol' };
  }
  const family = detectFamily(advertisement);
  return family ? { kind: 'supported', family } : { kind: 'unknown' };
}
