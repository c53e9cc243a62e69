import Pill from './Pill';
import toneIcons from './toneIcons';

export default function StatusPill({tone = 'neutral', ...pillProps}) {
  return <Pill tone={tone} icon={toneIcons[tone]} {...pillProps} />;
}
