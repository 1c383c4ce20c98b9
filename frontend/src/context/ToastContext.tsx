import { createContext, use, useEffect, useState, type PropsWithChildren, type ReactElement } from 'react';
import { AccessibilityInfo, Keyboard } from 'react-native';

import { Toast, type ToastOptions } from '@/components/Toast';

const TOAST_DURATION_MS = 3500;
const ACTION_TOAST_DURATION_MS = 7000;

type ShowToast = (options: ToastOptions) => void;

const ToastContext = createContext<ShowToast | null>(null);

export function ToastProvider({ children }: PropsWithChildren): ReactElement {
  const [toast, setToast] = useState<ToastOptions | null>(null);

  useEffect(() => {
    if (!toast) return;
    // The keyboard would cover the toast.
    Keyboard.dismiss();
    AccessibilityInfo.announceForAccessibility(toast.message);
    const durationMs = toast.action || toast.tone === 'error' ? ACTION_TOAST_DURATION_MS : TOAST_DURATION_MS;
    const timer = setTimeout(() => setToast(null), durationMs);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={setToast}>
      {children}
      {toast && <Toast key={toast.message} {...toast} onDismiss={() => setToast(null)} />}
    </ToastContext>
  );
}

/** Returns `showToast`. A new toast replaces the visible one. */
export function useToast(): ShowToast {
  const showToast = use(ToastContext);
  if (!showToast) throw new Error('useToast was called outside ToastProvider');
  return showToast;
}
