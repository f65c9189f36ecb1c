import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Blank } from '../../src/components/Blank';
import { Button } from '../../src/components/Button';

const NAME = 'fieldfare-store';
/** Long enough for a page that is reloading to let go of the lock. */
const GRACE_MS = 400;

const channel = new BroadcastChannel(NAME);

/** Resolves once this tab holds the store, which it then does until it closes or another tab asks for it. */
const turn = new Promise<void>((resolve) => {
  // Browsers have no locks on plain HTTP, which only development on a LAN uses.
  if (!window.isSecureContext) return resolve();
  void navigator.locks.request(NAME, () => {
    channel.onmessage = () => window.location.reload();
    resolve();
    return new Promise(() => {});
  });
});

/** Lets one tab at a time run the app, since each keeps its own picture of the store in memory. */
export function OneTab({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const [state, setState] = useState<'asking' | 'elsewhere' | 'here'>('asking');
  useEffect(() => {
    const timer = setTimeout(() => setState('elsewhere'), GRACE_MS);
    void turn.then(() => {
      clearTimeout(timer);
      setState('here');
    });
  }, []);

  if (state === 'asking') return null;
  if (state === 'here') return children;
  return (
    <Blank icon="browsers-outline" title={t('common.otherTabTitle')} text={t('common.otherTabText')}>
      <Button label={t('common.useHere')} onPress={() => channel.postMessage('hand over')} />
    </Blank>
  );
}
