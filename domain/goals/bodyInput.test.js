import { bodyInputSchema } from './bodyInput.js';

const texts = { units: 'lb', sex: 'f', weight: '150', centimetres: '180', feet: '5', inches: '6' };

test('reads feet and inches for a user of lb', () => {
  expect(bodyInputSchema.parse(texts).heightCm).toBeCloseTo(167.64);
});

test('reads empty inches as zero', () => {
  expect(bodyInputSchema.parse({ ...texts, inches: '' }).heightCm).toBeCloseTo(152.4);
});

test('refuses a height in feet below the stored range', () => {
  expect(bodyInputSchema.safeParse({ ...texts, feet: '3', inches: '1' }).error.issues).toMatchObject([
    { path: ['feet'] },
  ]);
});

test('names centimetres when a height is typed in metres', () => {
  const { error } = bodyInputSchema.safeParse({ ...texts, units: 'kg', centimetres: '1,80' });

  expect(error.issues).toMatchObject([{ message: 'Height must be a number from 100 to 250 cm.' }]);
});
