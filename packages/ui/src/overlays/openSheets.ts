import { useEffect, useEffectEvent } from 'react';

const closeHandlers = new Set<() => void>();

/** Asks every open sheet and dialog to close, as a press on its backdrop does. */
export function closeOpenSheets(): void {
  for (const closeSheet of closeHandlers) closeSheet();
}

/** While `isEnabled`, `closeOpenSheets` calls `onClose`. */
export function useCloseRequest(isEnabled: boolean, onClose: () => void): void {
  const handleClose = useEffectEvent(onClose);
  useEffect(() => {
    if (!isEnabled) return undefined;
    const closeSheet = (): void => handleClose();
    closeHandlers.add(closeSheet);
    return () => void closeHandlers.delete(closeSheet);
  }, [isEnabled]);
}
