import { Text, View } from 'react-native';
import { DetailScreen, LoadingIndicator } from '@/shared/components';
import { useRecord, useToday } from '@/shared/hooks';
import { layoutStyles, textStyles } from '@/shared/theme';
import { formatInstantLabel, formatLastSeen } from '../agentLabels';
import { AccessPill } from '../components/AccessPill';
import { AgentChangeList } from '../components/AgentChangeList';
import { RevokeButton } from '../components/RevokeButton';

export function AgentActivityScreen({ route }) {
  const today = useToday();
  const { record: link } = useRecord('agentLinks', route.params.linkId);

  if (!link) {
    return (
      <DetailScreen title="Agent">
        <LoadingIndicator />
      </DetailScreen>
    );
  }

  return (
    <DetailScreen title={link.label} actions={!link.revoked && <RevokeButton link={link} />}>
      <View style={layoutStyles.stack}>
        <AccessPill link={link} />
        <View>
          <Text style={textStyles.secondary}>{formatLastSeen(link, today)}</Text>
          <Text style={textStyles.secondary}>Added: {formatInstantLabel(link.createdAt, today)}</Text>
        </View>
      </View>
      <AgentChangeList link={link} today={today} />
    </DetailScreen>
  );
}
