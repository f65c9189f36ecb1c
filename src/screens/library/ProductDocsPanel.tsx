import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { sheetKinds, type SheetKind } from '../../../domain/library';
import { isPdf, PDF } from '../../../domain/media';
import type { Product } from '../../../domain/records';
import { Refusal } from '../../../domain/refusal';
import { IconButton } from '../../components/Button';
import { ListRow } from '../../components/ListCard';
import { Panel } from '../../components/Panel';
import { pickFile } from '../../hooks/pickFile';
import { useServices } from '../../hooks/useServices';
import { useSession } from '../../hooks/useSession';
import { colours } from '../../theme';
import { sheetIcons } from './ProductDocButtons';

type SheetKeys = Pick<Product, 'labelDocKey' | 'sdsDocKey'>;

/** The part of a product's form that attaches its label and safety data sheet. */
export function ProductDocsPanel({ value, onChange }: { value: SheetKeys; onChange(value: SheetKeys): void }) {
  const { t } = useTranslation();
  const { files } = useServices();
  const { media } = useSession();
  const [fileNames, setFileNames] = useState<Record<string, string>>({});
  const set = (kind: SheetKind, fileKey: string | null) =>
    onChange({ labelDocKey: value.labelDocKey, sdsDocKey: value.sdsDocKey, [`${kind}DocKey`]: fileKey });

  async function attach(kind: SheetKind) {
    const file = await pickFile(PDF);
    if (!file) return;
    if (!isPdf(await files.bytesAt(file.uri)))
      throw new Refusal('not_a_pdf', `${file.name} is not a PDF. Choose a PDF file.`, { name: file.name });
    const fileKey = await media.add({ ...file, mimeType: PDF });
    setFileNames((names) => ({ ...names, [fileKey]: file.name }));
    set(kind, fileKey);
  }

  return (
    <Panel title={t('library.attach.title')} icon="library-outline" hint={t('library.attach.hint')}>
      {sheetKinds.map((kind) => {
        const fileKey = value[`${kind}DocKey`];
        return (
          <ListRow
            key={kind}
            icon={sheetIcons[kind]}
            tone={fileKey ? 'primary' : 'neutral'}
            title={t(`library.sheets.${kind}`)}
            subtitle={fileKey ? (fileNames[fileKey] ?? t('library.attach.attached')) : t('library.attach.none')}
            aside={
              <>
                <IconButton
                  icon={fileKey ? 'swap-horizontal-outline' : 'attach-outline'}
                  label={t(`library.attach.${fileKey ? 'replace' : 'add'}.${kind}`)}
                  onPress={() => attach(kind)}
                />
                {!!fileKey && (
                  <IconButton
                    icon="trash-outline"
                    colour={colours.error}
                    label={t(`library.attach.remove.${kind}`)}
                    onPress={() => set(kind, null)}
                  />
                )}
              </>
            }
          />
        );
      })}
    </Panel>
  );
}
