import { getSetting } from '@beatline/dev/environment';
import type { FrameLocator, Locator, Page } from '@playwright/test';

import type { Credentials } from './company';
import { ControlPanel } from './ControlPanel';

interface PreviewConnection {
  faultProxyUrl: string;
  /** The panel lists the checkpoints of this admin's company. */
  adminToken: string;
}

/** The phone app, running in the preview. */
export class Phone {
  readonly page: Page;
  /** The app's own document. Locate the app's elements from here. */
  readonly screen: FrameLocator;
  readonly panel: ControlPanel;
  readonly notificationBanner: Locator;

  constructor(page: Page) {
    this.page = page;
    this.screen = page.getByTitle('Phone screen').contentFrame();
    this.panel = new ControlPanel(page);
    this.notificationBanner = page.getByRole('log', { name: 'Notification banner' });
  }

  /** Starts the app as a fresh install. */
  async installApp(connection: PreviewConnection): Promise<void> {
    await this.page.addInitScript(state => {
      if (localStorage.getItem('beatline-preview') === null) {
        localStorage.setItem('beatline-preview', JSON.stringify({ state, version: 0 }));
      }
    }, connection);
    await this.page.goto(getSetting('E2E_PREVIEW_URL'));
  }

  /** Keeps the app's storage and the panel's state. */
  async restartApp(): Promise<void> {
    await this.page.reload();
  }

  getButton(name: string | RegExp): Locator {
    return this.screen.getByRole('button', { name, exact: true });
  }

  /** Ignores the screens that navigation keeps mounted below the current one. */
  getText(text: string | RegExp): Locator {
    return this.screen.getByText(text).filter({ visible: true });
  }

  async submitCredentials({ companyCode, employeeId, password }: Credentials): Promise<void> {
    await this.screen.getByLabel('Company code').fill(companyCode);
    await this.screen.getByLabel('Employee ID').fill(employeeId);
    await this.screen.getByLabel('Password', { exact: true }).fill(password);
    await this.getButton('Sign in').click();
  }
}
