import './panel.css';

import { ExternalLink, X } from 'lucide-react';
import type { ReactElement } from 'react';

import type { PreviewDevice } from '../device/startDevice';
import logoUrl from '../logo.svg';
import { CameraSection } from './CameraSection';
import { LocationSection } from './LocationSection';
import { LoginsSection } from './LoginsSection';
import { NetworkSection } from './NetworkSection';
import { NotificationsSection } from './NotificationsSection';
import { PermissionsSection } from './PermissionsSection';
import { PhoneSection } from './PhoneSection';
import { WalkSection } from './WalkSection';

interface ControlPanelProps {
  device: PreviewDevice;
  onClose(): void;
}

export function ControlPanel({ device, onClose }: ControlPanelProps): ReactElement {
  const { notifications, permissions, pushGateway } = device.adapters;
  return (
    <aside className="panel" aria-label="Control panel">
      <header>
        <img src={logoUrl} alt="" width={34} height={34} />
        <div>
          <h1>Phone preview</h1>
          <p>The real app and server, with a simulated device.</p>
        </div>
        <a
          className="wide-only"
          href={import.meta.env.DASHBOARD_URL}
          target="_blank"
          rel="noreferrer"
        >
          Open dashboard <ExternalLink size={14} />
        </a>
        <button className="narrow-only" aria-label="Close controls" onClick={onClose}>
          <X size={18} />
        </button>
      </header>
      <div className="sections">
        <LoginsSection />
        <LocationSection />
        <WalkSection />
        <CameraSection />
        <NetworkSection />
        <NotificationsSection notifications={notifications} pushGateway={pushGateway} />
        <PermissionsSection permissions={permissions} />
        <PhoneSection />
      </div>
    </aside>
  );
}
