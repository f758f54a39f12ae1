import { schema } from '@keyturn/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { BrandHeader } from '../../components/auth/BrandHeader';
import {
  Button,
  EmailField,
  Notice,
  PasswordField,
  Screen,
  ScrollContent,
} from '../../components/common';
import { useAppForm } from '../../hooks/useAppForm';
import { useServices } from '../../hooks/useServices';
import { translateError } from '../../i18n/translateError';
import { signIn } from '../../services/api/authApi';
import { selectSession } from '../../store/slices/sessionSlice';

export function SignInScreen() {
  const { t } = useTranslation();
  const { sessionManager, sendPublicRequest, SignInAccessory } = useServices();
  const { endReason, lastEmail } = useSelector(selectSession);
  const form = useAppForm({
    defaultValues: { email: lastEmail, password: '' },
    parsers: { email: schema.email },
    onSubmit: async (credentials) =>
      sessionManager.startSession(await signIn(sendPublicRequest, credentials)),
  });

  return (
    <Screen surface="card">
      <ScrollContent contentStyle={styles.content}>
        <BrandHeader />
        {endReason && <Notice tone="info" message={translateError(t, { code: endReason })} />}
        <EmailField form={form} name="email" label={t('auth:email')} nextName="password" />
        <PasswordField form={form} name="password" label={t('auth:password')} submitsForm />
        <Notice message={form.formError} />
        <Button
          isCompact
          label={t('auth:signIn')}
          isLoading={form.isSubmitting}
          onPress={form.submit}
        />
        {SignInAccessory && <SignInAccessory />}
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
