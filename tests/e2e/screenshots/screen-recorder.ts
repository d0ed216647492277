import { randomUUID } from 'node:crypto';
import { join } from 'node:path';
import { AppPage } from '../support/app-page';

const UNIT_ID = 'unit-4b';
const ANIMATION_SETTLE_MS = 700;

export class ScreenRecorder extends AppPage {
  outputDirectory = '';

  /** Waits for `expectedText`, then saves the viewport as `<name>.png`. */
  async captureScreen(name: string, expectedText: string | RegExp) {
    await this.findText(expectedText).waitFor();
    await this.page.waitForTimeout(ANIMATION_SETTLE_MS);
    await this.page.screenshot({
      path: join(this.outputDirectory, `${name}.png`),
      style: '[data-testid="push-banner"] { display: none; } * { outline: none; }',
    });
  }

  async captureScrolled(name: string, expectedText: string | RegExp) {
    await this.findText(expectedText).evaluate((element) =>
      element.scrollIntoView({ block: 'center' }),
    );
    await this.captureScreen(name, expectedText);
  }

  async inviteResident(unitId: string = UNIT_ID, fields: object = {}) {
    const email = `ana.${randomUUID().slice(0, 4)}@example.com`;
    const { code } = await this.devServer.callConsole('POST', `/units/${unitId}/invitations`, {
      email,
      displayName: 'Ana',
      ...fields,
    });
    return { code, email };
  }

  fetchUnit() {
    return this.devServer.callConsole('GET', `/platform/units/${UNIT_ID}`);
  }

  async findDevice(deviceName: string) {
    return (await this.fetchUnit()).devices.find(({ name }) => name === deviceName);
  }

  async controlDevice(deviceName: string, action: object, subpath = '') {
    const { hardwareId } = await this.findDevice(deviceName);
    await this.devServer.callConsole(
      'POST',
      `/units/${UNIT_ID}/hardware/${hardwareId}${subpath}`,
      action,
    );
  }

  async setHubOnline(isOnline: boolean) {
    await this.devServer.callConsole('POST', `/units/${UNIT_ID}/hub`, { isOnline });
  }

  async setPhoneConditions(changes: object) {
    await this.devServer.callConsole('POST', '/phone', changes);
  }
}
