import {useCallback, useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {toast} from '../../components';
import {findRoughPosition} from '../../services/location/location';
import {dropPosition, holdPosition} from '../../store/exploreApi';

const OFF = {isOn: false};

/** The near-me switch. It lives in memory only; `near` is set once a position has come. */
export default function useNearMe() {
  const {t} = useTranslation();
  const [state, setState] = useState(OFF);
  const attempt = useRef(null);

  const turnOff = useCallback(() => {
    attempt.current = null;
    dropPosition();
    setState(OFF);
  }, []);
  useEffect(() => turnOff, [turnOff]);

  async function turnOn() {
    const mine = (attempt.current = {});
    setState({isOn: true});
    const {position, failure} = await findRoughPosition();
    if (attempt.current !== mine) return;
    if (position) return setState({isOn: true, near: holdPosition(position)});
    turnOff();
    toast(t(`explore.near.${failure}`), 'warning');
  }

  return {...state, turnOn, turnOff};
}
