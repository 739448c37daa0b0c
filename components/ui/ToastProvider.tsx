import { useFocusEffect } from 'expo-router';
import { createContext, use, useCallback, useState, type ReactNode } from 'react';

import ToastHost from './ToastHost';

const FooterHeightContext = createContext<(footerHeight: number) => void>(() => undefined);

/** Keeps toasts above a footer of `footerHeight` points while the calling screen is focused. */
export function useToastInset(footerHeight: number): void {
  const setFooterHeight = use(FooterHeightContext);
  useFocusEffect(useCallback(() => setFooterHeight(footerHeight), [setFooterHeight, footerHeight]));
}

/** Displays toasts over `children`, which are the app's screens. */
export default function ToastProvider({ children }: { children: ReactNode }) {
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <FooterHeightContext value={setFooterHeight}>
      {children}
      <ToastHost footerHeight={footerHeight} />
    </FooterHeightContext>
  );
}
