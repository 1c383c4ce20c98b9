import clamp from 'lodash/clamp';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useDeletePhoto } from '@/api/photos';
import type { Schemas } from '@/api/types';
import { useErrorMessage } from '@/api/useErrorMessage';
import { Button } from '@/components/Button';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { Sheet } from '@/components/Sheet';

import { GamePhoto } from './GamePhoto';

const MIN_ASPECT_RATIO = 0.7;
const MAX_ASPECT_RATIO = 2;

interface PhotoSheetProps {
  gameId: string;
  photo: Schemas['Photo'];
  title: string;
  onClose: () => void;
}

export function PhotoSheet({ gameId, photo, title, onClose }: PhotoSheetProps): ReactElement {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const deletion = useDeletePhoto(gameId);
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <Sheet isOpen={!isConfirming} title={title} onClose={onClose}>
        <View
          className="overflow-hidden rounded-card bg-surface-muted"
          style={{ aspectRatio: clamp(photo.width / photo.height, MIN_ASPECT_RATIO, MAX_ASPECT_RATIO) }}
        >
          <GamePhoto url={photo.url} />
        </View>
        {photo.canDelete && (
          <Button
            label={t('photos.delete')}
            icon="trash-2"
            variant="quietDanger"
            onPress={() => setIsConfirming(true)}
          />
        )}
      </Sheet>
      <ConfirmSheet
        isOpen={isConfirming}
        isDestructive
        title={t('photos.deleteTitle')}
        message={t('photos.deleteMessage')}
        confirmLabel={t('common.delete')}
        error={deletion.error ? getErrorMessage(deletion.error) : undefined}
        isLoading={deletion.isPending}
        onConfirm={() => deletion.mutate(photo.id)}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
