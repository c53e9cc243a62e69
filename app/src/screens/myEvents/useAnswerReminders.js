import {awaitsAnswer, isOnWaitingList} from '../../../../rules/application.js';
import useLocalReminders from '../../services/notifications/useLocalReminders';

const reminderOf = ({id, answerDueAt, event}) => ({
  targetId: id,
  at: answerDueAt,
  data: {eventTitle: event.title},
});

const isWithHost = each => awaitsAnswer(each) && !isOnWaitingList(each);

/** A closed app hears of no answer, so the device says when there is sure to be one. */
export default function useAnswerReminders(applications) {
  const remindersFor = isMeant => applications?.filter(isMeant).map(reminderOf);
  useLocalReminders('answer_due', remindersFor(isWithHost));
  useLocalReminders('wait_ends', remindersFor(isOnWaitingList));
}
