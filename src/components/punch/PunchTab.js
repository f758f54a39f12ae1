import { ScreenBody } from '../common';

export function PunchTab({ primaryAction }) {
  return <ScreenBody actions={primaryAction} />;
}
