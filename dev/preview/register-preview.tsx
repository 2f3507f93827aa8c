import './preview.css';

import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';

import { App } from '@/app-root';
import { ColorSchemeProvider, useColors } from '@/ui/theme';

import { ControlPanel } from './control-panel';
import { PhoneFrame } from './phone-frame';
import type { PreviewController } from './preview-controller';
import { startPreview } from './start-preview';

declare global {
  interface Window {
    preview: PreviewController;
  }
}

function Preview({ controller }: { controller: PreviewController }): ReactElement {
  const colorEntries = Object.entries(useColors());
  const cssVariables = Object.fromEntries(
    colorEntries.map(([name, value]) => [`--${name}`, value]),
  );

  return (
    <div className="preview" style={cssVariables}>
      <PhoneFrame services={controller.services}>
        <App services={controller.services} />
      </PhoneFrame>
      <ControlPanel controller={controller} />
    </div>
  );
}

export function registerPreview(launchParameters: Record<string, string>): void {
  startPreview(launchParameters).then(
    (controller) => {
      window.preview = controller;
      registerRootComponent(() => (
        <ColorSchemeProvider>
          <Preview controller={controller} />
        </ColorSchemeProvider>
      ));
    },
    (error: unknown) => {
      console.error(error);
      registerRootComponent(() => <p role="alert">The preview did not start. {String(error)}</p>);
    },
  );
}
