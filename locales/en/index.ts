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
};
