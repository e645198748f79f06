import { requireSettings } from './settings';

test('names every missing variable', () => {
  expect(() => requireSettings({ FIRST: undefined, SECOND: 'set', THIRD: '' })).toThrow(
    'Missing environment variables: FIRST, THIRD.',
  );
});

test('returns complete settings', () => {
  expect(requireSettings({ FIRST: 'set' })).toEqual({ FIRST: 'set' });
});
