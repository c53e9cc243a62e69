import {useLayoutEffect, useMemo, useRef} from 'react';
import {toast} from '../../components';
import {lookOf} from '../../components/door/verdicts';
import i18n from '../../locales';
import {haptic} from '../../services/device/haptics';
import {createScanDesk} from './scanDesk';

/** A scan desk that lasts as long as its screen. */
export default function useScans(eventId, list) {
  const latestList = useRef(list);
  useLayoutEffect(() => {
    latestList.current = list;
  });
  return useMemo(
    () =>
      createScanDesk({
        eventId,
        getList: () => latestList.current,
        feel: verdict => haptic(lookOf(verdict).haptic, {insistent: true}),
        onUnsaved: () => toast(i18n.t('door.unsent.notSaved'), 'danger'),
      }),
    [eventId],
  );
}
