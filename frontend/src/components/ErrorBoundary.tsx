import { Component, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { IllustratedScreen } from './IllustratedScreen';

/** Replaces `children` after a render error, which would otherwise close the app. A retry remounts them. */
export class ErrorBoundary extends Component<PropsWithChildren, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return <FailureScreen onRetry={() => this.setState({ hasError: false })} />;
  }
}

function FailureScreen({ onRetry }: { onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <IllustratedScreen mood="sad" title={t('errors.failedTitle')} message={t('errors.codes.unknown')}>
      <Button label={t('common.retry')} onPress={onRetry} />
    </IllustratedScreen>
  );
}
