import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from '@/app/App';
import { createServices } from '@/services/services';
import { registerServiceWorker } from '@/services/serviceWorker';

const services = createServices();

registerServiceWorker();
registerRootComponent(() => createElement(App, { services }));
