import { readFileSync } from 'node:fs';
import { defineConfig } from 'rolldown';
import { dependencies } from './package.json';

// Source finds the PDF process and the weights beside itself, so they go beside the bundle.
export default defineConfig({
  input: ['src/main.ts', 'src/preview/files/pdf-process.js'],
  platform: 'node',
  tsconfig: '../../tsconfig.json',
  // The contract is TypeScript source, so it is inlined, along with what only it depends on.
  external: Object.keys(dependencies)
    .filter((name) => name !== '@forelook/contract')
    .map((name) => new RegExp(`^${name}(/|$)`)),
  plugins: [
    {
      name: 'weights',
      buildStart() {
        const source = readFileSync('src/scoring/built-in/learned/weights.bin');
        this.emitFile({ type: 'asset', fileName: 'weights.bin', source });
      },
    },
  ],
  output: { dir: 'dist', cleanDir: true, sourcemap: true, sourcemapExcludeSources: true },
});
