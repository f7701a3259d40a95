/** Brand names, which are the same in every language. */
export const PHONE_NAMES = { iphone: 'iPhone', pixel: 'Pixel', samsung: 'Samsung' } as const;

export const INSTALL_STEPS = ['connect', 'open', 'scan', 'confirm'] as const;
export const ARRIVAL_STEPS = ['line', 'dataLine', 'roaming', 'homeRoaming', 'apn'] as const;

export type PhoneFamily = keyof typeof PHONE_NAMES;
export type ArrivalStep = (typeof ARRIVAL_STEPS)[number];
export type SetupStep = (typeof INSTALL_STEPS)[number] | ArrivalStep;
