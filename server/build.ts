import { build } from 'esbuild';
import manifest from './package.json';

// core/ is TypeScript source, so it goes into the bundle. Libraries load from node_modules.
await build({
  entryPoints: ['src/index.ts'],
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  sourcemap: true,
  external: Object.keys(manifest.dependencies).filter((name) => name !== '@wayfellow/core'),
  logLevel: 'info',
});
