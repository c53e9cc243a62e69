import {useTranslation} from 'react-i18next';
import {banReason} from '../../../../rules/hosting.js';
import {confirm, toast, toastError} from '../../components';
import useWrite from '../../hooks/useWrite';
import {banWrite} from '../../store/hostApi';
import {nameOf} from '../../utils/people';
import useReasonSheet from './useReasonSheet';

/** `ban` and `unban` each take a person and ask first. The screen draws `sheet`. */
export default function useBans() {
  const {t} = useTranslation();
  const {ask, sheet} = useReasonSheet();
  const lift = useWrite(userId => banWrite('DELETE', userId));

  const ban = person =>
    ask({
      words: 'ban',
      about: person.id,
      title: t('host.ban.question', {name: nameOf(person)}),
      text: t('host.ban.hint'),
      rule: banReason,
      optional: true,
      submit: (run, reason) => run(banWrite('PUT', person.id, {reason})),
      done: () => t('host.ban.done', {name: nameOf(person)}),
    });

  async function unban(person) {
    const name = nameOf(person);
    const agreed = await confirm({
      title: t('host.unban.question', {name}),
      text: t('host.unban.hint'),
      confirmTitle: t('host.unban.action'),
    });
    if (!agreed) return;
    const {ok, error} = await lift.run(person.id);
    if (ok) toast(t('host.unban.done', {name}), 'success');
    toastError(error, 'host');
  }

  return {ban, unban, sheet};
}
