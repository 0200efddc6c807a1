import { buildReleaseBundle, BUNDLE_PLATFORMS } from 'dev/bundle/buildReleaseBundle';

const BYTES_PER_MEGABYTE = 1_000_000;

for (const platform of BUNDLE_PLATFORMS) {
  const byteCount = buildReleaseBundle(platform);
  console.log(`${platform}: ${(byteCount / BYTES_PER_MEGABYTE).toFixed(2)} MB of Hermes bytecode`);
}
