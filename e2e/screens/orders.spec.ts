import type { Order } from '../../types/models';
import { expect, test } from '../support/fixtures';

/** Changes to a paid order that give each state that takes long to reach on the server. */
const ORDER_STATES: Record<string, Partial<Order>> = {
  authenticating: { status: 'pending', nextActionUrl: 'https://bank.example', hasReceipt: false },
  confirming: { status: 'pending', hasReceipt: false },
  provisioning: { status: 'provisioning' },
  declined: { status: 'failed', failureCode: 'payment_declined', hasReceipt: false },
  expired: { status: 'failed', failureCode: 'payment_expired', hasReceipt: false },
  refunding: { status: 'failed', failureCode: 'provisioning_timeout' },
  refunded: { status: 'refunded', failureCode: 'provider_failed' },
  cancelled: { status: 'refunded', failureCode: 'user_refund', method: 'wallet' },
};

test('order status: completed', async ({ app, page, server, t, captureScreen }) => {
  const account = await server.signIn();
  const esim = await server.buyEsim(account, 'JP-5GB-30D');
  const path = `/orders/${esim.orderId}`;
  await app.launch(path, { account });
  await expect(page.getByTestId('qr-code')).toBeVisible();
  await captureScreen('order-status-ready');

  const topUp = await server.placeOrder(account, 'JP-1GB-7D', { esimId: esim.id });
  await app.restart(`/orders/${topUp.id}`);
  await expect(app.getText(t('checkout.start.queued'))).toBeVisible();
  await captureScreen('order-status-topped-up');
});

for (const [name, changes] of Object.entries(ORDER_STATES)) {
  test(`order status: ${name}`, async ({ app, page, server, t, captureScreen }) => {
    const account = await server.signIn();
    const order = await server.placeOrder(account, 'JP-5GB-30D');
    const path = `/orders/${order.id}`;
    await page.route(server.url + path, (route) =>
      route.fulfill({ json: { ...order, ...changes } }),
    );
    await app.launch(path, { account });
    await expect(app.getText(t('common.contactSupport'))).toBeVisible();
    await captureScreen(`order-status-${name}`);
  });
}

test('orders and receipts', async ({ app, page, server, t, captureScreen }) => {
  const account = await server.signIn();
  await app.launch('/orders', { account });
  await expect(app.getText(t('orders.empty.title'))).toBeVisible();
  await captureScreen('orders-empty');

  const refundedEsim = await server.buyEsim(account, 'IT-1GB-7D');
  await server.post(`/orders/${refundedEsim.orderId}/refund`, {}, account);
  await server.placeOrder(account, 'GB-UNL-15D', { paymentToken: 'tok_decline' });
  await server.placeOrder(account, 'europe-10GB-30D', { paymentToken: 'tok_3ds' });
  const esim = await server.buyEsim(account, 'JP-5GB-30D');
  await server.buyEsim(account, 'JP-1GB-7D', { esimId: esim.id });
  await app.restart('/orders');
  await expect(app.getText(t('orders.badges.refunded'))).toBeVisible();
  await captureScreen('orders-list');

  await app.restart(`/orders/${esim.orderId}/receipt`);
  await expect(app.getButton(t('orders.receipt.sharePdf'))).toBeVisible();
  await captureScreen('receipt-paid');

  await app.restart(`/orders/${refundedEsim.orderId}/receipt`);
  await expect(app.getButton(t('orders.receipt.sharePdf'))).toBeVisible();
  await captureScreen('receipt-refunded');

  await app.goOffline();
  await app.restart('/orders');
  await expect(page.getByText(t('common.offlineBanner', { time: '' }).trim()).last()).toBeVisible();
  await captureScreen('orders-offline');
});
