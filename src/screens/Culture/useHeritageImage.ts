import { useEffect, useState } from 'react';
import { Image } from 'react-native';

import { selectOnline } from '../../store/device';
import { useAppSelector } from '../../store/hooks';
import { publicApi } from '../../utils/api/publicApi';
import type { HeritageImage } from '../../utils/contract/content';

export type LoadedImage = HeritageImage & { aspectRatio: number };

async function load(cultureId: string): Promise<LoadedImage | undefined> {
  const { image } = await publicApi.heritage(cultureId);
  if (!image) return undefined;
  const aspectRatio = await new Promise<number>((resolve, reject) =>
    Image.getSize(image.imageUrl, (width, height) => resolve(width / height), reject),
  );
  return aspectRatio > 0 ? { ...image, aspectRatio } : undefined;
}

/** An item's picture, once it has really loaded. Whatever goes wrong, there is simply none. */
export function useHeritageImage(cultureId: string): LoadedImage | undefined {
  const [image, setImage] = useState<LoadedImage>();
  const isWanted = useAppSelector(selectOnline) && !image;
  useEffect(() => {
    if (isWanted) load(cultureId).then(setImage, () => undefined);
  }, [cultureId, isWanted]);
  return image;
}
