import './preview.css';

import { SlidersHorizontal } from 'lucide-react';
import { useEffect, useState, type ReactElement } from 'react';

import type { PreviewDevice } from './device/startDevice';
import { PhoneFrame } from './frame/PhoneFrame';
import { ControlPanel } from './panel/ControlPanel';
import { PERMISSIONS_SECTION_ID } from './panel/PermissionsSection';

export function Preview({ device }: { device: PreviewDevice }): ReactElement {
  const [isDrawerOpen, setIsDrawerOpen] = useState(false);

  useEffect(() => {
    device.adapters.permissions.onSettingsOpen = () => {
      setIsDrawerOpen(true);
      requestAnimationFrame(() => document.getElementById(PERMISSIONS_SECTION_ID)?.focus());
    };
  }, [device]);

  return (
    <div className="preview" data-drawer-open={isDrawerOpen}>
      <PhoneFrame device={device} />
      <button className="drawer-button" onClick={() => setIsDrawerOpen(true)}>
        <SlidersHorizontal size={13} /> Controls
      </button>
      <ControlPanel device={device} onClose={() => setIsDrawerOpen(false)} />
    </div>
  );
}
