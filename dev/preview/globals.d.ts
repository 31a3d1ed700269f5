import type { PreviewDevice } from './device/startDevice';

declare global {
  interface Window {
    /** Set by main.tsx, and read by screen.tsx from inside the phone frame. */
    previewDevice: PreviewDevice;
  }

  interface ImportMetaEnv {
    DASHBOARD_URL: string;
    FAULT_PROXY_URL: string;
  }
}
