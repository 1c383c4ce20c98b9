import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { usePhotoUploads } from '@/api/photos';
import type { GameDetail } from '@/api/types';
import { Button } from '@/components/Button';
import { ListCard } from '@/components/ListCard';
import { Section } from '@/components/Section';
import { useServices } from '@/context/ServicesContext';
import { useToast } from '@/context/ToastContext';

import { GamePhoto } from './GamePhoto';
import { PhotoSheet } from './PhotoSheet';
import { UploadRow } from './UploadRow';

const MAX_PHOTO_COUNT = 12;

/** Renders nothing when the game has no photo and the viewer cannot add one. */
export function GamePhotosSection({ game }: { game: GameDetail }): ReactElement | null {
  const { t } = useTranslation();
  const { photoPicker } = useServices();
  const showToast = useToast();
  const { uploads, startUpload, discardUpload } = usePhotoUploads(game.id);
  const [openPhotoId, setOpenPhotoId] = useState<string | null>(null);

  const { photos } = game;
  // A request that timed out may still have stored its photo.
  const unsentUploads = uploads.filter((upload) => !photos.some(({ id }) => id === upload.id));
  const remainingCount = game.permissions.canAddPhoto
    ? MAX_PHOTO_COUNT - photos.length - unsentUploads.length
    : 0;
  const openPhoto = photos.find(({ id }) => id === openPhotoId);
  if (photos.length === 0 && unsentUploads.length === 0 && remainingCount <= 0) return null;

  function getPhotoTitle(index: number): string {
    return t('photos.photoTitle', { number: index + 1, total: photos.length });
  }

  async function addPhotos(): Promise<void> {
    try {
      for (const photo of await photoPicker.pickPhotos(remainingCount))
        startUpload({ id: randomUUID(), ...photo });
    } catch {
      showToast({ tone: 'error', message: t('errors.codes.invalid_image') });
    }
  }

  return (
    <Section title={t('photos.title')}>
      {photos.length > 0 && (
        <View className="-m-1 flex-row flex-wrap">
          {photos.map((photo, index) => (
            <Pressable
              key={photo.id}
              role="button"
              aria-label={getPhotoTitle(index)}
              onPress={() => setOpenPhotoId(photo.id)}
              className="aspect-square w-1/3 p-1 active:opacity-60"
            >
              <View className="flex-1 overflow-hidden rounded-control bg-surface-muted">
                <GamePhoto url={photo.thumbnailUrl} />
              </View>
            </Pressable>
          ))}
        </View>
      )}
      {unsentUploads.length > 0 && (
        <ListCard>
          {unsentUploads.map((upload) => (
            <UploadRow
              key={upload.id}
              uri={upload.uri}
              error={upload.error}
              onRetry={() => startUpload(upload)}
              onDiscard={() => discardUpload(upload.id)}
            />
          ))}
        </ListCard>
      )}
      {remainingCount > 0 && (
        <Button
          label={t('photos.add')}
          icon="image-plus"
          variant="secondary"
          size="small"
          onPress={() => void addPhotos()}
        />
      )}
      {openPhoto && (
        <PhotoSheet
          gameId={game.id}
          photo={openPhoto}
          title={getPhotoTitle(photos.indexOf(openPhoto))}
          onClose={() => setOpenPhotoId(null)}
        />
      )}
    </Section>
  );
}
