import { type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '@/components/Banner';
import type { IconName } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Text } from '@/components/Text';
import { useAnnouncement } from '@/hooks/useAnnouncement';

interface CalibrationLayoutProps extends PropsWithChildren {
  illustration: ReactNode;
  title: string;
  message: string;
  /** Drawn between the illustration and the title. */
  progress?: ReactNode;
  error?: string;
  headerAction?: { icon: IconName; label: string; onPress: () => void };
}

/** One page of the calibration. The illustration takes the free height; `children` are the actions. */
export function CalibrationLayout({
  illustration,
  title,
  message,
  progress,
  error,
  headerAction,
  children,
}: CalibrationLayoutProps): ReactElement {
  const { t } = useTranslation();

  // The page changes without a tap, while the player's hands are off the phone. Banner announces `error`.
  useAnnouncement(error ? undefined : `${title}. ${message}`);

  return (
    <Screen
      header={
        <ScreenHeader title={t('spiritLevel.calibration.title')}>
          {headerAction && (
            <IconButton
              icon={headerAction.icon}
              accessibilityLabel={headerAction.label}
              onPress={headerAction.onPress}
            />
          )}
        </ScreenHeader>
      }
      footer={
        <>
          {error && <Banner tone="danger" message={error} />}
          {children}
        </>
      }
    >
      <View aria-hidden className="min-h-32 grow overflow-hidden rounded-card border-2 border-border bg-sky">
        <View className="absolute inset-0">{illustration}</View>
      </View>
      {progress}
      <View className="gap-1.5">
        <Text variant="title" role="heading" className="text-center">
          {title}
        </Text>
        <Text color="textMuted" className="text-center">
          {message}
        </Text>
      </View>
    </Screen>
  );
}
