import { randomUUID } from 'node:crypto';
import { buildAgentLink } from '../../../test/support/agentBuilders.js';
import { postToolCall } from '../../../test/support/agentClient.js';
import { createOAuthClient } from '../../../test/support/oauthClient.js';
import { importRecords } from '../../emulatorAdmin.js';
import { AGENT_ORIGIN } from '../../emulatorSettings.js';
import { seedEmptyJournal } from '../../seed/demoJournal.js';

const NOW = '2027-01-12T18:20:00.000Z';

async function seedAgentLinks({ userId, now }) {
  await seedEmptyJournal({ userId, now });
  const agentLinks = [
    buildAgentLink({ label: 'ChatGPT', access: 'read', lastSeen: '2027-01-11T20:41:00.000Z' }),
    buildAgentLink({ label: 'Cursor', revoked: true, lastSeen: '2026-12-18T09:12:00.000Z' }),
  ];
  await importRecords(userId, { agentLinks });
}

async function logAgentDay(token) {
  async function callTool(name, input) {
    const { status, body } = await postToolCall({ token }, name, input);
    if (status !== 200) throw new Error(`${name} responded ${status}: ${body.error.message}`);
    return body;
  }

  const items = [
    { foodId: 'fdc-171287', portionLabel: 'large', portionCount: 2 },
    { foodId: 'fdc-173904', grams: 40 },
  ];
  await callTool('log_weight', { requestId: randomUUID(), weight: 81.4, unit: 'kg' });
  const { entries } = await callTool('log_food', { requestId: randomUUID(), items, time: '08:10' });
  await callTool('update_entry', { entryId: entries[1].id, grams: 60 });
  const set = { exercise: 'Bench press', reps: 5, load: 80, unit: 'kg', setCount: 3 };
  await callTool('log_set', { requestId: randomUUID(), ...set });
}

export const scenes = [
  {
    name: 'agents-pairing-code',
    now: NOW,
    seed: seedEmptyJournal,
    async play({ capture, openTab, tapControl, tapDevControl, waitForText }) {
      await openTab('Trends');
      await tapControl('Connect agent');
      await capture('agents-empty');
      await tapControl('Connect an agent');
      await capture('agents-choose');
      await tapControl('Get pairing code');
      await waitForText('Expires in');
      await capture('agents-pairing-code');

      await tapControl('Done');
      await tapControl('Connect an agent');
      await tapControl('Other', 'radio');
      await tapDevControl('Offline');
      await capture('agents-offline');
      await tapDevControl('Offline');
      await tapControl('VS Code', 'radio');
      await tapControl('Create token');
      await waitForText('shown only once');
      await capture('agents-configuration');
    },
  },
  {
    name: 'agents-activity',
    now: NOW,
    seed: seedAgentLinks,
    async play({ page, capture, openTab, tapControl, waitForText }) {
      await openTab('Trends');
      await tapControl('Connect agent');
      await tapControl('Connect an agent');
      await tapControl('Claude Code', 'radio');
      await tapControl('Create token');
      const command = await page.getByText('claude mcp add').textContent();
      await logAgentDay(/Bearer (.+)"/.exec(command)[1]);
      await waitForText(/^Connected$/);
      await capture('agents-connected');

      await tapControl('Done');
      await capture('agents-list');
      await tapControl(/^Activity of Claude Code/);
      await waitForText('Logged 3 sets');
      await capture('agents-activity');
      await tapControl(/^Undo: Logged 3 sets/);
      await tapControl(/^Undo: Logged 2 foods/);
      await waitForText('skipped');
      await capture('agents-undo');

      await tapControl('Back');
      await tapControl(/^Activity of ChatGPT/);
      await capture('agents-no-activity');
      await tapControl('Revoke ChatGPT');
      await capture('agents-revoke');
    },
  },
  {
    name: 'agents-consent',
    async play({ page, capture, tapControl, typeText, waitForText }) {
      const metadata = { client_name: 'Claude', redirect_uris: ['https://claude.ai/api/mcp/auth_callback'] };
      const { getAuthorizationUrl } = await createOAuthClient(metadata);
      await page.goto(getAuthorizationUrl());
      await capture('agents-consent');
      await typeText('Pairing code', 'abcde 23456');
      await tapControl('Connect');
      await waitForText('didn’t work');
      await capture('agents-consent-wrong-code');
      await page.goto(getAuthorizationUrl({ client_id: 'unknown' }));
      await capture('agents-consent-invalid');
      await page.goto(`${AGENT_ORIGIN}/oauth/consent/unknown`);
      await capture('agents-consent-expired');
    },
  },
];
