export const auth = { signIn: 'Sign in', createAccount: 'Create an account' };
