import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Image, StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { useSession } from '../../hooks/useSession';
import { colours, space, tones } from '../../theme';

/** A colleague's photo arrives after its record, so a miss is tried again, less and less often. */
const FIRST_RETRY_MS = 1000;
const LAST_RETRY_MS = 15_000;

function usePhotoUri(fileKey: string) {
  const { media } = useSession();
  const [found, setFound] = useState<{ fileKey: string; uri: string | null }>();
  useEffect(() => {
    let shown = true;
    let timer: ReturnType<typeof setTimeout> | undefined;
    async function load(wait: number) {
      const uri = await media.fetch(fileKey).catch(() => null);
      if (!shown) return;
      setFound({ fileKey, uri });
      if (!uri) timer = setTimeout(() => load(Math.min(wait * 2, LAST_RETRY_MS)), wait);
    }
    void load(FIRST_RETRY_MS);
    return () => {
      shown = false;
      clearTimeout(timer);
    };
  }, [media, fileKey]);
  return found?.fileKey === fileKey ? found.uri : undefined;
}

/** A stored photo that fills its parent: cropped as a thumbnail, or `whole`. */
export function Photo({ fileKey, whole }: { fileKey: string; whole?: boolean }) {
  const { t } = useTranslation();
  const uri = usePhotoUri(fileKey);
  if (uri) return <Image source={{ uri }} resizeMode={whole ? 'contain' : 'cover'} style={styles.frame} />;
  return (
    <View style={[styles.frame, styles.absent]}>
      {uri === undefined ? <ActivityIndicator aria-hidden color={colours.primary} /> : <Icon name="cloud-outline" />}
      {whole && uri === null && (
        <Text colour="soft" centred>
          {t('scouting.photoMissing')}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, backgroundColor: tones.neutral.tint },
  absent: { alignItems: 'center', justifyContent: 'center', gap: space.sm, padding: space.lg },
});
