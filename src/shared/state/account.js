import { createContext, useContext } from 'react';

export const AccountContext = createContext(null);

/** `{ user, journal, sync, signOut, restoreFromServer }` of the signed-in user; null while signed out. */
export function useAccount() {
  return useContext(AccountContext);
}

export function useJournal() {
  return useAccount().journal;
}
