import { fileURLToPath } from 'node:url';

import { defineConfig } from 'vitest/config';

export default defineConfig({
  plugins: [
    {
      name: 'inline-sql',
      transform: (source, path) =>
        path.endsWith('.sql') ? `export default ${JSON.stringify(source)}` : null,
    },
  ],
  resolve: { alias: { '@': fileURLToPath(new URL('./src', import.meta.url)) } },
  test: {
    include: ['**/*.test.ts'],
    exclude: ['**/node_modules/**', 'test/native/**'],
    setupFiles: ['test/support/seedPropertyTests.ts'],
    env: { TZ: 'America/Sao_Paulo' },
    testTimeout: 60_000,
  },
});
