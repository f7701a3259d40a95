import { randomUUID } from 'node:crypto';

import { expect } from '@playwright/test';

import type { Esim, Order, PlanList, User } from '../../types/models';

export interface Account {
  token: string;
  user: User;
}

interface Email {
  to: string;
  subject: string;
  text: string;
  html: string;
}

export function generateEmail() {
  return `traveller-${randomUUID().slice(0, 8)}@example.com`;
}

/** Sets up and inspects the dev server through its HTTP API. */
export class ServerDriver {
  constructor(readonly url: string) {}

  async get<Body>(path: string, account?: Account): Promise<Body> {
    return this.sendRequest('GET', path, undefined, account);
  }

  async post<Body>(path: string, body: object, account?: Account): Promise<Body> {
    return this.sendRequest('POST', path, body, account);
  }

  async getEmails(email: string) {
    return (await this.get<{ items: Email[] }>(`/dev/emails?to=${encodeURIComponent(email)}`))
      .items;
  }

  /** Waits for a sign-in email beyond the first `knownEmailCount` emails to `email`. */
  async waitForSignInCode(email: string, knownEmailCount = 0) {
    await expect
      .poll(async () => (await this.getEmails(email)).length)
      .toBeGreaterThan(knownEmailCount);
    const [newestEmail] = await this.getEmails(email);
    return newestEmail!.text.match(/\b\d{6}\b/)![0];
  }

  async signIn(email = generateEmail(), referralCode?: string) {
    const knownEmailCount = (await this.getEmails(email)).length;
    await this.post('/auth/code', { email, referralCode });
    const code = await this.waitForSignInCode(email, knownEmailCount);
    return this.post<Account>('/auth/verify', { email, code });
  }

  /** Pays by card unless `fields` says otherwise. */
  async placeOrder(account: Account, planId = 'JP-1GB-7D', fields: object = {}) {
    const destinationId = planId.replace(/(-[^-]+){2}$/, '');
    const plans = await this.get<PlanList>(`/destinations/${destinationId}/plans`);
    const request = {
      clientOrderKey: randomUUID(),
      planId,
      expectedAmountMinor: plans.items.find((plan) => plan.id === planId)!.priceMinor,
      method: 'card',
      paymentToken: 'tok_approve',
      ...fields,
    };
    return this.post<Order>('/orders', request, account);
  }

  /** Places an order, waits for its delivery and returns the eSIM. */
  async buyEsim(account: Account, planId?: string, fields?: object) {
    const { id } = await this.placeOrder(account, planId, fields);
    const getOrder = () => this.get<Order>(`/orders/${id}`, account);
    await expect.poll(async () => (await getOrder()).status).toBe('completed');
    return this.get<Esim>(`/esims/${(await getOrder()).esimId}`, account);
  }

  async depositFunds(account: Account, amountMinor: number) {
    const request = {
      clientDepositKey: randomUUID(),
      amountMinor,
      method: 'card',
      paymentToken: 'tok_approve',
    };
    await this.post('/wallet/deposits', request, account);
  }

  async postUsage(esim: Esim, usedMB: number, fields: object = {}) {
    await this.post('/dev/usage', { iccid: esim.iccid, usedMB, ...fields });
  }

  async setProviderMode(mode: 'ok' | 'error' | 'timeout', delaySeconds = 0) {
    await this.post('/dev/provider', { mode, delaySeconds });
  }

  async advanceClock(advanceSeconds: number) {
    return this.post<{ serverTime: string }>('/dev/clock', { advanceSeconds });
  }

  private async sendRequest(method: string, path: string, body?: object, account?: Account) {
    const response = await fetch(this.url + path, {
      method,
      headers: {
        'Content-Type': 'application/json',
        ...(account && { Authorization: `Bearer ${account.token}` }),
      },
      body: JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok) throw new Error(`${method} ${path} returned ${response.status}: ${text}`);
    return text ? JSON.parse(text) : undefined;
  }
}
