import { Refusal } from '../../../domain/refusal';

/** Why a file is not sent. None is a 401, which would mean the user's own session. */
// prettier-ignore
export const problems = {
  off: () => new Refusal('machinery_off', 'This server is not set up to send to machines. Use a flash drive, or ask its administrator.', undefined, 409),
  unlinked: () => new Refusal('machinery_unlinked', 'No John Deere account is linked to this farm.', undefined, 409),
  lapsed: () => new Refusal('machinery_lapsed', 'The link to the John Deere account has lapsed. Link it again.', undefined, 409),
  denied: () => new Refusal('machinery_denied', 'The John Deere organisation has not allowed this. Check its connection to Fieldfare.', undefined, 409),
  refused: () => new Refusal('machinery_refused', 'John Deere Operations Center did not accept the request.', undefined, 409),
  unavailable: () => new Refusal('machinery_unavailable', 'John Deere Operations Center is not answering. Try again in a few minutes.', undefined, 502),
  unexpected: () => new Refusal('machinery_unexpected', 'John Deere Operations Center gave an answer that cannot be used.', undefined, 502),
  unknownMachine: () => new Refusal('machine_unknown', 'Choose one of the linked account’s machines.'),
  rejected: () => new Refusal('machine_rejected', 'The file was turned down on the machine’s display.', undefined, 409),
  cancelledJob: () => new Refusal('send_job_cancelled', 'This job is cancelled, so its files are not sent.', undefined, 409),
};
