import { createI18n } from '../../locales';
import type { Locale, Receipt } from '../../types/models';
import { createFormatter } from '../../utils/format';
import { buildReceiptDocument } from '../../utils/receiptDocument';
import { buildReceipt } from '../support/paymentFactories';

function buildDocument(locale: Locale, overrides: Partial<Receipt>) {
  const { t } = createI18n(locale);
  return buildReceiptDocument(buildReceipt(overrides), t, createFormatter(locale, t));
}

test('markup in any field stays text', () => {
  const text = '<b>&"';
  const [line] = buildReceipt().lines;
  const destination = { ...line!.destination, name: { ...line!.destination.name, en: text } };

  const html = buildDocument('en', {
    orderId: text,
    number: text,
    buyerEmail: text,
    cardBrand: text,
    seller: { name: text, address: text, taxId: text, email: text },
    lines: [{ ...line!, destination }],
  });

  expect(html).toContain('&lt;b&gt;&amp;&quot;');
  expect(html).not.toContain('<b>');
});

test('Turkish letters and the lira sign are unchanged', () => {
  const seller = { ...buildReceipt().seller, name: 'Kırgızistan ğ Ş İ' };

  const html = buildDocument('tr', { seller, currency: 'TRY' });

  expect(html).toContain('Kırgızistan ğ Ş İ');
  expect(html).toContain('₺4,50');
});
