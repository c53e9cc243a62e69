import Pill from '../content/Pill';
import toneIcons from './toneIcons';

// A status in amber is always one that waits for something.
const ICONS = {...toneIcons, warning: 'time'};

export default function StatusPill({tone = 'neutral', ...pillProps}) {
  return <Pill tone={tone} icon={ICONS[tone]} {...pillProps} />;
}
