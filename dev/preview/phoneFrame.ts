const PHONE_SIZE = { width: 390, height: 844 };
const MAX_PHONE_WIDTH = 600;
const STATUS_BAR_HEIGHT = 47;
const HOME_BAR_HEIGHT = 34;

export function needsPhoneFrame(): boolean {
  return window.parent === window && window.innerWidth > MAX_PHONE_WIDTH;
}

/** Shows the app in a frame of a phone's size, so that its window dimensions are a phone's too. */
export function showPhoneFrame(): void {
  const frame = Object.assign(document.createElement('iframe'), {
    src: location.href,
    title: 'Waxwing on a phone',
  });
  Object.assign(frame.style, {
    width: `${PHONE_SIZE.width}px`,
    height: `min(${PHONE_SIZE.height}px, 100vh - 48px)`,
    margin: 'auto',
    border: '10px solid #0e0f10',
    borderRadius: '48px',
  });
  document.body.style.background = '#d9dade';
  document.getElementById('root')?.append(frame);
}

/** react-native-safe-area-context reads the insets from the padding of a hidden element. */
export function simulateSafeAreaInsets(): void {
  if (window.parent === window) return;
  const style = document.createElement('style');
  style.textContent = `[style*='safe-area-inset'] { padding: ${STATUS_BAR_HEIGHT}px 0 ${HOME_BAR_HEIGHT}px !important; }`;
  document.head.append(style);
}
