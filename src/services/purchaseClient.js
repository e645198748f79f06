/** The actions of the `verifyPurchase` function. */
export function createPurchaseClient({ callFunction }) {
  const callAction = (action, fields) => callFunction('verifyPurchase', { action, ...fields });

  /** Resolves to the state of the entitlement, to 'otherAccount', or to 'unconfirmed' when it must be sent again. */
  async function verifyPurchase(purchase) {
    try {
      const { entitlement } = await callAction('verify', { purchase });
      return entitlement.state;
    } catch (error) {
      return error.code === 'functions/permission-denied' ? 'otherAccount' : 'unconfirmed';
    }
  }

  return {
    getAccountToken: async () => (await callAction('getAccountToken')).accountToken,
    getEntitlement: async () => (await callAction('getEntitlement')).entitlement,
    verifyPurchase,
  };
}
