import '@expo/metro-runtime';
import './screen.css';
import { registerRootComponent } from 'expo';
import { createRoot, type Root } from 'react-dom/client';
import { Controls } from './controls';
import { Preview } from './preview';
import { RunningApp } from './RunningApp';
import { SystemUi } from './SystemUi';

/** A root in public/phone.html, the page around this frame. */
function rootOutside(id: string): Root {
  const container = window.parent.document.createElement('div');
  window.parent.document.getElementById(id)?.replaceChildren(container);
  return createRoot(container);
}

async function showPreview(): Promise<void> {
  const preview = await Preview.open();
  registerRootComponent(() => <RunningApp preview={preview} />);
  rootOutside('system-ui').render(<SystemUi preview={preview} />);
  rootOutside('controls').render(<Controls preview={preview} />);
}

if (window.parent === window) window.location.replace('/phone.html');
else void showPreview();
