import { escape } from 'html-escaper';
import type { TFunction } from 'i18next';
import QRCode from 'qrcode';

import { describePlan, getCurrentPlan } from './esimSummary';
import type { Formatter } from './format';
import type { InstallDetails } from './installDetails';
import { colors } from '../constants/theme';
import type { Esim } from '../types/models';

/** What the recipient of a shared eSIM reads. Every string is plain text. */
export interface InstallDocument {
  language: string;
  title: string;
  subtitle: string;
  qrPayload: string;
  codes: { name: string; value: string }[];
  notes: string[];
}

const CODE_NAMES = ['smdpAddress', 'activationCode', 'qrPayload'] as const;

const STYLES = `
  body { margin: 32px 40px; font: 13px/1.4 -apple-system, Roboto, sans-serif; color: ${colors.content}; }
  h1 { margin: 12px 0 4px; font-size: 24px; color: ${colors.action}; }
  header { font-size: 20px; font-weight: 600; color: ${colors.brand}; }
  svg { display: block; margin: 8px auto; }
  p { margin: 0; }
  dl { margin: 0 0 16px; }
  dt { padding-top: 8px; border-top: 1px solid ${colors.divider}; font-size: 12px; }
  dt, .subtitle { color: ${colors.muted}; }
  dd { margin: 0 0 8px; font-family: monospace; overflow-wrap: anywhere; }
  .note { margin-top: 8px; padding: 10px 14px; border-radius: 12px; color: ${colors.brand};
    background: ${colors['brand-tint']}; -webkit-print-color-adjust: exact; }
`;

export function buildInstallDocument(
  esim: Esim,
  details: InstallDetails,
  t: TFunction,
  format: Formatter,
): InstallDocument {
  const { name, installNotice } = esim.destination;
  const { terms } = getCurrentPlan(esim);
  const plan = describePlan(terms, t, format);
  return {
    language: format.locale,
    title: t('install.share.heading', { destination: name[format.locale] }),
    subtitle: esim.label === null ? plan : `${esim.label} · ${plan}`,
    qrPayload: details.qrPayload,
    codes: [
      ...CODE_NAMES.map((code) => ({ name: t(`install.codes.${code}`), value: details[code] })),
      ...(terms.apn === null ? [] : [{ name: t('install.codes.apn'), value: terms.apn }]),
    ],
    notes: [
      t('install.share.recipientNote'),
      ...(installNotice ? [installNotice[format.locale]] : []),
      t('install.share.arrivalNote'),
    ],
  };
}

export function renderInstallText({ title, subtitle, codes, notes }: InstallDocument): string {
  const codeParagraphs = codes.map(({ name, value }) => `${name}\n${value}`);
  return [`${title}\n${subtitle}`, ...codeParagraphs, ...notes].join('\n\n');
}

export async function renderInstallHtml(document: InstallDocument): Promise<string> {
  const qrCodeSvg = await QRCode.toString(document.qrPayload, { type: 'svg', width: 240 });
  const codes = document.codes.map(
    ({ name, value }) => `<dt>${escape(name)}</dt><dd>${escape(value)}</dd>`,
  );
  const notes = document.notes.map((note) => `<p class="note">${escape(note)}</p>`);
  return `<!doctype html>
<html lang="${document.language}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>${escape(document.title)}</title>
    <style>${STYLES}</style>
  </head>
  <body>
    <header>Landfall</header>
    <h1>${escape(document.title)}</h1>
    <p class="subtitle">${escape(document.subtitle)}</p>
    ${qrCodeSvg}
    <dl>${codes.join('')}</dl>
    ${notes.join('')}
  </body>
</html>`;
}
