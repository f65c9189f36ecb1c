import { useTranslation } from 'react-i18next';
import { MAX_PHOTOS } from '../../../domain/records/job';
import { Button } from '../../components/Button';
import { Row } from '../../components/Layout';
import { flash } from '../../components/prompts';
import { useSession } from '../../hooks/useSession';
import { PhotoGrid } from './PhotoGrid';
import { pickPhotos } from './pickPhotos';

interface Props {
  value: string[];
  onChange(photoKeys: string[]): void;
  /** Photos are being shrunk and stored. The form must not be saved without them. */
  adding: boolean;
  onAdding(adding: boolean): void;
}

export function PhotoInput({ value, onChange, adding, onAdding }: Props) {
  const { t } = useTranslation();
  const { media } = useSession();
  const room = MAX_PHOTOS - value.length;

  async function add(source: 'camera' | 'library') {
    onAdding(true);
    try {
      const photos = await pickPhotos(source);
      if (photos.length > room) flash(t('scouting.tooManyPhotos', { limit: MAX_PHOTOS }), 'warning');
      onChange([...value, ...(await Promise.all(photos.slice(0, room).map((photo) => media.add(photo))))]);
    } finally {
      onAdding(false);
    }
  }

  const shared = { fill: true, look: 'pale', disabled: adding || room <= 0 } as const;
  return (
    <>
      <PhotoGrid photoKeys={value} onRemove={(fileKey) => onChange(value.filter((other) => other !== fileKey))} />
      <Row wrap>
        <Button {...shared} icon="camera-outline" label={t('scouting.camera')} onPress={() => add('camera')} />
        <Button {...shared} icon="images-outline" label={t('scouting.gallery')} onPress={() => add('library')} />
      </Row>
    </>
  );
}
