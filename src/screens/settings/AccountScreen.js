import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import {
  Button,
  DestructiveRow,
  Icon,
  ListRow,
  Notice,
  RowGroup,
  Screen,
  ScreenHeader,
  ScrollContent,
} from '../../components/common';
import { ConfirmEmailCard } from '../../components/settings/ConfirmEmailCard';
import { DeleteAccountSheet } from '../../components/settings/DeleteAccountSheet';
import { NameSheet } from '../../components/settings/NameSheet';
import { PasswordSheet } from '../../components/settings/PasswordSheet';
import { useRemoteData } from '../../hooks/useRemoteData';
import { useServices } from '../../hooks/useServices';
import { selectMember } from '../../store/slices/workspaceSelectors';

export function AccountScreen({ navigation }) {
  const { t } = useTranslation();
  const { sessionManager } = useServices();
  const member = useSelector(selectMember);
  const { data: account, error, isLoading, reloadData } = useRemoteData(sessionManager.loadAccount);
  const [sheetName, setSheetName] = useState(null);
  const closeSheet = () => setSheetName(null);
  const isEmailConfirmed = Boolean(account?.emailVerifiedAt);

  function openTeam() {
    closeSheet();
    navigation.navigate('Team');
  }

  return (
    <Screen header={<ScreenHeader title={t('settings:account.title')} />}>
      <ScrollContent>
        {error && (
          <>
            <Notice tone="warning" icon="cloud-offline" message={t('settings:account.offline')} />
            <Button
              isCompact
              variant="tinted"
              label={t('common:tryAgain')}
              isLoading={isLoading}
              onPress={reloadData}
            />
          </>
        )}
        <RowGroup>
          <ListRow
            icon="person-outline"
            title={t('auth:name')}
            subtitle={member.name}
            onPress={() => setSheetName('name')}
          />
          <ListRow
            icon="mail-outline"
            title={t(isEmailConfirmed ? 'settings:account.confirmedEmail' : 'auth:email')}
            subtitle={member.email}
            trailing={isEmailConfirmed && <Icon name="checkmark-circle" color="success" />}
          />
          {account && (
            <ListRow
              icon="lock-closed-outline"
              title={t(account.hasPassword ? 'settings:password.change' : 'settings:password.set')}
              onPress={() => setSheetName('password')}
            />
          )}
        </RowGroup>
        {account && !isEmailConfirmed && (
          <ConfirmEmailCard email={account.email} onConfirmed={reloadData} />
        )}
        <DestructiveRow
          icon="trash-outline"
          title={t('settings:deleteAccount.label')}
          onPress={() => setSheetName('delete')}
        />
      </ScrollContent>
      {sheetName === 'name' && <NameSheet name={member.name} onClose={closeSheet} />}
      {sheetName === 'password' && (
        <PasswordSheet
          hasPassword={account.hasPassword}
          onSaved={reloadData}
          onClose={closeSheet}
        />
      )}
      {sheetName === 'delete' && <DeleteAccountSheet onHandOver={openTeam} onClose={closeSheet} />}
    </Screen>
  );
}
