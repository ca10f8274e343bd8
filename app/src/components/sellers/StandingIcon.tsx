import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import Sprout from 'lucide-react-native/icons/sprout';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { colors } from '../../theme';
import { SIGNAL_ICON_SIZE } from './Signal';
import type { Standing } from './standing';

const LOOKS = {
  suspended: { Icon: TriangleAlert, color: colors.danger, fill: colors.dangerTint },
  trusted: { Icon: ShieldCheck, color: colors.success, fill: colors.successTint },
  new: { Icon: Sprout, color: colors.textSoft, fill: 'none' },
  established: { Icon: ShoppingBag, color: colors.textSoft, fill: 'none' },
};

export function StandingIcon({ standing }: { standing: Standing }) {
  const { Icon, ...paint } = LOOKS[standing];
  return <Icon size={SIGNAL_ICON_SIZE} strokeWidth={1.8} {...paint} />;
}
