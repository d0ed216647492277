const { createPlatformProjects } = require('./jest-projects');

module.exports = {
  projects: createPlatformProjects({ testMatch: ['**/*.spec.ts'], clearMocks: true }),
};
