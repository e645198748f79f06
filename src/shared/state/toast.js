import { createContext, useContext } from 'react';

export const ToastContext = createContext(null);

/** Returns `showToast({ message, actionLabel, onAction })`. A toast lasts 5 s and replaces the previous one. */
export function useToast() {
  return useContext(ToastContext);
}
