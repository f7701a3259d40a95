interface VerticalRange {
  top: number;
  height: number;
}

/** Room for a field's label above its input, and for its hint or error below. */
const FIELD_MARGIN = 44;

/** The offset nearest to `viewport.top` that shows `input`. Its top wins if it does not fit. */
export function getRevealingOffset(viewport: VerticalRange, input: VerticalRange): number {
  const offsetForBottom = input.top + input.height + FIELD_MARGIN - viewport.height;
  const offsetForTop = input.top - FIELD_MARGIN;
  return Math.max(0, Math.min(Math.max(viewport.top, offsetForBottom), offsetForTop));
}
