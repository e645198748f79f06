import Bot from 'lucide-react-native/icons/bot';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { View } from 'react-native';
import { ListRow, MessageCard } from '@/shared/components';
import { useProfile } from '@/shared/hooks';
import { layoutStyles } from '@/shared/theme';

const EXAMPLE_LOADS = { kg: '80 kg', lb: '185 lb' };

export function AgentsIntro() {
  const { units } = useProfile();

  return (
    <>
      <MessageCard
        icon={Bot}
        title="Use your own assistant"
        message="Let Claude, ChatGPT or another assistant read and update your journal. It’s free and takes about a minute."
      />
      <View style={layoutStyles.stack}>
        <ListRow
          icon={MessageSquareText}
          title="Log by saying it"
          subtitle={`“I had 2 eggs and benched 3×5 at ${EXAMPLE_LOADS[units]}.”`}
        />
        <ListRow icon={Undo2} title="See every change" subtitle="Each one is listed here, with Undo." />
        <ListRow icon={ShieldCheck} title="Stay in control" subtitle="Make it read only, or revoke it at any time." />
      </View>
    </>
  );
}
