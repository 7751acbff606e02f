import type { IconName } from '@/components/ui/Icon';
import type { Facility } from '@/lib/park/types';

export const FACILITY_ICONS: Record<Facility, IconName> = {
  campfire: 'material:campfire',
  cooking_shelter: 'material:grill-outline',
  lean_to: 'material:home-roof',
  tent_site: 'material:tent',
  toilet: 'material:human-male-female',
  accessible_toilet: 'material:wheelchair-accessibility',
  woodshed: 'material:axe',
  drinking_water: 'material:water-outline',
  sauna: 'material:heat-wave',
  cafe: 'material:coffee-outline',
  dock: 'material:pier',
  beach: 'material:swim',
  picnic_table: 'material:table-picnic',
  information_board: 'material:information-outline',
};
