import type { Position } from 'geojson';
import { presimplify, simplify } from 'topojson-simplify';

export type Point = [x: number, y: number];

export function getRingArea(ring: Point[]): number {
  const doubledArea = ring.reduce((sum, [x, y], index) => {
    const [nextX, nextY] = ring[(index + 1) % ring.length]!;
    return sum + x * nextY - nextX * y;
  }, 0);
  return Math.abs(doubledArea) / 2;
}

/** Removes each vertex whose triangle with its neighbors is under `minArea` (Visvalingam). */
export function simplifyRings(rings: Position[][], minArea: number): Point[][] {
  const topology = presimplify({ type: 'Topology', arcs: rings, objects: {} });
  return simplify(topology, minArea).arcs as Point[][];
}

/** Encodes a closed ring as SVG path data with relative integer coordinates. */
export function encodeRing(ring: Point[]): string {
  const points = ring.slice(0, -1).map(([x, y]): Point => [Math.round(x), Math.round(y)]);
  const offsets = points
    .slice(1)
    .map(([x, y], index) => `${x - points[index]![0]} ${y - points[index]![1]}`)
    .filter((offset) => offset !== '0 0');
  return `M${points[0]!.join(' ')}l${offsets.join(' ').replaceAll(' -', '-')}z`;
}
