import { Image, type ImageProps } from 'react-native';
import { getPhotoPath } from '../../../core/storage/photo-path';
import { useDriverContext } from '../../sync/context/driver.context';

export function DraftPhotoImage({
  photoId,
  ...imageProps
}: { photoId: string } & Omit<ImageProps, 'source'>) {
  const { devices, driverId } = useDriverContext();
  const uri = devices.files.getFileUri(getPhotoPath(driverId, photoId));
  // Without `resize`, Android decodes each thumbnail at full size.
  return <Image source={{ uri }} resizeMethod="resize" {...imageProps} />;
}
