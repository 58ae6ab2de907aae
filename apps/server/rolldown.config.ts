import { defineConfig } from 'rolldown';

export default defineConfig({
  input: 'src/main.ts',
  platform: 'node',
  tsconfig: '../../tsconfig.json',
  // The contract is TypeScript source, so it is inlined. Other packages are installed beside the build.
  external: (id) =>
    /^[@a-z]/.test(id) && id !== '@forelook/contract' && !id.startsWith('@oxc-project/'),
  output: { dir: 'dist', cleanDir: true, sourcemap: true, sourcemapExcludeSources: true },
});
