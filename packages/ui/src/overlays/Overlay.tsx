import { useLayoutEffect, type ReactElement, type ReactNode } from 'react';
import { Keyboard, Modal, Platform, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardController } from 'react-native-keyboard-controller';
import { FullWindowOverlay } from 'react-native-screens';

/** Rendered before the content, so that it runs before a field in the content takes the focus. */
function KeyboardDismissal(): null {
  useLayoutEffect(() => {
    // `Keyboard.dismiss` blurs only a `TextInput`, which a rich text editor is not.
    Keyboard.dismiss();
    void KeyboardController.dismiss();
  }, []);
  return null;
}

/**
 * Draws above the whole app while staying in the React tree, so that every context reaches `children`.
 * It closes the keyboard, which would stay above it and type into the covered screen.
 * iOS presents one `Modal` at a time, which would block a dialog or a system picker opened from a sheet.
 */
export function Overlay({
  onRequestClose,
  children,
}: {
  onRequestClose: () => void;
  children: ReactNode;
}): ReactElement {
  const content = (
    <GestureHandlerRootView style={StyleSheet.absoluteFill}>
      <KeyboardDismissal />
      {children}
    </GestureHandlerRootView>
  );
  if (Platform.OS === 'ios') return <FullWindowOverlay>{content}</FullWindowOverlay>;
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={onRequestClose}>
      {content}
    </Modal>
  );
}
