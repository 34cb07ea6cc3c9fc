import { Image } from 'expo-image';
import { ImageIcon } from 'phosphor-react-native/src/icons/Image';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyles, IconTile, radii } from '@/ui';

import { isPdf } from './documents';
import { PdfDrawing } from './pdf-drawing';

const TILE_SIZE = 52;

/** A photo's thumbnail, an icon while it is missing, or a drawn page for a PDF. */
export function FileTile({ mime, uri }: { mime: string; uri: string | undefined }): ReactElement {
  const styles = useStyles();
  if (isPdf(mime)) {
    return (
      <View style={[styles.tile, styles.pdf]}>
        <PdfDrawing size={TILE_SIZE * 0.8} />
      </View>
    );
  }
  if (uri === undefined) {
    return <IconTile icon={ImageIcon} tone="appointment" size={TILE_SIZE} />;
  }
  return (
    <Image
      source={{ uri }}
      accessibilityLabel=""
      recyclingKey={uri}
      contentPosition="top"
      style={[styles.tile, styles.thumbnail]}
    />
  );
}

const useStyles = createStyles(({ colors, tones }) => ({
  tile: { width: TILE_SIZE, height: TILE_SIZE, borderRadius: radii.button },
  pdf: { alignItems: 'center', justifyContent: 'center', backgroundColor: tones.appointment.soft },
  thumbnail: { borderWidth: 1, borderColor: colors.border },
}));
