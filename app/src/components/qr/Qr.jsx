import QRCode from 'react-native-qrcode-svg';
import {colors} from '../../theme';

// Scanners need a margin of 4 modules, and our codes are at least 33 across.
const QUIET_ZONE_SHARE = 4 / 33;

export default function Qr({value, size}) {
  return (
    <QRCode
      value={value}
      size={size}
      quietZone={size * QUIET_ZONE_SHARE}
      color={colors.black}
      backgroundColor={colors.white}
    />
  );
}
