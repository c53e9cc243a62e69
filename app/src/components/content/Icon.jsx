import Ionicons from '@react-native-vector-icons/ionicons';
import usePalette from '../../hooks/usePalette';

/** Always decorative: the control or text beside it carries the label. */
export default function Icon({size = 20, color, ...iconProps}) {
  const palette = usePalette();
  return (
    <Ionicons
      aria-hidden
      size={size}
      color={color ?? palette.brand}
      {...iconProps}
    />
  );
}
