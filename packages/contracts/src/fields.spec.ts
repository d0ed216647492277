import { describe, expect, it } from 'vitest';
import { signInCodeSchema } from './auth';
import { createSingleLineSchema, emailSchema, timestampSchema } from './fields';
import { invitationCodeSchema } from './invitations';
import { lockGrantRequestSchema } from './platform';
import { messageBodySchema } from './tickets';

describe('input as people type it', () => {
  it.each([
    '7k20-9qxd-4tr1',
    ' 7K20 9QXD 4TR1\n',
    '7K2O–9QXD—4TRl',
    '7K20\u00A09QXD\u200B4TRI',
    '７Ｋ２０9QXD4TR1',
  ])('reads the invitation code %j', (code) => {
    expect(invitationCodeSchema.parse(code)).toBe('7K209QXD4TR1');
  });

  it('keeps the leading zeros of a sign-in code', () => {
    expect(signInCodeSchema.parse(' 0012-3456 ')).toBe('00123456');
  });

  it('reads an address with capitals, spaces and direction marks', () => {
    expect(emailSchema.parse("\u202A Ana.O'Neil+Home@Example.COM\u202C ")).toBe(
      "ana.o'neil+home@example.com",
    );
  });

  it('reduces a name to one line', () => {
    expect(createSingleLineSchema(1, 80).parse(' Jose\u0301\r\n\tRuiz ')).toBe('José Ruiz');
  });

  it('keeps the line breaks of a message', () => {
    expect(messageBodySchema.parse(' one\r\ntwo\n')).toBe('one\ntwo');
  });
});

describe('lockGrantRequestSchema', () => {
  const grant = {
    pin: '0042',
    validFrom: '2027-01-01T00:00:00-08:00',
    validTo: '2028-01-01T00:00:00Z',
  };

  it.each([
    ['pin', '123'],
    ['pin', 1234],
    ['validFrom', '2027-01-01T00:00:00'],
    ['validTo', '2026-01-01T00:00:00Z'],
  ])('rejects the %s %j', (field, value) => {
    const { error } = lockGrantRequestSchema.safeParse({ ...grant, [field]: value });

    expect(error.issues[0].path).toEqual([field]);
  });
});

describe('timestampSchema', () => {
  it.each(['2027-01-01 00:00:00-08:00', '2027-01-01T00:00:00-0800', ' 2027-01-01T08:00:00Z '])(
    'reads %j as 08:00 UTC',
    (text) => {
      expect(Date.parse(timestampSchema.parse(text))).toBe(Date.UTC(2027, 0, 1, 8));
    },
  );

  it('rejects a time without an offset', () => {
    expect(timestampSchema.safeParse('2027-01-01T00:00:00').success).toBe(false);
  });
});
