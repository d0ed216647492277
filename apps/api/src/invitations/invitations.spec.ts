import { DAY_MS, toIsoString } from '@casita/contracts';
import { SAMPLE_PROPERTY } from '@casita/simulators';
import { describe, expect, it } from 'vitest';
import { readStoredBytes, startTestApi } from '../../test/test-api';
import {
  createTestInvitation,
  createTestResident,
  startOccupiedUnit,
} from '../../test/test-resident';

async function startWithInvitation(fields = {}) {
  const api = await startTestApi();
  const unit = await api.createUnit();
  const invitation = await createTestInvitation(api, unit, { email: 'ana@example.com', ...fields });
  return {
    api,
    invitation,
    validateCode: (code = invitation.code) =>
      api.anonymous.post('/invitations/validate').send({ code }),
    signIn: (email = invitation.email, invitationCode = invitation.code) =>
      api.anonymous.post('/auth/sign-in').send({ email, invitationCode }),
  };
}

describe('the invitation e-mail', () => {
  it('contains 12 Crockford base32 characters in groups of four', async () => {
    const { invitation } = await startWithInvitation();

    expect(invitation.code).toMatch(/^[0-9A-HJKMNP-TV-Z]{4}(-[0-9A-HJKMNP-TV-Z]{4}){2}$/);
  });

  it('links to a redirect that opens the app with the code', async () => {
    const { api, invitation } = await startWithInvitation();
    const [, path] = invitation.mail.text.match(/https:\/\/casita\.example(\S+)/);

    const response = await api.anonymous.get(path);

    expect(response.headers.location).toBe(`casita://invitation?code=${invitation.code}`);
  });

  it('is in the requested language', async () => {
    const { invitation } = await startWithInvitation({ language: 'es' });

    expect(invitation.mail.subject).toBe('Tu invitación a Casita de Alder Court');
  });

  it('escapes HTML in a name', async () => {
    const { invitation } = await startWithInvitation({ displayName: '<b>Ana</b>' });

    expect(invitation.mail.html).toContain('&lt;b&gt;Ana&lt;/b&gt;');
  });

  it('goes only to the invited address when a name contains a header', async () => {
    const { invitation } = await startWithInvitation({
      displayName: 'Ana\r\nBcc: other@example.com',
    });

    expect(invitation.mail.recipients).toEqual(['ana@example.com']);
  });

  it('does not contain the PIN', async () => {
    const { api, unit, zigbeeLock } = await startOccupiedUnit('zigbeeLock');

    const { mail } = await createTestInvitation(api, unit, {
      lockAccess: [unit.createLockGrant(zigbeeLock, { pin: '73519046' })],
    });

    expect(mail.text + mail.html).not.toContain('73519046');
  });

  it('returns 502 when the SMTP server rejects it', async () => {
    const { api, unit } = await startOccupiedUnit();
    api.simulators.smtp.isRejecting = true;

    const response = await api.platform
      .post('/platform/invitations')
      .send({ unitId: unit.id, email: 'ana@example.com', displayName: 'Ana' });

    expect(response.body).toMatchObject({ statusCode: 502, code: 'mail_unavailable' });
  });
});

describe('POST /invitations/validate', () => {
  it('returns the unit and a masked address', async () => {
    const { validateCode } = await startWithInvitation();

    expect((await validateCode()).body).toEqual({
      propertyName: 'Alder Court',
      unitLabel: 'Unit 4B',
      maskedEmail: 'a•••@example.com',
    });
  });

  it('returns 404 with the sender address for an unknown code', async () => {
    const { validateCode } = await startWithInvitation();

    expect((await validateCode('AAAA-AAAA-AAAA')).body).toMatchObject({
      statusCode: 404,
      code: 'invitation_unknown',
      propertyContact: { email: 'hello@casita.example' },
    });
  });

  it('returns 410 with the property contact after 14 days', async () => {
    const { api, validateCode } = await startWithInvitation();

    await api.advanceTime(14 * DAY_MS);

    expect((await validateCode()).body).toMatchObject({
      statusCode: 410,
      code: 'invitation_expired',
      propertyContact: { email: SAMPLE_PROPERTY.email, phone: SAMPLE_PROPERTY.phone },
    });
  });

  it('returns invitation_used after sign-in', async () => {
    const { signIn, validateCode } = await startWithInvitation();

    await signIn();

    expect((await validateCode()).body.code).toBe('invitation_used');
  });

  it('returns invitation_revoked after revocation', async () => {
    const { api, invitation, validateCode } = await startWithInvitation();

    await api.platform.delete(`/platform/invitations/${invitation.id}`);

    expect((await validateCode()).body.code).toBe('invitation_revoked');
  });
});

describe('sign-in with an invitation', () => {
  it('marks the invitation as accepted', async () => {
    const { api, invitation, signIn } = await startWithInvitation();

    await signIn();

    expect((await api.platform.get(`/platform/invitations/${invitation.id}`)).body.status).toBe(
      'accepted',
    );
  });

  it('accepts the address and the code as people type them', async () => {
    const { invitation, signIn } = await startWithInvitation();

    const response = await signIn(
      ' Ana@Example.COM ',
      ` ${invitation.code.toLowerCase().replaceAll('-', ' ')}\n`,
    );

    expect(response.status).toBe(200);
  });

  it('returns 401 for another address', async () => {
    const { signIn } = await startWithInvitation();

    expect((await signIn('other@example.com')).body).toMatchObject({
      statusCode: 401,
      code: 'sign_in_failed',
    });
  });

  it('returns 401 for an expired invitation', async () => {
    const { api, signIn } = await startWithInvitation();

    await api.advanceTime(14 * DAY_MS);

    expect((await signIn()).status).toBe(401);
  });

  it('succeeds once when two requests race', async () => {
    const { signIn } = await startWithInvitation();

    const responses = await Promise.all([signIn(), signIn()]);

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 401]);
  });

  it('starts with the default preferences', async () => {
    const { signIn } = await startWithInvitation();

    expect((await signIn()).body.resident).toMatchObject({
      locale: 'system',
      theme: 'auto',
      tempUnit: 'F',
    });
  });

  it('signs a current resident in to the same account', async () => {
    const { api, unit, resident } = await startOccupiedUnit();

    const secondPhone = await createTestResident(api, unit, { email: resident.email });

    expect(secondPhone.id).toBe(resident.id);
  });

  it('leaves the code out of the database and the logs', async () => {
    const { api, invitation, signIn } = await startWithInvitation();
    await api.anonymous.get('/invitations/open').query({ code: invitation.code });

    await signIn();

    expect(readStoredBytes(api)).not.toMatch(new RegExp(invitation.code.replaceAll('-', '-?')));
  });

  it('revokes an older invitation to the same address', async () => {
    const { api, unit } = await startOccupiedUnit();
    const { email, code } = await createTestInvitation(api, unit);

    await createTestResident(api, unit, { email });

    const response = await api.anonymous.post('/invitations/validate').send({ code });
    expect(response.body.code).toBe('invitation_revoked');
  });
});

describe('a second invitation before move-in', () => {
  it('returns 409 for a different moveInAt', async () => {
    const { api, unit } = await startOccupiedUnit();
    const now = api.clock.now();
    const { email } = await createTestResident(api, unit, { moveInAt: toIsoString(now + DAY_MS) });

    const response = await api.platform.post('/platform/invitations').send({
      unitId: unit.id,
      email,
      displayName: 'Ana',
      moveInAt: toIsoString(now + 30 * DAY_MS),
    });

    expect(response.body).toMatchObject({
      statusCode: 409,
      message: expect.stringMatching(/^moveInAt:/),
    });
  });
});
