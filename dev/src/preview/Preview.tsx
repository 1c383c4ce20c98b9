import { useEffect, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { App } from '@/App';

import { createStandInServices } from '../createStandInServices';
import { usePreviewSettings } from '../previewSettings';
import { ControlPanel } from './ControlPanel';
import { PhoneFrame } from './PhoneFrame';

const PHONE_SIZE = { width: 390, height: 844 };
const MIN_DESKTOP_WIDTH_PX = 760;
const DESKTOP_MARGIN_PX = 48;

const services = createStandInServices();

/** A wide window shows the phone beside its controls. A narrow window is the phone's screen. */
export function Preview(): ReactElement {
  const windowSize = useWindowDimensions();
  const textScale = usePreviewSettings((settings) => settings.textScale);
  const isDesktop = windowSize.width >= MIN_DESKTOP_WIDTH_PX;
  const { width, height } = isDesktop
    ? { width: PHONE_SIZE.width, height: Math.min(PHONE_SIZE.height, windowSize.height - DESKTOP_MARGIN_PX) }
    : windowSize;

  useEffect(() => {
    document.documentElement.style.fontSize = `${textScale * 100}%`;
  }, [textScale]);

  return (
    <View className="flex-1 flex-row items-center justify-center gap-10 bg-border">
      <PhoneFrame width={width} height={height} hasBezel={isDesktop}>
        <App services={services} />
      </PhoneFrame>
      {isDesktop && <ControlPanel height={height} />}
    </View>
  );
}
