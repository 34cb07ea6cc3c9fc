import { Image } from 'expo-image';
import { FilePdfIcon } from 'phosphor-react-native/src/icons/FilePdf';
import { ImageIcon } from 'phosphor-react-native/src/icons/Image';
import type { ReactElement } from 'react';

import { createStyles, IconTile, radii } from '@/ui';

import { isPdf } from './documents';

const TILE_SIZE = 52;

/** A photo's thumbnail, or the icon of the file type while there is none. */
export function FileTile({ mime, uri }: { mime: string; uri: string | undefined }): ReactElement {
  const styles = useStyles();
  if (isPdf(mime) || uri === undefined) {
    return <IconTile icon={isPdf(mime) ? FilePdfIcon : ImageIcon} tone="appointment" size={TILE_SIZE} />;
  }
  return (
    <Image
      source={{ uri }}
      accessibilityLabel=""
      recyclingKey={uri}
      contentPosition="top"
      style={styles.thumbnail}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  thumbnail: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: colors.border,
  },
}));
