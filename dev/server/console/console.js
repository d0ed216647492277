import { createCheckbox, createElement, createRow, renderOnChange } from './dom.js';
import { createHardwareRows } from './hardware-view.js';
import { fetchJson, sendAction } from './requests.js';
import { createResidentRows } from './residents-view.js';
import { createThreadRows } from './support-view.js';

const POLL_INTERVAL_MS = 1000;
const PHONE_CONDITION_LABELS = {
  hasNetwork: 'Network',
  isBluetoothOn: 'Bluetooth on',
  isBluetoothPermitted: 'Bluetooth permitted',
  isNearDoor: 'Near the door',
  isPushPermitted: 'Notifications permitted',
  hasPasscode: 'Passcode set',
};

const unitSelect = document.getElementById('unit');
const ticketSelect = document.getElementById('ticket');

function createPhoneControls(conditions) {
  return Object.entries(PHONE_CONDITION_LABELS).map(([name, label]) =>
    createCheckbox(label, conditions[name], (checked) =>
      sendAction('POST', '/phone', { [name]: checked }),
    ),
  );
}

function createMailRows(mailbox) {
  return mailbox
    .toReversed()
    .map(({ recipients, subject, text, code }) =>
      createElement(
        'details',
        { className: 'row' },
        createElement('summary', {}, createElement('strong', {}, code), ` to ${recipients}`),
        createElement('small', {}, `${subject}\n\n${text}`),
      ),
    );
}

async function renderSupport() {
  const tickets = (await fetchJson('/platform/tickets')).toReversed();
  const ticket = tickets.find(({ id }) => id === ticketSelect.value) ?? tickets[0];
  renderOnChange('ticket', tickets, () =>
    tickets.map(({ id, subject }) => new Option(subject, id, false, id === ticket.id)),
  );
  const messages = ticket ? await fetchJson(`/platform/tickets/${ticket.id}/messages`) : [];
  renderOnChange('thread', { ticket, messages }, createThreadRows);
  ticketSelect.hidden = !ticket;
  document.getElementById('reply-form').hidden = !ticket;
}

async function renderPage() {
  const { units, phone, mailbox, pushes } = await fetchJson('/state');
  if (unitSelect.length === 0)
    unitSelect.append(...units.map(({ id, label }) => new Option(label, id)));
  const unit = units.find(({ id }) => id === unitSelect.value);
  renderOnChange('hardware', unit, createHardwareRows);
  renderOnChange('residents', unit, createResidentRows);
  renderOnChange('phone', phone, createPhoneControls);
  renderOnChange('mailbox', mailbox, createMailRows);
  renderOnChange('pushes', pushes, () =>
    pushes.toReversed().map(({ title, message }) => createRow(title, message)),
  );
  await renderSupport();
}

function handleSubmissions(formId, getPath) {
  const form = document.getElementById(formId);
  form.addEventListener('submit', async (event) => {
    event.preventDefault();
    if (await sendAction('POST', getPath(), Object.fromEntries(new FormData(form)))) form.reset();
  });
}

handleSubmissions('invitation-form', () => `/units/${unitSelect.value}/invitations`);
handleSubmissions('reply-form', () => `/platform/tickets/${ticketSelect.value}/messages`);
unitSelect.addEventListener('change', renderPage);
ticketSelect.addEventListener('change', renderPage);
document.addEventListener('statechange', renderPage);
setInterval(renderPage, POLL_INTERVAL_MS);
await renderPage();
