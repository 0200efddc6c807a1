import { useContext } from 'react';

import { OverlayContext, type OverlayControls } from 'components/overlay/overlayContext';

export default function useOverlay(): OverlayControls {
  const controls = useContext(OverlayContext);
  if (!controls) {
    throw new Error('useOverlay requires an OverlayProvider ancestor');
  }
  return controls;
}
