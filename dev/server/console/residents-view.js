import { createButton, createRow } from './dom.js';
import { sendAction } from './requests.js';

function createAccessRow(unit, resident, lock) {
  const grant = resident.lockAccess.find(({ deviceId }) => deviceId === lock.id);
  const saveGrant = (isExpired) =>
    sendAction('POST', `/units/${unit.id}/hardware/${lock.hardwareId}/grants`, {
      residentId: resident.id,
      isExpired,
    });
  return createRow(
    `${resident.displayName}: ${lock.name}`,
    grant
      ? `Until ${new Date(grant.validTo).toLocaleString()} · PIN ${grant.pinStatus}`
      : 'No access',
    createButton('Grant with a new PIN', () => saveGrant(false)),
    createButton('Expire', () => saveGrant(true)),
    createButton('Revoke', () =>
      sendAction('DELETE', `/platform/residents/${resident.id}/lock-access/${lock.id}`),
    ),
  );
}

function createRevocationRow({ id, confirmedBy, authorizationId }) {
  if (confirmedBy === 'lock')
    return createRow('Pending revocation', 'Waiting for the lock to delete a PIN.');
  return createRow(
    'Pending revocation',
    `Remove ${authorizationId === null ? 'the old PIN' : `authorization ${authorizationId}`} from the Nuki lock.`,
    createButton('Confirm removal', () =>
      sendAction('DELETE', `/platform/pending-revocations/${id}`),
    ),
  );
}

export function createResidentRows(unit) {
  const locks = unit.devices.filter(({ type }) => type === 'lock');
  const residentRows = unit.residents.flatMap((resident) => [
    createRow(
      resident.displayName,
      resident.email,
      createButton('Move out', () => sendAction('DELETE', `/platform/residents/${resident.id}`)),
    ),
    ...locks.map((lock) => createAccessRow(unit, resident, lock)),
  ]);
  return [...residentRows, ...unit.pendingRevocations.map(createRevocationRow)];
}
