import { AgentActivityScreen } from './screens/AgentActivityScreen';
import { AgentsScreen } from './screens/AgentsScreen';
import { ConnectAgentScreen } from './screens/ConnectAgentScreen';

export const agentScreens = {
  Agents: AgentsScreen,
  ConnectAgent: ConnectAgentScreen,
  AgentActivity: AgentActivityScreen,
};
