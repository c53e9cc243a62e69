import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Notice, Page, SubmitFooter, Toggle, toast} from '../../../components';
import useWrite from '../../../hooks/useWrite';
import {goBack} from '../../../navigation/go';
import {changedEventTags} from '../../../store/hostApi';

/** A page whose button posts `data` to `url` for `count` copies, unless there is a `problem`. */
export default function CopyPage({url, data, count, problem, children}) {
  const {t} = useTranslation();
  const [isPublic, setPublic] = useState(true);
  const status = isPublic ? 'open' : 'draft';
  const write = useWrite(() => ({
    url,
    data: {...data, status},
    invalidates: changedEventTags(),
  }));

  async function copy() {
    const result = await write.run();
    if (!result.ok) return;
    const made = result.data.items.length;
    const sentences = [
      made > 0 && t(`host.copies.done.${status}`, {count: made}),
      made < count && t('host.copies.skipped', {count: count - made}),
    ];
    toast(
      sentences.filter(Boolean).join(' '),
      made > 0 ? 'success' : 'warning',
    );
    goBack();
  }

  return (
    <Page
      navy
      back="close"
      title={t('host.copies.title')}
      footer={
        <>
          <Notice tone="danger" text={problem} />
          <SubmitFooter
            feature="host"
            title={t(`host.copies.action.${status}`, {count})}
            write={write}
            disabled={count === 0 || Boolean(problem)}
            onPress={copy}
          />
        </>
      }>
      {children}
      <Toggle
        label={t('host.copies.publish')}
        hint={t('host.copies.publishHint')}
        value={isPublic}
        onChange={setPublic}
      />
    </Page>
  );
}
