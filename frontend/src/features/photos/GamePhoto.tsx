import { Image } from 'expo-image';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useSession } from '@/context/SessionContext';

/** Fills its parent with a photo from the server. */
export function GamePhoto({ url }: { url: string }): ReactElement {
  const { token } = useSession();
  const source = useMemo(() => ({ uri: url, headers: { Authorization: `Bearer ${token}` } }), [url, token]);
  // No disk cache: an account's photos must not stay on the phone after it signs out.
  return <Image source={source} cachePolicy="memory" accessibilityLabel="" style={StyleSheet.absoluteFill} />;
}
