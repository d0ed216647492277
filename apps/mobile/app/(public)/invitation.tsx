export { InvitationScreen as default } from '../../src/auth/invitation-screen';
