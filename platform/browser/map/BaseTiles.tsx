import * as L from 'leaflet';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from '../../../src/components/Text';
import { useOnline } from '../../../src/hooks/useOnline';
import { useServices } from '../../../src/hooks/useServices';
import { callServer } from '../../../src/http/client';
import { mapColours } from '../../../src/screens/map/map-theme';
import { space } from '../../../src/theme';

interface TileSource {
  url: string;
  attribution: string;
}

let known: TileSource | undefined;

/** The base map that the server's settings name, if they name one. */
export function BaseTiles({ map, creditInset }: { map: L.Map; creditInset: number }) {
  const { serverUrl } = useServices();
  const online = useOnline();
  const [source, setSource] = useState(known);

  useEffect(() => {
    if (source || !online) return;
    callServer<TileSource>(serverUrl, { url: '/map/tiles' }).then(
      (answer) => setSource((known = answer)),
      // The map is whole without tiles, and asks again on reconnecting.
      () => {},
    );
  }, [serverUrl, online, source]);

  useEffect(() => {
    if (!source?.url) return;
    const options = { maxNativeZoom: 19, maxZoom: map.getMaxZoom(), zIndex: 2, referrerPolicy: 'origin' } as const;
    const tiles = L.tileLayer(source.url, options).addTo(map);
    return () => void tiles.remove();
  }, [map, source]);

  if (!source?.url || !source.attribution) return null;
  return (
    <Text kind="tiny" colour="soft" style={[styles.credit, { bottom: creditInset }]}>
      {source.attribution}
    </Text>
  );
}

const styles = StyleSheet.create({
  credit: { position: 'absolute', right: 0, paddingHorizontal: space.xs, backgroundColor: mapColours.plate },
});
