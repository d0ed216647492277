const { createPlatformProjects } = require('../../apps/mobile/jest-projects');

// Without this, jest-expo replaces fetch with a stub.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';
// The phone is always in another timezone than the unit.
process.env.TZ = 'Asia/Tokyo';

module.exports = {
  testTimeout: 120_000,
  projects: createPlatformProjects({
    testMatch: ['**/*.spec.ts'],
    setupFilesAfterEnv: ['./support/setup.ts'],
  }),
};
