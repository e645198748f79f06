import { tapControl, typeText } from './userActions';

/** Opens the weigh-in sheet with the button `openerName`, types the weight and saves. */
export async function saveWeight(text, openerName = 'Log weight') {
  await tapControl(openerName);
  await typeText('Weight', text);
  await tapControl('Save');
}
