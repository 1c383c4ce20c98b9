import { selectionAsync } from 'expo-haptics';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFavoriteFields, useSetFavorite } from '@/api/fields';
import type { Field } from '@/api/types';
import { useErrorMessage } from '@/api/useErrorMessage';
import { IconButton } from '@/components/IconButton';
import { useSession } from '@/context/SessionContext';
import { useToast } from '@/context/ToastContext';

export function FavoriteButton({ field }: { field: Field }): ReactElement {
  const { t } = useTranslation();
  const { requireSignIn } = useSession();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const favorites = useFavoriteFields();
  const mutation = useSetFavorite();
  const isStored = favorites.data?.some(({ id }) => id === field.id) ?? false;
  const isFavorite = mutation.isPending ? mutation.variables.isFavorite : isStored;

  // mutateAsync settles even after a removal has unmounted this button.
  async function setFavorite(shouldBeFavorite: boolean): Promise<void> {
    void selectionAsync();
    try {
      await mutation.mutateAsync({ field, isFavorite: shouldBeFavorite });
    } catch (error) {
      showToast({ tone: 'error', message: getErrorMessage(error) });
      return;
    }
    if (shouldBeFavorite) return;
    showToast({
      message: t('courts.removed'),
      action: { label: t('common.undo'), onPress: () => void setFavorite(true) },
    });
  }

  return (
    <IconButton
      icon="star"
      variant={isFavorite ? 'selected' : 'plain'}
      accessibilityLabel={t(isFavorite ? 'courts.removeFavorite' : 'courts.addFavorite', {
        name: field.name,
      })}
      onPress={() => {
        if (!mutation.isPending) requireSignIn(() => void setFavorite(!isFavorite));
      }}
    />
  );
}
