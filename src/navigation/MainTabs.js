import { hasPermission } from '@keyturn/domain';
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { HasTabBarContext, TabBar } from '../components/common';
import { useNotificationToasts } from '../components/inbox/useNotificationToasts';
import { useCaptureRecovery } from '../components/photos/useCaptureRecovery';
import { useFocusedSelector } from '../hooks/useFocusedSelector';
import { usePermission } from '../hooks/usePermission';
import { BoardScreen } from '../screens/board/BoardScreen';
import { InspectionsScreen } from '../screens/inspections/InspectionsScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { MyTasksScreen } from '../screens/tasks/MyTasksScreen';
import { VendorBoardScreen } from '../screens/vendors/VendorBoardScreen';
import { selectTaskCount } from '../store/slices/taskSelectors';
import { selectMember } from '../store/slices/workspaceSelectors';

const Tabs = createBottomTabNavigator();

function BoardTab(props) {
  return usePermission('viewTurnDetails') ? (
    <BoardScreen {...props} />
  ) : (
    <VendorBoardScreen {...props} />
  );
}

const TABS = [
  { name: 'Board', icon: 'grid', component: BoardTab },
  { name: 'MyTasks', icon: 'checkbox', component: MyTasksScreen },
  {
    name: 'Inspections',
    icon: 'clipboard',
    component: InspectionsScreen,
    permission: 'viewTurnDetails',
  },
  { name: 'Settings', icon: 'settings', component: SettingsScreen },
];

function MainTabBar({ state, navigation }) {
  const { t } = useTranslation();
  const taskCount = useFocusedSelector(selectTaskCount);
  const tabs = TABS.filter(({ name }) => state.routeNames.includes(name)).map(({ name, icon }) => ({
    name,
    icon,
    label: t(`common:tabs.${name}`),
    count: name === 'MyTasks' ? taskCount : undefined,
  }));
  return (
    <TabBar
      tabs={tabs}
      selectedName={state.routes[state.index].name}
      onSelect={(name) => navigation.navigate(name)}
    />
  );
}

export function MainTabs() {
  const member = useSelector(selectMember);
  useNotificationToasts();
  useCaptureRecovery();

  return (
    <HasTabBarContext value>
      <Tabs.Navigator
        screenOptions={{ headerShown: false }}
        tabBar={(props) => <MainTabBar {...props} />}
      >
        {TABS.filter(({ permission }) => !permission || hasPermission(member, permission)).map(
          ({ name, component }) => (
            <Tabs.Screen key={name} navigationKey={member.role} name={name} component={component} />
          ),
        )}
      </Tabs.Navigator>
    </HasTabBarContext>
  );
}
