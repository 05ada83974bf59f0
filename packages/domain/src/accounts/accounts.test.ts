import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { recoveryCodeKey, signUpForm, typedPassword, usernameKey } from './index';

describe('usernames', () => {
  it('finds a stored username again when it is typed as stored', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'grapheme' }), (typed) => {
        expect(usernameKey(usernameKey(typed))).toBe(usernameKey(typed));
      }),
    );
  });

  it('ignores case, padding and Unicode form', () => {
    fc.assert(
      fc.property(fc.stringMatching(/^[a-zéñ0-9._]{3,20}$/), (name) => {
        expect(usernameKey(` ${name.toUpperCase().normalize('NFD')}\u00A0`)).toBe(name);
      }),
    );
  });
});

describe('passwords and codes', () => {
  it('keeps the case and spaces of a password, but not how its letters were composed', () => {
    expect(typedPassword.parse(' Cafe\u0301 ')).toBe(' Café ');
  });

  it('refuses the username as a password', () => {
    const form = { username: 'ayesha.khatun', password: 'Ayesha.Khatun', terms: 'on' };
    expect(signUpForm.safeParse(form).error?.issues).toMatchObject([{ path: ['password'] }]);
  });

  it('reads look-alike letters and Bengali digits in a recovery code', () => {
    expect(recoveryCodeKey('o1lI – ৭k')).toBe(recoveryCodeKey('0111-7K'));
  });
});
