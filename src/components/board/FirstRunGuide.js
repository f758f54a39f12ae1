import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { usePermission } from '../../hooks/usePermission';
import {
  selectMember,
  selectProperties,
  selectVendors,
  selectWorkspaceState,
} from '../../store/slices/workspaceSelectors';
import { SPACING } from '../../theme';
import { Button, EmptyState, ListRow, RowGroup } from '../common';

function useFirstRunSteps() {
  const canManageProperties = usePermission('manageProperties');
  const hasProperties = useSelector(selectProperties).length > 0;
  const hasVendors = useSelector(selectVendors).length > 0;
  const { members, invites } = useSelector(selectWorkspaceState);
  const hasTeam = members.length > 1 || invites.length > 0;

  const turnStep = { name: 'turn', icon: 'key-outline', routeName: 'TurnForm' };
  if (!canManageProperties) {
    return [
      { name: 'checklists', icon: 'list-outline', routeName: 'Properties' },
      { name: 'vendors', icon: 'construct-outline', routeName: 'Vendors', isDone: hasVendors },
      turnStep,
    ];
  }
  return [
    {
      name: 'property',
      icon: 'business-outline',
      routeName: hasProperties ? 'Properties' : 'PropertyForm',
      isDone: hasProperties,
    },
    { name: 'team', icon: 'people-outline', routeName: 'Team', isDone: hasTeam },
    turnStep,
  ];
}

/** The steps that take a PM or SM to the workspace's first turn. */
export function FirstRunGuide() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [firstName] = useSelector(selectMember).name.split(' ');
  const steps = useFirstRunSteps();
  const nextStep = steps.find(({ isDone }) => !isDone);

  function getStatusProps(step) {
    if (step.isDone)
      return { icon: 'checkmark', tone: 'success', subtitle: t('board:firstRun.stepDone') };
    return {
      icon: step.icon,
      tone: step === nextStep ? 'info' : 'neutral',
      subtitle: t(`board:firstRun.steps.${step.name}.description`),
    };
  }

  return (
    <View style={styles.guide}>
      <EmptyState
        icon="business"
        title={t('board:firstRun.title', { name: firstName })}
        message={t('board:firstRun.message')}
      />
      <RowGroup>
        {steps.map((step) => (
          <ListRow
            key={step.name}
            title={t(`board:firstRun.steps.${step.name}.title`)}
            {...getStatusProps(step)}
            onPress={() => navigation.navigate(step.routeName)}
          />
        ))}
      </RowGroup>
    </View>
  );
}

/** The primary action that accompanies `FirstRunGuide`. */
export function FirstRunButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasProperties = useSelector(selectProperties).length > 0;
  return (
    <Button
      icon="add"
      label={t(hasProperties ? 'board:firstRun.startTurn' : 'board:firstRun.addProperty')}
      onPress={() => navigation.navigate(hasProperties ? 'TurnForm' : 'PropertyForm')}
    />
  );
}

const styles = StyleSheet.create({
  guide: { gap: SPACING.medium },
});
