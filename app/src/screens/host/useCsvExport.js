import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {inKorea} from '../../../../rules/koreaTime.js';
import {toastError} from '../../components';
import {exportCsv} from '../../services/otherApps/fileExport';
import {request} from '../../services/signIn/session';
import {hostEventUrl} from '../../store/hostApi';

/** `sheet` is 'guests' or 'takings'. */
export default function useCsvExport(event, sheet) {
  const {i18n} = useTranslation();
  const [busy, setBusy] = useState(false);

  async function run() {
    setBusy(true);
    try {
      // As bytes, because decoding to text would drop the mark that Excel needs.
      const bytes = await request({
        url: `${hostEventUrl(event.id)}/${sheet}.csv`,
        params: {lang: i18n.language},
        responseType: 'arraybuffer',
      });
      const start = inKorea(event.startsAt).format('YYYYMMDD-HHmm');
      await exportCsv(`${sheet}-${start}.csv`, bytes);
    } catch (error) {
      toastError(error, 'host');
    }
    setBusy(false);
  }

  return {run, busy};
}
