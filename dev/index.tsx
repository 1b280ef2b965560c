import { registerRootComponent } from 'expo';
import { Suspense, use, useState, type ReactNode } from 'react';
import { App } from '@/App';
import type { AppServices } from '@/platform/services';
import { createDevServices } from './createDevServices';

function DevApp({ servicesPromise }: { servicesPromise: Promise<AppServices> }): ReactNode {
  return <App services={use(servicesPromise)} />;
}

// As in app/index.ts, each Android activity mounts its own root, with its own services.
function Root(): ReactNode {
  const [servicesPromise] = useState(createDevServices);
  return (
    <Suspense>
      <DevApp servicesPromise={servicesPromise} />
    </Suspense>
  );
}

registerRootComponent(Root);
