import { registerRootComponent } from 'expo';
import { createPlatformServices } from './platform/services';
import { App } from './src/App';

const services = createPlatformServices();

registerRootComponent(() => <App services={services} />);
