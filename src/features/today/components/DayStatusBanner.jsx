import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import { Banner } from '@/shared/components';
import { useDayStatusWrite } from '../hooks/useDayStatusWrite';

const INCLUDED = { icon: CircleCheck, actionLabel: 'Mark as partial', nextStatus: 'partial' };
const EXCLUDED = { icon: CircleDashed, actionLabel: 'That was everything I ate', nextStatus: 'complete' };
const BANNERS_BY_COMPLETENESS = {
  counted: { ...INCLUDED, message: 'This day counts towards your targets.' },
  fast: { ...INCLUDED, message: 'This day counts as a fast.' },
  partial: { ...EXCLUDED, message: 'You marked this day as partial, so it doesn’t count towards your targets.' },
  incomplete: { ...EXCLUDED, message: 'This day looks incomplete, so it doesn’t count towards your targets.' },
  empty: { ...EXCLUDED, message: 'An empty day doesn’t count towards your targets, unless you fasted.' },
};

export function DayStatusBanner({ date, completeness }) {
  const markDay = useDayStatusWrite(date);
  const { nextStatus, ...bannerProps } = BANNERS_BY_COMPLETENESS[completeness];

  return <Banner {...bannerProps} onAction={() => markDay(nextStatus)} />;
}
