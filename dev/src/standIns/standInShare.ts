import { create } from 'zustand';

import type { Share } from '@/services/share/Share';

interface SharedContent {
  message?: string;
  imageUri?: string;
}

declare global {
  interface Window {
    /** What the app last handed to the share sheet, for Playwright. */
    lastShare?: SharedContent;
  }
}

/** What the app last handed to the share sheet, for the control panel. */
export const useLastShare = create<SharedContent>(() => ({}));

function recordShare(content: SharedContent): void {
  window.lastShare = content;
  useLastShare.setState(content, true);
}

export const standInShare: Share = {
  async shareLink({ message }) {
    recordShare({ message });
  },
  async shareImage({ jpegBytes }) {
    recordShare({ imageUri: URL.createObjectURL(new Blob([jpegBytes], { type: 'image/jpeg' })) });
  },
};
