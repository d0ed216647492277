import { DAY_MS } from '@casita/contracts';
import { screen } from '@testing-library/react-native';
import { backend } from './support/backend';
import {
  enterText,
  openLockScreen,
  openTab,
  pressControl,
  waitForValue,
} from './support/interactions';
import { startSignedIn } from './support/test-phone';

const PNG_PHOTO =
  'data:image/png;base64,iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mP8z8BQDwAEhQGAhKmMIQAAAABJRU5ErkJggg==';
const GIF_NAMED_JPEG = 'data:image/jpeg;base64,R0lGODlhAQABAAAAACwAAAAAAQABAAACAkQBADs=';

async function fillTicketForm(photos: string[] = []) {
  const { phone } = await startSignedIn();
  jest.spyOn(phone.services.imagePicker, 'pickPhotos').mockResolvedValue(photos);
  await openTab('Support');
  await pressControl('New ticket');
  await enterText('Subject', 'Keypad is slow');
  await enterText('Description', 'It lags.');
  await pressControl('Library');
  if (photos.length > 0) await screen.findByRole('button', { name: 'Remove photo 1' });
  return phone;
}

async function createTicket(photos: string[] = []) {
  const phone = await fillTicketForm(photos);
  await pressControl('Send ticket');
  await screen.findByText('It lags.');
  const [ticket] = await backend.callPlatform('GET', '/tickets');
  const path = `/tickets/${ticket.id}`;
  return {
    phone,
    ticket,
    sendReply: (body: string) => backend.callPlatform('POST', `${path}/messages`, { body }),
    closeTicket: () => backend.callPlatform('PATCH', path, { status: 'closed' }),
    fetchMessages: () => backend.callPlatform('GET', `${path}/messages`),
  };
}

async function sendMessage(body: string) {
  await enterText('Message', body);
  await pressControl('Send');
}

async function relaunchIntoThread(phone) {
  await phone.relaunchApp();
  await openTab('Support');
  await pressControl(/Keypad is slow/);
}

