export const TABS = [
  { name: 'People', icon: 'people', targetType: 'person' },
  { name: 'Devices', icon: 'phone-portrait', targetType: 'device' },
  { name: 'Items', icon: 'pricetag', targetType: 'item' },
] as const;

export const EMPTY_TAB_TITLES = {
  person: 'Invite someone to share location',
  device: 'No devices yet: sign in on another device',
  item: 'Add your first item',
};
