import { ScreenBody } from '../common';

export function ActivityTab({ primaryAction }) {
  return <ScreenBody actions={primaryAction} />;
}
