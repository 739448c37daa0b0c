import type { PrinterFamily } from '@/types/printer';

import { catModel } from './cat';
import { escPosModel } from './escPos';
import type { FakeModel } from './FakeModel';
import { lxD02Model } from './lxD02';
import { mxw01Model } from './mxw01';
import { peripageModel } from './peripage';
import { phomemoModel } from './phomemo';

export const FAKE_MODELS: Record<PrinterFamily, FakeModel> = {
  cat: catModel,
  mxw01: mxw01Model,
  phomemo: phomemoModel,
  peripage: peripageModel,
  lxD02: lxD02Model,
  escPos: escPosModel,
};
