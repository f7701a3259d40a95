import { LOCALES, MESSAGES } from '../locales';

/** Maps the path of each message to its sorted placeholders. */
function listPlaceholders(messages: object, prefix = ''): [string, string[]][] {
  return Object.entries(messages).flatMap(([key, value]): [string, string[]][] =>
    typeof value === 'string'
      ? [[prefix + key, [...new Set(value.match(/{{\w+}}/g))].sort()]]
      : listPlaceholders(value, `${prefix}${key}.`),
  );
}

test.each(LOCALES)('%s has the keys and placeholders of English', (locale) => {
  expect(Object.fromEntries(listPlaceholders(MESSAGES[locale]))).toEqual(
    Object.fromEntries(listPlaceholders(MESSAGES.en)),
  );
});

test('French plurals are right without Intl.PluralRules', () => {
  Reflect.deleteProperty(Intl, 'PluralRules');
  jest.isolateModules(() => {
    const { t } = jest.requireActual('../locales').createI18n('fr');

    expect([0, 1, 2].map((count) => t('common.days', { count }))).toEqual([
      '0 jour',
      '1 jour',
      '2 jours',
    ]);
  });
});
