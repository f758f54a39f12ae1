import { ScreenBody } from '../common';

export function ExtensionTab({ primaryAction }) {
  return <ScreenBody actions={primaryAction} />;
}
