import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    // Each test starts its own API and simulators, so test files can share loaded modules.
    isolate: false,
    testTimeout: 30_000,
    expect: { poll: { timeout: 10_000, interval: 5 } },
  },
});
