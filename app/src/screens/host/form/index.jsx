import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {isDay} from '../../../../../rules/koreaTime.js';
import {
  Button,
  Notice,
  OfflineBanner,
  Page,
  QueryView,
  confirm,
} from '../../../components';
import useOnline from '../../../hooks/useOnline';
import {serverNow} from '../../../services/connection/serverClock';
import {useHostDeskQuery, useHostEventQuery} from '../../../store/hostApi';
import {formatDayLong} from '../../../utils/format';
import usePhotoUpload from '../usePhotoUpload';
import ColleagueChanges from './ColleagueChanges';
import {blankValues, copyValues} from './formValues';
import Pair from './Pair';
import PreviewSheet from './PreviewSheet';
import Sections from './Sections';
import useEventForm from './useEventForm';

function SaveButtons({editor, disabled}) {
  const {t} = useTranslation();
  const [pressed, setPressed] = useState(null);
  const {form, busy, checking, submit} = editor;
  const button = (words, status, variant) => (
    <Button
      variant={variant}
      title={t(checking && pressed === words ? 'common.write.checking' : words)}
      busy={busy && pressed === words}
      disabled={disabled || (busy && pressed !== words)}
      onPress={() => {
        setPressed(words);
        submit(status);
      }}
    />
  );
  if (form.values.status !== 'draft') return button('common.save');
  return (
    <Pair inLine>
      {button('host.form.saveDraft', undefined, 'secondary')}
      {button('host.publish.action', 'open')}
    </Pair>
  );
}

function Editor({title, isCopy, desk, onRestart, ...source}) {
  const {t} = useTranslation();
  const online = useOnline();
  const upload = usePhotoUpload();
  const editor = useEventForm(source);
  const {form, changes} = editor;
  const {event} = source;
  const [previewing, setPreviewing] = useState(false);
  const hasErrors = form.submitCount > 0 && !form.isValid;
  const {approved, pending, unpaid} = event?.counts ?? {};

  async function startOver() {
    const agreed = await confirm({
      title: t('host.unsaved.discardQuestion'),
      confirmTitle: t('host.unsaved.discard'),
      destructive: true,
    });
    if (!agreed) return;
    editor.forget();
    onRestart();
  }

  return (
    <Page
      navy
      back="close"
      title={title}
      scrollRef={editor.scrollRef}
      right={
        <Button
          small
          variant="text"
          title={t('host.form.preview')}
          onPress={async () => setPreviewing(await editor.isValid())}
        />
      }
      footer={
        <>
          <OfflineBanner text={t('host.form.offline')} />
          <Notice
            tone="danger"
            text={editor.failure ?? (hasErrors && t('host.form.checkFields'))}
          />
          <SaveButtons editor={editor} disabled={!online || upload.busy} />
        </>
      }>
      {changes.length > 0 && (
        <ColleagueChanges changes={changes} onTake={editor.takeChange} />
      )}
      <Notice
        tone="warning"
        text={editor.isRestored && t('host.unsaved.restored')}
        action={{title: t('host.unsaved.discard'), onPress: startOver}}
      />
      <Notice
        text={
          isCopy
            ? t('host.form.copied', {day: formatDayLong(form.values.day)})
            : approved + pending + unpaid > 0 && t('host.form.hasApplicants')
        }
      />
      <Sections
        ref={editor.sectionsRef}
        scrollRef={editor.scrollRef}
        form={form}
        upload={upload}
      />
      {previewing && (
        <PreviewSheet
          values={form.values}
          event={event}
          desk={desk}
          onClose={() => setPreviewing(false)}
        />
      )}
    </Page>
  );
}

export default function EventForm({route}) {
  const {t} = useTranslation();
  const {eventId, copyOf, day} = route.params ?? {};
  const [restarts, setRestarts] = useState(0);
  const sourceId = eventId ?? copyOf;
  const deskQuery = useHostDeskQuery();
  const eventQuery = useHostEventQuery(sourceId, {skip: !sourceId});
  const desk = deskQuery.currentData;
  const event = eventQuery.currentData;
  const title = t(eventId ? 'host.form.editTitle' : 'host.desk.newEvent');

  if (!desk || (sourceId && !event))
    return (
      <Page navy back="close" title={title}>
        <QueryView query={desk ? eventQuery : deskQuery} skeleton="row" />
      </Page>
    );

  const formName = eventId ?? `new:${copyOf ?? ''}`;
  return (
    <Editor
      key={`${formName} ${restarts}`}
      formName={formName}
      title={title}
      desk={desk}
      isCopy={!eventId && Boolean(copyOf)}
      event={eventId && event}
      newValues={() =>
        event
          ? copyValues(event, serverNow())
          : {...blankValues(desk.region), ...(isDay(day) && {day})}
      }
      onRestart={() => setRestarts(restarts + 1)}
    />
  );
}
