import {
  NavigationContext,
  NavigationRouteContext,
} from '@react-navigation/native';
import {
  useContext,
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  useState,
} from 'react';
import onScreenChange from '../../navigation/onScreenChange';
import {nextModalId, putModal, removeModal} from './modalStack';
import SheetFrame from './SheetFrame';

function OpenSheet(frameProps) {
  const [id] = useState(nextModalId);
  const navigation = useContext(NavigationContext);
  const route = useContext(NavigationRouteContext);
  const {title, onClose} = frameProps;

  // A layout effect, so that a text field in the sheet gets its value in the same frame.
  useLayoutEffect(() => {
    const element = (
      <NavigationContext value={navigation}>
        <NavigationRouteContext value={route}>
          <SheetFrame {...frameProps} />
        </NavigationRouteContext>
      </NavigationContext>
    );
    putModal({id, kind: 'sheet', label: title, element, onClose});
  });
  useLayoutEffect(() => () => removeModal(id), [id]);
  const close = useEffectEvent(() => onClose());
  useEffect(() => onScreenChange(() => close()), []);
  return null;
}

/** Drawn by ModalHost, so of the contexts around it only navigation's reach its children. */
export default function Sheet({visible = true, ...frameProps}) {
  return visible ? <OpenSheet {...frameProps} /> : null;
}
