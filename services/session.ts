import type { QueryClient } from '@tanstack/react-query';
import type { Persistor } from 'redux-persist';

import type { SharingGateway, TokenStorage } from './types';
import type { AppStore } from '../store';
import { PRIVATE_PARTITIONS } from '../store/offlineCache';
import { signedIn, signedOut } from '../store/session';

interface SessionDependencies {
  store: AppStore;
  persistor: Persistor;
  queryClient: QueryClient;
  tokenStorage: TokenStorage;
  sharing: SharingGateway;
}

/** Keeps the token, the persisted user id and the private caches consistent. */
export class Session {
  private token: string | null = null;
  private abortController = new AbortController();

  constructor(private readonly dependencies: SessionDependencies) {
    this.abortController.abort();
  }

  getToken(): string | null {
    return this.token;
  }

  /** Already aborted while nobody is signed in. */
  getAbortSignal(): AbortSignal {
    return this.abortController.signal;
  }

  /** Reads the keychain unless the token is in memory. Rejects if the keychain is unavailable. */
  async loadToken(): Promise<string | null> {
    const signal = this.getAbortSignal();
    if (this.token === null && !signal.aborted) {
      const storedToken = await this.dependencies.tokenStorage.getToken();
      if (!signal.aborted) this.token ??= storedToken;
    }
    return this.token;
  }

  /**
   * The persisted user id decides, because the iOS keychain keeps the token across a reinstall.
   * Without a readable token the cached QR codes remain; only the server's 401 ends the session.
   */
  async restore(): Promise<void> {
    if (this.dependencies.store.getState().session.userId === null) return this.end();
    this.activate(null);
    // Each request tries again.
    await this.loadToken().catch(() => null);
  }

  async begin(token: string, userId: string): Promise<void> {
    const { store, persistor, tokenStorage } = this.dependencies;
    await tokenStorage.setToken(token);
    this.activate(token);
    store.dispatch(signedIn({ userId }));
    await persistor.flush();
  }

  async replaceToken(token: string): Promise<void> {
    this.token = token;
    await this.dependencies.tokenStorage.setToken(token);
  }

  async end(): Promise<void> {
    const { store, persistor, queryClient, tokenStorage, sharing } = this.dependencies;
    this.token = null;
    this.abortController.abort();
    for (const partition of PRIVATE_PARTITIONS) {
      queryClient.removeQueries({ queryKey: [partition] });
    }
    store.dispatch(signedOut());
    // If a deletion fails, the next start tries again. The token is unused without a user id.
    await Promise.allSettled([
      tokenStorage.deleteToken(),
      sharing.deleteSharedFiles(),
      persistor.flush(),
    ]);
  }

  private activate(token: string | null): void {
    this.token = token;
    this.abortController = new AbortController();
  }
}
