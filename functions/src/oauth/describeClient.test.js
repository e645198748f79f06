import { describeClient } from './describeClient.js';

const redirectUri = 'https://agent.example/callback';

test.each([
  ['https://claude.ai/api/mcp/auth_callback', 'claude.ai', false],
  ['https://claude.ai@agent.example/callback', 'agent.example', false],
  ['http://localhost:4001/callback', 'localhost:4001', true],
  ['someapp://claude.ai/callback', 'someapp://', true],
])('gives %s the destination %s', (uri, destination, isOnDevice) => {
  expect(describeClient({ name: 'Agent', redirectUri: uri })).toEqual({ name: 'Agent', destination, isOnDevice });
});

test.each([undefined, '  '])('names a client after its destination when its name is %p', (name) => {
  expect(describeClient({ name, redirectUri }).name).toBe('agent.example');
});

test('removes control and direction characters from a name', () => {
  expect(describeClient({ name: 'My\n\u202Eagent\u0000', redirectUri }).name).toBe('My agent');
});

test('truncates a name to 60 code points', () => {
  expect(describeClient({ name: '🤖'.repeat(100), redirectUri }).name).toBe('🤖'.repeat(60));
});
