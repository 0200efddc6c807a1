import { z } from 'zod';

import type { AnalysisEndpoint } from 'adapters/httpAnalysisClient';

type BuildConfig = { url: string | undefined; token: string | undefined; isRelease: boolean };

/** Returns null if `url` is missing or invalid, or is not HTTPS in a release build. */
export function parseAnalysisEndpoint({
  url = '',
  token = '',
  isRelease,
}: BuildConfig): AnalysisEndpoint | null {
  const urlSchema = z.url({ protocol: isRelease ? /^https$/ : /^https?$/, normalize: true });
  const parseResult = urlSchema.safeParse(url.trim());
  if (!parseResult.success) {
    return null;
  }
  return { baseUrl: parseResult.data.replace(/\/+$/, ''), token: token.trim() };
}
