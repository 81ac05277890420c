import Toast from 'react-native-toast-message';

export type ToastType = 'success' | 'error';

const VISIBILITY_MS: Record<ToastType, number> = { success: 3000, error: 6000 };

export function showToast(type: ToastType, message: string): void {
  Toast.show({ type, text1: message, visibilityTime: VISIBILITY_MS[type] });
}
