// Writes the site to dist/: Expo's export, made to run from any folder, and its service worker.
import { readFileSync, rmSync, writeFileSync } from 'node:fs';

import { build } from 'esbuild';
import { getManifest } from 'workbox-build';

import { expo } from './expo.js';

function rewrite(path, change) {
  writeFileSync(path, change(readFileSync(path, 'utf8')));
}

const precache = async (pattern) =>
  (
    await getManifest({
      globDirectory: 'dist',
      globPatterns: [pattern],
      globIgnores: [],
      maximumFileSizeToCacheInBytes: 5e6,
    })
  ).manifestEntries;

expo(['export', '--platform', 'web', '--output-dir', 'dist'], { stdio: 'inherit' });
rmSync('dist/metadata.json');

// Expo writes addresses from the server's root. Relative ones also work under a sub-path.
for (const { url } of await precache('_expo/**/*.js')) {
  rewrite(`dist/${url}`, (code) => code.replaceAll('"/assets/', '"./assets/'));
}

const [font] = await precache('**/*.ttf');
const head = `<link rel="preload" href="./${font.url}" as="font" crossorigin />
<script>addEventListener('load', () => navigator.serviceWorker?.register('sw.js'))</script>`;
rewrite('dist/index.html', (html) =>
  html.replaceAll('src="/', 'src="./').replace('</head>', `${head}</head>`),
);

await build({
  entryPoints: ['web/sw.js'],
  outfile: 'dist/sw.js',
  bundle: true,
  minify: true,
  define: {
    'self.PRECACHE': JSON.stringify(await precache('**/*')),
    'process.env.NODE_ENV': '"production"',
  },
});
