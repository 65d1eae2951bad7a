import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

// Plain TypeScript is tested here (*.test.ts). Whatever needs React Native is Jest's (*.test.tsx).
export default defineConfig({
  resolve: { alias: { '@/': fileURLToPath(new URL('app/src/', import.meta.url)) } },
  cacheDir: '.cache/vitest',
  test: {
    include: ['{app,core,dev,server,test}/**/*.test.ts'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 15_000 } },
  },
});
