import { randomUUID } from 'node:crypto';
import path from 'node:path';
import { createPageActions } from '../browser/pageActions.js';
import { adminAuth } from '../emulatorAdmin.js';
import { setServerClock } from '../serverClock.js';

const HEIGHTS_BY_WIDTH = { 320: 640, 390: 844, 840: 900 };
const ANIMATION_WAIT_MS = 700;

// Runs in the page. A browser has no system text size, so each text element is scaled once.
function scaleText(textScale) {
  const elements = [...document.querySelectorAll('[dir="auto"], input, textarea')].filter(
    ({ dataset }) => !dataset.scaled,
  );
  const styles = elements.map((element) =>
    ['fontSize', 'lineHeight'].map((name) => [name, parseFloat(getComputedStyle(element)[name])]),
  );
  elements.forEach((element, index) => {
    element.dataset.scaled = 'true';
    for (const [name, pixels] of styles[index]) element.style[name] = `${pixels * textScale}px`;
  });
}

/**
 * Plays one scene for a new account and resolves to its errors. A scene has:
 *   name
 *   now       optional ISO instant for the dev clock
 *   seed      optional `({ userId, now })`, which stores the account's records; without it the scene starts signed out
 *   play      receives the page actions, `page`, `userId`, `login` and `capture(name)`, which saves every width
 */
export async function captureScene({ scene, openPage, outputDirectory, widths, textScale }) {
  const now = new Date(Date.now() + (await setServerClock(scene.now ?? null)));
  const login = { email: `${randomUUID().slice(0, 8)}@example.com`, password: randomUUID() };
  const { uid: userId } = await adminAuth.createUser(login);
  await scene.seed?.({ userId, now });

  const viewports = widths.map((width) => ({ width, height: HEIGHTS_BY_WIDTH[width] }));
  const { page, errors } = await openPage(viewports[0]);
  const actions = createPageActions(page);

  async function capture(name) {
    for (const viewport of viewports.toReversed()) {
      await page.setViewportSize(viewport);
      await page.waitForTimeout(ANIMATION_WAIT_MS);
      if (textScale !== 1) await page.evaluate(scaleText, textScale).then(() => page.waitForTimeout(ANIMATION_WAIT_MS));
      const style = '[aria-label="Open dev panel"], #error-toast { display: none !important }';
      await page.screenshot({ path: path.join(outputDirectory, `${name}-${viewport.width}.png`), style });
    }
  }

  try {
    if (scene.seed) await actions.signIn(login);
    await scene.play({ ...actions, page, userId, login, capture });
  } catch (error) {
    errors.push(error.message);
    await capture(`${scene.name}-FAILED`);
  }
  await page.context().close();
  return errors;
}
