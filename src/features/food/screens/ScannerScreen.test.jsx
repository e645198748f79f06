import { screen } from '@testing-library/react-native';
import { buildNamedFood, CRACKERS, renderWithFoodDatabase, showBarcode } from '../../../../test/support/foodScreens';
import { tapControl, typeText } from '../../../../test/support/userActions';

const findHeading = (name) => screen.findByRole('heading', { name });

async function openScanner(options) {
  const app = await renderWithFoodDatabase(options);
  await tapControl('Scan a barcode');
  return app;
}

async function typeBarcode(text) {
  await tapControl('Type the code');
  await typeText('Barcode', text);
  await tapControl('Look up');
}

test.each([
  ['00012345678905', '012345678905', 'ean13'],
  ['00012345678905', '0012345678905', 'ean13'],
  ['012345000065', '01234565', 'upc_e'],
])('a food saved as %s is found by the scan %s without the database', async (barcode, text, type) => {
  const app = await openScanner({ records: { foods: [buildNamedFood('Rye thins', 380, { barcode })] } });

  await showBarcode(app, text, type);

  expect(await findHeading('Rye thins')).toBeOnTheScreen();
  expect(app.searchFood).not.toHaveBeenCalled();
});

test('repeated reads of one barcode make one lookup', async () => {
  const app = await openScanner();

  await showBarcode(app, '012345678905');
  await findHeading('Crackers');

  expect(app.searchFood.mock.calls.map(([request]) => request)).toEqual([{ barcode: CRACKERS.barcode }]);
});

test('a food entered for an unknown code is found by the next scan, offline', async () => {
  const app = await openScanner();
  await showBarcode(app, '4006381333931');
  await typeText('Name', 'Rye thins');
  await typeText('Calories', '380');
  await tapControl('Save food');
  await tapControl('Close');
  await app.setOnline(false);

  await tapControl('Scan a barcode');
  await showBarcode(app, '4006381333931');

  expect(await findHeading('Rye thins')).toBeOnTheScreen();
});

test('an unreachable database is reported as such, and the lookup can be tried again', async () => {
  const app = await openScanner();
  app.searchFood.mockRejectedValueOnce(new Error('unavailable'));

  await showBarcode(app, '012345678905');
  await screen.findByText('Couldn’t reach the food database to look up 012345678905.');
  await tapControl('Try again');

  expect(await findHeading('Crackers')).toBeOnTheScreen();
});

test('a code typed with spaces is looked up without the camera', async () => {
  await openScanner({ controls: { deniesCamera: true } });

  await typeBarcode('0 12345 67890 5');

  expect(await findHeading('Crackers')).toBeOnTheScreen();
});

test('a typed code with a wrong check digit is refused', async () => {
  await openScanner();

  await typeBarcode('012345678906');

  expect(await screen.findByText(/isn’t a valid barcode/)).toBeOnTheScreen();
});

describe('camera permission', () => {
  test('is asked for once, even when the system would ask again', async () => {
    const { services } = await renderWithFoodDatabase();
    const refusal = { granted: false, canAskAgain: true };
    jest.spyOn(services.scanner, 'getPermission').mockResolvedValue(refusal);
    const requestPermission = jest.spyOn(services.scanner, 'requestPermission').mockResolvedValue(refusal);

    await tapControl('Scan a barcode');
    await tapControl('Open settings');

    expect(requestPermission).toHaveBeenCalledTimes(1);
  });

  test('when refused, is explained with a link to the settings', async () => {
    const { services } = await openScanner({ controls: { deniesCamera: true } });

    await tapControl('Open settings');

    expect(screen.getByText(/needs the camera to read a barcode/)).toBeOnTheScreen();
    expect(services.system.openSettings).toHaveBeenCalledTimes(1);
  });

  test('is checked again on resume', async () => {
    const app = await openScanner({ controls: { deniesCamera: true } });
    await findHeading('Camera access is off');

    await app.enterBackground();
    app.controls.setState({ deniesCamera: false });
    await app.enterForeground();

    expect(await screen.findByText('Point the camera at a barcode')).toBeOnTheScreen();
  });
});
