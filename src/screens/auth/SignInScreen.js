import { schema } from '@keyturn/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';
import { BrandHeader } from '../../components/auth/BrandHeader';
import { parsePassword } from '../../components/auth/parsers';
import { PasteInviteSheet } from '../../components/auth/PasteInviteSheet';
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
import { SPACING } from '../../theme';

export function SignInScreen({ navigation }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { sessionManager, sendPublicRequest, SignInAccessory } = useServices();
  const { endReason, lastEmail } = useSelector(selectSession);
  const [isPastingInvite, setIsPastingInvite] = useState(false);
  const form = useAppForm({
    defaultValues: { email: lastEmail, password: '' },
    parsers: { email: schema.email, password: parsePassword },
    onSubmit: async (credentials) =>
      sessionManager.resumeSession(await signIn(sendPublicRequest, credentials)),
  });

  function openCodeRequest(purpose) {
    navigation.navigate('RequestCode', { email: form.getValues('email'), purpose });
  }

  return (
    <Screen surface="card">
      <ScrollContent
        contentStyle={[styles.content, { paddingBottom: insets.bottom + SPACING.small }]}
      >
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
        <Button
          isCompact
          variant="secondary"
          label={t('auth:emailCode')}
          onPress={() => openCodeRequest('signIn')}
        />
        <View>
          <View style={styles.links}>
            <LinkButton
              label={t('auth:forgotPassword')}
              onPress={() => openCodeRequest('resetPassword')}
            />
            <LinkButton
              label={t('auth:signUp.title')}
              onPress={() => navigation.navigate('SignUp')}
            />
          </View>
          <LinkButton
            icon="link-outline"
            label={t('auth:paste.title')}
            onPress={() => setIsPastingInvite(true)}
          />
        </View>
        {SignInAccessory && <SignInAccessory />}
      </ScrollContent>
      {isPastingInvite && <PasteInviteSheet onClose={() => setIsPastingInvite(false)} />}
    </Screen>
  );
}

function LinkButton(props) {
  return <Button isCompact variant="link" style={styles.link} {...props} />;
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-around',
    columnGap: SPACING.medium,
  },
  link: { paddingHorizontal: 0 },
});
