import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ROLE_ICONS } from '../../config/appearance';
import { SPACING } from '../../theme';
import { Avatar, Badge, BadgeRow, Card, Icon, Text } from '../common';

export function ProfileCard({ member, isEmailUnconfirmed, onPress }) {
  const { t } = useTranslation();
  const roleName = t(`common:roles.${member.role}`);
  const warning = isEmailUnconfirmed && t('settings:confirmEmail.title');
  const label = [t('settings:account.title'), member.name, roleName, warning]
    .filter(Boolean)
    .join(', ');
  return (
    <Card label={label} onPress={onPress}>
      <View style={styles.identity}>
        <Avatar name={member.name} size={56} />
        <View style={styles.texts}>
          <Text variant="heading" numberOfLines={2}>
            {member.name}
          </Text>
          <Text variant="secondary" color="mutedText" numberOfLines={1}>
            {member.email}
          </Text>
        </View>
        <Icon name="chevron-forward" size={20} color="mutedText" />
      </View>
      <BadgeRow>
        <Badge tone="info" icon={ROLE_ICONS[member.role]} label={roleName} />
        {isEmailUnconfirmed && <Badge tone="warning" icon="mail-unread" label={warning} />}
      </BadgeRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  identity: { flexDirection: 'row', alignItems: 'center', gap: SPACING.medium },
  texts: { flex: 1 },
});
