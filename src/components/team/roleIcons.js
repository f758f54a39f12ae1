export const ROLE_ICONS = {
  PM: 'key-outline',
  SM: 'calendar-outline',
  RM: 'map-outline',
  Tech: 'hammer-outline',
  Vendor: 'briefcase-outline',
};
