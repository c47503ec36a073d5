import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useIsSideways } from '@/hooks/useIsSideways';

/**
 * `useIsSideways` as of the last change of width. A browser's keyboard lowers the window too, and
 * moving the search field then would close that keyboard.
 */
export function useIsTurned(): boolean {
  const now = { width: useWindowDimensions().width, isSideways: useIsSideways() };
  const [kept, keep] = useState(now);
  if (kept.width !== now.width) keep(now);
  return kept.isSideways;
}
