import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {IconButton, Page, Photo, QueryView, Text} from '../../components';
import {ANSWER_ONLY} from '../../store/api';
import {useEventQuery} from '../../store/eventApi';
import {colors, space} from '../../theme';

/** At the screen's full width, so that a tall poster is scrolled and stays readable. */
function WholePhoto(photoProps) {
  const [aspectRatio, setAspectRatio] = useState(1);
  return (
    <ScrollView
      tabIndex={0}
      maximumZoomScale={4}
      contentContainerStyle={styles.centred}>
      <Photo
        size="full"
        contentFit="contain"
        onLoad={({source}) => setAspectRatio(source.width / source.height)}
        style={[styles.photo, {aspectRatio}]}
        {...photoProps}
      />
    </ScrollView>
  );
}

export default function Photos({route: {params}}) {
  const {t} = useTranslation();
  const query = useEventQuery(params.eventId, ANSWER_ONLY);
  const {title, photoIds = []} = query.currentData ?? {};
  const total = photoIds.length;
  const [turned, setTurned] = useState(0);
  const index = turned % total;
  const label = t('event.photos.number', {number: index + 1, total});
  const arrow = (name, icon, by) => (
    <IconButton
      repeats
      icon={icon}
      label={t(`event.photos.${name}`)}
      onPress={() => setTurned(index + total + by)}
    />
  );
  return (
    <Page
      navy
      back="close"
      scroll={false}
      title={title}
      footer={
        total > 1 && (
          <View style={styles.arrows}>
            {arrow('previous', 'chevron-back', -1)}
            <Text variant="label" aria-live="polite">
              {label}
            </Text>
            {arrow('next', 'chevron-forward', 1)}
          </View>
        )
      }>
      <QueryView query={query}>
        {() =>
          total > 0 && (
            <WholePhoto key={index} id={photoIds[index]} label={label} />
          )
        }
      </QueryView>
    </Page>
  );
}

const styles = StyleSheet.create({
  centred: {flexGrow: 1, justifyContent: 'center'},
  photo: {borderRadius: 0, backgroundColor: colors.clear},
  arrows: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.lg,
  },
});
