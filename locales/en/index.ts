import account from './account';
import common from './common';
import errors from './errors';

export default {
  account,
  common,
  errors,
};
