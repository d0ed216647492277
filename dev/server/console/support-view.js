import { createButton, createElement, createRow } from './dom.js';
import { sendAction } from './requests.js';

function describeDevice({ name, model, online, batteryPct, lastFailedCommand }) {
  return [
    `${name} (${model})`,
    online ? 'online' : 'offline',
    batteryPct !== null && `battery ${batteryPct}%`,
    lastFailedCommand && `last failure: ${lastFailedCommand.action} ${lastFailedCommand.status}`,
  ]
    .filter(Boolean)
    .join(' · ');
}

export function createThreadRows({ ticket, messages }) {
  if (!ticket) return [createElement('small', {}, 'No tickets yet.')];

  const setStatus = (status) => sendAction('PATCH', `/platform/tickets/${ticket.id}`, { status });
  const messageRows = messages.toReversed().map(({ author, body, photoUrls }) =>
    createRow(
      author === 'agent' ? 'Agent' : ticket.residentName,
      body,
      photoUrls.map((url) =>
        createElement('img', { src: `/platform${url}`, alt: 'Attached photo' }),
      ),
    ),
  );
  return [
    createRow(
      `${ticket.category} · ${ticket.status}`,
      ticket.device && describeDevice(ticket.device),
      createButton('Mark in progress', () => setStatus('in_progress')),
      createButton('Close ticket', () => setStatus('closed')),
    ),
    ...messageRows,
  ];
}
