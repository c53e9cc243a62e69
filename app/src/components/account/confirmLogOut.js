import {confirm} from '../index';
import i18n from '../../locales';
import {logoutWarnings, signOut} from '../../store/account';

/** Asks first, with every feature's warning about what would be lost. Resolves whether it did. */
export default async function confirmLogOut({onlyIfWarned = false} = {}) {
  const warnings = await logoutWarnings();
  const agreed =
    (onlyIfWarned && warnings.length === 0) ||
    (await confirm({
      icon: 'log-out-outline',
      title: i18n.t('auth.logOut.title'),
      text: [...warnings, i18n.t('auth.logOut.text')].join('\n\n'),
      confirmTitle: i18n.t('auth.logOut.action'),
      destructive: warnings.length > 0,
    }));
  if (agreed) await signOut();
  return agreed;
}
