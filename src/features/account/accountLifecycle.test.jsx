import { screen, waitFor } from '@testing-library/react-native';
import { buildEntry, TODAY } from '../../../test/support/builders';
import { renderApp } from '../../../test/support/renderApp';
import { setTimeZone } from '../../../test/support/timeZone';
import { tapControl } from '../../../test/support/userActions';

const records = { foodEntries: [buildEntry({ name: 'Porridge' })] };
const ENTRY_ROW = { name: /^Porridge, 100 g/ };

function getStoredText({ services }) {
  return [...services.storage.texts.values()].join();
}

async function signOutFromSettings() {
  await tapControl(/^Sign out of/);
  await tapControl('Sign out');
  await screen.findByLabelText('Email');
}

async function changeUnitsOffline(app) {
  await app.setOnline(false);
  await tapControl('Settings');
  await tapControl('lb', 'radio');
}

test('opens the journal after a restart without a network', async () => {
  const app = await renderApp({ records });
  await app.setOnline(false);

  await app.restartApp();

  expect(await screen.findByRole('button', ENTRY_ROW)).toBeOnTheScreen();
});

test('the profile follows the phone to another time zone', async () => {
  const app = await renderApp();
  await app.enterBackground();

  setTimeZone('Asia/Tokyo');
  await app.enterForeground();

  await waitFor(async () => expect(await app.server.listRecords('profile')).toMatchObject([{ tz: 'Asia/Tokyo' }]));
});

test('changing units offline keeps a goal that was edited elsewhere', async () => {
  const app = await renderApp();
  await app.setOnline(false);
  await app.server.writeRecord('profile', { id: app.userId, goal: 'gain', rateKgPerWeek: 0.25 });
  await changeUnitsOffline(app);

  await app.setOnline(true);

  expect(await screen.findByText(/^Gain /)).toBeOnTheScreen();
});

describe('signing out', () => {
  test('removes synced records from the phone', async () => {
    const app = await renderApp({ records });

    await tapControl('Settings');
    await signOutFromSettings();

    expect(getStoredText(app)).not.toContain('Porridge');
  });

  test('and in again brings the history back', async () => {
    const app = await renderApp({ records });
    await tapControl('Settings');
    await signOutFromSettings();

    await app.auth.signIn();

    expect(await screen.findByRole('button', ENTRY_ROW)).toBeOnTheScreen();
  });

  test('states the number of unsent changes', async () => {
    await changeUnitsOffline(await renderApp());

    await tapControl(/^Sign out of/);

    expect(await screen.findByText(/^1 change hasn’t reached your account/)).toBeOnTheScreen();
  });

  test('keeps an unsent change for the next sign-in', async () => {
    const app = await renderApp();
    await changeUnitsOffline(app);
    await signOutFromSettings();

    await app.setOnline(true);
    await app.auth.signIn();

    await waitFor(async () => expect(await app.server.listRecords('profile')).toMatchObject([{ units: 'lb' }]));
  });
});

describe('recovery', () => {
  // React logs each error that a boundary catches.
  beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => {}));

  test.each([`records/foodEntries/${TODAY}`, 'records/profile/all', 'cursors'])(
    'downloads the journal again when %s is corrupt',
    async (key) => {
      const app = await renderApp({ records });
      await screen.findByRole('button', ENTRY_ROW);
      app.services.storage.texts.set(`plateline/v1/${app.userId}/${key}`, '{"trunc');
      await app.restartApp();

      await tapControl('Download again');

      expect(await screen.findByRole('button', ENTRY_ROW)).toBeOnTheScreen();
    },
  );

  test('offers a download when a pulled record belongs in a corrupt value', async () => {
    const app = await renderApp();
    const key = `plateline/v1/${app.userId}/records/foodEntries/2024-05-01`;
    app.services.storage.texts.set(key, '{"trunc');
    await app.server.writeRecord('foodEntries', buildEntry({ name: 'Muesli', date: '2024-05-01' }));

    await tapControl('Download again');

    await waitFor(() => expect(app.services.storage.texts.get(key)).toContain('Muesli'));
  });

  test('a render error shows a screen from which the user can try again', async () => {
    const app = await renderApp({ records });
    const clockSpy = jest.spyOn(app.services.clock, 'now').mockReturnValue(new Date(NaN));
    await app.restartApp();
    await screen.findByRole('heading', { name: 'Something went wrong' });

    clockSpy.mockRestore();
    await tapControl('Try again');

    expect(await screen.findByRole('button', ENTRY_ROW)).toBeOnTheScreen();
  });
});

describe('with full storage', () => {
  let app;

  beforeEach(async () => {
    app = await renderApp();
    await tapControl('Settings');
    jest.spyOn(app.services.storage, 'setItem').mockRejectedValue(new Error('database or disk is full'));
    await tapControl('lb', 'radio');
  });

  test('says that the change could not be stored', async () => {
    expect(await screen.findByText(/Free up some space before you close the app/)).toBeOnTheScreen();
  });

  test('warns that signing out can lose an unsent change', async () => {
    await app.setOnline(false);
    await tapControl('kg', 'radio');

    await tapControl(/^Sign out of/);

    expect(await screen.findByText(/signing out now can lose/)).toBeOnTheScreen();
  });

  test('still sends the change to the account', async () => {
    await waitFor(async () => expect(await app.server.listRecords('profile')).toMatchObject([{ units: 'lb' }]));
  });
});

describe('after an interrupted deletion', () => {
  let app;
  let deleteAccount;

  beforeEach(async () => {
    deleteAccount = jest.fn();
    app = await renderApp({ isSignedIn: false, functions: { deleteAccount } });
    jest.spyOn(app.server.remote, 'getLatestSyncedAt').mockRejectedValue({ code: 'permission-denied' });
    await app.auth.signIn();
    await tapControl('Finish deleting');
  });

  test('deletes nothing without a confirmation', async () => {
    await tapControl('Cancel');

    expect(deleteAccount).not.toHaveBeenCalled();
  });

  test('finishing it signs out', async () => {
    await tapControl('Delete my account');

    expect(await screen.findByLabelText('Email')).toBeOnTheScreen();
  });

  test('asks for a new sign-in when the server needs a recent one', async () => {
    deleteAccount.mockRejectedValue({ code: 'functions/failed-precondition' });

    await tapControl('Delete my account');

    expect(await screen.findByText(/sign out, sign in again/)).toBeOnTheScreen();
  });
});
