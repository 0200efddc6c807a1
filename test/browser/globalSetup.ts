import { servePreviewBundle } from 'dev/preview/servePreview';

export default async function startPreview() {
  const preview = await servePreviewBundle();
  process.env.PREVIEW_URL = preview.url;
  return preview.close;
}
