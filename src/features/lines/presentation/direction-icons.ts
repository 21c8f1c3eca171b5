import type { LucideIcon } from 'lucide-react-native';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import RotateCw from 'lucide-react-native/icons/rotate-cw';

import type { Direction } from '../domain/line';

export const DIRECTION_ICONS: Record<Direction, LucideIcon> = {
  cw: RotateCw,
  ccw: RotateCcw,
};
