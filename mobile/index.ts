import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from '@/app/App';
import { createServices } from '@/services/services';

const services = createServices();

registerRootComponent(() => createElement(App, { services }));
