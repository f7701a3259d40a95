export type Gradient = readonly [start: string, end: string];

/** Cover backgrounds, dark at the top left, where the status bar and buttons are. */
export const gradients = {
  coral: ['#c8553d', '#f0a070'],
  teal: ['#1f6f78', '#6cc3b5'],
  green: ['#4b7f3a', '#a3c464'],
  blue: ['#2b4a7c', '#6d9bd1'],
  plum: ['#6b3f7a', '#c98bb9'],
  amber: ['#a85f14', '#edb55a'],
  rose: ['#a63a55', '#ee8f8f'],
} as const satisfies Record<string, Gradient>;

/** Frequently shown destinations, assigned so that adjacent covers differ. Others are hashed. */
export const gradientsByDestinationId: Record<string, Gradient> = {
  JP: gradients.coral,
  TR: gradients.teal,
  IT: gradients.green,
  US: gradients.blue,
  ES: gradients.amber,
  FR: gradients.plum,
  TH: gradients.rose,
  GB: gradients.blue,
  GR: gradients.blue,
  europe: gradients.blue,
  asia: gradients.rose,
  americas: gradients.green,
  africa: gradients.amber,
  'middle-east': gradients.plum,
  oceania: gradients.teal,
};
