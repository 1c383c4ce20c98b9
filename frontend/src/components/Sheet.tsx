import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, GUTTER_PT } from '@/constants/theme';
import { useIsNarrowFrame } from '@/hooks/useIsNarrowFrame';

import { IconButton } from './IconButton';
import { useOpenSheetRegistration } from './SheetProvider';
import { Text } from './Text';

interface SheetProps extends PropsWithChildren {
  isOpen: boolean;
  title: string;
  /** False when `children` handle vertical drags themselves. The handle still drags the sheet. */
  isContentDraggable?: boolean;
  /** Called when the user dismisses the sheet; it must set `isOpen` to false. */
  onClose: () => void;
}

/** A modal bottom sheet, as tall as its content. `children` mount each time that it opens. */
export function Sheet({ isOpen, ...props }: SheetProps): ReactElement | null {
  // Sheets are drawn above the navigator, so one would otherwise cover the screen that it opened.
  const isScreenFocused = useIsFocused();
  return isOpen && isScreenFocused ? <OpenSheet {...props} /> : null;
}

function OpenSheet({
  title,
  isContentDraggable = true,
  onClose,
  children,
}: Omit<SheetProps, 'isOpen'>): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isNarrow = useIsNarrowFrame();
  const modalRef = useRef<BottomSheetModal>(null);

  useOpenSheetRegistration();

  useEffect(() => {
    // The keyboard of an input on the screen would cover the sheet.
    Keyboard.dismiss();
    modalRef.current?.present();
  }, []);

  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => subscription.remove();
  }, [onClose]);

  // onDismiss also fires after an unmount, when `onClose` could close the sheet that replaced this one.
  function handleDismiss(): void {
    if (modalRef.current) onClose();
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      onDismiss={handleDismiss}
      stackBehavior="push"
      enableContentPanningGesture={isContentDraggable}
      topInset={insets.top + 8}
      keyboardBlurBehavior="restore"
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={onClose}
          className="gap-4 px-4"
          style={{ paddingBottom: Math.max(insets.bottom, GUTTER_PT) }}
        >
          <View className="flex-row items-center gap-3">
            <Text variant={isNarrow ? 'subtitle' : 'title'} role="heading" className="flex-1">
              {title}
            </Text>
            <IconButton icon="x" accessibilityLabel={t('common.close')} onPress={onClose} />
          </View>
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

function Backdrop({ style, ...props }: BottomSheetBackdropProps): ReactElement {
  const { t } = useTranslation();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessibilityLabel={t('common.dismissSheet')}
      accessibilityHint={null}
      style={[style, { backgroundColor: colors.cameraBackground }]}
    />
  );
}

function Background({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View pointerEvents="none" style={style} className="rounded-t-sheet bg-background" />;
}

function Handle(): ReactElement {
  return (
    <View className="items-center pb-1.5 pt-2.5">
      <View className="h-[5px] w-10 rounded-full bg-border" />
    </View>
  );
}
