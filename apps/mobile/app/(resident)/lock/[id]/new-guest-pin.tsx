export { NewGuestPinScreen as default } from '../../../../src/lock/new-guest-pin-screen';
