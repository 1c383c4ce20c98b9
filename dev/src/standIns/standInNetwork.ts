import type { Network } from '@/services/network/Network';

import { usePreviewSettings } from '../previewSettings';

export const standInNetwork: Network = {
  subscribe(listener) {
    listener(usePreviewSettings.getState().isOnline);
    return usePreviewSettings.subscribe(({ isOnline }, previous) => {
      if (isOnline !== previous.isOnline) listener(isOnline);
    });
  },
};
