import { useState } from 'react';
import { Image, ScrollView, StyleSheet } from 'react-native';
import type { FileViewProps } from '../../services/viewer';

export function PictureView({ uri, label, zoom, onError }: FileViewProps) {
  const [frame, setFrame] = useState({ width: 0, height: 0 });
  return (
    <ScrollView tabIndex={0} style={StyleSheet.absoluteFill} onLayout={(event) => setFrame(event.nativeEvent.layout)}>
      <ScrollView tabIndex={0} horizontal>
        <Image
          source={{ uri }}
          alt={label}
          aria-label={label}
          resizeMode="contain"
          onError={onError}
          style={{ width: frame.width * zoom, height: frame.height * zoom }}
        />
      </ScrollView>
    </ScrollView>
  );
}
