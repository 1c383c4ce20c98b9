import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { classifyError } from '@/api/errors';
import { useErrorMessage } from '@/api/useErrorMessage';
import { IconButton } from '@/components/IconButton';
import { ListRow } from '@/components/ListRow';
import { colors } from '@/constants/theme';

interface UploadRowProps {
  uri: string;
  /** Null while the upload is in progress. */
  error: Error | null;
  onRetry: () => void;
  onDiscard: () => void;
}

export function UploadRow({ uri, error, onRetry, onDiscard }: UploadRowProps): ReactElement {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const thumbnail = (
    <View className="size-11 overflow-hidden rounded-small bg-surface-muted">
      <Image source={{ uri }} accessibilityLabel="" style={StyleSheet.absoluteFill} />
    </View>
  );

  if (!error) {
    return (
      <ListRow
        leading={thumbnail}
        title={t('photos.sending')}
        trailing={<ActivityIndicator aria-hidden color={colors.text} />}
      />
    );
  }
  return (
    <ListRow
      leading={thumbnail}
      title={t('photos.notSent')}
      titleColor="danger"
      subtitle={getErrorMessage(error)}
      trailing={
        <View className="flex-row">
          {classifyError(error).isRetryable && (
            <IconButton icon="rotate-cw" accessibilityLabel={t('photos.retry')} onPress={onRetry} />
          )}
          <IconButton icon="x" variant="plain" accessibilityLabel={t('photos.discard')} onPress={onDiscard} />
        </View>
      }
    />
  );
}
