import { useWindowDimensions } from 'react-native';

const WIDE_BREAKPOINT = 768;

/** Goes by window width, not device type, because apps can be resized. */
export function useIsWide(): boolean {
  return useWindowDimensions().width >= WIDE_BREAKPOINT;
}
