import { MIN_PASSWORD_LENGTH } from '../password.ts';
import { html } from './html.ts';
import { field, form, page, type Field, type FormState } from './layout.ts';
import { PAGE_PATHS } from './paths.ts';

/** `flow` is the signed query of the app's sign-in request. Every link and form hands it on. */
export interface PageState extends FormState {
  flow: string;
}

const NAME: Field = {
  name: 'name',
  label: 'Name',
  type: 'text',
  autocomplete: 'name',
  hint: 'Shown beside the changes that you make.',
};
const EMAIL: Field = { name: 'email', label: 'E-mail', type: 'email', autocomplete: 'username' };
const PASSWORD: Field = {
  name: 'password',
  label: 'Password',
  type: 'password',
  autocomplete: 'current-password',
};
const NEW_PASSWORD: Field = {
  ...PASSWORD,
  autocomplete: 'new-password',
  hint: `At least ${MIN_PASSWORD_LENGTH} characters.`,
};
const INVITATION: Field = {
  name: 'invitation',
  label: 'Invitation',
  type: 'text',
  autocomplete: 'off',
  hint: 'From a boiler’s owner, or the set-up link of a new server. The whole link will do.',
};

const backToSignIn = (flow: string) =>
  flow !== '' && html`<a href="${PAGE_PATHS.signIn}?${flow}">Back to sign-in</a>`;

const demoOffer = (flow: string) =>
  html`<form class="card" method="post" action="${PAGE_PATHS.demo}?${flow}">
    <p>This server is a demo with a simulated boiler.</p>
    <button class="secondary">Use the demo account</button>
  </form>`;

export function signInPage(state: PageState, offersDemo: boolean) {
  const { flow } = state;
  const fields = html`${field(EMAIL, state)} ${field(PASSWORD, state)}`;
  return page(
    'Sign in',
    html`${offersDemo && demoOffer(flow)} ${form(`${PAGE_PATHS.signIn}?${flow}`, fields, 'Sign in')}
      <nav>
        <a href="${PAGE_PATHS.signUp}?${flow}">Create an account</a>
        <a href="${PAGE_PATHS.forgotPassword}?${flow}">Forgot your password?</a>
      </nav>`,
  );
}

export function signUpPage(state: PageState, needsInvitation: boolean) {
  const fields = html`${field(NAME, state)} ${field(EMAIL, state)} ${field(NEW_PASSWORD, state)}
  ${needsInvitation && field(INVITATION, state)}`;
  return page(
    'Create an account',
    html`${form(`${PAGE_PATHS.signUp}?${state.flow}`, fields, 'Create account')}
    ${backToSignIn(state.flow)}`,
  );
}

export const forgotPasswordPage = (state: PageState) =>
  page(
    'Reset your password',
    html`${form(`${PAGE_PATHS.forgotPassword}?${state.flow}`, field(EMAIL, state), 'Send a link')}
    ${backToSignIn(state.flow)}`,
  );

export const noMailPage = (flow: string) =>
  page(
    'Reset your password',
    html`<p>
        This server sends no e-mail. Whoever runs it can set a new password for you with
        <code>boiler-monitor user reset</code>.
      </p>
      ${backToSignIn(flow)}`,
  );

export const linkSentPage = (flow: string, email: string) =>
  page(
    'Check your e-mail',
    html`<p>If ${email} has an account here, a link is on its way. It works for an hour.</p>
      ${backToSignIn(flow)}`,
  );

export function newPasswordPage(state: FormState) {
  const fields = html`<input type="hidden" name="token" value="${state.typed?.token}" />
    ${field(NEW_PASSWORD, state)}`;
  return page(
    'Choose a new password',
    html`<p>Saving it signs you out on every phone.</p>
      ${form(PAGE_PATHS.newPassword, fields, 'Save password')}`,
  );
}

export const deadLinkPage = () =>
  page(
    'This link no longer works',
    html`<p>It was used already, or it is more than an hour old.</p>
      <a class="primary" href="${PAGE_PATHS.forgotPassword}">Ask for a new link</a>`,
  );

/** The end of a visit that no app is waiting for. */
export const closingPage = (title: string, message: string) =>
  page(
    title,
    html`<p>${message}</p>
      <a class="primary" href="/">Open the web app</a>`,
  );
