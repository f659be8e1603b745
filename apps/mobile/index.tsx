import './global.css';
import './src/platform/native/cryptoPolyfill';

import { createTransport } from '@nearhand/client';
import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { App } from './src/app/App';
import { defineBackgroundTasks } from './src/platform/native/backgroundTasks';
import { readBuildConfig } from './src/platform/native/buildConfig';
import { createNativeAdapters } from './src/platform/native/nativeAdapters';
import { createAppServices } from './src/services/appServices';

// A background launch runs this module without rendering, so the services live outside React.
const config = readBuildConfig();
const adapters = createNativeAdapters(config);
const services = createAppServices(adapters, createTransport(config.apiUrl));

defineBackgroundTasks(services.backgroundTaskHandlers, adapters.crashReporter.reportError);

function Root(): ReactElement {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <App adapters={adapters} services={services} />
    </SafeAreaProvider>
  );
}

registerRootComponent(Root);
