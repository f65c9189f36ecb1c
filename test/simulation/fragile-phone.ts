import { Refusal } from '../../domain/refusal';
import { memoryServices } from '../support/device';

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
        write: (key, value) => step(() => sound.storage.write(key, value), true),
        async remove(keys) {
          // No order is promised, and none is atomic.
          for (const key of keys.length % 2 ? keys : [...keys].reverse()) await step(() => sound.storage.remove([key]));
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
