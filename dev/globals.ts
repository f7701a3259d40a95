import type { FakePushGateway } from './fakes/push';

export type SharedContent =
  { type: 'text'; text: string } | { type: 'pdf'; html: string; fileName: string };

/** For end-to-end tests and the debugger's console. */
declare global {
  var devPush: FakePushGateway;
  /** Browser only, as is `devInstalls`. */
  var devShares: SharedContent[];
  /** The QR payloads that were passed to the eSIM installer. */
  var devInstalls: string[];
}
