export type Bounds = [west: number, south: number, east: number, north: number];

/** Countries whose distant territories are left out: a polygon's centroid must be in bounds. */
export const boundsByCountryCode: Record<string, Bounds> = {
  EC: [-82, -6, -74, 2],
  FR: [-6, 41, 10, 52],
  GQ: [8, 0, 12, 4],
  MU: [57, -21, 58, -19],
  NO: [4, 57, 32, 72],
  US: [-126, 24, -66, 50],
};

/** Scattered islands and fragments that do not read as a shape. Their covers show the flag. */
export const FLAG_ONLY_COUNTRY_CODES = 'AG BS CV EH GD GG HM IO KM PF ST VC VG VI'.split(' ');

/** Natural Earth units without an ISO 3166-1 code, and the country that they are drawn with. */
export const countryCodesByUnitName: Record<string, string> = {
  Akrotiri: 'CY',
  Baikonur: 'KZ',
  'Cyprus U.N. Buffer Zone': 'CY',
  Dhekelia: 'CY',
  Kosovo: 'XK',
  'N. Cyprus': 'CY',
  Somaliland: 'SO',
};

/** Natural Earth draws de facto control; Crimea is drawn with Ukraine, as in ISO 3166-2. */
export const CRIMEA_BOUNDS: Bounds = [32, 44, 36.5, 46.2];

interface RegionDefinition {
  countryCodes: string;
  bounds: Bounds;
}

/** The shape of each region. It is an illustration; the catalog states the actual coverage. */
export const regions: Record<string, RegionDefinition> = {
  europe: {
    countryCodes: `AL AT BA BE BG BY CH CZ DE DK EE ES FI FR GB GR HR HU IE IT LT LU LV MD ME MK NL
      NO PL PT RO RS SE SI SK UA XK`,
    bounds: [-11, 34, 40, 72],
  },
  asia: {
    countryCodes: `AF BD BN BT CN ID IN JP KG KH KP KR KZ LA LK MM MN MY NP PH PK TH TJ TL TM TW UZ
      VN`,
    bounds: [45, -12, 147, 56],
  },
  americas: {
    countryCodes: `AR BO BR BS BZ CA CL CO CR CU DO EC FR GT GY HN HT JM MX NI PA PE PR PY SR SV US
      UY VE`,
    bounds: [-160, -56, -34, 76],
  },
  africa: {
    countryCodes: `AO BF BI BJ BW CD CF CG CI CM DJ DZ EG EH ER ET GA GH GM GN GQ GW KE LR LS LY MA
      MG ML MR MW MZ NA NE NG RW SD SL SN SO SS SZ TD TG TN TZ UG ZA ZM ZW`,
    bounds: [-18, -36, 52, 38],
  },
  'middle-east': {
    countryCodes: 'AE BH CY EG IL IQ IR JO KW LB OM PS QA SA SY TR YE',
    bounds: [24, 12, 64, 43],
  },
  oceania: { countryCodes: 'AU FJ NC NZ PG SB VU', bounds: [112, -48, 180, 0] },
};
