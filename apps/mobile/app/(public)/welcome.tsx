export { WelcomeScreen as default } from '../../src/auth/welcome-screen';
