import { registerRootComponent } from 'expo';
import { Suspense, use, type ReactNode } from 'react';
import { App } from '../app/App';
import { createDevServices } from './createDevServices';

const servicesPromise = createDevServices();

function DevApp(): ReactNode {
  return <App services={use(servicesPromise)} />;
}

registerRootComponent(() => (
  <Suspense>
    <DevApp />
  </Suspense>
));
