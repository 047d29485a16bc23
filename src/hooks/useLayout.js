import { useSyncExternalStore } from 'react';
import { Dimensions } from 'react-native';
import { useSelector } from 'react-redux';

const LAYOUTS = [
  { from: 1100, isWide: true, isDesk: true, railWidth: 240 },
  { from: 768, isWide: true, isDesk: false, railWidth: 88 },
  { from: 0, isWide: false, isDesk: false, railWidth: 0 },
];

function onResize(listener) {
  const subscription = Dimensions.addEventListener('change', listener);
  return () => subscription.remove();
}

const current = () => LAYOUTS.find(({ from }) => Dimensions.get('window').width >= from);

/** A phone's layout, a tablet's or a desk's. Unlike `useWindowDimensions`, it redraws only between two of them. */
export const useLayout = () => useSyncExternalStore(onResize, current);

/** Where the page starts, for what floats over it. */
export function usePageLeft() {
  const { railWidth } = useLayout();
  return useSelector((state) => (state.session.me ? railWidth : 0));
}
