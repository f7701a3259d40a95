/**
 * Removes the differences that do not matter when typed text is compared: case, diacritics, the
 * Turkish dotless i, punctuation and surrounding spaces.
 */
export function foldText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFKD')
    .replace(/[\u0300-\u036f'’‘`.]/g, '')
    .replace(/ı/g, 'i')
    .replace(/ß/g, 'ss')
    .replace(/[\s\-–—,&()/]+/g, ' ')
    .trim();
}
