import type { Position } from '@beatline/dev/demo';
import type { FaultMode } from '@beatline/dev/fault-proxy';
import { expect, type Locator, type Page } from '@playwright/test';

type PermissionLabel = 'Location' | 'Background' | 'Camera' | 'Photos' | 'Notifications';

/** The preview's panel, which drives the stand-in device. */
export class ControlPanel {
  readonly root: Locator;
  readonly trackingNotice: Locator;
  private readonly page: Page;

  constructor(page: Page) {
    this.page = page;
    this.root = page.getByRole('complementary', { name: 'Control panel' });
    this.trackingNotice = this.root.getByRole('note', { name: 'Tracking notice' });
  }

  /** Emits a fix at `position` at once, and then every second. */
  async setPosition({ lat, lng }: Position): Promise<void> {
    const field = this.root.getByLabel('Coordinates');
    await field.fill(`${lat}, ${lng}`);
    await field.press('Enter');
  }

  async setAccuracy(accuracyM: number): Promise<void> {
    await this.root.getByLabel('Accuracy').fill(String(accuracyM));
  }

  async setSwitch(
    label: 'GPS signal' | 'Report as a mock location' | 'Deny when the app asks' | 'Storage full',
    isOn: boolean,
  ): Promise<void> {
    await this.root.getByLabel(label).setChecked(isOn);
  }

  /** Puts a code with `content` in view of the scanner. An empty string removes it. */
  async setQrCodeInView(content: string): Promise<void> {
    await this.root.getByLabel('Code in view').selectOption('text');
    await this.root.getByLabel('Code text').fill(content);
  }

  async setPermission(
    label: PermissionLabel,
    status: 'granted' | 'requestable' | 'blocked',
  ): Promise<void> {
    await this.root.getByLabel(label, { exact: true }).selectOption(status);
  }

  async setAirplaneMode(isOn: boolean): Promise<void> {
    await this.root.getByLabel('Airplane mode').setChecked(isOn);
    const name = isOn ? 'No mobile signal' : 'Mobile signal';
    await expect(this.page.getByRole('img', { name, exact: true })).toBeAttached();
  }

  async setFaultMode(mode: FaultMode): Promise<void> {
    const response = this.page.waitForResponse('**/__faults');
    await this.root.getByLabel('Fault').selectOption(mode);
    await response;
  }

  async pushZoneAlert(type: 'entry' | 'exit'): Promise<void> {
    await this.root.getByRole('button', { name: `Push zone ${type}` }).click();
  }
}
