import { Image } from 'expo-image';
import type { ReactElement } from 'react';

import { FormField } from '@/components/FormField';
import { Text } from '@/components/Text';

import { useLastShare } from '../standIns/standInShare';

/** Shows what a phone's share sheet would have received. */
export function LastShare(): ReactElement | null {
  const { message, imageUri } = useLastShare();
  if (!message && !imageUri) return null;
  return (
    <FormField label="Last share">
      {imageUri ? (
        <Image source={imageUri} alt="Shared image" contentFit="contain" style={{ aspectRatio: 4 / 5 }} />
      ) : (
        <Text selectable>{message}</Text>
      )}
    </FormField>
  );
}
