import { registerRootComponent } from 'expo';
import { DevApp } from './src/app/DevApp';

registerRootComponent(DevApp);
