import { useCallback, useEffect, useMemo, useState } from 'react';
import { decodeLayer, type LayerData } from '../../../domain/layers/file';
import type { Layer } from '../../../domain/records';
import { useOnline } from '../../hooks/useOnline';
import { useSession } from '../../hooks/useSession';
import type { MediaStore } from '../../store/media';

interface LayerFiles {
  /** Undefined where only the picture was opened. */
  data: LayerData | undefined;
  imageUri: string | null;
}

/** A saved layer, or one that an import has made and the user has yet to accept. */
export type DrawnLayer = Pick<Layer, 'fileKey' | 'imageKey' | 'imageBounds' | 'crop'>;

export type OpenLayer = LayerFiles & { layer: DrawnLayer };

type Loads = Map<string, PromiseSettledResult<LayerFiles> | undefined>;

const keyOf = ({ fileKey, imageKey }: DrawnLayer, picturesOnly: boolean) =>
  `${picturesOnly && imageKey ? '' : fileKey}/${imageKey ?? ''}`;

async function load(media: MediaStore, key: string): Promise<LayerFiles> {
  const [fileKey = '', imageKey] = key.split('/');
  const [bytes, imageUri] = await Promise.all([
    fileKey ? media.bytes(fileKey) : undefined,
    imageKey ? media.fetch(imageKey) : null,
  ]);
  return { data: bytes && decodeLayer(bytes), imageUri };
}

/** Opens layers' files from the device, downloading any that are missing. It tries again when the signal returns. */
export function useOpenLayers(layers: readonly DrawnLayer[]) {
  const { media } = useSession();
  const online = useOnline();
  const [loads, setLoads] = useState<Loads>(new Map());
  const [attempt, setAttempt] = useState(0);
  // A whole farm's grids would fill a phone's memory, and the map needs only their pictures.
  const picturesOnly = layers.filter(({ imageKey }) => imageKey).length > 1;
  const wanted = layers.map((layer) => keyOf(layer, picturesOnly)).join(' ');

  useEffect(() => {
    if (!wanted) return undefined;
    let current = true;
    const keys = wanted.split(' ');
    void Promise.allSettled(keys.map((key) => load(media, key))).then((settled) => {
      if (current) setLoads(new Map(keys.map((key, index) => [key, settled[index]])));
    });
    return () => void (current = false);
  }, [media, wanted, online, attempt]);

  const retry = useCallback(() => {
    setLoads(new Map());
    setAttempt((count) => count + 1);
  }, []);

  return useMemo(() => {
    const open: OpenLayer[] = [];
    let error: unknown;
    let loading = false;
    for (const layer of layers) {
      const result = loads.get(keyOf(layer, picturesOnly));
      if (!result) loading = true;
      else if (result.status === 'rejected') error = result.reason;
      else open.push({ layer, ...result.value });
    }
    return { open, loading, error, retry };
  }, [layers, picturesOnly, loads, retry]);
}

/** One layer's grid or samples. `data` is undefined while it loads and after an `error`. */
export function useLayerData(layer: Layer | undefined) {
  const state = useOpenLayers(useMemo(() => (layer ? [layer] : []), [layer]));
  return { ...state, data: state.open[0]?.data };
}
