import { openTab, tapControl } from './userActions';

export async function openAgents() {
  await openTab('Trends');
  await tapControl('Connect agent');
}

export async function chooseAssistant(name) {
  await openAgents();
  await tapControl('Connect an agent');
  await tapControl(name, 'radio');
}

/** Taps the Copy button of the snippet `name` and resolves to the copied text. */
export async function copySnippet({ services }, name) {
  await tapControl(`Copy ${name}`);
  return services.system.copyText.mock.lastCall[0];
}
