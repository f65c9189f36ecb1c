import { useCallback } from 'react';
import { useStore } from 'zustand';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { flash } from '../../../components/prompts';
import { useFarm } from '../../../hooks/useFarm';
import { useFormat } from '../../../hooks/useFormat';
import { useSession } from '../../../hooks/useSession';
import { explain } from '../../../i18n/explain';
import type { FarmView } from '../../../store/farm-view';
import type { Shelf } from '../../../store/shelf';

/** A form as it was last typed, with the route that opens it again. */
interface UnfinishedForm {
  route: { name: string; params?: object };
  label: string;
  values: unknown;
}

/** Undefined until they have been read from the device. */
type Forms = Record<string, UnfinishedForm> | undefined;

const stores = new WeakMap<FarmView, Map<string, StoreApi<Forms>>>();

const report = (error: unknown) => flash(explain(error), 'error');

function storeFor(view: FarmView, shelf: Shelf, name: string) {
  const byName = stores.get(view) ?? new Map<string, StoreApi<Forms>>();
  const known = byName.get(name);
  if (known) return known;
  const store = createStore<Forms>(() => undefined);
  stores.set(view, byName.set(name, store));
  void shelf
    .recall<Forms>(name)
    .catch(report)
    .then((forms) => store.setState(forms ?? {}, true));
  return store;
}

/** The open farm's forms that were neither saved nor discarded, because the app was closed on them. */
export function useUnfinishedForms() {
  const { shelf } = useSession().workspace;
  const { view } = useFarm();
  const { locale, unitSystem } = useFormat();
  // A typed "10" would mean another amount under other units, so each setting has its own forms.
  const name = `farm/${view.farmId}/unfinished/${locale}-${unitSystem}`;
  const store = storeFor(view, shelf, name);

  const keep = useCallback(
    (key: string, form: UnfinishedForm | null) => {
      const { [key]: before, ...others } = store.getState() ?? {};
      if (!before && !form) return;
      const forms = form ? { ...others, [key]: form } : others;
      store.setState(forms, true);
      shelf.keep(name, forms).catch(report);
    },
    [store, shelf, name],
  );
  return { forms: useStore(store), keep };
}
