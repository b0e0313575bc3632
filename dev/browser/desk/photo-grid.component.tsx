import type { DispatchPhoto } from '@vanround/contract/dispatch';
import { useState } from 'react';
import { formatIdentifier } from '../ui/format.util';
import { Icon, type IconName } from '../ui/icon.component';

function PhotoPlaceholder({ icon, label }: { icon: IconName; label: string }) {
  return (
    <span className="photo placeholder">
      <Icon name={icon} />
      {label}
    </span>
  );
}

function UploadedPhoto({ url, angle, qualityVerdict }: DispatchPhoto) {
  // Every response signs a new URL, which would download the image again.
  const [thumbnailUrl, setThumbnailUrl] = useState<string | null>(url);
  if (!thumbnailUrl) {
    return <PhotoPlaceholder icon="alert-circle-outline" label="No file" />;
  }
  const caption = qualityVerdict === 'pass' ? angle : qualityVerdict;
  return (
    <a className="photo" href={url} target="_blank" rel="noreferrer">
      <img
        src={thumbnailUrl}
        alt="Photo"
        onError={() => setThumbnailUrl(null)}
      />
      {caption && <span>{formatIdentifier(caption)}</span>}
    </a>
  );
}

export function PhotoTile({
  photo,
}: {
  photo: DispatchPhoto | null | undefined;
}) {
  return photo ? (
    <UploadedPhoto {...photo} />
  ) : (
    <PhotoPlaceholder icon="cloud-upload-outline" label="To come" />
  );
}

export function PhotoGrid({
  photoIds,
  photos,
}: {
  photoIds: string[];
  photos: DispatchPhoto[];
}) {
  return (
    <div className="photo-grid">
      {photoIds.map(photoId => (
        <PhotoTile
          key={photoId}
          photo={photos.find(({ id }) => id === photoId)}
        />
      ))}
    </div>
  );
}
