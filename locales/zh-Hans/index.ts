import type en from '../en';
import type { Translation } from '../types';
import common from './common';
import errors from './errors';

export default {
  common,
  errors,
} satisfies Translation<typeof en>;
