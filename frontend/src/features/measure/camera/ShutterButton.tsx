import clsx from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Pressable, View } from 'react-native';

import { colors } from '@/constants/theme';

interface ShutterButtonProps {
  isLevel: boolean;
  isBusy: boolean;
  isDisabled: boolean;
  onPress: () => void;
}

export function ShutterButton({ isLevel, isBusy, isDisabled, onPress }: ShutterButtonProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Pressable
      role="button"
      aria-label={t('camera.shutter')}
      aria-busy={isBusy}
      disabled={isDisabled}
      onPress={onPress}
      className={clsx(
        'size-[84px] items-center justify-center rounded-full border-[5px]',
        isLevel ? 'border-spirit-level-green' : 'border-surface',
      )}
    >
      {({ pressed }) => (
        <View
          className={clsx(
            'items-center justify-center rounded-full bg-primary',
            pressed || isBusy ? 'size-14' : 'size-16',
            isDisabled && !isBusy && 'opacity-40',
          )}
        >
          {isBusy && <ActivityIndicator color={colors.text} aria-hidden />}
        </View>
      )}
    </Pressable>
  );
}
