import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createPlatformServices } from './platform/services';
import { App } from './src/App';

// The app hides the splash screen once its data is open.
void preventAutoHideAsync();

const services = createPlatformServices();

registerRootComponent(() => <App services={services} />);
