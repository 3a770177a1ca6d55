import { startPreview } from '../../dev/preview';

export default async function servePreview() {
  const preview = await startPreview();
  process.env.TEST_PREVIEW_URL = preview.url;
  return preview.stop;
}
