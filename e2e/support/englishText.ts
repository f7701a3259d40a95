import type { Page } from '@playwright/test';

import { MESSAGES } from '../../locales';

function listMessages(messages: object): string[] {
  return Object.values(messages).flatMap((value) =>
    typeof value === 'string' ? [value] : listMessages(value),
  );
}

function compileMessage(message: string) {
  const escapedMessage = message.replace(/<\/?\w+>/g, '').replace(/[.*+?^$()|[\]\\]/g, '\\$&');
  return new RegExp(`^${escapedMessage.replace(/{{\w+}}/g, '.+')}$`);
}

/** Words such as "Shop" are the same in both languages, so they do not count as English. */
const germanMessages = new Set(listMessages(MESSAGES.de));
const englishPatterns = listMessages(MESSAGES.en)
  .filter((message) => !germanMessages.has(message))
  .map(compileMessage);

/** Returns the texts and labels, of every mounted screen, that match an English message. */
export async function findEnglishTexts(page: Page) {
  const texts = await page
    .locator('#root *')
    .evaluateAll((elements) =>
      elements.flatMap((element) => [
        element.matches('[dir="auto"]') ? element.textContent : null,
        element.getAttribute('aria-label'),
        element.getAttribute('placeholder'),
      ]),
    );
  return texts
    .flatMap((text) => text?.split(' · ') ?? [])
    .filter((text) => englishPatterns.some((pattern) => pattern.test(text)));
}
