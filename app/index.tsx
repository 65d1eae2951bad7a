import './global.css';
import { registerRootComponent } from 'expo';
import { App } from '@/App';
import { device } from '@/device/device.adapter';
import { defineLocationTask } from '@/device/location.adapter';
import { createWayfellow } from '@/services/wayfellow';

const wayfellow = createWayfellow(device);

// At module scope, because the system can load this file for the task alone and mount no screen.
defineLocationTask(wayfellow.onFixes);

registerRootComponent(() => <App wayfellow={wayfellow} />);