describe('acceptance check 10: support ticket chat', () => {
  it('uploads the photo with the ticket', async () => {
    const { ticket } = await createTicket([PNG_PHOTO]);

    expect(ticket.lastMessage.photoUrls).toEqual([expect.stringMatching(/^\/photos\//)]);
  });

  it('lists the ticket as open', async () => {
    await createTicket([PNG_PHOTO]);

    await pressControl('Back');

    expect(await screen.findByRole('button', { name: /Keypad is slow/ })).toHaveTextContent(
      /Open.*You: It lags/,
    );
  });

  it("shows the agent's reply, as text, without a refresh", async () => {
    const { sendReply } = await createTicket([PNG_PHOTO]);

    await sendReply('¿Mañana? 🔑 <b>2 PM</b>');

    expect(await screen.findByText('¿Mañana? 🔑 <b>2 PM</b>')).toBeOnTheScreen();
  });
});

describe('the new ticket form', () => {
  it('shows an error beside a short subject', async () => {
    await fillTicketForm();
    await enterText('Subject', 'ab');

    await pressControl('Send ticket');

    expect(await screen.findByText('Use 3 to 80 characters.')).toBeOnTheScreen();
  });

  it('keeps the draft when the server rejects a photo', async () => {
    await fillTicketForm([GIF_NAMED_JPEG]);

    await pressControl('Send ticket');

    expect(await screen.findByText(/isn't a complete JPEG or PNG/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Description')).toHaveDisplayValue('It lags.');
  });

  it.each([
    ['a fourth photo', [1, 2, 3, 4].map((number) => `${PNG_PHOTO}#${number}`), /up to 3 photos/],
    ['an 11 MB photo', [`data:image/jpeg;base64,${'A'.repeat(15_000_000)}`], /10 MB or less/],
    ['a denied camera permission', 'permission_denied', /Allow Casita to use the camera/],
  ])('explains %s', async (_problem, pickerResult, expectedMessage) => {
    const phone = await fillTicketForm();
    phone.services.imagePicker.pickPhotos.mockResolvedValue(pickerResult);

    await pressControl('Camera');

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  it('restores the draft after a restart', async () => {
    const phone = await fillTicketForm();
    await phone.relaunchApp();
    await openTab('Support');

    await pressControl('New ticket');

    expect(await screen.findByLabelText('Description')).toHaveDisplayValue('It lags.');
  });

  it('is prefilled by "Report a problem"', async () => {
    await startSignedIn(['nukiLock']);
    await openLockScreen('Front door');
    await pressControl(/Report a problem/);
    await enterText('Description', 'It lags.');

    await pressControl('Send ticket');

    await screen.findByText('It lags.');
    expect(await backend.callPlatform('GET', '/tickets')).toMatchObject([
      {
        subject: 'Problem with Front door',
        category: 'lock',
        device: { model: 'Nuki Smart Lock' },
      },
    ]);
  });
});

describe('a message that is sent as the socket drops', () => {
  async function sendIntoDroppedSocket() {
    const context = await createTicket();
    await backend.setPhoneLinkState('stalled');
    await sendMessage('Still slow');
    await screen.findByText(/Sending…/);
    await context.phone.setNetwork(false);
    await screen.findByText('Not sent');
    await context.phone.setNetwork(true);
    await relaunchIntoThread(context.phone);
    return context;
  }

  it('is still shown as failed after a restart', async () => {
    await sendIntoDroppedSocket();

    expect(await screen.findByText('Not sent')).toBeOnTheScreen();
  });

  it('exists exactly once after Retry', async () => {
    const { fetchMessages } = await sendIntoDroppedSocket();

    await pressControl('Retry');

    await waitForValue(() => screen.getAllByText(/· Sent$/).length, 2);
    expect(await fetchMessages()).toMatchObject([{ body: 'Still slow' }, { body: 'It lags.' }]);
  });
});

describe('the thread', () => {
  it('sends a photo with a message', async () => {
    const { phone, fetchMessages } = await createTicket();
    phone.services.imagePicker.pickPhotos.mockResolvedValue([PNG_PHOTO]);
    await pressControl('Attach a photo');
    await pressControl('Camera');
    await screen.findByRole('button', { name: 'Remove photo 1' });

    await sendMessage('Here it is');

    await waitForValue(async () => (await fetchMessages())[0].photoUrls.length, 1);
  });

  it('returns a failed message to the composer with Edit', async () => {
    const { phone } = await createTicket();
    await phone.setNetwork(false);
    await sendMessage('Still slow');

    await pressControl('Edit');

    expect(screen.getByLabelText('Message')).toHaveDisplayValue('Still slow');
  });

  it('disables Send while a photo is being converted', async () => {
    const { phone } = await createTicket();
    phone.services.imagePicker.pickPhotos.mockReturnValue(new Promise(() => {}));
    await enterText('Message', 'Here it is');
    await pressControl('Attach a photo');

    await pressControl('Camera');

    expect(await screen.findByRole('button', { name: 'Send', disabled: true })).toBeOnTheScreen();
  });

  it('opens a photo full screen', async () => {
    await createTicket([PNG_PHOTO]);

    await pressControl('View photo 1');

    expect(await screen.findByRole('button', { name: 'Close photo' })).toBeOnTheScreen();
  });

  it('restores an unsent reply after a restart', async () => {
    const { phone } = await createTicket();
    await enterText('Message', 'Half a thought');

    await relaunchIntoThread(phone);

    expect(await screen.findByLabelText('Message')).toHaveDisplayValue('Half a thought');
  });

  it('shows a reply that was written while the phone was offline', async () => {
    const { phone, sendReply } = await createTicket();
    await phone.setNetwork(false);
    await sendReply('On our way');

    await phone.setNetwork(true);

    expect(await screen.findByText('On our way')).toBeOnTheScreen();
  });

  it('opens from the push for a reply', async () => {
    const { phone, sendReply } = await createTicket();
    await phone.quitApp();
    await sendReply('On our way');

    await phone.tapNotification();
    await phone.launchApp();

    expect(await screen.findByText('On our way')).toBeOnTheScreen();
  });

  it('is read-only once closed', async () => {
    const { closeTicket } = await createTicket();

    await closeTicket();

    await screen.findByText('Closed');
    expect(screen.queryByLabelText('Message')).toBeNull();
  });

  it('accepts messages again after Reopen', async () => {
    const { closeTicket } = await createTicket();
    await closeTicket();

    await pressControl('Reopen');

    expect(await screen.findByLabelText('Message')).toBeOnTheScreen();
  });

  it('offers no Reopen after 7 days', async () => {
    const { phone, closeTicket } = await createTicket();
    await closeTicket();
    await screen.findByText('Reopen');

    await phone.advanceTime(7 * DAY_MS + 1);

    expect(screen.queryByText('Reopen')).toBeNull();
  });
});
