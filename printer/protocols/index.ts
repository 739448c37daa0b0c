import type { PrinterFamily, PrinterIdentity } from '@/types/printer';

import type { PrinterProtocol } from '../PrinterProtocol';
import { createCatProtocol } from './cat';
import { escPosProtocol } from './escPos';
import { lxD02Protocol } from './lxD02';
import { mxw01Protocol } from './mxw01';
import { peripageProtocol } from './peripage';
import { createPhomemoProtocol } from './phomemo';

const PROTOCOL_FACTORIES: Record<PrinterFamily, (name: string) => PrinterProtocol> = {
  cat: createCatProtocol,
  mxw01: () => mxw01Protocol,
  phomemo: createPhomemoProtocol,
  peripage: () => peripageProtocol,
  lxD02: () => lxD02Protocol,
  escPos: () => escPosProtocol,
};

export function getProtocol({ name, family }: Omit<PrinterIdentity, 'id'>): PrinterProtocol {
  return PROTOCOL_FACTORIES[family](name);
}

/**
 * Returns the families to probe, in order. Cat and MXW01 printers share names and a service, so
 * both are tried. Every family is tried twice, because the first reply can be lost.
 */
export function getProbeOrder(family: PrinterFamily): PrinterFamily[] {
  const candidates: PrinterFamily[] = [family];
  if (family === 'cat') candidates.push('mxw01');
  if (family === 'mxw01') candidates.push('cat');
  return [...candidates, ...candidates];
}

/** Generic ESC/POS has no portable density command. */
export function supportsDensity(family: PrinterFamily): boolean {
  return family !== 'escPos';
}
