import en from '@casita/mobile/locales/en.json' with { type: 'json' };
import es from '@casita/mobile/locales/es.json' with { type: 'json' };
import type { Page } from '@playwright/test';
import type { DevServer } from './dev-server';
import { createTestPhoto } from './test-photo';

/** Operates the browser preview by role and visible text. */
export class AppPage {
  readonly text: typeof en;

  constructor(
    readonly page: Page,
    readonly devServer: DevServer,
    language: 'en' | 'es' = 'en',
  ) {
    this.text = { en, es }[language];
  }

  async openPath(path: string) {
    await this.page.goto(this.devServer.appUrl + path);
  }

  findText(text: string | RegExp) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true }).first();
  }

  findControl(
    name: string | RegExp,
    role: 'button' | 'radio' | 'switch' | 'tab' | 'textbox' = 'button',
  ) {
    return this.page.getByRole(role, { name, exact: true }).first();
  }

  async pressButton(name: string | RegExp) {
    await this.findControl(name).click();
  }

  async fillField(label: string, value: string) {
    await this.findControl(label, 'textbox').fill(value);
  }

  async signIn({ code, email }: { code: string; email: string }) {
    await this.openPath('/');
    await this.pressButton(this.text.welcome.haveInvitation);
    await this.fillField(this.text.invitation.code, code);
    await this.pressButton(this.text.common.continue);
    await this.fillField(this.text.signIn.email, email);
    await this.pressButton(this.text.signIn.submit);
    await this.findText(this.text.connection.online).waitFor();
  }

  async attachPhoto() {
    const fileChooser = this.page.waitForEvent('filechooser');
    await this.pressButton(this.text.photos.library);
    await (await fileChooser).setFiles(await createTestPhoto());
    await this.findControl(this.text.photos.remove.replace('%{number}', '1')).waitFor();
  }
}
