import {roundCoordinate} from '../../../../rules/distance.js';

export const FIX_OPTIONS = {
  enableHighAccuracy: false,
  timeout: 10_000,
  maximumAge: 300_000,
};

export const readFix = ({coords}) => ({
  position: {
    lat: roundCoordinate(coords.latitude),
    lng: roundCoordinate(coords.longitude),
  },
});

const PERMISSION_DENIED = 1;

export const readFailure = ({code}) => ({
  failure: code === PERMISSION_DENIED ? 'denied' : 'unavailable',
});
