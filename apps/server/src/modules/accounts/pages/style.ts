import { hash } from 'node:crypto';

/** The app's look, as LOOK.md gives it. */
export const STYLE = `
:root { color-scheme: dark light; --page: #080808; --input: #141414; --line: #ffffff33; --text: #fff;
  --muted: #ffffffa3; --red: #dc1e1e; --red-text: #f05252; --tint: #dc1e1e14; --tint-line: #dc1e1e30 }
@media (prefers-color-scheme: light) {
  :root { --page: #f3f4f6; --input: #fff; --line: #00000033; --text: #111; --muted: #000000a8; --red-text: #c81a1a }
}
* { box-sizing: border-box; margin: 0 }
body { min-height: 100vh; color: var(--text); font: 0.9375rem/1.45 system-ui, sans-serif; overflow-wrap: anywhere;
  background: radial-gradient(circle at 100% 0, var(--tint) 150px, transparent 151px) no-repeat var(--page) }
main { display: grid; gap: 16px; max-width: 440px; margin: auto; padding: 24px 20px }
header { display: flex; flex-wrap: wrap; align-items: center; gap: 10px; margin-bottom: 16px; font-weight: 700 }
header svg { flex: none; width: 44px; height: 44px; padding: 9px; border-radius: 12px; fill: var(--red);
  background: var(--tint); border: 1px solid var(--tint-line) }
header a { margin-inline-start: auto }
h1 { font-size: 2rem; font-weight: 800; line-height: 1.2 }
:lang(en) h1 { letter-spacing: -0.8px }
h1 span { color: var(--red) }
h1 + p { margin: -8px 0 8px; color: var(--muted) }
form { display: grid; gap: 16px }
.field { display: grid; gap: 6px }
label { font-size: 0.8125rem; font-weight: 600 }
.field > input { width: 100%; min-height: 52px; padding: 0 14px; font: inherit; font-size: 1rem; color: inherit;
  background: var(--input); border: 1px solid var(--line); border-radius: 14px }
.field > input:focus, .field > input[aria-invalid] { border-color: var(--red) }
:focus-visible { outline: 2px solid var(--red-text); outline-offset: 1px }
.tick { display: flex; align-items: center; gap: 12px; min-height: 44px; font-weight: 400 }
.tick input { flex: none; width: 24px; height: 24px; accent-color: var(--red) }
small { font-size: 0.75rem; color: var(--muted) }
small[role=alert] { color: var(--red-text); font-weight: 600 }
p[role=alert] { padding: 12px 14px; font-size: 0.8125rem; border-radius: 14px; background: var(--tint);
  border: 1px solid var(--tint-line) }
a { display: inline-grid; place-items: center; min-width: 44px; min-height: 44px; font-size: 0.8125rem; color: var(--muted) }
button, .button { min-height: 54px; padding: 8px 16px; border-radius: 16px; font: inherit; font-size: 1rem;
  font-weight: 700; text-align: center; text-decoration: none; cursor: pointer }
button { border: 0; color: #fff; background: var(--red) }
.button { color: var(--text); background: var(--input); border: 1px solid var(--line) }
button:active, a:active { opacity: 0.75 }
footer { display: flex; flex-wrap: wrap; justify-content: center; gap: 0 24px }
`;

/** No scripts and no frames. `form-action` is left out, since browsers apply it to the redirect to the app. */
export const PAGE_POLICY = `default-src 'none'; style-src 'sha256-${hash('sha256', STYLE, 'base64')}'; img-src 'self'; base-uri 'none'; frame-ancestors 'none'`;
