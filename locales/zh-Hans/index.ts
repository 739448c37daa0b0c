import type en from '../en';
import type { Translation } from '../types';
import account from './account';
import common from './common';
import errors from './errors';

export default {
  account,
  common,
  errors,
} satisfies Translation<typeof en>;
