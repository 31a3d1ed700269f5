import type { CheckpointResponse } from '@beatline/api-client';
import { getSetting } from '@beatline/dev/environment';
import { expect, type FrameLocator, type Locator, type Page } from '@playwright/test';

import type { Credentials } from './company';
import { ControlPanel } from './ControlPanel';

interface PreviewConnection {
  faultProxyUrl: string;
  /** The panel lists the checkpoints of this admin's company. */
  adminToken: string;
}

interface IncidentInput {
  title: string;
  description?: string;
  category?: 'Security' | 'Safety' | 'Equipment' | 'Environment' | 'Other';
  severity?: 'Low' | 'Medium' | 'High' | 'Critical';
  /** Taken with the camera. */
  photoCount?: number;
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

  /** Signs in, answers the permission requests, and ends on Home. */
  async signIn(credentials: Credentials): Promise<void> {
    await this.submitCredentials(credentials);
    await this.getButton('Continue').click();
    await expect(this.getText("Today's routes")).toBeVisible();
  }

  /** Also completes the forced password change. Ends on Home. */
  async signInWithTemporaryPassword(credentials: Credentials): Promise<void> {
    const newPassword = 'a password of my own';
    await this.submitCredentials(credentials);
    await this.screen.getByLabel('New password', { exact: true }).fill(newPassword);
    await this.screen.getByLabel('Confirm password', { exact: true }).fill(newPassword);
    await this.getButton('Save password').click();
    await this.getButton('Continue').click();
  }

  /** Starts and ends on Home. */
  async checkIn(): Promise<void> {
    await this.getButton('Check in').click();
    await this.getButton('Take selfie').click();
    await this.getButton('Confirm check-in').click();
    await expect(this.getButton('Check out')).toBeVisible();
  }

  /** Starts and ends on Home. */
  async checkOut(): Promise<void> {
    await this.getButton('Check out').click();
    await this.getButton('Take selfie').click();
    await this.getButton('Confirm check-out').click();
    await expect(this.getButton('Check in')).toBeVisible();
  }

  /** Starts on Home and ends on Active patrol. */
  async startPatrol(routeName: string): Promise<void> {
    await this.getButton('Start patrol').click();
    await expect(this.getButton('Patrol without a route')).toBeVisible();
    await this.screen.getByRole('button', { name: routeName }).click();
    await this.getButton('Take selfie').click();
    await expect(this.getButton('End patrol')).toBeVisible();
  }

  /** Moves to `checkpoint` and scans its code. Starts and ends on Active patrol. */
  async scanCheckpoint(checkpoint: CheckpointResponse): Promise<void> {
    await this.panel.setPosition(checkpoint);
    await this.panel.setQrCodeInView(checkpoint.qrToken);
    await this.getButton('Check in at checkpoint').click();
    if (checkpoint.selfieRequired) {
      await this.getButton('Take selfie').click();
    }
    await expect(this.getText(`${checkpoint.name} visited`)).toBeVisible();
  }

  /** Starts on Active patrol and ends on Home. `reason` is required while checkpoints are left. */
  async endPatrol(reason?: string): Promise<void> {
    await this.getButton('End patrol').click();
    if (reason !== undefined) {
      await this.screen.getByLabel('Reason', { exact: true }).fill(reason);
      await this.getButton('Continue to selfie').click();
    }
    await this.getButton('Take selfie').click();
    await expect(this.getButton('Start patrol')).toBeVisible();
  }

  async openTab(name: 'Home' | 'Issues' | 'History' | 'Profile'): Promise<void> {
    await this.screen.getByRole('tab', { name }).click();
  }

  /** Starts and ends on Home or on Active patrol. */
  async reportIncident({
    title,
    description = '',
    category = 'Security',
    severity = 'High',
    photoCount = 0,
  }: IncidentInput): Promise<void> {
    await this.getButton('Report incident').click();
    await this.screen.getByRole('radio', { name: category }).click();
    await this.screen.getByRole('radio', { name: severity }).click();
    await this.screen.getByLabel('Title', { exact: true }).fill(title);
    await this.screen.getByLabel('Description', { exact: true }).fill(description);
    for (let photoNumber = 1; photoNumber <= photoCount; photoNumber += 1) {
      await this.getButton('Camera').click();
      await this.getButton('Take photo').click();
      await expect(this.getButton(`Remove Photo ${photoNumber}`)).toBeVisible();
    }
    await expect(this.getButton('Adjust on map')).toBeVisible();
    await this.getButton('Submit report').click();
    await expect(this.getButton('Report incident')).toBeVisible();
  }

  /** Starts on any tab and ends on Sign in. */
  async signOut(): Promise<void> {
    await this.openTab('Profile');
    await this.getButton('Sign out').click();
    await this.getButton('Sign out now').click();
    await expect(this.getButton('Sign in')).toBeVisible();
  }
}
