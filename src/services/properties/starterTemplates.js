// Area and item keys name texts of the `starterTemplates` namespace.
const STARTER_TEMPLATES = {
  punch: {
    itemKeysByArea: {
      entry: ['removeBelongings', 'rekey', 'frontDoor', 'weatherstrip'],
      kitchen: [
        'kitchenLeaks',
        'disposal',
        'kitchenFaucet',
        'dishwasher',
        'range',
        'oven',
        'antiTip',
        'hood',
        'refrigerator',
        'cabinets',
      ],
      bathroom: [
        'toilet',
        'toiletSeat',
        'caulk',
        'drains',
        'shower',
        'vanityLeaks',
        'exhaustFan',
        'accessories',
      ],
      rooms: [
        'patchWalls',
        'paint',
        'outlets',
        'lights',
        'windows',
        'blinds',
        'closets',
        'flooring',
      ],
      systems: ['filter', 'thermostat', 'condensate', 'waterHeater', 'laundry'],
      safety: ['alarms', 'gfci', 'pests'],
      finish: ['sweep', 'keys'],
    },
    photoRequiredKeys: ['kitchenLeaks', 'oven', 'caulk', 'filter', 'alarms'],
  },
  inspection: {
    itemKeysByArea: {
      entry: ['frontDoor', 'entry'],
      kitchen: ['range', 'refrigerator', 'dishwasher', 'kitchenSink', 'cabinets', 'counters'],
      bathroom: ['toilet', 'caulk', 'drains', 'exhaustFan', 'mirror'],
      rooms: ['walls', 'floors', 'windows', 'doors', 'lights', 'odors'],
      systems: ['thermostat', 'filter', 'waterHeater'],
      safety: ['alarms', 'gfci', 'pests'],
    },
    photoRequiredKeys: ['floors', 'alarms'],
  },
};

/**
 * Returns the starter template of `kind` in the language of `t`.
 * @returns {{area: string, label: string, photoRequired: boolean}[]}
 */
export function listStarterItems(t, kind) {
  const { itemKeysByArea, photoRequiredKeys } = STARTER_TEMPLATES[kind];
  return Object.entries(itemKeysByArea).flatMap(([areaKey, itemKeys]) =>
    itemKeys.map((itemKey) => ({
      area: t(`starterTemplates:areas.${areaKey}`),
      label: t(`starterTemplates:${kind}.${itemKey}`),
      photoRequired: photoRequiredKeys.includes(itemKey),
    })),
  );
}
