import { randomInt } from 'node:crypto';
import {
  DAY_MS,
  type InvitationRequest,
  type InvitedLockGrant,
  toIsoString,
} from '@casita/contracts';
import type { SampleUnit, SimulatedDevice } from '@casita/simulators';
import type { DevBackend } from './dev-backend';

export interface TestLogin {
  description: string;
  email: string;
  code: string | undefined;
}

export function generatePin(): string {
  return String(randomInt(100_000, 1_000_000));
}

function listAssignedLocks({ devices }: SampleUnit): SimulatedDevice[] {
  return [devices.nukiLock, devices.zigbeeLock].filter(({ id }) => id !== '');
}

export function createGrantsForAllLocks(unit: SampleUnit): InvitedLockGrant[] {
  const pin = generatePin();
  return listAssignedLocks(unit).map((lock) => unit.createLockGrant(lock, { pin }));
}

/** Creates a unit with every device type, an empty unit and an expired invitation. */
export async function seedBackend(backend: DevBackend): Promise<TestLogin[]> {
  const fullUnit = await backend.createUnit('unit-4b', 'Unit 4B');
  const emptyUnit = await backend.createUnit('unit-2a', 'Unit 2A');
  for (const device of fullUnit.hub.devices) await fullUnit.assignDevice(device);

  async function createLogin(description: string, request: InvitationRequest): Promise<TestLogin> {
    const { code } = await backend.inviteResident(request);
    return { description, email: request.email, code };
  }
  return [
    await createLogin('Every device type', {
      unitId: fullUnit.id,
      email: 'ana@example.com',
      displayName: 'Ana',
      lockAccess: createGrantsForAllLocks(fullUnit),
    }),
    await createLogin('Empty unit', {
      unitId: emptyUnit.id,
      email: 'ben@example.com',
      displayName: 'Ben',
    }),
    await createLogin('Expired invitation', {
      unitId: emptyUnit.id,
      email: 'cleo@example.com',
      displayName: 'Cleo',
      expiresAt: toIsoString(Date.now() - DAY_MS),
    }),
  ];
}
