import { evaluateCompatibility } from '../../utils/compatibility';

test.each([
  ['yes', 'yes', 'compatible'],
  ['yes', 'no', 'not_compatible'],
  ['yes', 'unsure', 'unknown'],
  ['no', 'yes', 'not_compatible'],
  ['no', 'no', 'not_compatible'],
  ['no', 'unsure', 'not_compatible'],
  ['unknown', 'yes', 'unknown'],
  ['unknown', 'no', 'not_compatible'],
  ['unknown', 'unsure', 'unknown'],
] as const)('capable %s and unlocked %s is %s', (esimCapable, unlocked, expected) => {
  expect(evaluateCompatibility(esimCapable, unlocked)).toBe(expected);
});
