import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { accountApi } from 'src/account/api';
import {
  PhotoNote,
  PhotoTile,
  type ShownPhoto,
  Spinner,
} from 'src/components/common';
import { useAction, useOnline } from 'src/hooks';
import { fetchPhoto } from 'src/networking';

interface SentPhotoProps {
  path: string;
  number: number;
  onView(photo: ShownPhoto): void;
}

const SentPhoto = ({ path, number, onView }: SentPhotoProps) => {
  const { t } = useTranslation();
  const online = useOnline();
  const [uri, setUri] = useState<string | null>(null);
  const load = useAction(async () =>
    setUri(await fetchPhoto(accountApi, path)),
  );
  const loadIfMissing = useEffectEvent(() => uri ?? load.run());
  useEffect(() => {
    if (online) void loadIfMissing();
  }, [online]);

  if (uri) {
    const title = t('complaints.photos.numbered', { number });
    return (
      <PhotoTile
        uri={uri}
        label={t('complaints.photos.view', { number })}
        onPress={() => onView({ uri, title })}
      />
    );
  }
  return (
    <PhotoTile
      uri={null}
      label={t('complaints.photos.load', { number })}
      onPress={load.run}>
      {load.busy ? (
        <Spinner />
      ) : (
        <PhotoNote icon={online ? 'refresh' : 'offline'} ink="soft">
          {t(
            online
              ? 'complaints.photos.retryShort'
              : 'complaints.photos.offline',
          )}
        </PhotoNote>
      )}
    </PhotoTile>
  );
};

export default SentPhoto;
