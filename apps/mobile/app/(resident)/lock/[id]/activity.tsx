export { LockActivityScreen as default } from '../../../../src/lock/lock-activity-screen';
