import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from '@/app/App';
import { createServices } from '@/services/services';
import { addLocalPushGateway } from './localPushGateway';

const services = addLocalPushGateway(createServices());

registerRootComponent(() => createElement(App, { services }));
