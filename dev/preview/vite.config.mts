import tailwindcss from 'tailwindcss';
import { defineConfig } from 'vite';
import { rnw } from 'vite-plugin-rnw';

export default defineConfig({
  root: import.meta.dirname,
  plugins: [
    rnw({
      // Only these packages contain worklets or untransformed JSX, so the rest skip Babel.
      exclude: /\/node_modules\/(?!react-native-(?!web\/)|@react-native)/,
      jsxImportSource: 'nativewind',
      babel: { plugins: ['react-native-worklets/plugin'] },
    }),
  ],
  css: { postcss: { plugins: [tailwindcss()] } },
  server: { port: 5173, strictPort: true },
  build: {
    outDir: '../../build/preview',
    emptyOutDir: true,
    minify: false,
    chunkSizeWarningLimit: Infinity,
    rolldownOptions: {
      input: ['index.html', 'phone.html'].map(name => `${import.meta.dirname}/${name}`),
    },
  },
});
