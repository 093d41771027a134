import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import type { ReactNode } from 'react';
import { enableScreens } from 'react-native-screens';
import { App } from '../src/App';
import { addActivationKeys, makeHiddenScreensInert } from './browser/keyboardSupport';
import { acquireTabLock } from './browser/tabLock';
import { DevPanel } from './panel/DevPanel';
import { createPreview } from './preview';
import './preview.css';
import { loadPreviewState } from './previewState';
import { loadScenario } from './scenarios/loadScenario';
import { parseScenario } from './scenarios/scenario';

function renderProblem(title: string, advice: string): ReactNode {
  return (
    <main className="preview-problem">
      <h1>{title}</h1>
      <p>
        {advice} <a href="/">Open the preview</a>
      </p>
    </main>
  );
}

async function startPreview(): Promise<ReactNode> {
  if (!(await acquireTabLock())) {
    return renderProblem('Already open in another tab.', 'Close that tab first.');
  }
  const scenario = parseScenario(location.search);
  if (scenario && !scenario.ok) return renderProblem(scenario.message, 'Nothing was changed.');

  const preview = scenario
    ? await loadScenario(scenario.value)
    : createPreview(await loadPreviewState());
  // Without its query, a reload keeps the data.
  history.replaceState(null, '', location.pathname);
  // Hides inactive tabs, which is the default only on phones.
  enableScreens();
  makeHiddenScreensInert();
  addActivationKeys();
  // A phone has the coach in its bundle. A browser must fetch it before it can go offline.
  void import('../src/coach/coach');
  return (
    <>
      <DevPanel preview={preview} />
      <App services={preview.services} />
    </>
  );
}

void startPreview().then((root) => registerRootComponent(() => root));
