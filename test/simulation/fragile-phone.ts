import { Refusal } from '../../domain/refusal';
import { memoryServices } from '../support/device';

/** A call with several keys promises no order, and is not atomic. */
const inAnyOrder = (list) => (list.length % 2 ? list : [...list].reverse());

/** A phone's storage that can fill up, and whose app can be killed between any two writes. */
export function fragilePhone(serverUrl: string) {
  const sound = memoryServices(serverUrl);
  const phone = {
    full: false,
    dead: false,
    /** The app dies just after this many more writes. */
    writesLeft: Infinity,
    services: {
      ...sound,
      storage: {
        ...sound.storage,
        async write(entries) {
          for (const entry of inAnyOrder(entries)) await step(() => sound.storage.write([entry]), true);
        },
        async remove(keys) {
          for (const key of inAnyOrder(keys)) await step(() => sound.storage.remove([key]));
        },
      },
      secrets: { ...sound.secrets, write: (key, value) => step(() => sound.secrets.write(key, value), true) },
      files: { ...sound.files, write: (name, bytes) => step(() => sound.files.write(name, bytes), true) },
    },
  };

  async function step(write: () => Promise<void>, needsSpace = false) {
    if (!phone.dead && needsSpace && phone.full) throw new Refusal('storage_failed', 'No space left on device');
    if (!phone.dead) await write();
    phone.dead ||= --phone.writesLeft <= 0;
    if (phone.dead) throw new Refusal('storage_failed', 'The app was killed');
  }
  return phone;
}
