/** Card numbers and the dev server's payment tokens. Any future expiry date and CVC are accepted. */
export const testCards = {
  approve: { number: '4242424242424242', token: 'tok_approve' },
  decline: { number: '4000000000000002', token: 'tok_decline' },
  timeout: { number: '4000000000000119', token: 'tok_timeout' },
  threeDSecure: { number: '4000000000003220', token: 'tok_3ds' },
} as const;
