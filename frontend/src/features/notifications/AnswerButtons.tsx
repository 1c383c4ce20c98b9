import type { UseMutationResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Answer } from '@/api/inbox';
import { useErrorMessage } from '@/api/useErrorMessage';
import { useIsOffline } from '@/api/useIsOffline';
import { Button } from '@/components/Button';
import { useToast } from '@/context/ToastContext';

interface AnswerButtonsProps {
  /** Names what is answered, for screen readers. */
  subject: string;
  mutation: UseMutationResult<unknown, Error, Answer>;
  onAccepted: () => void;
  /** Replaces the Accept label and disables that button. */
  refusalLabel?: string;
}

export function AnswerButtons({
  subject,
  mutation,
  onAccepted,
  refusalLabel,
}: AnswerButtonsProps): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const isOffline = useIsOffline();
  const pendingAnswer = mutation.isPending ? mutation.variables : null;
  const acceptLabel = refusalLabel ?? t('notifications.accept');

  // The answered card unmounts before the mutation settles, and `mutate` would then drop its callbacks.
  function sendAnswer(answer: Answer): void {
    mutation.mutateAsync(answer).then(
      () => answer === 'accept' && onAccepted(),
      (error: unknown) => showToast({ tone: 'error', message: getErrorMessage(error) }),
    );
  }

  return (
    <View className="flex-row gap-2">
      <Button
        size="small"
        variant="secondary"
        className="flex-1"
        label={t('notifications.decline')}
        accessibilityLabel={`${t('notifications.decline')}, ${subject}`}
        isDisabled={isOffline || pendingAnswer === 'accept'}
        isLoading={pendingAnswer === 'decline'}
        onPress={() => sendAnswer('decline')}
      />
      <Button
        size="small"
        className="flex-1"
        label={acceptLabel}
        accessibilityLabel={`${acceptLabel}, ${subject}`}
        isDisabled={isOffline || pendingAnswer === 'decline' || refusalLabel !== undefined}
        isLoading={pendingAnswer === 'accept'}
        onPress={() => sendAnswer('accept')}
      />
    </View>
  );
}
