/** Writes `assets/outlines.json` from Natural Earth (public domain), as packaged by world-atlas. */
import { writeFileSync } from 'node:fs';

import { geoArea, geoAzimuthalEqualArea, geoCentroid, type GeoProjection } from 'd3-geo';
import type { GeometryCollection, Polygon } from 'geojson';

import { isInBounds, loadCountryPolygons } from './outlines/atlas';
import { boundsByCountryCode, FLAG_ONLY_COUNTRY_CODES, regions } from './outlines/definitions';
import { encodeRing, getRingArea, type Point, simplifyRings } from './outlines/paths';
import type { Outline } from '../components/destination/artwork';

/** The longer side of an outline. The next two areas are in the same units. */
const SIZE = 240;
const MIN_VERTEX_AREA = 2.6;
const MIN_ISLAND_AREA = 9;
/** A polygon with at least this share of the largest polygon's area determines the frame. */
const MIN_MAIN_POLYGON_SHARE = 0.02;
/** Smaller polygons are kept within this distance of the frame. */
const FRAME_MARGIN = 24;
/** An outline with fewer vertices or less area is not recognizable; its cover shows the flag. */
const MIN_VERTEX_COUNT = 36;
const MIN_OUTLINE_AREA = 1500;

function fitProjection(polygons: Polygon[]): GeoProjection {
  const collection: GeometryCollection = { type: 'GeometryCollection', geometries: polygons };
  const [longitude, latitude] = geoCentroid(collection);
  return geoAzimuthalEqualArea().rotate([-longitude, -latitude]).fitSize([SIZE, SIZE], collection);
}

function projectExteriorRing(polygon: Polygon, projection: GeoProjection): Point[] {
  return polygon.coordinates[0]!.map((position) => projection(position as Point)!);
}

function getExtent(points: Point[]): [min: Point, max: Point] {
  const reduceAxes = (select: (a: number, b: number) => number): Point =>
    points.reduce((a, b) => [select(a[0], b[0]), select(a[1], b[1])]);
  return [reduceAxes(Math.min), reduceAxes(Math.max)];
}

function dropDistantIslands(polygons: Polygon[]): Polygon[] {
  const minArea = Math.max(...polygons.map(geoArea)) * MIN_MAIN_POLYGON_SHARE;
  const mainPolygons = polygons.filter((polygon) => geoArea(polygon) >= minArea);
  const projection = fitProjection(mainPolygons);
  const [min, max] = getExtent(
    mainPolygons.flatMap((polygon) => projectExteriorRing(polygon, projection)),
  );
  const isNearFrame = (point: Point): boolean =>
    point.every(
      (value, axis) => value > min[axis]! - FRAME_MARGIN && value < max[axis]! + FRAME_MARGIN,
    );
  return polygons.filter((polygon) => isNearFrame(projection(geoCentroid(polygon))!));
}

function projectRings(polygons: Polygon[]): Point[][] {
  const draftProjection = fitProjection(polygons);
  const visiblePolygons = polygons.filter(
    (polygon) => getRingArea(projectExteriorRing(polygon, draftProjection)) >= MIN_ISLAND_AREA,
  );
  const projection = fitProjection(visiblePolygons);
  const rings = visiblePolygons.map((polygon) => projectExteriorRing(polygon, projection));
  return simplifyRings(rings, MIN_VERTEX_AREA).filter((ring) => ring.length > 3);
}

function isRecognizable(rings: Point[][]): boolean {
  const area = rings.reduce((sum, ring) => sum + getRingArea(ring), 0);
  return rings.flat().length >= MIN_VERTEX_COUNT && area >= MIN_OUTLINE_AREA;
}

function encodeOutline(rings: Point[][]): Outline {
  const [[left, top], [right, bottom]] = getExtent(rings.flat());
  return {
    width: Math.ceil(right - left),
    height: Math.ceil(bottom - top),
    path: rings.map((ring) => encodeRing(ring.map(([x, y]) => [x - left, y - top]))).join(''),
  };
}

function generateOutlines(): Record<string, Outline> {
  const polygonsByCode = loadCountryPolygons();
  const outlines: Record<string, Outline> = {};
  for (const code of [...polygonsByCode.keys()].sort()) {
    const bounds = boundsByCountryCode[code];
    const polygons = polygonsByCode
      .get(code)!
      .filter((polygon) => geoArea(polygon) > 0 && geoArea(polygon) < Math.PI)
      .filter((polygon) => !bounds || isInBounds(polygon, bounds));
    const rings = polygons.length > 0 ? projectRings(dropDistantIslands(polygons)) : [];
    if (isRecognizable(rings) && !FLAG_ONLY_COUNTRY_CODES.includes(code)) {
      outlines[code] = encodeOutline(rings);
    }
  }
  for (const [id, { countryCodes, bounds }] of Object.entries(regions)) {
    const polygons = countryCodes.split(/\s+/).flatMap((code) => polygonsByCode.get(code)!);
    outlines[id] = encodeOutline(
      projectRings(polygons.filter((polygon) => isInBounds(polygon, bounds))),
    );
  }
  return outlines;
}

writeFileSync('assets/outlines.json', `${JSON.stringify(generateOutlines(), null, 1)}\n`);
