import { ScreenBody } from '../common';

export function VendorsTab({ primaryAction }) {
  return <ScreenBody actions={primaryAction} />;
}
