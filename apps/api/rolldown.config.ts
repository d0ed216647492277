import { defineConfig } from 'rolldown';
import manifest from './package.json' with { type: 'json' };

// Workspace packages are TypeScript source, so they are bundled.
const registryDependencies = Object.keys(manifest.dependencies).filter(
  (name) => !name.startsWith('@casita/'),
);

export default defineConfig({
  input: ['src/main.ts', 'src/backup.ts'],
  platform: 'node',
  external: registryDependencies.map((name) => new RegExp(`^${name}(/|$)`)),
  output: { dir: 'dist', cleanDir: true, sourcemap: true },
});
