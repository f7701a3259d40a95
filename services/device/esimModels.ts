/** The iPhone XS, XS Max and XR, the first with an eSIM, are `iPhone11,x`. */
export const FIRST_ESIM_IPHONE_GENERATION = 11;

/**
 * Android model families that are sold with an eSIM in at least one market, matched against
 * `Build.MODEL`. Some of their builds do not declare the eUICC feature.
 */
export const ESIM_ANDROID_MODEL_PATTERNS = [
  /^Pixel ([2-9]|\d\d|Fold)/,
  // Galaxy S20 and S21, S22 and later, S23 FE and later
  /^SM-(G98|G99[168]|S9\d\d|S7\d\d)/,
  // Galaxy Note20, Z Flip and Z Fold
  /^SM-(N98|F7\d\d|F9\d\d)/,
  // Galaxy A35, A54 and later
  /^SM-A(3[5-9]|5[4-9])\d/,
  /^(motorola (razr|edge)|moto g5[2-9]|moto g8[4-9])/i,
  // Xperia 10 III and later, Xperia 1 IV and 5 IV and later
  /^XQ-(BT|C|D|E|F)/,
  // Fairphone 4 and later
  /^(FP[4-9]|Fairphone [4-9])/,
  // Huawei P40, P40 Pro and Mate 40 Pro
  /^(ANA|ELS|NOH)-/,
  /^Nokia (G60|X30|XR21)/,
];
