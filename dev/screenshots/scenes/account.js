export const scenes = [
  {
    name: 'account-sign-in',
    async play({ capture, signIn, tapControl, waitForText, login }) {
      await waitForText('Plateline');
      await capture('sign-in');
      await signIn({ ...login, password: 'wrong-password' });
      await waitForText('don’t match');
      await capture('sign-in-error');
      await tapControl('Create an account');
      await capture('create-account');
    },
  },
];
