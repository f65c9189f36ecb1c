// What the backend's live socket and the devices agree on.

/** The close code for a token that is missing, expired or revoked. */
export const UNAUTHORIZED = 4401;

/** Sent this often, because a device cannot see the protocol's own pings. It also keeps proxies from hanging up. */
export const HEARTBEAT = '{"alive":true}';
export const HEARTBEAT_MS = 20_000;
