import type { Page } from '@playwright/test';

import { BLANK_PATH } from './previewServer';
import type { Account } from './ServerDriver';
import type { Locale } from '../../types/models';

interface LaunchOptions {
  account?: Account;
  isFirstRun?: boolean;
  /** False leaves the compatibility check undone. */
  isCompatible?: boolean;
  /** Persisted state by slice name. */
  state?: Record<string, object>;
  /** Settings of the browser stand-ins; see `dev/settings.ts`. */
  settings?: Record<string, string>;
}

const COMPATIBLE_CHECK = {
  model: 'iPhone 15',
  esimCapable: 'yes',
  unlocked: 'yes',
  result: 'compatible',
  checkedAt: '2027-01-01T00:00:00Z',
};

function serializeSlice(state: object) {
  const fields = Object.entries(state).map(([key, value]) => [key, JSON.stringify(value)]);
  return JSON.stringify(Object.fromEntries(fields));
}

/** Launches and navigates the browser build of the dev entry. */
export class AppDriver {
  constructor(
    private readonly page: Page,
    private readonly urls: { app: string; api: string },
    private readonly locale: Locale,
  ) {}

  /** Starts a new installation at `path`, a path of `app/navigation/linking.ts`. */
  async launch(path = '/', options: LaunchOptions = {}) {
    const { account, isFirstRun = false, isCompatible = !isFirstRun } = options;
    const state = {
      ...(!isFirstRun && { preferences: { locale: this.locale, hasCompletedOnboarding: true } }),
      ...(isCompatible && { compatibility: { latestCheck: COMPATIBLE_CHECK } }),
      ...(account && { session: { userId: account.user.id } }),
      ...options.state,
    };
    const settings = {
      apiUrl: this.urls.api,
      ...(account && { token: account.token }),
      ...options.settings,
    };
    const rows = [
      ...Object.entries(state).map(([name, slice]) => [`persist:${name}`, serializeSlice(slice)]),
      ...Object.entries(settings).map(([name, value]) => [`dev.${name}`, value]),
    ];
    await this.page.goto(this.urls.app + BLANK_PATH);
    await this.page.evaluate((entries) => {
      localStorage.clear();
      entries.forEach(([key, value]) => localStorage.setItem(key!, value!));
    }, rows);
    await this.restart(path);
  }

  /** Starts the app again at `path` and keeps its storage. */
  async restart(path = '/') {
    await this.page.goto(this.urls.app + path);
  }

  /** Airplane mode. The app's own files still load, as they do on a phone. */
  async goOffline() {
    // Chromium treats a fulfilled page as public, which needs this to call the API after `goOnline`.
    await this.page.context().grantPermissions(['local-network-access'], { origin: this.urls.app });
    await this.page.route(`${this.urls.app}/**`, async (route) =>
      route.fulfill({ response: await route.fetch() }),
    );
    await this.page.context().setOffline(true);
  }

  async goOnline() {
    await this.page.context().setOffline(false);
  }

  /** Makes the API's responses to `pathPattern` (a glob) fail with 500, or never arrive. */
  async breakRoute(pathPattern: string, failure: 'error' | 'timeout') {
    await this.page.route(this.urls.api + pathPattern, async (route) => {
      if (failure === 'error') await route.fulfill({ status: 500, json: {} });
    });
  }

  /** Matches on the focused screen only; the screens beneath it stay mounted. */
  getText(text: string | RegExp) {
    return this.page
      .getByText(text, { exact: typeof text === 'string' })
      .and(this.page.locator(':not([aria-hidden="true"] *):visible'));
  }

  getButton(name: string | RegExp) {
    return this.page.getByRole('button', { name, exact: typeof name === 'string' });
  }

  async openTab(name: string) {
    await this.page.getByRole('tab', { name }).click();
  }
}
