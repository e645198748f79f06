import { useNavigation, useRoute } from '@react-navigation/native';
import { Screen, SyncBanner } from '@/shared/components';
import { useServices } from '@/shared/state';
import { MessageInputBar } from '../components/MessageInputBar';
import { MessageList } from '../components/MessageList';
import { PhotoSourceSheet } from '../components/PhotoSourceSheet';
import { useMessageDraft } from '../hooks/useMessageDraft';
import { useMarkMessagesRead } from '../hooks/useUnreadMessages';

/** The choice of a photo is open while the route has a `photoRequestId`. */
export function CoachChatScreen() {
  const navigation = useNavigation();
  const { params } = useRoute();
  const { createId } = useServices();
  const draft = useMessageDraft();
  const openPhotoSheet = () => navigation.setParams({ photoRequestId: createId() });
  const closePhotoSheet = () => navigation.setParams({ photoRequestId: undefined });

  useMarkMessagesRead();

  function handlePhotoSource(source) {
    closePhotoSheet();
    return draft.attachPhoto(source);
  }

  return (
    <Screen title="Coach" isScrollable={false} footer={<MessageInputBar draft={draft} onAddPhoto={openPhotoSheet} />}>
      <SyncBanner />
      <MessageList onChooseExample={draft.setText} />
      {params?.photoRequestId && <PhotoSourceSheet onChoose={handlePhotoSource} onClose={closePhotoSheet} />}
    </Screen>
  );
}
