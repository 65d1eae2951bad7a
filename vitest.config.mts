import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

const SERVER_TESTS = ['{server/src,test/server}/**/*.test.ts'];
const APP_TESTS = ['{app/src,core/src,test/app,test/dev}/**/*.test.ts'];

// Plain TypeScript is tested here (*.test.ts). Whatever needs React Native is Jest's (*.test.tsx).
export default defineConfig({
  resolve: { alias: { '@/': fileURLToPath(new URL('app/src/', import.meta.url)) } },
  cacheDir: '.cache/vitest',
  test: {
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 15_000 } },
    projects: [
      // These mock no modules, so each worker need load the server only once.
      { extends: true, test: { name: 'server', include: SERVER_TESTS, isolate: false } },
      { extends: true, test: { name: 'app', include: APP_TESTS } },
    ],
  },
});
