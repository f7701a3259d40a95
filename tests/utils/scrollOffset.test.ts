import { getRevealingOffset } from '../../utils/scrollOffset';

const viewport = { top: 100, height: 300 };

test.each([
  ['a visible input does not scroll', { top: 200, height: 28 }, 100],
  ['an input below the viewport comes to its bottom', { top: 500, height: 28 }, 272],
  ['an input above the viewport comes to its top', { top: 60, height: 28 }, 16],
  ['an input taller than the viewport shows its top', { top: 500, height: 400 }, 456],
  ['the offset is never negative', { top: 20, height: 28 }, 0],
])('%s', (_title, input, expectedOffset) => {
  expect(getRevealingOffset(viewport, input)).toBe(expectedOffset);
});
