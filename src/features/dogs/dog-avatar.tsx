import { Image } from 'expo-image';
import type { ReactElement } from 'react';

import { useDogPhoto, type Dog } from '@/core/sync';
import { DogPortrait, type DogPortraitProps } from '@/ui';

export interface DogAvatarProps extends Omit<DogPortraitProps, 'seed'> {
  dog: Dog;
}

/** The dog's photo, or its drawn portrait. It is decorative: put the name beside it or on its control. */
export function DogAvatar({ dog, ...props }: DogAvatarProps): ReactElement {
  return <DogImage {...props} seed={dog.id} uri={useDogPhoto(dog)?.uri} />;
}

export function DogImage({
  uri,
  seed,
  size,
  radius = size / 2,
}: DogPortraitProps & { uri?: string }): ReactElement {
  if (uri === undefined) {
    return <DogPortrait seed={seed} size={size} radius={radius} />;
  }
  return (
    <Image
      source={{ uri }}
      accessibilityLabel=""
      recyclingKey={seed}
      style={{ width: size, height: size, borderRadius: radius }}
    />
  );
}
