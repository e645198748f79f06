/** Returns `values` when each is set, and otherwise throws an error that names every missing variable. */
export function requireSettings(values) {
  const missingNames = Object.keys(values).filter((name) => !values[name]);
  if (missingNames.length > 0) {
    throw new Error(
      `Missing environment variables: ${missingNames.join(', ')}. Copy .env.example to .env and set them.`,
    );
  }
  return values;
}
