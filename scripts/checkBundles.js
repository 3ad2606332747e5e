// Exports the iOS and Android bundles, and fails if one of them holds a file from dev/. It also
// fails if the dev entry does not bundle.
const fs = require('node:fs');

const { exportBundles, exportDevEntry } = require('./exportBundles');

const bundlePaths = exportBundles(['ios', 'android'], { withSourceMaps: true });

for (const [platform, bundlePath] of Object.entries(bundlePaths)) {
  const { sources } = JSON.parse(fs.readFileSync(`${bundlePath}.map`));
  // The check below relies on paths in this form.
  if (!sources.includes('/src/Root.js')) throw new Error(`The ${platform} map lacks /src/Root.js.`);

  const devSources = sources.filter((source) => source.startsWith('/dev/'));
  if (devSources.length > 0) {
    throw new Error(`The ${platform} bundle holds dev files: ${devSources.join(', ')}`);
  }
  console.log(`${platform}: ${sources.length} source files, none from dev/`);
}

exportDevEntry();
console.log('dev entry: bundles for iOS, Android and the browser');
