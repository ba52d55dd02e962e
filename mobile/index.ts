import { registerRootComponent } from 'expo';
import { App } from './App';
import { launch } from './src/launch';
import { startDatabase } from './src/storage/expoDriver';

void launch(startDatabase());
registerRootComponent(App);
