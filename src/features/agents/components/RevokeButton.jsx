import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { Text } from 'react-native';
import { Banner, Button, Sheet } from '@/shared/components';
import { useServices, useToast } from '@/shared/state';
import { textStyles } from '@/shared/theme';

// The sheet stays open until the server confirms, because until then the agent still has access.
function RevokeSheet({ link, onClose }) {
  const { callFunction } = useServices();
  const showToast = useToast();
  const { mutate, isPending, isError } = useMutation({
    mutationFn: () => callFunction('revokeAgentLink', { id: link.id }),
    onSuccess() {
      onClose();
      showToast({ message: `${link.label} no longer has access.` });
    },
  });

  const buttons = (
    <>
      <Button title="Revoke access" variant="danger" isBusy={isPending} onPress={() => mutate()} />
      <Button title="Cancel" variant="secondary" disabled={isPending} onPress={onClose} />
    </>
  );

  return (
    <Sheet title={`Revoke ${link.label}?`} footer={buttons} onClose={onClose}>
      <Text style={textStyles.body}>
        It loses access at once. What it logged stays in your journal, and you can still undo its changes.
      </Text>
      {isError && <Banner tone="error" message="It still has access. Check your connection and try again." />}
    </Sheet>
  );
}

export function RevokeButton({ link }) {
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <Button
        isCompact
        variant="danger"
        title="Revoke"
        label={`Revoke ${link.label}`}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && <RevokeSheet link={link} onClose={() => setIsConfirming(false)} />}
    </>
  );
}
