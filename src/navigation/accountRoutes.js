// The routes for signing in and for the account.
export const accountRoutes = [];
