import Ban from 'lucide-react-native/icons/ban';
import Eye from 'lucide-react-native/icons/eye';
import Pencil from 'lucide-react-native/icons/pencil';
import { Pill } from '@/shared/components';
import { colors } from '@/shared/theme';
import { ACCESS_LEVELS } from '../agentLabels';

const APPEARANCES = { write: { icon: Pencil, color: colors.accent }, read: { icon: Eye } };

export function AccessPill({ link: { access, revoked } }) {
  if (revoked) return <Pill icon={Ban} text="Revoked" color={colors.danger} />;
  return <Pill text={ACCESS_LEVELS[access].label} {...APPEARANCES[access]} />;
}
