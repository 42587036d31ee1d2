import { OAUTH } from '@boiler/shared/contract/user';

export const STYLES = `
:root { color-scheme: dark; }
* { box-sizing: border-box; }
body {
  margin: 0; background: #0f172a; color: #f8fafc;
  font: 0.9375rem/1.34 Inter, system-ui, sans-serif; overflow-wrap: anywhere;
}
main { display: grid; gap: 12px; max-width: 26rem; margin: 0 auto; padding: 8vh 16px 32px; }
.product {
  color: #ff9f6a; font-size: 0.6875rem; font-weight: 600; letter-spacing: 0.8px;
  text-transform: uppercase;
}
h1 { margin: -4px 0 4px; font-size: 2rem; line-height: 1.25; }
p { margin: 0; color: #cbd5e1; }
code { color: #f8fafc; font-family: 'JetBrains Mono', ui-monospace, monospace; }
.card {
  display: grid; gap: 16px; padding: 16px;
  background: #1b2336; border: 1px solid #334155; border-radius: 12px;
}
.field { display: grid; gap: 6px; }
label { color: #cbd5e1; font-size: 0.8125rem; font-weight: 600; }
input {
  width: 100%; min-height: 44px; padding: 0 12px; font: inherit; font-size: 1.0625rem;
  background: #0f172a; color: inherit; border: 1px solid #6b7a92; border-radius: 10px;
}
input[aria-invalid='true'] { border: 2px solid #f87171; }
.hint { color: #94a3b8; font-size: 0.8125rem; }
.problem { color: #f87171; font-size: 0.8125rem; }
button, a {
  display: grid; place-items: center; min-height: 48px; padding: 0 16px; border-radius: 10px;
  font: inherit; font-weight: 600; text-decoration: none; cursor: pointer;
}
a { min-height: 44px; color: #60a5fa; }
button, a.primary { min-height: 48px; border: 0; background: #2563eb; color: #fff; }
button.secondary { border: 1px solid #6b7a92; background: #243044; }
button:active, a:active { filter: brightness(0.8); }
:focus-visible { outline: 2px solid #60a5fa; outline-offset: 2px; }
nav { display: flex; flex-wrap: wrap; justify-content: space-around; }
`;

/**
 * A token rides in a link's fragment, which only the browser sees, so it is copied into the form
 * here. The web app leaves the invitation that it was opened with in session storage.
 *
 * It also notes there that a sign-in is under way. Once that is over, going Back to one of its pages
 * leads on to the app, so that nobody who is signed in is asked for a password.
 */
export const SCRIPT = `
const field = document.querySelector('[name=invitation], [name=token]');
if (field && !field.value) {
  field.value = location.hash.slice(1) || sessionStorage.getItem(field.name) || '';
}

addEventListener('pageshow', ({ persisted }) => {
  const cameBack = persisted || performance.getEntriesByType('navigation')[0].type === 'back_forward';
  const redirect = new URLSearchParams(location.search).get('redirect_uri');
  const isForWebApp = redirect === location.origin + '${OAUTH.webRedirectPath}';
  if (cameBack && isForWebApp && !sessionStorage.getItem('signInUnderWay')) location.replace('/');
});
`;
