import { useRef, useState } from 'react';
import type { ProductImportOptions, ProductPreview } from '../../../../domain/products/import';
import { Refusal } from '../../../../domain/refusal';
import { pickFile } from '../../../hooks/pickFile';
import { useFarm } from '../../../hooks/useFarm';
import { useSession } from '../../../hooks/useSession';
import { explain } from '../../../i18n/explain';
import type { LocalFile } from '../../../services/device';

export interface ProductFile {
  file: LocalFile;
  options: ProductImportOptions;
  preview: ProductPreview;
}

/** A chosen file and the server's reading of it. Changing the options reads it again. */
export function useProductFile() {
  const { api } = useSession();
  const { farm } = useFarm();
  const [state, setState] = useState<{ read?: ProductFile; busy?: boolean; error?: string }>({});
  const latest = useRef(0);

  async function load(file: LocalFile, options: ProductImportOptions): Promise<void> {
    const turn = ++latest.current;
    const { columns, unit } = options;
    const fields = { ...(columns && { columns: columns.join() }), ...(unit && { unit }) };
    setState(({ read }) => ({ read, busy: true }));
    try {
      const preview = await api.upload<ProductPreview>(`/farms/${farm.id}/imports/products`, file, fields);
      if (turn === latest.current) setState({ read: { file, options, preview } });
    } catch (error) {
      // The headings were not understood, so ask for the bare columns and let the user match them.
      if (error instanceof Refusal && error.code === 'products_no_names') return load(file, { columns: [] });
      if (turn === latest.current) setState(({ read }) => ({ read, error: explain(error) }));
    }
  }

  return {
    ...state,
    async choose() {
      const file = await pickFile();
      if (!file) return;
      setState({});
      await load(file, {});
    },
    change: (options: ProductImportOptions) =>
      state.read && load(state.read.file, { ...state.read.options, ...options }),
  };
}
