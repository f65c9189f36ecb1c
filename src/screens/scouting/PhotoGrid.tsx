import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, IconButton } from '../../components/Button';
import { Row } from '../../components/Layout';
import { Sheet } from '../../components/Sheet';
import { Tappable } from '../../components/Tappable';
import { useServices } from '../../hooks/useServices';
import { useSession } from '../../hooks/useSession';
import { radii } from '../../theme';
import { Photo } from './Photo';

interface Props {
  photoKeys: string[];
  /** In a form, an open photo can be removed. Elsewhere it can be shared. */
  onRemove?(fileKey: string): void;
}

/** Thumbnails that open at full size. */
export function PhotoGrid({ photoKeys, onRemove }: Props) {
  const { t } = useTranslation();
  const { media } = useSession();
  const { files } = useServices();
  const [index, setIndex] = useState(-1);
  const open = photoKeys[index];
  const total = photoKeys.length;
  const nameOf = (place: number) => t('scouting.photoOf', { number: place + 1, total });
  const close = () => setIndex(-1);
  if (!total) return null;

  const share = async (fileKey: string) => files.share(`${fileKey}.jpg`, await media.bytes(fileKey), 'image/jpeg');
  function remove(fileKey: string) {
    close();
    onRemove?.(fileKey);
  }

  return (
    <Row wrap>
      {photoKeys.map((fileKey, place) => (
        <Tappable key={fileKey} aria-label={nameOf(place)} onPress={() => setIndex(place)} style={styles.thumbnail}>
          <Photo fileKey={fileKey} />
        </Tappable>
      ))}
      {!!open && (
        <Sheet
          tall
          title={nameOf(index)}
          onClose={close}
          footer={
            <>
              <IconButton
                icon="chevron-back"
                label={t('scouting.previousPhoto')}
                disabled={index === 0}
                onPress={() => setIndex(index - 1)}
              />
              {onRemove ? (
                <Button fill look="paleDanger" label={t('common.remove')} onPress={() => remove(open)} />
              ) : (
                <Button fill look="pale" icon="share-outline" label={t('common.share')} onPress={() => share(open)} />
              )}
              <IconButton
                icon="chevron-forward"
                label={t('scouting.nextPhoto')}
                disabled={index === total - 1}
                onPress={() => setIndex(index + 1)}
              />
            </>
          }
        >
          <Photo whole fileKey={open} />
        </Sheet>
      )}
    </Row>
  );
}

const THUMBNAIL = 92;

const styles = StyleSheet.create({
  thumbnail: { width: THUMBNAIL, height: THUMBNAIL, borderRadius: radii.md, overflow: 'hidden' },
});
