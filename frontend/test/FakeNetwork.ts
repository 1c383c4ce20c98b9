import { act } from '@testing-library/react-native';

import type { Network } from '@/services/network/Network';

export class FakeNetwork implements Network {
  private readonly listeners = new Set<(isOnline: boolean) => void>();

  constructor(public isOnline = true) {}

  subscribe(listener: (isOnline: boolean) => void) {
    this.listeners.add(listener);
    listener(this.isOnline);
    return () => void this.listeners.delete(listener);
  }

  async setIsOnline(isOnline: boolean) {
    this.isOnline = isOnline;
    await act(async () => this.listeners.forEach((listener) => listener(isOnline)));
  }
}
