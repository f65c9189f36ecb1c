import { useEffect, useReducer, useState } from 'react';
import { decodeRateMap, type RateMap } from '../../../domain/prescriptions/rate-map';
import { useOnline } from '../../hooks/useOnline';
import { useSession } from '../../hooks/useSession';

/** Opens a rate map from the device, downloading it if need be. It tries again when the signal returns. */
export function useRateMap(mapKey: string | null): { map?: RateMap; error?: unknown; retry(): void } {
  const { media } = useSession();
  const online = useOnline();
  const [attempts, retry] = useReducer((count: number) => count + 1, 0);
  const [result, setResult] = useState<{ mapKey: string; map?: RateMap; error?: unknown }>();
  const own = result?.mapKey === mapKey ? result : undefined;
  const isOpen = !!own?.map;

  useEffect(() => {
    if (!mapKey || isOpen) return undefined;
    let current = true;
    media
      .bytes(mapKey)
      .then((bytes) => current && setResult({ mapKey, map: decodeRateMap(bytes) }))
      .catch((error: unknown) => current && setResult({ mapKey, error }));
    return () => void (current = false);
  }, [media, mapKey, isOpen, online, attempts]);

  return { ...own, retry };
}
