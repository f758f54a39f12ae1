import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import demo from '../server/dev/demo/logins.json';
import { Button, MenuSheet } from '../src/components/common';
import { useServices } from '../src/hooks/useServices';
import { useToast } from '../src/hooks/useToast';
import { translateError } from '../src/i18n/translateError';
import { signIn } from '../src/services/api/authApi';

/** Signs in as a member of the demo workspace. */
export function DemoLoginPicker() {
  const { t } = useTranslation();
  const { sessionManager, sendPublicRequest } = useServices();
  const showToast = useToast();
  const [isOpen, setIsOpen] = useState(false);

  async function signInAs(email) {
    try {
      await sessionManager.startSession(
        await signIn(sendPublicRequest, { email, password: demo.password }),
      );
    } catch (error) {
      showToast(translateError(t, error));
    }
  }

  const items = Object.values(demo.logins).map(({ name, role, email }) => ({
    label: name,
    description: t(`common:roles.${role}`),
    icon: 'person-outline',
    onPress: () => signInAs(email),
  }));

  return (
    <>
      <Button
        isCompact
        variant="tinted"
        icon="flask-outline"
        label="Demo logins"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <MenuSheet title="Demo logins" items={items} onClose={() => setIsOpen(false)} />}
    </>
  );
}
