import type { Field, Page } from './page';

const username: Field = {
  name: 'username',
  label: 'accounts.username',
  type: 'text',
  autocomplete: 'username',
};
const password: Field = {
  name: 'password',
  label: 'accounts.password',
  type: 'password',
  autocomplete: 'current-password',
};
const firstPassword: Field = { ...password, autocomplete: 'new-password', hint: 'accounts.passwordHint' };
const newPassword: Field = { ...firstPassword, label: 'accounts.newPassword' };
const terms: Field = { name: 'terms', label: 'accounts.terms', type: 'checkbox' };
const code: Field = { name: 'code', label: 'accounts.recoveryCode', type: 'text', autocomplete: 'off' };

export const SIGN_IN: Page = {
  title: 'accounts.signInTitle',
  lead: 'accounts.signInLead',
  form: { fields: [username, password], submit: 'accounts.signIn' },
  links: [
    { to: 'register', label: 'accounts.toSignUp', prominent: true },
    { to: 'recover', label: 'accounts.toRecovery' },
  ],
};

export const SIGN_UP: Page = {
  title: 'accounts.signUpTitle',
  lead: 'accounts.signUpLead',
  form: {
    fields: [{ ...username, hint: 'accounts.usernameHint' }, firstPassword, terms],
    submit: 'accounts.signUp',
  },
  links: [{ to: 'authorize', label: 'accounts.toSignIn', prominent: true }],
};

export const RECOVERY: Page = {
  title: 'accounts.recoveryTitle',
  lead: 'accounts.recoveryLead',
  form: { fields: [username, code, newPassword], submit: 'accounts.savePassword' },
  links: [{ to: 'authorize', label: 'accounts.backToSignIn' }],
};

export const RESET: Page = {
  title: 'accounts.resetTitle',
  lead: 'accounts.resetLead',
  form: { fields: [newPassword], submit: 'accounts.savePassword' },
};

export const RESET_DONE: Page = {
  title: 'accounts.resetDoneTitle',
  lead: 'accounts.resetDoneLead',
  links: [{ to: '/', label: 'accounts.openApp', prominent: true }],
};

export const PROBLEM: Page = { title: 'accounts.problemTitle' };
