import Constants from 'expo-constants';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import {
  DestructiveRow,
  ListRow,
  RowGroup,
  Screen,
  ScreenHeader,
  ScrollContent,
  Section,
  Text,
} from '../../components/common';
import { PreferenceRow } from '../../components/settings/PreferenceRow';
import { ProfileCard } from '../../components/settings/ProfileCard';
import { SignOutSheet } from '../../components/settings/SignOutSheet';
import { WorkspaceSection } from '../../components/settings/WorkspaceSection';
import { useRemoteData } from '../../hooks/useRemoteData';
import { useServices } from '../../hooks/useServices';
import { selectUnsentCount } from '../../store/slices/outboxSelectors';
import { selectMember } from '../../store/slices/workspaceSelectors';

export function SettingsScreen({ navigation }) {
  const { t } = useTranslation();
  const { sessionManager } = useServices();
  const member = useSelector(selectMember);
  const unsentCount = useSelector(selectUnsentCount);
  const { data: account } = useRemoteData(sessionManager.loadAccount);
  const [isSigningOut, setIsSigningOut] = useState(false);

  return (
    <Screen header={<ScreenHeader isRoot title={t('common:tabs.Settings')} />}>
      <ScrollContent isRefreshable>
        <ProfileCard
          member={member}
          isEmailUnconfirmed={account?.emailVerifiedAt === null}
          onPress={() => navigation.navigate('Account')}
        />
        <WorkspaceSection />
        <Section title={t('settings:sections.phone')}>
          <RowGroup>
            <ListRow
              icon={unsentCount > 0 ? 'cloud-upload-outline' : 'cloud-done-outline'}
              tone={unsentCount > 0 ? 'warning' : undefined}
              title={t('settings:pendingChanges')}
              subtitle={t('settings:unsent', { count: unsentCount })}
              onPress={() => navigation.navigate('PendingChanges')}
            />
            <PreferenceRow name="theme" />
            <PreferenceRow name="language" />
          </RowGroup>
        </Section>
        <DestructiveRow
          icon="log-out-outline"
          title={t('settings:signOut.label')}
          onPress={() => setIsSigningOut(true)}
        />
        <Text variant="secondary" color="mutedText" style={styles.version}>
          {t('settings:version', { version: Constants.expoConfig?.version })}
        </Text>
      </ScrollContent>
      {isSigningOut && <SignOutSheet onClose={() => setIsSigningOut(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  version: { textAlign: 'center' },
});
