import { useEffect, useRef, useState } from 'react';
import type { LayerChoice, LayerPreview, MadeLayer } from '../../../../domain/layers/import';
import { pickFile } from '../../../hooks/pickFile';
import { useFarm } from '../../../hooks/useFarm';
import { useSession } from '../../../hooks/useSession';
import { TRANSFER_MS } from '../../../http/client';
import { explain, explainProblem } from '../../../i18n/explain';

const POLL_MS = 500;

export interface Work {
  step: 'uploading' | 'reading' | 'mapping';
  fraction: number;
}

export type ChosenFile = LayerPreview & { fileName: string };

/** The two steps of an import that need the server. Leaving the screen abandons whichever is under way. */
export function useLayerImport() {
  const { api } = useSession();
  const route = `/farms/${useFarm().farm.id}/imports/layer`;
  const [file, setFile] = useState<ChosenFile>();
  const [work, setWork] = useState<Work>();
  const [failure, setFailure] = useState<string>();
  const underWay = useRef<AbortController>(null);
  useEffect(() => () => underWay.current?.abort(), []);

  async function attempt<T>(step: Work['step'], request: (signal: AbortSignal) => Promise<T>) {
    const { signal } = (underWay.current = new AbortController());
    setFailure(undefined);
    setWork({ step, fraction: 0 });
    const result = await request(signal).catch((error) => void (signal.aborted || setFailure(explain(error))));
    setWork(undefined);
    return result;
  }

  const advance = (next: Work) => setWork((current) => current && next);

  async function choose() {
    const picked = await pickFile();
    if (!picked) return;
    const onUploadProgress = ({ progress = 0 }) =>
      advance({ step: progress < 1 ? 'uploading' : 'reading', fraction: progress });
    const preview = await attempt('uploading', (signal) =>
      api.upload<LayerPreview>(route, picked, {}, { signal, onUploadProgress }),
    );
    if (preview?.problem) setFailure(explainProblem(preview.problem));
    else if (preview) setFile({ ...preview, fileName: picked.name });
  }

  async function make(choice: LayerChoice) {
    const url = `${route}/${file?.importId}`;
    const poll = setInterval(() => {
      // A poll that fails only leaves the bar where it is.
      api.get<{ percentDone: number }>(url).then(
        ({ percentDone }) => advance({ step: 'mapping', fraction: percentDone / 100 }),
        () => {},
      );
    }, POLL_MS);
    const made = await attempt('mapping', (signal) =>
      api.request<{ layers: MadeLayer[] }>({
        url: `${url}/layers`,
        method: 'POST',
        data: choice,
        timeout: TRANSFER_MS,
        signal,
      }),
    );
    clearInterval(poll);
    return made?.layers;
  }

  return { file, work, failure, choose, make, cancel: () => underWay.current?.abort() };
}

export type LayerImport = ReturnType<typeof useLayerImport>;
