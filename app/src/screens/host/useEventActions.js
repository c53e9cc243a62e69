import {useTranslation} from 'react-i18next';
import {confirm, toast, toastError} from '../../components';
import useWrite from '../../hooks/useWrite';
import {goBack} from '../../navigation/go';
import {changedEventTags, hostEventUrl} from '../../store/hostApi';

export default function useEventActions(event) {
  const {t} = useTranslation();
  const write = useWrite((method, data) => ({
    method,
    url: hostEventUrl(event.id),
    data,
    invalidates: changedEventTags(event.id),
  }));

  async function act(name, method, data, dialogProps) {
    const agreed = await confirm({
      title: t(`host.${name}.question`),
      text: t(`host.${name}.hint`),
      confirmTitle: t(`host.${name}.action`),
      ...dialogProps,
    });
    if (!agreed) return false;
    const {ok, error} = await write.run(method, data);
    if (ok) toast(t(`host.${name}.done`), 'success');
    if (error?.rule === 'past') toast(t('host.event.tooLate'), 'danger');
    else toastError(error, 'host');
    return ok;
  }

  return {
    busy: write.busy,
    // With its version, so that what is published is what the host has seen.
    publish: () =>
      act('publish', 'PATCH', {status: 'open', version: event.version}),
    close: () => act('close', 'PATCH', {status: 'closed'}),
    reopen: () => act('reopen', 'PATCH', {status: 'open'}),
    async deleteDraft() {
      if (await act('deleteDraft', 'DELETE', undefined, {destructive: true}))
        goBack();
    },
  };
}
