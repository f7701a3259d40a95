import { foldText } from './foldText';

/** The same word in every language. */
export const CONFIRMATION_WORD = 'DELETE';

/** Accepts any case, and the space or period that a keyboard adds after a word. */
export function isDeletionConfirmed(typedText: string): boolean {
  return foldText(typedText) === foldText(CONFIRMATION_WORD);
}
