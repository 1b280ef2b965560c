import { once } from 'es-toolkit';
import { registerRootComponent } from 'expo';
import { Suspense, use, type ReactNode } from 'react';
import { App } from '@/App';
import { createDevServices } from './createDevServices';

// Not called here: with inline requires, 'expo' has not yet installed the loader that import() needs.
const getServices = once(createDevServices);

function DevApp(): ReactNode {
  return <App services={use(getServices())} />;
}

registerRootComponent(() => (
  <Suspense>
    <DevApp />
  </Suspense>
));
