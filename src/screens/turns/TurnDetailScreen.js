import { canWorkOnTurn, findOpenRequest, isTurnClosed, listVisibleStalls } from '@keyturn/domain';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { ActivityTab } from '../../components/activity/ActivityTab';
import {
  HasTabBarContext,
  MissingRecordScreen,
  ScreenBody,
  ScreenFrame,
  ScreenHeader,
  TabBar,
} from '../../components/common';
import { ExtensionTab } from '../../components/extensions/ExtensionTab';
import { StartInspectionButton } from '../../components/inspections/StartInspectionButton';
import { PunchTab } from '../../components/punch/PunchTab';
import { NextPhaseButton } from '../../components/turns/NextPhaseButton';
import { TurnLoadState } from '../../components/turns/TurnLoadState';
import { TurnMenu } from '../../components/turns/TurnMenu';
import { TurnStatus } from '../../components/turns/TurnStatus';
import { useMarkReady } from '../../components/turns/useMarkReady';
import { VendorsTab } from '../../components/vendors/VendorsTab';
import { useFullTurnState } from '../../hooks/useFullTurnState';
import { usePermission } from '../../hooks/usePermission';
import { selectNow } from '../../store/slices/clockSlice';
import {
  selectIsReadOnly,
  selectMember,
  selectPropertiesById,
} from '../../store/slices/workspaceSelectors';

const TABS_BY_NAME = {
  punch: { icon: 'checkmark-circle', Content: PunchTab },
  vendors: { icon: 'people', Content: VendorsTab },
  activity: { icon: 'time', Content: ActivityTab },
  extension: { icon: 'calendar', Content: ExtensionTab },
};

/** The tabs, with a count on those that hold a stall or an open extension request. */
function TurnTabBar({ turnState, property, ...tabBarProps }) {
  const { t } = useTranslation();
  const now = useSelector(selectNow);
  const countsByName = {
    vendors: listVisibleStalls(turnState, property, now).length,
    extension: findOpenRequest(turnState) ? 1 : 0,
  };
  const tabs = Object.entries(TABS_BY_NAME).map(([name, { icon }]) => ({
    name,
    icon,
    label: t(`turns:tabs.${name}`),
    count: countsByName[name],
  }));
  return <TabBar tabs={tabs} {...tabBarProps} />;
}

export function TurnDetailScreen({ navigation, route }) {
  const { turnId, tab: tabName = 'punch' } = route.params;
  const { t } = useTranslation();
  const { turnState, isLoading, hasFailed, retryLoad } = useFullTurnState(turnId);
  const property = useSelector(selectPropertiesById)[turnState?.turn.propertyId];
  const member = useSelector(selectMember);
  const isReadOnly = useSelector(selectIsReadOnly);
  const canEditTurn = usePermission('editTurn');
  const { markReady, readySheet } = useMarkReady();
  if (!turnState || !property) return <MissingRecordScreen title={t('turns:title')} />;

  const { turn } = turnState;
  const { Content } = TABS_BY_NAME[tabName];
  const markTurnReady = () => markReady(turnState);

  function renderPrimaryAction() {
    if (isReadOnly || isTurnClosed(turn)) return null;
    if (canEditTurn) return <NextPhaseButton turn={turn} onMarkReady={markTurnReady} />;
    return canWorkOnTurn(member, turn) ? <StartInspectionButton turnState={turnState} /> : null;
  }

  const header = (
    <>
      <ScreenHeader title={t('common:unit', { unit: turn.unit })} subtitle={property.name}>
        <TurnMenu turn={turn} property={property} onMarkReady={markTurnReady} />
      </ScreenHeader>
      <TurnStatus turn={turn} />
    </>
  );

  return (
    <ScreenFrame key={turnId} header={header}>
      <HasTabBarContext value>
        {isLoading || hasFailed ? (
          <ScreenBody>
            <TurnLoadState hasFailed={hasFailed} onRetry={retryLoad} />
          </ScreenBody>
        ) : (
          <Content turnState={turnState} primaryAction={renderPrimaryAction()} />
        )}
      </HasTabBarContext>
      <TurnTabBar
        turnState={turnState}
        property={property}
        selectedName={tabName}
        onSelect={(tab) => navigation.setParams({ tab })}
      />
      {readySheet}
    </ScreenFrame>
  );
}
