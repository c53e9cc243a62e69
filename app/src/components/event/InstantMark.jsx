import {useTranslation} from 'react-i18next';
import {wordsIn} from '../../../../rules/wording/index.js';
import {Pill} from '../index';

/** Marks an event whose applications are approved at once. */
export default function InstantMark(pillProps) {
  const {instant} = wordsIn(useTranslation().i18n.language);
  return <Pill tone="success" icon="flash" label={instant} {...pillProps} />;
}
