import type { QueryClient } from '@tanstack/react-query';
import type { Persistor } from 'redux-persist';

import type { TokenStorage } from './types';
import type { AppStore } from '../store';
import { PRIVATE_PARTITIONS } from '../store/offlineCache';
import { signedIn, signedOut } from '../store/session';

interface SessionDependencies {
  store: AppStore;
  persistor: Persistor;
  queryClient: QueryClient;
  tokenStorage: TokenStorage;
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

  /** A session needs both halves: the iOS keychain keeps the token across a reinstall. */
  async restore(): Promise<void> {
    const { store, tokenStorage } = this.dependencies;
    const token = store.getState().session.userId ? await tokenStorage.getToken() : null;
    if (token) this.activate(token);
    else await this.end();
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
    const { store, persistor, queryClient, tokenStorage } = this.dependencies;
    this.token = null;
    this.abortController.abort();
    for (const partition of PRIVATE_PARTITIONS) {
      queryClient.removeQueries({ queryKey: [partition] });
    }
    store.dispatch(signedOut());
    await Promise.all([tokenStorage.deleteToken(), persistor.flush()]);
  }

  private activate(token: string): void {
    this.token = token;
    this.abortController = new AbortController();
  }
}
