export { SignInCodeScreen as default } from '../../src/auth/sign-in-code-screen';
