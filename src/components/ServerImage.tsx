import { useQuery } from '@tanstack/react-query';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useTranslation } from 'react-i18next';
import { Image } from 'react-native';

import { useServices } from '../hooks/services';
import { Banner } from './Banner';
import { SkeletonBlock } from './Skeleton';

function measureAspectRatio(uri: string): Promise<number> {
  return new Promise((resolve, reject) => {
    Image.getSize(uri, (width, height) => resolve(width / height), reject);
  });
}

/** An image that staff uploaded. It is never cropped, because it may be a flyer with text. */
export function ServerImage({ imageId, label }: { imageId: string; label: string }) {
  const { t } = useTranslation('notices');
  const uri = `${useServices().device.serverUrl}/images/${imageId}`;
  const query = useQuery({
    queryKey: ['images', imageId],
    queryFn: () => measureAspectRatio(uri),
    staleTime: Infinity,
    meta: { persist: false },
  });

  if (query.data !== undefined) {
    return (
      <Image
        accessible
        role="img"
        aria-label={label}
        source={{ uri }}
        className="w-full rounded-control"
        style={{ aspectRatio: query.data }}
      />
    );
  }
  return query.isError ? (
    <Banner icon={ImageOff} tone="primary" message={t('imageFailed')} onPress={query.refetch} />
  ) : (
    <SkeletonBlock className="h-48" />
  );
}
