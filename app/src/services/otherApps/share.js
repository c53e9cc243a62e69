import {Share} from 'react-native';
import {sheetsOutOfTheWay} from './sheets';

/** Opens the system's share sheet. Android sends only `message`, so the link is part of it. */
export async function shareLink({title, url}) {
  await sheetsOutOfTheWay();
  await Share.share({title, message: `${title}\n${url}`});
  return {copied: false};
}
