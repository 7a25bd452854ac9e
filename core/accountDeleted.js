/** Why a session ended, when its user can never return. The app then keeps nothing for them. */
export const ACCOUNT_DELETED = 'You were signed out because this account has been deleted.';
