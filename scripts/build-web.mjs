// Writes the site to dist/: Expo's export, made to run from any folder, and its service worker.
import { readFileSync, rmSync, writeFileSync } from 'node:fs';

import { build } from 'esbuild';
import { getManifest } from 'workbox-build';

import { expo } from './expo.js';
import { splitBundle } from './splitBundle.mjs';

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

const [bundle, ...others] = await precache('_expo/**/*.js');
if (others.length > 0) throw new Error('Expected one bundle: a lazy import needs its own address');

// Expo writes addresses from the server's root. Relative ones also work under a sub-path.
const code = readFileSync(`dist/${bundle.url}`, 'utf8').replaceAll('"/assets/', '"./assets/');
const scripts = splitBundle(code).map(({ name, text }) => {
  writeFileSync(`dist/${name}`, text);
  return `<script src="./${name}" defer></script>`;
});
rmSync('dist/_expo', { recursive: true });

const [font] = await precache('**/*.ttf');
// expo-font takes a font in its own style element as loaded, so the app draws without waiting.
const [, family] = font.url.match(/(\w+)\.\w+\.ttf$/);
const head = `<link rel="preload" href="./${font.url}" as="font" crossorigin />
<style id="expo-generated-fonts">@font-face{font-family:${family};src:url(./${font.url})}</style>
${scripts.join('\n')}
<script>addEventListener('load', () => navigator.serviceWorker?.register('sw.js'))</script>`;
// The first use of Intl loads its zone data, which can be done while the scripts are on their way.
const warmUp = `<script>new Intl.DateTimeFormat('en-US').format()</script>`;
rewrite('dist/index.html', (html) =>
  html.replace(/<script src="\/_expo.*?<\/script>/, warmUp).replace('</head>', `${head}</head>`),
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
