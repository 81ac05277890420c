import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';

import { SCREEN_PADDING, SHADOWS } from '@/config/theme';

import { Banner } from './banner';

/** A toast lies over the header, where it hides no field, row or footer action. */
const TOP_MARGIN = 8;

type ToastContentProps = ToastConfigParams<unknown>;

const renderToast = (props: ToastContentProps) => <ToastContent {...props} />;
const TOAST_CONFIG = { success: renderToast, error: renderToast };

export function ToastHost() {
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  return (
    <Toast
      config={TOAST_CONFIG}
      topOffset={insets.top + TOP_MARGIN}
      animationConfig={{ type: 'timing', duration: isMotionReduced ? 0 : 200 }}
    />
  );
}

function ToastContent({ type, text1: message, isVisible }: ToastContentProps) {
  useEffect(() => {
    if (isVisible && message) AccessibilityInfo.announceForAccessibility(message);
  }, [isVisible, message]);

  if (!message) return null;
  return (
    <View aria-hidden={!isVisible} style={styles.container}>
      <Banner
        tone={type === 'error' ? 'danger' : 'success'}
        message={message}
        style={styles.toast}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // Touches pass through to the header's buttons.
  container: { alignSelf: 'stretch', paddingHorizontal: SCREEN_PADDING, pointerEvents: 'none' },
  toast: { minHeight: 56, alignContent: 'center', boxShadow: SHADOWS.floating },
});
