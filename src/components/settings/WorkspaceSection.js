import { hasPermission } from '@keyturn/domain';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { selectSession, selectWorkspaceName } from '../../store/slices/sessionSlice';
import { selectMember } from '../../store/slices/workspaceSelectors';
import { PasteInviteSheet } from '../auth/PasteInviteSheet';
import { ListRow, RowGroup, Section } from '../common';
import { useSubscriptionStatus } from '../subscription/useSubscriptionStatus';
import { WorkspaceSheet } from './WorkspaceSheet';

const LINKS = [
  { routeName: 'Properties', icon: 'business-outline', permission: 'editProperty' },
  { routeName: 'Vendors', icon: 'briefcase-outline', permission: 'manageVendors' },
  { routeName: 'Team', icon: 'people-outline', permission: 'manageTeam' },
  { routeName: 'History', icon: 'time-outline', permission: 'viewReports' },
];

export function WorkspaceSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const member = useSelector(selectMember);
  const workspaceName = useSelector(selectWorkspaceName);
  const workspaceCount = useSelector((state) => selectSession(state).memberships.length);
  const subscription = useSubscriptionStatus();
  const [sheetName, setSheetName] = useState(null);
  const closeSheet = () => setSheetName(null);

  return (
    <Section title={t('settings:sections.workspace')}>
      <RowGroup>
        <ListRow
          icon="swap-horizontal"
          tone="info"
          title={workspaceName}
          subtitle={t('settings:workspaces.switch', { count: workspaceCount })}
          onPress={() => setSheetName('workspaces')}
        />
        {LINKS.filter(({ permission }) => hasPermission(member, permission)).map(
          ({ routeName, icon }) => (
            <ListRow
              key={routeName}
              icon={icon}
              title={t(`settings:links.${routeName}.title`)}
              subtitle={t(`settings:links.${routeName}.subtitle`)}
              onPress={() => navigation.navigate(routeName)}
            />
          ),
        )}
        <ListRow
          icon="card-outline"
          tone={subscription?.state === 'lapsed' ? 'danger' : undefined}
          title={t('subscription:title')}
          subtitle={subscription?.summary}
          onPress={() => navigation.navigate('Subscription')}
        />
      </RowGroup>
      {sheetName === 'workspaces' && (
        <WorkspaceSheet onJoin={() => setSheetName('invite')} onClose={closeSheet} />
      )}
      {sheetName === 'invite' && <PasteInviteSheet onClose={closeSheet} />}
    </Section>
  );
}
