import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {inKorea} from '../../../../rules/koreaTime.js';
import {addressOf, shortCode} from '../../../../rules/ticket.js';
import {Button, Sheet, Text, toastError} from '../../components';
import {pngOf} from '../../components/qr/pngOf';
import Poster from '../../components/qr/Poster';
import {addToCalendar} from '../../services/otherApps/calendar';
import {exportFile} from '../../services/otherApps/fileExport';
import {space} from '../../theme';
import useTicketWords from './useTicketWords';

function ImageSheet({ticket, onClose}) {
  const {t} = useTranslation();
  const poster = useRef(null);
  const {event} = ticket;
  const {holder, doorFee} = useTicketWords(ticket);
  const name = `ticket-${inKorea(event.startsAt).format('YYYYMMDD-HHmm')}.png`;
  const save = () =>
    pngOf(poster.current)
      .then(bytes => exportFile(name, bytes))
      .catch(toastError);
  return (
    <Sheet
      title={t('ticket.image.open')}
      onClose={onClose}
      footer={<Button title={t('ticket.image.save')} onPress={save} />}>
      <Text tone="muted" center>
        {t('ticket.image.warning')}
      </Text>
      <Poster
        ref={poster}
        qr={ticket.qr}
        event={event}
        below={[
          ['card', holder],
          ['section', shortCode(ticket.checkInCode)],
          ['label', doorFee],
          ['caption', event.venueName],
          ['caption', addressOf(event)],
        ]}
      />
    </Sheet>
  );
}

/** The ways to keep a ticket outside the app. */
export default function SaveElsewhere({ticket}) {
  const {t} = useTranslation();
  const [showsImage, setShowsImage] = useState(false);
  return (
    <View style={styles.ways}>
      <Button
        small
        variant="secondary"
        icon="calendar-outline"
        title={t('ticket.addToCalendar')}
        onPress={() => addToCalendar(ticket).catch(toastError)}
        style={styles.way}
      />
      <Button
        small
        variant="secondary"
        icon="download-outline"
        title={t('ticket.image.open')}
        onPress={() => setShowsImage(true)}
        style={styles.way}
      />
      {showsImage && (
        <ImageSheet ticket={ticket} onClose={() => setShowsImage(false)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  ways: {flexDirection: 'row', flexWrap: 'wrap', gap: space.sm},
  way: {flexGrow: 1},
});
