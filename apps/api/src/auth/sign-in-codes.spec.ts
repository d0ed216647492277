import { HOUR_MS, MINUTE_MS } from '@casita/contracts';
import { describe, expect, it } from 'vitest';
import { startOccupiedUnit } from '../../test/test-resident';
import { signInCodes } from './sign-in-codes.table';

async function startWithCode() {
  const { api, resident } = await startOccupiedUnit();
  const code = await resident.requestSignInCode();
  const signIn = (signInCode) =>
    api.anonymous.post('/auth/sign-in').send({ email: resident.email, signInCode });
  return { api, resident, code, signIn };
}

describe('sign-in with an e-mailed code', () => {
  it('signs in to the same account', async () => {
    const { resident, code, signIn } = await startWithCode();

    expect((await signIn(code)).body.resident.id).toBe(resident.id);
  });

  it('accepts a code with spaces and a dash', async () => {
    const { code, signIn } = await startWithCode();

    expect((await signIn(` ${code.slice(0, 4)} - ${code.slice(4)} `)).status).toBe(200);
  });

  it('rejects an address without a code', async () => {
    const { signIn } = await startWithCode();

    expect((await signIn(undefined)).status).toBe(400);
  });

  it('rejects a second use', async () => {
    const { code, signIn } = await startWithCode();
    await signIn(code);

    expect((await signIn(code)).status).toBe(401);
  });

  it.each([
    [10 * MINUTE_MS - 1, 200],
    [10 * MINUTE_MS, 401],
  ])('after %i ms returns %i', async (elapsedMs, expectedStatus) => {
    const { api, code, signIn } = await startWithCode();

    await api.advanceTime(elapsedMs);

    expect((await signIn(code)).status).toBe(expectedStatus);
  });

  it.each([
    [4, 200],
    [5, 401],
  ])(
    'after %i wrong attempts returns %i for the right code',
    async (attemptCount, expectedStatus) => {
      const { code, signIn } = await startWithCode();
      const wrongCode = code === '00000000' ? '11111111' : '00000000';
      for (let attempt = 0; attempt < attemptCount; attempt += 1) await signIn(wrongCode);

      expect((await signIn(code)).status).toBe(expectedStatus);
    },
  );

  it('rejects the code after move-out', async () => {
    const { resident, code, signIn } = await startWithCode();

    await resident.moveOut();

    expect((await signIn(code)).status).toBe(401);
  });
});

describe('POST /auth/sign-in-codes', () => {
  it('returns 202 for an unknown address', async () => {
    const { api } = await startOccupiedUnit();

    const response = await api.anonymous
      .post('/auth/sign-in-codes')
      .send({ email: 'unknown@example.com' });

    expect(response.status).toBe(202);
  });

  it('issues at most 5 codes an hour', async () => {
    const { api, resident } = await startOccupiedUnit();

    for (let index = 0; index < 7; index += 1) {
      await api.anonymous.post('/auth/sign-in-codes').send({ email: resident.email }).expect(202);
    }

    expect(await api.orm.$count(signInCodes)).toBe(5);
  });

  it('prunes codes after an hour', async () => {
    const { api } = await startWithCode();

    await api.advanceTime(HOUR_MS);

    expect(await api.orm.$count(signInCodes)).toBe(0);
  });

  it("writes the e-mail in the language of the resident's phone", async () => {
    const { api, resident } = await startOccupiedUnit();
    await resident.registerPushToken({ systemLanguage: 'es-MX' });

    await resident.requestSignInCode();

    expect(api.simulators.smtp.mailbox.at(-1).subject).toBe(
      'Tu código para iniciar sesión en Casita',
    );
  });
});
