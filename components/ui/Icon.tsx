import Ionicons from '@expo/vector-icons/Ionicons';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactElement } from 'react';

type IoniconName = keyof typeof Ionicons.glyphMap;
type MaterialIconName = keyof typeof MaterialCommunityIcons.glyphMap;

/** An Ionicons name, or a MaterialCommunityIcons name with the `material:` prefix. */
export type IconName = IoniconName | `material:${MaterialIconName}`;

interface IconProps {
  name: IconName;
  color: string;
  size?: number;
}

const MATERIAL_PREFIX = 'material:';

/** A decorative glyph. The control around it carries the accessibility label. */
export function Icon({ name, color, size = 20 }: IconProps): ReactElement {
  if (name.startsWith(MATERIAL_PREFIX)) {
    const materialName = name.slice(MATERIAL_PREFIX.length) as MaterialIconName;
    return <MaterialCommunityIcons aria-hidden name={materialName} color={color} size={size} />;
  }
  return <Ionicons aria-hidden name={name as IoniconName} color={color} size={size} />;
}
