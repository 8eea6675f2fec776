import type { ReactElement, ReactNode } from 'react';
import { Modal, Platform, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { FullWindowOverlay } from 'react-native-screens';

/**
 * Draws above the whole app while staying in the React tree, so that every context reaches `children`.
 * iOS presents one `Modal` at a time, which would block a dialog or a system picker opened from a sheet.
 */
export function Overlay({
  onRequestClose,
  children,
}: {
  onRequestClose: () => void;
  children: ReactNode;
}): ReactElement {
  const content = <GestureHandlerRootView style={StyleSheet.absoluteFill}>{children}</GestureHandlerRootView>;
  if (Platform.OS === 'ios') return <FullWindowOverlay>{content}</FullWindowOverlay>;
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={onRequestClose}>
      {content}
    </Modal>
  );
}
