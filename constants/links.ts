/** The link at which the bank's 3-D Secure page returns to the app. */
export const PAYMENT_RETURN_URL = 'landfall://payment-return';

/** Opens Sign in; a `referralCode` parameter fills in that field. */
export const SIGN_IN_URL = 'landfall://sign-in';
