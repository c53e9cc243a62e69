import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {inKorea} from '../../../../rules/koreaTime.js';
import {toastError} from '../../components';
import {exportFile} from '../../services/otherApps/fileExport';
import {request} from '../../services/signIn/session';
import {hostEventUrl} from '../../store/hostApi';

/** useCsvExport's argument for an event's 'guests' or 'takings'. */
export const eventSheet = ({id, startsAt}, name) => ({
  url: `${hostEventUrl(id)}/${name}.csv`,
  fileName: `${name}-${inKorea(startsAt).format('YYYYMMDD-HHmm')}.csv`,
});

export default function useCsvExport({url, params, fileName}) {
  const {i18n} = useTranslation();
  const [busy, setBusy] = useState(false);

  async function run() {
    setBusy(true);
    try {
      // As bytes, because decoding to text would drop the mark that Excel needs.
      const bytes = await request({
        url,
        params: {...params, lang: i18n.language},
        responseType: 'arraybuffer',
      });
      await exportFile(fileName, bytes);
    } catch (error) {
      toastError(error, 'host');
    }
    setBusy(false);
  }

  return {run, busy};
}
