import { createI18n } from '../../locales';
import type { Locale, Notification } from '../../types/models';
import { createFormatter } from '../../utils/format';
import { describeNotification } from '../../utils/notificationText';
import { buildNotification, LOW_DATA, REFUND } from '../support/inboxFactories';

function getText(overrides: Partial<Notification>, locale: Locale = 'en') {
  const { t } = createI18n(locale);
  const notification = buildNotification(overrides);
  const { title, body } = describeNotification(notification, t, createFormatter(locale, t));
  return `${title} | ${body}`;
}

test.each([
  [{}, 'Your eSIM is ready | Japan: install'],
  [{ isTopUp: true }, 'Top-up added'],
  [LOW_DATA, 'Data is running low | Japan: 95 MB left'],
  [{ ...LOW_DATA, remainingMB: 0 }, 'Data used up'],
  [{ ...LOW_DATA, isDailyAllowance: true }, '95 MB left at full speed'],
  [{ ...LOW_DATA, isDailyAllowance: true, remainingMB: 0 }, 'Full-speed data used up'],
  [REFUND, '€4.50 refunded | Japan: the money is back in your wallet'],
  [{ ...REFUND, method: 'google_pay' as const }, 'on its way to your card'],
])('%j reads "%s"', (overrides, expected) => {
  expect(getText(overrides)).toContain(expected);
});

test('names the destination in the chosen language', () => {
  expect(getText({}, 'tr')).toContain('Japonya');
});

test.each(['<b>&"', '{{amount}}', '$t(common.back)'])(
  'shows the label %s as typed',
  (esimLabel) => {
    expect(getText({ esimLabel })).toContain(`| ${esimLabel}: install`);
  },
);
