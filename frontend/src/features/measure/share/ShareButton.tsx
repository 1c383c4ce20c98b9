import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/IconButton';
import { useServices } from '@/context/ServicesContext';
import { useToast } from '@/context/ToastContext';

import { useDetector } from '../useDetector';
import { renderShareImage, type ShareContent } from './renderShareImage';

export function ShareButton({ content }: { content: ShareContent }): ReactElement {
  const { t, i18n } = useTranslation();
  const { imageRenderer, share } = useServices();
  const detector = useDetector();
  const showToast = useToast();
  const [isSharing, setIsSharing] = useState(false);

  async function shareResult(): Promise<void> {
    setIsSharing(true);
    try {
      const jpegBytes = await renderShareImage(
        { detector, imageRenderer },
        { t, language: i18n.language },
        content,
      );
      await share.shareImage({ jpegBytes });
    } catch (error) {
      console.warn('Failed to share the result', error);
      showToast({ tone: 'error', message: t('measure.share.failed') });
    } finally {
      setIsSharing(false);
    }
  }

  return (
    <IconButton
      icon="share-2"
      accessibilityLabel={t('measure.share.action')}
      isDisabled={isSharing}
      onPress={shareResult}
    />
  );
}
