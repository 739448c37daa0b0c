import en from './en';
import zhHans from './zh-Hans';

function listMessages(table: object, keyPrefix = ''): [string, string][] {
  return Object.entries(table).flatMap(
    ([key, value]: [string, string | object]): [string, string][] =>
      typeof value === 'string'
        ? [[keyPrefix + key, value]]
        : listMessages(value, `${keyPrefix}${key}.`),
  );
}

test('a Chinese message uses only the placeholders of its English original', () => {
  const englishMessages = new Map(listMessages(en));

  const unknownPlaceholders = listMessages(zhHans).flatMap(([key, message]) =>
    (message.match(/\{\{\w+/g) ?? [])
      .filter((placeholder) => !englishMessages.get(key)?.includes(placeholder))
      .map((placeholder) => `${key}: ${placeholder}`),
  );

  expect(unknownPlaceholders).toEqual([]);
});

test('a count of 1 is translated to Chinese on an engine without Intl.PluralRules', () => {
  Reflect.deleteProperty(Intl, 'PluralRules');
  const { default: i18next } = require('./i18n') as typeof import('./i18n');

  expect(i18next.t('capture.savedCount', { count: 1, lng: 'zh-Hans' })).toBe('已存 1 道');
});
