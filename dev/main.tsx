import { createRoot } from 'react-dom/client';
import { App } from '../src/App';
import { createPreviewServices } from './createPreviewServices';
import { applyFontScale, applyPhoneFrame, loadFonts } from './display';
import { parsePreviewParameters } from './previewParameters';
import { applyScenario } from './scenarios/applyScenario';

async function startPreview(container: HTMLElement): Promise<void> {
  const parameters = parsePreviewParameters(location.search);
  const [services] = await Promise.all([createPreviewServices(parameters), loadFonts()]);
  await applyScenario(services, parameters);
  applyPhoneFrame();
  if (parameters.fontScale) {
    applyFontScale(parameters.fontScale);
  }
  performance.mark('appStart');
  createRoot(container).render(<App services={services} />);
}

const container = document.getElementById('root') ?? document.body;
startPreview(container).catch((error: unknown) => {
  container.innerText = String(error);
  container.style.color = 'white';
  throw error;
});
