import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, BadgeRow, IconButton, Text } from '../common';
import { PhotoStrip } from '../photos/PhotoStrip';
import { areRowPropsEqual, PunchRowLayout } from './PunchRowLayout';
import { useReworkSource } from './useReworkSource';

/**
 * An open punch item. A rework item shows the note and photos of its failed inspection result.
 * @param {object} props
 * @param {object} props.item
 * @param {boolean} [props.showsArea] For a list without area headings.
 * @param {(item: object, event: object) => void} props.onPress
 * @param {(item: object) => void} [props.onOpenMenu] Adds an options button.
 */
export const OpenPunchItemRow = memo(function OpenPunchItemRow({
  item,
  showsArea,
  onPress,
  onOpenMenu,
}) {
  const { t } = useTranslation();
  const rework = useReworkSource(item);
  const badge = item.photoRequired && <Badge tone="info" icon="camera" label={t('photos:photo')} />;
  const menuButton = onOpenMenu && (
    <IconButton
      icon="ellipsis-vertical"
      color="mutedText"
      label={t('punch:itemOptions', { label: item.label })}
      onPress={() => onOpenMenu(item)}
    />
  );
  const reworkPhotos = rework?.photos.length > 0 && (
    <PhotoStrip turnId={item.turnId} photos={rework.photos} size={56} />
  );

  return (
    <PunchRowLayout
      item={item}
      showsArea={showsArea}
      spokenDetails={[item.photoRequired && t('punch:photoRequired'), rework?.description]}
      badge={!rework && badge}
      trailing={menuButton}
      footer={reworkPhotos}
      onPress={(event) => onPress(item, event)}
    >
      {rework && (
        <>
          <Text variant="secondary" color="danger">
            {rework.description}
          </Text>
          {badge && <BadgeRow>{badge}</BadgeRow>}
        </>
      )}
    </PunchRowLayout>
  );
}, areRowPropsEqual);
