import { screen } from '@testing-library/react-native';
import { renderApp } from '../../../../test/support/renderApp';
import { tapControl, typeText } from '../../../../test/support/userActions';

async function submitSignIn({ email = 'user@example.com' } = {}) {
  await typeText('Email', email);
  await typeText('Password', 'test-password');
  await tapControl('Sign in');
}

test('opens Today after signing in', async () => {
  await renderApp({ isSignedIn: false });

  await submitSignIn();

  expect(await screen.findByLabelText('Today tab')).toBeSelected();
});

test('ignores letter case and spaces in the email', async () => {
  const { auth } = await renderApp({ isSignedIn: false });

  await submitSignIn({ email: ' User@Example.com ' });

  expect(auth.signIn).toHaveBeenCalledWith({ email: 'user@example.com', password: 'test-password' });
});

test.each(['auth/invalid-credential', 'auth/user-not-found', 'auth/wrong-password'])(
  'explains %s in the same words',
  async (code) => {
    const { auth } = await renderApp({ isSignedIn: false });
    auth.signIn.mockRejectedValueOnce({ code });

    await submitSignIn();

    expect(await screen.findByText(/email and password don’t match/)).toBeOnTheScreen();
  },
);

test('signs in on a retry after a network failure', async () => {
  const app = await renderApp({ isSignedIn: false });
  await app.setOnline(false);
  await submitSignIn();
  await screen.findByText(/Check your connection/);

  await app.setOnline(true);
  await tapControl('Sign in');

  expect(await screen.findByLabelText('Today tab')).toBeSelected();
});

test('refuses a short password for a new account', async () => {
  await renderApp({ isSignedIn: false });

  await tapControl('Create an account');
  await typeText('Email', 'user@example.com');
  await typeText('Password', 'short');
  await tapControl('Create account');

  expect(await screen.findByRole('alert')).toHaveTextContent('Use at least 8 characters.');
});

test('a password reset does not reveal that an email has no account', async () => {
  const { auth } = await renderApp({ isSignedIn: false });
  auth.sendPasswordReset.mockRejectedValueOnce({ code: 'auth/user-not-found' });

  await tapControl('Forgot password?');
  await typeText('Email', 'other@example.com');
  await tapControl('Send reset link');

  expect(await screen.findByText('If other@example.com has an account, a reset link is on its way.')).toBeOnTheScreen();
});
