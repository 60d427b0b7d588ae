/** The only account that the local product server accepts. */
export const DEVELOPMENT_ACCOUNT = { userId: 'smart-pantry-development', password: 'development-password' };
