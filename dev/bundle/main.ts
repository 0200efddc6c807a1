import { buildReleaseBundle, BUNDLE_PLATFORMS } from 'dev/bundle/buildReleaseBundle';
import { runCommand } from 'dev/runCommand';

runCommand(async () => {
  for (const platform of BUNDLE_PLATFORMS) {
    const megabytes = (await buildReleaseBundle(platform)) / 1e6;
    console.log(`${platform}: ${megabytes.toFixed(2)} MB of Hermes bytecode`);
  }
});
