import { useState, type RefObject } from 'react';
import type { SampleLogin } from '../page-config';

function typeText(input: HTMLInputElement, text: string) {
  // React ignores an input event after an assignment to `value`.
  input.setRangeText(text, 0, input.value.length);
  input.dispatchEvent(new Event('input', { bubbles: true }));
}

/** Returns false if the phone does not show the sign-in screen. */
function fillSignInForm(
  phone: Document | null | undefined,
  login: SampleLogin,
) {
  const findInput = (name: string) =>
    phone?.querySelector<HTMLInputElement>(`[data-testid="${name}-input"]`);
  const usernameInput = findInput('username');
  const passwordInput = findInput('password');
  if (!usernameInput || !passwordInput) {
    return false;
  }
  typeText(usernameInput, login.username);
  typeText(passwordInput, login.password);
  passwordInput.focus();
  return true;
}

export function LoginList({
  phoneRef,
}: {
  phoneRef: RefObject<HTMLIFrameElement | null>;
}) {
  const [unfilledLogin, setUnfilledLogin] = useState<SampleLogin | null>(null);

  function fillLogin(login: SampleLogin) {
    const isFilled = fillSignInForm(phoneRef.current?.contentDocument, login);
    setUnfilledLogin(isFilled ? null : login);
  }

  return (
    <section>
      <h2>Test logins</h2>
      <ul className="logins">
        {window.pageConfig.logins.map((login, index) => (
          <li key={login.username} className="row">
            <p className="grow">
              <strong>{login.displayName}</strong>{' '}
              <span className="caption">{login.description}</span>
              <span className="credentials caption">
                <code>{login.username}</code> / <code>{login.password}</code>
              </span>
            </p>
            <button
              className={index === 0 ? 'button primary' : 'button'}
              aria-label={`Fill in ${login.displayName}`}
              onClick={() => fillLogin(login)}
            >
              Fill in
            </button>
          </li>
        ))}
      </ul>
      {unfilledLogin && (
        <p className="notice" data-tone="warning" role="alert">
          To sign in as {unfilledLogin.displayName}, first sign out under
          Account.
        </p>
      )}
    </section>
  );
}
