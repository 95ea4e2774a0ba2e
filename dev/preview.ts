import { exportWebBuild, serveWebBuild } from './node/webBuild';
import { getAppPort } from './ports';

async function startPreview(): Promise<void> {
  await exportWebBuild();
  const { appOrigin } = await serveWebBuild(getAppPort(8081));
  console.log(`Sobra: ${appOrigin}`);
}

void startPreview();
