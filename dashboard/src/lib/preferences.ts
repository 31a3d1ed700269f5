import { create } from 'zustand';
import { persist } from 'zustand/middleware';

interface Preferences {
  /** Null follows the window's width. */
  isSidebarCollapsed: boolean | null;
  isSoundEnabled: boolean;
  areNotificationsEnabled: boolean;
}

/** Settings of this browser, kept in localStorage. */
export const usePreferences = create<Preferences>()(
  persist(
    (): Preferences => ({
      isSidebarCollapsed: null,
      isSoundEnabled: true,
      areNotificationsEnabled: true,
    }),
    { name: 'beatline.preferences' },
  ),
);
