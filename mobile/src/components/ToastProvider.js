import { SECOND } from '@firstfans/contract';
import { nanoid } from '@reduxjs/toolkit';
import { createContext, useCallback, useContext, useMemo, useState } from 'react';

const SHOWN_FOR = 5 * SECOND;

const ShowToastContext = createContext();
const ToastsContext = createContext();

/**
 * Gives `showToast({ message, action: { title, onPress }, isLasting })`, which returns a function
 * that hides the toast. One that is not lasting hides itself.
 */
export const useToast = () => useContext(ShowToastContext);

export const useShownToasts = () => useContext(ToastsContext);

const ToastProvider = ({ children }) => {
  const [toasts, setToasts] = useState([]);
  const [isSheetOpen, setSheetOpen] = useState(false);

  const showToast = useCallback(({ isLasting, ...toast }) => {
    const key = nanoid();
    const hide = () => setToasts((shown) => shown.filter((other) => other.key !== key));
    setToasts((shown) => [...shown, { ...toast, key, hide }]);
    if (!isLasting) setTimeout(hide, SHOWN_FOR);
    return hide;
  }, []);

  const shown = useMemo(() => ({ toasts, isSheetOpen, setSheetOpen }), [toasts, isSheetOpen]);

  return (
    <ShowToastContext value={showToast}>
      <ToastsContext value={shown}>{children}</ToastsContext>
    </ShowToastContext>
  );
};

export default ToastProvider;
