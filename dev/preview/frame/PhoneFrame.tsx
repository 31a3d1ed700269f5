import './frame.css';

import { lazy, Suspense, type ReactElement } from 'react';

import { usePanelStore } from '../device/panelStore';
import type { PreviewDevice } from '../device/startDevice';
import { NotificationBanner } from './NotificationBanner';
import { StatusBar } from './StatusBar';

const PhoneApp = lazy(() => import('../PhoneApp'));

// Modals and window dimensions follow the window, so on a wide page the app needs an iframe.
// In a phone-sized window it runs in the page itself.
const phoneSizeQuery = window.matchMedia('(width < 760px)');
const isAppInPage = phoneSizeQuery.matches;
if (isAppInPage) {
  phoneSizeQuery.addEventListener('change', () => window.location.reload());
}

export function PhoneFrame({ device }: { device: PreviewDevice }): ReactElement {
  const screenSize = usePanelStore(state => state.screenSize);
  const colorScheme = usePanelStore(state => state.colorScheme);
  return (
    <main className="phone" data-size={screenSize}>
      {isAppInPage ? (
        <Suspense>
          <PhoneApp device={device} />
        </Suspense>
      ) : (
        <iframe title="Phone screen" src="screen.html" style={{ colorScheme }} />
      )}
      <StatusBar notifications={device.adapters.notifications} />
      <NotificationBanner notifications={device.adapters.notifications} />
      <div className="home-indicator" />
    </main>
  );
}
