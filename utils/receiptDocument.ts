import { escape } from 'html-escaper';
import type { TFunction } from 'i18next';

import type { Formatter } from './format';
import { describeReceipt, type ReceiptField, type ReceiptText } from './receiptText';
import { colors, fonts } from '../constants/theme';
import type { Receipt } from '../types/models';

/** The measurements are those of the PDF that the server attaches to the order email. */
const STYLES = `
  @page { size: A4; margin: 0; }
  body { margin: 0; font: 11pt/16pt ${fonts.regular}, sans-serif; color: ${colors.content};
    overflow-wrap: anywhere; -webkit-print-color-adjust: exact; }
  header, h1, strong, .total td, .refund { font-family: ${fonts.semibold}, sans-serif;
    font-weight: 600; font-synthesis: none; }
  header { padding: 0 56pt; font-size: 22pt; line-height: 84pt; color: ${colors.inverse};
    background: ${colors.brand}; }
  header span { color: ${colors.highlight}; }
  main { padding: 36pt 56pt; }
  h1 { margin: 0; font-size: 28pt; line-height: 36pt; color: ${colors.action}; }
  p, dd { margin: 0; }
  .refund { color: ${colors.warning}; }
  dl { display: grid; grid-template-columns: 1fr 1fr; gap: 15pt 12pt; margin: 20pt 0 24pt; }
  dd { white-space: pre-line; }
  dt, th, footer { font-size: 9pt; font-weight: normal; color: ${colors.muted}; }
  table { width: 100%; margin-bottom: 28pt; border-collapse: collapse; }
  th, td { padding: 11pt 0; text-align: left; vertical-align: top; }
  th { padding-bottom: 3pt; }
  th + th, td + td { width: 140pt; text-align: right; }
  th, .line td { border-bottom: 0.75pt solid ${colors.divider}; }
  .muted { color: ${colors.muted}; }
  .total td { border-top: 0.75pt dashed ${colors.muted}; font-size: 17pt; line-height: 22pt;
    color: ${colors.action}; }
`;

function renderField({ name, value }: ReceiptField): string {
  return `<div><dt>${escape(name)}</dt><dd>${escape(value)}</dd></div>`;
}

function renderLine({ title, description, amount }: ReceiptText['lines'][number]): string {
  const name = `<strong>${escape(title)}</strong><p class="muted">${escape(description)}</p>`;
  return `<tr class="line"><td>${name}</td><td>${escape(amount)}</td></tr>`;
}

function renderSum({ name, value }: ReceiptField, className: string): string {
  return `<tr class="${className}"><td>${escape(name)}</td><td>${escape(value)}</td></tr>`;
}

/** The HTML that is printed to a receipt's PDF. */
export function buildReceiptDocument(receipt: Receipt, t: TFunction, format: Formatter): string {
  const { refundNote, fields, lines, tax, total } = describeReceipt(receipt, t, format);
  const title = escape(t('orders.receipt.title'));
  return `<!doctype html>
<html lang="${format.locale}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>${title} ${escape(receipt.number)}</title>
    <style>${STYLES}</style>
  </head>
  <body>
    <header>Landfall<span>.</span></header>
    <main>
      <h1>${title}</h1>
      ${refundNote === null ? '' : `<p class="refund">${escape(refundNote)}</p>`}
      <dl>${fields.map(renderField).join('')}</dl>
      <table>
        <tr>
          <th>${escape(t('orders.receipt.description'))}</th>
          <th>${escape(t('orders.receipt.amount'))}</th>
        </tr>
        ${lines.map(renderLine).join('')}
        ${renderSum(tax, 'muted')}
        ${renderSum(total, 'total')}
      </table>
      <footer>
        <p>${escape(t('orders.receipt.order', { orderId: receipt.orderId }))}</p>
        <p>${escape(t('orders.receipt.tagline'))}</p>
      </footer>
    </main>
  </body>
</html>`;
}
