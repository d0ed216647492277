import { expect } from '@playwright/test';
import { AppPage } from '../support/app-page';
import { test } from '../support/dev-server';

async function openConsole(context, devServer) {
  const consolePage = await context.newPage();
  await consolePage.goto(devServer.consoleUrl);
  return consolePage;
}

async function signInThroughConsole(app: AppPage, consolePage, email: string) {
  await consolePage.getByLabel('Name').fill('Dana');
  await consolePage.getByLabel('E-mail').fill(email);
  await consolePage.getByRole('button', { name: 'Invite' }).click();
  const code = await consolePage
    .locator('summary', { hasText: email })
    .locator('strong')
    .textContent();
  await app.signIn({ code, email });
}

test('the printed invitation leads to a confirmed dimmer level', async ({
  page,
  context,
  devServer,
}) => {
  const app = new AppPage(page, devServer);
  await app.signIn(devServer.findLogin('Every device type'));
  await app.pressButton(/^Living room/);
  const slider = page.getByRole('slider').getByRole('slider', { includeHidden: true });
  await slider.hover();
  const { x, y, width, height } = await slider.boundingBox();

  await page.mouse.move(x + 5, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width / 2, y + height / 2, { steps: 10 });
  await page.mouse.up();

  await expect(app.findText('Set')).toBeVisible();
  await expect(app.findText('On · 50%')).toBeVisible();
  const consolePage = await openConsole(context, devServer);
  await expect(consolePage.getByRole('group', { name: 'Living room' })).toContainText(
    'brightness: 127',
  );
});

test('acceptance check 10: a ticket with an uploaded photo gets a live reply', async ({
  page,
  context,
  devServer,
}) => {
  const markupText = '¿Señal? 🔑 <b>not bold</b>';
  const app = new AppPage(page, devServer);
  const consolePage = await openConsole(context, devServer);
  await signInThroughConsole(app, consolePage, 'dana@example.com');
  await app.findControl('Support', 'tab').click();
  await app.pressButton('New ticket');
  await app.fillField('Subject', 'Keypad is slow');
  await app.fillField('Description', markupText);
  await app.attachPhoto();
  await app.pressButton('Send ticket');
  await expect(consolePage.getByText(markupText)).toBeVisible();
  await expect(consolePage.getByAltText('Attached photo')).toHaveJSProperty('naturalWidth', 900);

  await consolePage.getByLabel('Reply').fill(`Reply: ${markupText}`);
  await consolePage.getByRole('button', { name: 'Send reply' }).click();

  await expect(app.findText(`Reply: ${markupText}`)).toBeVisible();
  await expect(app.findText('Open')).toBeVisible();
});

test('a smoke alarm triggered in the console opens Alert detail from its push', async ({
  page,
  context,
  devServer,
}) => {
  const app = new AppPage(page, devServer);
  const consolePage = await openConsole(context, devServer);
  const tokenRegistration = page.waitForResponse('**/me/push-token', { timeout: 0 });
  await signInThroughConsole(app, consolePage, 'eli@example.com');
  await tokenRegistration;
  await consolePage
    .getByRole('group', { name: 'Hallway' })
    .getByRole('button', { name: 'Trigger' })
    .click();

  await page.getByTestId('push-banner').click();

  await expect(app.findText(app.text.alert.advice.smoke)).toBeVisible();
});
