import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, FlatList, StyleSheet, View} from 'react-native';
import {
  EmptyState,
  IconButton,
  LastUpdated,
  Notice,
  OfflineBanner,
  Page,
  QueryView,
} from '../../components';
import {mayPost} from '../../components/safety';
import useLeaveGuard from '../../hooks/useLeaveGuard';
import useOnline from '../../hooks/useOnline';
import useReadingPlace from '../../hooks/useReadingPlace';
import useUser from '../../hooks/useUser';
import {go} from '../../navigation/go';
import {colors, space} from '../../theme';
import {formatDayTime} from '../../utils/format';
import Bubble from './Bubble';
import Composer from './Composer';
import useOutbox from './useOutbox';
import useReadMark from './useReadMark';
import useRoom from './useRoom';

// A new message scrolls into view only for someone who is already at the newest.
const KEEP_PLACE = {minIndexForVisible: 0, autoscrollToTopThreshold: 80};

const keyOf = ({senderId, clientId}) => `${senderId}:${clientId}`;

export default function Room({route}) {
  const {roomId} = route.params;
  const {t} = useTranslation();
  const online = useOnline();
  const viewerId = useUser()?.id;
  const list = useRef(null);
  const [text, setText] = useState('');
  const {room, history, messages, closed} = useRoom(roomId);
  const notePlace = useReadingPlace(history);
  const outbox = useOutbox(roomId, messages, viewerId);
  useReadMark(roomId, messages[0]?.seq);
  useLeaveGuard(text.trim() !== '' && !closed);

  const rows = [...outbox.unsent, ...messages];
  const isMember = closed !== 'notMember';

  async function send(cleaned) {
    if (!(await mayPost(cleaned))) return;
    outbox.send(cleaned);
    setText('');
    list.current?.scrollToOffset({offset: 0});
  }

  function loadOlder() {
    if (history.hasNextPage && !history.isFetching) history.fetchNextPage();
  }

  const footer = closed ? (
    (isMember || rows.length > 0) && (
      <Notice icon="lock-closed-outline" text={t(`chat.closed.${closed}`)} />
    )
  ) : (
    <>
      <OfflineBanner text={t('chat.offline')} />
      <Composer
        text={text}
        onChange={setText}
        onSend={send}
        disabled={!online}
      />
    </>
  );

  const nothingYet = isMember ? (
    <QueryView query={history} skeleton="row">
      {() => (
        <EmptyState
          icon="chatbubbles-outline"
          title={t('chat.noMessages')}
          hint={!closed && t('chat.sayHello')}
        />
      )}
    </QueryView>
  ) : (
    <EmptyState
      icon="lock-closed-outline"
      title={t('chat.notOpen')}
      hint={t('chat.closed.notMember')}
      action={{title: t('common.tabs.MyEvents'), onPress: () => go('MyEvents')}}
    />
  );

  return (
    <Page
      back
      scroll={false}
      title={room?.title ?? t('common.tabs.Chats')}
      subtitle={room && formatDayTime(room.startsAt)}
      right={
        isMember && (
          <IconButton
            icon="people-outline"
            label={t('chat.members')}
            onPress={() => go('Members', {roomId})}
          />
        )
      }
      footer={footer}>
      {online && <LastUpdated query={history} style={styles.note} />}
      {rows.length === 0 ? (
        <View style={styles.inset}>{nothingYet}</View>
      ) : (
        <FlatList
          ref={list}
          inverted
          tabIndex={0}
          data={rows}
          keyExtractor={keyOf}
          renderItem={({item, index}) => (
            <Bubble
              message={item}
              older={rows[index + 1]}
              isMine={item.senderId === viewerId}
              canRetry={online && !closed}
              onRetry={outbox.retry}
              onDiscard={outbox.discard}
            />
          )}
          initialNumToRender={20}
          onEndReached={loadOlder}
          onEndReachedThreshold={0.5}
          onViewableItemsChanged={notePlace}
          maintainVisibleContentPosition={KEEP_PLACE}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.inset}
          ListFooterComponent={
            history.isFetchingNextPage && (
              <ActivityIndicator
                aria-label={t('common.loading')}
                color={colors.brand}
              />
            )
          }
        />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  note: {marginHorizontal: space.md, marginTop: space.sm},
  inset: {paddingHorizontal: space.md, paddingVertical: space.sm},
});
