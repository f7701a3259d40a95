import { readFileSync } from 'node:fs';

import { geoCentroid } from 'd3-geo';
import type { Polygon } from 'geojson';
import countries from 'i18n-iso-countries';
import { feature, merge } from 'topojson-client';
import type * as TopoJson from 'topojson-specification';

import { type Bounds, countryCodesByUnitName, CRIMEA_BOUNDS } from './definitions';

type Unit = TopoJson.Polygon<{ name: string }> | TopoJson.MultiPolygon<{ name: string }>;
type Atlas = TopoJson.Topology<{ countries: TopoJson.GeometryCollection }>;

export function isInBounds(polygon: Polygon, [west, south, east, north]: Bounds): boolean {
  const [longitude, latitude] = geoCentroid(polygon);
  return longitude >= west && longitude <= east && latitude >= south && latitude <= north;
}

function splitUnit(unit: Unit): TopoJson.Polygon[] {
  const arcLists = unit.type === 'Polygon' ? [unit.arcs] : unit.arcs;
  return arcLists.map((arcs) => ({ type: 'Polygon', arcs }));
}

function findCountryCode(atlas: Atlas, unit: Unit, part: TopoJson.Polygon): string | undefined {
  const { name } = unit.properties as { name: string };
  if (name === 'Russia' && isInBounds(feature(atlas, part).geometry, CRIMEA_BOUNDS)) {
    return 'UA';
  }
  return unit.id ? countries.numericToAlpha2(unit.id) : countryCodesByUnitName[name];
}

/** Returns each country's polygons from Natural Earth at 1:10 million, by ISO 3166-1 code. */
export function loadCountryPolygons(): Map<string, Polygon[]> {
  const atlasPath = require.resolve('world-atlas/countries-10m.json');
  const atlas: Atlas = JSON.parse(readFileSync(atlasPath, 'utf8'));
  const partsByCode = new Map<string, TopoJson.Polygon[]>();
  for (const unit of atlas.objects.countries.geometries as Unit[]) {
    for (const part of splitUnit(unit)) {
      const code = findCountryCode(atlas, unit, part);
      if (code) {
        partsByCode.set(code, [...(partsByCode.get(code) ?? []), part]);
      }
    }
  }
  return new Map(
    [...partsByCode].map(([code, parts]) => [
      code,
      merge(atlas, parts).coordinates.map((coordinates) => ({ type: 'Polygon', coordinates })),
    ]),
  );
}
