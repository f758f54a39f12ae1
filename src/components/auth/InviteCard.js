import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ROLE_ICONS } from '../../config/appearance';
import { Badge, BadgeRow, Card, Text } from '../common';

export function InviteCard({ invite }) {
  const { t } = useTranslation();
  return (
    <Card stripeTone="info">
      <View>
        <Text role="heading" variant="heading">
          {invite.workspaceName}
        </Text>
        <Text variant="secondary" color="mutedText">
          {t('auth:invite.recipient', { email: invite.email })}
        </Text>
      </View>
      <BadgeRow>
        <Badge
          tone="info"
          icon={ROLE_ICONS[invite.role]}
          label={t(`common:roles.${invite.role}`)}
        />
      </BadgeRow>
      <Text variant="secondary" color="mutedText">
        {t(`team:roleDescriptions.${invite.role}`)}
      </Text>
    </Card>
  );
}
