import { registerRootComponent } from 'expo';
import { App } from './App';
import { launch } from './src/launch';

void launch();
registerRootComponent(App);
