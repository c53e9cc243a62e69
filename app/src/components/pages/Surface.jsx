import {View} from 'react-native';
import {PaletteContext} from '../../hooks/usePalette';
import {palettes} from '../../theme';

/** A View that tells the components inside whether they sit on navy or on white. */
export default function Surface({navy = false, ...viewProps}) {
  return (
    <PaletteContext value={navy ? palettes.navy : palettes.light}>
      <View {...viewProps} />
    </PaletteContext>
  );
}
