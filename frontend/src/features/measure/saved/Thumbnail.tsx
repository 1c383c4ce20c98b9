import { Image } from 'expo-image';
import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { useServices } from '@/context/ServicesContext';

/** Shows an icon when `path` is null or its file is missing. */
export function Thumbnail({ path }: { path: string | null }): ReactElement {
  const { files } = useServices();
  // Undefined until the file has been looked up.
  const [uri, setUri] = useState<string | null>();

  useEffect(() => {
    if (path === null) return;
    files.findUri(path).then(setUri, (error: unknown) => {
      console.warn(`Failed to find the thumbnail at path=${path}`, error);
      setUri(null);
    });
  }, [files, path]);

  return (
    <View className="size-[72px] items-center justify-center overflow-hidden rounded-small bg-surface-muted">
      {path === null || uri === null ? (
        <Icon name="image-off" size={28} color="textMuted" />
      ) : (
        <Image
          testID="thumbnail"
          source={uri}
          accessibilityLabel=""
          cachePolicy="memory"
          onError={() => setUri(null)}
          style={{ width: '100%', height: '100%' }}
        />
      )}
    </View>
  );
}
