import {chooseAction} from '../../components';
import i18n from '../../locales';
import store from '../../store';
import {dropFromChats} from '../../store/chatUpdates';
import {block, report} from '../../components/safety';
import {senderName} from './wording';

// Staff messages stay visible in their own room, whatever is done about the person.
const saidBy = personId => message =>
  message.senderId === personId && !message.fromStaff;

async function offerSafety({title, person, target, isReported}) {
  const choice = await chooseAction({
    title,
    options: [
      {
        value: 'report',
        label: i18n.t('safety.report.action'),
        icon: 'flag-outline',
      },
      {
        value: 'block',
        label: i18n.t('safety.block.action'),
        icon: 'ban-outline',
        danger: true,
      },
    ],
  });
  if (choice === 'report' && (await report(target)))
    store.dispatch(dropFromChats(isReported));
  if (choice === 'block' && (await block(person)))
    store.dispatch(dropFromChats(saidBy(person.id)));
}

export const openMessageMenu = message =>
  offerSafety({
    title: i18n.t('chat.messageOf', {name: senderName(message)}),
    person: {id: message.senderId, nickname: message.senderNickname},
    target: {targetType: 'message', targetId: message.id},
    isReported: ({id}) => id === message.id,
  });

export const openMemberMenu = member =>
  offerSafety({
    title: member.nickname,
    person: member,
    target: {targetType: 'user', targetId: member.id},
    isReported: saidBy(member.id),
  });
