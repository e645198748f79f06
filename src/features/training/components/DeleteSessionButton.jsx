import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { ConfirmSheet, IconButton } from '@/shared/components';

export function DeleteSessionButton({ isFinished, onDelete }) {
  const [isConfirming, setIsConfirming] = useState(false);
  const verb = isFinished ? 'Delete' : 'Discard';

  return (
    <>
      <IconButton icon={Trash} label={`${verb} workout`} onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmSheet
          isDestructive
          title={`${verb} this workout?`}
          message="Its sets are removed and no longer count towards your loads."
          confirmLabel={verb}
          onConfirm={onDelete}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
