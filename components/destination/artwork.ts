import * as flags from 'country-flag-icons/string/1x1';

import outlines from '../../assets/outlines.json';
import { type Gradient, gradients, gradientsByDestinationId } from '../../constants/covers';

export interface Outline {
  width: number;
  height: number;
  path: string;
}

const outlinesByDestinationId: Record<string, Outline> = outlines;
const flagsByCountryCode: Record<string, string> = flags;
const gradientList: Gradient[] = Object.values(gradients);

/** Returns `undefined` for a state that is too small or scattered to draw. */
export function findOutline(destinationId: string): Outline | undefined {
  return outlinesByDestinationId[destinationId];
}

/** Returns the flag as SVG markup, or `undefined` for a region. */
export function findFlag(destinationId: string): string | undefined {
  return flagsByCountryCode[destinationId];
}

export function getGradient(destinationId: string): Gradient {
  const hash = [...destinationId].reduce((sum, character) => sum * 3 + character.charCodeAt(0), 0);
  return gradientsByDestinationId[destinationId] ?? gradientList[hash % gradientList.length]!;
}
