import type en from '../en';
import type { Translation } from '../types';
import account from './account';
import common from './common';
import errors from './errors';
import match from './match';
import photo from './photo';

export default {
  account,
  common,
  errors,
  match,
  photo,
} satisfies Translation<typeof en>;
