import { useState } from 'react';
import { z } from 'zod';
import { getAuthErrorMessage } from '@/features/account';
import { useSchemaForm } from '@/shared/hooks';
import { useAccount, useServices } from '@/shared/state';

const schema = z.object({ password: z.string().min(1, 'Enter your password.') });

export function useAccountDeletion() {
  const { auth } = useServices();
  const { user, deleteAccount } = useAccount();
  const [errorMessage, setErrorMessage] = useState(null);
  // After a lost response the login may already be gone, so a retry must not depend on checking the password again.
  const [isPasswordConfirmed, setIsPasswordConfirmed] = useState(false);

  async function submitDeletion({ password }) {
    setErrorMessage(null);
    try {
      if (!isPasswordConfirmed) await auth.reauthenticate({ email: user.email, password });
    } catch (error) {
      setErrorMessage(getAuthErrorMessage(error));
      return;
    }

    try {
      await deleteAccount();
    } catch (error) {
      setIsPasswordConfirmed(error.code !== 'functions/failed-precondition');
      setErrorMessage('The deletion didn’t finish. Check your connection and try again.');
    }
  }

  const form = useSchemaForm({ schema, defaultValues: { password: '' }, onSubmit: submitDeletion });
  return { form, errorMessage };
}
